import { RIGHT_AFTER } from '@/core/edits/links';
import { staircase } from '@/core/testing/staircase';
import {
  chooseAction,
  countRenders,
  days,
  enter,
  eventually,
  find,
  hours,
  isAndroid,
  openPlan,
  press,
  pressBack,
  screen,
  TABLET,
  tap,
  textOf,
  toast,
  touchDown,
  wait,
} from './support';
import { bar, DEVICES, dragGrip, name, placeOf, viewWidth } from './support/gantt';

const view = 'gantt';
const DAY_WIDTH = 34;
const CHAIN = [
  { name: 'Walls', start: '2027-03-02 09:00', duration: days(2) },
  { name: 'Roof', parentId: 'Walls', ...RIGHT_AFTER },
  { name: 'Call', start: '2027-03-03 10:00', duration: hours(0.25) },
  { name: 'Keys', start: '2027-03-03 09:00', milestone: true },
];

async function openAt(id, tasks = CHAIN, options) {
  const { onServer, ...plan } = await openPlan(tasks, { view, ...options });
  await press('Day');
  await tap(name(id));
  await wait();
  /** The days of the month on which tasks start and end. */
  const datesOf = async (...ids) => {
    const { task } = await onServer();
    return ids.map((one) => `${Number(task(one).start.slice(8, 10))}-${Number(task(one).end.slice(8, 10))}`).join(' ');
  };
  return { ...plan, onServer, datesOf };
}

test.each([
  ['move', 1, '3–4 Mar · 2 days', '1 task follows · Finish 4 → 5 Mar', '3-4 5-5'],
  ['end', 2, '2–5 Mar · 4 days', '1 task follows · Finish 4 → 8 Mar', '2-5 8-8'],
  ['start', -1, '1–3 Mar · 3 days', 'The finish stays', '1-3 4-4'],
])('the %s grip previews its drag, which is one undo', async (grip, distance, dates, effect, result) => {
  const { datesOf } = await openAt('Walls', CHAIN, grip === 'end' && { size: TABLET });
  const finger = await dragGrip(grip, distance * DAY_WIDTH);
  expect([textOf('gantt-caption'), await datesOf('Walls', 'Roof')]).toEqual([`${dates} | ${effect}`, '2-3 4-4']);
  const ghosts = screen.getAllByTestId(/^gantt-ghost-/, { includeHiddenElements: true });
  const promised = ghosts.map((ghost) => [ghost.props.testID.replace('ghost', 'bar'), placeOf(ghost)]);
  expect(promised).toHaveLength(grip === 'start' ? 1 : 2);
  expect(find('gantt-card')).not.toBeVisible();
  await finger.lift();
  expect(find('gantt-card')).toBeVisible();
  expect(await datesOf('Walls', 'Roof')).toBe(result);
  for (const [id, place] of promised) expect(placeOf(id).x).toBeCloseTo(place.x);
  await press('Undo');
  expect(await datesOf('Walls', 'Roof')).toBe('2-3 4-4');
});

test.each(DEVICES)('a tiny bar and a milestone have three grips of a thumb’s width, on %s', async (_, size) => {
  const { datesOf } = await openAt('Call', CHAIN, { size });
  for (const [id, grip, result] of [
    ['Call', 'end', '3-4'],
    ['Keys', 'start', '4-4'],
  ]) {
    await tap(name(id));
    await wait();
    const [start, move, end] = ['start', 'move', 'end'].map((one) => placeOf(`gantt-grip-${one}`));
    expect([start.width, Math.round(move.x - start.x), Math.round(end.x - move.x)]).toEqual([44, 44, 44]);
    await (await dragGrip(grip, DAY_WIDTH)).lift();
    expect(await datesOf(id)).toBe(result);
  }
});

test('on a grip a hold links, a vertical swipe pans, and a cancelled drag changes nothing', async () => {
  const { datesOf, onServer } = await openAt('Walls', [...CHAIN, ...staircase(30)]);
  let finger = await dragGrip('move', DAY_WIDTH);
  await finger.cancel();
  finger = await dragGrip('end', DAY_WIDTH);
  await finger.pinch(60);
  await finger.lift();
  if (isAndroid) {
    finger = await dragGrip('start', -DAY_WIDTH);
    await pressBack();
    await finger.lift();
  }
  finger = await touchDown('gantt-grip-end');
  await finger.moveBy(4, -15);
  await finger.lift();
  expect([placeOf(name('Walls')).y, await datesOf('Walls')]).toEqual([-15, '2-3']);

  finger = await touchDown('gantt-grip-end');
  await finger.hold();
  await finger.moveTo(name('Keys'));
  await finger.lift();
  expect((await onServer()).task('Keys').parentId).toBe('Walls');
});

test('a drag scrolls at the edge, beyond the plan’s end, and draws only the ghosts in view', async () => {
  const family = staircase(120).map((task, n) => ({
    ...task,
    start: '2027-03-02 00:00',
    parentId: n ? 'Task0' : null,
  }));
  const { onServer } = await openAt('Task0', family);
  const finger = await dragGrip('move', DAY_WIDTH);
  const renders = await countRenders(() => finger.moveBy(DAY_WIDTH, 0));
  expect([renders.Ghost < 20, renders.Bar, renders.Name]).toEqual([true, undefined, undefined]);
  await finger.moveTo('gantt-view', { x: 255, y: 22 });
  await eventually(() => expect(textOf('gantt-caption')).toMatch(/^\S+ Apr/));
  await finger.lift();
  expect(toast()).toContain('119 tasks followed');
  expect((await onServer()).task('Task119').start).toMatch(/^2027-04/);
});

test.each(DEVICES)(
  'a drag stops at a wait and says so, and offers to leave completed tasks, on %s',
  async (_, size) => {
    const tasks = [
      { name: 'Order' },
      { name: 'Fit', start: '2027-03-02 09:00', waits: ['Order'] },
      { name: 'Done', start: '2027-03-03 09:00', parentId: 'Fit', percent: 100 },
    ];
    const { datesOf } = await openAt('Fit', tasks, { size });
    await (await dragGrip('move', -DAY_WIDTH)).lift();
    expect([toast(), await datesOf('Fit')]).toEqual(['Waits for Order', '2-2']);
    await (await dragGrip('move', 2 * DAY_WIDTH)).lift();
    expect(await datesOf('Fit', 'Done')).toBe('4-4 5-5');
    await press('Leave completed tasks');
    expect(await datesOf('Fit', 'Done')).toBe('4-4 3-3');
  },
);

test('a screen reader moves each grip by a day', async () => {
  const { datesOf } = await openAt('Walls');
  await chooseAction('Move the end', 'increment');
  await chooseAction('Move the start', 'decrement');
  await chooseAction('Move the task', 'increment');
  expect([await datesOf('Walls', 'Roof'), find('Move the end').props['aria-valuetext']]).toEqual([
    '2-5 8-8',
    '2–5 Mar',
  ]);
});

test.each(DEVICES)('the card tells of its task, walks the chain, and adds to it, on %s', async (_, size) => {
  const far = { name: 'Far', parentId: 'Roof', follows: 'end', gap: days(60) };
  const { onServer } = await openAt('Call', [...CHAIN, ...staircase(30), far], { size });
  expect(textOf('gantt-card')).toMatch(
    /^Call \| 3 Mar, 10:00.* · Slack 62.8 days \| Edit \| Add after \| Link \| Unlink$/,
  );
  await tap(name('Roof'));
  expect(textOf('gantt-card')).toMatch(/4 Mar · 1 day · Critical \| (Edit.* \| )?Right after Walls ends \| Far/);
  await press('Followed by Far');
  await wait();
  const { x, y } = placeOf(bar('Far'));
  const cardTop = size === TABLET ? 500 : 470;
  expect([x > 0 && x < viewWidth(), y > 0 && y < cardTop]).toEqual([true, true]);
  await press('60 days after Roof ends');
  await press('Add after');
  await enter('After “Roof”', 'Gutters, 2d');
  await wait();
  expect(textOf('gantt-card')).toMatch(/^Gutters \| 5–8 Mar/);
  await press('Unlink from parent');
  expect((await onServer()).task('Gutters').parentId).toBe(null);
  await press('Close');
  expect(screen.queryByTestId(/^gantt-(card|grip)/)).toBe(null);
});
