import { randomUUID } from 'node:crypto';
import { afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { change, newProject, newTask, signUp } from '../testing/client.mjs';
import { onEachDatabase, serverForSuite } from '../testing/servers';

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;

const ahead = (ms) => ({ updatedAt: new Date(Date.now() + ms).toISOString() });
const edit = (ms, fields) => change('tasks/roof', { ...fields, ...ahead(ms) });
const pass = (ms) => vi.setSystemTime(Date.now() + ms);
const ordersOf = (items) =>
  items.length < 2
    ? [items]
    : items.flatMap((first) => ordersOf(items.filter((one) => one !== first)).map((rest) => [first, ...rest]));

// The server shares this clock, so all pushes fall into one millisecond unless a test moves it.
beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'], now: Date.UTC(2027, 1, 1) }));
afterEach(() => vi.useRealTimers());

onEachDatabase((kind) => {
  const server = serverForSuite(kind);
  let api;
  beforeAll(async () => {
    vi.useFakeTimers({ toFake: ['Date'], now: Date.UTC(2027, 1, 1) });
    api = await signUp(server.address);
  });

  async function project(created) {
    const id = randomUUID();
    const push = async (...changes) => (await api.push(id, ...changes)).body;
    await push(newProject(created), newTask('roof', created));
    return { push, roof: async () => (await api.get(`/projects/${id}`)).body.tasks[0] };
  }

  test.each([
    ['seconds', undefined, (n) => n * 6000],
    ['weeks', 30 * DAY, (n) => 30 * DAY + n * MINUTE],
  ])('of changes dated %s ahead the later wins, in any order, and replays do nothing', async (_by, createdIn, at) => {
    const changes = [
      edit(at(1), { name: 'One', notes: 'One', flagged: true }),
      edit(at(2), { name: 'Two', notes: 'Two' }),
      { ...edit(at(3), { name: 'Three' }), id: 'any \u0000 text' },
    ];
    for (const order of ordersOf(changes)) {
      for (const pushes of [[order], order]) {
        const { push, roof } = await project(createdIn && ahead(createdIn));
        let version;
        for (const some of pushes) ({ version } = await push(some));
        expect(await roof()).toMatchObject({ name: 'Three', notes: 'Two', flagged: true });
        expect((await push(changes)).version).toBe(version);
      }
    }
  });

  test('a replay leaves a later edit alone, also once its own time has come', async () => {
    const { push, roof } = await project();
    const early = edit(MINUTE, { name: 'Early' });
    await push(early);
    pass(1000);
    const { version } = await push(edit(0, { name: 'Later' }));
    for (const wait of [0, 2 * MINUTE]) {
      pass(wait);
      expect([(await push(early)).version, (await roof()).name]).toEqual([version, 'Later']);
    }
  });

  test('a clock that has jumped days ahead does not shut out one that is a minute fast', async () => {
    const { push, roof } = await project();
    await push(edit(3 * DAY, { name: 'Jumped' }));
    await push(edit(MINUTE, { name: 'Fast' }));
    expect((await roof()).name).toBe('Fast');
  });
});
