import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { STATUSES } from '../model/records';
import { withDescendants } from '../plan/family';
import { anyCalendar, anyDuration, anyPlan, anyWall } from '../testing/arbitraries';
import { after, at, datesOf, days, planWith, task, visible } from '../testing/plans';
import { batchEdit } from './batch';
import { planAfter } from './preview';
import { revertStep, stepOf } from './undo';

const run = (plan, ids, patch) => batchEdit(plan, new Set(ids), patch);
const starts = (plan) => plan.tasks.map(({ id }) => datesOf(plan, id)[0].slice(5, 10)).join(' ');
const ids = (tasks) => tasks.map(({ id }) => id);

const plan = planWith(
  [
    { name: 'P', start: '2027-03-01 09:00' },
    { name: 'C', start: '2027-03-03 09:00', parentId: 'P', status: 'complete', resourceIds: ['Ana'] },
    { name: 'G', start: '2027-03-10 09:00', parentId: 'C', todos: ['x'] },
    { name: 'M', start: '2027-03-04 17:00', parentId: 'P', milestone: true },
    { name: 'E', start: '2027-03-05 09:00', durationMode: 'elapsed', flagged: true, percent: 30 },
  ],
  { resources: ['Ana', 'Ben'] },
);

describe('fields', () => {
  test('an empty patch changes nothing, while 0% and "not flagged" are values', () => {
    expect(run(plan, ids(plan.tasks), {}).changes).toEqual([]);
    expect(task(after(plan, run(plan, 'E', { percent: 0, flagged: false })), 'E')).toMatchObject({
      percent: 0,
      flagged: false,
    });
  });

  test('an end before the start skips that task whole', () => {
    const outcome = run(plan, 'PE', { end: at('2027-03-02 17:00'), percent: 50 });
    expect([outcome.changed, ids(outcome.skipped)]).toEqual([1, ['E']]);
    expect(task(after(plan, outcome), 'E')).toBe(task(plan, 'E'));
  });

  test('what cannot apply is left out while the other fields do', () => {
    const outcome = run(plan, 'GM', { percent: 50, duration: days(2), flagged: true });
    expect(outcome.leftOut.map((left) => [left.task.id, left.why])).toEqual([
      ['G', 'percentFollowsTodos'],
      ['M', 'milestoneHasNoLength'],
    ]);
    expect(task(after(plan, outcome), 'G')).toMatchObject({ percent: 0, durationValue: 2, flagged: true });
    expect(task(after(plan, outcome), 'M')).toMatchObject({ percent: 50, minutes: 0, flagged: true });
  });

  test('resources are added and removed, and the others stay', () => {
    const added = after(plan, run(plan, 'PC', { addResourceIds: ['Ben'] }));
    expect(added.tasks.slice(0, 2).map((shown) => shown.resourceIds)).toEqual([['Ben'], ['Ana', 'Ben']]);
    expect(run(added, 'PC', { removeResourceIds: ['Ana'] }).changes).toMatchObject([
      { fields: { resourceIds: ['Ben'] } },
    ]);
  });

  test.each([
    [{ percent: 101 }, 'percent', 'percentRange'],
    [{ duration: days(-1) }, 'duration', 'negativeDuration'],
    [{ duration: days(1e6) }, 'duration', 'outsideYears'],
    [{ shift: days(1e6) }, 'shift', 'outsideYears'],
    [{ shift: days(-1e300) }, 'shift', 'outsideYears'],
    [{ shift: days(1), start: at('2027-03-01') }, 'shift', 'shiftWithDates'],
    [{ start: at('2027-03-01'), end: at('2027-03-02'), duration: days(1) }, 'duration', 'threeTimes'],
  ])('%o is refused', (patch, field, code) => {
    expect(run(plan, 'PE', patch).problems).toEqual([{ field, code }]);
  });
});

describe('families', () => {
  test('a parent and its child each shift once, in their own mode, and the rest follow', () => {
    const outcome = run(plan, 'PCE', { shift: days(3) });
    expect(outcome).toMatchObject({ changed: 3, childrenMoved: 2 });
    expect(starts(after(plan, outcome))).toBe('03-04 03-08 03-15 03-09 03-08');
  });

  test('a parent and its child each get the set start', () => {
    expect(starts(after(plan, run(plan, 'CP', { start: at('2027-03-08 09:00') })))).toBe(
      '03-08 03-08 03-15 03-11 03-05',
    );
  });

  test('completed tasks can be left, selected or not', () => {
    const patch = { shift: { value: 1, unit: 'week' }, leaveCompleted: true };
    expect(starts(after(plan, run(plan, 'P', patch)))).toBe('03-08 03-03 03-10 03-11 03-05');
    expect(starts(after(plan, run(plan, 'PCGME', patch)))).toBe('03-08 03-03 03-17 03-11 03-12');
  });

  test('children follow an end only when asked, and not where their own length is set', () => {
    expect(run(plan, 'P', { duration: days(3) }).childrenMoved).toBe(0);
    const patch = { duration: days(3), childrenFollowEnd: true };
    expect(starts(after(plan, run(plan, 'P', patch)))).toBe('03-01 03-05 03-12 03-08 03-05');
    expect(starts(after(plan, run(plan, 'PC', patch)))).toBe('03-01 03-03 03-12 03-08 03-05');
    expect(run(plan, 'C', { ...patch, shift: days(1), leaveCompleted: true }).childrenMoved).toBe(0);
  });

  test('a skipped child still follows its parent', () => {
    const mixed = planWith([
      { name: 'P', start: '2027-03-01 09:00', durationMode: 'elapsed' },
      { name: 'C', start: '2027-03-03 09:00', parentId: 'P' },
    ]);
    const outcome = run(mixed, 'PC', { start: at('2027-03-06 09:00'), end: at('2027-03-07 09:00') });
    expect([ids(outcome.skipped), starts(after(mixed, outcome))]).toEqual([['C'], '03-06 03-08']);
  });
});

describe('any batch', () => {
  const optional = (fields) => fc.record(fields, { requiredKeys: [] });
  const anyTiming = fc.oneof(
    fc.constant({}),
    optional({ start: anyWall, end: anyWall }),
    optional({ start: anyWall, duration: anyDuration }),
    optional({ end: anyWall, duration: anyDuration }),
    fc.record({ shift: fc.integer({ min: -20, max: 20 }).map(days), leaveCompleted: fc.boolean() }),
  );
  const anyValues = optional({
    status: fc.constantFrom(...STATUSES),
    percent: fc.integer({ min: 0, max: 100 }),
    flagged: fc.boolean(),
    phaseId: fc.constantFrom(null, 'Build'),
    addResourceIds: fc.constant(['Ana']),
    removeResourceIds: fc.constant(['Ben']),
  });
  const anySelection = fc.shuffledSubarray(Array.from({ length: 12 }, (_, n) => `t${n}`));
  const forAll = (check) =>
    fc.assert(
      fc.property(anyPlan(), anySelection, anyTiming, anyValues, (before, selection, timing, values) => {
        const patch = { ...timing, ...values };
        const outcome = run(before, selection, patch);
        check({ before, selection, patch, outcome, next: after(before, outcome) });
      }),
    );
  const differing = (a, b) =>
    Object.keys(a).filter((field) => field !== 'record' && String(a[field]) !== String(b[field]));

  const LENGTH = ['end', 'minutes', 'durationValue', 'durationUnit'];
  const REACH = {
    status: ['status', 'percent'],
    percent: ['status', 'percent'],
    flagged: ['flagged'],
    phaseId: ['phaseId'],
    addResourceIds: ['resourceIds'],
    removeResourceIds: ['resourceIds'],
    start: ['start', 'end'],
    shift: ['start', 'end'],
    end: LENGTH,
    duration: LENGTH,
  };

  test('changes no unset field, and nothing outside the selection but the dates of its descendants', () =>
    forAll(({ before, selection, patch, next }) => {
      const family = withDescendants(before, selection);
      const movesStarts = patch.start !== undefined || patch.shift || (patch.end !== undefined && patch.duration);
      for (const was of before.tasks) {
        const own = selection.includes(was.id) ? Object.keys(patch).flatMap((field) => REACH[field] ?? []) : [];
        const allowed = [...own, ...(family.has(was.id) && movesStarts ? ['start', 'end'] : [])];
        expect(allowed).toEqual(expect.arrayContaining(differing(was, task(next, was.id))));
      }
    }));

  test('does not depend on the order of selection', () =>
    forAll(({ before, selection, patch, outcome }) => {
      expect(run(before, [...selection].reverse(), patch)).toEqual(outcome);
    }));

  test('does what its preview says', () =>
    forAll(({ before, selection, patch, outcome, next }) => {
      const touched = before.tasks.filter((was) => differing(was, task(next, was.id)).length);
      const onlyFollows = (was) => !selection.includes(was.id) || outcome.skipped.includes(was);
      // A selected milestone takes no end and duration, so it may both change and follow its parent.
      const mayDoBoth =
        patch.end !== undefined && patch.duration && touched.some((was) => was.milestone && !onlyFollows(was));
      fc.pre(!mayDoBoth);
      expect(outcome.childrenMoved).toBe(touched.filter(onlyFollows).length);
      expect(outcome.changed).toBe(touched.length - outcome.childrenMoved);
    }));

  test('is restored exactly by undo', () =>
    forAll(({ before, outcome, next }) => {
      const undo = revertStep(next.facts, stepOf(before.facts, outcome.changes));
      expect(visible(planAfter(next, undo.changes))).toEqual(visible(before));
    }));

  test('a working-mode plan shifted by whole days there and back is as it was', () => {
    // A start in the hour that a clock change skips moves on, so the working hours here lie outside the night.
    const calendar = anyCalendar.filter(({ workStart }) => workStart >= '03:00');
    const distance = fc.record({ value: fc.integer({ min: -40, max: 40 }), unit: fc.constantFrom('day', 'week') });
    fc.assert(
      fc.property(
        anyPlan({ calendar, durationMode: 'working' }),
        anySelection,
        distance,
        (before, selection, shift) => {
          const there = after(before, run(before, selection, { shift }));
          const back = after(there, run(there, selection, { shift: { ...shift, value: -shift.value } }));
          expect(visible(back)).toEqual(visible(before));
        },
      ),
    );
  });
});
