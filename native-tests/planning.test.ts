import {
  enter,
  field,
  group,
  launch,
  longPress,
  newAccount,
  onServer,
  openPlan,
  press,
  pressBack,
  quit,
  row,
  rowIds,
  textOf,
  toast,
  type,
} from './support';

test('a new project gets a task of four working hours from Friday 15:00, which ends on Monday 11:00', async () => {
  const account = await newAccount();
  await launch();
  await press('New project');
  await type('Name', 'House');
  await pressBack();
  await press('Keep editing');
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

test('the third value follows as the user types, and bad input stays at its field', async () => {
  await openPlan([{ name: 'Garden', start: '2027-03-05 09:00' }]);
  const pickDate = async (label, date) => {
    await press(new RegExp(`^${label}: `));
    await press(date);
  };
  await press(row('Garden'));
  await type('Duration', '1,5');
  expect(textOf('End: Mon 8 Mar')).toContain('8 Mar');
  expect(field('End time').props.value).toBe('13:00');
  await pickDate('Start', /Saturday,? 6 March/);
  expect(textOf()).toContain('Moves to the next working time: Mon 8 Mar, 09:00');
  await pickDate('End', /Wednesday,? 10 March/);
  expect(field('Duration').props.value).toBe('2.5');

  await pickDate('End', /Monday,? 1 March/);
  expect(textOf(group('End'))).toContain('The end cannot be before the start');
  await type('Duration', '-1');
  expect(textOf(group('Duration'))).toContain('A duration cannot be negative');
  await type('Duration', '99999999');
  await type('Name', ' ');
  await press('Save');
  expect(textOf(group('Duration'))).toContain('Dates must stay between 1900 and 2200');
  expect(textOf()).toContain('This cannot be empty');

  await press('Close');
  await press('Keep editing');
  expect(field('Duration').props.value).toBe('99999999');
  await pressBack();
  await press('Discard');
  expect(textOf(row('Garden'))).toContain('5 Mar · 1 day');
});

test('the + carries a typed line into the editor, which asks about cleared notes, but not about what it opened with', async () => {
  await openPlan([{ name: 'Roof', notes: 'In slate' }]);
  const typed = 'Walls, 3d';
  await type('Quick add', typed);
  await press('Add task');
  await press('Close');
  expect(field('Quick add').props.value).toBe(typed);
  await press('Add task');
  await press('Save');
  expect(textOf()).toMatch(/Walls.*3 days/);
  expect(field('Quick add').props.value).toBe('');

  await press(row('Roof'));
  await type('Notes', '');
  await press('Close');
  expect(textOf()).toContain('Keep editing');
});

test('sorting, grouping and display options are kept for the project', async () => {
  const { id } = await openPlan(
    [
      { id: 's10', name: 'Step 10', notes: 'A note', resourceIds: ['Ana'] },
      { id: 's2', name: 'Step 2', percent: 10 },
      { id: 's1', name: 'Step 1', status: 'complete' },
    ],
    { resources: ['Ana'] },
  );
  await press('Display');
  await press('Name');
  expect(rowIds()).toEqual(['s1', 's2', 's10']);
  await type('Search', 'an');
  await press('Filter by Ana');
  expect(rowIds()).toEqual(['s10']);
  await press('Clear');

  expect(textOf('task-row-s10')).toMatch(/Ana.*A note/);
  await press('Display');
  for (const option of ['Group by status', 'Show completed tasks', 'Show notes', 'Expanded']) await press(option);
  quit();
  await launch({ link: `p/${id}/tasks` });
  expect(rowIds()).toEqual(['s10', 's2']);
  expect(textOf()).toContain('In progress');
  expect(textOf('task-row-s10')).not.toContain('A note');
});

test('a pasted list gives an item a line, in the To Do view, the editor and the settings', async () => {
  const { onServer } = await openPlan([{ name: 'Pack', todos: ['Tent'] }], { view: 'todo' });
  await press('Edit');
  await enter('Add to-do', `Rope\n${'x'.repeat(201)}`);
  expect(textOf()).toContain('Line 2: Use at most 200 characters');
  await enter('Add to-do', '- Stove\n\n- Map\n');
  await press('Done');
  await press('Tasks');
  await press(row('Pack'));
  await type('Add to-do', 'Lamp\nRope');
  await press('Save');
  await press('To Do');
  expect(textOf()).toContain('Tent | Stove | Map | Lamp | Rope');

  await press('Project settings');
  await enter('Add phase', '1. Design\n2. Build');
  await enter('Add resource', 'Ana\nBen');
  await press('Save');
  const { phases, resources } = await onServer();
  expect([...phases, ...resources].map(({ name }) => name)).toEqual(['Design', 'Build', 'Ana', 'Ben']);
});
