import { timestamp } from '../formats/public-records';
import { readTimestamp } from '../formats/read-fields';
import type { StampedChange } from '../model/changes';
import { isObject, type Values } from '../model/groups';
import { TABLES, type Table } from '../model/records';
import { isRecordId } from '../model/rules';
import { wallIso } from '../time/iso';
import type { ChangeResult, PendingChange } from './protocol';

export interface RecordKey {
  readonly table: Table;
  readonly recordId: string;
}

/** A change whose envelope is sound. Its fields are read when it is merged, against the record that it changes. */
export interface ReceivedChange extends RecordKey {
  readonly id: string;
  readonly payload: Values;
  readonly updatedAt: number;
}

export type Received = ReceivedChange | ChangeResult;

const LONGEST_CHANGE_ID = 200;

export const isSound = (item: Received): item is ReceivedChange => 'payload' in item;

export const pathOf = (table: Table, recordId: string): string =>
  table === 'project' ? table : `${table}/${recordId}`;

/** A start travels without an offset, so that it stays on the wall clock if another device changes the zone. */
export function toPending({ id, table, recordId, fields, updatedAt }: StampedChange, queuedAt: number): PendingChange {
  const payload: Record<string, unknown> = { ...fields, updatedAt: timestamp(updatedAt) };
  if (typeof payload.start === 'number') payload.start = wallIso(payload.start);
  return { id, path: pathOf(table, recordId), payload, queuedAt: timestamp(queuedAt) };
}

function readPath(projectId: string, path: unknown): RecordKey | undefined {
  if (path === 'project') return { table: path, recordId: projectId };
  const [first, recordId, ...rest] = typeof path === 'string' ? path.split('/') : [];
  const table = TABLES.find((name) => name === first && name !== 'project');
  return table && isRecordId(recordId) && rest.length === 0 ? { table, recordId } : undefined;
}

/** Reads the envelope of one pushed item, or gives the result that refuses it. */
export function receive(projectId: string, item: unknown): Received {
  const { id, path, payload, queuedAt } = isObject(item) ? item : ({} as Values);
  const refused = (reason: string): ChangeResult => ({
    id: typeof id === 'object' ? null : (id ?? null),
    status: 422,
    reason,
  });
  if (typeof id !== 'string' || id.length === 0 || id.length > LONGEST_CHANGE_ID) {
    return refused(`id must be text of 1 to ${LONGEST_CHANGE_ID} characters.`);
  }
  const key = readPath(projectId, path);
  if (!key) return refused('path must be project, or phases, resources, tasks or todos followed by /<id>.');
  if (!isObject(payload)) return refused('payload must be an object.');
  const updatedAt = readTimestamp(payload.updatedAt ?? queuedAt);
  return updatedAt === undefined ? refused('updatedAt must be an ISO time.') : { id, ...key, payload, updatedAt };
}
