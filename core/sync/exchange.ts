import { factsOf, listWritten, mergePush, type Merged, type Written } from './merge-push';
import type { Cursor, Delta, PushReply } from './protocol';
import { isSound, type Received, type RecordKey } from './wire';

/** The server's side of the app's two calls: records as they are stored, with stamps and tombstones, nothing derived. */

/** One project as a server keeps it, held still for the length of a call. */
export interface ProjectHistory {
  readonly projectId: string;
  readonly cursor: Cursor;
  readonly recordCount: number;
  knows(cursor: Cursor): Promise<boolean>;
  since(version: number): Promise<Written[]>;
  named(keys: readonly RecordKey[]): Promise<Written[]>;
  /** Stores a merge as the next version. */
  save(merged: Merged): Promise<void>;
}

export async function answerPull(history: ProjectHistory, since: Cursor): Promise<Delta> {
  const rewound = !(await history.knows(since));
  return { ...history.cursor, stored: listWritten(await history.since(rewound ? 0 : since.version)), rewound };
}

/** The reply is also a pull: what the device has not seen includes every record that beat one of its changes. */
export async function answerPush(
  history: ProjectHistory,
  since: Cursor,
  items: readonly Received[],
): Promise<PushReply> {
  // The changes may build on records that a restore has lost, and would be refused for good.
  if (!(await history.knows(since))) return { results: [], ...(await answerPull(history, since)) };
  const { projectId, recordCount } = history;
  const facts = factsOf(await history.named([{ table: 'project', recordId: projectId }, ...items.filter(isSound)]));
  const merged = mergePush({ projectId, items, facts, recordCount });
  if (merged.written.length) await history.save(merged);
  const stored = listWritten(await history.since(since.version));
  return { results: merged.results, ...history.cursor, stored, rewound: false };
}
