import { expect, test } from 'vitest';
import { edited, planWith, task, testContext } from '../testing/plans';
import { duplicateTask } from './add-tasks';
import { deleteTasks } from './delete-tasks';
import { planAfter } from './preview';
import { revertStep, stepOf } from './undo';

/** A plan and the last step to it. Turning takes that step back, and the next turn redoes it. */
const doing = (plan, { changes }) => ({ plan: planAfter(plan, changes), step: stepOf(plan.facts, changes) });
function turn({ plan, step }) {
  const reverted = revertStep(plan.facts, step);
  return { ...doing(plan, reverted), left: reverted.left };
}

const plan = planWith([{ name: 'A', todos: ['x', 'y'] }, { name: 'B' }]);
const copying = () => doing(plan, duplicateTask(plan, 'A', testContext('Copy')));
const withTodos = (change) => (now) => {
  const { todos } = task(now, 'Copy');
  return edited(now, 'Copy', { todos: { from: todos, to: change(todos) } });
};

const ELSEWHERE = {
  'writes notes on': (now) => edited(now, 'Copy', { notes: 'Theirs' }),
  'adds a to-do to': withTodos((todos) => [...todos, { id: 'z', text: 'z', done: false }]),
  'ticks a to-do of': withTodos(([first, second]) => [{ ...first, done: true }, second]),
  'links a child to': (now) => edited(now, 'B', { parentId: 'Copy' }),
};

test.each(Object.keys(ELSEWHERE))('if another device %s a new task, undo keeps it whole, also after a redo', (how) => {
  for (const done of [copying(), turn(turn(copying()))]) {
    const since = ELSEWHERE[how](done.plan);
    const undone = turn({ ...done, plan: since });
    expect(undone.left).toBeGreaterThan(0);
    expect(undone.plan.tasks).toEqual(since.tasks);
  }
});

test('a new task goes with its to-dos although other tasks were edited', () => {
  const done = copying();
  const undone = turn({ ...done, plan: edited(done.plan, 'A', { notes: 'Theirs' }) });
  expect([undone.left, undone.plan.tasks.map(({ id }) => id)]).toEqual([0, ['A', 'B']]);
});

test('a deletion is redone although the task’s own to-dos refer to it', () => {
  const redone = turn(turn(doing(plan, deleteTasks(plan, ['A'], 'delete'))));
  expect([redone.left, redone.plan.tasks.map(({ id }) => id)]).toEqual([0, ['B']]);
});
