import { refuse } from '../model/problems';
import { gapOf } from '../plan/dependencies';
import { findTask, type Plan, type Task } from '../plan/plan';
import { sourceEdge } from '../plan/position';
import { writeNewTasks } from './add-tasks';
import type { EditContext, Outcome } from './draft';
import { writeTaskOrders } from './move-task';
import { PlanEdit, type Effect } from './plan-edit';
import type { TaskPatch } from './save-task';

/** The open tasks that follow or wait for the end of `from` do so for the end of `toId` instead, at the same distance. */
function handOverFollowers(edit: PlanEdit, from: Task, toId: string): void {
  const plan = edit.plan!;
  const source = plan.outline.indexOf.get(from.id);
  plan.tasks.forEach((task, index) => {
    if (task.status === 'complete') return;
    const gap = task.parentId === from.id ? gapOf(plan, task) : null;
    if (gap?.follows === 'end') {
      const { follows, value: gapValue, unit: gapUnit, mode: gapMode } = gap;
      edit.update('tasks', task.id, { parentId: toId, follows, gapValue, gapUnit, gapMode });
    }
    for (const { link, source: waitedFor } of plan.outline.waits[index]!) {
      if (waitedFor === source && sourceEdge(link) === 'end') edit.update('links', link.id, { fromId: toId });
    }
  });
}

/** Puts a new task into a chain: right after a task, below it in the list and in its phase. What followed is pushed. */
export function addAfter(
  plan: Plan,
  afterId: string,
  patch: TaskPatch,
  context: EditContext,
): Outcome<Effect & { id: string }> {
  const after = findTask(plan, afterId);
  if (!after) return refuse('task', 'taskGone');
  const edit = new PlanEdit(plan);
  const written = writeNewTasks(edit, [{ ...patch, parentId: afterId }], context, after);
  if (!written.ok) return written;
  const id = written.ids[0]!;
  writeTaskOrders(edit, plan.tasks, id, plan.outline.indexOf.get(afterId)! + 1);
  handOverFollowers(edit, after, id);
  const outcome = edit.finish('duration');
  return outcome.ok ? { ...outcome, id } : outcome;
}
