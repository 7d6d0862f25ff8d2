import type { Change, StampedChange } from '../model/changes';
import type { Facts, Stamp, Stamps } from '../model/records';

export const stampOf = (record: { readonly stamps: Stamps }, group: string): Stamp =>
  record.stamps[group] ?? record.stamps.created;

export const isLater = (a: Stamp, b: Stamp): boolean => a[0] > b[0] || (a[0] === b[0] && a[1] > b[1]);

export const changeId = (actionId: string, index: number): string => `${actionId}.${index}`;

/** Stamps one action's changes so that each beats what the user saw, even where the device's clock is behind. */
export function stampChanges(facts: Facts, changes: readonly Change[], actionId: string, now: number): StampedChange[] {
  return changes.map(({ table, recordId, fields }, index) => {
    const updatedAt = Math.max(now, (facts[table].get(recordId)?.updatedAt ?? -1) + 1);
    return { id: changeId(actionId, index), table, recordId, fields, updatedAt } as StampedChange;
  });
}
