import { boxOf, days, find, holdAndDrag, openPlan, tap, toast } from './support';

const TASKS = [
  { name: 'Walls', start: '2027-03-01 09:00', duration: days(2) },
  { name: 'Roof', start: '2027-03-03 09:00', duration: days(2) },
  { name: 'Garden', start: '2027-09-06 09:00', duration: days(2) },
];

function isInView(id) {
  const { x } = boxOf(find(`gantt-bar-${id}`), find('gantt-view'));
  return x >= 0 && x < 250;
}

test('a tap on a name brings its bar into view', async () => {
  await openPlan(TASKS, { view: 'gantt' });
  await tap('gantt-name-Garden');
  expect(isInView('Garden')).toBe(true);
});

test('holding a task and dragging onto another links them', async () => {
  const { onServer } = await openPlan(TASKS, { view: 'gantt' });
  await holdAndDrag('gantt-name-Walls', 'gantt-name-Roof');
  expect(toast()).toContain('“Walls” is now the parent of “Roof”');
  expect((await onServer()).task('Roof').parentId).toBe('Walls');
});
