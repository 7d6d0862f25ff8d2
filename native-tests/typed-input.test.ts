import { session } from '@/store/session/current';
import { eventually, openPlan, overrule, press, pressBack, textOf, type, typeWithoutLeaving } from './support';

const HOW = [
  ['deleted', { deleted: true }, 'Restore'],
  ['deleted for good', { erased: true }, 'Keep a copy'],
];

/** The account's one live project, once the app has sent everything. */
const liveProject = ({ account }) =>
  eventually(async () => {
    expect(session.state.getState().open.workspace.unsent).toBe(0);
    const { projects } = (await account.get('/projects')).body;
    expect(projects).toHaveLength(1);
    return (await account.get(`/projects/${projects[0].id}`)).body;
  });

const offered = (answer) => eventually(() => expect(textOf()).toContain(`${answer} | Discard`));
const projectHere = () => session.state.getState().open.workspace.projects[0].plan.project;
const erasedHere = () => eventually(() => expect(projectHere().erased).toBe(true));

test.each(HOW)('unsaved settings are offered back when their project is %s', async (_how, deletion, answer) => {
  const plan = await openPlan([{ name: 'Roof' }], { view: 'settings' });
  await type('Name', 'Barn');
  await type('Add phase', 'Shell');
  await type('Workday start', '9:');
  await overrule(plan, 'project', deletion);
  await offered(answer);
  await press(answer);
  const { project, phases, tasks } = await liveProject(plan);
  expect([project.id === plan.id, project, phases, tasks]).toMatchObject([
    !deletion.erased,
    { name: 'Barn', workStart: '09:00' },
    [{ name: 'Shell' }],
    [{ name: 'Roof' }],
  ]);
});

test.each(['project', 'tasks/Pack'].flatMap((path) => HOW.map((how) => [path, ...how])))(
  'typed to-dos are offered back when %s is %s',
  async (path, _how, deletion, answer) => {
    const plan = await openPlan([{ name: 'Pack', todos: ['Tent'] }], { view: 'todo' });
    await press('Edit');
    await type('Add to-do', 'Stove');
    await typeWithoutLeaving('To-do', 'Tent pegs');
    await overrule(plan, path, deletion);
    await offered(answer);
    await press(answer);
    await press('Dashboard');
    const { tasks, todos } = await liveProject(plan);
    expect([tasks.length, todos.map(({ text }) => text)]).toEqual([1, ['Tent pegs', 'Stove']]);
    expect(textOf()).not.toContain('Dismiss');
  },
);

test.each(HOW)('a typed task is offered back when its project is %s', async (_how, deletion, answer) => {
  const plan = await openPlan([{ name: 'Roof' }]);
  await type('Quick add', 'Gutters, 2d');
  await overrule(plan, 'project', deletion);
  await offered(answer);
  await press(answer);
  expect((await liveProject(plan)).tasks).toMatchObject([{ name: 'Roof' }, { name: 'Gutters', durationValue: 2 }]);
});

test('the offer outlasts Back, and makes a copy of a project that is deleted for good under it', async () => {
  const plan = await openPlan([], { view: 'settings' });
  await type('Name', 'Barn');
  await overrule(plan, 'project', { deleted: true });
  await offered('Restore');
  await pressBack();
  await press('Keep editing');
  await overrule(plan, 'project', { erased: true });
  await erasedHere();
  await press('Restore');
  expect((await liveProject(plan)).project.name).toBe('Barn');
});

test('a special day is saved in a copy of a project that was deleted for good', async () => {
  const plan = await openPlan([{ name: 'Roof' }], { view: 'calendar?day=2027-03-05' });
  await press('Make this a day off');
  await type('Name', 'Fair');
  await overrule(plan, 'project', { erased: true });
  await erasedHere();
  await press('Save');
  expect(await liveProject(plan)).toMatchObject({ tasks: [{ name: 'Roof' }], specialDays: [{ name: 'Fair' }] });
});

test.each(HOW)(
  'a special day that is open over the settings is kept when its project is %s',
  async (_how, deletion) => {
    const plan = await openPlan([{ name: 'Roof' }], { view: 'settings' });
    await press('Add special day');
    await type('Name', 'Fair');
    await overrule(plan, 'project', deletion);
    await eventually(() => expect(projectHere().deleted).toBe(true));
    await press('Done');
    if (!deletion.erased) await eventually(() => press('Restore'));
    expect(await liveProject(plan)).toMatchObject({ tasks: [{ name: 'Roof' }], specialDays: [{ name: 'Fair' }] });
  },
);

test('such a day is kept too after the other settings have been offered back', async () => {
  const plan = await openPlan([], { view: 'settings' });
  await type('Name', 'Barn');
  await press('Add special day');
  await type('Name', 'Fair');
  await overrule(plan, 'project', { deleted: true });
  await offered('Restore');
  await press('Restore');
  await press('Done');
  expect(await liveProject(plan)).toMatchObject({ project: { name: 'Barn' }, specialDays: [{ name: 'Fair' }] });
});
