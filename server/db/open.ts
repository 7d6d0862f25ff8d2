import { chmodSync, mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteAdapter, SqliteDialect, type Dialect } from 'kysely';
import pg from 'pg';
import { UsageError, type Settings } from '../settings';
import { migrate } from './migrations';
import type { Database, Schema } from './schema';

export const sqliteFile = (dataDir: string): string => path.join(dataDir, 'gantry.db');

/** SQLite can roll back a change of the schema. Told so, Kysely runs the migrations in one transaction. */
class TransactionalSqliteDialect extends SqliteDialect {
  override createAdapter() {
    return Object.defineProperty(new SqliteAdapter(), 'supportsTransactionalDdl', { value: true });
  }
}

/** A backup that is copied into place is usually readable by all. */
function keepPrivate(file: string): void {
  const stats = statSync(file, { throwIfNoEntry: false });
  // Only its owner may change a file's mode.
  if (stats && stats.mode & 0o077 && [0, stats.uid].includes(process.getuid?.() ?? -1)) chmodSync(file, 0o600);
}

function sqlite(dataDir: string): Dialect {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = sqliteFile(dataDir);
  if (statSync(file, { throwIfNoEntry: false })?.size === 0) {
    throw new UsageError(`${file} is empty. Restore a whole backup, or remove the file to start without data.`);
  }
  for (const suffix of ['', '-wal', '-shm']) keepPrivate(file + suffix);
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // A commit reaches the disk before its change is acknowledged.
  database.pragma('synchronous = FULL');
  database.pragma('secure_delete = ON');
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
