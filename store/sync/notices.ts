import { createStore } from 'zustand/vanilla';
import type { Change } from '@/core/model/changes';
import type { Values } from '@/core/model/groups';
import type { Facts, Stored } from '@/core/model/records';
import { pathOf, type RecordKey } from '@/core/sync/wire';
import type { KeyValueStore } from '@/platform/storage.types';
import type { Action } from '../storage/actions';
import { documentKey, readDocument, removeDocuments, writeDocument } from '../storage/documents';
import type { Outgoing } from './outbox';

export interface Subject extends RecordKey {
  readonly name: string;
}

/** What became of some edits, which the user has to be told. */
export interface Notice {
  /** The same for a batch that is sent again. */
  readonly id: string;
  readonly projectId: string;
  /** The server refused the edits; or it took them, but another device had deleted their records. */
  readonly kind: 'refused' | 'deleted';
  readonly subjects: readonly Subject[];
}

export function subjectOf(facts: Facts, { table, recordId }: RecordKey): Subject {
  const record = facts[table].get(recordId) as Values | undefined;
  return { table, recordId, name: String(record?.name ?? record?.text ?? '') };
}

/** The edit that brings deleted records back, with all that was written on their tombstones. */
export const restoring = (keys: readonly RecordKey[]): Change[] =>
  keys.map(({ table, recordId }) => ({ table, recordId, fields: { deleted: false } }));

export const distinct = <Key extends RecordKey>(keys: readonly Key[]): Key[] => [
  ...new Map(keys.map((key) => [pathOf(key.table, key.recordId), key])).values(),
];

/** The tombstones of other devices that hide the edits: of their records, of a to-do's task, or of the project. */
export function deletedElsewhere(base: Facts, projectId: string, edits: readonly Outgoing[], own: readonly Action[]) {
  const isOwn = (changeId: string) => own.some(({ id }) => changeId.startsWith(`${id}.`));
  const hides = ({ table, recordId }: RecordKey) => {
    const record: Stored | undefined = base[table].get(recordId);
    return record?.deleted && !isOwn(record.stamps.deleted?.[1] ?? '');
  };
  const holders = edits
    .filter(({ action, change }) => !action.resent && !change.fields.deleted)
    .flatMap(({ change: { table, recordId } }): RecordKey[] => [
      { table: 'project', recordId: projectId },
      { table, recordId },
      ...(table === 'todos' ? [{ table: 'tasks' as const, recordId: base.todos.get(recordId)?.taskId ?? '' }] : []),
    ]);
  return distinct(holders.filter(hides));
}

/** An account's notices. They are stored until dismissed, so that closing the app does not swallow one. */
export class Notices {
  readonly state = createStore<{ notices: readonly Notice[] }>(() => ({ notices: [] }));

  constructor(
    private readonly storage: KeyValueStore,
    private readonly prefix: string,
  ) {}

  async load(): Promise<void> {
    const keys = (await this.storage.keys(this.prefix)).filter((key) => key === documentKey(key)).sort();
    const notices = await Promise.all(keys.map((key) => readDocument<Notice>(this.storage, key)));
    this.state.setState({ notices: notices.filter((notice) => notice !== undefined) });
  }

  concern(projectId: string): boolean {
    return this.state.getState().notices.some((notice) => notice.projectId === projectId);
  }

  async add(notice: Notice): Promise<void> {
    if (this.state.getState().notices.some(({ id }) => id === notice.id)) return;
    await writeDocument(this.storage, this.prefix + notice.id, notice);
    this.state.setState(({ notices }) => ({ notices: [...notices, notice] }));
  }

  /** One that cannot be removed is shown again at the next launch. */
  async dismiss(dismissed: readonly Notice[]): Promise<void> {
    this.state.setState(({ notices }) => ({ notices: notices.filter((notice) => !dismissed.includes(notice)) }));
    const keys = dismissed.map(({ id }) => this.prefix + id);
    await removeDocuments(this.storage, this.prefix, keys).catch(() => {});
  }
}
