import type { Facts, Stored } from '../model/records';
import { SYNC_LIMITS } from './protocol';
import { isSound, pathOf, type Received } from './wire';

/**
 * A stamp in the server's future would beat every edit until that time. Such a change counts as made now, and as later
 * than what its record holds. `facts` has the records that the items name.
 */
export function withoutFutureStamps(items: readonly Received[], facts: Facts, now: number): Received[] {
  const latest = new Map<string, number>();
  return items.map((item) => {
    if (!isSound(item)) return item;
    const path = pathOf(item.table, item.recordId);
    const record: Stored | undefined = facts[item.table].get(item.recordId);
    const before = latest.get(path) ?? record?.updatedAt ?? 0;
    let { updatedAt } = item;
    if (updatedAt > now + SYNC_LIMITS.clockDriftMs) {
      const replayed = Object.values(record?.stamps ?? {}).find((stamp) => stamp?.[1] === item.id);
      updatedAt = replayed?.[0] ?? Math.min(updatedAt, Math.max(now, before + 1));
    }
    latest.set(path, Math.max(before, updatedAt));
    return updatedAt === item.updatedAt ? item : { ...item, updatedAt };
  });
}
