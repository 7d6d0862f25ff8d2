import { RIGHT_AFTER } from '@/core/edits/links';
import {
  countRenders,
  days,
  eventually,
  field,
  goOffline,
  goOnline,
  openPlan,
  press,
  row,
  textOf,
  toast,
  type,
  wait,
} from './support';

/** Walls 1–2 March, Roof 5 March; Order 1–9 March. */
const HOUSE = [
  { name: 'Walls', start: '2027-03-01 09:00', duration: days(2) },
  { name: 'Roof', parentId: 'Walls', follows: 'end', gap: days(2) },
  { name: 'Order', start: '2027-03-01 09:00', duration: days(7) },
];
const valueOf = (label) => field(label).props.value;
const dayOf = (time) => time.slice(5, 10);

async function pickDate(label, date) {
  await press(new RegExp(`^${label}: `));
  await type('Date', date);
  await press('Done');
}

describe('links in the editor', () => {
  test('the parent’s edge alone moves nothing, a gap does, and so does “Start right after”', async () => {
    const { onServer } = await openPlan(HOUSE);
    await press(row('Roof'));
    expect(textOf()).toMatch(/Follows Walls.*2 days after Walls ends \| Sets the start/);
    expect(textOf()).toContain('Slack | before the finish moves | 2 days');
    await press('2 days after Walls ends');
    await press('Its start');
    expect(textOf()).toMatch(/4 days after Walls starts.*Starts Fri,? 5 Mar/);
    await type('Gap', 'x');
    expect(textOf()).toContain('Enter a number');
    await type('Gap', '99999');
    expect(textOf()).toContain('Dates must stay between 1900 and 2200');
    await type('Gap', '1');
    await press('Before');
    expect(textOf()).toMatch(/1 day before Walls starts.*Starts Fri,? 26 Feb/);
    await press('Done');
    await press('Save');
    expect((await onServer()).task('Roof')).toMatchObject({ follows: 'start', gapValue: -1 });

    await press(row('Roof'));
    await press('Start right after');
    expect(textOf()).toMatch(/Wed,? 3 Mar.*Right after Walls ends/);
    await press('Save');
    expect((await onServer()).task('Roof')).toMatchObject({ follows: 'end', gapValue: 0 });
  });

  test('a wait says that it will push, stops a start, takes a lag and a kind, and goes without moving the task', async () => {
    const { onServer } = await openPlan(HOUSE);
    await press(row('Roof'));
    await press('Also waits for: Add');
    expect(textOf()).toContain('Pushes this to 10 Mar');
    expect(textOf()).not.toContain('Walls');
    await press('Order');
    expect(textOf()).toMatch(/Wed,? 10 Mar.*Right after Order ends \| Sets the start.*Critical.*Finish 9 → 10 Mar/);
    expect(textOf()).toContain('2 days after Walls ends | Would allow a start on 5 Mar');
    expect(Object.keys(await countRenders(() => type('Notes', 'Slates'))).join()).not.toMatch(/LinkRow|TimeInput/);
    await pickDate('Start', '8/3');
    expect(textOf()).toMatch(/Start \| Wed,? 10 Mar \| Waits for Order, so it starts Wed,? 10 Mar/);
    await press('Right after Order ends');
    await type('Lag', '99999');
    expect(textOf()).toMatch(/Lag.*Dates must stay between 1900 and 2200/);
    await type('Lag', '3');
    await press('More options');
    await press('Finish to finish');
    expect(textOf()).toContain('Earliest end: 3 days after Order ends');
    await press('Done');
    await press('Save');
    let stored = await onServer();
    expect(stored.links).toMatchObject([{ fromId: 'Order', toId: 'Roof', kind: 'FF', lagValue: 3 }]);
    expect(dayOf(stored.task('Roof').start)).toBe('03-12');

    await press(row('Order'));
    await press('Parent task: No parent');
    expect(textOf()).not.toContain('Roof');
    await press('Close');
    await type('Duration', '8');
    await press('Followed by: Roof');
    await press('Roof');
    await press('Save and open');
    expect(textOf()).toMatch(/Start \| Mon,? 15 Mar/);
    await press('Stop waiting for Order');
    await press('Save');
    stored = await onServer();
    expect(stored.links).toEqual([]);
    expect(dayOf(stored.task('Roof').start)).toBe('03-15');
  });

  test('the 101st wait, and a cycle that another device closes, are refused at the field', async () => {
    const names = Array.from({ length: 100 }, (_, n) => `T${n}`);
    const { editElsewhere } = await openPlan([
      { name: 'Last', waits: names },
      { name: 'Extra' },
      ...names.map((name) => ({ name })),
    ]);
    await press(row('Last'));
    expect(textOf()).toMatch(/Right after T4 ends \| [^|]*\| Right after T99 ends \| Sets the start/);
    await press('Also waits for: Add');
    await press('Extra');
    expect(textOf()).toContain('Right after Extra ends');
    await press('Show all 101');
    expect(textOf()).toContain('Right after T50 ends');
    await press('Save');
    expect(textOf()).toContain('Add | A task waits for at most 100 others');
    await press('Stop waiting for T0');
    await editElsewhere('tasks/Extra', { parentId: 'Last' });
    await eventually(() => expect(textOf()).toContain('Add | A task cannot be its own ancestor'));
  });

  test('a task says why it has lost its parent, when two devices have linked a pair both ways', async () => {
    const { editElsewhere, onServer } = await openPlan(HOUSE);
    goOffline();
    await press(row('Order'));
    await press('Parent task: No parent');
    await press('Walls');
    await press('Save');
    await wait(1000);
    await editElsewhere('tasks/Walls', { parentId: 'Order' });
    goOnline();
    await onServer();
    await press(row('Order'));
    await eventually(() => expect(textOf()).toMatch(/No parent.*No longer follows Walls: with a link made on another/));
  });

  test('a new task stays on Monday in elapsed time, and stands right after the parent that it is given', async () => {
    const { onServer } = await openPlan([HOUSE[0], { name: 'Friday', start: '2027-03-05 09:00' }]);
    await press('Add task');
    await press('Elapsed');
    expect(textOf()).toMatch(/Start \| Mon,? 8 Mar/);
    await press('Working');
    await press('Parent task: No parent');
    await press('Friday');
    await press('Elapsed');
    expect(textOf()).toMatch(/Start \| Mon,? 8 Mar/);
    await press('Working');
    expect(textOf()).toMatch(/Start \| Mon,? 8 Mar.*Right after Friday ends/);
    await press('Elapsed');
    await press('Parent task: Friday');
    await press('Walls');
    expect(textOf()).toMatch(/Start \| Tue,? 2 Mar.*Right after Walls ends/);
    await press('Parent task: Walls');
    await press('No parent');
    await press('Working');
    await press('Parent task: No parent');
    await press('Walls');
    expect(textOf()).toMatch(/Start \| Wed,? 3 Mar.*Right after Walls ends/);
    await type('Name', 'Roof');
    await press('Save');
    const roof = (await onServer()).task('Roof');
    expect([roof.parentId, roof.gapValue, dayOf(roof.start)]).toEqual(['Walls', 0, '03-03']);
  });

  test.each([
    ['“Start right after”', ['Start right after']],
    ['a new wait', ['Also waits for: Add', 'Order']],
  ])('a start on Monday that %s gave is saved as shown in elapsed time', async (_how, taps) => {
    const hasGap = taps.length === 1;
    const { onServer } = await openPlan([
      { ...HOUSE[2], duration: days(5) },
      hasGap ? { ...HOUSE[1], parentId: 'Order' } : { name: 'Roof', start: '2027-03-01 09:00' },
    ]);
    await press(row('Roof'));
    for (const name of [...taps, 'Elapsed']) await press(name);
    expect(textOf()).toMatch(/Start \| Mon,? 8 Mar/);
    await press('Save');
    expect((await onServer()).task('Roof').start).toContain('2027-03-08T09:00');
  });
});

describe('completed tasks', () => {
  const DONE_CHILD = [HOUSE[0], { ...HOUSE[1], status: 'complete' }];

  test.each(['in the editor', 'from the toast'])('are left behind %s', async (where) => {
    const { onServer } = await openPlan(DONE_CHILD);
    await press(row('Walls'));
    await pickDate('Start', '2/3');
    expect(textOf()).toContain('1 completed task moves too');
    if (where === 'from the toast') {
      await press('Save');
      expect(toast()).toContain('1 completed task moved too');
      expect(dayOf((await onServer()).task('Roof').start)).toBe('03-08');
    }
    await press('Leave completed tasks');
    if (where === 'in the editor') await press('Save');
    const { task } = await onServer();
    expect([dayOf(task('Walls').start), dayOf(task('Roof').start)]).toEqual(['03-02', '03-05']);
  });

  test('the last tick of a task that is ahead of plan offers to end it today', async () => {
    const { onServer } = await openPlan(
      [
        { ...HOUSE[0], duration: days(5), todos: ['Bricks'] },
        { name: 'Roof', parentId: 'Walls', ...RIGHT_AFTER },
      ],
      { view: 'todo' },
    );
    await press('Bricks');
    expect(toast()).toContain('Ending today pulls 1 task forward (Finish 8 → 2 Mar)');
    await press('End today');
    expect(toast()).toContain('Finish 8 → 2 Mar');
    expect(dayOf((await onServer()).task('Walls').end)).toBe('03-01');
  });
});

test('deleting a parent can close up the chain', async () => {
  const { onServer } = await openPlan([HOUSE[0], HOUSE[1], { name: 'Gutters', parentId: 'Roof', ...RIGHT_AFTER }]);
  await press(row('Roof'));
  await press('Delete');
  expect(textOf()).toMatch(/Delete both tasks \| Finish 8 → 2 Mar.*Delete and close up \| Finish 8 → 5 Mar/);
  await press('Delete and close up');
  expect((await onServer()).task('Gutters')).toMatchObject({ parentId: 'Walls', gapValue: 2 });
});

describe('the editor’s other fields', () => {
  test('a calculated duration changes its unit and keeps its dates', async () => {
    const { onServer } = await openPlan(HOUSE);
    await press(row('Walls'));
    await pickDate('End', '5/3');
    await press('Unit: Days');
    await press('Weeks');
    expect(valueOf('Duration')).toBe('1');
    await press('Unit: Weeks');
    await press('Hours');
    expect(valueOf('Duration')).toBe('40');
    await press('Save');
    const { start, durationValue, durationUnit } = (await onServer()).task('Walls');
    expect([dayOf(start), durationValue, durationUnit]).toEqual(['03-01', 40, 'hour']);
  });

  test('of status and percent, the one touched last leads', async () => {
    const { onServer } = await openPlan(HOUSE);
    await press(row('Walls'));
    await type('% complete', '100');
    await press('In progress');
    expect(valueOf('% complete')).toBe('99');
    await press('Complete');
    expect(valueOf('% complete')).toBe('100');
    await type('% complete', '40');
    await press('On hold');
    await press('Save');
    expect((await onServer()).task('Walls')).toMatchObject({ status: 'onHold', percent: 40 });
  });

  test('what a picker makes is stored only with the task, and another device’s resource stays', async () => {
    const { onServer, editElsewhere } = await openPlan(HOUSE, { resources: ['Ben'] });
    async function make(picker, name) {
      await press(picker);
      await type('Search', name);
      await press(`Create “${name}”`);
    }
    await press(row('Walls'));
    await make('Phase: No phase', 'Dropped');
    await press('Close');
    await press('Discard');
    await press(row('Walls'));
    await make('Phase: No phase', 'Replaced');
    await make('Phase: Replaced', 'Shell');
    await make('Resources: No resource', 'Ana');
    await press('Done');
    await editElsewhere('tasks/Walls', { resourceIds: ['Ben'] });
    await eventually(() => expect(textOf()).toContain('Ana | Ben'));
    await press('Save');
    const { phases, resources, task } = await onServer();
    expect(phases).toMatchObject([{ name: 'Shell', id: task('Walls').phaseId }]);
    expect([...task('Walls').resourceIds].sort()).toEqual(resources.map(({ id }) => id).sort());
    expect(resources).toHaveLength(2);
  });
});

describe('Project Settings', () => {
  test('a special day is checked and shows its effect, and only what the user changed is written', async () => {
    const { onServer, editElsewhere } = await openPlan(HOUSE, { view: 'settings', phases: ['Shell'] });
    await press('Add special day');
    await pickDate('First day', '4/3');
    await pickDate('Last day', '3/3');
    expect(textOf()).toContain('The end cannot be before the start');
    await pickDate('Last day', '5/3');
    await type('Name', 'Frost');
    await press('Done');
    expect(textOf()).toContain('Changes the dates of 2 tasks · Finish 9 → 11 Mar');
    await type('Add phase', ' shell');
    expect(textOf()).toContain('This name is already in use');
    await type('Add phase', '');

    await press('Sunday');
    expect(textOf()).toContain('Finish 9 → 10 Mar');
    await editElsewhere('project', { workDays: [1, 2, 3, 4, 5, 6] });
    await eventually(() => expect(textOf()).toContain('Finish 8 → 9 Mar'));
    await press('Save');
    expect(toast()).toContain('2 tasks have new dates · Finish 8 → 9 Mar');
    const { project, specialDays } = await onServer();
    expect(project.workDays).toEqual([0, 1, 2, 3, 4, 5, 6]);
    expect(specialDays).toMatchObject([{ name: 'Frost', from: '2027-03-04', to: '2027-03-05', working: false }]);
  });

  test('public holidays need the server, are ticked for a region, and are not added twice', async () => {
    const { onServer } = await openPlan([{ name: 'Walls', start: '2027-03-22 09:00', duration: days(6) }], {
      view: 'settings',
      specialDays: [{ name: 'Our Easter', from: '2027-03-29' }],
    });
    async function choose(row, name) {
      await press(new RegExp(`^${row}: `));
      await type('Search', name);
      await press(name);
    }
    goOffline();
    await press('Public holidays');
    expect(textOf()).toContain('cannot be reached');
    goOnline();
    await press('Try again');
    await choose('Country', 'Germany');
    await choose('Region', 'Bayern');
    expect(textOf()).toMatch(/Epiphany.*Finish 30 → 31 Mar/);
    await press(/Epiphany/);
    await press(/^Use \d+ holidays/);
    // Opened again, it is at the same region, and Epiphany stays unticked.
    await press('Public holidays');
    expect(textOf()).toContain('Region | Bayern');
    await press(/^Use \d+ holidays/);
    await press('Save');
    const names = (await onServer()).specialDays.map(({ name }) => name);
    expect(names).toEqual(expect.arrayContaining(['Good Friday', 'Our Easter', 'Corpus Christi']));
    expect(names.filter((name) => /Epiphany|Easter Monday/.test(name))).toEqual([]);
  });
});
