import { chmodSync, copyFileSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { runs } from '../core/testing/runs';
import { HttpBackend } from '@/store/sync/http-backend';
import { sqliteFile } from './db/open';
import { change, clientFor, newProject, newTask, PASSWORD, signUp } from './testing/client.mjs';
import { newDatabase, runGantry, spawnServer } from './testing/processes.mjs';
import { onEachDatabase, serverForSuite, startServer } from './testing/servers';

onEachDatabase((kind) => {
  test('a server that is killed or stopped during pushes loses no acknowledged change, and tears no push', async () => {
    const { env, drop } = await newDatabase(kind);
    let server = await spawnServer(env);
    onTestFinished(() => server.stop().then(drop));
    const owner = await signUp(server.address);
    await owner.push('house', newProject());
    const acknowledged = [];
    let count = 0;

    for (const signal of [...Array(runs(2)).fill('SIGKILL'), 'SIGTERM']) {
      const api = clientFor(server.address, owner.token);
      const stopAt = acknowledged.length + 40;
      let stopped;
      async function pushUntilRefused() {
        for (let n = 0; n < 200; n++) {
          const id = `t${++count}`;
          const reply = await api.push('house', newTask(`${id}-a`), newTask(`${id}-b`)).catch(() => undefined);
          if (reply?.status !== 200) return;
          if (acknowledged.push(id) === stopAt) stopped = server.stop(signal);
        }
      }
      await Promise.all(Array.from({ length: 8 }, pushUntilRefused));
      expect(await stopped).toBe(signal === 'SIGTERM' ? 0 : null);
      const log = server.log.map((line) => JSON.parse(line));
      expect(log).toContainEqual(expect.objectContaining({ path: '/projects/house/changes', status: 200 }));
      for (const secret of [owner.token, PASSWORD, owner.email]) expect(server.log.join()).not.toContain(secret);
      server = await spawnServer(env);
    }

    const { tasks } = (await clientFor(server.address, owner.token).get('/projects/house')).body;
    const half = (end) => tasks.flatMap(({ id }) => (id.endsWith(end) ? id.slice(0, -2) : [])).sort();
    expect(half('-a')).toEqual(expect.arrayContaining(acknowledged));
    expect(half('-b')).toEqual(half('-a'));
  });
});

test('only the server’s user can read a database that all could read, and its backup, which is not upgraded', async () => {
  const { env, drop } = await newDatabase('SQLite');
  const backup = path.join(env.DATA_DIR, 'backup.db');
  copyFileSync(path.join(import.meta.dirname, 'db', 'samples', '0001.db'), sqliteFile(env.DATA_DIR));
  chmodSync(sqliteFile(env.DATA_DIR), 0o644);
  await runGantry(env, ['backup', backup]);
  expect(readFileSync(backup, 'latin1')).not.toContain('known_devices');
  const { stop } = await spawnServer(env);
  onTestFinished(() => stop().then(drop));
  const modes = readdirSync(env.DATA_DIR).map((name) => statSync(path.join(env.DATA_DIR, name)).mode & 0o777);
  expect(modes).toEqual(Array(4).fill(0o600));
});

const server = serverForSuite('SQLite');

test('a backup that fails leaves no file', async () => {
  const api = await signUp(server.address);
  await api.push(
    'large',
    newProject(),
    Array.from({ length: 100 }, (_, n) => newTask(`t${n}`, { notes: 'x'.repeat(10_000) })),
  );
  const folder = path.join(server.env.DATA_DIR, 'backups');
  mkdirSync(folder);
  const { code } = await runGantry(server.env, ['backup', path.join(folder, 'monday.db')], { largestFileKb: 500 });
  expect([code, readdirSync(folder)]).toEqual([1, []]);
});

test('an empty file does not start as an empty server', async () => {
  const { env, drop } = await newDatabase('SQLite');
  onTestFinished(drop);
  writeFileSync(sqliteFile(env.DATA_DIR), '');
  await expect(startServer(env)).rejects.toThrow('is empty');
});

test('a backup of a running server starts as a server, and tells a device that is ahead of it', async () => {
  const api = await signUp(server.address);
  await api.push('house', newProject(), newTask('roof'));
  const file = path.join(server.env.DATA_DIR, 'backup.db');
  expect((await runGantry(server.env, ['backup', file])).code).toBe(0);
  await api.push('house', change('tasks/roof', { name: 'After the backup' }));
  const [ahead] = (await api.get('/projects')).body.projects;

  const DATA_DIR = path.join(server.env.DATA_DIR, 'restored');
  mkdirSync(DATA_DIR);
  copyFileSync(file, path.join(DATA_DIR, 'gantry.db'));
  const restored = await startServer({ DATA_DIR });
  onTestFinished(restored.stop);
  const again = clientFor(restored.address, api.token);
  await again.push('house', change('tasks/roof', { flagged: true }));
  const delta = await new HttpBackend(restored.address).fetchProject(api.token, 'house', ahead);
  expect(delta).toMatchObject({ version: ahead.version, rewound: true, stored: { tasks: [{ name: 'roof' }] } });
});

test.each([
  [{}, ['reset-password', 'nobody@example.com'], 'No account has the address'],
  [{}, ['add-user', 'fay@gmail,com'], 'is not an e-mail address'],
  [{ SIGN_UP: 'no' }, [], 'SIGN_UP must be'],
  [{ PORT: 'eighty' }, [], 'PORT must be'],
  [{ OIDC_ACME_ISSUER: 'no address' }, [], 'OIDC_ACME_ISSUER must be an https address'],
])('an operator’s mistake is named: %j %j', async (env, args, message) => {
  expect(await runGantry({ ...server.env, ...env }, args)).toEqual({
    code: 2,
    output: expect.stringContaining(message),
  });
});
