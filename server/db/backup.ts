import { randomUUID } from 'node:crypto';
import { closeSync, existsSync, fsyncSync, openSync, renameSync, rmSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { UsageError } from '../settings';

/**
 * Copies a SQLite database as it is, without upgrading it. The copy gets its name only once it is whole and on the
 * disk: an empty or cut file under that name would look like a backup.
 */
export function backUp(databaseFile: string, file: string): void {
  if (existsSync(file)) throw new UsageError(`${file} exists already.`);
  const partial = `${file}.${randomUUID().slice(0, 8)}.partial`;
  const database = new Sqlite(databaseFile, { fileMustExist: true });
  try {
    database.prepare('vacuum into ?').run(partial);
    const copy = openSync(partial, 'r+');
    fsyncSync(copy);
    closeSync(copy);
    renameSync(partial, file);
  } finally {
    database.close();
    for (const leftover of [partial, `${partial}-journal`]) rmSync(leftover, { force: true });
  }
}
