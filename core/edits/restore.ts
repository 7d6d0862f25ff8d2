import { isErased } from '../merge/erasing';
import type { Change } from '../model/changes';
import { LIMITS } from '../model/limits';
import type { Stored } from '../model/records';
import type { Plan } from '../plan/plan';
import type { RecordKey } from '../sync/wire';
import { copyTasks } from './copy';
import type { EditContext, Outcome } from './draft';
import { planAfter } from './preview';

function changingDeleted({ facts }: Plan, keys: readonly RecordKey[], fields: object): Change[] {
  const canBeRestored = (record?: Stored) => record?.deleted && !isErased(record);
  return keys
    .filter(({ table, recordId }) => canBeRestored(facts[table].get(recordId)))
    .map(({ table, recordId }) => ({ table, recordId, fields }));
}

/** Brings deleted records back, with all that was written on their tombstones. */
export const restoreRecords = (plan: Plan, keys: readonly RecordKey[]): Change[] =>
  changingDeleted(plan, keys, { deleted: false });

/** Deletes for good a deleted project, or deleted tasks. */
export const eraseRecords = (plan: Plan, keys: readonly RecordKey[]): Change[] =>
  changingDeleted(plan, keys, { erased: true });

interface KeptTask {
  /** The plan to edit, where the task is still there. */
  plan: Plan;
  /** Makes an edit of that plan bring the task back or, if it was deleted for good, add a copy of it. */
  restoring<Report>(outcome: Outcome<Report>): Outcome<Report>;
}

/**
 * For a form whose task another device may delete while it is open. `opening` is the plan that the form opened on.
 * Once the whole project is deleted for good, the edit is one of that plan, and can only go into a copy of it.
 */
export function withTaskKept(
  current: Plan,
  opening: Plan,
  taskId: string | undefined,
  context: Pick<EditContext, 'newId'>,
): KeptTask {
  const kept = (plan: Plan, rewrite: (changes: readonly Change[]) => readonly Change[]): KeptTask => ({
    plan,
    restoring: (outcome) =>
      outcome.ok && outcome.changes.length ? { ...outcome, changes: rewrite(outcome.changes) } : outcome,
  });
  if (current.project.erased) return kept(opening, (changes) => changes);
  const record = taskId === undefined ? undefined : current.facts.tasks.get(taskId);
  if (!record?.deleted) return kept(current, (changes) => changes);
  if (record.erased) return kept(opening, (changes) => copyTasks(planAfter(opening, changes), [record.id], context));
  const restore = restoreRecords(current, [{ table: 'tasks', recordId: record.id }]);
  return kept(planAfter(current, restore), (changes) => [...restore, ...changes]);
}

/**
 * Puts back notes that another device has replaced. The lines that the present notes lack go below those, so that both
 * texts survive. Where together they are too long, the text takes their place. A task that was deleted comes back.
 */
export function putNotesBack(plan: Plan, taskId: string, text: string): Change[] {
  const present = plan.facts.tasks.get(taskId)?.notes;
  if (present === undefined) return [];
  const lines = new Set(present.split('\n'));
  const both = [present, ...text.split('\n').filter((line) => !lines.has(line))].join('\n');
  const notes = present && both.length <= LIMITS.notes ? both : text;
  const key = { table: 'tasks', recordId: taskId } as const;
  return [...restoreRecords(plan, [key]), ...(notes === present ? [] : [{ ...key, fields: { notes } }])];
}
