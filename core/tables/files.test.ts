import { expect, test } from 'vitest';
import { smallWorkbook, workbook } from '../testing/foreign-files';
import { opened, rowsOf } from '../testing/imports';

const TEXT = 'Aufgabe;Anfang;Dauer\r\nTür für 5 €;13.04.2027;1,5\r\n';
const utf16 = Buffer.from(`\ufeff${TEXT.replaceAll(';', '\t')}`, 'utf16le');

test.each([
  ['UTF-8', TEXT],
  ['UTF-8 with a mark', `\ufeff${TEXT}`],
  ['Windows-1252', Buffer.from(TEXT.replace('€', '\x80'), 'latin1')],
  ['UTF-16 with tabs', utf16],
  ['UTF-16 the other way round', Buffer.from(utf16).swap16()],
  ['commas, under Excel’s hint', `sep=,\n${TEXT.replace('1,5', '"1,5"').replaceAll(';', ',')}`],
])('CSV in %s', (_name, content) => {
  const { plan } = opened(content, 'Umbau.csv');
  expect(plan.project.name).toBe('Umbau');
  expect(rowsOf(plan)).toMatchObject([{ name: 'Tür für 5 €', dates: '04-13 – 04-14 13:00', length: '1.5d' }]);
});

test('GanttProject’s CSV has an outline, its own links, and a second table', () => {
  const { plan, table, unread } = opened(
    [
      'ID,Name,Begin date,End date,Duration,Completion,Outline number,Predecessors,Resources',
      '0,Shell,4/5/27,4/13/27,7,0,1,,',
      '3,  Dig,4/5/27,4/6/27,2,100,1.1,,Ana;Ben',
      '1,  Pour,4/9/27,4/13/27,3,0,1.2,3-FS=P2D,',
      '',
      'ID,Name,e-mail,Phone',
      '0,Ana,,',
    ].join('\n'),
    'a.csv',
  );
  expect(rowsOf(plan)).toMatchObject([
    { name: 'Dig', phase: 'Shell', dates: '04-05 – 04-06', status: 'complete', resources: ['Ana', 'Ben'] },
    { name: 'Pour', phase: 'Shell', dates: '04-09 – 04-13', parent: 'Dig', links: '1FS+2d' },
  ]);
  expect([unread, table.around.length]).toEqual([[], 2]);
});

test('a new project gets the week that fits its table', () => {
  const { plan, remarks } = opened('Task,Start,End,Days\nDig,2027-04-05 07:00,2027-04-10 15:00,6', 'a.csv');
  expect(plan.project).toMatchObject({ workDays: [1, 2, 3, 4, 5, 6], workStart: '07:00', workEnd: '15:00' });
  expect(remarks).toEqual({});
  expect(rowsOf(plan)[0].dates).toBe('04-05 07:00 – 04-10 15:00');
});

test.each([
  ['1900', smallWorkbook()],
  ['1904', smallWorkbook('<workbookPr date1904="1"/>', 46482 - 1462)],
])(
  'a workbook that counts from %s gives the sheet with headings, with numbers as they are formatted',
  (_year, bytes) => {
    const { plan, otherSheets } = opened(bytes, 'a.xlsx');
    expect(rowsOf(plan)).toMatchObject([{ name: 'Dig 😀', dates: '04-05 – 04-16', length: '2w', percent: 1 }]);
    expect(otherSheets).toEqual(['Cover']);
  },
);

/** A workbook with one task, and one cell beside its name. */
function besideName(heading, cell, options) {
  const text = (value) => `<c t="inlineStr"><is><t>${value}</t></is></c>`;
  const rows = `<row>${text('Task')}${text(heading)}</row><row>${text('Dig')}${cell}</row>`;
  return opened(workbook({ rows }, options), 'a.xlsx');
}

test('a formula without its value is reported', () => {
  expect(besideName('End', '<c s="1"><f>B1+5</f><v/></c>').unread).toMatchObject([{ text: '=B1+5', why: 'date' }]);
});

test.each([
  ['Arrival', 'h:mm AM/PM', 0.3958333, { length: '1d', notes: 'Arrival: 9:30' }],
  ['Duration', 'h:mm', 0.0625, { length: '90min' }],
  ['Duration', '[h]:mm', 1.25, { length: '30h' }],
  ['Start', 'mmmm', 46482, { dates: '04-05 – 04-05' }],
])('%s in the format %s', (heading, format, value, row) => {
  expect(rowsOf(besideName(heading, `<c s="3"><v>${value}</v></c>`, { format }).plan)).toMatchObject([row]);
});

test.each(['0\\h', '0.0\\ &quot;h&quot;', 'General\\ \\h', '#,##0 &quot;Std.&quot;'])(
  'the format %s gives hours',
  (format) => {
    expect(rowsOf(besideName('Duration', '<c s="3"><v>4</v></c>', { format }).plan)).toMatchObject([{ length: '4h' }]);
  },
);
