import { describe, expect, test } from 'vitest';
import { addTasks } from '@/core/edits/add-tasks';
import { deleteTasks } from '@/core/edits/delete-tasks';
import { createProject, deleteProject } from '@/core/edits/project';
import { eraseRecords } from '@/core/edits/restore';
import { saveTask } from '@/core/edits/save-task';
import { SCHEMA } from '@/core/model/schema';
import { ApiError } from '@/core/sync/protocol';
import { task } from '@/core/testing/plans';
import { memoryStorage, testDevice } from '../testing/device';
import { devicesInStep, launch } from '../testing/synced';
import { acceptOffer } from './offers';
import { downloadOf, statusOf } from './sync-state';

const set = (id, patch) => (plan) => saveTask(plan, id, patch);
const names = (app) => app.project.plan.tasks.map(({ name }) => name);
const status = (app) => statusOf(app.sync.state.getState());
const notices = (app) =>
  app.sync.notices.state.getState().notices.map(({ kind, subjects }) => [kind, ...subjects.map(({ name }) => name)]);
const many = (count) => Array.from({ length: count }, (_, n) => `t${n}`);

async function setUp(tasks = ['Roof', 'Walls']) {
  const { backend, session, apps } = await devicesInStep(2, tasks);
  const relaunch = (app) => launch(backend, session, testDevice(memoryStorage(app.device.storage.values)));
  return { backend, session, relaunch, phone: apps[0], tablet: apps[1] };
}

test('an offline edit stays queued over a relaunch, and then reaches the other device', async () => {
  const { backend, relaunch, phone, tablet } = await setUp();
  backend.offline = true;
  await phone.edit(set('Roof', { name: 'Tiles' }));
  expect([await phone.round(), status(phone)]).toEqual([false, 'offline']);
  backend.offline = false;
  const reopened = await relaunch(phone);
  expect([await reopened.round(), status(reopened), reopened.workspace.unsent]).toEqual([true, 'synced', 0]);
  await tablet.round();
  expect(names(tablet)).toEqual(['Tiles', 'Walls']);
});

test.each([
  ['cut short', (text) => text.slice(0, 40)],
  ['without its shards', () => '{"format":1,"shards":2}'],
])('a snapshot %s is an error until the server has mended it, and unsent edits survive', async (_how, damage) => {
  const { relaunch, phone, tablet } = await setUp();
  await tablet.edit(set('Roof', { name: 'Tiles' }));
  const { values } = tablet.device.storage;
  for (const [key, text] of values) if (key.includes('/snapshot/')) values.set(key, damage(text));
  const reopened = await relaunch(tablet);
  const unreadable = () => reopened.workspace.state.getState().unreadable.length;
  expect(unreadable()).toBe(1);
  expect([await reopened.round(), unreadable()]).toEqual([true, 0]);
  await phone.round();
  for (const app of [phone, reopened, await relaunch(reopened)]) expect(names(app)).toEqual(['Tiles', 'Walls']);
});

test('a damaged project that another device has deleted leaves the device', async () => {
  const { relaunch, phone, tablet } = await setUp();
  await phone.edit(deleteProject);
  await phone.round();
  const { values } = tablet.device.storage;
  for (const key of values.keys()) if (key.includes('/snapshot/')) values.set(key, '{');
  const reopened = await relaunch(tablet);
  await reopened.round();
  expect((await relaunch(reopened)).workspace.state.getState()).toMatchObject({ unreadable: [], projects: new Map() });
});

test('the edit that was made later wins, also against a device whose clock is a day ahead', async () => {
  const { phone, tablet, relaunch } = await setUp();
  phone.device.time += 86_400_000;
  await phone.round();
  const offline = await relaunch(phone);
  offline.device.time = phone.device.time;
  await offline.edit(set('Roof', { name: 'First', flagged: true }));
  tablet.device.time += 5000;
  await tablet.edit(set('Roof', { name: 'Second' }));
  for (const app of [tablet, offline]) await app.round();
  expect(task(offline.project.plan, 'Roof')).toMatchObject({ name: 'Second', flagged: true });
});

describe('cost', () => {
  test('an idle round is one call, writes nothing and redraws nothing', async () => {
    const { backend, phone } = await setUp();
    const [{ plan }, state] = [phone.project, phone.sync.state.getState()];
    backend.calls.length = phone.device.storage.writes.length = 0;
    await phone.round();
    expect([backend.calls, phone.device.storage.writes]).toEqual([['fetchProjects'], []]);
    expect(phone.project.plan).toBe(plan);
    expect(phone.sync.state.getState()).toBe(state);
  });

  test('an acknowledgement leaves the plan as it is, and another device’s edit changes one task', async () => {
    const { phone, tablet } = await setUp();
    await phone.edit(set('Roof', { resourceIds: [], percent: 40 }));
    const [ours, theirs] = [phone.project.plan, tablet.project.plan];
    for (const app of [phone, tablet]) await app.round();
    expect(phone.project.plan).toBe(ours);
    expect(tablet.project.plan.tasks.map((shown, n) => shown === theirs.tasks[n])).toEqual([false, true]);
  });

  test('an action on 2,000 tasks goes in bounded batches', async () => {
    const { backend, tablet } = await setUp(many(2000));
    expect(backend.calls.filter((name) => name === 'pushChanges')).toHaveLength(5);
    expect(names(tablet)).toEqual(many(2000));
  });

  test('the replies to it are stored as one, and small edits after it do not write the project again', async () => {
    const { phone } = await setUp(many(2000));
    const { values, writes } = phone.device.storage;
    const snapshots = () => [...values.keys()].filter((key) => key.includes('/snapshot/') && !key.includes('#'));
    // The first batch also finished the action that created the project.
    expect(snapshots()).toHaveLength(2);
    const [, whole] = snapshots();
    writes.length = 0;
    for (let n = 0; n < 70; n++) await phone.edit(set(`t${n}`, { flagged: true })).then(phone.round);
    expect([snapshots().length < 33, values.has(whole), writes.some((key) => key.includes('#'))]).toEqual([
      true,
      true,
      false,
    ]);
  });

  test('snapshots are folded together, and a crash at any write of that loses nothing', async () => {
    const { phone, relaunch } = await setUp();
    const { storage } = phone.device;
    const crashes = [];
    storage.failWhen = () => void crashes.push({ values: new Map(storage.values), saved });
    let saved = 0;
    for (let percent = 1; percent <= 40; percent++) {
      await phone.edit(set('Roof', { percent }));
      saved = percent;
      await phone.round();
    }
    expect(storage.values.size).toBeLessThan(20);
    for (const crash of crashes) {
      const { project } = await relaunch({ device: { storage: crash } });
      expect(task(project.plan, 'Roof').percent).toBeGreaterThanOrEqual(crash.saved);
    }
  });

  test('a device that has lost a snapshot fetches it again', async () => {
    const { phone, tablet, relaunch } = await setUp();
    for (const id of ['Roof', 'Walls']) {
      await phone.edit(set(id, { name: `New ${id}` }));
      for (const app of [phone, tablet]) await app.round();
    }
    tablet.device.storage.values.delete(tablet.device.storage.writes.at(-2));
    const reopened = await relaunch(tablet);
    await reopened.round();
    expect(names(reopened)).toEqual(['New Roof', 'New Walls']);
  });
});

describe('refusals', () => {
  async function editBoth(phone) {
    await phone.edit(set('Roof', { name: 'Refused' }));
    await phone.edit(set('Walls', { name: 'Taken' }));
  }

  test.each([409, 422])('a %i drops that item, keeps the server’s record and is told', async (code) => {
    const { backend, phone, relaunch } = await setUp();
    backend.refuse = ({ path }) => path === 'tasks/Roof' && code;
    await editBoth(phone);
    expect([await phone.round(), phone.workspace.unsent]).toEqual([true, 0]);
    expect(names(phone)).toEqual(['Roof', 'Taken']);
    const reopened = await relaunch(phone);
    expect(notices(reopened)).toEqual([['refused', 'Refused']]);
    await reopened.sync.notices.dismiss(reopened.sync.notices.state.getState().notices);
    expect(notices(await relaunch(phone))).toEqual([]);
  });

  test('where a whole request is refused, the item at fault is found', async () => {
    const { backend, phone } = await setUp();
    const push = backend.pushChanges.bind(backend);
    backend.pushChanges = async (...call) => {
      if (call[3].some(({ path }) => path === 'tasks/Roof')) throw new ApiError(422, undefined, 'No');
      return push(...call);
    };
    await editBoth(phone);
    await phone.round();
    expect([names(phone), phone.workspace.unsent]).toEqual([['Roof', 'Taken'], 0]);
  });

  test.each([400, 401, 404, 413, 429, 500])('a %i drops nothing', async (code) => {
    const { backend, phone } = await setUp();
    backend.refuse = code;
    await editBoth(phone);
    expect(await phone.round().catch(({ status }) => status)).toBe(code === 401 && 401);
    expect([names(phone), phone.workspace.unsent]).toEqual([['Refused', 'Taken'], 2]);
  });

  test('a project that the server will not create stays on the device', async () => {
    const { backend, phone } = await setUp();
    backend.projects.clear();
    backend.refuse = () => 422;
    await phone.round();
    expect([names(phone), status(phone), phone.workspace.unsent]).toEqual([['Roof', 'Walls'], 'error', 1]);
  });
});

describe('what a failure reads as', () => {
  const failing = (error) => () => Promise.reject(error);

  test.each([
    ['offline', 0, (backend) => (backend.offline = true)],
    ['offline', 0, (backend) => (backend.refuse = 503)],
    ['appOutdated', 0, (backend) => (backend.schema = SCHEMA + 1)],
    ['serverOutdated', 0, (backend) => (backend.schema = SCHEMA - 1)],
    ['error', 1, (backend) => (backend.pushChanges = failing(new ApiError(400, 'badRequest', 'No')))],
    ['error', 1, (backend) => (backend.pushChanges = failing(new TypeError('A fault of the app')))],
    ['error', 1, (_backend, { storage }) => (storage.set = failing(new Error('The disk is full')))],
  ])('%s, logged %i times, and the queue is kept', async (expected, logged, cause) => {
    const { backend, phone } = await setUp();
    await phone.edit(set('Roof', { name: 'Tiles' }));
    cause(backend, phone.device);
    for (let n = 0; n < 3; n++) await phone.round();
    expect([status(phone), phone.device.logged.length, phone.workspace.unsent]).toEqual([expected, logged, 1]);
  });
});

test('a first download is loading, then failed until it is whole, and done also after an offline launch', async () => {
  const { backend, session, relaunch } = await setUp();
  const download = (app) => downloadOf(app.sync.state.getState());
  const fresh = await launch(backend, session);
  const seen = [download(fresh)];
  const { fetchProject } = backend;
  for (const [offline, fetch] of [[true], [false, () => Promise.reject(new Error('No'))], [false, fetchProject]]) {
    Object.assign(backend, { offline, fetchProject: fetch });
    await fresh.round();
    seen.push(download(fresh));
  }
  backend.offline = true;
  const reopened = await relaunch(fresh);
  await reopened.round();
  expect([...seen, download(reopened)]).toEqual(['loading', 'failed', 'failed', 'done', 'done']);
});

test('signing out during the first download leaves no project on the device', async () => {
  const { backend, session, phone } = await setUp();
  for (let n = 0; n < 20; n++) {
    const { id, changes } = createProject({ name: `Project ${n}`, timeZone: 'UTC' }, phone.device);
    await phone.workspace.createProject(id, changes);
  }
  await phone.round();
  const fresh = await launch(backend, session);
  const { storage } = fresh.device;
  let signedOut;
  storage.failWhen = (operation) => {
    if (operation !== 'set' || storage.writes.length !== 14) return;
    fresh.sync.close();
    fresh.workspace.close();
    signedOut = fresh.workspace.discardSent();
  };
  await fresh.round().then(() => signedOut);
  expect([signedOut !== undefined, await storage.keys(`${session.user.id}/projects/`)]).toEqual([true, []]);
});

describe('deleted on another device', () => {
  test.each([
    ['task', (plan) => deleteTasks(plan, ['Roof'], 'delete'), 'Roof'],
    ['project', deleteProject, 'House'],
  ])('an edit to a %s that is gone is kept, and restoring is offered', async (_kind, remove, name) => {
    const { phone, tablet } = await setUp();
    await tablet.edit(remove);
    await tablet.round();
    await phone.edit(set('Roof', { notes: 'Still needed' }));
    await phone.round();
    expect(notices(phone)).toEqual([['deleted', name]]);
    await acceptOffer(phone.sync, phone.sync.notices.state.getState().notices, 'Restore');
    for (const app of [phone, tablet]) await app.round();
    expect(tablet.project.plan.project.deleted).toBe(false);
    expect(task(tablet.project.plan, 'Roof').notes).toBe('Still needed');
  });

  test('a deleted project leaves each device at its next launch, once the server knows', async () => {
    const { phone, tablet, relaunch } = await setUp();
    const storedKeys = (app) => [...app.device.storage.values.keys()].filter((key) => key.includes('/projects/'));
    await phone.edit(deleteProject);
    expect((await relaunch(phone)).workspace.unsent).toBe(1);
    for (const app of [phone, tablet]) {
      await app.round();
      const reopened = await relaunch(app);
      await reopened.round();
      expect([reopened.workspace.projects, storedKeys(reopened)]).toEqual([[], []]);
    }
  });

  test('the offer to restore a project works offline after a launch', async () => {
    const { backend, phone, tablet, relaunch } = await setUp();
    await tablet.edit(deleteProject);
    await tablet.round();
    await phone.edit(set('Roof', { name: 'Tiles' }));
    await phone.round();
    backend.offline = true;
    const reopened = await relaunch(phone);
    await acceptOffer(reopened.sync, reopened.sync.notices.state.getState().notices, 'Restore');
    expect([reopened.project.plan.project.deleted, names(reopened)]).toEqual([false, ['Tiles', 'Walls']]);
  });

  test.each([
    ['tasks', (plan) => deleteTasks(plan, ['Roof'], 'delete')],
    ['project', deleteProject],
  ])(
    'a copy of erased %s that is accepted again, as in a second tab, keeps the edits made to it',
    async (table, remove) => {
      const { phone, tablet } = await setUp(['Roof']);
      await tablet.edit(remove);
      const { project } = tablet;
      await project.erase(eraseRecords(project.plan, [{ table, recordId: table === 'tasks' ? 'Roof' : project.id }]));
      await phone.edit(set('Roof', { notes: 'Still needed' }));
      for (const app of [tablet, phone]) await app.round();
      const offer = phone.sync.notices.state.getState().notices;
      await acceptOffer(phone.sync, offer, 'Copy');
      const copy = phone.workspace.projects.at(-1);
      await copy.commit(saveTask(copy.plan, copy.plan.tasks[0].id, { notes: 'Edited' }).changes, 'Edit');
      phone.device.time += 500;
      expect(await acceptOffer(phone.sync, offer, 'Copy')).toBe(true);
      expect(copy.plan.tasks).toMatchObject([{ notes: 'Edited' }]);
    },
  );

  test('editing and then deleting on one device raises no question', async () => {
    const { phone } = await setUp();
    await phone.edit(set('Roof', { notes: 'Soon gone' }));
    await phone.edit((plan) => deleteTasks(plan, ['Roof'], 'delete'));
    await phone.round();
    expect(notices(phone)).toEqual([]);
  });
});

describe('a server restored from a backup', () => {
  test('gets back what it lacks, even after another device has taken it past the same version', async () => {
    const { backend, phone, tablet } = await setUp();
    const restore = backend.backUp();
    await phone.edit((plan, context) => addTasks(plan, [{ name: 'Door' }], context));
    await phone.round();
    await phone.edit(set(phone.project.plan.tasks[2].id, { name: 'Red door' }));
    restore();
    for (const name of ['Tiles', 'Slates']) {
      await tablet.edit(set('Roof', { name }));
      await tablet.round();
    }
    for (const app of [phone, tablet]) await app.round();
    expect([names(phone), names(tablet)]).toEqual(Array(2).fill(['Slates', 'Walls', 'Red door']));
  });

  test('gets again the first batches of an action that it had answered', async () => {
    const { backend, phone, tablet } = await setUp(many(600));
    const restore = backend.backUp();
    await phone.project.commit(
      many(600).map((recordId) => ({ table: 'tasks', recordId, fields: { flagged: true } })),
      'Flag',
    );
    let batches = 0;
    await phone.sync.round(async () => ++batches === 2 && restore());
    await tablet.round();
    expect(tablet.project.plan.tasks.filter(({ flagged }) => flagged)).toHaveLength(600);
  });

  test('gets the user’s actions in their order, although the clock was put back between them', async () => {
    const { backend, phone, relaunch } = await setUp();
    const restore = backend.backUp();
    await phone.edit(set('Roof', { flagged: true })).then(phone.round);
    restore();
    phone.device.time += 900;
    await phone.edit((plan, context) => addTasks(plan, [{ name: 'Door' }], context));
    phone.device.time -= 900;
    let batches = 0;
    await phone.sync.round(async () => (backend.offline = ++batches === 2));
    await phone.edit(set(phone.project.plan.tasks[2].id, { name: 'Red door' }));
    backend.offline = false;
    const reopened = await relaunch(phone);
    await reopened.round();
    expect([names(reopened), notices(reopened)]).toEqual([['Roof', 'Walls', 'Red door'], []]);
  });

  test('gets back a whole project', async () => {
    const { backend, session, phone } = await setUp();
    backend.projects.clear();
    await phone.round();
    const fresh = await launch(backend, session);
    await fresh.round();
    expect(fresh.project.plan.facts).toEqual(phone.project.plan.facts);
  });
});
