import fc from 'fast-check';
import { expect, test } from 'vitest';
import { saveTask } from '../edits/save-task';
import { anyCalendar, anyDistance, anyEdit, anyPlan } from '../testing/arbitraries';
import { expectLinksHold } from '../testing/links-hold';
import { naiveSchedule } from '../testing/naive-scheduler';
import { after, testContext } from '../testing/plans';
import { finishOf, slackOf } from './slack';

// Long weeks, so that walking minute by minute stays quick.
const calendar = anyCalendar
  .filter(({ workDays, workStart, workEnd }) => workDays.length > 2 && parseInt(workEnd) - parseInt(workStart) > 3)
  .map((settings) => ({ ...settings, timeZone: 'UTC' }));

/** Networks whose gaps are of every kind, not only those that linking measures. */
const anyNetwork = fc
  .tuple(anyPlan({ calendar }), fc.array(fc.tuple(fc.nat(), fc.constantFrom('start', 'end'), anyDistance)))
  .map(([start, gaps]) =>
    gaps.reduce((plan, [n, follows, gap]) => {
      const { id } = plan.tasks[n % plan.tasks.length];
      return after(plan, saveTask(plan, id, { follows, gap }));
    }, start),
  );

test('the dates are those of a scheduler that walks minute by minute', () => {
  fc.assert(
    fc.property(anyNetwork, (plan) => {
      const spans = Object.fromEntries(plan.tasks.map(({ id, start, end }) => [id, { start, end }]));
      expect(spans).toEqual(naiveSchedule(plan));
    }),
  );
});

test('a task can slip by its slack without moving the finish, and by no minute more', () => {
  fc.assert(
    fc.property(anyNetwork, fc.nat(), (plan, n) => {
      const task = plan.tasks[n % plan.tasks.length];
      const finishAfter = (minutes) => finishOf(Object.values(naiveSchedule(plan, { id: task.id, minutes })));
      expect(finishAfter(slackOf(plan, task))).toBe(finishOf(plan.tasks));
      expect(finishAfter(slackOf(plan, task) + 1)).toBeGreaterThan(finishOf(plan.tasks));
    }),
  );
});

test('no edit breaks a link, and each reports the dates that it gives', () => {
  fc.assert(
    fc.property(anyPlan(), fc.array(anyEdit, { maxLength: 8 }), (start, edits) => {
      const context = testContext();
      edits.reduce((plan, edit) => {
        const outcome = edit(plan, context);
        if (!outcome.ok) return plan;
        const next = after(plan, outcome);
        expectLinksHold(next);
        for (const { id, start, end } of outcome.spanOf ? next.tasks : []) {
          expect(outcome.spanOf(id)).toMatchObject({ start, end });
        }
        return next;
      }, start);
    }),
  );
});
