import { staircase } from '@/core/testing/staircase';
import {
  boxOf,
  days,
  eventually,
  find,
  holdAndDrag,
  openPlan,
  PHONE,
  press,
  swipe,
  tap,
  textOf,
  toast,
  touchDown,
} from './support';

const view = 'gantt';
const name = (id) => `gantt-name-${id}`;

function isInView(id) {
  const { x, width } = boxOf(find(`gantt-bar-${id}`), find('gantt-view'));
  return x >= 0 && boxOf(find('gantt-view'), find('gantt')).x + x + width <= PHONE.width;
}

test('a tap on a name brings its bar into view, and changes no data', async () => {
  const tasks = [{ name: 'Walls' }, { name: 'Garden', start: '2027-09-06 09:00', duration: days(2) }];
  const { onServer } = await openPlan(tasks, { view });
  const before = await onServer();
  expect([isInView('Walls'), textOf('gantt-arrow-Garden')]).toEqual([true, '›']);
  await tap(name('Garden'));
  expect([isInView('Garden'), textOf('gantt-arrow-Walls')]).toEqual([true, '‹']);
  expect((await onServer()).tasks).toEqual(before.tasks);
});

test('a hold and a drag link two tasks, but not in a circle, nor when the system takes the touch', async () => {
  const { onServer } = await openPlan(staircase(3), { view });
  await holdAndDrag('gantt-bar-Task0', name('Task1'));
  expect(toast()).toContain('“Task0” is now the parent of “Task1”');
  await holdAndDrag(name('Task1'), name('Task0'));
  expect(toast()).toContain('A task cannot be its own ancestor');

  const finger = await touchDown(name('Task1'));
  await finger.hold();
  await finger.moveTo(name('Task2'));
  expect(textOf('gantt-caption')).toContain('“Task1” becomes the parent of “Task2”');
  await finger.cancel();
  expect((await onServer()).tasks.map(({ parentId }) => parentId)).toEqual([null, 'Task0', null]);
});

test('a fling runs on to the last rows, and a drag from there scrolls sideways and upward', async () => {
  const { onServer } = await openPlan(staircase(30), { view });
  await swipe(name('Task8'), 0, -200, { x: 0, y: -4000 });
  await eventually(() => find(name('Task29')));
  await tap(name('Task27'));
  await eventually(() => expect(isInView('Task27')).toBe(true));

  const finger = await touchDown('gantt-bar-Task27');
  await finger.hold();
  await finger.moveTo('gantt-view', { x: 3, y: 200 });
  await eventually(() => find('gantt-date-2027-03-01'));
  await finger.moveTo('gantt-view', { x: 100, y: -10 });
  await eventually(() => expect(boxOf(find(name('Task0')), find('gantt')).y).toBeGreaterThan(50));
  await finger.moveTo(name('Task1'));
  await finger.lift();
  expect((await onServer()).task('Task1').parentId).toBe('Task27');
});

test('Select starts a batch on the names, and a hold adds a range', async () => {
  await openPlan(staircase(6), { view });
  await press('Select');
  await tap(name('Task0'));
  await tap('gantt-bar-Task2');
  const finger = await touchDown(name('Task4'));
  await finger.hold();
  await finger.lift();
  expect(textOf()).toContain('4 selected');
  expect(textOf()).not.toContain('Tap the children');
  const checked = [0, 1, 2, 3, 4, 5].filter((n) => find(name(`Task${n}`)).props['aria-checked']);
  expect(checked).toEqual([0, 2, 3, 4]);
});

test('a plan without tasks leads to the Task List', async () => {
  await openPlan([], { view });
  await press('Add tasks');
  expect(textOf()).toContain('Type a name below');
});
