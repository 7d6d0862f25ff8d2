import { expect, test } from 'vitest';
import { after, edited, planWith, task, testContext } from '../testing/plans';
import { copyTasks } from './copy';
import { deleteTasks } from './delete-tasks';
import { planAfter } from './preview';
import { putNotesBack, withTaskKept } from './restore';
import { saveTask } from './save-task';
import { revertStep, stepOf } from './undo';

const plan = planWith([{ name: 'A' }]);
const without = (from) => after(from, deleteTasks(from, ['A'], 'delete'));

test.each([
  [{ percent: 60 }, { status: 'inProgress', percent: 60 }],
  [{ status: 'complete' }, { status: 'complete', percent: 100 }],
])('the copy of a task that was deleted after %o has its progress', (patch, progress) => {
  const gone = without(edited(plan, 'A', patch));
  expect(task(planAfter(gone, copyTasks(gone, ['A'], testContext('Copy'))), 'Copy')).toMatchObject(progress);
});

const saving = (patch) => (gone) => {
  const kept = withTaskKept(gone, plan, 'A', testContext());
  return kept.restoring(saveTask(kept.plan, 'A', patch)).changes;
};

test.each([
  ['a new name', saving({ name: 'Mine' })],
  ['a new percent', saving({ percent: 50 })],
  ['notes that are put back', (gone) => putNotesBack(gone, 'A', 'Mine')],
])('a deleted task that came back with %s goes again by undo', (_what, bringBack) => {
  const gone = without(plan);
  const changes = bringBack(gone);
  const back = planAfter(gone, changes);
  const undo = revertStep(back.facts, stepOf(gone.facts, changes));
  expect([back.tasks.length, undo.left, planAfter(back, undo.changes).tasks]).toEqual([1, 0, []]);
});
