import { applyChanges } from '../merge/facts';
import { stampChanges } from '../merge/stamps';
import type { Change } from '../model/changes';
import { LIMITS } from '../model/limits';
import { derivePlan } from '../plan/derive';
import type { Plan } from '../plan/plan';
import type { RecordKey } from '../sync/wire';
import type { Outcome } from './draft';

/** Brings deleted records back, with all that was written on their tombstones. */
export const restoreRecords = ({ facts }: Plan, keys: readonly RecordKey[]): Change[] =>
  keys
    .filter(({ table, recordId }) => facts[table].get(recordId)?.deleted)
    .map(({ table, recordId }) => ({ table, recordId, fields: { deleted: false } }));

/**
 * For a form whose task another device may delete while it is open. The form works on `plan`, where the task is
 * still there, and `restoring` makes its edit bring the task back.
 */
export function withTaskKept(current: Plan, taskId: string | undefined) {
  const [restore] = restoreRecords(current, taskId ? [{ table: 'tasks', recordId: taskId }] : []);
  const { facts } = current;
  const isOfTask = ({ table, recordId }: Change) => table === 'tasks' && recordId === taskId;
  return {
    plan: restore ? derivePlan(applyChanges(facts, stampChanges(facts, [restore], 'kept', 0)), current) : current,
    restoring<Report>(outcome: Outcome<Report>): Outcome<Report> {
      if (!restore || !outcome.ok || outcome.changes.length === 0) return outcome;
      const edit = outcome.changes.find((change) => isOfTask(change) && !('yields' in change));
      const joined = { ...restore, fields: { ...edit?.fields, deleted: false } } as Change;
      return { ...outcome, changes: [joined, ...outcome.changes.filter((change) => change !== edit)] };
    },
  };
}

/**
 * Puts back notes that another device has replaced. The lines that the present notes lack go below those, so that both
 * texts survive. Where together they are too long, the text takes their place.
 */
export function putNotesBack({ facts }: Plan, taskId: string, text: string): Change[] {
  const present = facts.tasks.get(taskId)?.notes;
  if (present === undefined) return [];
  const lines = new Set(present.split('\n'));
  const both = [present, ...text.split('\n').filter((line) => !lines.has(line))].join('\n');
  const notes = present && both.length <= LIMITS.notes ? both : text;
  return notes === present ? [] : [{ table: 'tasks', recordId: taskId, fields: { notes } }];
}
