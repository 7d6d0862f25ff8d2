import { describe, expect, test, vi } from 'vitest';
import { addTasks } from '@/core/edits/add-tasks';
import { batchEdit } from '@/core/edits/batch';
import { createProject } from '@/core/edits/project';
import { days } from '@/core/testing/plans';
import { memoryStorage, testDevice } from './testing/device';
import { Workspace } from './workspace';

async function launch(device, account = 'local') {
  const workspace = new Workspace(account, device);
  await workspace.load();
  return workspace;
}

const onlyProject = (workspace) => [...workspace.state.getState().projects.values()][0];
const names = (project) => project.plan.tasks.map((task) => task.name);
const relaunched = async (device) => onlyProject(await launch(testDevice(memoryStorage(device.storage.values))));
const add = (device, project, ...patches) => project.commit(addTasks(project.plan, patches, device).changes, 'Add');

async function setUp() {
  const device = testDevice();
  const workspace = await launch(device);
  const { id, changes } = createProject({ name: 'House', timeZone: 'Europe/Berlin' }, device);
  return { device, workspace, project: await workspace.createProject(id, changes) };
}

describe('saving', () => {
  test('edits and view preferences are there after a relaunch', async () => {
    const { device, project } = await setUp();
    project.setPrefs({ compact: true });
    expect(await add(device, project, { name: 'Roof' }, { name: 'Walls' })).toBe(true);
    const reopened = await relaunched(device);
    expect(reopened.plan.tasks).toEqual(project.plan.tasks);
    expect(reopened.state.getState().prefs.compact).toBe(true);
  });

  test('an action on 2,000 tasks is one write', async () => {
    const { device, project } = await setUp();
    await add(device, project, ...Array.from({ length: 2000 }, (_, n) => ({ name: `Task ${n}` })));
    device.storage.writes.length = 0;
    const { changes } = batchEdit(project.plan, new Set(project.plan.outline.indexOf.keys()), { shift: days(1) });
    await project.commit(changes, 'Move');
    expect(changes).toHaveLength(2000);
    expect(device.storage.writes).toHaveLength(1);
  });

  test('long text is sharded without breaking characters, in values that Android can read', async () => {
    const { device, project } = await setUp();
    const notes = (n) => 'x'.repeat(n % 2) + '🏠'.repeat(4999);
    await add(device, project, ...Array.from({ length: 200 }, (_, n) => ({ name: `Task ${n}`, notes: notes(n) })));
    const sizes = [...device.storage.values.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...sizes)).toBeLessThan(500_000);
    expect((await relaunched(device)).plan.tasks).toEqual(project.plan.tasks);
  });

  test('a failed write is reported, stays on screen and is written by the retry', async () => {
    const { device, workspace, project } = await setUp();
    await add(device, project, { name: 'Roof' });
    device.storage.failWhen = (operation) => operation === 'set';
    expect(await add(device, project, { name: 'Walls' })).toBe(false);
    expect(project.state.getState().saveFailed).toBe(true);
    expect(workspace.hasUnsaved).toBe(true);
    expect(names(project)).toEqual(['Roof', 'Walls']);
    expect(names(await relaunched(device))).toEqual(['Roof']);

    device.storage.failWhen = () => false;
    expect(await project.save()).toBe(true);
    expect(project.state.getState().saveFailed).toBe(false);
    expect(names(await relaunched(device))).toEqual(['Roof', 'Walls']);
  });

  test('a crash at any write loses nothing that was called saved', async () => {
    for (let crashAt = 1; crashAt < 120; crashAt++) {
      const { device, project } = await setUp();
      let writes = 0;
      device.storage.failWhen = (operation) => ['set', 'remove'].includes(operation) && ++writes >= crashAt;
      const saved = [];
      for (let n = 0; n < 60 && (await add(device, project, { name: `Task ${n}` })); n++) saved.push(`Task ${n}`);
      expect(names(await relaunched(device))).toEqual(saved);
    }
  });
});

describe('reading', () => {
  test('a failed listing is an error, not an empty account', async () => {
    const { device } = await setUp();
    device.storage.failWhen = (operation) => operation === 'keys';
    expect((await launch(device)).state.getState().status).toBe('failed');
  });

  test('a project that cannot be read is named and left untouched, and opens on a retry', async () => {
    const { device, project } = await setUp();
    const before = new Map(device.storage.values);
    device.storage.failWhen = (operation) => operation === 'get';
    const workspace = await launch(device);
    expect(workspace.state.getState().unreadable).toEqual([project.id]);
    expect(device.storage.values).toEqual(before);
    device.storage.failWhen = () => false;
    await workspace.load();
    expect(workspace.state.getState().unreadable).toEqual([]);
    expect(onlyProject(workspace).plan.project.name).toBe('House');
  });

  test('another account sees nothing', async () => {
    const { device } = await setUp();
    expect((await launch(device, 'other')).state.getState().projects.size).toBe(0);
  });

  test('two tabs see and keep each other’s edits', async () => {
    const { device, project } = await setUp();
    const other = onlyProject(await launch(device));
    for (let n = 0; n < 70; n++) {
      await Promise.all([add(device, project, { name: `Left ${n}` }), add(device, other, { name: `Right ${n}` })]);
    }
    await vi.waitFor(() => expect([names(project).length, names(other).length]).toEqual([140, 140]), {
      timeout: 60_000,
    });
    expect(names(await relaunched(device))).toEqual(names(project));
  });
});

describe('history', () => {
  test('undo and redo take one step per action, and a new edit ends redo', async () => {
    const { device, project } = await setUp();
    await add(device, project, { name: 'Roof' });
    await add(device, project, { name: 'Walls' }, { name: 'Floor' });
    await project.undo().saved;
    expect(names(await relaunched(device))).toEqual(['Roof']);
    await project.redo().saved;
    expect(names(project)).toEqual(['Roof', 'Walls', 'Floor']);
    project.undo();
    await add(device, project, { name: 'Door' });
    expect(project.redo()).toBeUndefined();
  });
});
