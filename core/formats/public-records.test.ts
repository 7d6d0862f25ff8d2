import { describe, expect, test } from 'vitest';
import { STATUS_COLOURS } from '../model/colours';
import { at, hours, planWith, task } from '../testing/plans';
import { publicPlan } from './public-records';
import { readFields, readTimestamp } from './read-fields';

const plan = planWith([
  { name: 'Roof', start: '2027-03-26 15:00', duration: hours(4), todos: [{ text: 'Tiles', done: true }, 'Gutter'] },
  { name: 'Walls', start: '2027-03-29 09:00', parentId: 'Roof', colour: '#123456' },
]);
const { tasks } = publicPlan(plan, { ownerId: 'me', version: 3 });
const read = (payload, current) => readFields('tasks', payload, { calendar: plan.calendar, current, now: 0 });
const change = (payload) => read(payload, task(plan, 'Walls').record);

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

describe('reading', () => {
  test('a public task reads back as it is shown', () => {
    plan.tasks.forEach((shown, index) => {
      const { deleted: _deleted, ...fields } = read(tasks[index]).fields;
      expect(shown).toMatchObject(fields);
    });
  });

  test.each(['2027-03-29T10:00', '2027-03-29T08:00:00.000Z', '2027-03-29 04:00-04:00'])('a start of %s', (start) => {
    expect(change({ start }).fields).toEqual({ start: at('2027-03-29 10:00') });
  });

  test('an end gives the duration, unless there is one', () => {
    expect(change({ end: '2027-03-31' }).fields).toMatchObject({ durationValue: 3, durationUnit: 'day' });
    expect(change({ end: '2027-03-31', durationValue: 5 }).fields).toMatchObject({ durationValue: 5 });
    expect(change({ end: '2027-03-01' }).problems).toEqual([{ field: 'end', code: 'endBeforeStart' }]);
  });

  test('part of a field group is completed', () => {
    expect(change({ percent: 40, offsetFromParent: 9 }).fields).toEqual({ percent: 40, status: 'inProgress' });
    expect(change({ status: 'complete' }).fields).toEqual({ percent: 100, status: 'complete' });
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
    expect(read(payload).problems).toEqual([{ field, code }]);
  });

  test('timestamps keep their milliseconds', () => {
    const ms = Date.UTC(2027, 2, 1, 8, 0, 5, 7);
    const texts = ['2027-03-01T08:00:05.007Z', '2027-03-01T09:00:05.007+01:00', '2027-03-01 08:00:05.007', ms];
    expect(texts.map(readTimestamp)).toEqual([ms, ms, ms, ms]);
    expect(['soon', null, -1, NaN, 1e300].map(readTimestamp)).toEqual(Array(5).fill(undefined));
  });
});
