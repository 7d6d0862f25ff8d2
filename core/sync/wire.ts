import { readTimestamp, timestamp, writeValue } from '../formats/values';
import type { StampedChange } from '../model/changes';
import { fieldsOf, isObject, type Values } from '../model/groups';
import { TABLES, type Table } from '../model/records';
import { isRecordId } from '../model/rules';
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
  /** 1 for a change that was queued in that schema. */
  readonly schema?: 1;
}

export type Received = ReceivedChange | ChangeResult;

const LONGEST_CHANGE_ID = 200;

export const isSound = (item: Received): item is ReceivedChange => 'payload' in item;

export const pathOf = (table: Table, recordId: string): string =>
  table === 'project' ? table : `${table}/${recordId}`;

/** A time travels without an offset, so that it stays on the wall clock if another device changes the zone. */
export function toPending({ id, table, recordId, fields, updatedAt }: StampedChange, queuedAt: number): PendingChange {
  const declared = fieldsOf(table);
  const payload: Record<string, unknown> = { updatedAt: timestamp(updatedAt) };
  for (const key in fields) payload[key] = writeValue(declared[key], (fields as Values)[key]);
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
  const { id, path, payload, queuedAt, schema } = isObject(item) ? item : ({} as Values);
  const refused = (reason: string): ChangeResult => ({
    id: typeof id === 'object' ? null : (id ?? null),
    status: 422,
    reason,
  });
  if (typeof id !== 'string' || id.length === 0 || id.length > LONGEST_CHANGE_ID) {
    return refused(`id must be text of 1 to ${LONGEST_CHANGE_ID} characters.`);
  }
  const key = readPath(projectId, path);
  if (!key) return refused(`path must be project, or one of ${TABLES.slice(1).join(', ')} followed by /<id>.`);
  if (!isObject(payload)) return refused('payload must be an object.');
  const updatedAt = readTimestamp(payload.updatedAt ?? queuedAt);
  if (updatedAt === undefined) return refused('updatedAt must be an ISO time.');
  return { id, ...key, payload, updatedAt, ...(schema === 1 && { schema }) };
}
