import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { email, newEmail } from '../core/sync/credentials';
import { ApiError } from '../core/sync/protocol';
import { createUser, findUser, savePassword } from './accounts/users';
import { createServer } from './app';
import { backUp } from './db/backup';
import { openDatabase, sqliteFile } from './db/open';
import type { Database } from './db/schema';
import { readSettings, UsageError, type Settings } from './settings';

const USAGE = `Usage:
  gantry                          serve the API and the web app
  gantry add-user <e-mail>        create an account, and print its password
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

/** A wrong DATA_DIR must not lead to a new, empty database. */
function existingSqliteFile({ dataDir }: Settings): string {
  const file = sqliteFile(dataDir);
  if (!existsSync(file)) throw new UsageError(`There is no database at ${file}.`);
  return file;
}

/** Runs a job that gives an account a random password, and prints that. */
async function givePassword(settings: Settings, job: (db: Database, password: string) => Promise<unknown>) {
  const password = randomBytes(12).toString('base64url');
  const db = await openDatabase(settings);
  await job(db, password).finally(() => db.destroy());
  console.log(`New password: ${password}`);
}

const COMMANDS: Record<string, (settings: Settings, argument: string) => Promise<void>> = {
  async 'add-user'(settings, typed) {
    const address = v.safeParse(newEmail, typed);
    if (!address.success) throw new UsageError(`${typed} is not an e-mail address.`);
    await givePassword(settings, (db, password) =>
      createUser(db, { email: address.output, password, displayName: '' }),
    );
    console.log(`Added ${address.output} to ${settings.databaseUrl ? 'PostgreSQL' : sqliteFile(settings.dataDir)}`);
  },

  async 'reset-password'(settings, typed) {
    if (!settings.databaseUrl) existingSqliteFile(settings);
    const address = v.safeParse(email, typed);
    await givePassword(settings, async (db, password) => {
      const user = address.success && (await findUser(db, 'email', address.output));
      if (!user) throw new UsageError(`No account has the address ${typed}.`);
      await savePassword(db, user.id, password);
    });
  },

  async backup(settings, file) {
    if (settings.databaseUrl) throw new UsageError('Back up a PostgreSQL database with pg_dump.');
    backUp(existingSqliteFile(settings), path.resolve(file));
    console.log(`Wrote ${path.resolve(file)}`);
  },
};

async function run([command = 'serve', argument, ...rest]: string[]): Promise<void> {
  if (['help', '--help', '-h'].includes(command)) return console.log(USAGE);
  const settings = readSettings(process.env);
  // The database and its backups are for this user alone, also in a folder that others can read.
  process.umask(0o077);
  if (command === 'serve' && !argument) return serve(settings);
  if (!argument || rest.length || !Object.hasOwn(COMMANDS, command)) throw new UsageError(USAGE);
  return COMMANDS[command]!(settings, argument);
}

run(process.argv.slice(2)).catch((error: NodeJS.ErrnoException) => {
  console.error(error.message || error.code);
  process.exit(error instanceof UsageError || error instanceof ApiError ? 2 : 1);
});
