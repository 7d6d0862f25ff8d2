import { expect, test } from 'vitest';
import { planAfter } from '@/core/edits/preview';
import { chainToFinish } from '@/core/plan/dependencies';
import { slackOf } from '@/core/plan/slack';
import { expectLinksHold } from '@/core/testing/links-hold';
import { testContext } from '@/core/testing/plans';
import { isWorkDay } from '@/core/time/calendar';
import { dayIso } from '@/core/time/iso';
import { dayOf, lastDayOf } from '@/core/time/wall';
import { exampleProject } from './example';

const LOCALES = ['en', 'fr', 'de', 'es'];

test('whenever it is opened, the example is under way, has slack and a critical chain, and rests at Christmas', () => {
  // Every fifth day of a year reaches each weekday, in each season.
  for (let step = 0; step < 73; step++) {
    const now = Date.UTC(2028, 0, 1 + 5 * step, (7 * step) % 24);
    const { changes } = exampleProject(LOCALES[step % 4], 'Europe/Berlin', { ...testContext(), now: () => now });
    const plan = planAfter(undefined, changes);
    const open = plan.tasks.filter(({ status }) => status !== 'complete');
    expectLinksHold(plan);
    expect(plan.tasks.filter(({ status, end }) => status === 'complete' && end * 60_000 > now)).toEqual([]);
    expect(chainToFinish(plan).length).toBeGreaterThanOrEqual(5);
    expect(open.filter((task) => slackOf(plan, task) > 0).length).toBeGreaterThanOrEqual(5);

    const [first, last] = [dayOf(plan.tasks[0].start), lastDayOf(plan.tasks.at(-1))];
    const dates = Array.from({ length: last - first }, (_, n) => first + n).filter((day) =>
      isWorkDay(plan.calendar, day),
    );
    expect(dates.map(dayIso).filter((date) => /-(12-25|01-01)$/.test(date))).toEqual([]);
    expect(plan.specialDays.some(({ from }) => from > first && from < last)).toBe(true);
  }
});
