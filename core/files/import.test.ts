import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { planAfter } from '../edits/preview';
import { bytesOf, imported, withoutIds } from '../testing/files';
import { datesOf, planWith } from '../testing/plans';
import { runs } from '../testing/runs';
import { exportFile } from './export';
import { parseFile } from './json';

const sample = (name) => readFileSync(new URL(`../../examples/${name}`, import.meta.url), 'utf8');
const KITCHEN = sample('kitchen.pj2');
const GARDEN = sample('garden-legacy.json');

const START = '2020-03-02';
const tasksOf = (count, more = () => ({})) =>
  Array.from({ length: count }, (_, id) => ({ id, name: `t${id}`, start: START, ...more(id) }));
const file = (lists) => ({ formatVersion: 1, project: { name: 'P', timeZone: 'UTC' }, tasks: [], ...lists });
const todosOf = (count) => Array.from({ length: count }, () => ({ taskId: 0, text: 'Item' }));

function causeOf(content) {
  try {
    imported(content);
  } catch (error) {
    return error.why ?? error;
  }
}

/** The text with each of its objects changed. */
const reworked = (text, change) =>
  JSON.parse(text, (_key, value) => (value?.constructor === Object ? change(value) : value));

describe.each([
  ['.pj2', KITCHEN],
  ['legacy', GARDEN],
])('a %s file gives the same project', (_format, text) => {
  const upperCase = (record) => Object.fromEntries(Object.entries(record).map(([k, v]) => [k.toUpperCase(), v]));
  const nulls = (record) => ({ end: null, ...record, ...(!record.notes && { notes: null }), order: null });
  test.each([
    ['with a byte-order mark', `\ufeff${text}`],
    ['with CRLF', text.replaceAll('\n', '\r\n')],
    ['with keys in capitals', reworked(text, upperCase)],
    ['with unknown fields', reworked(text, (record) => ({ ...record, extra: { deep: ['"{[\\'] } }))],
    ['with nulls for optional fields', reworked(text, nulls)],
  ])('%s, under any name', (_how, content) => {
    expect(withoutIds(imported(content, 'PLAN.TXT').plan)).toEqual(withoutIds(imported(text).plan));
  });
});

test('parsing record by record gives what parsing the whole text gives', () => {
  const member = fc.jsonValue({ depthSize: 'large', stringUnit: fc.constantFrom(...'"\\[]{}0é😀') });
  const anyFile = fc.oneof(fc.array(member), fc.dictionary(fc.string(), fc.array(member)));
  fc.assert(
    fc.property(anyFile.map(JSON.stringify), (text) => void expect(parseFile(bytesOf(text))).toEqual(JSON.parse(text))),
    { numRuns: runs(100) },
  );
});

test('a .pj2 file from another program, with dates in UTC and derived fields, keeps its plan', () => {
  const task = { durationValue: 4, durationUnit: 'hour', durationMode: 'working', colour: '#9E9E9E', phaseId: null };
  const { plan } = imported({
    formatVersion: 1,
    project: { id: 'p', ownerId: 'u', name: 'P', timeZone: 'America/New_York', version: 3, deleted: false },
    tasks: [
      { ...task, id: 'a', name: 'A', start: '2027-03-12T20:00:00.000Z', parentId: null, offsetFromParent: 0 },
      { ...task, id: 'b', name: 'B', start: '2027-03-15T15:00:00.000Z', parentId: 'a', offsetFromParent: 4020 },
    ],
  });
  expect(plan.tasks.map(({ id, colour, parentId }) => [...datesOf(plan, id), colour, parentId])).toEqual([
    ['2027-03-12 15:00', '2027-03-15 11:00', '#9E9E9E', null],
    ['2027-03-15 11:00', '2027-03-15 15:00', '#9E9E9E', plan.tasks[0].id],
  ]);
});

describe('the legacy format', () => {
  const only = (fields) => imported([{ name: 'A', start: START, ...fields }]).plan;

  test('keeps its dates, as elapsed time in the device’s zone', () => {
    const { plan } = imported(GARDEN);
    expect(plan.project).toMatchObject({ name: 'Garden', timeZone: 'Europe/Berlin' });
    expect(plan.tasks.map(({ id, percent, status, notes }) => [...datesOf(plan, id), percent, status, notes])).toEqual([
      ['2020-03-07 09:00', '2020-03-08 17:00', 100, 'complete', 'Keep the roses.'],
      ['2020-03-27 08:30', '2020-03-30 16:00', 40, 'inProgress', ''],
      ['2020-04-03 10:00', '2020-04-04 10:00', 0, 'notStarted', 'Two coats, green.'],
    ]);
  });

  test('may call itself version 0', () => {
    expect(imported({ formatVersion: 0, tasks: tasksOf(1) }).plan.tasks[0].durationMode).toBe('elapsed');
    expect(causeOf(file({ formatVersion: 0 }))).toMatchObject({ place: { field: 'formatVersion' } });
  });

  test('names a bare list after its file', () => expect(only().project.name).toBe('Old plan'));

  test.each([
    ['2020-03-02T08:15:30.5Z', '2020-03-02 09:15'],
    ['2020/03/02 8:15', '2020-03-02 08:15'],
    ['2020-3-2', '2020-03-02 09:00'],
    ['2020.3.12T08:15', '2020-03-12 08:15'],
  ])('reads the start %s', (start, wall) => {
    const plan = only({ start });
    expect(datesOf(plan, plan.tasks[0].id)[0]).toBe(wall);
  });

  test.each([
    ['50', 50],
    [' 12,5 % ', 13],
    [99.7, 99],
    ['', 0],
  ])('reads the percent %j', (percent, read) => expect(only({ percent }).tasks[0].percent).toBe(read));

  test.each([
    [{ start: '03/04/2020' }, 'start', 'notADate'],
    [{ end: '2020-02-30' }, 'end', 'notADate'],
    [{ end: '2020-03-01' }, 'end', { code: 'endBeforeStart' }],
    [{ start: '1850-01-01' }, 'start', { code: 'outsideYears' }],
    [{ percent: 0.5 }, 'percent', { code: 'percentRange' }],
    [{ percent: 'half' }, 'percent', { code: 'invalid' }],
    [{ name: 'x'.repeat(201) }, 'name', { code: 'tooLong', limit: 200 }],
  ])('refuses %j, naming the task, field and value', (fields, field, problem) => {
    expect(causeOf(tasksOf(2, (id) => id === 1 && fields))).toMatchObject({
      place: { table: 'tasks', number: 2, field },
      value: fields[field],
      problem,
    });
  });
});

test.each([
  ['no bytes', '', { kind: 'empty' }],
  ['an empty list', '[]', { kind: 'empty' }],
  ['half a file', KITCHEN.slice(0, 1500), { kind: 'truncated' }],
  ['a file that ends within a character', bytesOf('[{"name":"é').slice(0, -1), { kind: 'truncated' }],
  ['a broken record', '{"tasks":[{name}]}', { kind: 'notJson' }],
  ['broken JSON', KITCHEN.replace(':', ''), { kind: 'notJson' }],
  ['Latin-1', new Uint8Array(Buffer.from(GARDEN, 'latin1')), { kind: 'notText' }],
  ['a spreadsheet', 'name,start\nA,2020-01-01', { kind: 'foreign' }],
  ['other JSON', { name: 'gantry', version: '1.0' }, { kind: 'foreign' }],
  ['another program’s tasks', { tasks: [{ label: 'build' }] }, { kind: 'foreign' }],
  ['a newer format', { formatVersion: 3 }, { kind: 'newer' }],
  ['a lost version', file({ formatVersion: null }), { place: { field: 'formatVersion' } }],
  ['a repeated id', file({ tasks: tasksOf(2, () => ({ id: 'a' })) }), { problem: 'repeatedId', value: 'a' }],
  ['markup as a colour', file({ tasks: tasksOf(1, () => ({ colour: '"><b>' })) }), { place: { field: 'colour' } }],
  [
    'an endless task',
    file({ tasks: tasksOf(1, () => ({ durationValue: 1e6 })) }),
    { problem: { code: 'outsideYears' } },
  ],
  ['over 300 MB', new Uint8Array(300 * 2 ** 20 + 1), { limit: 'megabytes' }],
  ['4,001 tasks', tasksOf(4001), { limit: 'tasks' }],
  ['201 to-dos', file({ tasks: tasksOf(1), todos: todosOf(201) }), { limit: 'todosPerTask' }],
  ['a million objects', `[${'{},'.repeat(1_000_001)}`, { limit: 'records' }],
  ['absurd nesting', '['.repeat(100_000), { limit: 'depth' }],
])('refuses %s', (_what, content, cause) => expect(causeOf(content)).toMatchObject(cause));

test('takes twice the app’s limits in one chain, and exports nothing that it could not take', () => {
  const tasks = tasksOf(4000, (id) => ({ parentId: id < 3999 ? id + 1 : null }));
  const { plan } = imported(file({ tasks, todos: todosOf(200) }));
  expect([plan.tasks.length, plan.outline.parentOf.size, plan.tasks[0].todos.length]).toEqual([4000, 3999, 200]);
  const { id: _id, ...fields } = plan.tasks[0].todos[0];
  expect(() => exportFile(planAfter(plan, [{ table: 'todos', recordId: 'more', fields }]))).toThrow('limit');
});

test('repairs dangling references and cycles, and counts them', () => {
  const links = [
    { parentId: 1 },
    { parentId: 0 },
    { parentId: 2 },
    { parentId: 9, phaseId: 9, resourceIds: [9, 1, 1] },
  ];
  const { plan, remarks } = imported(
    file({
      resources: [{ id: 1, name: 'Ana' }],
      tasks: tasksOf(4, (id) => links[id]),
      todos: [...todosOf(1), { taskId: 9, text: 'Lost' }],
    }),
  );
  expect(remarks).toEqual({ references: 3, cycles: 2, todos: 1 });
  expect(withoutIds(plan).tasks.map(({ parentId }) => parentId)).toEqual([-1, 0, -1, -1]);
  expect(plan.tasks[3].resourceIds).toEqual([plan.resources[0].id]);
  expect(plan.outline.hasIgnoredLinks).toBe(false);
});

test('tied orders keep the file’s sequence', () => {
  const { plan } = imported(file({ tasks: tasksOf(12, (id) => ({ order: id === 11 ? 1 : 5 })) }));
  expect(plan.tasks.map(({ name }) => name).join(' ')).toBe('t11 t0 t1 t2 t3 t4 t5 t6 t7 t8 t9 t10');
});

test('an export leaves deleted records out', () => {
  const plan = planWith([{ name: 'Kept' }, { name: 'Gone', todos: ['Gone too'] }]);
  const bytes = exportFile(planAfter(plan, [{ table: 'tasks', recordId: 'Gone', fields: { deleted: true } }]));
  expect(new TextDecoder().decode(bytes)).toMatch(/^(?!.*Gone).*Kept/s);
});
