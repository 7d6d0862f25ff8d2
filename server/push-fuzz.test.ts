import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { publicPlan } from '@/core/formats/public-records';
import { applyRecords } from '@/core/merge/facts';
import { SCHEMA } from '@/core/model/schema';
import { groupsOf } from '@/core/model/groups';
import { NO_FACTS, TABLES } from '@/core/model/records';
import { derivePlan } from '@/core/plan/derive';
import { START } from '@/core/sync/protocol';
import { runs } from '@/core/testing/runs';
import { HttpBackend } from '@/store/sync/http-backend';
import { newProject, newTask, signUp } from './testing/client.mjs';
import { onEachDatabase, serverForSuite } from './testing/servers';

/** For a longer hunt, raise this and set SEED. */
const RUNS = runs(40);

/** Few ids, so that changes meet, and links form chains and cycles. */
const id = fc.constantFrom('a', 'b', 'c', 'constructor', '__proto__');
const date = fc.constantFrom('2027-03-01', '2027-03-28', '1900-01-01', '2200-12-31');
const time = fc.constantFrom('2027-03-28T02:30', '2027-10-31T02:30+01:00', '1900-01-01T00:00', '2200-12-31T23:59Z');
const amount = fc.constantFrom(0, 1, 2.5, -3, 100, 1e-9, 9e4, 1e308);

/** Values that get past the rules, by a field's name. A field that none of these names is a switch. */
const LIKELY = [
  [/^(name|text|notes)$/, fc.constantFrom('Roof', "'; --", '\u{1F3D7}', 'a\0b', '\ud800')],
  [/Ids$/, fc.array(id, { maxLength: 3 })],
  [/Id$/, fc.option(id)],
  [/^(start|end|notBefore)$|At$/, fc.oneof(time, date)],
  [/^(from|to)$/, date],
  [/Value$|^(order|percent)$/, amount],
  [/Unit$/, fc.constantFrom('min', 'hour', 'day', 'week')],
  [/Mode$/, fc.constantFrom('elapsed', 'working')],
  [/^status$/, fc.constantFrom('notStarted', 'inProgress', 'onHold', 'complete')],
  [/^follows$/, fc.constantFrom('start', 'end')],
  [/^kind$/, fc.constantFrom('FS', 'SS', 'FF', 'SF')],
  [/^colour$/, fc.constantFrom('#123456', null)],
  [/^timeZone$/, fc.constantFrom('UTC', 'Pacific/Apia', 'Australia/Lord_Howe')],
  [/^workDays$/, fc.subarray([0, 1, 6])],
  [/^work(Start|End)$/, fc.constantFrom('00:00', '09:00', '09:01', '24:00')],
];
const odd = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom('', '\0', '0000-00-00', '9999-12-31T24:00', 2 ** 53, -1e308, { toString: null }, [[]]),
);
const mostly = (likely) => fc.oneof({ arbitrary: likely, weight: 24 }, odd);
const valueOf = (field) => mostly(LIKELY.find(([name]) => name.test(field))?.[1] ?? fc.boolean());

function changeOf(table) {
  const fields = [...Object.keys(groupsOf(table)), 'start', 'end', 'updatedAt'];
  const model = Object.fromEntries(fields.map((field) => [field, valueOf(field)]));
  const few = fc
    .subarray(fields, { maxLength: 3 })
    .chain((names) => fc.record(Object.fromEntries(names.map((name) => [name, model[name]]))));
  return fc.record({
    id: mostly(fc.uuid()),
    path: mostly(id.map((recordId) => (table === 'project' ? table : `${table}/${recordId}`))),
    payload: mostly(fc.oneof(few, few, fc.record(model), fc.record(model, { requiredKeys: [] }))),
    queuedAt: mostly(fc.constantFrom('2027-01-01T00:00:00Z', '2027-01-02T00:00:00Z')),
  });
}

const pushes = fc.array(
  fc.record({
    stored: fc.boolean(),
    changes: fc.array(mostly(fc.oneof(...[...TABLES, 'tasks', 'tasks'].map(changeOf))), {
      minLength: 1,
      maxLength: 12,
      size: 'max',
    }),
  }),
  { minLength: 1, maxLength: 4 },
);

onEachDatabase((kind) => {
  const server = serverForSuite(kind);
  let api;
  beforeAll(async () => void (api = await signUp(server.address)));

  test('no push, public or stored, makes the server fail or the project unreadable', async () => {
    const app = new HttpBackend(server.address);
    const statuses = [];
    async function check(list) {
      const project = randomUUID();
      await api.push(project, newProject(), newTask('a'), newTask('b', { parentId: 'a' }));
      for (const { stored, changes } of list) {
        const reply = stored
          ? await app.pushChanges(api.token, project, START, changes)
          : (await api.push(project, ...changes.map((change) => [change]))).body;
        expect(reply.results ?? reply).toHaveLength(changes.length);
        statuses.push(...reply.results.map(({ status }) => status));
        const { stored: records, version } = await app.fetchProject(api.token, project, START);
        const plan = derivePlan(applyRecords(NO_FACTS, records));
        const [whole, part] = [await api.get(`/projects/${project}`), await api.get(`/projects/${project}?since=1`)];
        expect([whole.status, part.status]).toEqual(Array(2).fill(plan.project.deleted ? 404 : 200));
        // The server answers from a plan that it keeps in memory, which must be the one that its rows give.
        const fromRows = JSON.parse(JSON.stringify(publicPlan(plan, { ownerId: api.user.id, version })));
        if (!plan.project.deleted) expect(whole.body).toMatchObject(fromRows);
      }
    }
    await fc.assert(fc.asyncProperty(pushes, check), { numRuns: RUNS });
    expect((await api.get('/projects')).status).toBe(200);
    // It would prove little if nearly all were refused at the door.
    expect(statuses.filter((status) => status === 200).length).toBeGreaterThan(statuses.length / 10);
  });

  test('nor does a body of any other shape', async () => {
    const stored = { schema: fc.oneof(fc.constant(SCHEMA), odd), since: fc.oneof(fc.nat(3), odd), mark: odd };
    const whole = fc.oneof(odd, fc.record({ changes: fc.oneof(fc.array(odd), odd), ...stored }));
    const cut = fc.tuple(whole, fc.nat(40)).map(([body, length]) => JSON.stringify(body).slice(0, length));
    const project = randomUUID();
    await api.push(project, newProject());
    const check = async (body) =>
      expect((await api.call('PUT', `/projects/${project}/changes`, body)).status).toBeLessThan(500);
    await fc.assert(
      fc.asyncProperty(fc.oneof(whole, cut), async (body) => void (await check(body))),
      { numRuns: 2 * RUNS },
    );
    expect((await api.get(`/projects/${project}`)).body.project).toMatchObject({ name: 'House', version: 1 });
  });
});
