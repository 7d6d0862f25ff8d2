import fc from 'fast-check';
import { Toaster } from 'sonner-native';
import { RIGHT_AFTER } from '@/core/edits/links';
import { runs } from '@/core/testing/runs';
import { staircase } from '@/core/testing/staircase';
import {
  boxOf,
  chooseAction,
  countRenders,
  countViews,
  days,
  eventually,
  find,
  holdAndDrag,
  native,
  openPlan,
  press,
  pressBack,
  resize,
  screen,
  styleOf,
  swipe,
  swipeTrackpad,
  TABLET,
  tap,
  textOf,
  toast,
  touchDown,
  type,
  wait,
} from './support';
import { bar, DEVICES, name, placeOf, viewWidth } from './support/gantt';
import { frameInWindow, nativeViews } from './support/layout';

const view = 'gantt';

function isInView(id) {
  const { x, width } = placeOf(bar(id));
  return x >= 0 && x + width <= viewWidth();
}

async function display(option) {
  await press('Display');
  await press(option);
  await pressBack();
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

test('a name tap, a lift, each new target and the link are felt', async () => {
  const { onServer } = await openPlan(staircase(4), { view });
  await tap(name('Task3'));
  await wait();
  const finger = await touchDown(name('Task0'));
  await finger.hold();
  for (const id of ['Task1', 'Task2']) await finger.moveTo(name(id));
  await finger.lift();
  expect(native.haptics.impactAsync.mock.calls.flat()).toEqual(['soft', 'medium', 'light', 'light', 'heavy']);
  expect((await onServer()).task('Task2').parentId).toBe('Task0');
});

test('a link’s result is a toast above the rows or, while children are tapped, stands in the link bar', async () => {
  await openPlan(staircase(5), { view });
  await holdStill('Task0');
  await tap(name('Task1'));
  await wait();
  expect(textOf('gantt-link-bar')).toContain('“Task0” is now the parent of “Task1”');
  expect(screen.queryByTestId('toast')).toBe(null);

  // A drag that is cancelled goes back to the children of the earlier parent.
  const finger = await touchDown(name('Task3'));
  await finger.hold();
  await finger.moveTo(name('Task4'));
  expect(textOf('gantt-caption')).toContain('“Task3” becomes the parent of “Task4”');
  await finger.cancel();
  expect([textOf('gantt-link-bar'), screen.queryByTestId('gantt-caption')]).toEqual([
    expect.stringMatching(/^Tap the children of “Task0”/),
    null,
  ]);
  await swipe(name('Task3'), 0, 44);
  await tap(name('Task2'));
  expect(textOf('gantt-link-bar')).toContain('“Task0” is now the parent of “Task2”');

  await press('Done');
  await holdAndDrag(name('Task3'), name('Task4'));
  expect(toast()).toContain('“Task3” is now the parent of “Task4”');
  const rowsTop = frameInWindow().y + boxOf(find('gantt-view'), find('gantt')).y;
  expect(screen.UNSAFE_getByType(Toaster).props.positionerStyle).toMatchObject({ top: 0, height: rowsTop });
  await press('Tasks');
  await wait();
  expect(screen.queryByTestId('toast')).toBe(null);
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

test.each(DEVICES)(
  'a rest of 0.4 s before a scroll links nothing, nor does a scroll that creeps off, on %s',
  async (_, size) => {
    const { onServer } = await openPlan(staircase(40), { size, view });
    for (const [creep, rest] of [
      [0, 400],
      [6, 600],
    ]) {
      const top = placeOf(name('Task8')).y;
      const finger = await touchDown(name('Task8'));
      await finger.moveBy(0, -creep);
      await finger.hold(rest);
      await finger.moveBy(0, creep - 88);
      await finger.lift();
      expect(placeOf(name('Task8')).y).toBe(top - 88);
    }
    expect((await onServer()).tasks.filter(({ parentId }) => parentId)).toEqual([]);
  },
);

const FAMILY = [
  { name: 'C', duration: days(2) },
  { name: 'D', parentId: 'C', follows: 'end', gap: days(1) },
  { name: 'G', start: '2027-03-01 09:00', duration: days(5) },
  { name: 'Far', start: '2027-09-06 09:00', parentId: 'C' },
];

async function holdStill(id) {
  const finger = await touchDown(name(id));
  await finger.hold();
  await finger.lift();
}

test.each(DEVICES)(
  'linking onto a child asks, offers to start right after, and a second tap puts all back, on %s',
  async (_, size) => {
    const { onServer } = await openPlan(FAMILY, { size, view });
    const placement = async () => {
      const { parentId, follows, gapValue, start } = (await onServer()).task('D');
      return [parentId, follows, gapValue, start.slice(5, 10)];
    };
    await holdStill('G');
    await tap(name('D'));
    expect(textOf()).toContain('Waiting pushes “D” to Mon 8 Mar');
    await press('Replace “C”');
    expect(await placement()).toEqual(['G', 'start', 3, '03-04']);
    await press('Start right after');
    expect(await placement()).toEqual(['G', 'end', 0, '03-08']);
    await tap(name('D'));
    expect(await placement()).toEqual(['C', 'end', 1, '03-04']);

    await tap(name('D'));
    await press('Also wait for “G”');
    expect([await placement(), find(name('D')).props['aria-checked']]).toEqual([['C', 'end', 1, '03-08'], true]);
    await tap(name('D'));
    expect([await placement(), (await onServer()).links]).toEqual([['C', 'end', 1, '03-04'], []]);

    // An arrow only shows its bar.
    await tap('gantt-arrow-Far');
    await wait();
    expect([isInView('Far'), (await onServer()).task('Far').parentId]).toEqual([true, 'C']);
    expect(textOf()).not.toContain('already follows');
  },
);

test('a screen reader shows a bar, links, unlinks, edits and turns pages', async () => {
  const { onServer } = await openPlan([...FAMILY, ...staircase(40)], { view });
  await chooseAction(name('Far'), 'show');
  await wait();
  expect(isInView('Far')).toBe(true);
  await chooseAction(name('Far'), 'unlink');
  await chooseAction(name('G'), 'link');
  await chooseAction(name('Far'), 'activate');
  expect((await onServer()).task('Far').parentId).toBe('G');
  await chooseAction(name('G'), 'nextRows');
  // Each page begins with the last row of the one before.
  const page = frameInWindow().height - 56 - 44;
  const scrolled = (n) => (FAMILY.length + n) * 44 - placeOf(name(`Task${n}`)).y;
  expect(scrolled(10)).toBe(page);
  await chooseAction(name('Task10'), 'nextRows');
  expect(scrolled(24)).toBe(2 * page);
  await chooseAction(name('Task24'), 'previousRows');
  expect(scrolled(10)).toBe(page);
  await chooseAction(name('Task10'), 'edit');
  expect(textOf()).toContain('Save');
});

test('phases fold, show their span and percent, and select their tasks', async () => {
  const tasks = [
    { name: 'Dig', duration: days(2), phaseId: 'Ground', percent: 100 },
    { name: 'Pour', parentId: 'Dig', ...RIGHT_AFTER, duration: days(2), phaseId: 'Ground' },
    { name: 'Walls', parentId: 'Pour', ...RIGHT_AFTER, phaseId: null },
  ];
  await openPlan(tasks, { view, phases: ['Ground'], size: TABLET });
  await display('Group by phase');
  expect(textOf('gantt-phase-Ground')).toBe('Ground | 50%');
  const [phase, first, last] = ['gantt-phase-bar-Ground', bar('Dig'), bar('Pour')].map(placeOf);
  expect(phase.x).toBeCloseTo(first.x);
  expect(phase.x + phase.width).toBeCloseTo(last.x + last.width);
  await tap('gantt-phase-Ground');
  expect([find('gantt-phase-Ground').props['aria-expanded'], placeOf(name('Walls')).y]).toEqual([false, 88]);

  // Walking to a folded task unfolds it.
  await tap(name('Walls'));
  await press('Right after Pour ends');
  expect(textOf('gantt-card')).toMatch(/^Pour/);
  await press('Select');
  await tap('gantt-phase-Ground');
  expect(textOf()).toContain('2 selected');
});

test.each(DEVICES)(
  'special days, week numbers, overdue tasks, the critical path and the agreed plan show, on %s',
  async (_, size) => {
    const tasks = [
      { name: 'Late', start: '2027-02-24 09:00' },
      { name: 'Long', start: '2027-03-01 09:00', duration: days(8) },
      { name: 'November', start: '2026-11-23 09:00', percent: 100 },
    ];
    const specialDays = [
      { name: 'Fair', from: '2027-03-03' },
      { name: 'Push', from: '2027-03-06', working: true },
    ];
    const { editElsewhere } = await openPlan(tasks, { size, view: 'dashboard', specialDays });
    await press(/^Agree/);
    await press('Gantt');
    await press('Week');
    await editElsewhere('tasks/Long', { durationValue: 9 });
    await eventually(() => expect(placeOf(bar('Long')).width - placeOf('gantt-agreed-Long').width).toBeCloseTo(15));
    await tap(name('Long'));
    await wait();
    expect(textOf('gantt-date-2027-03-01')).toBe('W9\n1 – 7');
    const shades = screen.getAllByTestId('gantt-special-days', { includeHiddenElements: true });
    expect(shades.map((shade) => styleOf(shade).width)).toEqual([15]);
    // Each name is turned about its middle, and begins below the bar and the label that cross its day.
    for (const day of ['Fair', 'Push']) {
      const { top, width, lineHeight } = styleOf(screen.getByText(day, { includeHiddenElements: true }));
      expect(Math.floor((top - (width - lineHeight) / 2) / 44)).toBe(2);
    }
    expect([textOf(name('Late')), textOf(name('November'))]).toEqual(['Late | Overdue', 'November']);

    await display('Critical path');
    expect(['Late', 'Long'].map((id) => styleOf(find(bar(id))).borderWidth)).toEqual([1, 2]);
    expect(find(name('Long')).props['aria-label']).toContain('Critical');
    await tap(name('November'));
    await wait();
    expect(textOf('gantt-pinned-title')).toMatch(/^Nov/);
  },
);

test('the first view shows most bars, until a scale is picked', async () => {
  const weekly = staircase(20).map((task, n) => ({ ...task, start: task.start + n * 4 * 1440 }));
  await openPlan(weekly, { view });
  expect(weekly.slice(0, 12).filter((task) => isInView(task.name)).length).toBeGreaterThan(9);
  await press('Day');
  await press('Tasks');
  await type('Search', 'Task');
  await press('Gantt');
  expect(placeOf(bar('Task0')).width).toBeCloseTo(3 * 34);
});

test.each(DEVICES)(
  'a long label can be panned to its end, also by a trackpad, and leaves the name to its column if it must, on %s',
  async (_, size) => {
    const resources = ['Plasterers-and-decorators', 'Scaffolding-crew'];
    await openPlan([{ name: 'Walls', resourceIds: resources }], { size, view, resources });
    for (const label of ['% complete', 'Resource', 'Dates']) await display(label);
    const label = `${size === TABLET ? 'Walls · ' : ''}0% · Plasterers-and-decorators, Scaffolding-crew · 1 Mar`;
    expect(textOf(bar('Walls'))).toBe(label);
    await swipeTrackpad('gantt', -300, 0);
    expect(placeOf(bar('Walls')).x + 7 * label.length).toBeLessThan(viewWidth() + 150);
    await swipe('gantt-view', -200, 0);
    expect([placeOf(bar('Walls')).x + 8 * label.length < viewWidth(), textOf(bar('Walls'))]).toEqual([true, label]);
  },
);

test.each(DEVICES)('a view no higher than the scroll thumb keeps its camera, on %s', async (_, size) => {
  await openPlan(staircase(40), { size, view });
  await resize({ width: 844, height: 254 });
  const finger = await touchDown('gantt', { x: 600 - 6, y: 56 + 10 });
  await finger.moveBy(0, 12);
  await finger.moveBy(-40, 0);
  await finger.lift();
  const { x, y } = placeOf(nativeViews().find(({ props }) => props.testID?.startsWith('gantt-bar-')));
  expect([x, y].map(Number.isFinite)).toEqual([true, true]);
});

test.each(DEVICES)('a right-to-left name keeps its direction to itself in a label, on %s', async (_, size) => {
  await openPlan([{ id: 'Paint', name: 'לצבוע (PVC) מחר!' }], { size, view });
  await display('% complete');
  expect(textOf(bar('Paint'))).toBe('\u200e\u2068לצבוע (PVC) מחר!\u2069 · 0%');
});

test.each(DEVICES)('swipes, slow scrolls, flings, pinches and slipped taps change no data, on %s', async (_, size) => {
  const linked = staircase(60).map((task, n) => ({ ...task, parentId: n % 4 ? `Task${n - 1}` : null }));
  const { onServer } = await openPlan(linked, { size, view });
  const before = await onServer();
  const between = (min, max) => fc.integer({ min, max });
  const anyTouch = fc.record({
    kind: fc.constantFrom('swipe', 'slow', 'fling', 'pinch', 'slip', 'name'),
    at: fc.record({ x: between(5, 385), y: between(60, 500) }),
    onGrip: fc.option(fc.constantFrom('start', 'move', 'end'), { freq: 2 }),
    by: fc.record({ x: between(-150, 150), y: between(-150, 150) }),
  });
  for (const { kind, at, onGrip, by } of fc.sample(anyTouch, {
    numRuns: runs(40),
    seed: Number(process.env.SEED ?? 15),
  })) {
    const hasGrips = screen.queryByTestId('gantt-grip-move') !== null;
    const finger = await (kind === 'name'
      ? touchDown('gantt', { ...at, x: 40 })
      : hasGrips && onGrip
        ? touchDown(`gantt-grip-${onGrip}`)
        : touchDown('gantt', at));
    if (kind === 'slow') await finger.hold(400);
    if (kind === 'pinch') await finger.pinch(100, 100 + by.x / 2);
    else if (kind === 'slip' || kind === 'name') await finger.moveBy(by.x / 20, by.y / 20);
    // Along its row, a grip is meant to move.
    else
      await finger.moveBy(by.x, hasGrips ? Math.max(Math.abs(by.y), Math.abs(by.x) / 2) * (by.y < 0 ? -1 : 1) : by.y);
    await finger.lift(kind === 'fling' ? { x: 8 * by.x, y: 8 * by.y } : undefined);
    if (screen.queryByText('Save')) await pressBack();
  }
  expect((await onServer()).project.version).toBe(before.project.version);
});

test('a pinch remounts no SVG, their bitmaps are small, and a scroll renders little', async () => {
  const tasks = staircase(200).map((task, n) => ({
    ...task,
    parentId: n % 12 ? `Task${n - 1}` : null,
    waits: n > 9 && n % 2 ? [`Task${n - 9}`] : [],
  }));
  await openPlan(tasks, { view });
  await press('Day');
  await swipe('gantt-view', -200, -300);
  const svgs = () => nativeViews(find('gantt')).filter(({ type }) => type.startsWith('RNSVGSvgView'));
  // Four bytes for each of nine pixels to a point. Version 0.1 had 61 MB.
  const megabytes = () => svgs().reduce((sum, { props }) => sum + (props.bbWidth * props.bbHeight * 36) / 1e6, 0);
  expect(megabytes()).toBeGreaterThan(1);
  const finger = await touchDown('gantt-view', { x: 20, y: 300 });
  for (let spread = 220; spread > 30; spread /= 1.1) {
    const mounted = svgs();
    await finger.pinch(spread);
    expect(mounted.filter((svg) => !svgs().includes(svg)).length).toBe(0);
    expect(megabytes()).toBeLessThan(61 / 2);
  }
  await finger.lift();
  expect(placeOf(bar('Task10')).width).toBeLessThan(20);
  expect(countViews(find('gantt'))).toBeLessThan(400);
  const renders = await countRenders(() => swipe('gantt-view', 0, -12 * 44));
  expect([renders.Name, renders.Bar].map((count) => count < 24)).toEqual([true, true]);
});
