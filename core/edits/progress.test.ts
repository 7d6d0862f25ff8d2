import { describe, expect, test } from 'vitest';
import { edited, planWith, task } from '../testing/plans';
import { planAfter } from './preview';
import { saveTask } from './save-task';

const progress = (plan) => [task(plan, 'A').status, task(plan, 'A').percent];
const todosPatch = (plan, change) => ({ todos: { from: task(plan, 'A').todos, to: change(task(plan, 'A').todos) } });
const withTodos = (plan, change) => edited(plan, 'A', todosPatch(plan, change));
const toggle = (n) => (todos) => todos.map((todo, index) => (index === n ? { ...todo, done: !todo.done } : todo));
const ticked = (plan, ...indexes) => indexes.reduce((current, n) => withTodos(current, toggle(n)), plan);

describe('without to-dos', () => {
  test.each([
    ['notStarted', { percent: 100 }, ['complete', 100]],
    ['notStarted', { percent: 40 }, ['inProgress', 40]],
    ['complete', { percent: 40 }, ['inProgress', 40]],
    ['complete', { percent: 0 }, ['notStarted', 0]],
    ['onHold', { percent: 40 }, ['onHold', 40]],
    ['inProgress', { status: 'complete' }, ['complete', 100]],
    ['complete', { status: 'notStarted' }, ['notStarted', 0]],
    ['complete', { status: 'inProgress' }, ['inProgress', 99]],
    ['notStarted', { status: 'onHold', percent: 30 }, ['onHold', 30]],
    ['notStarted', { status: 'complete', percent: 30 }, ['inProgress', 30]],
  ])('%s with %o', (status, patch, expected) => {
    expect(progress(edited(planWith([{ name: 'A', status }]), 'A', patch))).toEqual(expected);
  });
});

describe('with to-dos', () => {
  const plan = planWith([{ name: 'A', todos: ['a', 'b', 'c', 'd'] }]);
  const done = ticked(plan, 0, 1, 2, 3);

  test('ticks give the percent and the status', () => {
    expect(progress(plan)).toEqual(['notStarted', 0]);
    expect(progress(ticked(plan, 0, 1, 2))).toEqual(['inProgress', 75]);
    expect(progress(done)).toEqual(['complete', 100]);
    expect(progress(ticked(done, 1))).toEqual(['inProgress', 75]);
  });

  test('the percent is locked, and the status too once all are done', () => {
    expect(progress(edited(ticked(plan, 0), 'A', { percent: 90, status: 'onHold' }))).toEqual(['onHold', 25]);
    expect(saveTask(done, 'A', { status: 'onHold' }).changes).toEqual([]);
  });

  test('a new item reopens a complete task', () => {
    expect(progress(withTodos(done, (todos) => [...todos, { id: 'e', text: 'e', done: false }]))).toEqual([
      'inProgress',
      80,
    ]);
  });

  test('deleting the last item keeps the percent and unlocks it', () => {
    const emptied = withTodos(ticked(plan, 0), () => []);
    expect([...progress(emptied), task(emptied, 'A').percentSource]).toEqual(['inProgress', 25, 'manual']);
  });

  test('two devices that each tick an item agree', () => {
    const changes = [0, 1].flatMap((n) => saveTask(plan, 'A', todosPatch(plan, toggle(n))).changes);
    expect(progress(planAfter(plan, changes))).toEqual(['inProgress', 50]);
  });

  test('moving one item writes one record', () => {
    expect(
      saveTask(
        plan,
        'A',
        todosPatch(plan, ([a, b, c, d]) => [b, c, d, a]),
      ).changes,
    ).toHaveLength(1);
  });
});
