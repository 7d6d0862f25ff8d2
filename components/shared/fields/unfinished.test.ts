import { expect, test } from 'vitest';
import { saveSettings } from '@/core/edits/project';
import { saveTask } from '@/core/edits/save-task';
import { days, planWith } from '@/core/testing/plans';
import { shownProblems } from './unfinished';

const plan = planWith([{ name: 'A' }]);

test.each([
  ['an empty name', saveTask(plan, 'A', { name: '' }), false],
  ['an empty percent', saveTask(plan, 'A', { percent: NaN }), false],
  ['an empty duration', saveTask(plan, 'A', { duration: days(NaN) }), false],
  ['half a time', saveSettings(plan, { workStart: '9:' }), false],
  ['the first digit of the close', saveSettings(plan, { workEnd: '01:00' }), false],
  ['a name that is too long', saveTask(plan, 'A', { name: 'x'.repeat(201) }), true],
  ['101%', saveTask(plan, 'A', { percent: 101 }), true],
  ['no working day', saveSettings(plan, { workDays: [] }), true],
])('%s is shown on saving, and while typing only if it is a mistake already', (_what, { problems }, atOnce) => {
  expect(shownProblems(problems, true)).toHaveLength(1);
  expect(shownProblems(problems, false)).toHaveLength(Number(atOnce));
});
