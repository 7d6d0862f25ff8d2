import fc from 'fast-check';
import { expect, test } from 'vitest';
import { linkTasks } from '@/core/edits/links';
import { applyRecords } from '@/core/merge/facts';
import { stampOf } from '@/core/merge/stamps';
import { fieldsOf, groupsOf, valueAt } from '@/core/model/groups';
import { NO_FACTS } from '@/core/model/records';
import { START } from '@/core/sync/protocol';
import { anyEdit } from '@/core/testing/arbitraries';
import { memoryStorage, testDevice } from '../testing/device';
import { devicesInStep, launch } from '../testing/synced';

const HOUR_MS = 3_600_000;
const TASKS = ['a', 'b', 'c', 'd'];
const who = fc.nat(2);
const anyLink = fc.shuffledSubarray(TASKS, { minLength: 2, maxLength: 2 });
const step = (weight, kind, fields = {}) => ({ weight, arbitrary: fc.record({ kind: fc.constant(kind), ...fields }) });

const anyStep = fc.oneof(
  step(10, 'edit', { who, edit: anyEdit }),
  step(3, 'edit', {
    who,
    edit: anyLink.map(
      ([parent, child]) =>
        (plan) =>
          linkTasks(plan, parent, [child]),
    ),
  }),
  step(2, 'undo', { who }),
  step(6, 'sync', { who, network: fc.constantFrom('up', 'up', 'offline', 'loseReplies') }),
  step(3, 'editWhileSyncing', { who, edit: anyEdit, ticks: fc.nat(60) }),
  step(3, 'crash', { who, afterWrites: fc.nat(5), lands: fc.boolean() }),
  step(2, 'skew', { who, by: fc.integer({ min: -48 * HOUR_MS, max: 48 * HOUR_MS }) }),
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

function expectNoCycle({ tasks, outline }) {
  for (const { id } of tasks) {
    let depth = 0;
    for (let up = id; up !== undefined && depth <= tasks.length; up = outline.parentOf.get(up)) depth++;
    expect(depth).toBeLessThanOrEqual(tasks.length);
  }
}

/** Every write of a field group: its values, which write its device was showing, and whether it was called saved. */
class Ledger {
  writes = [];

  note(before, after, saved) {
    for (const [table, records] of Object.entries(after)) {
      for (const record of records.values()) {
        const old = before[table].get(record.id);
        if (old === record) continue;
        for (const group of new Set(Object.values(groupsOf(table)))) {
          const [id, saw] = [stampOf(record, group)[1], old && stampOf(old, group)[1]];
          if (id !== saw) this.writes.push({ table, record, group, id, saw, saved });
        }
      }
    }
  }

  /** A saved write is there in the end, unless one has taken its place that was made knowing it, or at the same time. */
  async expectNothingLost(facts) {
    for (const write of this.writes) {
      if (!(await write.saved)) continue;
      const { table, record, group } = write;
      const final = facts[table].get(record.id);
      const rivals = this.writes.filter((w) => w.table === table && w.record.id === record.id && w.group === group);
      const byId = (id) => rivals.find((rival) => rival.id === id);
      const winner = byId(stampOf(final, group)[1]);
      for (let seen = write.saw; seen; seen = byId(seen)?.saw) expect(winner.id).not.toBe(seen);
      for (const [field, its] of Object.entries(groupsOf(table))) {
        if (its === group && !fieldsOf(table)[field].member) expect(final[field]).toEqual(winner.record[field]);
      }
    }
  }

  async expectNothingReturned(facts) {
    const ofDeleted = this.writes.filter((write) => write.group === 'deleted');
    for (const { table, record, saved } of ofDeleted) {
      const asked = ofDeleted.some((other) => other.record.id === record.id && other.saw && !other.record.deleted);
      if (record.deleted && !asked && (await saved)) expect(facts[table].get(record.id).deleted).toBe(true);
    }
  }
}

async function simulate(steps) {
  const { backend, session, apps } = await devicesInStep(3, TASKS);
  const { id } = apps[0].project;
  const ledger = new Ledger();
  ledger.note(NO_FACTS, apps[0].project.plan.facts, true);
  const pushed = [];
  const pushChanges = backend.pushChanges.bind(backend);
  backend.pushChanges = (...call) => (pushed.push(call[3]), pushChanges(...call));
  let restore = backend.backUp();

  function act({ project }, action) {
    const before = project.plan.facts;
    const saved = action(project);
    ledger.note(before, project.plan.facts, saved);
    return saved;
  }
  const edit = (app, change) =>
    act(app, (project) => {
      const { changes = [] } = change(project.plan, app.device);
      const saved = project.commit(changes, 'Edit');
      // However far the clock is behind, an edit beats what its user was looking at.
      for (const { table, recordId, fields } of changes) {
        const record = project.plan.facts[table].get(recordId);
        for (const key in fields) expect(valueAt(table, record, key)).toEqual(fields[key]);
      }
      return saved;
    });
  async function relaunch(index) {
    const device = testDevice(memoryStorage(apps[index].device.storage.values));
    device.time = apps[index].device.time;
    apps[index] = await launch(backend, session, device);
  }

  for (const step of steps) {
    const app = apps[step.who];
    for (const { device } of apps) device.time += 100;
    Object.assign(backend, { offline: step.network === 'offline', loseReplies: step.network === 'loseReplies' });
    if (step.kind === 'edit') await edit(app, step.edit);
    if (step.kind === 'undo') await act(app, (project) => project.undo()?.saved);
    if (step.kind === 'sync') await app.round();
    if (step.kind === 'editWhileSyncing') {
      const round = app.round();
      for (let tick = 0; tick < step.ticks; tick++) await null;
      await Promise.all([edit(app, step.edit), round]);
    }
    if (step.kind === 'crash') crashAt(app.device, step);
    if (step.kind === 'skew') app.device.time += step.by;
    if (step.kind === 'backUp') restore = backend.backUp();
    if (step.kind === 'restore') restore();
    if (app?.device.storage.crashed) await relaunch(step.who);
    if (app) expectNoCycle(apps[step.who].project.plan);
  }

  Object.assign(backend, { offline: false, loseReplies: false });
  for (const index of apps.keys()) if (apps[index].device.storage.crashed === false) await relaunch(index);
  for (const app of [...apps, ...apps]) expect(await app.round()).toBe(true);
  const final = await backend.fetchProject(session.token, id, START);
  const facts = applyRecords(NO_FACTS, final.stored);
  for (const index of apps.keys()) {
    expect(apps[index].project.plan.facts).toEqual(facts);
    expectNoCycle(apps[index].project.plan);
    await relaunch(index);
    expect(apps[index].project.plan.facts).toEqual(facts);
    expect(apps[index].workspace.unsent).toBe(0);
    expect(apps[index].sync.notices.state.getState().notices.filter(({ kind }) => kind === 'refused')).toEqual([]);
  }
  await ledger.expectNothingLost(facts);
  await ledger.expectNothingReturned(facts);
  for (const changes of pushed.reverse()) await pushChanges(session.token, id, final, changes);
  expect(await backend.fetchProject(session.token, id, START)).toEqual(final);
}

test('three devices converge through skewed clocks, lost replies, crashes and restores, and lose nothing', async () => {
  await fc.assert(fc.asyncProperty(fc.array(anyStep, { minLength: 20, maxLength: 70, size: 'max' }), simulate), {
    numRuns: Number(process.env.SIMULATIONS ?? 150),
  });
});
