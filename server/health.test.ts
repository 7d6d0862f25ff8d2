import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { clientFor, newProject, newTask, signUp } from './testing/client.mjs';
import { newDatabase, spawnServer } from './testing/processes.mjs';
import { onEachDatabase, serverForSuite, withDatabase } from './testing/servers';

const REFUSE_WRITES = {
  SQLite: sql`create trigger refuse before insert on health begin select raise(fail, 'No.'); end`,
  PostgreSQL: sql`alter table health add constraint refuse check (false) not valid`,
};
const ALLOW_WRITES = { SQLite: sql`drop trigger refuse`, PostgreSQL: sql`alter table health drop constraint refuse` };

onEachDatabase((kind) => {
  const server = serverForSuite(kind);

  test('the health check fails while the database reads but does not write', async () => {
    const health = async () => (await clientFor(server.address).get('/health')).status;
    const after = (statement) => withDatabase(server.env, (db) => statement.execute(db)).then(health);
    expect([await health(), await after(REFUSE_WRITES[kind]), await after(ALLOW_WRITES[kind])]).toEqual([
      200, 503, 200,
    ]);
  });
});

test('the health check fails when the disk has room for its own row, but not for a push', async () => {
  const { env, drop } = await newDatabase('SQLite');
  const { address, stop } = await spawnServer(env, { largestFileKb: 1000 });
  onTestFinished(() => stop().then(drop));
  const api = await signUp(address);
  const tasks = Array.from({ length: 200 }, (_, n) => newTask(`t${n}`, { notes: 'x'.repeat(10_000) }));
  expect((await api.get('/health')).status).toBe(200);
  expect([(await api.push('house', newProject(), tasks)).status, (await api.get('/health')).status]).toEqual([
    503, 503,
  ]);
});
