import { expect, test } from 'vitest';
import { datesOf, task } from '@/core/testing/plans';
import { readSession } from '../session/stored-session';
import { acceptOffer } from '../sync/offers';
import { memoryStorage, testDevice } from '../testing/device';
import { StandIn } from '../testing/stand-in';
import { launch } from '../testing/synced';
import sample from './samples/format-1.json';
import secondSample from './samples/format-2.json';

async function open({ vault, values }) {
  const { account } = await readSession({ read: async () => vault });
  // The hardest server to meet: it has lost everything, and its clock is behind the samples' stamps.
  const backend = new StandIn(() => Date.UTC(2027, 0, 1));
  backend.sessions.set(account.token, account.user);
  const app = await launch(backend, account, testDevice(memoryStorage(new Map(Object.entries(values)))));
  return { app, relaunchElsewhere: () => launch(backend, account) };
}

test('what a device stored in format 1 opens, and its queue is sent', async () => {
  const { app, relaunchElsewhere } = await open(sample);
  const tasks = [
    { name: 'Roof', percent: 50 },
    { name: 'Walls', notes: 'Unsent' },
  ];
  expect(app.project.plan.tasks).toMatchObject(tasks);
  expect(app.project.state.getState().prefs.compact).toBe(true);
  expect(app.project.journal.position).toMatchObject({ version: 3, restores: 1 });
  expect(app.workspace.clock.now() - app.device.now()).toBe(-60_000);
  expect(app.sync.notices.state.getState().notices).toMatchObject([{ kind: 'deleted', subjects: [{ name: 'Door' }] }]);
  await app.round();
  const other = await relaunchElsewhere();
  await other.round();
  expect(other.project.plan.tasks).toMatchObject(tasks);
});

test('what a device stored in format 2 opens, its queue is sent, and its offers can be taken', async () => {
  const { app, relaunchElsewhere } = await open(secondSample);
  expect(app.project.state.getState().prefs.compact).toBe(true);
  // The clock was a day ahead when these were queued.
  expect(app.project.journal.queue.map(({ changes }) => changes[0].updatedAt)).toEqual([1803859680000, 1803859740000]);
  for (const notice of app.sync.notices.state.getState().notices) await acceptOffer(app.sync, [notice], 'Offer');
  await app.round();
  const other = await relaunchElsewhere();
  await other.round();
  for (const { plan } of [app.project, other.project]) {
    expect(datesOf(plan, 'Door')).toEqual(['2027-03-08 09:00', '2027-03-08 17:00']);
    expect([task(plan, 'Walls').notes, task(plan, 'Roof').percent]).toEqual(['Theirs\nMine', 50]);
    expect(plan.tasks.find(({ name }) => name === 'Gate').flagged).toBe(true);
  }
});

test('a project in a newer format is neither opened nor touched', async () => {
  const newer = ([key, text]) => [key, key.includes('/queue/') ? text.replace('"format":1', '"format":99') : text];
  const values = Object.fromEntries(Object.entries(sample.values).map(newer));
  const { app } = await open({ ...sample, values });
  await app.round();
  expect(app.workspace.state.getState().unreadable).toHaveLength(1);
  for (const key of app.device.storage.writes) expect(key).not.toContain('/projects/');
});
