import { copyFileSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { sqliteFile } from '../db/open';

/** Runs statements on a database, without upgrading it. */
export async function runSql({ DATA_DIR, DATABASE_URL }, statements) {
  if (!DATABASE_URL) return void new Sqlite(sqliteFile(DATA_DIR)).exec(statements).close();
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  await client.query(statements).finally(() => client.end());
}

/** Fills an empty database with the sample of one version of the schema. */
export async function loadSample(env, version) {
  const sample = path.join(import.meta.dirname, '..', 'db', 'samples', version);
  if (env.DATABASE_URL) await runSql(env, readFileSync(`${sample}.sql`, 'utf8'));
  else copyFileSync(`${sample}.db`, sqliteFile(env.DATA_DIR));
}
