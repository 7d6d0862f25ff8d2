import { sql, SqliteAdapter } from 'kysely';
import type { Database } from './schema';

/**
 * SQLite overwrites a deleted row, but its log has copies, and so may the unused parts of its pages: of rows that it
 * has moved, and of all that version 0.1 replaced. Only rewriting the file removes those.
 */

/** The file's `user_version` while nothing has been erased since it was last rewritten. */
const REWRITTEN = 1;
/** All requests wait for a rewrite, so a larger file gets it at the next start. */
const REWRITE_AT_ONCE_BYTES = 8 * 1024 * 1024;

const isSqlite = (db: Database) => db.getExecutor().adapter instanceof SqliteAdapter;

async function readPragma(db: Database, name: string): Promise<number> {
  const { rows } = await sql<Record<string, number>>`pragma ${sql.raw(name)}`.execute(db);
  return rows[0]![name]!;
}

const emptyLog = (db: Database) => sql`pragma wal_checkpoint(truncate)`.execute(db);

async function rewrite(db: Database): Promise<void> {
  await sql`vacuum`.execute(db);
  await sql`pragma user_version = ${sql.lit(REWRITTEN)}`.execute(db);
}

/** Removes what is left of erased rows. Call it outside a transaction. */
export async function wipeDeleted(db: Database): Promise<void> {
  if (!isSqlite(db)) return;
  await sql`pragma user_version = 0`.execute(db);
  const bytes = (await readPragma(db, 'page_count')) * (await readPragma(db, 'page_size'));
  if (bytes <= REWRITE_AT_ONCE_BYTES) await rewrite(db);
  await emptyLog(db);
}

/** At start: rewrites a file that has had an erasure since its last rewrite, or comes from version 0.1. */
export async function finishWiping(db: Database): Promise<void> {
  if (!isSqlite(db) || (await readPragma(db, 'user_version')) === REWRITTEN) return;
  await rewrite(db);
  await emptyLog(db);
}
