import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { SCHEMA } from '@/core/model/schema';
import { change, newProject, newTask, signUp } from '../testing/client.mjs';
import { newDatabase } from '../testing/processes.mjs';
import { loadSample, runSql } from '../testing/samples';
import { startServer } from '../testing/servers';

const SECRET = 'Take over Acme';
/** Leaves text in the file's unused space, as moving or replacing a row may. */
const LEAVE_TRACE = `pragma secure_delete = off; create table trace as select '${SECRET}' || hex(zeroblob(9000)); drop table trace`;

async function database() {
  const { env, drop } = await newDatabase('SQLite');
  onTestFinished(drop);
  const hasTrace = () =>
    readdirSync(env.DATA_DIR).some((name) => readFileSync(path.join(env.DATA_DIR, name)).includes(SECRET));
  return { env, hasTrace };
}

test('the first start after version 0.1 removes old text from the file', async () => {
  const { env, hasTrace } = await database();
  await loadSample(env, '0001');
  await runSql(env, LEAVE_TRACE);
  expect(hasTrace()).toBe(true);
  onTestFinished((await startServer(env)).stop);
  expect(hasTrace()).toBe(false);
});

test.each([
  ['a small file at once', 0],
  ['a large file at the next start', 9_000_000],
])('deleting for good rewrites %s', async (_title, ballast) => {
  const { env, hasTrace } = await database();
  const { address, stop } = await startServer(env);
  const api = await signUp(address);
  await api.push('house', newProject(), newTask('roof'));
  await runSql(env, `create table ballast as select zeroblob(${ballast}); ${LEAVE_TRACE}`);
  const changes = [change('tasks/roof', { erased: true })];
  await api.call('PUT', '/projects/house/changes', { schema: SCHEMA, since: 0, mark: '', changes });
  const leftAtFirst = hasTrace();
  await stop();
  onTestFinished((await startServer(env)).stop);
  expect([leftAtFirst, hasTrace()]).toEqual([ballast > 0, false]);
});
