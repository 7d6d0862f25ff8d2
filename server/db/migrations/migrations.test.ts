import { copyFileSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../settings';
import { change, clientFor, PASSWORD } from '../../testing/client.mjs';
import { newDatabase } from '../../testing/processes.mjs';
import { onEachDatabase, startServer } from '../../testing/servers';
import { openDatabase, sqliteFile } from '../open';
import { STEPS } from './0002';

async function loadSample({ DATA_DIR, DATABASE_URL }, version) {
  const sample = path.join(import.meta.dirname, '..', 'samples', version);
  if (!DATABASE_URL) return copyFileSync(`${sample}.db`, sqliteFile(DATA_DIR));
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  await client.query(readFileSync(`${sample}.sql`, 'utf8')).finally(() => client.end());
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
