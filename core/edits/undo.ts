import type { Change } from '../model/changes';
import { groupMembers, sameValue, valueAt, type Values } from '../model/groups';
import type { Facts } from '../model/records';
import type { TaskRecord } from '../plan/plan';
import { ledBy, ownProgress, type Progress } from '../plan/progress';
import { Draft } from './draft';
import { progressFields } from './progress';
import { additionsInUse, additionsOf, referencesTo } from './undo-additions';

/** One user action, with the records as it found them. */
export interface Step {
  readonly changes: readonly Change[];
  /** By change; undefined where the change created its record. */
  readonly found: readonly (Values | undefined)[];
  /** What still referred to the deleted records that it brought back. */
  readonly references: ReadonlyMap<string, string>;
}

export function stepOf(facts: Facts, changes: readonly Change[]): Step {
  const found = changes.map(({ table, recordId }) => facts[table].get(recordId) as Values | undefined);
  const revives = found.some((before) => before?.deleted);
  return { changes, found, references: revives ? referencesTo(facts, additionsOf({ changes, found })) : new Map() };
}

/**
 * Status and percent depend on which was written last, so writing back a former value would not do: this gives the
 * fields that show the former progress again, less the part that another device has changed.
 */
function revertProgress(current: TaskRecord, before: TaskRecord, { status, percent }: Partial<Progress>) {
  const written = { status: status ?? before.status, percent: percent ?? before.percent };
  const lead = status === undefined ? 'percent' : 'status';
  const after = status !== undefined && percent !== undefined ? written : ledBy(lead, written);
  const [now, former] = [ownProgress(current), ownProgress(before)];
  const [statusStands, percentStands] = [now.status === after.status, now.percent === after.percent];
  const mixed = { status: (statusStands ? former : now).status, percent: (percentStands ? former : now).percent };
  const whole = statusStands && percentStands;
  return {
    whole,
    fields: progressFields(current, whole ? former : ledBy(statusStands ? 'percent' : 'status', mixed), lead),
  };
}

/**
 * Takes a step back, less what another device has changed or built on since: each field group that no longer holds
 * what the step wrote, and each new record that is in use. `left` counts the records where this was so. Reverting the
 * resulting step redoes the first.
 */
export function revertStep(facts: Facts, step: Step): { changes: readonly Change[]; left: number } {
  const { changes, found, references } = step;
  const draft = new Draft(facts);
  const { claimed, kept } = additionsInUse(facts, step, references);
  const partly = new Set<string>();
  changes.forEach(({ table, recordId, fields, yields }, index) => {
    const current = facts[table].get(recordId) as Values | undefined;
    const written: Values = fields;
    const before = found[index];
    if (!current || kept.has(recordId)) return;
    if (!before) return draft.update(table, recordId, { deleted: true });
    const untouched = (key: string) => sameValue(valueAt(table, current, key), written[key]);
    const restored: Record<string, unknown> = {};
    for (const key in written) {
      if (table === 'tasks' && (key === 'status' || key === 'percent')) continue;
      if (groupMembers(table, key).every(untouched)) restored[key] = valueAt(table, before, key);
      else partly.add(recordId);
    }
    if (table === 'tasks' && (fields.status ?? fields.percent) !== undefined) {
      const progress = revertProgress(current as TaskRecord, before as TaskRecord, fields);
      Object.assign(restored, progress.fields);
      if (!progress.whole) partly.add(recordId);
    }
    draft.update(table, recordId, restored, yields);
  });
  return { changes: draft.changes, left: claimed + partly.size };
}
