import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { deleteTasks } from '@/core/edits/delete-tasks';
import { linkTasks } from '@/core/edits/links';
import { deleteProject, saveSettings } from '@/core/edits/project';
import { eraseRecords, restoreRecords, withTaskKept } from '@/core/edits/restore';
import { saveTask } from '@/core/edits/save-task';
import { datesOf, days, planWith, task } from '@/core/testing/plans';
import { upload } from '@/e2e/support/seed';
import { deletedProjects } from '@/store/sync/deleted-projects';
import { HttpBackend } from '@/store/sync/http-backend';
import { acceptOffer, firstNotices } from '@/store/sync/offers';
import { memoryStorage, testDevice } from '@/store/testing/device';
import { launch } from '@/store/testing/synced';
import { change, signUp } from '../testing/client.mjs';
import { onEachDatabase, serverForSuite, withDatabase } from '../testing/servers';

const DAY_MS = 86_400_000;
const TASKS = [
  { name: 'Dig', start: '2027-03-01 09:00', duration: days(2) },
  { name: 'Walls', start: '2027-03-03 09:00', parentId: 'Dig', notes: 'Bricks', todos: ['Order sand'] },
  { name: 'Roof', start: '2027-03-04 09:00', parentId: 'Walls' },
  { name: 'Fence', start: '2027-03-01 09:00' },
];

const set = (id, patch) => (plan) => saveTask(plan, id, patch);
const remove = (id) => (plan) => deleteTasks(plan, [id], 'unlink');
const tick = (id) => (plan) => {
  const { todos } = task(plan, id);
  return saveTask(plan, id, { todos: { from: todos, to: todos.map((todo) => ({ ...todo, done: true })) } });
};
const noticesOf = (app) => app.sync.notices.state.getState().notices;
const told = (app) => noticesOf(app).map(({ kind, subjects }) => [kind, ...subjects.map(({ name }) => name)]);
const accept = (app) => acceptOffer(app.sync, firstNotices(noticesOf(app)), 'Offer');
const erase = ({ project }, table, recordId) => project.erase(eraseRecords(project.plan, [{ table, recordId }]));
const pass = (ms) => vi.setSystemTime(Date.now() + ms);

// The server runs in this process, so it shares the clock, which moves only when a test moves it.
beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'], now: Date.UTC(2027, 1, 1) }));
afterEach(() => vi.useRealTimers());

onEachDatabase((kind) => {
  const server = serverForSuite(kind);

  async function setUp(tasks = TASKS) {
    const account = await signUp(server.address);
    const id = randomUUID();
    await upload(account, planWith(tasks, { id, name: 'House', resources: ['Ana', 'Ben'] }));
    pass(40 * DAY_MS);
    async function open(values) {
      const device = { ...testDevice(memoryStorage(values)), skew: 0, now: () => Date.now() + device.skew };
      const app = await launch(new HttpBackend(server.address), account, device);
      const { edit } = app;
      return Object.assign(app, { edit: (job) => (pass(60_000), edit.call(app, job)) });
    }
    async function sync(...apps) {
      for (const app of apps) {
        pass(60_000);
        await app.round();
        expect(app.sync.state.getState().failures).toEqual([]);
      }
    }
    const [a, b] = [await open(), await open()];
    await sync(a, b);
    return { a, b, id, account, sync, open, relaunch: (app) => open(app.device.storage.values) };
  }

  describe.each(['A', 'B'])('A edits, then B, both offline, and %s reconnects first', (first) => {
    async function merged(editA, editB) {
      const all = await setUp();
      const { a, b, sync } = all;
      await editA(a);
      await editB(b);
      await (first === 'A' ? sync(a, b, a) : sync(b, a, b));
      expect(a.project.plan.facts.tasks.live).toEqual(b.project.plan.facts.tasks.live);
      expect(told(b)).toEqual([]);
      return all;
    }
    const edits = (editA, editB) =>
      merged(
        (a) => a.edit(editA),
        (b) => b.edit(editB),
      );

    test.each([
      ['60% and On hold', { percent: 60 }, { status: 'onHold' }, { status: 'onHold', percent: 60 }],
      [
        '5 days and Elapsed',
        { duration: days(5) },
        { durationMode: 'elapsed' },
        { durationValue: 5, durationMode: 'elapsed' },
      ],
      ['a resource each', { resourceIds: ['Ana'] }, { resourceIds: ['Ben'] }, { resourceIds: ['Ana', 'Ben'] }],
    ])('%s both count', async (_name, patchA, patchB, both) => {
      const { a } = await edits(set('Fence', patchA), set('Fence', patchB));
      expect([task(a.project.plan, 'Fence'), told(a)]).toMatchObject([both, []]);
    });

    test('a Saturday and a later close both count', async () => {
      const { a } = await edits(
        (plan) => saveSettings(plan, { workDays: [1, 2, 3, 4, 5, 6] }),
        (plan) => saveSettings(plan, { workEnd: '18:00' }),
      );
      expect(a.project.plan.project).toMatchObject({ workDays: [1, 2, 3, 4, 5, 6], workEnd: '18:00' });
    });

    test('a child stays under its new parent when its old one is deleted', async () => {
      const { a } = await edits((plan) => linkTasks(plan, 'Fence', ['Roof']), remove('Walls'));
      expect([task(a.project.plan, 'Roof').parentId, told(a)]).toEqual(['Fence', []]);
    });

    test('two tasks of one chain that each get longer both delay its end', async () => {
      const { a } = await edits(set('Dig', { duration: days(4) }), set('Walls', { duration: days(4) }));
      expect(datesOf(a.project.plan, 'Roof')).toEqual(['2027-03-11 09:00', '2027-03-11 17:00']);
    });

    test('B’s notes win, and A is told and can put its line back', async () => {
      const { a, b, sync, relaunch } = await edits(
        set('Walls', { notes: 'Bricks\nRed' }),
        set('Walls', { notes: 'Bricks\nLime' }),
      );
      const reopened = await relaunch(a);
      expect([task(a.project.plan, 'Walls').notes, told(reopened)]).toEqual(['Bricks\nLime', [['notes', 'Walls']]]);
      await accept(reopened);
      await sync(reopened, b);
      expect([task(b.project.plan, 'Walls').notes, told(reopened), told(b)]).toEqual(['Bricks\nLime\nRed', [], []]);
    });

    test.each([
      ['task', 'Walls', set('Walls', { flagged: true }), remove('Walls'), { flagged: true }],
      ['task', 'Walls', tick('Walls'), remove('Walls'), { percent: 100 }],
      ['project', 'House', set('Walls', { flagged: true }), deleteProject, { flagged: true }],
    ])('A’s work on a %s that B deleted is offered back', async (_what, name, work, deletion, restored) => {
      const { a, b, sync } = await edits(work, deletion);
      expect(told(a)).toEqual([['deleted', name]]);
      await accept(a);
      await sync(a, b);
      expect([b.project.plan.project.deleted, task(b.project.plan, 'Walls')]).toMatchObject([false, restored]);
    });

    test('A’s work on a task that B deleted for good is offered as a copy', async () => {
      const { a, b, sync } = await merged(
        (a) => a.edit(set('Walls', { notes: 'Mine' })).then(() => a.edit(tick('Walls'))),
        (b) => b.edit(remove('Walls')).then(() => erase(b, 'tasks', 'Walls')),
      );
      expect(told(a)).toEqual([['erased', 'Walls']]);
      await accept(a);
      await sync(a, b);
      const copy = b.project.plan.tasks.find(({ name }) => name === 'Walls');
      expect(copy).toMatchObject({ notes: 'Mine', parentId: 'Dig', todos: [{ text: 'Order sand', done: true }] });
      expect([copy.id === 'Walls', told(a)]).toEqual([false, []]);
    });

    test('so is its work on such a project', async () => {
      const { a, b, id, sync } = await merged(
        (a) => a.edit(set('Walls', { notes: 'Mine' })),
        (b) => b.edit(deleteProject).then(() => erase(b, 'project', b.project.id)),
      );
      expect(told(a)).toEqual([['erased', 'House']]);
      await accept(a);
      await sync(a, b);
      const { plan } = b.workspace.projects.find((project) => project.id !== id);
      expect([plan.project, task(plan, 'Walls')]).toMatchObject([{ name: 'House', deleted: false }, { notes: 'Mine' }]);
      expect(datesOf(plan, 'Roof')).toEqual(['2027-03-04 09:00', '2027-03-04 17:00']);
    });

    test.each([
      ['and stays ahead', 3 * DAY_MS],
      ['and is set right on reconnecting', 0],
    ])('B’s name wins over A’s, whose clock jumped three days %s', async (_then, skew) => {
      const { a, b, id, account, sync } = await merged(
        async (a) => {
          a.device.skew = 3 * DAY_MS;
          await a.edit(set('Roof', { name: 'Tiles' }));
          await a.edit(set('Roof', { name: 'Thatch', flagged: true }));
          a.device.skew = skew;
        },
        (b) => b.edit(set('Roof', { name: 'Slates' })),
      );
      expect(task(a.project.plan, 'Roof')).toMatchObject({ name: 'Slates', flagged: true });
      pass(1);
      await account.push(id, change('tasks/Roof', { name: 'Tin', updatedAt: new Date().toISOString() }));
      await sync(b);
      expect(task(b.project.plan, 'Roof').name).toBe('Tin');
    });

    test('B’s name wins also if its own clock has fallen three days behind', async () => {
      const { a } = await merged(
        (a) => a.edit(set('Roof', { name: 'Tiles' })),
        (b) => ((b.device.skew = -3 * DAY_MS), b.edit(set('Roof', { name: 'Slates' }))),
      );
      expect(task(a.project.plan, 'Roof').name).toBe('Slates');
    });
  });

  test('an edit from before the clock jumped keeps its time', async () => {
    const { a, b, sync } = await setUp();
    await b.edit(set('Roof', { name: 'Slates' }));
    await a.edit(set('Roof', { name: 'Tiles' }));
    a.device.skew = 3 * DAY_MS;
    await a.edit(set('Dig', { flagged: true }));
    await sync(b, a);
    expect(task(a.project.plan, 'Roof').name).toBe('Tiles');
  });

  test('a program’s time in the future counts as now', async () => {
    const { id, account } = await setUp();
    await account.push(id, change('tasks/Roof', { name: 'Tiles', updatedAt: '2100-01-01T00:00:00Z' }));
    pass(1);
    const { body } = await account.push(id, change('tasks/Roof', { name: 'Tin', updatedAt: new Date().toISOString() }));
    expect(body.records).toMatchObject([{ name: 'Tin' }]);
  });

  test.each([
    ['replaces the notes', set('Walls', { notes: 'Other' })],
    ['deletes the task', remove('Walls')],
    ['deletes the project', deleteProject],
  ])('nothing is offered when B has seen A’s work, and %s', async (_does, edit) => {
    const { a, b, sync } = await setUp();
    await a.edit(set('Walls', { notes: 'Mine' }));
    await sync(a, b);
    await b.edit(edit);
    await sync(b, a);
    expect([told(a), told(b)]).toEqual([[], []]);
  });

  test('notes are offered back after a relaunch, and although B has edited them again since', async () => {
    const { a, b, sync, relaunch } = await setUp();
    await a.edit(set('Walls', { notes: 'Mine' }));
    await b.edit(set('Walls', { notes: 'Theirs' }));
    await sync(a, b);
    await b.edit(set('Walls', { notes: 'Theirs again' }));
    const reopened = await relaunch(a);
    await sync(b, reopened);
    expect(noticesOf(reopened)).toMatchObject([{ kind: 'notes', text: 'Mine' }]);
  });

  test('notes that arrived behind an open editor count as unseen', async () => {
    const { a, b, sync } = await setUp();
    const opened = b.project.journal.position;
    await a.edit(set('Walls', { notes: 'Mine' }));
    await sync(a, b);
    await b.project.commit(saveTask(b.project.plan, 'Walls', { notes: 'Theirs' }).changes, 'Save', opened);
    await sync(b, a);
    expect(told(a)).toEqual([['notes', 'Walls']]);
  });

  test.each([
    ['restores a task that was deleted', false],
    ['makes a copy of a task that was deleted for good', true],
  ])('Save in an open editor %s', async (_does, forGood) => {
    const { a, b, sync } = await setUp();
    const opening = a.project.plan;
    await b.edit(remove('Walls'));
    if (forGood) await erase(b, 'tasks', 'Walls');
    await sync(b, a);
    await a.edit((current, context) => {
      const { plan, restoring } = withTaskKept(current, opening, 'Walls', context);
      return restoring(saveTask(plan, 'Walls', { name: 'Stone walls' }));
    });
    await sync(a, b);
    const saved = b.project.plan.tasks.find(({ name }) => name === 'Stone walls');
    expect(saved).toMatchObject({ notes: 'Bricks', todos: [{ text: 'Order sand' }] });
    expect([saved.id === 'Walls', told(a)]).toEqual([!forGood, []]);
  });

  describe('deleting for good', () => {
    const secret = randomUUID();
    const SECRET_TASKS = TASKS.map((one) =>
      one.name === 'Walls' ? { ...one, id: 'Walls', name: secret, notes: secret, todos: [secret] } : one,
    );

    async function everythingStored(apps) {
      const rows = await withDatabase(server.env, (db) => db.selectFrom('records').select('body').execute());
      const { DATA_DIR } = server.env;
      const files = readdirSync(DATA_DIR).map((name) => readFileSync(path.join(DATA_DIR, name), 'latin1'));
      return JSON.stringify([rows, files, apps.map(({ device }) => [...device.storage.values])]);
    }

    test.each([
      ['task', remove('Walls'), (app) => erase(app, 'tasks', 'Walls')],
      ['project', deleteProject, (app) => erase(app, 'project', app.project.id)],
    ])('erases a %s’s text on the server and on every device, and nothing brings it back', async (what, ...steps) => {
      const { a, b, id, account, sync } = await setUp(SECRET_TASKS);
      expect(await everythingStored([])).toContain(secret);
      await a.edit(steps[0]);
      await steps[1](a);
      expect(a.project.undo()).toBeUndefined();
      await sync(a, b);
      const later = { updatedAt: new Date(Date.now() + 1).toISOString() };
      await account.push(
        id,
        change('project', { deleted: false, ...later }),
        change('tasks/Walls', { notes: secret, deleted: false, ...later }),
        change('todos/new', { taskId: 'Walls', text: secret, ...later }),
      );
      await sync(a, b);
      expect((await everythingStored([a, b])).includes(secret)).toBe(false);
      expect([task(b.project.plan, 'Walls'), told(a), told(b)]).toEqual([undefined, [], []]);
      if (what === 'task') expect(datesOf(b.project.plan, 'Roof')[0]).toBe('2027-03-04 09:00');
      else expect((await account.get(`/projects/${id}`)).status).toBe(404);
    });

    test.each([
      ['its task', ['tasks']],
      ['its project', ['project']],
      ['its task, and then its project', ['tasks', 'project']],
    ])('keeps in the copy a text that was still on offer, when it erases %s', async (_what, tables) => {
      const { a, b, id, sync } = await setUp();
      await a.edit(set('Walls', { notes: 'Mine' }));
      await b.edit(set('Walls', { notes: 'Theirs' }));
      await sync(b, a);
      for (const table of tables) {
        await b.edit(table === 'tasks' ? remove('Walls') : deleteProject);
        await erase(b, table, table === 'tasks' ? 'Walls' : id);
        await sync(b, a);
      }
      await accept(a);
      await sync(a, b);
      const copy = b.workspace.projects.flatMap(({ plan }) => plan.tasks).find(({ name }) => name === 'Walls');
      expect([copy?.notes, told(a)]).toEqual(['Theirs\nMine', []]);
    });

    test('takes a task’s name out of a notice that is also about another', async () => {
      const { a, b, sync } = await setUp(SECRET_TASKS);
      const both = (edit) => (plan) => ({
        ok: true,
        changes: ['Walls', 'Fence'].flatMap((id) => edit(id)(plan).changes),
      });
      await a.edit(both((id) => set(id, { flagged: true })));
      await b.edit(both(remove));
      await sync(b, a);
      expect(told(a)).toEqual([['deleted', secret, 'Fence']]);
      await erase(a, 'tasks', 'Walls');
      await sync(a, b);
      expect([told(a), (await everythingStored([a, b])).includes(secret)]).toEqual([[['deleted', 'Fence']], false]);
    });

    test('turns an offer to restore into the offer of a copy', async () => {
      const { a, b, sync } = await setUp();
      await a.edit(set('Walls', { flagged: true }));
      await b.edit(remove('Walls'));
      await sync(a, b, a);
      await erase(b, 'tasks', 'Walls');
      await sync(b, a);
      expect(told(a)).toEqual([['erased', 'Walls']]);
    });
  });

  test('a project that has left the device is among the deleted ones, and can be restored', async () => {
    const { a, b, id, sync, relaunch } = await setUp();
    await a.edit(deleteProject);
    await sync(a);
    const reopened = await relaunch(a);
    await sync(reopened);
    const { projects } = reopened.workspace.state.getState();
    expect(projects.size).toBe(0);
    expect(deletedProjects([], projects, reopened.sync.listing.getState().heads)).toMatchObject([
      { id, name: 'House' },
    ]);
    const project = await reopened.sync.open(id);
    await project.commit(restoreRecords(project.plan, [{ table: 'project', recordId: id }]), 'Restore');
    await sync(reopened, b);
    expect([b.project.plan.project.deleted, b.project.plan.tasks.length]).toEqual([false, 4]);
  });

  describe('after a backup is restored', () => {
    const TABLES = ['account_writes', 'projects', 'writes', 'records'];

    /** Gives a function that puts the projects' rows back as they are now. */
    async function backUp() {
      const rows = await withDatabase(server.env, (db) =>
        Promise.all(TABLES.map((table) => db.selectFrom(table).selectAll().execute())),
      );
      return () =>
        withDatabase(server.env, async (db) => {
          for (const table of TABLES) await db.deleteFrom(table).execute();
          for (const [index, table] of TABLES.entries()) await db.insertInto(table).values(rows[index]).execute();
        });
    }

    test.each([
      ['stays deleted', false, false],
      ['for good stays erased', false, true],
      ['before the backup, and for good after it, stays erased', true, true],
    ])('a project that was deleted %s', async (_name, deletedBefore, forGood) => {
      const { a, id, account, sync, relaunch } = await setUp();
      if (deletedBefore) await a.edit(deleteProject).then(() => sync(a));
      const restore = await backUp();
      if (!deletedBefore) await a.edit(deleteProject);
      if (forGood) await erase(a, 'project', id);
      await sync(a);
      expect((await relaunch(a)).workspace.projects).toEqual([]);
      await restore();
      const reopened = await relaunch(a);
      const shownLive = [];
      onTestFinished(reopened.workspace.state.subscribe(() => shownLive.push(!reopened.project.plan.project.deleted)));
      await sync(reopened, reopened);
      expect(shownLive).not.toContain(true);
      expect((await account.get('/projects')).body.projects).toEqual([]);
      expect(reopened.sync.listing.getState().heads.get(id).deleted.erased).toBe(forGood);
    });

    test('a running app notices, although the account has had as many writes again', async () => {
      const { a, b, sync } = await setUp();
      const restore = await backUp();
      await a.edit(set('Roof', { name: 'Tiles' }));
      await sync(a, a);
      await restore();
      await b.edit(set('Dig', { flagged: true }));
      await sync(b, a, b);
      expect([task(b.project.plan, 'Roof').name, task(a.project.plan, 'Dig').flagged]).toEqual(['Tiles', true]);
    });
  });
});
