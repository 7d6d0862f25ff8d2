import type { Change } from '../model/changes';
import { groupMembers, sameValue, type Values } from '../model/groups';
import type { Facts } from '../model/records';
import { Draft } from './draft';

/** One user action, with the records as it found them. */
export interface Step {
  readonly changes: readonly Change[];
  /** By change; undefined where the change created its record. */
  readonly found: readonly (Values | undefined)[];
}

export const stepOf = (facts: Facts, changes: readonly Change[]): Step => ({
  changes,
  found: changes.map(({ table, recordId }) => facts[table].get(recordId) as Values | undefined),
});

/**
 * Takes a step back, less each field group that no longer holds what the step wrote: another device has changed that
 * since. A record that the step created stays if any of it was changed. `left` counts the records where this was so.
 * Reverting the resulting step redoes the first.
 */
export function revertStep(facts: Facts, { changes, found }: Step): { changes: readonly Change[]; left: number } {
  const draft = new Draft(facts);
  let left = 0;
  changes.forEach(({ table, recordId, fields }, index) => {
    const current = facts[table].get(recordId) as Values | undefined;
    const written: Values = fields;
    const before = found[index];
    if (!current) return;
    const untouched = (field: string) => sameValue(current[field], written[field]);
    if (!before) {
      if (current.deleted || Object.keys(written).every(untouched)) draft.update(table, recordId, { deleted: true });
      else left++;
      return;
    }
    const restored: Record<string, unknown> = {};
    let whole = true;
    for (const field in written) {
      if (groupMembers(table, field).every(untouched)) restored[field] = before[field];
      else whole = false;
    }
    draft.update(table, recordId, restored);
    if (!whole) left++;
  });
  return { changes: draft.changes, left };
}
