import { fireEvent } from '@testing-library/react-native';
import { LIGHT } from '@/ui/theme';
import {
  days,
  field,
  find,
  hours,
  openPlan,
  press,
  pressBack,
  screen,
  styleOf,
  swipe,
  TABLET,
  textOf,
  toast,
  touchDown,
  type,
  wait,
} from './support';

const FRIDAY = 'calendar?day=2027-03-05';
const HOUR = 48;
const at = (name, time, more) => ({ name, start: `2027-03-05 ${time}`, duration: hours(2), ...more });
const startOf = async (onServer, name) => (await onServer()).task(name).start.slice(5, 16);

async function dragBlock(id, y) {
  const finger = await touchDown(`calendar-block-${id}`);
  await finger.moveBy(0, y);
  await wait();
  return finger;
}

test('on a block, a flick scrolls, a slanted swipe turns the day, and a slipped tap opens the task', async () => {
  const { onServer } = await openPlan([at('Walls', '10:00')], { view: FRIDAY });
  await swipe('calendar-block-Walls', 0, 300);
  await swipe('calendar-block-Walls', 40, 70);
  await swipe('calendar-block-Walls', 0, 7);
  expect(field('Name').props.value).toBe('Walls');
  await pressBack();
  await swipe('calendar-block-Walls', -200, 90);
  expect(textOf()).toMatch(/Sat,? 6 Mar/);
  expect(await startOf(onServer, 'Walls')).toBe('03-05T10:00');
});

test('a drag shows where the task lands and what it does to the finish, and then does just that', async () => {
  const { onServer } = await openPlan([at('Walls', '09:00'), at('Roof', '15:00', { parentId: 'Walls' })], {
    view: FRIDAY,
  });
  const finger = await dragBlock('Walls', -HOUR);
  expect(textOf('calendar-drag')).toMatch(/^Thu,? 4 Mar, 16:00 – Fri,? 5 Mar, 10:00$/);
  await finger.moveBy(0, 2 * HOUR);
  expect(textOf('calendar-drag')).toBe('10:00 – 12:00');
  expect(textOf('calendar-drag-effect')).toBe('1 task follows · Finish 5 → 8 Mar');
  await finger.lift();
  expect(toast()).toContain('Finish 5 → 8 Mar');
  expect([await startOf(onServer, 'Walls'), await startOf(onServer, 'Roof')]).toEqual(['03-05T10:00', '03-05T16:00']);
});

test('a milestone at the close can be dragged up and back', async () => {
  const { onServer } = await openPlan([{ name: 'Sign', start: '2027-03-05 17:00', milestone: true }], { view: FRIDAY });
  await (await dragBlock('Sign', -HOUR)).lift();
  expect(await startOf(onServer, 'Sign')).toBe('03-05T16:00');
  await (await dragBlock('Sign', HOUR)).lift();
  expect(await startOf(onServer, 'Sign')).toBe('03-05T17:00');
});

test('a day off in the middle of a task leads to the day on which work goes on', async () => {
  const tasks = [
    { name: 'Walls', start: '2027-03-04 09:00', duration: days(4) },
    { name: 'Roof', start: '2027-03-18 09:00' },
  ];
  await openPlan(tasks, { view: 'calendar?day=2027-03-06' });
  await press('Go to 8 Mar');
  expect(find('calendar-block-Walls')).toBeTruthy();
});

test('a date is made a day off, which the day and the month name, and is made a working day again', async () => {
  const { onServer } = await openPlan([at('Walls', '10:00')], { view: FRIDAY });
  await press('Make this a day off');
  await type('Name', 'Fair');
  await press('Save');
  expect(textOf()).toContain('Fair · day off');
  expect(styleOf(find('calendar-time-off')).backgroundColor).toBe(LIGHT.warn[3]);
  expect(await startOf(onServer, 'Walls')).toBe('03-08T09:00');

  await press('Month');
  expect(textOf('calendar-special-day')).toBe('Fair');
  const date = find(/ 5 March 2027, Fair · day off$/);
  expect(styleOf(date).backgroundColor).toBe(LIGHT.warn[3]);
  await press(date);
  await press('Edit “Fair”');
  await press('Delete');
  expect(await startOf(onServer, 'Walls')).toBe('03-05T10:00');
});

test('a crowded day mounts few blocks, and lists the rest', async () => {
  const crowd = Array.from({ length: 200 }, (_, n) => at(`Job ${n}`, '10:00', { id: `job${n}` }));
  const blocks = () => screen.queryAllByTestId(/^calendar-block-/).length;
  await openPlan(crowd, { view: FRIDAY });
  expect(blocks()).toBe(5);
  await press('195 more tasks');
  await type('Search', 'job 199');
  await press('Job 199');
  expect(field('Name').props.value).toBe('Job 199');
  await pressBack();

  await press('Display');
  await press('Gantt layout');
  expect(blocks()).toBeGreaterThan(6);
  expect(blocks()).toBeLessThan(30);
  await swipe('Job 6', -180, 0);
  expect(textOf()).toContain('No tasks on this day');
});

test('a block that ends in the repeated hour says so', async () => {
  const night = { name: 'Pour', start: '2027-10-31 02:30', duration: hours(0.75), durationMode: 'elapsed' };
  await openPlan([night], { view: 'calendar?day=2027-10-31' });
  expect(textOf('calendar-block-Pour')).toContain('02:30 – 02:15 (winter time)');
});

test('the time before a right-to-left name leaves the line’s direction to the name', async () => {
  await openPlan([at('לצבוע (PVC) מחר!', '09:00', { id: 'Paint' })], { view: 'calendar', size: TABLET });
  expect(textOf('calendar-pill-Paint')).toBe('\u200f\u206809:00\u2069 לצבוע (PVC) מחר!');
});

test('in large type, a month’s pills give their room to the names', async () => {
  const walls = at('Walls', '09:00', { start: '2027-03-02 09:00', duration: days(3) });
  await openPlan([walls], { view: 'calendar', size: { ...TABLET, fontScale: 2 } });
  expect(screen.getAllByTestId('calendar-pill-Walls').map((pill) => textOf(pill))).toEqual(['Walls']);
});

/** As a phone tells of a touch: the app's root may take it as it lands, and else it presses as it lifts. No time passes. */
const land = (pageY, identifier = 0) =>
  !find('app').props.onStartShouldSetResponderCapture({ nativeEvent: { identifier, pageX: 100, pageY } });
const lift = (name, pageY, identifier = 0) =>
  fireEvent.press(find(name), { nativeEvent: { identifier, pageX: 100, pageY, changedTouches: [] } });
const tapAt = (name, pageY, slip = 0) => land(pageY) && lift(name, pageY + slip);
const ticked = async (onServer) => (await onServer()).todos.flatMap(({ text, done }) => (done ? text : [])).sort();

test('in To Do, quick taps down a list all tick, a double tap ticks once, and a swipe does not', async () => {
  const { onServer } = await openPlan([{ name: 'Pack', todos: ['a', 'b', 'c', 'd', 'e', 'f'] }], { view: 'todo' });
  tapAt('a', 200, 60);
  tapAt('b', 256, 7);
  // The shield is not on screen yet, so the phone aims this one at the item too.
  tapAt('b', 266);
  tapAt('c', 280);
  // A second thumb lands before the first has lifted.
  land(330);
  land(500, 1);
  lift('d', 330);
  await wait();
  tapAt('e', 376);
  await wait(330);
  tapAt('e', 376);
  await wait();
  await press('Edit');
  await type('Add to-do', '[x] z');
  await press('Done');
  expect(await ticked(onServer)).toEqual(['b', 'c', 'd', 'z']);
});

test('every one of quick taps on an arrow turns the page', async () => {
  await openPlan([at('Walls', '10:00')], { view: FRIDAY });
  for (let n = 0; n < 3; n++) tapAt('Next day', 180);
  await wait();
  expect(textOf()).toMatch(/Mon,? 8 Mar/);
});
