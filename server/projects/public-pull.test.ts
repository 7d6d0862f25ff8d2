import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TABLES } from '@/core/model/records';
import { runs } from '@/core/testing/runs';
import { change, newTask } from '../testing/client.mjs';
import { publicProjects } from '../testing/public-project';
import { onEachDatabase, serverForSuite } from '../testing/servers';

const todo = (id, taskId, done = false) => change(`todos/${id}`, { taskId, text: id, done });
const agreed = (id) => change(`agreedPlans/${id}`, { taskIds: ['a'], starts: ['2027-03-01'], ends: ['2027-03-02'] });

/** The task "late" is named by other records before it comes. */
const anyTask = fc.constantFrom('a', 'b', 'c', 'late');
const anyPath = fc.constantFrom(...'tasks/a tasks/b todos/1 links/1 phases/1 resources/1 agreedPlans/2'.split(' '));
const anyTaskPath = anyTask.map((id) => `tasks/${id}`);
const anyTodoPath = fc.constantFrom('todos/1', 'todos/2', 'todos/3');
const anyChange = fc.oneof(
  { weight: 4, arbitrary: fc.tuple(anyPath, fc.record({ deleted: fc.boolean() })) },
  fc.tuple(anyTodoPath, fc.record({ taskId: anyTask })),
  fc.tuple(anyTodoPath, fc.record({ done: fc.boolean() })),
  fc.tuple(anyTaskPath, fc.record({ parentId: fc.option(anyTask) })),
  fc.tuple(anyTaskPath, fc.record({ durationValue: fc.nat(5) })),
  fc.tuple(anyTaskPath, fc.record({ status: fc.constantFrom('complete', 'inProgress') })),
  fc.tuple(fc.constantFrom('links/1', 'links/2'), fc.record({ fromId: anyTask, toId: anyTask })),
  fc.constant(['tasks/late', { name: 'Late', start: '2027-03-08' }]),
  fc.constant(['project', { timeZone: 'Asia/Tokyo' }]),
);

const recordsIn = (reply) =>
  TABLES.slice(1).flatMap((table) =>
    reply[table].map((record) => JSON.stringify({ table, ...record, slackMinutes: null, critical: null })),
  );

onEachDatabase((kind) => {
  const project = publicProjects(serverForSuite(kind));

  test('a pull since a version has what was written since, and names what was deleted', async () => {
    const { push, read } = await project(newTask('roof'), newTask('walls'), newTask('door'));
    await push(change('tasks/walls', { durationValue: 2 }), change('tasks/door', { deleted: true }));
    expect(await read('?since=1')).toMatchObject({
      tasks: [{ id: 'walls', end: '2027-03-02T17:00:00+01:00' }],
      tombstones: [{ path: 'tasks/door', deleted: true }],
      version: 2,
    });
    expect((await read('?since=2')).tasks).toEqual([]);
    expect((await read('?since=7')).tasks).toHaveLength(2);
  });

  test('it has the task that a to-do has left, and no other', async () => {
    const { push, read } = await project(
      newTask('a'),
      newTask('b'),
      newTask('c'),
      todo('1', 'a'),
      todo('2', 'a', true),
    );
    await push(change('tasks/a', { status: 'onHold' }), todo('3', 'a'));
    await push(change('todos/1', { taskId: 'b' }));
    expect((await read('?since=2')).tasks).toMatchObject([{ id: 'a', percent: 50 }, { id: 'b' }]);
  });

  test('it has every record that reads differently, slack aside', async () => {
    async function check(changes) {
      const { tryPush, read } = await project(
        change('phases/1', { name: 'Build' }),
        change('resources/1', { name: 'Ana' }),
        newTask('a'),
        newTask('b', { start: '2027-03-02', parentId: 'a' }),
        newTask('c', { phaseId: '1', resourceIds: ['1'] }),
        change('links/1', { fromId: 'b', toId: 'c' }),
        ...[todo('1', 'b'), todo('2', 'b', true), todo('3', 'late'), agreed('1'), agreed('2')],
      );
      let before = await read();
      for (const [path, payload] of changes) {
        await tryPush(change(path, payload));
        const [now, since] = [await read(), await read(`?since=${before.version}`)];
        const known = [...recordsIn(before), ...recordsIn(since)];
        expect(recordsIn(now).filter((record) => !known.includes(record))).toEqual([]);
        before = now;
      }
    }
    await fc.assert(fc.asyncProperty(fc.array(anyChange, { maxLength: 12, size: 'max' }), check), {
      numRuns: runs(40),
    });
  });
});
