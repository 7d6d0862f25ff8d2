import type { EditContext } from '@/core/edits/draft';
import { applyRecords, listRecords } from '@/core/merge/facts';
import { NO_FACTS, TABLES, type Facts, type RecordLists } from '@/core/model/records';
import type { KeyValueStore } from '@/platform/storage.types';
import { packAction, unpackAction, type Action, type StoredAction } from './actions';
import { furthest, NOWHERE, type Coverage, type Position } from './coverage';
import { documentKey, readDocument, removeDocuments, writeDocument } from './documents';

interface Snapshot extends Coverage {
  records: RecordLists;
}

/** Past this many partial snapshots, they are replaced by a whole one. */
const MOST_SNAPSHOTS = 32;
/** So they are once they hold the project three times over, and this many records more. */
const SPARE_RECORDS = 1000;
/** Shards without a head may still be another tab's write in progress, until they are this old. */
const ABANDONED_AFTER_MS = 3_600_000;
const TIME_DIGITS = 15;

/** A snapshot is cut short or lacks a part. The server has all that it held. */
export class DamagedSnapshotError extends Error {
  constructor(readonly key: string) {
    super(`${key} is damaged.`);
  }
}

const countFacts = (facts: Facts) => TABLES.reduce((sum, table) => sum + facts[table].size, 0);
const countRecords = (lists: RecordLists) => TABLES.reduce((sum, table) => sum + (lists[table]?.length ?? 0), 0);

/**
 * One project on the device: snapshots of the server's records, plus the queue of actions on top of them.
 *
 * Every document has a key of its own and is never overwritten, and snapshots join by the merge rule. So browser tabs
 * need no lock: each removes a document only after writing one that covers it.
 */
export class Journal {
  /** The join of all snapshots. */
  base: Facts = NO_FACTS;
  /** The stored actions, oldest first. */
  queue: readonly Action[] = [];
  /** The base holds all that the server had at this point. */
  position: Position = NOWHERE;
  /** How many records each stored snapshot holds, by key. */
  private snapshots = new Map<string, number>();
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
        if (result === missing) throw this.damageOf(missing);
        missing = result;
      }
    });
  }

  /** `read`, for when the server's whole copy is at hand: damaged snapshots make way for it. */
  async readPastDamage(): Promise<void> {
    try {
      await this.read();
    } catch (error) {
      if (!(error instanceof DamagedSnapshotError)) throw error;
      await removeDocuments(this.storage, this.prefix, [error.key]);
      await this.readPastDamage();
    }
  }

  append(action: Action): Promise<void> {
    return this.inTurn(async () => {
      await writeDocument(this.storage, this.actionKey(action), packAction(action));
      this.queue = [...this.queue, action];
    });
  }

  /** Adds what the server has sent to the base. If it tells nothing new, nothing is written. */
  absorb(records: RecordLists, coverage: Coverage): Promise<void> {
    return this.inTurn(async () => {
      const base = applyRecords(this.base, records);
      const position = furthest(this.position, [coverage]);
      if (base === this.base && position === this.position) return;
      const held = [...this.snapshots.values()].reduce((sum, size) => sum + size, 0);
      const crowded = this.snapshots.size >= MOST_SNAPSHOTS || held > 3 * countFacts(base) + SPARE_RECORDS;
      const replaced = crowded ? [...this.snapshots.keys()] : [];
      const snapshot: Snapshot = crowded
        ? { records: listRecords(base), since: 0, position }
        : { records, ...coverage };
      const key = this.keyFor('snapshot', this.context.now(), this.context.newId());
      await writeDocument(this.storage, key, snapshot);
      this.base = base;
      this.position = position;
      this.snapshots = new Map(crowded ? [] : this.snapshots).set(key, countRecords(snapshot.records));
      await removeDocuments(this.storage, this.prefix, replaced);
    });
  }

  /** Takes actions off the queue. Absorb the records that cover them first. */
  remove(actions: readonly Action[]): Promise<void> {
    return this.inTurn(async () => {
      const keys = new Set(actions.map((action) => this.actionKey(action)));
      await removeDocuments(this.storage, this.prefix, [...keys]);
      this.queue = this.queue.filter((action) => !keys.has(this.actionKey(action)));
    });
  }

  /** Removes the stored project, unless the server still lacks some of it. */
  discardIfSent(): Promise<void> {
    return this.inTurn(async () => {
      if (this.queue.length) return;
      await removeDocuments(this.storage, this.prefix, [...this.snapshots.keys(), `${this.prefix}prefs`]);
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
    const snapshotKeys = keys.filter((key) => this.isSnapshot(key));
    const actionKeys = keys.filter((key) => key.startsWith(`${this.prefix}queue/`));
    const unread = [...snapshotKeys, ...actionKeys].filter((key) => !this.snapshots.has(key) && !known.has(key));
    const bodies = await Promise.all(
      unread.map((key) =>
        readDocument<Snapshot | StoredAction>(this.storage, key).catch((error) => {
          throw error instanceof SyntaxError ? this.damageOf(key) : error;
        }),
      ),
    );
    if (bodies.includes(undefined)) return unread[bodies.indexOf(undefined)]!;

    let { base } = this;
    const added: Snapshot[] = [];
    for (const [index, body] of bodies.entries()) {
      if ('records' in body!) {
        base = applyRecords(base, body.records);
        added.push(body);
        this.snapshots.set(unread[index]!, countRecords(body.records));
      } else known.set(unread[index]!, unpackAction(body!));
    }
    const changed = unread.length > 0 || actionKeys.length !== this.queue.length;
    this.base = base;
    this.position = furthest(this.position, added);
    this.snapshots = new Map(snapshotKeys.map((key) => [key, this.snapshots.get(key)!]));
    this.queue = actionKeys.map((key) => known.get(key)!);
    return changed;
  }

  private isSnapshot(key: string): boolean {
    return key.startsWith(`${this.prefix}snapshot/`);
  }

  private damageOf(key: string): Error {
    return this.isSnapshot(key) ? new DamagedSnapshotError(key) : new Error(`${key} is damaged.`);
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
