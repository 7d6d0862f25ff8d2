import type { EditContext } from '@/core/edits/draft';
import { holdsErased, withoutErasedParts } from '@/core/merge/erasing';
import { applyRecords } from '@/core/merge/facts';
import { upgradeFacts } from '@/core/migrations/upgrade-facts';
import { NO_FACTS, type Facts } from '@/core/model/records';
import { SCHEMA } from '@/core/model/schema';
import type { KeyValueStore } from '@/platform/storage.types';
import { packAction, revised, unpackAction, type Action, type Revisions, type StoredAction } from './actions';
import { furthest, NOWHERE, type Position } from './coverage';
import { documentKey, readDocument, removeDocuments, writeDocument } from './documents';
import {
  dueForFolding,
  fold,
  isCurrent,
  joinOwnEdits,
  notReplaced,
  readSnapshot,
  wholeSnapshot,
  type OwnEdits,
  type Snapshot,
  type StoredSnapshot,
} from './snapshots';

/** What the server has sent. */
export type Arrival = Omit<Snapshot, 'schema'>;

type Kind = 'snapshot' | 'queue' | 'revisions';

/** Shards without a head may still be another tab's write in progress, until they are this old. */
const ABANDONED_AFTER_MS = 3_600_000;
const TIME_DIGITS = 15;

/** A snapshot is cut short or lacks a part. The server has all that it held. */
export class DamagedSnapshotError extends Error {
  constructor(readonly key: string) {
    super(`${key} is damaged.`);
  }
}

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
  ownEdits: OwnEdits = {};
  /** The base was upgraded here from an older schema. The server's upgrade counts, so the next arrival must be whole. */
  isProvisional = false;
  private snapshots = new Map<string, Snapshot>();
  private revisions = new Map<string, Revisions>();
  private lastJob: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly prefix: string,
    private readonly context: EditContext,
  ) {}

  /**
   * Catches up with the storage, and says whether anything was new. A failed read changes nothing. Pass the project's
   * keys if they are at hand: on a phone, listing them reads the keys of all projects.
   */
  read(listed?: readonly string[]): Promise<boolean> {
    return this.inTurn(async () => {
      // A document may vanish between the listing and its read, when another tab has covered it with a new one.
      for (let missing: string | undefined; ; listed = undefined) {
        const stored = listed ?? (await this.storage.keys(this.prefix));
        const result = await this.readListed(stored.filter((key) => key === documentKey(key)).sort());
        if (typeof result === 'boolean') return result;
        if (result === missing) throw this.damageOf(missing);
        missing = result;
      }
    });
  }

  /** `read`, for when the server's whole copy is at hand: damaged snapshots make way for it. */
  async readPastDamage(listed?: readonly string[]): Promise<void> {
    try {
      await this.read(listed);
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

  /** Gives queued actions new stamps, all in one write. */
  revise(revisions: Revisions): Promise<void> {
    return this.inTurn(async () => {
      const key = this.newKey('revisions');
      await writeDocument(this.storage, key, revisions);
      this.revisions.set(key, revisions);
      this.queue = this.queue.map((action) => revised(action, revisions));
    });
  }

  /** Whether an arrival is whole and takes the base's place: after an upgrade, or a restore of the server. */
  isReplacedBy({ position }: Arrival): boolean {
    return this.isProvisional || position.restores > this.position.restores;
  }

  /** Adds what the server has sent to the base. If it tells nothing new, nothing is written. */
  absorb(arrival: Arrival): Promise<void> {
    return this.inTurn(async () => {
      const replaces = this.isReplacedBy(arrival);
      const erases = holdsErased(arrival.records);
      const joined = applyRecords(replaces ? NO_FACTS : this.base, arrival.records);
      const base = erases ? withoutErasedParts(joined) : joined;
      const position = replaces ? arrival.position : furthest(this.position, [arrival]);
      if (base === this.base && position === this.position && !arrival.ownEdits) return;
      const ownEdits = arrival.ownEdits ? { ...this.ownEdits, ...arrival.ownEdits } : this.ownEdits;

      const arrived = { ...arrival, schema: SCHEMA };
      const all = [...this.snapshots.values(), arrived];
      // Older snapshots would keep what was erased.
      const folded = replaces || erases ? all : dueForFolding(all, base);
      const snapshot =
        folded.length === all.length ? wholeSnapshot(base, position, ownEdits) : fold(folded, arrived, base);
      const key = this.newKey('snapshot');
      await writeDocument(this.storage, key, snapshot);
      Object.assign(this, { base, position, ownEdits, isProvisional: false });
      const replaced = [...this.snapshots].filter(([, old]) => folded.includes(old)).map(([its]) => its);
      this.snapshots.set(key, snapshot);
      await removeDocuments(this.storage, this.prefix, replaced);
      for (const its of replaced) this.snapshots.delete(its);
    });
  }

  /** Takes actions off the queue. Absorb the records that cover them first. */
  remove(actions: readonly Action[]): Promise<void> {
    return this.inTurn(async () => {
      const keys = new Set(actions.map((action) => this.actionKey(action)));
      await removeDocuments(this.storage, this.prefix, [...keys]);
      this.queue = this.queue.filter((action) => !keys.has(this.actionKey(action)));
      if (this.queue.length) return;
      await removeDocuments(this.storage, this.prefix, [...this.revisions.keys()]);
      this.revisions.clear();
    });
  }

  /** Removes the stored project, unless the server still lacks some of it. */
  discardIfSent(): Promise<void> {
    return this.inTurn(async () => {
      if (this.queue.length) return;
      const keys = [...this.snapshots.keys(), ...this.revisions.keys(), `${this.prefix}prefs`];
      await removeDocuments(this.storage, this.prefix, keys);
    });
  }

  /** Removes the shards that a crash left without a head. */
  sweep(listed: readonly string[]): Promise<void> {
    return this.inTurn(async () => {
      const stored = new Set(listed);
      const writtenAt = (key: string) => parseInt(key.slice(key.lastIndexOf('/') + 1), 10);
      const abandoned = listed.filter(
        (key) => !stored.has(documentKey(key)) && writtenAt(key) < this.context.now() - ABANDONED_AFTER_MS,
      );
      if (abandoned.length) await this.storage.remove(abandoned);
    });
  }

  /** Gives the key of a document that has vanished, or else whether anything was new. */
  private async readListed(keys: readonly string[]): Promise<string | boolean> {
    const [snapshots, actions, revisions] = await Promise.all([
      this.readKind('snapshot', keys, this.snapshots, (body: StoredSnapshot) => readSnapshot(body)),
      this.readKind(
        'queue',
        keys,
        new Map(this.queue.map((action) => [this.actionKey(action), action])),
        (body: StoredAction) => unpackAction(body),
      ),
      this.readKind('revisions', keys, this.revisions, (body: Revisions) => body),
    ]);
    const vanished = snapshots.vanished ?? actions.vanished ?? revisions.vanished;
    if (vanished) return vanished;

    const queue = [...actions.all.values()];
    const changed =
      [snapshots, actions, revisions].some(({ added }) => added.length) || queue.length !== this.queue.length;
    if (snapshots.added.length) this.takeSnapshots([...snapshots.all.values()], snapshots.added);
    this.snapshots = snapshots.all;
    this.revisions = revisions.all;
    const latest: Revisions = Object.assign({}, ...revisions.all.values());
    this.queue = queue.map((action) => revised(action, latest));
    return changed;
  }

  private takeSnapshots(all: readonly Snapshot[], added: readonly Snapshot[]): void {
    const counted = notReplaced(all);
    const isProvisional = !counted.some(isCurrent);
    // The base is joined anew only if it must be, so that its records keep their identity.
    const anew = isProvisional || this.isProvisional || added.some((one) => this.isReplacedBy(one));
    const news = anew ? counted : added.filter((one) => counted.includes(one));
    const joined = news.reduce((facts, { records }) => applyRecords(facts, records), anew ? NO_FACTS : this.base);
    this.base = isProvisional ? upgradeFacts(joined) : withoutErasedParts(joined);
    this.position = furthest(anew ? NOWHERE : this.position, news);
    this.ownEdits = joinOwnEdits(counted);
    this.isProvisional = isProvisional;
  }

  /** The listed documents of one kind by key. Only those that are not `known` are read. */
  private async readKind<Body, Item>(
    kind: Kind,
    keys: readonly string[],
    known: ReadonlyMap<string, Item>,
    unpack: (body: Body) => Item,
  ) {
    const listed = keys.filter((key) => key.startsWith(`${this.prefix}${kind}/`));
    const unread = listed.filter((key) => !known.has(key));
    const bodies = await Promise.all(
      unread.map((key) =>
        readDocument<Body>(this.storage, key).catch((error) => {
          throw error instanceof SyntaxError ? this.damageOf(key) : error;
        }),
      ),
    );
    const read = new Map(bodies.flatMap((body, index) => (body ? [[unread[index]!, unpack(body)] as const] : [])));
    return {
      all: new Map(listed.map((key) => [key, known.get(key) ?? read.get(key)!])),
      added: [...read.values()],
      vanished: unread.find((key) => !read.has(key)),
    };
  }

  private damageOf(key: string): Error {
    return key.startsWith(`${this.prefix}snapshot/`) ? new DamagedSnapshotError(key) : new Error(`${key} is damaged.`);
  }

  private keyFor(kind: Kind, time: number, id: string): string {
    return `${this.prefix}${kind}/${String(time).padStart(TIME_DIGITS, '0')}-${id}`;
  }

  private newKey(kind: Kind): string {
    return this.keyFor(kind, this.context.now(), this.context.newId());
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
