import { expect, test } from 'vitest';
import { planWith } from '@/core/testing/plans';
import { createFormats } from './formats';

const formats = createFormats({ locale: 'en', tag: 'en-GB', firstWeekday: 1 }, 2027);

test.each([
  [15, '31 Oct, 02:30 – 02:45'],
  [45, '31 Oct, 02:30 – 02:15 (winter time)'],
  [60, '31 Oct, 02:30 – 02:30 (winter time)'],
  [90, '31 Oct, 02:30 – 03:00'],
])('%i minutes from 02:30 on the night the clocks go back read “%s”', (value, text) => {
  const { tasks, calendar } = planWith([
    { name: 'A', start: '2027-10-31 02:30', duration: { value, unit: 'min' }, durationMode: 'elapsed' },
  ]);
  expect(formats.span(tasks[0], calendar)).toBe(text);
});
