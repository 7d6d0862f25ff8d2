import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { LIMITS } from '../model/limits';
import { fieldProblems } from '../model/rules';
import { bytesOf } from '../testing/files';
import { msProject, msTask, smallWorkbook, workbook } from '../testing/foreign-files';
import { hasHermes, runOnHermes } from '../testing/hermes.mjs';
import { causeOf, opened, pasted, rowsOf, tableTextsIn } from '../testing/imports';
import { planWith } from '../testing/plans';
import { checkSize, FILE_LIMITS } from '../files/causes';
import { exportFile } from '../files/export';
import { exportAs } from '../files/export-as';
import { freeName } from '../files/file-name';
import { runs } from '../testing/runs';

const CSV =
  'ID;Task;Start;End;Duration;%;Predecessors;WBS\n1;Tür;5.4.27;6.4.27;2d;50%;;1\n2;"Pour";7 Apr 2027;;1,5 edays;;1SS+2d;2\n';
const XML = msProject(
  [
    msTask(1, 'Dig', '03-01 08:00', '03-02 12:00', 12, {
      Baseline: { Start: '2027-03-01T08:00:00', Finish: '2027-03-01T17:00:00' },
    }),
    msTask(2, 'Pour', '03-03 13:00', '03-04 17:00', 12, {
      PredecessorLink: { PredecessorUID: 1, Type: 1, LinkLag: 4800, LagFormat: 7 },
    }),
  ],
  {
    exceptions: [
      {
        TimePeriod: { FromDate: '2027-05-01T00:00:00', ToDate: '2027-09-01T23:59:00' },
        Type: 5,
        Period: 2,
        MonthItem: 4,
      },
    ],
  },
);
const COMPOUND = new Uint8Array([0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1, 0, 0]);

/** A zip of 2 MB of spaces whose directory states another size. */
function zipStating(size, level = 6) {
  const bytes = zipSync({ 'xl/workbook.xml': new Uint8Array(2 ** 21).fill(32) }, { level });
  const view = new DataView(bytes.buffer);
  view.setUint32(view.getUint32(bytes.length - 6, true) + 24, size, true);
  return bytes;
}

test.each([
  ['a.mpp', () => COMPOUND, 'msProject'],
  ['a.mpx', () => 'MPX,Microsoft Project for Windows,4.0,ANSI', 'msProject'],
  ['a.xls', () => COMPOUND, 'oldExcel'],
  ['a.doc', () => COMPOUND, 'foreign'],
  ['a.docx', () => zipSync({ 'word/document.xml': strToU8('<a/>') }), 'foreign'],
  ['letter.md', () => 'Dear Ana,\nthe roof leaks.', 'foreign'],
  ['other.xml', () => '<?xml version="1.0"?><project/>', 'foreign'],
  ['package.json', () => '{"version":"2.0.0","tasks":[]}', 'foreign'],
  ['empty.csv', () => '\ufeff\r\n', 'empty'],
  ['headings.csv', () => 'Task,Start\n', 'noTasks'],
  ['cut.csv', () => 'Task,Notes\nDig,"Mind the', 'truncated'],
  ['stray.csv', () => 'Task,Notes\nDig,"Big" door\nFill,"a"', 'strayQuote'],
  ['row.csv', () => `Task,Days\n${'"'.repeat(2 ** 21)}`, 'rowCharacters'],
  ['links.csv', () => `Task,Pred\n${`Dig,${'1;'.repeat(16_000)}\n`.repeat(13)}`, 'links'],
  ['cut.xml', () => XML.slice(0, -200), 'truncated'],
  ['cut.xlsx', () => smallWorkbook().slice(0, -100), 'damaged'],
  ['crossed.xml', () => '<Project><Tasks></Project></Tasks>', 'notXml'],
  ['entities.xml', () => '<!DOCTYPE Project [<!ENTITY a "aa"><!ENTITY b "&a;&a;">]><Project>&b;</Project>', 'entities'],
  ['deep.xml', () => `<Project>${'<a>'.repeat(100_000)}`, 'depth'],
  ['date.xml', () => XML.replace('2027-03-02', '2027-02-30'), 'value'],
  ['huge.xlsx', () => zipStating(2 ** 30, 0), 'otherMegabytes'],
  ['swelling.xlsx', () => zipStating(100), 'damaged'],
  ['wide.xlsx', () => workbook({ A: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }), 'columns'],
  ['long.csv', () => `Task\n${'Dig\n'.repeat(4001)}`, 'tasks'],
])('%s is refused', (name, content, cause) => expect(causeOf(content(), name)).toBe(cause));

test('an import is named apart from the projects that are there', () => {
  expect(freeName('Shed', ['Barn'], 'imported')).toBe('Shed');
  expect(freeName('Shed', ['Shed', 'Shed (imported)'], 'imported')).toBe('Shed (imported 2)');
  expect(freeName('x'.repeat(100), ['x'.repeat(100)], 'imported')).toHaveLength(100);
});

test('a long file name is not cut within a character', () => {
  expect(opened(CSV, `a${'😀'.repeat(60)}.csv`).plan.project.name).toBe(`a${'😀'.repeat(49)}…`);
});

const PIECES = [
  '',
  '"',
  ';',
  '\t',
  '\n',
  '-',
  '.',
  '%',
  '0',
  '1',
  '9',
  '99999999999',
  '1e308',
  'e',
  'FF',
  '<',
  '&',
  '2200',
  '\ud83d',
  '😀',
];
const anyDamage = fc.array(fc.tuple(fc.nat(), fc.nat(3), fc.constantFrom(...PIECES)), { minLength: 1, maxLength: 4 });

/** Damage falls on values, since broken markup would stop every case at the parser. */
function damaged(text, damage) {
  return damage.reduce((sofar, [where, length, piece]) => {
    const places = [...sofar.matchAll(text[0] === '<' ? /\d/g : /[^]/g)];
    const { index } = places[where % places.length];
    return sofar.slice(0, index) + piece + sofar.slice(index + length);
  }, text);
}

function expectValidOrRefused(read) {
  let changes;
  try {
    changes = read()?.changes ?? [];
  } catch (error) {
    if (!error.why) throw error;
    return;
  }
  expect(changes.flatMap(({ table, fields }) => fieldProblems(table, fields))).toEqual([]);
}

test.each([
  ['pasted rows', (damage) => pasted(damaged(CSV, damage))],
  ['CSV', (damage) => opened(damaged(CSV, damage), 'a.csv')],
  ['XML', (damage) => opened(damaged(XML, damage), 'a.xml')],
  ['a sheet', (damage) => opened(workbook({ A: damaged(SHEET, damage) }), 'a.xlsx')],
  [
    'a zip',
    (damage) =>
      opened(
        damage.reduce((bytes, [where, flip]) => ((bytes[where % bytes.length] ^= 1 << flip), bytes), smallWorkbook()),
        'a.xlsx',
      ),
  ],
])('damage to %s gives valid records or a refusal', (_name, read) => {
  fc.assert(
    fc.property(anyDamage, (damage) => expectValidOrRefused(() => read(damage))),
    { numRuns: runs(150) },
  );
});

const SHEET = `<row r="1">${['Task', 'Start', 'Duration', '%'].map((text) => `<c t="inlineStr"><is><t>${text}</t></is></c>`).join('')}</row>
  <row r="2"><c r="A2"><v>1</v></c><c r="B2" s="1"><v>46482.5</v></c><c r="C2" s="3"><v>2</v></c><c r="D2" s="2"><v>0.5</v></c></row>`;

test.skipIf(!hasHermes)('the readers and writers give the same on Hermes', () => {
  const files = {
    'a.csv': Buffer.from(CSV, 'latin1'),
    'b.csv': Buffer.from(`\ufeff${CSV}`, 'utf16le'),
    'a.xlsx': smallWorkbook(),
    'a.xml': XML,
  };
  const listed = Object.entries(files).map(([name, content]) => [name, [...bytesOf(content)]]);
  const source = `
    import '../testing/hermes-text';
    import { opened, pasted, rowsOf, tableTextsIn } from '../testing/imports';
    import { exportAs } from '../files/export-as';
    if (pasted('"Big" door\\t"a\\nb"').plan.tasks[0].notes !== 'a\\nb') throw new Error('Misread the clipboard');
    print(JSON.stringify(${JSON.stringify(listed)}.map(([name, bytes]) => {
      const { plan } = opened(new Uint8Array(bytes), name);
      return [rowsOf(plan), rowsOf(opened(exportAs(name.slice(2), plan, tableTextsIn('en')), name).plan).map((row) => row.dates)];
    })));`;
  const expected = Object.entries(files).map(([name, content]) => rowsOf(opened(content, name).plan));
  expect(runOnHermes(source, import.meta.dirname, ['Europe/Berlin'])).toEqual(
    expected.map((rows) => [rows, rows.map(({ dates }) => dates)]),
  );
});

test.each([
  ['2027-03-01 18:00', '2027-03-01', '03-01 18:00 – 03-02 00:00'],
  ['2027-03-01', '2027-03-01 08:00', '03-01 00:00 – 03-01 08:00'],
  ['2027-03-01 10:00', '2027-03-01', '03-01 10:00 – 03-01'],
])('a legacy task from %s to %s stays on its day', (start, end, dates) => {
  expect(rowsOf(opened([{ name: 'A', start, end }], 'a.json').plan)).toMatchObject([{ dates }]);
});

test('the links of a full plan stay within the elements of XML that are read', () => {
  expect(FILE_LIMITS.links * 5 + LIMITS.tasks * 100).toBeLessThan(FILE_LIMITS.values);
});

test.each(['csv', 'xml'])('a long %s is read whole across the pieces in which it is parsed', (format) => {
  const notes = '語 "a", 😀\nb'.repeat(700);
  const plan = planWith(Array.from({ length: 60 }, (_, n) => ({ name: `t${n}`, notes: `${n}${notes}` })));
  expect(rowsOf(opened(exportAs(format, plan, tableTextsIn('en')), `a.${format}`).plan)).toEqual(rowsOf(plan));
});

test('a line end that straddles two pieces counts once', () => {
  const { unread } = opened(`Task,Days${'\r\n'.repeat(200_000)}Dig,soon`, 'a.csv');
  expect(unread).toMatchObject([{ row: 200_001 }]);
});

test('a plan that is full of Japanese stays within the size of a file', () => {
  const todos = Array(LIMITS.todosPerTask).fill('語'.repeat(LIMITS.todoText));
  const task = { id: 'x'.repeat(36), name: '語'.repeat(LIMITS.taskName), notes: '語'.repeat(LIMITS.notes), todos };
  expect(() => checkSize(exportFile(planWith([task])).length * LIMITS.tasks)).not.toThrow();
});
