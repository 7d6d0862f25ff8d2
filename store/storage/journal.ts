import type { EditContext } from '@/core/edits/draft';
import { applyRecords, listRecords } from '@/core/merge/facts';
import { NO_FACTS, type Facts, type RecordLists } from '@/core/model/records';
import type { KeyValueStore } from '@/platform/storage.types';
import { packAction, unpackAction, type Action, type StoredAction } from './actions';
import { documentKey, readDocument, removeDocuments, writeDocument } from './documents';

interface Snapshot {
  records: RecordLists;
}

/** Past this many partial snapshots, they are replaced by a whole one. */
const MOST_SNAPSHOTS = 32;
/** Shards without a head may still be another tab's write in progress, until they are this old. */
const ABANDONED_AFTER_MS = 3_600_000;
const TIME_DIGITS = 15;

/**
 * One project on the device: snapshots of settled records, plus the queue of actions on top of them.
 *
 * Every document has a key of its own and is never overwritten, and snapshots join by the merge rule. So browser tabs
 * need no lock: each removes a document only after writing one that covers it.
 */
export class Journal {
  /** The join of all snapshots. */
  base: Facts = NO_FACTS;
  /** The stored actions, oldest first. */
  queue: readonly Action[] = [];
  private snapshotKeys = new Set<string>();
  private lastJob: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly prefix: string,
    private readonly context: EditContext,
  ) {}

  /** Catches up with the storage, and says whether anything was new. A failed read changes nothing. */
  read(): Promise<boolean> {
    return this.inTurn(async () => {
      // A document may vanish between the listing and its read, when another tab has covered it with a new one.
      for (let missing: string | undefined; ;) {
        const stored = await this.storage.keys(this.prefix);
        const result = await this.readListed(stored.filter((key) => key === documentKey(key)).sort());
        if (typeof result === 'boolean') return result;
        if (result === missing) throw new Error(`A part of ${missing} is missing.`);
        missing = result;
      }
    });
  }

  append(action: Action): Promise<void> {
    return this.inTurn(async () => {
      await writeDocument(this.storage, this.actionKey(action), packAction(action));
      this.queue = [...this.queue, action];
    });
  }

  /** Adds records to the base, and only then removes the actions that they cover. */
  settle(records: RecordLists, covered: readonly Action[]): Promise<void> {
    return this.inTurn(async () => {
      const base = applyRecords(this.base, records);
      if (base !== this.base) {
        const replaced = this.snapshotKeys.size >= MOST_SNAPSHOTS ? [...this.snapshotKeys] : [];
        const key = this.keyFor('snapshot', this.context.now(), this.context.newId());
        await writeDocument(this.storage, key, { records: replaced.length ? listRecords(base) : records });
        this.base = base;
        this.snapshotKeys = new Set(replaced.length ? [] : this.snapshotKeys).add(key);
        await removeDocuments(this.storage, this.prefix, replaced);
      }
      const keys = new Set(covered.map((action) => this.actionKey(action)));
      await removeDocuments(this.storage, this.prefix, [...keys]);
      this.queue = this.queue.filter((action) => !keys.has(this.actionKey(action)));
    });
  }

  /** Removes the shards that a crash left without a head. */
  sweep(): Promise<void> {
    return this.inTurn(async () => {
      const stored = new Set(await this.storage.keys(this.prefix));
      const writtenAt = (key: string) => parseInt(key.slice(key.lastIndexOf('/') + 1), 10);
      const abandoned = [...stored].filter(
        (key) => !stored.has(documentKey(key)) && writtenAt(key) < this.context.now() - ABANDONED_AFTER_MS,
      );
      if (abandoned.length) await this.storage.remove(abandoned);
    });
  }

  /** Gives the key of a document that has vanished, or else whether anything was new. */
  private async readListed(keys: readonly string[]): Promise<string | boolean> {
    const known = new Map(this.queue.map((action) => [this.actionKey(action), action]));
    const snapshotKeys = keys.filter((key) => key.startsWith(`${this.prefix}snapshot/`));
    const actionKeys = keys.filter((key) => key.startsWith(`${this.prefix}queue/`));
    const unread = [...snapshotKeys, ...actionKeys].filter((key) => !this.snapshotKeys.has(key) && !known.has(key));
    const bodies = await Promise.all(unread.map((key) => readDocument<Snapshot | StoredAction>(this.storage, key)));
    if (bodies.includes(undefined)) return unread[bodies.indexOf(undefined)]!;

    let { base } = this;
    bodies.forEach((body, index) => {
      if ('records' in body!) base = applyRecords(base, body.records);
      else known.set(unread[index]!, unpackAction(body!));
    });
    const changed = unread.length > 0 || actionKeys.length !== this.queue.length;
    this.base = base;
    this.snapshotKeys = new Set(snapshotKeys);
    this.queue = actionKeys.map((key) => known.get(key)!);
    return changed;
  }

  private keyFor(kind: 'snapshot' | 'queue', time: number, id: string): string {
    return `${this.prefix}${kind}/${String(time).padStart(TIME_DIGITS, '0')}-${id}`;
  }

  private actionKey({ queuedAt, id }: Action): string {
    return this.keyFor('queue', queuedAt, id);
  }

  private inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = this.lastJob.then(job, job);
    this.lastJob = result;
    return result;
  }
}
