import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { START } from '@/core/sync/protocol';
import { HttpBackend } from '@/store/sync/http-backend';
import { StandIn } from '@/store/testing/stand-in';
import { change, newProject, newTask, PASSWORD } from './testing/client.mjs';
import { onEachDatabase, serverForSuite } from './testing/servers';

const at = (seconds) => new Date(Date.UTC(2026, 5, 1, 0, 0, seconds)).toISOString();

/** What the app relies on, whichever backend it talks to. */
function contract(connect) {
  let backend, token, stranger;
  beforeAll(async () => {
    backend = connect();
    const signUp = async (email) => (await backend.signUp({ email, password: PASSWORD, displayName: 'Ana' })).token;
    [token, stranger] = await Promise.all([signUp('Ana@example.com'), signUp('ben@example.com')]);
  });

  async function project(...changes) {
    const id = randomUUID();
    const push = (since, ...more) => backend.pushChanges(token, id, since, more);
    const pull = (since = START) => backend.fetchProject(token, id, since);
    return { id, push, pull, first: await push(START, newProject(), newTask('roof'), ...changes) };
  }
  const statuses = (reply) => reply.results.map((result) => result.status);

  test('signs in with the address in any letter case, and refuses a wrong password or a second account', async () => {
    const { user } = await backend.signIn({ email: 'ANA@Example.com', password: PASSWORD });
    expect(user).toMatchObject({ displayName: 'Ana', locale: 'en', localeChosen: false });
    const wrong = { email: 'ana@example.com', password: 'another password', displayName: '' };
    await expect(backend.signIn(wrong)).rejects.toMatchObject({ status: 401, code: 'wrongCredentials' });
    await expect(backend.signUp(wrong)).rejects.toMatchObject({ status: 409, code: 'emailTaken' });
  });

  test('keeps the language, and ends only the session that signs out', async () => {
    const other = (await backend.signIn({ email: 'ben@example.com', password: PASSWORD })).token;
    await backend.saveLocale(other, 'de');
    await backend.signOut(other);
    await expect(backend.fetchProjects(other, START)).rejects.toMatchObject({ status: 401 });
    expect(await backend.fetchUser(stranger)).toMatchObject({ locale: 'de', localeChosen: true });
  });

  test('a first push creates the project, which only its owner can list, read or change', async () => {
    const { id, first } = await project();
    expect(statuses(first)).toEqual([200, 200]);
    expect((await backend.fetchProjects(token, START)).heads).toContainEqual({ id, version: 1, mark: first.mark });
    expect((await backend.fetchProjects(stranger, START)).heads).toEqual([]);
    const notFound = { status: 404, code: 'notFound' };
    await expect(backend.fetchProject(stranger, id, START)).rejects.toMatchObject(notFound);
    await expect(backend.pushChanges(stranger, id, START, [newProject()])).rejects.toMatchObject(notFound);
    await expect(backend.pushChanges(token, 'other', START, [newTask('a')])).rejects.toMatchObject(notFound);
  });

  test('the later change wins its field in either order, and the reply has the winner', async () => {
    const later = change('tasks/roof', { name: 'Later', updatedAt: at(2) });
    const earlier = change('tasks/roof', { name: 'Earlier', flagged: true, updatedAt: at(1) });
    for (const [one, two] of [
      [later, earlier],
      [earlier, later],
    ]) {
      const { push, first } = await project(one);
      expect((await push(first, two)).stored.tasks).toMatchObject([{ name: 'Later', flagged: true }]);
    }
  });

  test('a replay changes nothing, and a pull carries only what is new', async () => {
    const { push, pull, first } = await project(newTask('walls'));
    const edit = change('tasks/walls', { percent: 30 });
    const second = await push(first, edit);
    expect(await push(second, edit)).toMatchObject({ version: 2, mark: second.mark, results: [{ status: 200 }] });
    expect((await pull(first)).stored).toEqual({ tasks: [expect.objectContaining({ id: 'walls', percent: 30 })] });
    expect((await pull(second)).stored).toEqual({});
  });

  test('a bad item is refused on its own', async () => {
    const { push, first } = await project();
    const reply = await push(
      first,
      change('tasks/roof', { percent: 140, name: 'Lost' }),
      change('tasks/unknown', { percent: 5 }),
      change('people/ana', { name: 'Ana' }),
      change('project', { workEnd: '08:00' }),
      change('tasks/roof', { notes: 'Kept' }),
    );
    expect(statuses(reply)).toEqual([422, 409, 422, 422, 200]);
    expect(reply.stored).toEqual({ tasks: [expect.objectContaining({ name: 'roof', notes: 'Kept' })] });
  });

  test('an edit is kept on a tombstone, and revives neither a task nor a project', async () => {
    const { id, push, pull, first } = await project(change('tasks/roof', { deleted: true }));
    await push(first, change('project', { deleted: true }), change('tasks/roof', { name: 'Edited' }));
    expect((await pull()).stored.tasks).toMatchObject([{ name: 'Edited', deleted: true }]);
    const { heads } = await backend.fetchProjects(token, START);
    expect(heads.find((head) => head.id === id).deleted).toMatchObject({ name: 'House', erased: false });
  });

  test('a to-do cannot move into a task that was deleted for good', async () => {
    const todo = change('todos/nails', { taskId: 'roof', text: 'Nails' });
    const { push, pull, first } = await project(todo, newTask('walls'), change('tasks/walls', { erased: true }));
    const moves = ['walls', ''].map((taskId) => change('todos/nails', { taskId }));
    expect(statuses(await push(first, ...moves))).toEqual([409, 422]);
    expect((await pull()).stored.todos).toMatchObject([{ taskId: 'roof', text: 'Nails' }]);
  });

  test('a listing carries only the projects that were written since its cursor', async () => {
    const [one] = [await project(), await project()];
    const all = await backend.fetchProjects(token, START);
    expect(await backend.fetchProjects(token, all)).toMatchObject({ mark: all.mark, heads: [], rewound: false });
    const { mark } = await one.push(one.first, change('tasks/roof', { flagged: true }));
    expect((await backend.fetchProjects(token, all)).heads).toEqual([{ id: one.id, version: 2, mark }]);
    const afterRestore = await backend.fetchProjects(token, { version: all.version, mark: 'lost' });
    expect([afterRestore.rewound, afterRestore.heads.length]).toEqual([true, all.heads.length]);
  });

  test('a listing misses no write to projects that are written at once', async () => {
    const projects = await Promise.all(Array.from({ length: 8 }, () => project()));
    const versions = new Map();
    let cursor = START;
    async function list() {
      cursor = await backend.fetchProjects(token, cursor);
      for (const { id, version } of cursor.heads) versions.set(id, version);
    }
    const pushes = Promise.all(projects.map(({ push, first }) => push(first, newTask('walls'))));
    for (let n = 0; n < 8; n++) await list();
    await pushes.then(list);
    expect(projects.map(({ id }) => versions.get(id))).toEqual(Array(8).fill(2));
  });

  test('a stamp in the future counts as now, also when it is sent again', async () => {
    const { push, first } = await project();
    const early = change('tasks/roof', { name: 'Early', updatedAt: '2100-01-01T00:00:00Z' });
    const second = await push(first, early);
    expect(second.stored.tasks[0].updatedAt).toBeLessThanOrEqual(Date.now());
    expect((await push(second, early)).version).toBe(second.version);
    const later = change('tasks/roof', { name: 'Later', updatedAt: new Date(Date.now() + 1).toISOString() });
    expect((await push(second, later)).stored.tasks).toMatchObject([{ name: 'Later' }]);
  });

  test('a pull says what the author of a deletion or of new notes had seen', async () => {
    const { push, pull, first } = await project();
    const both = { ...change('tasks/roof', { notes: 'Mine', deleted: true }), seen: 1 };
    await push(first, both, { ...newTask('walls', { notes: 'New' }), seen: 1 });
    const overwrite = { changeId: both.id, path: 'tasks/roof', seen: 1 };
    expect((await pull(first)).overwrites).toEqual(['deleted', 'notes'].map((field) => ({ ...overwrite, field })));
  });

  test('a cursor from another history gets everything, and its push is not applied', async () => {
    const { push, first } = await project();
    for (const since of [
      { version: 1, mark: 'lost' },
      { version: 9, mark: first.mark },
    ]) {
      const reply = await push(since, change('tasks/roof', { name: 'Early' }));
      expect(reply).toMatchObject({ rewound: true, version: 1, results: [], stored: first.stored });
    }
  });

  test('two devices that together pass the task limit lose no task', async () => {
    const { push, pull, first } = await project();
    const tasks = (device) => Array.from({ length: 1100 }, (_, n) => newTask(`${device}-${n}`));
    await Promise.all([push(first, ...tasks('a')), push(first, ...tasks('b'))]);
    expect((await pull()).stored.tasks).toHaveLength(2201);
  });

  test('pushes at once each get a version of their own', async () => {
    const { push, pull, first } = await project();
    const replies = await Promise.all(Array.from({ length: 20 }, (_, n) => push(first, newTask(`t${n}`))));
    expect(new Set(replies.map((reply) => reply.version)).size).toBe(20);
    expect((await pull(first)).stored.tasks).toHaveLength(20);
  });

  test('text and ids stay as they are', async () => {
    const notes = `'); drop table records; -- \u0000 \ud83c \\u0000 <b>🏠</b> $1 ?`;
    const { pull } = await project(newTask('__proto__', { notes }));
    expect((await pull()).stored.tasks.find((task) => task.id === '__proto__').notes).toBe(notes);
  });
}

describe('on the stand-in', () => contract(() => new StandIn()));

onEachDatabase((kind) => {
  const server = serverForSuite(kind);
  contract(() => new HttpBackend(server.address));
});
