import type { Refusal } from '../model/problems';
import { withDescendants } from '../plan/family';
import { findTask, type Plan, type Task } from '../plan/plan';
import { storableStart } from '../time/schedule';
import { writeCloseUp } from './close-up';
import type { EditContext, Outcome } from './draft';
import { PlanEdit, type Effect } from './plan-edit';

/** A tombstone says where its task stood, so nothing is written to the children that are kept. */
export function writeTombstone(edit: PlanEdit, { id, start }: Pick<Task, 'id' | 'start'>): void {
  edit.update('tasks', id, { deleted: true, lastStart: storableStart(start) });
}

/** Holds the tasks that a wait for one of the deleted has pushed. */
export function holdWaiters(edit: PlanEdit, deleted: ReadonlySet<string>): void {
  const { tasks, outline } = edit.plan!;
  tasks.forEach((task, index) => {
    const losesWait = outline.waits[index]!.some(({ link }) => deleted.has(link.fromId));
    if (losesWait && !deleted.has(task.id)) edit.holdIfPushed(task);
  });
}

type WriteRest = (edit: PlanEdit, deleted: ReadonlySet<string>) => Refusal | void;

function removing(plan: Plan, ids: Iterable<string>, writeRest: WriteRest) {
  const deleted = new Set([...ids].filter((id) => findTask(plan, id)));
  const edit = new PlanEdit(plan);
  edit.clearIgnoredLinks();
  deleted.forEach((id) => writeTombstone(edit, findTask(plan, id)!));
  const outcome = writeRest(edit, deleted) ?? edit.finish('task');
  return outcome.ok ? { ...outcome, deleted: deleted.size } : outcome;
}

type Deletion = Outcome<Effect & { deleted: number }>;

/** "delete" takes all descendants along; "unlink" frees the children. Nothing that stays moves. */
export const deleteTasks = (plan: Plan, ids: Iterable<string>, children: 'delete' | 'unlink'): Deletion =>
  removing(plan, children === 'delete' ? withDescendants(plan, ids) : ids, holdWaiters);

/** Deletes tasks, and lets what followed them take their place in the chain. */
export const deleteAndCloseUp = (plan: Plan, ids: Iterable<string>, context: EditContext): Deletion =>
  removing(plan, ids, (edit, deleted) => writeCloseUp(edit, deleted, context));
