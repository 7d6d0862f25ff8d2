import type { Kysely } from 'kysely';
import { addAccountTables } from './account-tables';
import { addWriteLogs } from './write-logs';
import { clampFutureStamps } from './future-stamps';
import { addRetimedChanges } from './retimed-changes';
import { addTaskPlacements } from './task-placements';

/** In order, and all in one transaction. A step names the tables that it uses with `db.withTables`. */
export const STEPS: ((db: Kysely<unknown>) => Promise<void>)[] = [
  // What sign-in and the health check need.
  addAccountTables,
  // What lets a device poll cheaply, and learn that its work was overruled.
  addWriteLogs,
  // What keeps changes that are dated in the future in order.
  addRetimedChanges,
  // Starts that are derived from links.
  addTaskPlacements,
  // After the placements, which tell a cycle's oldest link by its stamp.
  clampFutureStamps,
];

export async function runSteps(db: Kysely<unknown>): Promise<void> {
  for (const step of STEPS) await step(db);
}
