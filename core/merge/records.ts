import type { StampedChange } from '../model/changes';
import { isWholeRecord, withDefaults } from '../model/defaults';
import { fieldsOf, groupsOf, readMemberKey, valueAt, type Values } from '../model/groups';
import type { Stamp, Stored, Table } from '../model/records';
import { withoutText } from './erasing';
import { withMember, withWholeSet } from './sets';
import { isLater, stampOf } from './stamps';

/** Takes each of the values whose stamp is later than the record's own. The record is returned as is if none is. */
function takeLater<T extends Table>(
  table: T,
  record: Stored<T>,
  values: Values,
  stampFor: (group: string) => Stamp,
): Stored<T> {
  const groups = groupsOf(table);
  const declared = fieldsOf(table);
  let merged: Record<string, unknown> | undefined;
  let stamps: Record<string, Stamp | undefined> | undefined;
  let { updatedAt } = record;
  for (const key in values) {
    const named = groups[key] === undefined ? readMemberKey(table, key) : undefined;
    const group = named ? key : groups[key];
    if (group === undefined) continue;
    const stamp = stampFor(group);
    if (!isLater(stamp, stampOf(record, group))) continue;
    merged ??= { ...record };
    stamps ??= { ...record.stamps };
    const value = values[key];
    if (named) merged[named.field] = withMember(merged[named.field] as unknown[], named.member, value === true);
    else if (!declared[key]!.member) merged[key] = value;
    else merged[key] = withWholeSet(key, merged[key] as unknown[], value as unknown[], stamp, stamps);
    stamps[group] = stamp;
    if (stamp[0] > updatedAt) updatedAt = stamp[0] as typeof updatedAt;
  }
  if (!merged) return record;
  merged.stamps = stamps;
  merged.updatedAt = updatedAt;
  return withoutText(merged) as Stored<T>;
}

/**
 * The later stamp wins, per field group, so changes may arrive in any order and any number of times.
 * A missing record stays missing unless the change holds a whole one.
 */
export function mergeChange<T extends Table>(
  record: Stored<T> | undefined,
  { id, table, recordId, fields, updatedAt }: StampedChange,
): Stored<T> | undefined {
  const stamp: Stamp = [updatedAt, id];
  if (record) return takeLater(table as T, record, fields, () => stamp);
  if (!isWholeRecord(table, fields)) return undefined;
  const created = { id: recordId, ...fields, updatedAt, stamps: { created: stamp } };
  return withoutText(withDefaults(table, created)) as unknown as Stored<T>;
}

/** Joins two copies of one record by the same rule. */
export function mergeRecord<T extends Table>(table: T, record: Stored<T> | undefined, other: Stored<T>): Stored<T> {
  if (!record) return other;
  const stampFor = (group: string) => stampOf(other, group);
  const merged = takeLater(table, record, other as Values, stampFor);
  let members: Record<string, unknown> | undefined;
  for (const key in other.stamps) if (key.includes(':')) (members ??= {})[key] = valueAt(table, other as Values, key);
  return members ? takeLater(table, merged, members, stampFor) : merged;
}
