import type { Problem } from '../model/problems';
import { waitsOf } from '../plan/dependencies';
import { findTask, type Plan, type Task } from '../plan/plan';
import { exactDuration, minutesBetween } from '../time/duration';
import type { EditContext, Outcome } from './draft';
import { RIGHT_AFTER, writeParent } from './links';
import { PlanEdit, type Effect } from './plan-edit';
import { newWait, waitItems, writeWaits } from './waits';

export interface ChainOptions {
  keepDates?: boolean;
  /** Also parents that are not among the tasks give way. */
  replaceParents?: boolean;
}

export interface ChainReport extends Effect {
  linked: number;
  /** Tasks that lose the parent that they had. */
  replaced: number;
}

const tasksWith = (plan: Plan, ids: Iterable<string>): Task[] =>
  Array.from(ids).flatMap((id) => findTask(plan, id) ?? []);

export const hasParentOutside = ({ parentId }: Task, ids: ReadonlySet<string>): boolean =>
  parentId !== null && !ids.has(parentId);

/** Lets a task wait for the end of another. One that `stays` gets a lag that allows for any overlap. */
function waitFor(edit: PlanEdit, task: Task, before: Task, stays: boolean, id: string): Problem[] {
  const { calendar } = edit.plan!;
  const mode = task.durationMode;
  const overlap = stays ? Math.min(0, minutesBetween(calendar, before.end, task.start, mode)) : 0;
  const { value: lagValue, unit: lagUnit } = exactDuration(calendar, () => overlap, 'day', mode);
  const from = waitItems(edit.plan!, task.id);
  return writeWaits(edit, task, { from, to: [...from, { ...newWait(id, before.id, mode), lagValue, lagUnit }] });
}

/**
 * Makes each task the child of the one before it, starting right after it unless `keepDates` is set. One whose parent
 * is not among the tasks keeps that, and waits for the one before it instead. A completed task never moves, and one
 * that follows the end of the one before it already keeps its gap.
 */
export function linkInOrder(
  plan: Plan,
  ids: readonly string[],
  context: EditContext,
  { keepDates = false, replaceParents = false }: ChainOptions = {},
): Outcome<ChainReport> {
  const edit = new PlanEdit(plan);
  const counts = { linked: 0, replaced: 0 };
  const chain = new Set(ids);
  const tasks = tasksWith(plan, ids);
  for (const [index, task] of tasks.entries()) {
    const before = tasks[index - 1];
    const stays = keepDates || task.status === 'complete';
    if (!before) {
      // The first cannot go on hanging from a task that is to follow it.
      if (task.parentId === null || !chain.has(task.parentId)) continue;
      edit.link(task, null);
      counts.replaced++;
    } else if (!replaceParents && hasParentOutside(task, chain)) {
      if (waitsOf(plan, task.id).some(({ link }) => link.fromId === before.id && link.kind === 'FS')) continue;
      const problems = waitFor(edit, task, before, stays, context.newId());
      if (problems.length) return { ok: false, problems };
      counts.linked++;
    } else {
      if (task.parentId === before.id && (stays || task.record.follows === 'end')) continue;
      writeParent(edit, task, { parentId: before.id, ...(!stays && RIGHT_AFTER) });
      counts.linked++;
      if (task.parentId !== null && task.parentId !== before.id) counts.replaced++;
    }
  }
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
