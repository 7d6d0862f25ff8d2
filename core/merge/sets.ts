import { memberKey } from '../model/groups';
import type { Stamp, Stamps } from '../model/records';
import { isLater } from './stamps';

/**
 * A set has a stamp for its last write as a whole, and one for each member that was added or removed since. It keeps
 * the order that it was written in until a member changes, and is sorted from then on, so that all devices agree.
 */

type Members = readonly unknown[];

export function changedByMember(stamps: Stamps, field: string): boolean {
  const prefix = memberKey(field, '');
  for (const key in stamps) if (key.startsWith(prefix)) return true;
  return false;
}

export const withMember = (members: Members, member: unknown, present: boolean): Members =>
  [...members.filter((other) => other !== member), ...(present ? [member] : [])].sort();

/** The set after a write of all of it, which leaves the members that changed later. Drops the stamps that it beats. */
export function withWholeSet(
  field: string,
  current: Members,
  written: Members,
  stamp: Stamp,
  stamps: Record<string, Stamp | undefined>,
): Members {
  const prefix = memberKey(field, '');
  const later = new Set<string>();
  for (const key of Object.keys(stamps)) {
    if (!key.startsWith(prefix)) continue;
    if (isLater(stamps[key]!, stamp)) later.add(key);
    else delete stamps[key];
  }
  if (later.size === 0) return written;
  const changedLater = (member: unknown) => later.has(memberKey(field, member));
  return [...written.filter((member) => !changedLater(member)), ...current.filter(changedLater)].sort();
}
