import fc from 'fast-check';
import { expect, test } from 'vitest';
import { saveTask } from '../edits/save-task';
import { waitsOf } from '../plan/dependencies';
import { anyPlan } from '../testing/arbitraries';
import { after, datesOf, days, hours, planWith, task } from '../testing/plans';
import { DAY, HOUR } from '../time/wall';
import { GRIP_SIZE, gripCentres, gripPatch, GRIPS, stepAt, stepsFor } from './grips';
import { withGripsInView } from './view';

function drag(plan, id, grip, distance, zoom = 34) {
  const [own, { calendar }] = [task(plan, id), plan];
  const step = stepAt(calendar, own, zoom);
  const steps = stepsFor(calendar, own, grip, step, distance);
  return saveTask(plan, id, steps ? gripPatch(calendar, own, grip, steps * step) : {});
}

const plan = planWith(
  [
    { name: 'Walls', start: '2027-03-03 09:00', duration: days(3) },
    { name: 'Call', start: '2027-03-03 14:00', duration: hours(1) },
    { name: 'Cure', start: '2027-03-05 12:00', duration: days(2), durationMode: 'elapsed' },
    { name: 'Keys', start: '2027-03-05 17:00', milestone: true },
  ],
  { specialDays: [{ from: '2027-03-10' }] },
);

test.each([
  ['Walls', 'move', 0.4, 34, '03 09:00', '05 17:00'],
  ['Walls', 'move', 1, 34, '04 09:00', '08 17:00'],
  ['Walls', 'move', 3, 34, '05 09:00', '09 17:00'],
  ['Walls', 'move', 4, 34, '08 09:00', '11 17:00'],
  ['Walls', 'move', 7.2, 34, '11 09:00', '15 17:00'],
  ['Walls', 'start', -2, 34, '01 09:00', '05 17:00'],
  ['Walls', 'start', 30, 34, '05 09:00', '05 17:00'],
  ['Walls', 'end', 3, 34, '03 09:00', '08 17:00'],
  ['Walls', 'end', -30, 34, '03 09:00', '03 17:00'],
  ['Walls', 'end', -0.15, 100, '03 09:00', '05 13:00'],
  ['Walls', 'start', 0.08, 200, '03 11:00', '05 17:00'],
  ['Call', 'move', 1, 34, '04 14:00', '04 15:00'],
  ['Call', 'end', -5, 34, '03 14:00', '03 15:00'],
  ['Cure', 'move', 1, 34, '06 12:00', '08 12:00'],
  ['Cure', 'end', 0.3, 100, '05 12:00', '07 18:00'],
  ...GRIPS.map((grip) => ['Keys', grip, 3, 34, '08 17:00', '08 17:00']),
])('%s, dragged at its %s grip by %d days at zoom %i', (id, grip, distance, zoom, ...dates) => {
  const dragged = after(plan, drag(plan, id, grip, distance * DAY, zoom));
  expect(datesOf(dragged, id)).toEqual(dates.map((date) => `2027-03-${date}`));
});

test('on any plan, the preview is the result, a resize keeps the other edge, and a move the duration', () =>
  fc.assert(
    fc.property(
      anyPlan(),
      fc.nat(),
      fc.constantFrom(...GRIPS),
      fc.integer({ min: -20 * DAY, max: 20 * DAY }),
      fc.constantFrom(4, 34, 100, 200),
      (before, pick, grip, distance, zoom) => {
        const own = before.tasks[pick % before.tasks.length];
        const outcome = drag(before, own.id, grip, distance, zoom);
        const dragged = after(before, outcome);
        for (const { id, start, end } of dragged.tasks) expect(outcome.spanOf(id)).toMatchObject({ start, end });
        const now = task(dragged, own.id);
        // A wait that holds the end back pushes a task that is shortened.
        const isEndHeld = waitsOf(before, own.id).some(({ link }) => link.kind.endsWith('F'));
        if (isEndHeld) return;
        if (grip === 'move' || own.milestone) expect(now.durationValue).toBe(own.durationValue);
        else if (grip === 'end') expect(now.start).toBe(own.start);
        // A completed task may have ended at a time that is no longer worked.
        else if (own.status !== 'complete' && own.minutes > HOUR) expect(now.end).toBe(own.end);
      },
    ),
  ));

test('grips never overlap, and a tapped bar has them in view', () =>
  fc.assert(
    fc.property(fc.integer({ min: -500, max: 250 }), fc.integer({ min: 6, max: 900 }), (left, length) => {
      const bar = { left, right: left + length };
      const view = withGripsInView(bar, 0, 258);
      const { start, move, end } = gripCentres(bar, { left: view, right: view + 258 });
      expect(Math.min(move - start, end - move)).toBeGreaterThanOrEqual(GRIP_SIZE);
      if (left < 0 || bar.right > 258) return;
      expect([start - view >= 10, view + 258 - end >= 10]).toEqual([true, true]);
    }),
  ));
