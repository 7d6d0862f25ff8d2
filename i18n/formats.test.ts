import { expect, test } from 'vitest';
import { at, planWith } from '@/core/testing/plans';
import { readClock } from '@/core/typed/values';
import { createFormats } from './formats';

const formatsFor = (tag, twelveHours) =>
  createFormats({ locale: tag.slice(0, 2), tag, firstWeekday: 1, twelveHours }, 2027);

test.each([
  ['en-GB', '2027-12-22', '2027-12-23', '22–23 Dec'],
  ['en-GB', '2026-12-22', '2026-12-23', '22–23 Dec 2026'],
  ['en-GB', '2026-11-30', '2026-12-02', '30 Nov – 2 Dec 2026'],
  ['en-GB', '2026-12-22', '2027-12-23', '22 Dec 2026 – 23 Dec'],
  ['en-US', '2026-12-02', '2026-12-23', 'Dec 2–23, 2026'],
  ['de-DE', '2027-12-22', '2027-12-23', '22.–23. Dez.'],
  ['fr-FR', '2027-12-22', '2027-12-23', '22–23 déc.'],
  ['es-ES', '2027-12-22', '2027-12-23', '22–23 dic'],
])('in %s, %s to %s reads %s', (tag, first, last, text) => {
  expect(formatsFor(tag).days({ start: at(`${first} 09:00`), end: at(`${last} 17:00`) })).toBe(text);
});

test('a 12-hour device gets times that can be typed back', () => {
  const { clock, hour } = formatsFor('en-US', true);
  expect([clock(0), clock(720), clock(870), hour(840)]).toEqual(['12:00 AM', '12:00 PM', '2:30 PM', '2 PM']);
  for (let minutes = 0; minutes <= 1440; minutes++) expect(readClock(clock(minutes))).toBe(minutes);
});

test('a slip is told in working days or, short of one, in hours', () => {
  const { calendar } = planWith();
  const { slip, lateness } = formatsFor('en-GB');
  expect([2880, 30, -500].map((minutes) => slip(minutes, calendar))).toEqual(['+6d', '+1h', '−1d']);
  expect(lateness(2880, calendar)).toBe('6 working days late');
});
