import { isLater, stampOf } from '../merge/stamps';
import type { Facts, Stored } from '../model/records';
import { byOrder, type Outline, type Plan } from './plan';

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

function buildOutline(records: Facts['tasks']): { outline: Outline; ordered: TaskRecord[] } {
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
  const deletedIds = [...records.keys()].filter((id) => !indexOf.has(id));
  return { outline: { indexOf, parentOf, childrenOf, ignoredLinks, deletedIds }, ordered };
}

const standsAlike = (a: TaskRecord, b: TaskRecord) =>
  a.deleted === b.deleted &&
  a.order === b.order &&
  a.parentId === b.parentId &&
  a.stamps.parentId === b.stamps.parentId;

/** The current records in the previous order, if no task came, went, moved or was linked. */
function sameShape(records: Facts['tasks'], previous: Plan): TaskRecord[] | undefined {
  const cameBack = (id: string) => !records.get(id)?.deleted;
  if (records.size !== previous.facts.tasks.size || previous.outline.deletedIds.some(cameBack)) return undefined;
  const ordered: TaskRecord[] = [];
  for (const { id, record: before } of previous.tasks) {
    const record = records.get(id);
    if (!record || (record !== before && !standsAlike(record, before))) return undefined;
    ordered.push(record);
  }
  return ordered;
}

/** The live task records in manual order, and their outline. */
export function outlineOf(records: Facts['tasks'], previous?: Plan): { outline: Outline; ordered: TaskRecord[] } {
  const ordered = previous && sameShape(records, previous);
  return ordered ? { outline: previous.outline, ordered } : buildOutline(records);
}
