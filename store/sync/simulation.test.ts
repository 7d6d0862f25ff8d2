import fc from 'fast-check';
import { expect, test } from 'vitest';
import { linkTasks } from '@/core/edits/links';
import { eraseRecords } from '@/core/edits/restore';
import { saveTask } from '@/core/edits/save-task';
import { applyRecords } from '@/core/merge/facts';
import { valueAt } from '@/core/model/groups';
import { NO_FACTS } from '@/core/model/records';
import { SCHEMA } from '@/core/model/schema';
import { START } from '@/core/sync/protocol';
import { anyEdit, anyWall } from '@/core/testing/arbitraries';
import { expectLinksHold } from '@/core/testing/links-hold';
import { runs } from '@/core/testing/runs';
import { memoryStorage, testDevice } from '../testing/device';
import { downgrade } from '../testing/old-device';
import { devicesInStep, launch } from '../testing/synced';
import { WriteLog } from '../testing/write-log';

const HOUR_MS = 3_600_000;
/** All steps together take less than an hour, the least by which a clock jumps. */
const STEP_MS = 30_000;
const TASKS = ['a', 'b', 'c', 'd'];
/** It runs version 0.1 until it is updated. */
const OLD_DEVICE = 2;

const who = fc.nat(2);
const anyTask = fc.constantFrom(...TASKS);
const anyLink = fc.shuffledSubarray(TASKS, { minLength: 2, maxLength: 2 }).map(
  ([parent, child]) =>
    (plan) =>
      linkTasks(plan, parent, [child]),
);
const anyNotes = anyTask.map((id) => (plan, context) => saveTask(plan, id, { notes: `(${context.newId()})` }));
const anyOldFields = fc.oneof(
  fc.record({ start: anyWall }),
  fc.record({ parentId: fc.option(anyTask) }),
  fc.nat().map((n) => ({ notes: `(old ${n})` })),
  fc.nat(9).map((days) => ({ durationValue: days, durationUnit: 'day', durationMode: 'working', milestone: false })),
);
const step = (weight, kind, fields = {}) => ({ weight, arbitrary: fc.record({ kind: fc.constant(kind), ...fields }) });

const anyStep = fc.oneof(
  step(10, 'edit', { who, edit: anyEdit }),
  step(3, 'edit', { who, edit: anyLink }),
  step(3, 'edit', { who, edit: anyNotes }),
  step(2, 'undo', { who }),
  step(1, 'erase', { who }),
  step(7, 'sync', { who, network: fc.constantFrom('up', 'up', 'up', 'offline', 'loseReplies', 'olderServer') }),
  step(3, 'editWhileSyncing', { who, edit: anyEdit, ticks: fc.nat(120) }),
  step(3, 'crash', { who, afterWrites: fc.nat(5), lands: fc.boolean() }),
  step(2, 'skew', { who, hours: fc.integer({ min: -48, max: 48 }) }),
  step(3, 'oldEdit', { id: anyTask, fields: anyOldFields }),
  step(2, 'update'),
  step(1, 'backUp'),
  step(1, 'restore'),
);

/** From its nth write on, the storage is dead. That write itself may have landed without the app hearing of it. */
function crashAt({ storage }, { afterWrites, lands }) {
  const { set } = storage;
  let left = afterWrites;
  storage.crashed = false;
  storage.failWhen = (operation) => {
    if (operation !== 'set' && operation !== 'remove') return storage.crashed;
    if (storage.crashed || left-- > 0) return storage.crashed;
    storage.crashed = true;
    return !lands;
  };
  storage.set = async (key, value) => {
    await set(key, value);
    if (storage.crashed) throw new Error('Crashed');
  };
}

async function simulate(steps) {
  const { backend, session, apps } = await devicesInStep(3, TASKS);
  const { id } = apps[0].project;
  const log = new WriteLog();
  const pushed = [];
  const pushChanges = backend.pushChanges.bind(backend);
  backend.pushChanges = (...call) => (pushed.push(call[3]), pushChanges(...call));
  let time = backend.now();
  backend.now = () => time;
  let restore = backend.backUp();
  let oldFacts = apps[OLD_DEVICE].project.plan.facts;
  let queueOldEdit = downgrade(apps[OLD_DEVICE]);

  function act(index, action) {
    const { project } = apps[index];
    const [before, last] = [project.plan.facts, project.actions.at(-1)];
    const saved = action(project);
    if (project.actions.at(-1) !== last) log.add(index, project.actions.at(-1).changes, before, saved);
    return saved;
  }
  const edit = (index, change) =>
    act(index, (project) => {
      const { changes = [] } = change(project.plan, apps[index].device);
      const saved = project.commit(changes, 'Edit');
      // However far the clock is behind, an edit beats what its user was looking at.
      for (const { table, recordId, fields } of changes) {
        const record = project.plan.facts[table].get(recordId);
        for (const key in fields) expect(valueAt(table, record, key)).toEqual(fields[key]);
      }
      return saved;
    });
  const eraseOne = ({ plan }) =>
    eraseRecords(
      plan,
      plan.facts.tasks.tombstones().map((task) => ({ table: 'tasks', recordId: task.id })),
    ).slice(0, 1);
  async function relaunch(index) {
    const device = testDevice(memoryStorage(apps[index].device.storage.values));
    device.time = apps[index].device.time;
    apps[index] = await launch(backend, session, device);
  }
  async function update() {
    if (queueOldEdit) await relaunch(OLD_DEVICE);
    queueOldEdit = undefined;
  }
  const noteNotices = (index) => log.noteNotices(index, apps[index].sync.notices.state.getState().notices);

  for (const step of steps) {
    time += STEP_MS;
    for (const { device } of apps) device.time += STEP_MS;
    backend.offline = step.network === 'offline';
    backend.loseReplies = step.network === 'loseReplies';
    backend.schema = step.network === 'olderServer' ? SCHEMA - 1 : SCHEMA;
    if (step.kind === 'backUp') restore = backend.backUp();
    if (step.kind === 'restore') restore();
    if (step.kind === 'update') await update();
    if (step.kind === 'oldEdit' && queueOldEdit) {
      const change = queueOldEdit(step.id, step.fields);
      const shown = (await launch(backend, session, testDevice(apps[OLD_DEVICE].device.storage))).project;
      log.add(OLD_DEVICE, [change], oldFacts, true);
      log.oldChangeIds.add(change.id);
      oldFacts = shown.plan.facts;
    }

    const app = apps[step.who];
    if (!app || (step.who === OLD_DEVICE && queueOldEdit)) continue;
    if (step.kind === 'edit') await edit(step.who, step.edit);
    if (step.kind === 'undo') await act(step.who, (project) => project.undo()?.saved);
    if (step.kind === 'erase') await act(step.who, (project) => project.erase(eraseOne(project)));
    if (step.kind === 'sync') await app.round();
    if (step.kind === 'editWhileSyncing') {
      const round = app.round();
      for (let tick = 0; tick < step.ticks; tick++) await null;
      await Promise.all([edit(step.who, step.edit), round]);
    }
    if (step.kind === 'crash') crashAt(app.device, step);
    if (step.kind === 'skew') {
      app.device.time += step.hours * HOUR_MS;
      log.doubtTimesOf(app.project.actions.flatMap(({ changes }) => changes.map((change) => change.id)));
    }
    if (app.device.storage.crashed) await relaunch(step.who);
    else expect(app.device.logged).toEqual([]);
    noteNotices(step.who);
    expectLinksHold(apps[step.who].project.plan);
  }

  Object.assign(backend, { offline: false, loseReplies: false, schema: SCHEMA });
  await update();
  for (const index of apps.keys()) if (apps[index].device.storage.crashed === false) await relaunch(index);
  for (const index of [...apps.keys(), ...apps.keys()]) {
    expect(await apps[index].round()).toBe(true);
    noteNotices(index);
  }
  const final = await backend.fetchProject(session.token, id, START);
  const facts = applyRecords(NO_FACTS, final.stored);
  for (const index of apps.keys()) {
    expect(apps[index].project.plan.facts).toEqual(facts);
    expectLinksHold(apps[index].project.plan);
    await relaunch(index);
    expect(apps[index].project.plan.facts).toEqual(facts);
    expect(apps[index].workspace.unsent).toBe(0);
    expect(log.notices[index].filter(({ kind }) => kind === 'refused')).toEqual([]);
  }
  for (const { updatedAt } of facts.tasks.values()) expect(updatedAt).toBeLessThan(time + STEP_MS);
  await log.expectNothingLost(facts);
  await log.expectNothingReturned(facts);
  for (const changes of pushed.reverse()) await pushChanges(session.token, id, final, changes);
  expect((await backend.fetchProject(session.token, id, START)).stored).toEqual(final.stored);
}

test('three devices converge and lose nothing, through wrong clocks, lost replies, crashes, restores and an update', async () => {
  await fc.assert(fc.asyncProperty(fc.array(anyStep, { minLength: 20, maxLength: 70, size: 'max' }), simulate), {
    numRuns: runs(150),
    // Shrinking takes minutes.
    endOnFailure: !process.env.SHRINK,
  });
});
