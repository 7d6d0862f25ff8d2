import { afterAll, beforeAll, describe, onTestFinished, test } from 'vitest';
import { COST } from '../accounts/passwords';
import { createServer } from '../app';
import { openDatabase } from '../db/open';
import { readSettings } from '../settings';
import { hasPostgres, newDatabase } from './processes.mjs';
import { QUICK_COST } from './quick-passwords.js';

const REAL_COST = { ...COST };
Object.assign(COST, QUICK_COST);

/** Until the test ends, servers in this process hash passwords at their real cost. */
export function hashAtRealCost() {
  Object.assign(COST, REAL_COST);
  onTestFinished(() => void Object.assign(COST, QUICK_COST));
}

/** A server in this process, on a free loopback port. */
export async function startServer(env) {
  const app = await createServer(readSettings({ LOG_LEVEL: 'silent', ...env }));
  return { address: await app.listen({ host: '127.0.0.1', port: 0 }), stop: () => app.close() };
}

/** Runs a job on a server's database, over a connection of its own. */
export async function withDatabase(env, job) {
  const db = await openDatabase(readSettings(env));
  return job(db).finally(() => db.destroy());
}

/** A server on a new database for the tests of a suite. Its `address` and `env` are set once they run. */
export function serverForSuite(kind, moreSettings = () => ({})) {
  const server = {};
  let database;
  beforeAll(async () => {
    database = await newDatabase(kind);
    server.env = { ...database.env, ...(await moreSettings()) };
    Object.assign(server, await startServer(server.env));
  });
  afterAll(async () => {
    await server.stop();
    await database.drop();
  });
  return server;
}

/** Declares a suite once for each database. */
export function onEachDatabase(suite) {
  describe('on SQLite', () => suite('SQLite'));
  if (hasPostgres) describe('on PostgreSQL', () => suite('PostgreSQL'));
  else test.skip('on PostgreSQL, which needs TEST_DATABASE_URL', () => {});
}
