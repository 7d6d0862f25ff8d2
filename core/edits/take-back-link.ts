import { refuse } from '../model/problems';
import { placementOf } from '../plan/gap';
import { findTask, type Plan, type TaskRecord } from '../plan/plan';
import type { Outcome } from './draft';
import { PlanEdit, type Effect } from './plan-edit';

/** Unlike unlinking, these hold nothing in place: the task goes back to where it stood before it was linked. */

/** Gives a task the parent, edge and gap of an earlier record of it. */
export function restorePlacement(plan: Plan, former: TaskRecord): Outcome<Effect> {
  if (!findTask(plan, former.id)) return refuse('parentId', 'taskGone');
  const edit = new PlanEdit(plan);
  edit.clearIgnoredLinks();
  edit.update('tasks', former.id, placementOf(former));
  return edit.finish('parentId');
}

export function withdrawWait(plan: Plan, linkId: string): Outcome<Effect> {
  const edit = new PlanEdit(plan);
  edit.clearIgnoredLinks();
  edit.update('links', linkId, { deleted: true });
  return edit.finish('waits');
}
