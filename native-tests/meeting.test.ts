import { act } from '@testing-library/react-native';
import {
  countRenders,
  countViews,
  days,
  enter,
  eventually,
  field,
  find,
  group,
  launch,
  longPress,
  native,
  onServer,
  openPlan,
  press,
  quit,
  row,
  rowIds,
  screen,
  textOf,
  toast,
  type,
} from './support';

const after = (parentId) => ({ parentId, follows: 'end', gap: days(0) });
const CHAIN = [
  { name: 'Dig', phaseId: 'Shell', resourceIds: ['Ana'] },
  { name: 'Pour', status: 'complete', ...after('Dig') },
  { name: 'Paint', phaseId: 'Finishes', resourceIds: ['Ben'], ...after('Pour') },
];
const NAMES = { phases: ['Shell', 'Finishes'], resources: ['Ana', 'Ben'] };
const isChosen = (label) => screen.getAllByRole('radio', { name: label, checked: true }).length > 0;
const startsOf = ({ tasks }) => tasks.map(({ name, start }) => `${name} ${start.slice(8, 10)}`);

test('quick add completes tags, makes new ones and remembers to chain, and a row takes a task after it', async () => {
  const { id, onServer } = await openPlan([{ name: 'Dig' }], NAMES);
  await press('Link each new task to the last');
  quit();
  await launch({ link: `p/${id}/tasks` });
  await type('Quick add', 'Walls, 2d @Mason #fin');
  expect(textOf()).toContain('New: Mason');
  await press('Finishes');
  await enter('Quick add', field('Quick add').props.value);
  await press(/^Update Dig/);
  await press('Add after');
  await enter('After “Dig”', 'Pour, 2d @ana');

  const plan = await onServer();
  const mason = plan.resources.find(({ name }) => name === 'Mason');
  expect(startsOf(plan)).toEqual(['Dig 01', 'Pour 02', 'Walls 04']);
  expect(plan.task('Pour')).toMatchObject({ parentId: 'Dig', resourceIds: ['Ana'] });
  expect(plan.task('Walls')).toMatchObject({
    parentId: plan.task('Pour').id,
    phaseId: 'Finishes',
    resourceIds: [mason.id],
  });
});

test('under a filter, typed tasks and a pasted table go on from the last task shown, and one undo takes the table back', async () => {
  const { onServer } = await openPlan(CHAIN, NAMES);
  await press('Link each new task to the last');
  await press(/^Filter/);
  await press('Shell');
  await press(/^Show \d/);
  await enter('Quick add', 'Walls');
  await enter('Quick add', 'Task\tDuration\nRoof\t2 days\nSlates\t1 day');
  await press('Add 2 tasks');
  const plan = await onServer();
  expect(startsOf(plan).slice(3)).toEqual(['Walls 03', 'Roof 04', 'Slates 08']);
  expect(plan.tasks.slice(3).map(({ parentId }) => parentId)).toEqual([
    'Pour',
    plan.task('Walls').id,
    plan.task('Roof').id,
  ]);
  await press('Undo');
  expect((await onServer()).tasks).toHaveLength(4);
});

test('linking in order keeps a parent that is not selected, unless told otherwise', async () => {
  const { onServer } = await openPlan(CHAIN, NAMES);
  await longPress(row('Dig'));
  await press(row('Paint'));
  await press('Link in order');
  await press('Keep other parents');
  expect(textOf('batch-preview')).toBe('1 new link · 1 parent is replaced · Finish 3 → 2 Mar');
  await press('Keep other parents');
  expect(textOf()).toContain('1 task keeps its parent, and also waits for the one before.');
  await press('Link');
  const plan = await onServer();
  expect([plan.task('Paint').parentId, plan.links]).toMatchObject(['Pour', [{ fromId: 'Dig', toId: 'Paint' }]]);
});

test('a batch shows its dates, leaves completed tasks, and replaces a resource with a new one', async () => {
  const { onServer } = await openPlan(CHAIN, NAMES);
  await longPress(row('Dig'));
  await press('Edit');
  await press('Later');
  expect(textOf('batch-preview')).toBe(
    '1 task changes · 1 completed task moves too · 2 tasks follow · Finish 3 → 4 Mar',
  );
  await press('Dates');
  expect(textOf()).toContain('Paint | 3 Mar → 4 Mar');
  await press('Close');
  await press('Leave completed tasks');
  expect(textOf('batch-preview')).toBe('1 task changes · 1 completed task stays · 1 task stays with them');
  await press('Replace resource: Unchanged');
  await enter('Search', 'Cleo');
  expect(textOf(group('Replace resource'))).toContain('Ana → Cleo');
  await press('Apply');
  const plan = await onServer();
  expect(startsOf(plan)).toEqual(['Dig 02', 'Pour 02', 'Paint 03']);
  expect(plan.task('Dig').resourceIds).toEqual([plan.resources.find(({ name }) => name === 'Cleo').id]);
});

test('in a batch the later of status and percent leads, a common start is named, and unlinking moves nothing', async () => {
  const { onServer } = await openPlan(CHAIN, NAMES);
  await press('Select');
  await press('All');
  await press('Edit');
  await press('50%');
  await press('Complete');
  expect(field('% complete').props.value).toBe('');
  await press('25%');
  expect(() => isChosen('Complete')).toThrow();
  await press('On hold');
  expect([isChosen('On hold'), isChosen('25%')]).toEqual([true, true]);
  await press('Start: Unchanged');
  await press(/24 March/);
  expect(textOf('batch-preview')).toContain('3 tasks change · All start on 24 Mar');
  await press('Close');
  await press('Discard');

  await press('Unlink');
  expect(textOf('batch-preview')).toBe('2 links are removed');
  await press('Remove links');
  const plan = await onServer();
  expect([startsOf(plan), plan.tasks.map(({ parentId }) => parentId ?? null)]).toEqual([
    ['Dig 01', 'Pour 02', 'Paint 03'],
    [null, null, null],
  ]);
});

test('a row moves a start, or an end once work has begun, in two taps', async () => {
  const { onServer } = await openPlan([{ name: 'Dig' }, { name: 'Pour', percent: 10, ...after('Dig') }]);
  await press(/^Update Dig/);
  await press('Wed 3');
  await press(/^Update Pour/);
  await press('Mon 8');
  expect(toast()).toContain('Finish 4 → 8 Mar');
  expect((await onServer()).task('Pour')).toMatchObject({ start: '2027-03-04T09:00:00+01:00', durationValue: 3 });
});

test('phases are headings that fold and select, and hidden completed tasks are owned up to', async () => {
  await openPlan(CHAIN, NAMES);
  await press('Display');
  for (const option of ['Group by status', 'Group by phase', 'Show completed tasks', 'Compact']) await press(option);
  expect(textOf()).toContain('1 completed task hidden');
  expect(await countRenders(() => press('Flag Dig'))).toEqual(
    expect.not.objectContaining({ GroupHeader: expect.anything() }),
  );
  await press('Shell');
  expect(rowIds()).toEqual(['Paint']);
  expect(textOf()).toContain('Shell | 1–2 Mar · 1 task | 50%');
  await press('Show');
  await longPress('Shell');
  await press('Select all: Finishes');
  expect(textOf()).toContain('3 selected');
});

test('in a long chain, a tap in selection mode redraws one row, and Apply redraws neither the list nor quick add', async () => {
  await openPlan(Array.from({ length: 300 }, (_, n) => ({ name: `T${n}`, ...(n > 0 && after(`T${n - 1}`)) })));
  expect(countViews(find('task-row-T1'))).toBeLessThanOrEqual(20);
  await longPress(row('T0'));
  expect(await countRenders(() => press(row('T1')))).toMatchObject({ TaskRow: 1 });
  await press('Edit');
  await press('50%');
  const { TaskRows, QuickAdd, Handle, RowSummary } = await countRenders(() => press('Apply'));
  expect([TaskRows, QuickAdd, Handle, RowSummary]).toEqual([undefined, undefined, undefined, 2]);
});

test('the agreed plan reaches the server, marks rows, and can be replaced, cleared and undone', async () => {
  const { editElsewhere, onServer } = await openPlan(CHAIN, { ...NAMES, view: 'dashboard' });
  await press('Agree this plan');
  await onServer();
  await editElsewhere('tasks/Paint', { durationValue: 3, durationUnit: 'day' });
  await eventually(() => expect(textOf('agreed-finish')).toBe('Finish 5 Mar | Agreed 3 Mar, 2 working days late'));
  await press(/^1 task slipped since/);
  expect([rowIds(), textOf('task-row-Paint')]).toEqual([['Paint'], expect.stringContaining('+2d')]);

  await press(/^Update Paint/);
  await press('Add after');
  await type('After “Paint”', 'Snags');
  const input = field('After “Paint”');
  for (let returns = 0; returns < 2; returns++) await act(() => input.props.onSubmitEditing());
  await eventually(() => expect(toast()).toMatch(/Added “Snags”.*hid/));
  await press('Undo');

  await press('Dashboard');
  await press('Agreed plan');
  await press('Replace with the current dates');
  expect(textOf('agreed-finish')).toContain('Agreed 5 Mar, on time');
  await press('Agreed plan');
  await press('Clear the agreed plan');
  expect([toast(), textOf()]).toEqual([expect.stringContaining('Cleared'), expect.stringContaining('Agree this plan')]);
  await press('Undo');
  await press('Undo');
  expect(textOf('agreed-finish')).toContain('2 working days late');
});

test('a phone set to 12 hours shows and takes times that way, and a copy of the project starts afresh', async () => {
  native.localization.getCalendars.mockReturnValue([{ timeZone: 'Europe/Berlin', uses24hourClock: false }]);
  const { account, id } = await openPlan(CHAIN, NAMES);
  await press(row('Paint'));
  expect(field('Start time').props).toMatchObject({ value: '9:00 AM', keyboardType: 'numbers-and-punctuation' });
  await type('Start time', '2 pm');
  await press('Save');
  expect(textOf(find('task-row-Paint'))).toContain('3 Mar, 2:00 PM – 4 Mar, 2:00 PM');

  quit();
  await launch();
  await press('Actions for Test');
  await press('Duplicate');
  await press(/22 March/);
  await type('Name', 'Second house');
  await press('Close');
  await press('Keep editing');
  await press('Duplicate');
  await eventually(async () => expect((await account.get('/projects')).body.projects).toHaveLength(2));
  const copy = (await account.get('/projects')).body.projects.find((project) => project.id !== id);
  expect(copy.name).toBe('Second house');
  const plan = await onServer(account, copy.id);
  expect([startsOf(plan), plan.task('Pour').status]).toEqual([['Dig 22', 'Pour 23', 'Paint 24'], 'notStarted']);
});
