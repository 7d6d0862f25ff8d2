import type { Change } from '../model/changes';
import { groupMembers, sameValue, type Values } from '../model/groups';
import type { Facts } from '../model/records';
import { birthsInUse, isBirth, referencesTo, type Birth } from './births';
import { Draft } from './draft';

/** One user action, with the records as it found them. */
export interface Step {
  readonly changes: readonly Change[];
  /** By change; undefined where the change created its record. */
  readonly found: readonly (Values | undefined)[];
  /** What still referred to the deleted records that it brought back. */
  readonly references: ReadonlyMap<string, string>;
}

function birthsOf({ changes, found }: Pick<Step, 'changes' | 'found'>): Map<string, Birth> {
  const births = new Map<string, Birth>();
  changes.forEach((change, index) => {
    if (isBirth(change, found[index])) births.set(change.recordId, { change, before: found[index] });
  });
  return births;
}

export function stepOf(facts: Facts, changes: readonly Change[]): Step {
  const found = changes.map(({ table, recordId }) => facts[table].get(recordId) as Values | undefined);
  const revives = found.some((before) => before?.deleted);
  return { changes, found, references: revives ? referencesTo(facts, birthsOf({ changes, found })) : new Map() };
}

/**
 * Takes a step back, less what another device has changed or built on since: each field group that no longer holds
 * what the step wrote, and each new record that is in use. `left` counts the records where this was so. Reverting the
 * resulting step redoes the first.
 */
export function revertStep(facts: Facts, step: Step): { changes: readonly Change[]; left: number } {
  const { changes, found, references } = step;
  const draft = new Draft(facts);
  const { claimed, kept } = birthsInUse(facts, changes, birthsOf(step), references);
  let left = claimed;
  changes.forEach(({ table, recordId, fields }, index) => {
    const current = facts[table].get(recordId) as Values | undefined;
    const written: Values = fields;
    const before = found[index];
    if (!current || kept.has(recordId)) return;
    if (!before) return draft.update(table, recordId, { deleted: true });
    const untouched = (field: string) => sameValue(current[field], written[field]);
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
