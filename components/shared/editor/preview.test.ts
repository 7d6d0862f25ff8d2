import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blankTask } from '@/core/edits/add-tasks';
import { resolveProgress } from '@/core/edits/progress';
import { newWait, waitItems } from '@/core/edits/waits';
import { STATUSES } from '@/core/model/records';
import { shownProgress } from '@/core/plan/progress';
import { anyDistance, anyDuration, anyPlan, anyWall } from '@/core/testing/arbitraries';
import { after, days, planWith } from '@/core/testing/plans';
import { clockText, dayOf, minuteOfDay } from '@/core/time/wall';
import { readDetails, withTimingField } from './form';
import { checkDetails, previewSchedule, saveSubject } from './preview';

const anyDate = anyWall.map((wall) => ({ day: dayOf(wall), time: clockText(minuteOfDay(wall)) }));
const anyTiming = fc.oneof(
  fc.record({ start: anyDate }),
  fc.record({ end: anyDate }),
  fc.record({ duration: anyDuration.map(({ value, unit }) => ({ text: String(value), unit })) }),
  fc.record({ gap: anyDistance, follows: fc.constantFrom('start', 'end') }),
);
const anyChoices = fc.record(
  {
    status: fc.constantFrom(...STATUSES),
    durationMode: fc.constantFrom('working', 'elapsed'),
    milestone: fc.boolean(),
    leaveCompleted: fc.boolean(),
    parent: fc.nat(),
    waitFor: fc.nat(),
    ticked: fc.boolean(),
  },
  { requiredKeys: [] },
);
const datesIn = (plan) => plan.tasks.map(({ id, start, end }) => [id, start, end]);

test('saving gives every task the dates that the editor showed', () => {
  const anyEditing = fc.tuple(anyPlan(), fc.nat(), fc.boolean(), fc.array(anyTiming, { maxLength: 3 }), anyChoices);
  fc.assert(
    fc.property(anyEditing, ([plan, n, isNew, timings, { parent, waitFor, ticked, ...choices }]) => {
      const pick = (index) => plan.tasks[index % plan.tasks.length];
      const opening = isNew ? blankTask(plan, 'new', 0) : pick(n);
      const from = waitItems(plan, opening.id);
      const form = timings.reduce((typed, change) => withTimingField(typed, change), {
        ...choices,
        name: isNew ? 'New' : undefined,
        parentId: pick(parent)?.id,
        waits: pick(waitFor) && { from, to: [...from.slice(1), newWait('wait', pick(waitFor).id, 'working')] },
        todos: ticked === undefined ? undefined : opening.todos.map((todo) => ({ ...todo, done: ticked })),
      });
      const details = readDetails(opening, opening, form);
      const { status } = shownProgress(resolveProgress(opening, details), details.todos?.to ?? opening.todos);
      const { patch, result, wholeEdit } = previewSchedule(plan, { opening, isNew }, form, status === 'complete');
      const saved = saveSubject(plan, { opening, isNew }, { ...details, ...patch });
      expect(saved.ok).toBe(result !== undefined);
      if (result) expect(datesIn(after(plan, saved))).toEqual(datesIn(result.plan));
      if (wholeEdit && !checkDetails(plan, opening, details).changesAnything)
        expect(wholeEdit.changes).toEqual(saved.changes);
    }),
  );
});

test.each([
  ['duration', { duration: { text: '44000', unit: 'day' }, gap: days(1) }],
  ['gap', { duration: { text: '2', unit: 'day' }, gap: days(44000) }],
])('a %s that takes a follower beyond the supported years is refused at its own field', (field, form) => {
  const plan = planWith([
    { name: 'Walls' },
    { name: 'Roof', parentId: 'Walls' },
    { name: 'Gutters', parentId: 'Roof', follows: 'end', gap: days(5000) },
  ]);
  const { problems } = previewSchedule(plan, { opening: plan.tasks[1], isNew: false }, form, false);
  expect(problems).toMatchObject([{ field, code: 'outsideYears' }]);
});
