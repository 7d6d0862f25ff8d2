import { expect, test } from 'vitest';
import { at, planWith } from '@/core/testing/plans';
import { holidayYears } from './holidays';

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
