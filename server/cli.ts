import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import * as v from 'valibot';
import { email } from '../core/sync/credentials';
import { resetPassword } from './accounts/users';
import { createServer } from './app';
import { openDatabase, sqliteFile } from './db/open';
import type { Database } from './db/schema';
import { readSettings, UsageError, type Settings } from './settings';

const USAGE = `Usage:
  gantry                          serve the API and the web app
  gantry reset-password <e-mail>  give an account a new password, and end its sessions
  gantry backup <file>            copy the SQLite database, also while the server runs

Settings come from the environment: PORT, HOST, DATA_DIR, DATABASE_URL and others. See docs/server.md.`;

const SHUTDOWN_GRACE_MS = 10_000;

async function serve(settings: Settings): Promise<void> {
  const app = await createServer(settings);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      app.log.info({ signal }, 'shutting down');
      setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
      // A connection that was busy at the signal would be kept alive after its reply.
      setInterval(() => app.server.closeIdleConnections(), 50).unref();
      void app.close();
    });
  }
  const { host, port } = settings;
  await app.listen({ host, port, listenTextResolver: (address) => `Gantry is at ${address}` });
}

/** A wrong DATA_DIR must not lead to a backup of a new, empty database. */
async function withExistingDatabase(settings: Settings, job: (db: Database) => Promise<string>): Promise<void> {
  const file = sqliteFile(settings.dataDir);
  if (!settings.databaseUrl && !existsSync(file)) throw new UsageError(`There is no database at ${file}.`);
  const db = await openDatabase(settings);
  console.log(await job(db).finally(() => db.destroy()));
}

async function giveNewPassword(db: Database, typed: string): Promise<string> {
  const address = v.safeParse(email, typed);
  const password = randomBytes(12).toString('base64url');
  if (address.success && (await resetPassword(db, address.output, password))) return `New password: ${password}`;
  throw new UsageError(`No account has the address ${typed}.`);
}

async function backUp(db: Database, file: string): Promise<string> {
  if (existsSync(file)) throw new UsageError(`${file} exists already.`);
  await sql`vacuum into ${file}`.execute(db);
  return `Wrote ${file}`;
}

async function run([command = 'serve', argument, ...rest]: string[]): Promise<void> {
  if (['help', '--help', '-h'].includes(command)) return console.log(USAGE);
  const settings = readSettings(process.env);
  // The database and its backups are for this user alone, also in a folder that others can read.
  process.umask(0o077);
  if (command === 'serve' && !argument) return serve(settings);
  if (!argument || rest.length) throw new UsageError(USAGE);
  if (command === 'reset-password') return withExistingDatabase(settings, (db) => giveNewPassword(db, argument));
  if (command !== 'backup') throw new UsageError(USAGE);
  if (settings.databaseUrl) throw new UsageError('Back up a PostgreSQL database with pg_dump.');
  return withExistingDatabase(settings, (db) => backUp(db, path.resolve(argument)));
}

run(process.argv.slice(2)).catch((error: NodeJS.ErrnoException) => {
  console.error(error.message || error.code);
  process.exit(error instanceof UsageError ? 2 : 1);
});
