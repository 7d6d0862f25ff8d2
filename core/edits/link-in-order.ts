import { waitsOf } from '../plan/dependencies';
import { findTask, type Plan, type Task } from '../plan/plan';
import type { Outcome } from './draft';
import { RIGHT_AFTER, writeParent } from './links';
import { PlanEdit, type Effect } from './plan-edit';

export interface ChainReport extends Effect {
  linked: number;
  /** Tasks that lose the parent that they had. */
  replaced: number;
}

const tasksWith = (plan: Plan, ids: Iterable<string>): Task[] =>
  Array.from(ids).flatMap((id) => findTask(plan, id) ?? []);

/**
 * Makes each task the child of the one before it, starting right after it unless `keepDates` is set. A completed
 * task never moves, and one that follows the end of the one before it already keeps its gap.
 */
export function linkInOrder(plan: Plan, ids: readonly string[], { keepDates = false } = {}): Outcome<ChainReport> {
  const edit = new PlanEdit(plan);
  const counts = { linked: 0, replaced: 0 };
  tasksWith(plan, ids).forEach((task, index, tasks) => {
    const parentId = tasks[index - 1]?.id;
    if (parentId === undefined) {
      // The first cannot go on hanging from a task that is to follow it.
      if (task.parentId === null || !ids.includes(task.parentId)) return;
      edit.link(task, null);
      counts.replaced++;
      return;
    }
    const stays = keepDates || task.status === 'complete';
    if (task.parentId === parentId && (stays || task.record.follows === 'end')) return;
    writeParent(edit, task, { parentId, ...(!stays && RIGHT_AFTER) });
    counts.linked++;
    if (task.parentId !== null && task.parentId !== parentId) counts.replaced++;
  });
  const outcome = edit.finish('parentId', { leaveCompleted: true });
  return outcome.ok ? { ...outcome, ...counts } : outcome;
}

export interface UnlinkReport extends Effect {
  removed: number;
  /** The links were between the tasks, rather than into them from others. */
  between: boolean;
}

/** Removes the links of both kinds between the tasks or, if there are none, those that lead to them. Nothing moves. */
export function unlinkTasks(plan: Plan, ids: ReadonlySet<string>): Outcome<UnlinkReport> {
  const tasks = tasksWith(plan, ids);
  const isInside = (id: string | null) => id !== null && ids.has(id);
  const between = tasks.some(
    ({ id, parentId }) => isInside(parentId) || waitsOf(plan, id).some(({ task }) => isInside(task.id)),
  );
  const goes = (fromId: string | null) => (between ? isInside(fromId) : fromId !== null);
  const edit = new PlanEdit(plan);
  edit.clearIgnoredLinks();
  let removed = 0;
  for (const task of tasks) {
    const waits = plan.outline.waits[plan.outline.indexOf.get(task.id)!]!.filter(({ link }) => goes(link.fromId));
    for (const { link } of waits) edit.update('links', link.id, { deleted: true });
    if (goes(task.parentId)) edit.link(task, null);
    else if (waits.length) edit.holdIfPushed(task);
    removed += waits.length + Number(goes(task.parentId));
  }
  const outcome = edit.finish('parentId');
  return outcome.ok ? { ...outcome, removed, between } : outcome;
}
