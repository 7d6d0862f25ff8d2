import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, sql, SqliteDialect } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { applyRecords } from '@/core/merge/facts';
import { NO_FACTS } from '@/core/model/records';
import { derivePlan } from '@/core/plan/derive';
import { START } from '@/core/sync/protocol';
import { toPending } from '@/core/sync/wire';
import { linesOf, releasedPlans } from '@/core/testing/released-plans';
import { HttpBackend } from '@/store/sync/http-backend';
import { readSettings } from '../../settings';
import { change, clientFor, PASSWORD } from '../../testing/client.mjs';
import { newDatabase } from '../../testing/processes.mjs';
import { loadSample } from '../../testing/samples';
import { onEachDatabase, startServer } from '../../testing/servers';
import { openDatabase, sqliteFile } from '../open';
import { STEPS } from './0002';

/** Adds projects to a database that has not been upgraded, in the rows that version 0.1 wrote. */
async function addReleasedPlans({ DATA_DIR, DATABASE_URL }) {
  const dialect = DATABASE_URL
    ? new PostgresDialect({ pool: new pg.Pool({ connectionString: DATABASE_URL }) })
    : new SqliteDialect({ database: new Sqlite(sqliteFile(DATA_DIR)) });
  const db = new Kysely({ dialect });
  const { id: owner_id } = await db.selectFrom('users').select('id').executeTakeFirstOrThrow();
  for (const [index, { records }] of releasedPlans.entries()) {
    const project_id = `plan-${index}`;
    const rows = Object.entries(records).flatMap(([kind, list]) =>
      list.map((record) => {
        const id = kind === 'project' ? project_id : record.id;
        const body = JSON.stringify({ ...record, id });
        return {
          project_id,
          kind,
          id,
          version: 1,
          parent_id: record.parentId ?? null,
          task_id: record.taskId ?? null,
          body,
        };
      }),
    );
    await db
      .insertInto('projects')
      .values({ id: project_id, owner_id, version: 1, mark: 'm', record_count: rows.length })
      .execute();
    await db.insertInto('records').values(rows).execute();
  }
  await db.destroy();
}

onEachDatabase((kind) => {
  async function emptyDatabase() {
    const { env, drop } = await newDatabase(kind);
    onTestFinished(drop);
    return env;
  }

  test('the sample of schema 0001 opens, with its account and project, and takes an edit', async () => {
    const env = await emptyDatabase();
    await loadSample(env, '0001');
    const { address, stop } = await startServer(env);
    onTestFinished(stop);
    const { body } = await clientFor(address).post('/auth/signin', { email: 'ana@example.com', password: PASSWORD });
    expect(body.user).toMatchObject({ displayName: 'Ana', locale: 'de' });
    const api = clientFor(address, body.token);
    await api.push('house', change('tasks/roof', { flagged: true }));
    expect((await api.get('/projects/house')).body).toMatchObject({
      project: { name: 'House', version: 3 },
      tasks: [
        { name: 'Roof', end: '2027-03-29T11:00:00+02:00', percent: 50, resourceIds: ['ben'], flagged: true },
        { name: 'Walls', parentId: 'roof', percent: 30 },
      ],
    });
  });

  test('the sample of schema 0002 opens, with its link, special day and deleted task, and takes edits', async () => {
    const env = await emptyDatabase();
    await loadSample(env, '0002');
    const { address, stop } = await startServer(env);
    onTestFinished(stop);
    const { body } = await clientFor(address).post('/auth/signin', { email: 'ana@example.com', password: PASSWORD });
    const api = clientFor(address, body.token);
    const house = async () => (await api.get('/projects/house')).body;
    expect(await house()).toMatchObject({
      project: { name: 'House', version: 2 },
      links: [{ fromId: 'walls', toId: 'roof', kind: 'FS', lagValue: 1 }],
      specialDays: [{ name: 'Fair', from: '2027-03-02', working: false }],
      tasks: [
        { name: 'Paint', start: '2027-03-08T09:00:00+01:00', parentId: 'roof', notes: 'White' },
        { name: 'Roof', start: '2027-03-05T09:00:00+01:00', percent: 50 },
        { name: 'Walls', end: '2027-03-03T17:00:00+01:00', phaseId: 'build', resourceIds: ['ben'] },
      ],
    });
    const updatedAt = '2027-02-01T00:00:00Z';
    await api.push('house', change('tasks/door', { deleted: false, updatedAt }));
    expect((await house()).tasks).toContainEqual(expect.objectContaining({ name: 'Door', notes: 'Oak' }));
  });

  test('plans of version 0.1 keep every date, and its queued edits give the dates that they gave', async () => {
    const env = await emptyDatabase();
    await loadSample(env, '0001');
    await addReleasedPlans(env);
    const { address, stop } = await startServer(env);
    onTestFinished(stop);
    const backend = new HttpBackend(address);
    const { token } = await backend.signIn({ email: 'ana@example.com', password: PASSWORD });
    for (const [index, { dates, queue, datesAfterQueue }] of releasedPlans.entries()) {
      const pull = () => backend.fetchProject(token, `plan-${index}`, START);
      const lines = async () => linesOf(derivePlan(applyRecords(NO_FACTS, (await pull()).stored)));
      expect(await lines()).toEqual(dates);
      const changes = queue.map((queued) => ({ ...toPending(queued, 0), schema: 1 }));
      for (const part of [changes.slice(0, 2), changes.slice(2)])
        await backend.pushChanges(token, `plan-${index}`, START, part);
      expect(await lines()).toEqual(datesAfterQueue);
    }
  });

  test('an upgrade that fails halfway leaves the database as it was', async () => {
    const env = await emptyDatabase();
    await loadSample(env, '0001');
    STEPS.push(() => Promise.reject(new Error('The power went.')));
    await expect(openDatabase(readSettings(env)).finally(() => STEPS.pop())).rejects.toThrow('The power went.');
    // The steps before it would now find their tables in the way.
    await (await openDatabase(readSettings(env))).destroy();
  });

  test('copies that start at once both start, and a newer schema is refused', async () => {
    const settings = readSettings(await emptyDatabase());
    const copies = await Promise.all(Array.from({ length: kind === 'SQLite' ? 1 : 3 }, () => openDatabase(settings)));
    await sql`insert into schema_versions values ('9999', '2100-01-01T00:00:00.000Z')`.execute(copies[0]);
    await Promise.all(copies.map((db) => db.destroy()));
    await expect(openDatabase(settings)).rejects.toThrow('newer release');
  });
});
