import { expect, test } from 'vitest';
import { SCHEMA } from '@/core/model/schema';
import { SYNC_LIMITS } from '@/core/sync/protocol';
import { change, clientFor, newProject, newTask, signUp } from '../testing/client.mjs';
import { publicProjects } from '../testing/public-project';
import { onEachDatabase, serverForSuite } from '../testing/servers';

onEachDatabase((kind) => {
  const server = serverForSuite(kind);
  const project = publicProjects(server);
  const todo = (id, payload) => change(`todos/${id}`, { taskId: 'roof', text: id, ...payload });

  test('records come back with their derived fields', async () => {
    const { api, id, read, first } = await project(
      change('phases/build', { name: 'Build' }),
      change('resources/ana', { name: 'Ana', colour: '#FF0000' }),
      newTask('roof', { start: '2027-03-26T14:00:00.000Z', durationValue: 4, durationUnit: 'hour', end: '2030-01-01' }),
      newTask('walls', { start: '2027-03-29', parentId: 'roof', phaseId: 'build', resourceIds: ['ana', 'gone'] }),
      todo('a', { done: true }),
      todo('b'),
    );
    const whole = await read();
    expect(whole.project).toMatchObject({ id, ownerId: api.user.id, version: 1, workStart: '09:00', deleted: false });
    expect(whole.tasks).toMatchObject([
      { start: '2027-03-26T15:00:00+01:00', end: '2027-03-29T11:00:00+02:00', percent: 50, percentSource: 'todos' },
      { offsetFromParent: 66 * 60, phaseId: 'build', resourceIds: ['ana'], projectId: id },
    ]);
    const { project: record, phases, resources, tasks, todos } = whole;
    expect(first.records).toMatchObject([record, ...phases, ...resources, ...tasks, ...todos]);
    expect((await api.get('/projects')).body.projects).toContainEqual(expect.objectContaining(record));
  });

  test('a record that is sent back whole changes only what was edited in it', async () => {
    const { push, task } = await project(newTask('roof', { percent: 20 }));
    const { updatedAt: _updatedAt, ...before } = await task('roof');
    await push(change('tasks/roof', { ...before, name: 'Tiles' }));
    expect(await task('roof')).toMatchObject({ ...before, name: 'Tiles' });
  });

  test('a losing change is answered with the record that won', async () => {
    const { push } = await project(newTask('roof', { updatedAt: '2030-01-01T00:00:00Z' }));
    const reply = await push(change('tasks/roof', { name: 'Stale' }));
    expect(reply).toMatchObject({ results: [{ status: 200 }], records: [{ path: 'tasks/roof', name: 'roof' }] });
    expect(reply.version).toBe(1);
  });

  test('ticking items moves the task along, whose percent cannot be set', async () => {
    const { push, task } = await project(newTask('roof'), todo('a'), todo('b'));
    await push(change('tasks/roof', { percent: 100 }));
    expect(await task('roof')).toMatchObject({ percent: 0, status: 'notStarted' });
    const { records } = await push(change('todos/a', { done: true }));
    expect(records[0]).toMatchObject({ id: 'roof', percent: 50, status: 'inProgress' });
    await push(change('todos/b', { done: true }));
    expect(await task('roof')).toMatchObject({ percent: 100, status: 'complete' });
  });

  test('a whole task without a parent or a phase has none, and a part of one keeps them', async () => {
    const links = { parentId: 'walls', phaseId: 'build' };
    const { push, task } = await project(
      change('phases/build', { name: 'Build' }),
      newTask('roof', links),
      newTask('walls'),
    );
    await push(change('tasks/roof', { name: 'Tiles' }));
    const { parentId, phaseId, updatedAt: _updatedAt, ...rest } = await task('roof');
    expect({ parentId, phaseId }).toEqual(links);
    await push(change('tasks/roof', rest));
    expect(await task('roof')).toMatchObject({ parentId: null, phaseId: null });
  });

  test.each([
    ['complete', false, 'inProgress'],
    ['notStarted', true, 'inProgress'],
    ['notStarted', false, 'notStarted'],
    ['onHold', true, 'onHold'],
  ])('a %s task that gets items, the first with done %s, is %s', async (status, done, expected) => {
    const items = [todo('a', { done }), todo('b')];
    const later = await project(newTask('roof', { status }));
    await later.push(items);
    const together = await project(newTask('roof', { status }), ...items);
    expect([(await later.task('roof')).status, (await together.task('roof')).status]).toEqual([expected, status]);
  });

  test('deleting the last item keeps the percent, and unlocks it at once', async () => {
    const { push, task } = await project(newTask('roof'), todo('a', { done: true }));
    await push(change('todos/a', { deleted: true }));
    expect(await task('roof')).toMatchObject({ percent: 100, status: 'complete', percentSource: 'manual' });
    await push(todo('b'));
    await push(change('todos/b', { deleted: true }), change('tasks/roof', { percent: 30 }));
    expect(await task('roof')).toMatchObject({ percent: 30, status: 'inProgress' });
  });

  test('a task that would end after the last year is refused', async () => {
    const { tryPush } = await project();
    const { results } = await tryPush(newTask('roof', { durationValue: 20_000, durationUnit: 'week' }));
    expect(results[0]).toMatchObject({ status: 422, reason: 'end must stay within the years 1900 to 2200.' });
  });

  test('a resource that is named twice is assigned once', async () => {
    const ana = change('resources/ana', { name: 'Ana' });
    const { task } = await project(ana, newTask('roof', { resourceIds: ['ana', 'ana'] }));
    expect((await task('roof')).resourceIds).toEqual(['ana']);
  });

  test('a start is read in the zone that the same push has set', async () => {
    const { task } = await project(
      newTask('first'),
      change('project', { timeZone: 'Asia/Tokyo' }),
      newTask('second', { start: '2027-03-02T01:00Z' }),
    );
    expect((await task('first')).start).toBe('2027-03-01T09:00:00+09:00');
    expect((await task('second')).start).toBe('2027-03-02T10:00:00+09:00');
  });

  test('no reply shows a cycle', async () => {
    const { push, read } = await project(...['a', 'b', 'c'].map((id) => newTask(id)));
    await push(...['ab', 'bc', 'ca'].map(([id, parentId]) => change(`tasks/${id}`, { parentId })));
    expect((await read()).tasks.map((task) => task.parentId)).toEqual([null, 'c', 'a']);
    expect((await push(change('tasks/a', { flagged: true }))).records).toMatchObject([{ parentId: null }]);
  });

  test('a deleted project is gone from the list and from its address', async () => {
    const { api, id } = await project(change('project', { deleted: true }));
    expect((await api.get('/projects')).body.projects.map((listed) => listed.id)).not.toContain(id);
    expect((await api.get(`/projects/${id}`)).status).toBe(404);
  });

  test('a project that is refused leaves nothing behind', async () => {
    const api = await signUp(server.address);
    const reply = await api.push('refused', newProject({ timeZone: 'Mars/Olympus' }), newTask('roof'));
    expect(reply.body.results).toMatchObject([
      { status: 422, reason: 'timeZone must be an IANA time zone.' },
      { status: 409 },
    ]);
    const other = await signUp(server.address);
    expect((await other.push('refused', newProject())).body.version).toBe(1);
  });

  test('every route checks the session and the owner', async () => {
    const { id } = await project(newTask('roof'));
    const calls = (client) => [
      ...['', '?since=1', `?form=stored&schema=${SCHEMA}`].map((query) => client.get(`/projects/${id}${query}`)),
      client.push(id, newProject({ name: 'Mine' })),
    ];
    const nobody = clientFor(server.address, 'no-such-token');
    const refused = await Promise.all([
      ...calls(nobody),
      nobody.get('/projects'),
      clientFor(server.address).get('/me'),
    ]);
    expect(new Set(refused.map(({ status }) => status))).toEqual(new Set([401]));
    const hidden = await Promise.all(calls(await signUp(server.address)));
    expect(new Set(hidden.map(({ status }) => status))).toEqual(new Set([404]));
  });

  test('items of the wrong type are refused with their cause, and nothing is stored', async () => {
    const { tryPush } = await project(newTask('roof'));
    const edit = (payload) => change('tasks/roof', payload);
    const reply = await tryPush(
      null,
      { ...edit({}), payload: 'text' },
      edit({ updatedAt: 'yesterday' }),
      edit({ percent: null }),
      edit({ flagged: 'true' }),
      edit({ name: 'x'.repeat(201) }),
      edit({ start: 12 }),
      edit({ end: '2020-01-01' }),
      change('tasks/a/b', {}),
    );
    expect(reply.results.map(({ status, reason }) => `${status} ${reason.split(' ')[0]}`)).toEqual(
      ['id', 'payload', 'updatedAt', 'percent', 'flagged', 'name', 'start', 'end', 'path'].map((word) => `422 ${word}`),
    );
    expect(reply.version).toBe(1);
  });

  test('an id that is a list fails only its own item', async () => {
    const { api, id } = await project();
    const deep = '['.repeat(20) + ']'.repeat(20);
    const body = `{"changes": [{"id": ${deep}}, ${JSON.stringify(newTask('roof'))}]}`;
    const reply = await api.call('PUT', `/projects/${id}/changes`, body);
    expect(reply.body.results).toMatchObject([{ id: null, status: 422 }, { status: 200 }]);
  });

  test.each([
    ['malformed JSON', '{"changes": [', 400, /JSON/],
    ['no object', 'null', 400, /object/],
    ['no list', { changes: {} }, 400, /changes/],
    ['too many changes', { changes: Array(SYNC_LIMITS.changesPerPush + 1).fill(0) }, 413, /25000/],
    ['too large a body', { changes: ['x'.repeat(SYNC_LIMITS.bodyBytes)] }, 413, /16777216/],
  ])('a push with %s is refused as a whole', async (_name, body, status, message) => {
    const api = await signUp(server.address);
    const reply = await api.call('PUT', '/projects/any/changes', body);
    expect(reply).toMatchObject({ status, body: { message: expect.stringMatching(message) } });
    if (status === 413) expect(reply.headers.get('connection')).toBe('keep-alive');
  });

  test.each([
    ['/projects/any?since=soon', 400],
    ['/projects/%00', 404],
    ['/projects/%E0', 400],
    ['/projects/any/thing', 404],
    ['/nothing', 404],
  ])('%s is refused', async (path, status) => {
    const api = await signUp(server.address);
    expect(await api.get(path)).toMatchObject({ status, body: { message: expect.any(String) } });
  });
});
