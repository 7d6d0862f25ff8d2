import { expect, test } from 'vitest';
import { at, planWith, specialDay } from '@/core/testing/plans';
import { declinedEarlier, holidayYears, withHolidays } from './holidays';

test.each([
  ['no tasks', [], [2027, 2027]],
  ['a finish that holidays may push into the next year', ['2026-06-01', '2027-12-01'], [2026, 2028]],
  ['more years than the server gives at once', ['1990-06-01', '2090-06-01'], [2027, 2046]],
  ['a long past', ['1990-06-01', '2020-06-01'], [2001, 2020]],
  ['years that no holidays are known for', ['2150-06-01'], [2075, 2075]],
])('the years of holidays for a plan with %s', (_what, starts, years) => {
  const plan = planWith(starts.map((start) => ({ name: start, start })));
  expect(holidayYears(plan, at('2027-03-01'))).toEqual(years);
});

const [newYear, easter, mayDay, nextNewYear] = ['2027-01-01', '2027-03-29', '2027-05-01', '2028-01-01'].map((from) =>
  specialDay({ from }),
);

test('a holiday counts as declined only in a year of which the project has most', () => {
  const offered = [newYear, easter, mayDay, nextNewYear];
  expect(declinedEarlier(offered, [newYear, mayDay])).toEqual([easter]);
  expect(declinedEarlier(offered, [newYear])).toEqual([]);
});

test('unticking a holiday that two devices added removes both, but not a worked day of that date', () => {
  const worked = { ...easter, id: 'worked', working: true };
  const known = [newYear, easter, { ...easter, id: 'twin' }, worked];
  expect(withHolidays(known, [newYear, easter, mayDay], [newYear, mayDay])).toEqual([newYear, worked, mayDay]);
});
