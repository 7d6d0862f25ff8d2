import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { newProject, signUp } from '../testing/client.mjs';
import { hasPostgres, newDatabase } from '../testing/processes.mjs';
import { startServer } from '../testing/servers';

test.skipIf(!hasPostgres)('the server says when PostgreSQL is away, and carries on when it is back', async () => {
  const { env, drop } = await newDatabase('PostgreSQL');
  const { address, stop } = await startServer(env);
  const admin = new pg.Client(process.env.TEST_DATABASE_URL);
  await admin.connect();
  onTestFinished(() => Promise.all([stop().then(drop), admin.end()]));
  const api = await signUp(address);
  const name = new URL(env.DATABASE_URL).pathname.slice(1);
  const statuses = async () => [(await api.get('/health')).status, (await api.push('house', newProject())).status];

  await admin.query(`alter database ${name} allow_connections false`);
  await admin.query('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [name]);
  await vi.waitFor(async () => expect(await statuses()).toEqual([503, 503]), { timeout: 30_000 });
  await admin.query(`alter database ${name} allow_connections true`);
  await vi.waitFor(async () => expect(await statuses()).toEqual([200, 200]), { timeout: 30_000 });
});
