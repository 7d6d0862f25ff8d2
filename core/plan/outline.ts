import { isLater, stampOf } from '../merge/stamps';
import type { Facts, Stored } from '../model/records';
import { byOrder, type Outline } from './plan';

type TaskRecord = Stored<'tasks'>;

/** Drops the oldest link of each cycle. Every task is visited once. */
function breakCycles(records: Facts['tasks'], parentOf: Map<string, string>): Set<string> {
  const ignored = new Set<string>();
  const reachedFrom = new Map<string, string>();
  const linkStamp = (id: string) => stampOf(records.get(id)!, 'parentId');
  for (const origin of parentOf.keys()) {
    let id: string | undefined = origin;
    for (; id !== undefined && !reachedFrom.has(id); id = parentOf.get(id)) reachedFrom.set(id, origin);
    if (id === undefined || reachedFrom.get(id) !== origin || !parentOf.has(id)) continue;
    let oldest = id;
    for (let member = parentOf.get(id)!; member !== id; member = parentOf.get(member)!) {
      if (isLater(linkStamp(oldest), linkStamp(member))) oldest = member;
    }
    ignored.add(oldest);
  }
  for (const id of ignored) parentOf.delete(id);
  return ignored;
}

/** The live task records in manual order, and their outline. */
export function buildOutline(records: Facts['tasks']): { outline: Outline; ordered: TaskRecord[] } {
  const ordered = [...records.values()].filter((record) => !record.deleted).sort(byOrder);
  const indexOf = new Map<string, number>();
  ordered.forEach((record, index) => indexOf.set(record.id, index));
  const parentOf = new Map<string, string>();
  for (const { id, parentId } of ordered) if (parentId !== null && indexOf.has(parentId)) parentOf.set(id, parentId);
  const ignoredLinks = breakCycles(records, parentOf);
  const childrenOf = new Map<string, string[]>();
  parentOf.forEach((parentId, id) => {
    const siblings = childrenOf.get(parentId);
    if (siblings) siblings.push(id);
    else childrenOf.set(parentId, [id]);
  });
  return { outline: { indexOf, parentOf, childrenOf, ignoredLinks }, ordered };
}

const standsAlike = (a: TaskRecord, b: TaskRecord) =>
  a.id === b.id &&
  a.deleted === b.deleted &&
  a.order === b.order &&
  a.parentId === b.parentId &&
  a.stamps.parentId === b.stamps.parentId;

/**
 * The live records that differ, if the outline still holds: no task came, went, moved or was linked. A merge keeps a
 * table's order, so the two are read side by side.
 */
export function editedInPlace(records: Facts['tasks'], former: Facts['tasks']): TaskRecord[] | undefined {
  if (records === former) return [];
  if (records.size !== former.size) return undefined;
  const [now, before] = [Array.from(records.values()), Array.from(former.values())];
  const edited: TaskRecord[] = [];
  for (let index = 0; index < now.length; index++) {
    const record = now[index]!;
    if (record === before[index]) continue;
    if (!standsAlike(record, before[index]!)) return undefined;
    if (!record.deleted) edited.push(record);
  }
  return edited;
}
