import {
  countRenders,
  countViews,
  launch,
  longPress,
  newAccount,
  onServer,
  openPlan,
  press,
  row,
  textOf,
  toast,
  type,
} from './support';

test('a new project gets a task of four working hours from Friday 15:00, which ends on Monday 11:00', async () => {
  const account = await newAccount();
  await launch();
  await press('New project');
  await type('Name', 'House');
  await press('Create');
  await press('Tasks');
  await press('Add task');
  await type('Name', 'Review');
  await press(/^Start: /);
  await press(/Friday,? 5 March/);
  await type('Start time', '15:00');
  await type('Duration', '4');
  await press('Unit: Days');
  await press('Hours');
  await press('Save');
  expect(textOf()).toContain('5 Mar, 15:00 – 8 Mar, 11:00');

  const [{ id }] = (await account.get('/projects')).body.projects;
  const { project, task } = await onServer(account, id);
  expect(project).toMatchObject({ name: 'House', timeZone: 'Europe/Berlin' });
  expect(task('Review')).toMatchObject({ start: '2027-03-05T15:00:00+01:00', end: '2027-03-08T11:00:00+01:00' });
});

test('a batch sets a flag and 50% on three of five tasks, and Undo takes it back', async () => {
  const { onServer } = await openPlan([...'ABCDE'].map((name) => ({ name })));
  const flaggedAtHalf = async () =>
    (await onServer()).tasks.filter(({ flagged, percent }) => flagged && percent === 50).map(({ name }) => name);
  await longPress(row('A'));
  await press(row('C'));
  await press(row('E'));
  expect(textOf()).toContain('3 selected');
  await press('Edit');
  await press('Flagged');
  await type('% complete', '50');
  await press('Apply');
  expect(toast()).toContain('Changed 3 tasks');
  expect(await flaggedAtHalf()).toEqual(['A', 'C', 'E']);
  await press('Undo');
  expect(await flaggedAtHalf()).toEqual([]);
});

test('a long list mounts only the rows near the screen, and a flag redraws one row', async () => {
  await openPlan(Array.from({ length: 300 }, (_, n) => ({ name: `Task${n}` })));
  expect(countViews()).toBeLessThan(1000);
  expect(await countRenders(() => press('Flag Task1'))).toMatchObject({ TaskRow: 1 });
});
