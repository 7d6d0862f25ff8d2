import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { pasted, rowsOf } from '../testing/imports';
import { planWith } from '../testing/plans';
import { runs } from '../testing/runs';
import { readClipboard } from './csv';
import { withMeaning } from './meanings';

/** "|" stands for a tab. */
const paste = (lines, options) => pasted([lines].flat().join('\n').replaceAll('|', '\t'), options);
const rows = (lines, options) => rowsOf(paste(lines, options).plan);

describe('columns', () => {
  test.each([
    [['Task|Duration|Finish', 'Dig|5|12/03/2027'], { dates: '03-08 – 03-12' }],
    [['Task|Created|Start|End', 'Dig|01/02/2027|05/04/2027|07/04/2027'], { dates: '04-05 – 04-07', notes: '' }],
    [['Task|End|Start', 'Dig|07/04/2027|05/04/2027'], { dates: '04-05 – 04-07' }],
    [['Task|Total Slack|Duration', 'Dig|0 days|5 days'], { length: '5d', notes: '' }],
    [['Task|Start|End|Effort', 'Dig|05/04/2027|09/04/2027|16h'], { dates: '04-05 – 04-09', notes: 'Effort: 16h' }],
    [['Task|Days|Deadline', 'Dig|5|16/04/2027'], { dates: '04-12 – 04-16' }],
    [['Task|Start|Days|Deadline', 'Dig|13/04/2027|2|30/04/2027'], { length: '2d', notes: 'Deadline: 30/04/2027' }],
    [['Vorgang|Beginn|Fertigstellung', 'Dig|05.04.2027|09.04.2027'], { dates: '04-05 – 04-09' }],
    [['Task|Start (actual)|Start (plan)', 'Dig|01/04/2027|05/04/2027'], { dates: '04-05 – 04-05' }],
    [
      ['Task|Date|Start|End', 'Dig|05/04/2027|10.00|12:00'],
      { dates: '04-05 – 04-05', notes: 'Start: 10.00\nEnd: 12:00' },
    ],
    [['Aufgabe|Dauer (KW)', 'Dig|2'], { length: '2w' }],
    [['Aufgabe|Dauer (KT)', 'Dig|2'], { length: '2ed' }],
    [['Task|Effort', 'Dig|16h'], { length: '16h' }],
    [['Tasks|Days', 'Dig|3'], { length: '3d' }],
    [['Nom de la tâche|Durée', 'Dig|5 j'], { length: '5d' }],
    [['Bezeichnung|Dauer (Std.)', 'Dig|1,5'], { length: '1.5h' }],
    [['Nombre de tarea|Comienzo|% completado', 'Dig|lun 05/04/27|40'], { dates: '04-05 – 04-05', percent: 40 }],
    [['Task_Name|Duration in weeks', 'Dig|2'], { length: '2w' }],
    [['Task|Hours', 'Dig|6'], { length: '6h' }],
    [['Name|Task', 'Ana|Dig'], { notes: 'Name: Ana' }],
    [['Task|Description|Days', '7|Dig|2'], { length: '2d', notes: '' }],
    [['Was|Wie lange', 'Dig|3 Tage'], { length: '3d' }],
    [['Kitchen, spring', '', 'TASK|DAYS', '|', 'Dig|3', ''], { length: '3d' }],
    [['Phase|Task', 'Shell|', '|Dig'], { phase: 'Shell' }],
    [['Task|Days', 'Dig|3E+00', 'Total|3'], { length: '3d' }],
    [['Spring', '', 'Dig|15/04/2027|13/04/2027'], { dates: '04-13 – 04-15' }],
    [['Task|Week|Mon', 'Dig|14|x'], { length: '1d', notes: 'Week: 14\nMon: x' }],
    [['Task', 'Dig'], { length: '1d' }],
    [
      ['Task|Status|Owner|Phase', 'Dig|On hold|Ana, Ben[50%]|Shell'],
      { status: 'onHold', resources: ['Ana', 'Ben'], phase: 'Shell' },
    ],
    [['Task|Resources', 'Dig|Silva, Ana; Ben'], { resources: ['Ben', 'Silva, Ana'] }],
    [['Task|Progress', 'Dig|0.25'], { percent: 25, status: 'inProgress' }],
    [['Task|%|Status', 'Dig|40|no'], { percent: 40 }],
    [['Task|Status', 'Dig|40'], { percent: 40 }],
    [['Task|Done', 'Dig|yes'], { status: 'complete' }],
    [['Task|Milestone|Due', 'Dig|x|2027-04-05'], { length: 'milestone', dates: '04-05 – 04-05' }],
    [['Task;Days', 'Dig;1,5'], { length: '1.5d' }],
    [['Plan', 'Task,Days', 'Dig,4'], { length: '4d' }],
    ['Dig|7 edays|100%', { length: '7ed', status: 'complete' }],
    ['7|Dig|Ana|2 weeks', { length: '2w', notes: 'Ana' }],
    ['5/4/2027|Dig', { dates: '04-05 – 04-05' }],
    ['Dig;05/04/2027;07/04/2027', { dates: '04-05 – 04-07' }],
    ['Dig, 05/04/2027, 3d', { dates: '04-05 – 04-07' }],
    ['Dig|"Mind the\n""old"" pipe"', { notes: 'Mind the\n"old" pipe' }],
    ['Dig|"Big" door', { notes: '"Big" door' }],
  ])('%j', (lines, expected) => {
    const result = paste(lines);
    expect(rowsOf(result.plan)).toMatchObject([{ name: 'Dig', ...expected }]);
    expect(result.unread).toEqual([]);
  });

  test.each([
    ['5 days?', '5d'],
    ['2 mons', '40d'],
    ['3 Wochen', '3w'],
    ['2 fTage', '2ed'],
    ['4 jours écoulés', '4ed'],
    ['2 díast', '2ed'],
    ['3 working days', '3d'],
    ['90 min', '90min'],
    ['1:30:00', '90min'],
    ['1h 30m', '90min'],
    ['1 000 h', '1000h'],
    ['0 days', 'milestone'],
  ])('the duration %s', (cell, length) => expect(rows(['Task|Duration', `Dig|${cell}`])).toMatchObject([{ length }]));

  test('outline numbers are no dates', () => {
    expect(rows(['1.2.9|Dig', '1.2.10|Fill|5.4.27'])).toMatchObject([{ name: 'Dig' }, { dates: '04-05 – 04-05' }]);
  });

  test('the user can give a column another meaning, which takes it from the column that had it', () => {
    const lines = ['Dig|05/04/2027|07/04/2027|Ana'];
    const meanings = withMeaning(withMeaning(paste(lines).meanings, 3, 'resources'), 2, 'skip');
    expect(rows(lines, { layout: { meanings } })).toMatchObject([{ dates: '04-05 – 04-05', resources: ['Ana'] }]);
    expect(withMeaning(meanings, 3, 'name')).toEqual(['resources', 'start', 'skip', 'name']);
  });
});

test.each([
  'Dig\nFill',
  'Buy sand, gravel\nCall Ana, Ben',
  'Paint walls, 3d\nDry, 1,5d',
  'Dig,2d\nFill,3d',
  '•|Dig\n•|Fill',
  '|Dig\n||Fill',
  'Start\nDig\nEnd',
  'Dig\nTask\nFill',
  'Task, 3d\nFill, 2d',
])('%j is a plain list', (text) => expect(paste(text)).toBeUndefined());

test('a short code is a name if nothing else is, and a list under a heading loses its bullets', () => {
  expect(rows(['T1|3 days', 'T2|2 days'])).toMatchObject([{ name: 'T1', length: '3d' }, { name: 'T2' }]);
  expect(rows(['To do', '- Dig', '- Fill'])).toMatchObject([{ name: 'Dig' }, { name: 'Fill' }]);
});

test('commas part cells where a duration stands between them', () => {
  expect(rows(['Dig, 5 days, Ana', 'Fill, 3 days, Ben'])).toMatchObject([
    { name: 'Dig', length: '5d' },
    { name: 'Fill' },
  ]);
});

test('a Markdown table is a table', () => {
  const { plan } = pasted('```\n| Task | Days |\n|:---|---:|\n| Dig | 3 |\n```');
  expect(rowsOf(plan)).toMatchObject([{ name: 'Dig', length: '3d' }]);
});

test('a quoted line break stays in its one task', () => {
  expect(rows(['"Dig the', 'hole"', 'Fill']).map(({ name }) => name)).toEqual(['Dig the hole', 'Fill']);
});

test('quotation marks in one cell leave the line break of another alone', () => {
  expect(rows(['Task|Notes|Days', '"Big" door|"5|2', 'Dig|"One', '""Two"" too"|3'])).toMatchObject([
    { name: '"Big" door', notes: '"5', length: '2d' },
    { name: 'Dig', notes: 'One\n"Two" too', length: '3d' },
  ]);
});

test('no mix of quotation marks and separators is refused on the clipboard', () => {
  const anyText = fc.string({ unit: fc.constantFrom(...'""\t\n,; a'), maxLength: 14 });
  fc.assert(
    fc.property(anyText, (text) => void readClipboard(text)),
    { numRuns: runs(300) },
  );
});

describe('dates', () => {
  test.each([
    'Mon 05/04/27',
    '2027-04-05 09:00',
    '2027-04-05T07:00:00Z',
    '2027-04-05 00:00:00',
    '2027-04-05T00:00:00.000Z',
    '\u200e05/\u200e04/\u200e2027',
    '5-Apr-27',
    '5 Apr 2027',
    'April 5th, 2027',
    'Monday, 5 April 2027 9:00 AM',
    'Mo 05.04.27',
    '5 avr. 2027',
    '5 de abril de 2027',
    '2027/4/5',
    '20270405',
    '46482',
    '46482.375',
    '5 Apr',
  ])('%s', (cell) => expect(rows(['Task|Start', `Dig|${cell}`])).toMatchObject([{ dates: '04-05 – 04-05' }]));

  test('one cell settles the order for all, and so does a weekday', () => {
    const settled = paste('Dig|4/5/2027|4/13/2027');
    expect(rowsOf(settled.plan)).toMatchObject([{ dates: '04-05 – 04-13' }]);
    expect(settled.dateOrder).toEqual({ order: 'mdy', assumed: false });
    expect(rows('Dig|Mon 4/5/27')).toMatchObject([{ dates: '04-05 – 04-05' }]);
  });

  test('ends and durations settle the order, but one mistyped date does not', () => {
    expect(rows('Dig|4/5/2027|4/9/2027|5d')).toMatchObject([{ dates: '04-05 – 04-09' }]);
    expect(rows('Dig|4/5/2027|5/3/2027')).toMatchObject([{ dates: '04-05 – 05-03' }]);
    const { dateOrder, unread } = paste(['A|5/4/2027|6/4/2027', 'B|7/4/2027|8/4/2027', 'C|3/5/2027|9/4/2027']);
    expect([dateOrder, unread]).toMatchObject([{ order: 'dmy', assumed: true }, [{ row: 3, why: 'endsFirst' }]]);
  });

  test.each([
    [['A|22/11|23 Nov'], ['11-22 – 11-23'], 2027],
    [['A|20 Dec|7 Jan', 'B|10/1|14/1'], ['12-20 – 2028-01-07', '2028-01-10 – 2028-01-14'], 2027],
    [['A|4 Jan|30 Nov', 'B|1 Jun|2 Jun'], ['01-04 – 11-30', '06-01 – 06-02'], 2027],
    [['A|Mon 3 Apr|Tue 4 Apr'], ['2028-04-03 – 2028-04-04'], 2028],
  ])('%j have no year', (lines, dates, year) => {
    const { plan, assumedYear } = paste(['Task|Start|End', ...lines]);
    expect([rowsOf(plan).map((row) => row.dates), assumedYear]).toEqual([dates, year]);
  });

  test('a month of a year is no day', () => {
    expect(paste(['Task|Start', 'Dig|Apr-27']).unread).toMatchObject([{ why: 'date' }]);
  });

  test('a row with nothing but midnights means its days, whatever times the others have', () => {
    const lines = ['Dig|2027-04-05 00:00|2027-04-07 00:00', 'Fill|2027-04-08 10:00|2027-04-08 12:00'];
    expect(rows(lines)).toMatchObject([{ dates: '04-05 – 04-07' }, { dates: '04-08 10:00 – 04-08 12:00' }]);
  });

  test('where the cells leave it open, the region’s order is used and said, and the user can overrule it', () => {
    expect(paste('Dig|4/5/2027').dateOrder).toEqual({ order: 'dmy', assumed: true });
    expect(rows('Dig|4/5/2027')).toMatchObject([{ dates: '05-04 – 05-04' }]);
    expect(rows('Dig|4/5/2027', { dateOrder: 'mdy' })).toMatchObject([{ dates: '04-05 – 04-05' }]);
    expect(rows('Dig|4/5/2027', { layout: { dateOrder: 'mdy' } })).toMatchObject([{ dates: '04-05 – 04-05' }]);
    expect(paste('Dig|2027-04-05').dateOrder).toBeUndefined();
  });

  test.each([
    ['2027-04-03|2027-04-04|', '04-03 – 04-04', 'elapsed'],
    ['2027-04-03||3', '04-03 – 04-06', 'elapsed'],
    ['|2027-04-04|2', '04-02 – 04-04', 'elapsed'],
    ['2027-04-05 18:00|2027-04-05 20:00|', '04-05 18:00 – 04-05 20:00', 'elapsed'],
    ['2027-04-05 08:00|2027-04-06 17:00|2', '04-05 – 04-06', 'intoHours'],
    ['2027-04-05|2027-04-09|2', '04-05 – 04-09', 'lengthFromDates'],
  ])('%s keeps its days, with a remark', (cells, dates, remark) => {
    const { plan, remarks } = paste(['Task|Start|End|Days', `Dig|${cells}`]);
    expect([rowsOf(plan)[0].dates, remarks]).toEqual([dates, { [remark]: 1 }]);
  });
});

describe('links', () => {
  test('the link that sets a start becomes the parent, and the others waits', () => {
    const lines = [
      'Task|Days|Predecessors',
      'A|2|',
      'B|4|',
      'C|1|1;2',
      'D|1|3FS+2d',
      'E|2|2AA-50%',
      'F|1|4FF+1,5 Tage,A',
    ];
    expect(rows(lines)).toMatchObject([
      { dates: '03-01 – 03-02' },
      { dates: '03-01 – 03-04' },
      { dates: '03-05 – 03-05', parent: 'B', links: '2;1' },
      { dates: '03-10 – 03-10', parent: 'C', links: '3FS+2d' },
      { dates: '02-25 – 02-26', parent: 'B', links: '2SS-2d' },
      { dates: '03-11 13:00 – 03-12 13:00', parent: undefined, links: '1;4FF+1.5d' },
    ]);
  });

  test('without ids, empty rows count only where the numbers show that they do', () => {
    expect(rows(['Task|Pred', 'A|', '', 'B|1', 'C|2']).map(({ links }) => links)).toEqual(['', '1', '2']);
    expect(rows(['Task|Pred', 'A|', '', 'B|1', 'C|3']).map(({ links }) => links)).toEqual(['', '1', '2']);
  });

  test.each([
    ['rows from the middle of a plan', ['Task|Pred', 'A|2', 'B|3', 'C|4'], 3],
    ['an id that two rows have', ['ID|Task|Pred', '1|A', '1|B', '2|C|1'], 1],
    ['a range', ['ID|Task|Pred', '1|A', '2|B', '3|C|1-2'], 1],
  ])('%s links nothing, and says so', (_name, lines, count) => {
    const { plan, unread } = paste(lines);
    expect(rowsOf(plan).map(({ links }) => links)).toEqual(['', '', '']);
    expect(unread.map(({ why }) => why)).toEqual(Array(count).fill('link'));
  });

  test('dates win over links, and a cycle loses its link up the list', () => {
    const { plan, remarks } = paste([
      'ID|Task|Start|Days|Pred',
      '10|A|2027-03-01|3|30',
      '20|B|2027-03-03|1|10',
      '30|C|2027-03-10|1|20',
    ]);
    expect(rowsOf(plan)).toMatchObject([
      { dates: '03-01 – 03-03', links: '' },
      { dates: '03-03 – 03-03', parent: 'A', links: '1FS-1d' },
      { dates: '03-10 – 03-10', parent: undefined, links: '2' },
    ]);
    expect(remarks).toEqual({ lagShortened: 1, cycles: 1 });
  });

  test('indented rows stand under headings, whose links pass to their tasks', () => {
    const lines = [
      'Task Name|Duration|Predecessors',
      'Shell|3 days|',
      '   Dig|1 day|',
      '   Pour|2 days|2',
      'Roof|1 day|1',
      '   East||',
      '      Tiles|1 day|',
    ];
    expect(rows(lines)).toMatchObject([
      { name: 'Dig', phase: 'Shell' },
      { name: 'Pour', phase: 'Shell', links: '1' },
      { name: 'Tiles', phase: 'Roof', notes: 'East', links: '2', dates: '03-04 – 03-04' },
    ]);
  });
});

test.each([
  ['1.0', '2.0', '1.0', []],
  ['1', '2', '-', []],
  ['1', '2', 'top', ['level']],
])('the outline levels %s, %s and %s make a phase', (first, second, third, faults) => {
  const { plan, unread } = paste(['Task|Outline level', `Shell|${first}`, `Dig|${second}`, `Tidy|${third}`]);
  expect(rowsOf(plan).map(({ phase }) => phase)).toEqual(['Shell', undefined]);
  expect(unread.map(({ why }) => why)).toEqual(faults);
});

test('numbered statuses are no percents', () => {
  const { plan, unread } = paste(['Task|Status', 'Dig|1', 'Fill|3']);
  expect(plan.tasks.map(({ percent }) => percent)).toEqual([0, 0]);
  expect(unread.map(({ why }) => why)).toEqual(['progress', 'progress']);
});

test('a milestone with a duration becomes a task, with a remark', () => {
  const { plan, remarks } = paste(['Task|Days|Milestone', 'Dig|2|x', 'Done||x']);
  expect([rowsOf(plan).map(({ length }) => length), remarks]).toEqual([['2d', 'milestone'], { lastingMilestones: 1 }]);
});

test('each cell that cannot be read is named, and kept in the notes', () => {
  const { plan, unread, table } = paste([
    'Spring',
    'Task|Start|End|Duration|%|Pred',
    'Dig|soon|31/02/2027|1,000h|half|9',
    '|05/04/2027',
    'Fill|06/04/2027|05/04/2027',
  ]);
  expect(unread.map(({ row, why }) => `${row} ${why}`).join()).toBe(
    '3 date,3 date,3 duration,3 progress,3 link,4 noName,5 endsFirst',
  );
  expect(rowsOf(plan).map(({ notes }) => notes)).toEqual([
    'Start: soon\nEnd: 31/02/2027\nDuration: 1,000h\n%: half\nPred: 9',
    'End: 05/04/2027',
  ]);
  expect(table.around).toEqual([{ number: 1, cells: ['Spring'] }]);
});

test('rows join the plan after its last task, and share its phases and resources', () => {
  const plan = planWith([{ name: 'First' }], { phases: ['Shell'], resources: ['Ana'] });
  const after = paste(['Task|Phase|Who', 'Dig|shell|ANA', 'Tile|Roof|Ben'], { plan }).plan;
  expect(rowsOf(after).slice(1)).toMatchObject([
    { dates: '03-02 – 03-02', phase: 'Shell', resources: ['Ana'] },
    { dates: '03-03 – 03-03', phase: 'Roof', resources: ['Ben'] },
  ]);
  expect(after.phases.map(({ name }) => name)).toEqual(['Shell', 'Roof']);
});

test('a name that is too long is cut, and kept whole in the notes', () => {
  const name = '😀'.repeat(150);
  const { plan, remarks } = paste(['Task|Days', `${name}|1`]);
  expect([plan.tasks[0].name, plan.tasks[0].notes, remarks]).toEqual([`${'😀'.repeat(99)}…`, name, { shortened: 1 }]);
});
