import { once } from 'node:events';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { saveTask } from '@/core/edits/save-task';
import { START } from '@/core/sync/protocol';
import { backendThat } from '../testing/scripted-server';
import { devicesInStep, launch } from '../testing/synced';
import { HttpBackend } from './http-backend';
import { statusOf } from './sync-state';

afterEach(() => vi.useRealTimers().unstubAllGlobals());

test.each([
  [200, '<html>Welcome to the hotel</html>'],
  [200, ''],
  [200, '{"ok":true}'],
  [200, '{"results":[],"stored":{},"version":9,"mark":"x","rewound":false}'],
  [404, '<html>Not here</html>'],
  [511, '<html>Log in first</html>'],
])('a captive portal’s %i %s is no acknowledgement', async (status, body) => {
  const { backend, session, apps } = await devicesInStep(1, ['Roof']);
  const portal = await backendThat(() => [status, body]);
  const app = await launch(portal, session, apps[0].device);
  await app.edit((plan) => saveTask(plan, 'Roof', { flagged: true }));
  const stored = new Map(app.device.storage.values);
  expect([await app.round(), statusOf(app.sync.state.getState())]).toEqual([false, 'offline']);
  // The portal may also come up between the listing and the push.
  portal.fetchProjects = (...call) => backend.fetchProjects(...call);
  expect(await app.round()).toBe(false);
  expect(app.device.storage.values).toEqual(stored);
});

test.each([
  [200, 1],
  [422, 0],
])('a bare result of %i leaves %i in the queue', async (status, unsent) => {
  const { backend: standIn, session, apps } = await devicesInStep(1, ['Roof']);
  await apps[0].edit((plan) => saveTask(plan, 'Roof', { flagged: true }));
  const results = [{ id: apps[0].project.journal.queue[0].changes[0].id, status }];
  const backend = await backendThat(() => [200, { results, records: [], version: 2 }]);
  backend.fetchProjects = (...call) => standIn.fetchProjects(...call);
  const app = await launch(backend, session, apps[0].device);
  await app.round();
  expect([app.workspace.unsent, app.project.plan.tasks[0].flagged]).toEqual([unsent, unsent === 1]);
});

describe('a call that hangs is given up', () => {
  async function secondsWaited(call) {
    const began = Date.now();
    const outcome = call.catch(({ cause }) => cause.name);
    vi.advanceTimersToNextTimer();
    expect(await outcome).toBe('AbortError');
    return (Date.now() - began) / 1000;
  }

  async function waitsFor(round) {
    // The real fetch has timers of its own, which the fake clock would run too.
    vi.stubGlobal('fetch', (_url, { signal }) => once(signal, 'abort').then(() => signal.throwIfAborted()));
    vi.useFakeTimers();
    const backend = new HttpBackend('');
    const waits = [];
    for (let n = 0; n < 5; n++) waits.push(await round(backend));
    return waits;
  }

  const pull = (backend) => secondsWaited(backend.fetchProject('token', 'house', START));

  test('and gets twice as long the next time', async () => {
    expect(await waitsFor(pull)).toEqual([10, 20, 40, 80, 160]);
  });

  test('within 40 seconds while the listing hangs too', async () => {
    const round = async (backend) => [await pull(backend), await secondsWaited(backend.fetchProjects('token', START))];
    expect(await waitsFor(round)).toEqual([10, 20, 40, 40, 40].map((seconds) => [seconds, seconds]));
  });
});
