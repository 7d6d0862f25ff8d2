import fc from 'fast-check';
import { expect, test } from 'vitest';
import { saveSettings } from '../edits/project';
import { anyEdit, anyPlan } from '../testing/arbitraries';
import { after, planWith, task, testContext } from '../testing/plans';
import { movesDates, tasksMovedBy, writesTiming } from './date-changes';
import { sameSpan } from './position';

test('a project’s name moves no task, while one more working day can', () => {
  const moves = (patch) => saveSettings(planWith(), patch).changes.map(writesTiming);
  expect([{ name: 'Shed' }, { workDays: [1, 2, 3, 4, 5, 6] }].map(moves)).toEqual([[false], [true]]);
});

test('the records that an edit has written name every task that it moved', () =>
  fc.assert(
    fc.property(anyPlan(), anyEdit, (plan, edit) => {
      const outcome = edit(plan, testContext());
      fc.pre(outcome.ok);
      const next = after(plan, outcome);
      const causes = outcome.changes
        .map(({ table, recordId }) => ({ table, record: next.facts[table].get(recordId) }))
        .filter(({ table, record }) => movesDates(table, plan.facts[table].get(record.id), record));
      const moved = plan.tasks.filter((was) => !sameSpan(was, task(next, was.id) ?? was));
      expect([...tasksMovedBy(next, causes)]).toEqual(expect.arrayContaining(moved.map(({ id }) => id)));
    }),
  ));
