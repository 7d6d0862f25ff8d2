import { expect, test } from 'vitest';
import { after, at, datesOf, days, edited, planWith } from '../testing/plans';
import { dayOf } from '../time/wall';
import { completedEarly, endTasksOn } from './end-early';
import { RIGHT_AFTER } from './links';

const chain = (first) =>
  planWith([
    { name: 'A', start: '2027-03-01 09:00', duration: days(10), ...first },
    { name: 'B', parentId: 'A', ...RIGHT_AFTER },
  ]);

test.each([
  ['under way', {}, '2027-03-03', ['2027-03-01 09:00', '2027-03-03 17:00'], '2027-03-04 09:00'],
  ['on a Sunday', {}, '2027-03-07', ['2027-03-01 09:00', '2027-03-05 17:00'], '2027-03-08 09:00'],
  ['not yet due', { duration: days(2) }, '2027-02-24', ['2027-02-23 09:00', '2027-02-24 17:00'], '2027-02-25 09:00'],
  ['a milestone', { milestone: true }, '2027-02-21', ['2027-02-19 17:00', '2027-02-19 17:00'], '2027-02-22 09:00'],
  ['elapsed', { durationMode: 'elapsed' }, '2027-03-06', ['2027-03-01 09:00', '2027-03-06 17:00'], '2027-03-08 09:00'],
])('a completed task (%s) ends today, and pulls its follower forward', (_what, first, date, dates, next) => {
  const today = dayOf(at(date));
  const open = chain(first);
  const done = edited(open, 'A', { status: 'complete' });
  expect(completedEarly(open, done, today).map(({ id }) => id)).toEqual(['A']);
  const ended = after(done, endTasksOn(done, ['A'], today));
  expect(datesOf(ended, 'A')).toEqual(dates);
  expect(datesOf(ended, 'B')[0]).toBe(next);
});

test('a task that is completed on its last day, or was complete before, is not early', () => {
  const open = chain();
  const done = edited(open, 'A', { status: 'complete' });
  expect(completedEarly(open, done, dayOf(at('2027-03-12')))).toEqual([]);
  expect(completedEarly(done, edited(done, 'A', { flagged: true }), dayOf(at('2027-03-03')))).toEqual([]);
});
