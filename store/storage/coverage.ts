import { START, type Cursor } from '@/core/sync/protocol';

export interface Position extends Cursor {
  /** How often the device has found the server restored from a backup. Versions compare only while this is the same. */
  readonly restores: number;
}

/** The stretch of a project's history on the server that a snapshot holds. */
export interface Coverage {
  /** The version that it builds on; 0 for a whole snapshot. */
  readonly since: number;
  readonly position: Position;
}

export const NOWHERE: Position = { ...START, restores: 0 };

const compare = (a: Position, b: Position) => a.restores - b.restores || a.version - b.version;

export const oldestFirst = <Item extends Coverage>(snapshots: Iterable<Item>): Item[] =>
  [...snapshots].sort((a, b) => compare(a.position, b.position));

/**
 * How far the snapshots lead without a gap. A gap, as a crash while signing out may leave, only makes the next pull
 * start earlier.
 */
export function furthest(from: Position, snapshots: readonly Coverage[]): Position {
  let reached = from;
  for (const { since, position } of oldestFirst(snapshots)) {
    const joins = since === 0 || (position.restores === reached.restores && since <= reached.version);
    if (joins && compare(position, reached) > 0) reached = position;
  }
  return reached;
}
