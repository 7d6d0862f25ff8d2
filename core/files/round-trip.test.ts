import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planAfter } from '../edits/preview';
import { isWholeRecord } from '../model/defaults';
import { calendarProblems, fieldProblems } from '../model/rules';
import { agreedSpanOf } from '../queries/agreed';
import { anyEdit, anyPlan } from '../testing/arbitraries';
import { bytesOf, imported, withoutIds } from '../testing/files';
import { rowsOf } from '../testing/imports';
import { after, datesOf, planWith, show, testContext } from '../testing/plans';
import { runs } from '../testing/runs';
import { RefusedFile } from './causes';
import { exportFile } from './export';
import { fileStem } from './file-name';

const sample = (name) => new Uint8Array(readFileSync(new URL(`../../examples/${name}`, import.meta.url)));
const jsonOf = (bytes) => JSON.parse(new TextDecoder().decode(bytes));

test('export then import keeps any plan, under new ids', () => {
  fc.assert(
    fc.property(anyPlan(), fc.array(anyEdit, { maxLength: 4 }), (start, edits) => {
      const context = {
        ...testContext(),
        newId: (
          (n) => () =>
            `edit-${n++}`
        )(0),
      };
      const plan = edits.reduce((before, edit) => {
        const outcome = edit(before, context);
        return outcome.ok ? after(before, outcome) : before;
      }, start);
      const copy = imported(exportFile(plan));
      expect(withoutIds(copy.plan)).toEqual(withoutIds(plan));
      expect(copy.remarks).toEqual({});
      expect(copy.changes.filter(({ table, recordId }) => plan.facts[table].has(recordId))).toEqual([]);
    }),
    { numRuns: runs(100) },
  );
});

test('a plan that a merge took past the last year still imports', () => {
  const late = planWith([{ name: 'Late', start: '2200-12-01 09:00' }]);
  const fields = { durationValue: 90, durationUnit: 'day', durationMode: 'working', milestone: false };
  const plan = planAfter(late, [{ table: 'tasks', recordId: 'Late', fields }]);
  expect(withoutIds(imported(exportFile(plan)).plan)).toEqual(withoutIds(plan));
});

test('the stored sample of format 1 opens', () => {
  const { plan, remarks } = imported(sample('kitchen.pj2'));
  const { project, phases, resources, tasks } = withoutIds(plan);
  expect(remarks).toEqual({});
  expect(project).toMatchObject({ name: 'Kitchen refit', timeZone: 'Europe/Berlin', workDays: [1, 2, 3, 4, 5] });
  expect([...phases, ...resources].map(({ name }) => name)).toEqual(['Prepare', 'Install', 'Ana', 'Ben']);
  expect(tasks).toMatchObject([
    { name: 'Strip out', status: 'complete', colour: null, parentId: -1, phaseId: 0 },
    { percent: 33, flagged: true, parentId: 0, resourceIds: [0, 1], todos: [{ done: true }, { done: false }, {}] },
    { status: 'onHold', percent: 20, colour: '#e54666', durationValue: 1.5, durationMode: 'elapsed' },
    { milestone: true, parentId: 1 },
  ]);
  expect(datesOf(plan, plan.tasks[1].id)).toEqual(['2027-03-26 15:00', '2027-03-29 11:00']);
});

test('the stored sample of format 2 opens, with its waits, special days and agreed plan', () => {
  const { plan, remarks } = imported(sample('extension.pj2'));
  expect(remarks).toEqual({});
  expect(rowsOf(plan)).toMatchObject([
    { name: 'Foundations', dates: '03-22 – 03-24', status: 'complete' },
    { name: 'Order windows', dates: '03-22 – 03-22' },
    { name: 'Walls', dates: '03-30 – 04-05', length: '6d', links: '1FS+2ed' },
    { name: 'Fit windows', dates: '04-06 – 04-07', parent: 'Walls', links: '3;2FS+8d' },
    { name: 'Clean up', dates: '04-07 – 04-07', parent: undefined, links: '4FF' },
  ]);
  expect(plan.specialDays.map(({ name, working }) => [name, working])).toEqual([
    ['Easter', false],
    ['Extra Saturday', true],
  ]);
  const agreedEnds = plan.tasks.map(({ id }) => show(agreedSpanOf(plan, id).end).slice(5, 10));
  expect(agreedEnds).toEqual(['03-24', '03-22', '04-02', '04-06', '04-06']);
});

/** Every place in a JSON value, as its holder and key. */
const placesIn = (value) =>
  typeof value === 'object' && value
    ? Object.keys(value).flatMap((key) => [[value, key], ...placesIn(value[key])])
    : [];

const anyStrayValue = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.constantFrom(undefined, '', ' ', -1, 0.5, 1e308, '0000-01-01', '9999-12-31T24:00-99', '__proto__', true),
);

const anyDamage = fc.oneof(
  fc.nat().map((at) => (bytes) => bytes.slice(0, at % bytes.length)),
  fc.tuple(fc.nat(), fc.nat(255)).map(
    ([at, byte]) =>
      (bytes) =>
        bytes.with(at % bytes.length, byte),
  ),
  {
    weight: 4,
    // A number stands for the value at another place, which makes cycles and repeated ids.
    arbitrary: fc
      .array(fc.tuple(fc.nat(), fc.oneof(fc.nat(), fc.tuple(anyStrayValue))), { minLength: 1, maxLength: 3 })
      .map((strikes) => (bytes) => {
        const json = jsonOf(bytes);
        const places = placesIn(json);
        for (const [at, stray] of strikes) {
          const [holder, key] = places[at % places.length];
          const [from, name] = Array.isArray(stray) ? [stray, 0] : places[stray % places.length];
          holder[key] = structuredClone(from[name]);
        }
        return bytesOf(json);
      }),
  },
);

test.each(['kitchen.pj2', 'garden-legacy.json'])('a damaged %s imports as a valid plan or is refused', (name) => {
  const bytes = sample(name);
  const outcomes = { imported: 0, refused: 0 };
  fc.assert(
    fc.property(anyDamage, (damage) => {
      let result;
      try {
        result = imported(damage(bytes));
      } catch (error) {
        if (!(error instanceof RefusedFile)) throw error;
        return void outcomes.refused++;
      }
      outcomes.imported++;
      const { changes, plan } = result;
      expect(changes.flatMap(({ table, fields }) => fieldProblems(table, fields))).toEqual([]);
      expect(changes.every(({ table, fields }) => isWholeRecord(table, fields))).toBe(true);
      expect(calendarProblems(plan.project)).toEqual([]);
      const stored = ({ parentId, phaseId, resourceIds }) => [parentId, phaseId, resourceIds];
      expect(plan.tasks.map(({ record }) => stored(record))).toEqual(plan.tasks.map(stored));
      expect(plan.tasks.flatMap(({ todos }) => todos)).toHaveLength(plan.facts.todos.size);
      expect(withoutIds(imported(exportFile(plan)).plan)).toEqual(withoutIds(plan));
    }),
    { numRuns: 300 },
  );
  expect(Math.min(outcomes.imported, outcomes.refused)).toBeGreaterThan(10);
});

test.each([
  ['a/b: c', 'a-b- c'],
  ['../../etc', '-..-etc'],
  ['...', 'Gantry'],
  ['NUL', 'NUL-'],
  ['50% done #2\n', '50- done -2-'],
  ['安装橱柜', '安装橱柜'],
  ['🏠'.repeat(60), '🏠'.repeat(50)],
])('the project %j gives the file name %j', (name, stem) => expect(fileStem(name)).toBe(stem));
