import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { applyChanges } from '../merge/facts';
import { stampChanges } from '../merge/stamps';
import { chainToFinish, driverOf, followersOf, gapOf, waitsOf } from '../plan/dependencies';
import { derivePlan } from '../plan/derive';
import { placementAt } from '../plan/gap';
import { isCritical, slackOf } from '../plan/slack';
import { anyPlan } from '../testing/arbitraries';
import { after, at, datesOf, days, edited, hours, planWith, specialDay, task, testContext } from '../testing/plans';
import { dayOf } from '../time/wall';
import { addAfter } from './add-after';
import { addTasks } from './add-tasks';
import { batchEdit } from './batch';
import { deleteAndCloseUp, deleteTasks } from './delete-tasks';
import { linkTasks, RIGHT_AFTER } from './links';
import { planAfter } from './preview';
import { saveSettings } from './project';
import { saveTask } from './save-task';
import { addWait, newWait, waitItems } from './waits';

const morning = (date) => `2027-${date} 09:00`;
const on = (date) => at(morning(date));
const startOf = (plan, id) => datesOf(plan, id)[0].replace('2027-', '').replace(' 09:00', '');
const starts = (plan) => plan.tasks.map(({ id }) => `${id} ${startOf(plan, id)}`).join(', ');
const A = (date, length) => ({ name: 'A', start: morning(date), duration: days(length) });
const B = (date, more) => ({ name: 'B', start: morning(date), parentId: 'A', ...more });
const chain = (...names) => planWith(names.map((name, n) => ({ name, parentId: names[n - 1] })));
const withDays = (plan, ...list) =>
  after(plan, saveSettings(plan, { specialDays: { from: plan.specialDays, to: list.map(specialDay) } }));

/** The plan after edits that devices made offline, in this order. It must not matter which of them syncs first. */
function merged(plan, ...outcomes) {
  const lists = outcomes.map(({ changes }, n) => stampChanges(plan.facts, changes, `device-${n}`, 1000 * (n + 1)));
  const facts = applyChanges(plan.facts, lists.flat());
  expect(applyChanges(plan.facts, lists.reverse().flat())).toEqual(facts);
  return derivePlan(facts, plan);
}

describe('a child', () => {
  test.each([
    ['moves with its parent', [A('03-03', 1), B('03-05')], { start: on('03-08') }, '03-10'],
    ['follows a longer parent', [A('03-01', 2), B('03-03')], { duration: days(4) }, '03-05'],
    ['follows both in one save', [A('03-01', 2), B('03-03')], { start: on('03-02'), duration: days(4) }, '03-08'],
    [
      'stays if the end does',
      [A('03-01', 2), B('03-03')],
      { start: on('02-26'), end: at('2027-03-02 17:00') },
      '03-03',
    ],
    ['that follows the start stays', [A('03-01', 5), B('03-02')], { duration: days(10) }, '03-02'],
  ])('%s', (_name, tasks, patch, start) => {
    const plan = planWith(tasks);
    const outcome = saveTask(plan, 'A', patch);
    expect([startOf(after(plan, outcome), 'B'), outcome.changes.length]).toEqual([start, 1]);
  });

  test('goes round a day off, and comes back', () => {
    const closed = withDays(planWith([A('03-01', 5), B('03-08')]), { from: '2027-03-05' });
    expect([startOf(closed, 'B'), startOf(withDays(closed), 'B')]).toEqual(['03-09', '03-08']);
  });

  test('starts at the opening after an elapsed parent', () => {
    const cure = { name: 'A', start: '2027-03-01 08:00', duration: days(7), durationMode: 'elapsed' };
    const plan = planWith([cure, { name: 'B', parentId: 'A', ...RIGHT_AFTER }]);
    expect([datesOf(plan, 'A')[1], datesOf(plan, 'B')[0]]).toEqual(['2027-03-08 08:00', '2027-03-08 09:00']);
  });

  test('takes its edge by where it stands, and changing the edge moves nothing', () => {
    const plan = planWith([A('03-01', 2), B('03-05'), { name: 'C', start: morning('03-02'), parentId: 'A' }]);
    expect(plan.tasks.map((shown) => gapOf(plan, shown))).toEqual([
      null,
      { follows: 'end', value: 2, unit: 'day', mode: 'working' },
      { follows: 'start', value: 1, unit: 'day', mode: 'working' },
    ]);
    const turned = edited(plan, 'C', { follows: 'end' });
    expect([startOf(turned, 'C'), gapOf(turned, task(turned, 'C')).value]).toEqual(['03-02', -1]);
  });

  test('keeps its start in the other mode, with the gap measured again', () => {
    const plan = edited(planWith([A('03-01', 5), B('03-08')]), 'B', { durationMode: 'elapsed' });
    expect([startOf(plan, 'B'), gapOf(plan, task(plan, 'B'))]).toMatchObject(['03-08', { value: 64, mode: 'elapsed' }]);
  });

  test('that is new starts right after its parent, and a milestone at the close', () => {
    const plan = planWith([A('03-01', 5), { name: 'Z', start: morning('06-01') }]);
    const added = [
      { id: 'B', name: 'B', parentId: 'A' },
      { id: 'M', name: 'M', parentId: 'B', milestone: true },
    ];
    expect(starts(after(plan, addTasks(plan, added, testContext())))).toBe('A 03-01, Z 06-01, B 03-08, M 03-08 17:00');
  });

  test('that is a milestone never stands before the end that it follows', () => {
    const cure = { ...A('03-01', 6), durationMode: 'elapsed' };
    expect(startOf(planWith([cure, { name: 'M', milestone: true, parentId: 'A', ...RIGHT_AFTER }]), 'M')).toBe('03-08');
    expect(
      startOf(planWith([cure, B('03-05', { start: '2027-03-05 17:00', milestone: true, follows: 'end' })]), 'B'),
    ).toBe('03-05 17:00');
  });
});

describe('a wait', () => {
  const plan = planWith([A('03-01', 2), { ...A('03-01', 4), name: 'X' }, B('03-03', { waits: ['X'] })]);

  test('only pushes', () => {
    expect([3, 5].map((length) => startOf(edited(plan, 'A', { duration: days(length) }), 'B'))).toEqual([
      '03-05',
      '03-08',
    ]);
  });

  test('lets the task come back, also after a new name and length', () => {
    const renamed = edited(plan, 'B', { name: 'Roof', duration: days(2) });
    expect(startOf(edited(renamed, 'X', { duration: days(1) }), 'B')).toBe('03-03');
  });

  test('does not, once an end has been set', () => {
    const ended = edited(plan, 'B', { end: at('2027-03-09 17:00') });
    expect(datesOf(edited(ended, 'X', { duration: days(1) }), 'B')).toEqual([morning('03-05'), '2027-03-09 17:00']);
  });

  test('stops a move, and is named', () => {
    const later = edited(plan, 'B', { start: on('03-10') });
    const outcome = saveTask(later, 'B', { start: on('03-01') });
    expect([startOf(after(later, outcome), 'B'), outcome.stoppedAt[0].id]).toEqual(['03-05', 'X']);
  });

  test('leaves the task where it stands when it is removed, or its source deleted', () => {
    const removed = edited(plan, 'B', { waits: { from: waitItems(plan, 'B'), to: [] } });
    expect([startOf(removed, 'B'), startOf(after(plan, deleteTasks(plan, ['X'], 'unlink')), 'B')]).toEqual([
      '03-05',
      '03-05',
    ]);
  });

  test('is said to set the start, and its task to follow', () => {
    expect(driverOf(plan, task(plan, 'B')).task.id).toBe('X');
    const longer = edited(plan, 'A', { duration: days(5) });
    expect(driverOf(longer, task(longer, 'B'))).toEqual({ task: task(longer, 'A') });
    expect(followersOf(plan, 'X').map((follower) => follower.task.id)).toEqual(['B']);
  });

  test.each([
    ['SS', 1, '03-02'],
    ['FF', 0, '03-04'],
    ['SF', 3, '03-03'],
    ['FS', -1, '03-04'],
  ])('of kind %s with a lag of %i days', (kind, lagValue, start) => {
    const waits = [{ fromId: 'A', kind, lagValue }];
    expect(startOf(planWith([A('03-01', 4), { name: 'B', start: morning('02-01'), waits }]), 'B')).toBe(start);
  });

  test('that two devices have both added shows once, and goes at once', () => {
    const loose = planWith([A('03-01', 2), { name: 'B', start: morning('03-01') }]);
    const both = merged(loose, addWait(loose, 'one', 'A', 'B'), addWait(loose, 'two', 'A', 'B'));
    expect(waitsOf(both, 'B')).toHaveLength(1);
    expect(edited(both, 'B', { waits: { from: waitItems(both, 'B'), to: [] } }).facts.links.live.size).toBe(0);
  });
});

describe('bad input changes nothing', () => {
  const plan = planWith([A('03-01', 1), B('03-02'), { name: 'C', waits: ['B'] }]);
  const waits = (list) => ({ waits: { from: [], to: list } });

  test.each([
    [{ parentId: 'C' }, { field: 'parentId', code: 'cycle' }],
    [waits([newWait('w', 'C', 'working')]), { field: 'waits', code: 'cycle' }],
    [waits([newWait('w', 'A', 'working')]), { field: 'waits', code: 'cycle' }],
    [waits([newWait('w', 'gone', 'working')]), { field: 'waits', code: 'taskGone', item: 'w' }],
  ])('to the first of a chain: %j', (patch, problem) => expect(saveTask(plan, 'A', patch).problems).toEqual([problem]));

  test.each([
    [{ gap: days(60_000) }, { field: 'gap', code: 'outsideYears' }],
    [{ gap: days(-1e300) }, { field: 'gap', code: 'outsideYears' }],
    [{ gap: days(NaN) }, { field: 'gap', code: 'notANumber' }],
    [waits([{ ...newWait('w', 'A', 'working'), lagValue: 60_000 }]), { field: 'waits', code: 'outsideYears' }],
    [
      waits(Array.from({ length: 101 }, (_, n) => newWait(`w${n}`, 'A', 'working'))),
      { field: 'waits', code: 'tooManyWaits', limit: 100 },
    ],
  ])('to the second, case %#', (patch, problem) => expect(saveTask(plan, 'B', patch).problems).toEqual([problem]));

  test('a range that ends before it starts', () => {
    const to = [specialDay({ id: 'x', from: '2027-03-02', to: '2027-03-01' })];
    expect(saveSettings(plan, { specialDays: { from: [], to } }).problems).toEqual([
      { field: 'specialDays', code: 'endBeforeStart', item: 'x' },
    ]);
  });
});

describe('special days', () => {
  test('a worked Saturday counts, and a day off wins over it', () => {
    const saturday = { id: 'on', from: '2027-03-06', working: true };
    const plan = withDays(planWith([A('03-05', 2)]), saturday);
    expect(datesOf(plan, 'A')[1]).toBe('2027-03-06 17:00');
    expect(datesOf(withDays(plan, saturday, { from: '2027-03-06', to: '2027-03-08' }), 'A')[1]).toBe(
      '2027-03-09 17:00',
    );
  });

  test('leave their identity to the tasks that they do not move', () => {
    const plan = chain('A', 'B', 'C');
    const closed = withDays(plan, { from: '2027-02-01' }, { from: '2027-03-03' });
    expect(closed.tasks.map((shown, n) => shown === plan.tasks[n])).toEqual([true, true, false]);
  });
});

describe('a moved parent takes along', () => {
  test.each([
    ['completes', 'notStarted', 'complete'],
    ['reopens', 'complete', 'inProgress'],
  ])('the children that the same batch %s', (_name, from, status) => {
    const plan = planWith([A('03-01', 2), B('03-03', { status: from })]);
    const outcome = batchEdit(plan, new Set(['A', 'B']), { firstDay: dayOf(on('03-08')), status });
    expect(starts(after(plan, outcome))).toBe('A 03-08, B 03-10');
  });

  test('a child whose link has not been measured yet', () => {
    const link = { table: 'tasks', recordId: 'B', fields: placementAt(on('03-04'), 'A') };
    const plan = planAfter(planWith([A('03-01', 2), { name: 'B' }]), [link]);
    expect(starts(edited(plan, 'A', { start: on('03-08') }))).toBe('A 03-08, B 03-11');
  });
});

describe('deleting a parent', () => {
  const plan = chain('P', 'A', 'B', 'C');

  test('writes nothing to the children, which stay', () => {
    const outcome = deleteTasks(plan, ['A'], 'unlink');
    expect(outcome.changes.map(({ recordId }) => recordId)).toEqual(['A']);
    const freed = edited(after(plan, outcome), 'P', { duration: days(5) });
    expect([starts(freed), task(freed, 'B').parentId]).toEqual(['P 03-01, B 03-03, C 03-04', null]);
  });

  test.each([
    [['A'], 'P 03-01, B 03-02, C 03-03', 'P'],
    [['P', 'A'], 'B 03-01, C 03-02', null],
  ])('can close the chain up: %j', (ids, expected, parentId) => {
    const closed = after(plan, deleteAndCloseUp(plan, ids, testContext()));
    expect([starts(closed), task(closed, 'B').parentId]).toEqual([expected, parentId]);
  });

  test('closes up a chain of waits too', () => {
    const early = { start: morning('03-01') };
    const waiting = planWith([
      { name: 'X' },
      { name: 'A', ...early, waits: ['X'] },
      { name: 'Y', ...early, waits: ['A'] },
    ]);
    const closed = after(waiting, deleteAndCloseUp(waiting, ['A'], testContext()));
    expect([starts(closed), waitsOf(closed, 'Y')[0].task.id]).toEqual(['X 03-01, Y 03-02', 'X']);
  });

  test('brings what waited for it forward to its place, and no further', () => {
    const waiting = planWith([A('03-08', 2), { name: 'Y', start: morning('03-01'), waits: ['A'] }]);
    expect(starts(after(waiting, deleteAndCloseUp(waiting, ['A'], testContext())))).toBe('Y 03-08');
  });

  test('and closing up pushes no child that began before it', () => {
    const early = planWith([{ name: 'X', duration: days(3) }, { ...A('03-04', 1), waits: ['X'] }, B('03-02')]);
    expect(starts(after(early, deleteAndCloseUp(early, ['A'], testContext())))).toBe('X 03-01, B 03-02');
  });

  test('and closing up leaves a child where it is if the place lies later', () => {
    const overtaken = edited(edited(plan, 'A', { status: 'complete' }), 'P', { duration: days(5) });
    expect(starts(after(overtaken, deleteAndCloseUp(overtaken, ['A'], testContext())))).toBe(
      'P 03-01, B 03-03, C 03-04',
    );
  });

  test('and closing up moves nothing later, in any network', () =>
    fc.assert(
      fc.property(anyPlan(), fc.subarray(['t0', 't1', 't2', 't3']), (before, ids) => {
        const closed = after(before, deleteAndCloseUp(before, ids, testContext()));
        expect(closed.tasks.filter(({ id, start }) => start > task(before, id).start)).toEqual([]);
      }),
    ));

  test('and closing up is refused where a task would get its 101st wait', () => {
    const sources = Array.from({ length: 101 }, (_, n) => `S${n}`);
    const dense = planWith([
      ...sources.map((name) => ({ name })),
      { name: 'A', waits: sources.slice(0, 50) },
      { name: 'B', parentId: 'A', waits: sources.slice(50) },
    ]);
    expect(deleteAndCloseUp(dense, ['A'], testContext()).problems).toMatchObject([{ code: 'tooManyWaits' }]);
  });

  test.each(['unlink', 'close up'])('with "%s" loses to a link that another device made before', (answer) => {
    const deletion =
      answer === 'unlink' ? deleteTasks(plan, ['B'], answer) : deleteAndCloseUp(plan, ['B'], testContext());
    expect(task(merged(plan, linkTasks(plan, 'P', ['C']), deletion), 'C')).toMatchObject({
      parentId: 'P',
      start: on('03-04'),
    });
  });
});

describe('a completed task', () => {
  const plan = edited(chain('A', 'B', 'C'), 'B', { status: 'complete' });

  test('stands where it was completed, whatever its links and the calendar say', () => {
    const longer = edited(plan, 'A', { duration: days(5) });
    expect(starts(longer)).toBe('A 03-01, B 03-02, C 03-03');
    expect(startOf(withDays(plan, { from: '2027-03-02' }), 'B')).toBe('03-02');
    const reopened = edited(longer, 'B', { percent: 50 });
    expect([startOf(reopened, 'B'), gapOf(reopened, task(reopened, 'B')).value]).toEqual(['03-02', -4]);
  });

  test('goes along when an ancestor is moved, unless it is to be left', () => {
    const outcome = saveTask(plan, 'A', { start: on('03-08') });
    expect([starts(after(plan, outcome)), outcome.completedBelow]).toEqual(['A 03-08, B 03-09, C 03-10', 1]);
    expect(starts(edited(plan, 'A', { start: on('03-08'), leaveCompleted: true }))).toBe('A 03-08, B 03-02, C 03-03');
  });

  test('goes on following if only a merge of ticks completed it', () => {
    const open = planWith([A('03-01', 1), B('03-02', { todos: ['x', 'y'] })]);
    const { todos } = task(open, 'B');
    const tick = (n) => saveTask(open, 'B', { todos: { from: todos, to: todos.with(n, { ...todos[n], done: true }) } });
    const done = merged(open, tick(0), tick(1));
    expect([task(done, 'B').status, startOf(edited(done, 'A', { duration: days(2) }), 'B')]).toEqual([
      'complete',
      '03-03',
    ]);
  });

  test('gives slack to what it came after', () => {
    expect(plan.tasks.map((shown) => [slackOf(plan, shown) / 60, isCritical(plan, shown)])).toEqual([
      [16, false],
      [0, false],
      [0, true],
    ]);
  });
});

test('the finish is reported, with the chain that sets it', () => {
  const plan = planWith([A('03-01', 2), B('03-03'), { name: 'Side', start: morning('03-01'), duration: hours(4) }]);
  const finish = { from: at('2027-03-03 17:00'), to: at('2027-03-05 17:00') };
  expect(saveTask(plan, 'A', { duration: days(4) })).toMatchObject({ finish, followers: 1 });
  expect(saveTask(plan, 'Side', { duration: days(2) }).finish).toBeUndefined();
  expect([chainToFinish(plan).map(({ id }) => id), slackOf(plan, task(plan, 'Side'))]).toEqual([['A', 'B'], 20 * 60]);
});

test('the chain to the finish leaves out what a weekend gives slack', () => {
  const cure = { name: 'Cure', parentId: 'A', ...RIGHT_AFTER, duration: days(3), durationMode: 'elapsed' };
  const plan = planWith([A('03-01', 3), cure, { name: 'Z', parentId: 'Cure', ...RIGHT_AFTER }]);
  expect(chainToFinish(plan).map(({ id }) => id)).toEqual(['Z']);
});

describe('two devices', () => {
  const plan = planWith([A('03-01', 1), B('03-02'), { name: 'C', parentId: 'B' }], { resources: ['Ana', 'Ben'] });
  const both = (id, first, second) => merged(plan, saveTask(plan, id, first), saveTask(plan, id, second));

  test('move a parent and nudge its child', () => {
    const nudge = saveTask(plan, 'B', { start: at('2027-03-02 10:00') });
    expect(startOf(merged(plan, saveTask(plan, 'A', { start: on('03-08') }), nudge), 'B')).toBe('03-09 10:00');
  });

  test('each add a task after the same one: both stay, and the rest follows the later', () => {
    const adding = (name, length) => addAfter(plan, 'A', { name, duration: days(length) }, testContext(name));
    expect(starts(merged(plan, adding('X', 1), adding('Y', 2)))).toBe('A 03-01, X 03-02, Y 03-02, B 03-04, C 03-05');
  });

  test('lengthen different tasks of one chain', () => {
    const longer = (id) => saveTask(plan, id, { duration: days(3) });
    expect(startOf(merged(plan, longer('A'), longer('B')), 'C')).toBe('03-09');
  });

  test.each([
    [{ percent: 60 }, { status: 'onHold' }, { percent: 60, status: 'onHold' }],
    [{ duration: days(5) }, { durationMode: 'elapsed' }, { durationValue: 5, durationMode: 'elapsed' }],
    [{ start: on('03-10') }, { durationMode: 'elapsed' }, { start: on('03-10'), durationMode: 'elapsed' }],
    [{ resourceIds: ['Ben'] }, { resourceIds: ['Ana'] }, { resourceIds: ['Ana', 'Ben'] }],
  ])('set %j and %j, in either order', (one, other, expected) => {
    expect([task(both('B', one, other), 'B'), task(both('B', other, one), 'B')]).toMatchObject([expected, expected]);
  });

  test('contradict each other on progress, and the later leads', () => {
    expect(task(both('A', { percent: 60 }, { status: 'complete' }), 'A')).toMatchObject({ percent: 100 });
    expect(task(both('A', { status: 'complete' }, { percent: 60 }), 'A')).toMatchObject({ status: 'inProgress' });
  });

  test('change the working week', () => {
    const patches = [{ workDays: [1, 2, 3, 4, 5, 6] }, { workEnd: '18:00' }, { workDays: [0, 1, 2, 3, 4, 5] }];
    expect(merged(plan, ...patches.map((patch) => saveSettings(plan, patch))).project).toMatchObject({
      workDays: [0, 1, 2, 3, 4, 5, 6],
      workEnd: '18:00',
    });
    const only = (day) => saveSettings(plan, { workDays: [day] });
    expect(merged(plan, only(1), only(2)).project.workDays).toEqual([2]);
  });

  test('close a cycle, whose ignored link cannot be set again by its gap', () => {
    const loose = planWith([{ name: 'X' }, { name: 'Y' }]);
    const cycle = merged(loose, linkTasks(loose, 'X', ['Y']), linkTasks(loose, 'Y', ['X']));
    expect(linkTasks(cycle, 'X', ['Y'], RIGHT_AFTER).problems).toEqual([{ field: 'parentId', code: 'cycle' }]);
  });

  test('close a cycle through a wait, whose older link is ignored and does not revive', () => {
    const loose = planWith([{ name: 'X' }, { name: 'Y' }]);
    const cycle = merged(loose, addWait(loose, 'w', 'X', 'Y'), linkTasks(loose, 'Y', ['X']));
    expect([waitsOf(cycle, 'Y'), task(cycle, 'X').parentId]).toEqual([[], 'Y']);
    expect(waitsOf(after(cycle, linkTasks(cycle, null, ['X'])), 'Y')).toEqual([]);
  });
});
