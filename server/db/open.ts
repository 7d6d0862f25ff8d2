import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteAdapter, SqliteDialect, type Dialect } from 'kysely';
import pg from 'pg';
import type { Settings } from '../settings';
import { migrate } from './migrations';
import type { Database, Schema } from './schema';

export const sqliteFile = (dataDir: string): string => path.join(dataDir, 'gantry.db');

/** SQLite can roll back a change of the schema. Told so, Kysely runs the migrations in one transaction. */
class TransactionalSqliteDialect extends SqliteDialect {
  override createAdapter() {
    return Object.defineProperty(new SqliteAdapter(), 'supportsTransactionalDdl', { value: true });
  }
}

function sqlite(dataDir: string): Dialect {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Sqlite(sqliteFile(dataDir));
  database.pragma('journal_mode = WAL');
  // A commit reaches the disk before its change is acknowledged.
  database.pragma('synchronous = FULL');
  return new TransactionalSqliteDialect({ database });
}

function postgres(connectionString: string): Dialect {
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 30_000 });
  // The pool replaces a connection that breaks, and its query rejects. An unheard error event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}

export async function openDatabase({ databaseUrl, dataDir }: Pick<Settings, 'databaseUrl' | 'dataDir'>) {
  const db: Database = new Kysely<Schema>({ dialect: databaseUrl ? postgres(databaseUrl) : sqlite(dataDir) });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
