import { listRecords } from '@/core/merge/facts';
import { TABLES, type Facts, type RecordLists, type Stored } from '@/core/model/records';
import { SCHEMA } from '@/core/model/schema';
import { furthest, oldestFirst, type Coverage, type Position } from './coverage';

/** For each thing that this device has edited, the project's version that first held its last edit. See `lost-work.ts`. */
export type OwnEdits = Readonly<Record<string, number>>;

/** Records from the server. */
export interface Snapshot extends Coverage {
  readonly schema: number;
  readonly records: RecordLists;
  readonly ownEdits?: OwnEdits;
}

/** As version 0.1 stored it. */
interface SnapshotFormat1 extends Omit<Snapshot, 'schema' | 'position'> {
  position: Omit<Position, 'restores'> & { era: number };
}

export type StoredSnapshot = Snapshot | SnapshotFormat1;

export function readSnapshot(stored: StoredSnapshot): Snapshot {
  if ('schema' in stored) return stored;
  const { era, ...cursor } = stored.position;
  return { ...stored, schema: 1, position: { ...cursor, restores: era } };
}

export const isCurrent = (snapshot: Snapshot): boolean => snapshot.schema === SCHEMA;

/**
 * A whole snapshot replaces those of an older schema, and those from before a restore of the server. A crash may have
 * left them behind. Version 0.1 joined them all.
 */
export function notReplaced(snapshots: readonly Snapshot[]): readonly Snapshot[] {
  const current = snapshots.filter(isCurrent);
  const restores = Math.max(0, ...current.map(({ since, position }) => (since === 0 ? position.restores : 0)));
  return current.length ? current.filter(({ position }) => position.restores >= restores) : snapshots;
}

/** Past this many snapshots, the newest are folded into one. */
const MOST_SNAPSHOTS = 32;
/** All are, once they hold the project three times over, and this many records more. */
const SPARE_RECORDS = 1000;

const sum = (numbers: readonly number[]) => numbers.reduce((total, number) => total + number, 0);
const sizeOf = ({ records }: Snapshot) => sum(TABLES.map((table) => records[table]?.length ?? 0));

export const joinOwnEdits = (snapshots: Iterable<Snapshot>): OwnEdits =>
  Object.assign({}, ...oldestFirst(snapshots).map(({ ownEdits }) => ownEdits));

/**
 * The snapshots that should now become one: none, the newest, or all. An older one joins only if it is at most twice
 * as large as the newer ones together, so that a record is rewritten a few times however long the project lives.
 */
export function dueForFolding(snapshots: readonly Snapshot[], base: Facts): Snapshot[] {
  const ordered = oldestFirst(snapshots);
  const sizes = ordered.map(sizeOf);
  if (notReplaced(ordered).length < ordered.length) return ordered;
  if (sum(sizes) > 3 * sum(TABLES.map((table) => base[table].size)) + SPARE_RECORDS) return ordered;
  if (ordered.length <= MOST_SNAPSHOTS) return [];
  let first = MOST_SNAPSHOTS / 2;
  for (let size = sum(sizes.slice(first)); first > 0 && sizes[first - 1]! <= 2 * size;) size += sizes[--first]!;
  return ordered.slice(first);
}

export const wholeSnapshot = (base: Facts, position: Position, ownEdits: OwnEdits): Snapshot => ({
  schema: SCHEMA,
  records: listRecords(base),
  since: 0,
  position,
  ownEdits,
});

/** One snapshot for the one that has arrived and some others, with their records as the base now has them. */
export function fold(others: readonly Snapshot[], arrived: Snapshot, base: Facts): Snapshot {
  if (others.length === 0) return arrived;
  const snapshots = oldestFirst(new Set([...others, arrived]));
  const lists = TABLES.map((table) => {
    const ids = new Set(snapshots.flatMap(({ records }) => (records[table] ?? []).map(({ id }: Stored) => id)));
    return [table, [...ids].flatMap((id): Stored | [] => base[table].get(id) ?? [])];
  });
  const first = snapshots[0]!;
  return {
    schema: SCHEMA,
    records: Object.fromEntries(lists),
    since: first.since,
    position: furthest(first.position, snapshots),
    ownEdits: joinOwnEdits(snapshots),
  };
}
