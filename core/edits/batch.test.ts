import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { STATUSES } from '../model/records';
import { waitsOf, withDependants } from '../plan/dependencies';
import { finishOf } from '../plan/slack';
import { anyCalendar, anyDuration, anyPlan, anyWall } from '../testing/arbitraries';
import { expectLinksHold } from '../testing/links-hold';
import { after, at, datesOf, days, planWith, task, visible } from '../testing/plans';
import { workCount } from '../time/calendar';
import { snapStart } from '../time/schedule';
import { DAY, dayOf, minuteOfDay } from '../time/wall';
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
    expect(run(added, 'PC', { removeResourceIds: ['Ana'] }).changes).toEqual([
      { table: 'tasks', recordId: 'C', fields: { 'resourceIds:Ana': false } },
    ]);
  });

  test('a resource is replaced only where it is assigned', () => {
    const replaced = after(plan, run(plan, 'PC', { replaceResource: { fromId: 'Ana', toId: 'Ben' } }));
    expect(replaced.tasks.slice(0, 2).map((shown) => shown.resourceIds)).toEqual([[], ['Ben']]);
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
    expect(outcome).toMatchObject({ changed: 3, followers: 2 });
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

  test('a duration lets a selected chain spread, while an end keeps each selected start', () => {
    const chain = planWith([{ name: 'A' }, { name: 'B', parentId: 'A' }, { name: 'C', parentId: 'B' }]);
    expect(starts(after(chain, run(chain, 'AB', { duration: days(2) })))).toBe('03-01 03-03 03-05');
    expect(starts(after(chain, run(chain, 'AB', { end: at('2027-03-04 17:00') })))).toBe('03-01 03-02 03-05');
  });

  test('what follows a completed task that is left stays with it, and is counted', () => {
    const outcome = run(plan, 'P', { shift: days(5), leaveCompleted: true });
    expect(outcome).toMatchObject({ completedBelow: 1, stayedBehind: 1, followers: 1 });
    expect(run(plan, 'P', { shift: days(5) })).toMatchObject({ completedBelow: 1, stayedBehind: 0, followers: 3 });
  });

  test('the first starts on a day, and the rest keep their distance', () => {
    const firstDay = dayOf(at('2027-03-10'));
    const outcome = run(plan, 'PCGME', { firstDay });
    expect([outcome.changed, outcome.followers, outcome.completedMoved]).toEqual([5, 0, 1]);
    expect(starts(after(plan, outcome))).toBe('03-10 03-12 03-19 03-15 03-14');
    expect(starts(after(plan, run(plan, 'CG', { firstDay: firstDay + 1, leaveCompleted: true })))).toBe(
      '03-01 03-03 03-11 03-04 03-05',
    );
  });

  test.each([
    ['overtakes the first', [{ name: 'Dig', start: '2027-03-05 09:00' }], '03-15', '03-17 03-18 03-15'],
    ['is the first', [], '03-15', '03-18 03-15'],
    ['is the first, and its parent meets a weekend', [], '03-17', '03-22 03-19'],
  ])('a lead in calendar days is kept, and nothing starts before the day, where it %s', (_how, more, day, expected) => {
    const block = planWith([
      ...more,
      { name: 'Pour', start: '2027-03-08 09:00' },
      { name: 'Order', parentId: 'Pour', durationMode: 'elapsed', follows: 'start', gap: days(-3) },
    ]);
    expect(starts(after(block, run(block, ids(block.tasks), { firstDay: dayOf(at(`2027-${day}`)) })))).toBe(expected);
  });

  test('a skipped child stays, whatever its parent does', () => {
    const pair = planWith([
      { name: 'B', start: '2027-03-04 09:00', duration: days(3) },
      { name: 'H', start: '2027-03-29 09:00', duration: days(3), parentId: 'B' },
    ]);
    const outcome = run(pair, 'BH', { end: at('2027-03-16 17:00') });
    expect([ids(outcome.skipped), starts(after(pair, outcome))]).toEqual([['H'], '03-04 03-29']);
  });

  test('a task that a wait would push past the end is skipped', () => {
    const pair = planWith([{ name: 'A' }, { name: 'B', waits: ['A'] }]);
    expect(ids(run(pair, 'AB', { end: at('2027-03-04 17:00') }).skipped)).toEqual(['B']);
  });

  test('a start after the end skips every task, milestones too', () => {
    const outcome = run(plan, 'PM', { start: at('2027-03-24 09:00'), end: at('2027-03-10 17:00'), flagged: true });
    expect([ids(outcome.skipped), outcome.changes]).toEqual([['P', 'M'], []]);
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
    fc.record({ firstDay: anyWall.map(dayOf), leaveCompleted: fc.boolean() }),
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
    firstDay: ['start', 'end'],
    end: LENGTH,
    duration: LENGTH,
  };

  test('changes no unset field, and nothing outside the selection but the dates of what depends on it', () =>
    forAll(({ before, selection, patch, next }) => {
      const family = withDependants(before, selection);
      // A task that is reopened is pushed by its waits again.
      const reopens = before.tasks.some((was) => was.status === 'complete' && task(next, was.id).status !== 'complete');
      const setsDates = (patch.start ?? patch.shift ?? patch.firstDay ?? patch.end ?? patch.duration) !== undefined;
      for (const was of before.tasks) {
        const own = selection.includes(was.id) ? Object.keys(patch).flatMap((field) => REACH[field] ?? []) : [];
        const allowed = [...own, ...(family.has(was.id) && (setsDates || reopens) ? ['start', 'end'] : [])];
        expect(allowed).toEqual(expect.arrayContaining(differing(was, task(next, was.id))));
      }
    }));

  test('does not depend on the order of selection', () =>
    forAll(({ before, selection, patch, outcome }) => {
      expect(run(before, [...selection].reverse(), patch).changes).toEqual(outcome.changes);
    }));

  test('does what its preview says', () =>
    forAll(({ before, selection, outcome, next }) => {
      for (const { id, start, end } of next.tasks) expect(outcome.spanOf(id)).toMatchObject({ start, end });
      expect(outcome.finish?.to ?? finishOf(before.tasks)).toBe(finishOf(next.tasks));
      const touched = before.tasks.filter((was) => differing(was, task(next, was.id)).length);
      const onlyFollow = touched.filter((was) => !selection.includes(was.id) && was.start !== task(next, was.id).start);
      expect(outcome.followers).toBeGreaterThanOrEqual(onlyFollow.length);
      // A selected task may both change and follow.
      expect(outcome.changed + outcome.followers).toBeGreaterThanOrEqual(touched.length);
      expect(outcome.changed).toBeLessThanOrEqual(touched.filter((was) => selection.includes(was.id)).length);
    }));

  test('moves a skipped task only if it waits for something', () =>
    forAll(({ before, outcome, next }) => {
      for (const was of outcome.skipped) {
        if (waitsOf(before, was.id).length === 0) expect(task(next, was.id).start).toBe(was.start);
      }
    }));

  test('starts the first of a whole plan on the day, or the next working one', () =>
    fc.assert(
      fc.property(anyPlan({ durationMode: 'working', waits: [] }), anyWall, (before, wall) => {
        const first = before.tasks.reduce((a, b) => (b.start < a.start ? b : a));
        const next = after(before, run(before, ids(before.tasks), { firstDay: dayOf(wall) }));
        const wanted = snapStart(before.calendar, dayOf(wall) * DAY + minuteOfDay(first.start), first);
        if (first.parentId === null) expect(task(next, first.id).start).toBe(wanted);
        const earliest = Math.min(...next.tasks.map(({ start }) => workCount(next.calendar, start)));
        // A child keeps its gap, so one that is a milestone at the close stands at that day's close.
        const leeway = first.parentId === null ? 0 : next.calendar.dayMinutes;
        expect(Math.abs(earliest - workCount(next.calendar, wanted))).toBeLessThanOrEqual(leeway);
      }),
    ));

  test('breaks no link', () => forAll(({ next }) => expectLinksHold(next)));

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
        anyPlan({ calendar, durationMode: 'working', waits: [] }),
        anySelection,
        distance,
        (before, selection, shift) => {
          const there = after(before, run(before, selection, { shift }));
          const back = after(there, run(there, selection, { shift: { ...shift, value: -shift.value } }));
          expect(back.tasks.map(({ id }) => datesOf(back, id))).toEqual(
            back.tasks.map(({ id }) => datesOf(before, id)),
          );
        },
      ),
    );
  });
});
