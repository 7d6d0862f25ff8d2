import { randomUUID } from 'node:crypto';
import { SCHEMA } from '@/core/model/schema';
import { change, newProject } from '@/server/testing/client.mjs';
import { session } from '@/store/session/current';
import { HttpBackend } from '@/store/sync/http-backend';
import {
  eventually,
  goOffline,
  goOnline,
  launch,
  newAccount,
  openPlan,
  NOW_ON_SERVER,
  overrule,
  press,
  row,
  takeLogged,
  textOf,
  type,
} from './support';

const shows = (text) => eventually(() => expect(textOf()).toContain(text));

afterEach(() => jest.restoreAllMocks());

test('notes that another device has replaced are offered back', async () => {
  const plan = await openPlan([{ name: 'Roof', notes: 'Slates' }]);
  await press(row('Roof'));
  await type('Notes', 'Slates\nBlue');
  await press('Save');
  await plan.onServer();
  await overrule(plan, 'tasks/Roof', { notes: 'Slates\nWelsh' });
  await shows('Another device has replaced your notes on “Roof”.');
  await press('Put my text back');
  expect((await plan.onServer()).task('Roof').notes).toBe('Slates\nWelsh\nBlue');
  expect(textOf()).not.toContain('Another device');
});

test('Save restores a task that was deleted under its open editor', async () => {
  const { editElsewhere, onServer } = await openPlan([{ name: 'Roof' }]);
  await press(row('Roof'));
  await type('Name', 'Slates');
  await editElsewhere('tasks/Roof', { deleted: true });
  const [project] = session.state.getState().open.workspace.projects;
  await eventually(() => expect(project.plan.tasks).toEqual([]));
  await press('Save');
  expect((await onServer()).task('Slates').id).toBe('Roof');
});

test('Recently deleted restores a family of tasks, and deletes another task for good', async () => {
  const tasks = [{ name: 'Walls' }, { name: 'Roof', parentId: 'Walls' }, { name: 'Fence' }, { name: 'Gate' }];
  const { id, account, onServer } = await openPlan(tasks, { view: 'settings' });
  const deletion = (name, changeId) => ({
    ...change(`tasks/${name}`, { deleted: true, updatedAt: NOW_ON_SERVER }),
    id: changeId,
  });
  await account.push(id, deletion('Walls', 'one.0'), deletion('Roof', 'one.1'), deletion('Fence', 'two.0'));
  await press('Recently deleted');
  await shows('with 1 linked task');
  await press('Restore Walls');
  await press('Delete for good: Fence');
  await press('Delete for good');
  expect((await onServer()).tasks.map(({ name, parentId }) => [name, parentId ?? null])).toEqual([
    ['Walls', null],
    ['Roof', 'Walls'],
    ['Gate', null],
  ]);
  expect(JSON.stringify((await account.get(`/projects/${id}?form=stored&schema=${SCHEMA}`)).body)).not.toContain(
    '"name":"Fence"',
  );
});

test('a failed first download is an error, and deleted projects can be restored after it', async () => {
  const account = await newAccount();
  await account.push(randomUUID(), newProject({ name: 'Barn' }), change('project', { deleted: true }));
  goOffline();
  await launch();
  await shows('Your projects could not be downloaded');
  expect(textOf()).not.toContain('No projects yet');
  goOnline();
  await press('Try again');
  await shows('No projects yet');
  await press('Recently deleted');
  await press('Restore Barn');
  await eventually(async () =>
    expect((await account.get('/projects')).body.projects).toMatchObject([{ name: 'Barn' }]),
  );
});

test('an error that is not the network’s is logged and shown', async () => {
  await newAccount();
  jest.spyOn(HttpBackend.prototype, 'fetchProjects').mockRejectedValue(new Error('Out of order'));
  await launch();
  await shows('Syncing failed. Your changes are saved on this device. (Out of order)');
  expect([textOf().includes('Offline'), String(takeLogged())]).toEqual([
    false,
    expect.stringContaining('Out of order'),
  ]);
});

test.each([
  ['offers to restore a project that was deleted', { deleted: true }],
  ['makes a copy of a project that was deleted for good', { erased: true }],
])('Save %s under the open editor', async (_title, deletion) => {
  const plan = await openPlan([{ name: 'Roof' }, { name: 'Fence', parentId: 'Roof' }]);
  await press(row('Roof'));
  await type('Notes', 'Typed in the meeting');
  await overrule(plan, 'project', deletion);
  const [project] = session.state.getState().open.workspace.projects;
  await eventually(() => expect(project.plan.project.deleted).toBe(true));
  await press('Save');
  if (deletion.deleted) await press('Restore');
  await eventually(async () => {
    const [{ id }] = (await plan.account.get('/projects')).body.projects;
    expect([id === plan.id, (await plan.account.get(`/projects/${id}`)).body.tasks]).toMatchObject([
      !deletion.erased,
      [{ notes: 'Typed in the meeting' }, { name: 'Fence', parentId: 'Roof' }],
    ]);
  });
  await shows(deletion.erased ? 'Typed in the meeting' : '0 of 2 tasks complete');
});
