import { readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { describe, expect, onTestFinished, test } from 'vitest';
import { saveTask } from '@/core/edits/save-task';
import { SCHEMA } from '@/core/model/schema';
import { ApiError, START, UnreachableError } from '@/core/sync/protocol';
import { show, task } from '@/core/testing/plans';
import sample from '@/store/storage/samples/format-1-queued.json';
import { HttpBackend } from '@/store/sync/http-backend';
import { statusOf } from '@/store/sync/sync-state';
import { memoryStorage, testDevice } from '@/store/testing/device';
import { backendThat } from '@/store/testing/scripted-server';
import { devicesInStep, launch } from '@/store/testing/synced';
import { change, clientFor, PASSWORD } from '../testing/client.mjs';
import { newDatabase } from '../testing/processes.mjs';
import { loadSample, runSql } from '../testing/samples';
import { onEachDatabase, startServer, withDatabase } from '../testing/servers';

const SAMPLE_ROWS = readFileSync(
  path.join(import.meta.dirname, '../../store/storage/samples/format-1-queued.sql'),
  'utf8',
);

const datesOn = ({ workspace }) =>
  Object.fromEntries(
    workspace.projects.flatMap(({ plan }) =>
      plan.tasks.map(({ id, start, end }) => [id, `${show(start)} to ${show(end)}`]),
    ),
  );
const barnOn = ({ workspace }) => workspace.state.getState().projects.get('barn');
const statusOn = ({ sync }) => statusOf(sync.state.getState());

onEachDatabase((kind) => {
  /** The upgraded server of a device that version 0.1 left with queued edits and an unsent project. */
  async function setUp(rows = SAMPLE_ROWS) {
    const { env, drop } = await newDatabase(kind);
    onTestFinished(drop);
    await loadSample(env, '0001');
    await runSql(env, rows);
    const { address, stop } = await startServer(env);
    onTestFinished(stop);
    const backend = new HttpBackend(address);
    const session = await backend.signIn({ email: sample.email, password: PASSWORD });
    const open = (values, through = backend) =>
      launch(through, session, { ...testDevice(memoryStorage(values)), now: Date.now });
    return {
      env,
      backend,
      api: clientFor(address, session.token),
      open,
      stored: new Map(Object.entries(sample.values)),
    };
  }

  describe('a device that version 0.1 wrote', () => {
    test.each([
      ['at once', Infinity],
      ['a change at a time', 1],
    ])('opens, and sends its queue %s, with every date unchanged', async (_how, mostChanges) => {
      const { backend, open, stored } = await setUp();
      const push = backend.pushChanges.bind(backend);
      backend.pushChanges = (...call) =>
        call[3].length > mostChanges ? Promise.reject(new ApiError(413, 'tooLarge', '')) : push(...call);
      const [updated, other] = [await open(stored), await open()];
      expect(datesOn(updated)).toEqual(sample.datesOffline);
      for (const app of [updated, other]) await app.round();
      for (const app of [updated, other, await open(stored)]) expect(datesOn(app)).toEqual(sample.datesSynced);
      expect(barnOn(updated).plan.facts).toEqual(barnOn(other).plan.facts);
      expect([statusOn(updated), updated.workspace.unsent]).toEqual(['synced', 0]);
      expect(updated.sync.notices.state.getState().notices).toEqual([]);
      expect([...stored.values()].filter((value) => value.startsWith('{"format":1'))).toEqual([]);
    });

    test('loses nothing and moves nothing if it crashes at any write of that', async () => {
      const { open, stored } = await setUp();
      for (let writes = 0, synced = false; !synced; writes++) {
        const app = await open(stored);
        expect([sample.datesOffline, sample.datesSynced]).toContainEqual(datesOn(app));
        let left = writes;
        app.device.storage.failWhen = (operation) => ['set', 'remove'].includes(operation) && left-- <= 0;
        synced = await app.round();
      }
      expect(datesOn(await open(stored))).toEqual(sample.datesSynced);
    });

    test('offers back queued notes as soon as its first pull has replaced them', async () => {
      const { backend, api, open, stored } = await setUp();
      await api.push('barn', change('tasks/Pour', { notes: 'Later', updatedAt: new Date().toISOString() }));
      backend.pushChanges = () => Promise.reject(new UnreachableError());
      const updated = await open(stored);
      await updated.round();
      expect(updated.sync.notices.state.getState().notices).toMatchObject([{ kind: 'notes', text: 'Poured' }]);
    });

    test('has a field that was set before it was updated, on a record that it had pulled', async () => {
      const { api, open, stored } = await setUp();
      await api.push(
        'barn',
        change('links/wait', { fromId: 'Lawn', toId: 'Paint' }),
        change('tasks/Lawn', { gapValue: 9 }),
      );
      // As if an older app had pulled this version, and kept only what it knew.
      const [{ version, mark }] = (await api.get('/projects')).body.projects;
      for (const [key, value] of stored) {
        if (key.includes('/queue/')) stored.delete(key);
        else
          stored.set(
            key,
            value.replace(
              /"since":\d+,"position":\{[^}]*\}/,
              `"since":0,"position":${JSON.stringify({ version, mark, era: 0 })}`,
            ),
          );
      }
      const updated = await open(stored);
      expect(barnOn(updated).journal.position.mark).toBe(mark);
      await updated.round();
      const { facts } = barnOn(updated).plan;
      expect([facts.links.get('wait')?.fromId, facts.tasks.get('Lawn').gapValue]).toEqual(['Lawn', 9]);
    });
  });

  test('a stamp that version 0.1 took from a clock that was ahead does not outlive the upgrade', async () => {
    // Every stamp moves from 2026 to 2121.
    const { backend, api } = await setUp(SAMPLE_ROWS.replace(/\b1(767\d{9})\b/g, '4$1'));
    const rename = change('tasks/Paint', { name: 'Varnish', updatedAt: new Date(Date.now() + 1).toISOString() });
    const { stored } = await backend.pushChanges(api.token, 'barn', START, [rename]);
    expect(stored.tasks.find(({ id }) => id === 'Paint').name).toBe('Varnish');
  });

  test('a task from before a field existed can be renamed', async () => {
    const { env, open } = await setUp();
    await withDatabase(env, async (db) => {
      const { body } = await db.selectFrom('records').select('body').where('id', '=', 'Paint').executeTakeFirst();
      const older = JSON.stringify({ ...JSON.parse(body), flagged: undefined, gapUnit: undefined });
      await db.updateTable('records').set({ body: older }).where('id', '=', 'Paint').execute();
    });
    const [app, other] = [await open(), await open()];
    await app.round();
    await app.edit((plan) => saveTask(plan, 'Paint', { name: 'Varnish' }));
    for (const one of [app, other]) await one.round();
    expect(task(other.project.plan, 'Paint')).toMatchObject({ name: 'Varnish', flagged: false });
  });

  test.each([
    ['version 0.1 of the app', undefined, 'appOutdated'],
    ['a newer app', SCHEMA + 1, 'serverOutdated'],
  ])('%s gets 426 for all of the stored form, and nothing is stored', async (_who, schema, error) => {
    const { api } = await setUp();
    const [{ version, mark }] = (await api.get('/projects')).body.projects;
    const query = `?form=stored&since=${version}&mark=${mark}${schema ? `&schema=${schema}` : ''}`;
    const changes = [change('tasks/Paint', { name: 'Varnish', newField: 1 })];
    const body = schema ? { schema, since: version, mark, changes } : { since: { version, mark }, changes };
    const replies = await Promise.all([
      api.get(`/projects${query}`),
      ...['barn', 'unsent'].flatMap((id) => [
        api.get(`/projects/${id}${query}`),
        api.call('PUT', `/projects/${id}/changes`, body),
      ]),
    ]);
    expect(replies.map(({ status, body }) => [status, body.error])).toEqual(Array(5).fill([426, error]));
    expect((await api.get('/projects')).body.projects).toMatchObject([{ version }]);
  });
});

async function withQueuedEdit(backend) {
  const { session, apps } = await devicesInStep(1, ['Roof']);
  await apps[0].edit((plan) => saveTask(plan, 'Roof', { flagged: true }));
  const app = await launch(backend, session, apps[0].device);
  await app.round();
  return [statusOn(app), app.workspace.unsent];
}

test('an app that is given a newer schema’s table says that it needs an update, and keeps its queue', async () => {
  const reply = { schema: SCHEMA + 1, ...START, heads: [], stored: { risks: [] }, overwrites: [], rewound: false };
  const backend = await backendThat(() => [200, { ...reply, serverTime: new Date().toISOString() }]);
  expect(await withQueuedEdit(backend)).toEqual(['appOutdated', 1]);
});

test('version 0.1 of the server, which ignores unknown keys, takes no change of this app', async () => {
  const itsPushBody = v.object({
    changes: v.array(v.unknown()),
    since: v.optional(v.object({ version: v.number(), mark: v.string() })),
  });
  const taken = [];
  const backend = await backendThat(({ method }, body) => {
    if (method === 'GET') return [200, { projects: [], deleted: [], serverTime: new Date().toISOString() }];
    if (!v.is(itsPushBody, JSON.parse(body)))
      return [400, { error: 'badRequest', message: 'since has the wrong type or form.' }];
    return [200, taken.push(body)];
  });
  expect(await withQueuedEdit(backend)).toEqual(['serverOutdated', 1]);
  // It may also take the newer one's place between the listing and the push.
  await expect(backend.pushChanges('token', 'house', START, [change('tasks/Roof', {})])).rejects.toMatchObject({
    status: 400,
  });
  expect(taken).toEqual([]);
});
