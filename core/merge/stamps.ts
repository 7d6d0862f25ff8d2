import type { Change, StampedChange } from '../model/changes';
import { groupOf } from '../model/groups';
import type { Facts, Stamp, Stamps, Stored } from '../model/records';

/** A set's member without a stamp of its own has that of the whole set. */
export function stampOf({ stamps }: { readonly stamps: Stamps }, group: string): Stamp {
  const own = stamps[group];
  if (own) return own;
  const colon = group.indexOf(':');
  return (colon > 0 && stamps[group.slice(0, colon)]) || stamps.created;
}

export const isLater = (a: Stamp, b: Stamp): boolean => a[0] > b[0] || (a[0] === b[0] && a[1] > b[1]);

export const changeId = (actionId: string, index: number): string => `${actionId}.${index}`;

/** The reverse of `changeId`. An id that a program made up stands for itself. */
export const actionIdOf = (change: string): string => change.replace(/\.\d+$/, '');

/** The earliest time at which a change beats the values that it replaces. */
export function justAfter(record: Stored, { table, fields }: Change): number {
  let latest = 0;
  for (const key in fields) latest = Math.max(latest, stampOf(record, groupOf(table, key))[0]);
  return latest + 1;
}

/** Stamps one action's changes so that each beats what the user saw, even where the device's clock is behind. */
export function stampChanges(facts: Facts, changes: readonly Change[], actionId: string, now: number): StampedChange[] {
  return changes.map((change, index) => {
    const { table, recordId, fields } = change;
    const record: Stored | undefined = facts[table].get(recordId);
    const updatedAt = !record ? now : change.yields ? justAfter(record, change) : Math.max(now, record.updatedAt + 1);
    return { id: changeId(actionId, index), table, recordId, fields, updatedAt } as StampedChange;
  });
}
