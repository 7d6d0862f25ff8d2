import { applyRecords } from '../merge/facts';
import { stampOf } from '../merge/stamps';
import type { Values } from '../model/groups';
import type { Facts, Stored } from '../model/records';
import { withoutFutureStamps } from './future-stamps';
import { factsOf, listWritten, mergePush, needsAllRecords, taskMovedTo, type Merged, type Written } from './merge-push';
import type { Cursor, Delta, Head, Overwrite, PushReply } from './protocol';
import { saveMerge } from './save-merge';
import { isSound, pathOf, receive, type Received, type RecordKey } from './wire';

/** The server's side of the app's calls: records as they are stored, with stamps and tombstones, nothing derived. */

/** One project as a server keeps it. No other call writes to it meanwhile. */
export interface ProjectHistory {
  readonly projectId: string;
  readonly cursor: Cursor;
  readonly recordCount: number;
  knows(cursor: Cursor): Promise<boolean>;
  since(version: number): Promise<Written[]>;
  overwritesSince(version: number): Promise<Overwrite[]>;
  named(keys: readonly RecordKey[]): Promise<Written[]>;
  /** Stores a merge as the next version. */
  save(merged: Merged, overwrites: readonly Overwrite[]): Promise<void>;
  removeTodosOf(taskIds: readonly string[]): Promise<void>;
  /** Leaves only the project's own record. */
  removeAllButProject(): Promise<void>;
}

export function headOf(project: Stored<'project'>, { version, mark }: Cursor): Head {
  const { id, name } = project;
  if (!project.deleted) return { id, version, mark };
  return { id, version, mark, deleted: { name, at: stampOf(project, 'deleted')[0], erased: project.erased } };
}

/** The fields by which a change can take another device's work out of sight. */
export function overwrittenFields({ deleted, erased, notes }: Values): Overwrite['field'][] {
  return [...(deleted || erased ? ['deleted' as const] : []), ...(notes === undefined ? [] : ['notes' as const])];
}

function overwritesOf(changes: readonly unknown[], items: readonly Received[], facts: Facts): Overwrite[] {
  return items.flatMap((item, index) => {
    if (!isSound(item) || !facts[item.table].has(item.recordId)) return [];
    const { seen } = changes[index] as Values;
    if (typeof seen !== 'number') return [];
    const path = pathOf(item.table, item.recordId);
    return overwrittenFields(item.payload).map((field) => ({ changeId: item.id, path, field, seen }));
  });
}

async function deltaSince(history: ProjectHistory, version: number, rewound = false): Promise<Delta> {
  const stored = listWritten(await history.since(version));
  return { ...history.cursor, stored, overwrites: version ? await history.overwritesSince(version) : [], rewound };
}

export async function answerPull(history: ProjectHistory, since: Cursor): Promise<Delta> {
  return (await history.knows(since)) ? deltaSince(history, since.version) : deltaSince(history, 0, true);
}

async function factsFor(history: ProjectHistory, items: readonly Received[]): Promise<Facts> {
  if (needsAllRecords(items)) return factsOf(await history.since(0));
  const changes = items.filter(isSound);
  const facts = factsOf(await history.named([{ table: 'project', recordId: history.projectId }, ...changes]));
  const holders = changes.flatMap((change): RecordKey | [] => {
    const recordId = taskMovedTo(change, facts[change.table].get(change.recordId));
    return recordId ? { table: 'tasks', recordId } : [];
  });
  return applyRecords(facts, listWritten(await history.named(holders)));
}

/** The reply is also a pull: what the device has not seen includes every record that beat one of its changes. */
export async function answerPush(
  history: ProjectHistory,
  since: Cursor,
  changes: readonly unknown[],
  now: number,
): Promise<PushReply> {
  // The changes may build on records that a restore has lost, and would be refused for good.
  if (!(await history.knows(since))) return { results: [], ...(await deltaSince(history, 0, true)) };
  const { projectId, recordCount } = history;
  const items = changes.map((change) => receive(projectId, change));
  const facts = await factsFor(history, items);
  const merged = mergePush({ projectId, items: withoutFutureStamps(items, facts, now), facts, recordCount });
  await saveMerge(history, facts, merged, overwritesOf(changes, items, facts));
  return { results: merged.results, ...(await deltaSince(history, since.version)) };
}
