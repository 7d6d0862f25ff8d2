import { describe, expect, test } from 'vitest';
import { STATUS_COLOURS } from '../model/colours';
import { FIELDS } from '../model/schema';
import { at, hours, planWith, task } from '../testing/plans';
import { publicPlan } from './public-records';
import { completeFields } from './read-fields';
import { readPublicTask } from './read-task';
import { readTimestamp } from './values';

const plan = planWith([
  { name: 'Roof', start: '2027-03-26 15:00', duration: hours(4), todos: [{ text: 'Tiles', done: true }, 'Gutter'] },
  { name: 'Walls', start: '2027-03-29 09:00', parentId: 'Roof', colour: '#123456' },
]);
const { tasks } = publicPlan(plan, { ownerId: 'me', version: 3 });
const change = (payload) => readPublicTask(payload, plan.calendar, task(plan, 'Walls').record);
function create(payload) {
  const reading = readPublicTask(payload, plan.calendar);
  return reading.ok ? completeFields('tasks', reading.fields, undefined, 0) : reading;
}

test('public tasks have their derived fields, and dates with their offset', () => {
  expect(tasks).toMatchObject([
    {
      start: '2027-03-26T15:00:00+01:00',
      end: '2027-03-29T11:00:00+02:00',
      percent: 50,
      percentSource: 'todos',
      colour: STATUS_COLOURS.inProgress,
      colourFollowsStatus: true,
    },
    { parentId: 'Roof', offsetFromParent: 66 * 60, colour: '#123456', colourFollowsStatus: false },
  ]);
});

test('every declared field is public unless it says otherwise', () => {
  const names = Object.entries(FIELDS.tasks).filter(([name, { internal }]) => !internal && name !== 'deleted');
  expect(Object.keys(tasks[0])).toEqual(expect.arrayContaining(names.map(([name]) => name)));
  expect(tasks[0]).not.toHaveProperty('actualStart');
});

describe('reading', () => {
  test('a public task reads back as it is shown', () => {
    plan.tasks.forEach((shown, index) => {
      const { fields } = create(tasks[index]);
      for (const name in fields) expect(fields[name]).toEqual(name in shown ? shown[name] : shown.record[name]);
    });
  });

  test.each(['2027-03-29T10:00', '2027-03-29T08:00:00.000Z', '2027-03-29 04:00-04:00'])('a start of %s', (start) => {
    expect(change({ start }).fields).toEqual({ start: at('2027-03-29 10:00') });
  });

  test('an end counts only without a duration', () => {
    expect(change({ end: '2027-03-31' }).end).toBe(at('2027-03-31 17:00'));
    expect(change({ end: '2027-03-31', durationValue: 5 }).end).toBeUndefined();
  });

  test('a new task gets the progress that fits, and derived and internal fields are ignored', () => {
    const door = { name: 'Door', start: '2027-03-29', offsetFromParent: 9, actualStart: '2020-01-01' };
    expect(create({ ...door, percent: 40 }).fields).toMatchObject({ status: 'inProgress', actualStart: null });
    expect(create({ ...door, status: 'complete' }).fields).toMatchObject({ percent: 100 });
  });

  test('a colour of its own outranks the mark', () => {
    expect(change({ ...tasks[0], colour: '#ff0000' }).fields.colour).toBe('#ff0000');
  });

  test.each([
    [{ name: 'Door' }, 'start', 'required'],
    [{ name: 'Door', start: '03/04/2027' }, 'start', 'invalid'],
    [{ name: 'Door', start: '2027-03-29', percent: '5' }, 'percent', 'invalid'],
    [{ name: null, start: '2027-03-29' }, 'name', 'invalid'],
  ])('%j is no new task', (payload, field, code) => {
    expect(create(payload).problems).toEqual([{ field, code }]);
  });

  test('timestamps keep their milliseconds', () => {
    const ms = Date.UTC(2027, 2, 1, 8, 0, 5, 7);
    const texts = ['2027-03-01T08:00:05.007Z', '2027-03-01T09:00:05.007+01:00', '2027-03-01 08:00:05.007', ms];
    expect(texts.map(readTimestamp)).toEqual([ms, ms, ms, ms]);
    expect(['soon', null, -1, NaN, 1e300].map(readTimestamp)).toEqual(Array(5).fill(undefined));
  });
});
