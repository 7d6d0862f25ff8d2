import { describe, expect, test } from 'vitest';
import networks from '@/core/testing/network-cases.json';
import { change, newTask } from '../testing/client.mjs';
import { dayOf, publicProjects } from '../testing/public-project';
import { onEachDatabase, serverForSuite } from '../testing/servers';

const edit = (id, payload) => change(`tasks/${id}`, payload);
const whole = ({ updatedAt: _updatedAt, ...task }, changed) => edit(task.id, { ...task, ...changed });
const wait = (fromId, toId, more) => change(`links/${fromId}-${toId}`, { fromId, toId, ...more });

onEachDatabase((kind) => {
  const project = publicProjects(serverForSuite(kind));
  /** A on 1 and 2 March, then B and C for a day each. */
  const chain = (...more) =>
    project(
      newTask('a', { durationValue: 2 }),
      newTask('b', { start: '2027-03-03', parentId: 'a' }),
      newTask('c', { start: '2027-03-04', parentId: 'b' }),
      ...more,
    );

  describe('a parent', () => {
    test('gives each link its edge and gap, and each task its slack', async () => {
      const { tasks } = await chain(newTask('d', { start: '2027-03-02', parentId: 'a' }));
      expect(await tasks()).toMatchObject({
        a: { follows: null, gapValue: null, notBefore: '2027-03-01T09:00:00+01:00', critical: true },
        b: { follows: 'end', gapValue: 0, gapUnit: 'day', gapMode: 'working', notBefore: null, slackMinutes: 0 },
        d: { follows: 'start', gapValue: 1, slackMinutes: 960, critical: false, offsetFromParent: 1440 },
      });
    });

    test.each([
      ['moved alone takes its children', [{ a: { start: '2027-03-08' } }], '03-08 03-10 03-11'],
      ['lengthened alone takes its children', [{ a: { durationValue: 4 } }], '03-01 03-05 03-08'],
      [
        'sent after its children gives the starts as sent',
        [{ c: { start: '2027-03-12' } }, { b: { start: '2027-03-10' } }, { a: { start: '2027-03-08' } }],
        '03-08 03-10 03-12',
      ],
      [
        'sent with a child’s present start leaves that child',
        [{ a: { start: '2027-03-08' } }, { b: { start: '2027-03-03' } }],
        '03-08 03-03 03-04',
      ],
      ['changed moves nothing', [{ c: { parentId: 'a' } }, { b: { follows: 'start' } }], '03-01 03-03 03-04'],
      ['removed moves nothing', [{ b: { parentId: null } }, { a: { durationValue: 4 } }], '03-01 03-03 03-04'],
      ['deleted moves nothing', [{ b: { deleted: true } }, { a: { durationValue: 4 } }], '03-01 03-04'],
      ['with a gap beats a start', [{ b: { start: '2027-06-01', gapValue: 2 } }], '03-01 03-05 03-08'],
      [
        'with the gap of the former one moves the task',
        [{ c: { parentId: 'a', follows: 'end', gapValue: 0 } }],
        '03-01 03-03 03-03',
      ],
      [
        'moved twice in one push takes the later',
        [{ b: { start: '2027-03-10' } }, { b: { start: '2027-03-03' } }],
        '03-01 03-03 03-04',
      ],
      [
        'in another mode keeps its start',
        [{ b: { durationMode: 'elapsed', durationValue: 8, durationUnit: 'hour' } }],
        '03-01 03-03 03-04',
      ],
      [
        'moved takes a child that is completed meanwhile',
        [{ a: { start: '2027-03-08' } }, { b: { percent: 100 } }],
        '03-08 03-10 03-11',
      ],
      [
        'moved takes a child whose mode is changed',
        [{ a: { start: '2027-03-08' } }, { c: { durationMode: 'elapsed' } }],
        '03-08 03-10 03-11',
      ],
    ])('%s', async (_name, edits, expected) => {
      const { push, starts } = await chain();
      const changes = edits.map((one) => edit(...Object.entries(one)[0]));
      const { version } = await push(changes);
      expect(await starts()).toBe(expected);
      expect((await push(changes)).version).toBe(version);
    });

    test('that arrives in a later push leaves its child where it is, and then takes it along', async () => {
      const { push, starts } = await project(newTask('b', { start: '2027-03-04', parentId: 'a', gapValue: 0 }));
      await push(newTask('a'));
      expect(await starts()).toBe('03-01 03-04');
      await push(edit('a', { durationValue: 2 }));
      expect(await starts()).toBe('03-01 03-05');
    });

    test('whose link a cycle has lost stays away when the records are sent back', async () => {
      const { push, tasks } = await chain();
      await push(edit('c', { start: '2027-03-05' }), edit('a', { parentId: 'c' }));
      const read = Object.values(await tasks());
      await push(read.toReversed().map((task) => whole(task)));
      const parents = (list) => list.map(({ parentId }) => parentId);
      expect([parents(read), parents(Object.values(await tasks()))]).toEqual([
        ['c', null, 'b'],
        ['c', null, 'b'],
      ]);
    });

    test('whose link counts again, once its cycle is opened, moves nothing', async () => {
      const { push, starts } = await chain();
      await push(edit('c', { start: '2027-03-05' }), edit('a', { parentId: 'c' }));
      await push(edit('a', { parentId: null, start: '2027-04-05' }));
      expect(await starts()).toBe('04-05 03-03 03-05');
    });

    test('gives the start from which an end is measured', async () => {
      const { push, tryPush, tasks } = await chain();
      await push(edit('b', { end: '2027-03-09' }), edit('a', { durationValue: 3 }));
      expect((await tasks()).b).toMatchObject({ start: '2027-03-04T09:00:00+01:00', durationValue: 4 });
      const { results } = await tryPush(
        edit('b', { end: '2027-03-05', name: 'Short' }),
        edit('a', { durationValue: 9 }),
      );
      expect(results).toMatchObject([{ status: 422, reason: 'end must not be before start.' }, { status: 200 }]);
      expect((await tasks()).b).toMatchObject({ name: 'b', durationValue: 4 });
    });
  });

  describe('a wait', () => {
    async function pushed() {
      const created = await chain();
      await created.push(newTask('x', { durationValue: 4 }), wait('x', 'b'));
      return created;
    }

    test('pushes, and a task that is sent back whole still comes back', async () => {
      const { push, read, tasks, starts } = await pushed();
      expect((await read()).links).toMatchObject([{ fromId: 'x', toId: 'b', kind: 'FS', lagValue: 0, lagUnit: 'day' }]);
      expect(await starts()).toBe('03-01 03-05 03-08 03-01');
      await push(Object.values(await tasks()).map((task) => whole(task, { notes: 'Seen' })));
      await push(edit('x', { durationValue: 1 }));
      expect(await starts()).toBe('03-01 03-03 03-04 03-01');
    });

    test.each(['links/x-b', 'tasks/x'])('leaves the task where it stands when %s is deleted', async (path) => {
      const { push, tasks, read } = await pushed();
      await push(change(path, { deleted: true }));
      expect([dayOf((await tasks()).b.start), (await read()).links]).toEqual(['03-05', []]);
    });

    test('that closes a cycle, or leaves the years, still gives a plan', async () => {
      const { push, read } = await chain();
      await push(wait('c', 'a'), wait('b', 'b'), wait('a', 'c', { lagValue: 1e8, lagUnit: 'week' }));
      expect((await read()).tasks).toHaveLength(3);
    });
  });

  test('a special day moves the plan, and deleting it brings every date back', async () => {
    const { push, tryPush, read, starts } = await chain();
    const closed = { name: 'Closed', from: '2027-03-02', to: '2027-03-03', working: false };
    await push(change('specialDays/closed', closed));
    expect([await starts(), (await read()).specialDays]).toMatchObject(['03-01 03-05 03-08', [closed]]);
    const { results } = await tryPush(change('specialDays/closed', { to: '2027-03-01' }));
    expect(results).toMatchObject([{ status: 422, reason: 'to must not be before from.' }]);
    await push(change('specialDays/closed', { deleted: true }));
    expect(await starts()).toBe('03-01 03-03 03-04');
  });

  test('new hours take tasks to the new opening, but for those whose start is sent too', async () => {
    const { push, starts } = await chain(newTask('x'));
    await push(change('project', { workStart: '08:00', workEnd: '16:00' }), edit('x', { start: '2027-03-01T09:00' }));
    expect(await starts()).toBe('03-01T08:00 03-03T08:00 03-04T08:00 03-01');
  });

  test('a completed task stays behind a longer parent, and goes along with a moved one', async () => {
    const { push, starts } = await chain();
    await push(edit('b', { percent: 100 }));
    await push(edit('a', { durationValue: 5 }));
    expect(await starts()).toBe('03-01 03-03 03-04');
    await push(edit('a', { start: '2027-03-08' }));
    await push(edit('b', { status: 'inProgress' }));
    expect(await starts()).toBe('03-08 03-10 03-11');
  });

  test('a task that comes complete stands at its start, whatever it waits for', async () => {
    const { starts } = await chain(newTask('d', { start: '2027-03-02', status: 'complete' }), wait('c', 'd'));
    expect(await starts()).toBe('03-01 03-03 03-04 03-02');
  });

  test('a task that is sent back as a milestone keeps its start', async () => {
    const { push, tasks, starts } = await project(newTask('a', { start: '2027-03-01T17:00' }));
    await push(whole((await tasks()).a, { milestone: true }));
    expect(await starts()).toBe('03-02');
  });

  test('a milestone at an opening stays at one when its gap changes, and is at the close without a gap', async () => {
    const { push, tasks } = await chain(newTask('m', { start: '2027-03-04', parentId: 'a', milestone: true }));
    const startWith = async (gapValue) => (await push(edit('m', { gapValue }))) && dayOf((await tasks()).m.start);
    expect([await startWith(2), await startWith(0)]).toEqual(['03-05', '03-02T17:00']);
  });

  test('status and percent from two senders both count, and the changed one leads in a whole record', async () => {
    const { push, tasks } = await chain();
    const [earlier, later] = [edit('a', { percent: 60 }), edit('a', { status: 'onHold' })];
    await push(later);
    await push(earlier);
    const { a, b, c } = await tasks();
    await push(whole(b, { percent: 30 }), whole(c, { status: 'complete' }));
    expect([a, ...Object.values(await tasks()).slice(1)].map(({ status, percent }) => `${status} ${percent}`)).toEqual([
      'onHold 60',
      'inProgress 30',
      'complete 100',
    ]);
  });

  test('a pull since a version has every task that moved, and no other', async () => {
    const { push, read } = await chain(newTask('x'));
    const ids = async (version) => (await read(`?since=${version}`)).tasks.map(({ id }) => id).join('');
    await push(edit('a', { durationValue: 3 }));
    await push(edit('a', { name: 'Walls' }));
    expect([await ids(1), await ids(2)]).toEqual(['abc', 'a']);
    await push(wait('x', 'b', { lagValue: 9 }));
    expect(await ids(3)).toBe('bc');
    await push(change('specialDays/closed', { name: 'Closed', from: '2027-03-01', to: '2027-03-01' }));
    expect(await ids(4)).toBe('abcx');
  });

  test('a real plan has its dates, its slack and its what-if finishes', async () => {
    const [{ daysOff, tasks: rows, whatIf }] = networks;
    const { push, tasks } = await project(
      ...daysOff.map((range, n) => change(`specialDays/${n}`, range)),
      ...rows.flatMap(({ name, hours, notBefore, links }) => [
        newTask(name, { start: notBefore, durationValue: hours, durationUnit: 'hour', milestone: hours === 0 }),
        ...links.map(({ after, kind, lagHours }) => wait(after, name, { kind, lagValue: lagHours, lagUnit: 'hour' })),
      ]),
    );
    const found = await tasks();
    for (const { name, start = '', slackHours } of rows) {
      expect(found[name]).toMatchObject({ start: expect.stringContaining(start), slackMinutes: slackHours * 60 });
    }
    for (const { task, hours, finish } of whatIf.slice(0, 5)) {
      await push(edit(task, { durationValue: hours }));
      const ends = Object.values(await tasks()).map(({ end }) => end.slice(0, 16));
      expect(ends.sort().at(-1)).toBe(finish);
      await push(edit(task, { durationValue: found[task].durationValue }));
    }
  });
});
