import type { SpecialDayItem } from '@/core/edits/project';
import { LIMITS } from '@/core/model/limits';
import type { Plan } from '@/core/plan/plan';
import { finishOf } from '@/core/plan/slack';
import { HOLIDAY_YEARS, type Holiday } from '@/core/sync/holidays';
import { readIso } from '@/core/time/iso';
import { DAY, dayOf, toDayjs, WEEK, type Day, type Wall } from '@/core/time/wall';

export const yearOf = (day: Day): number => toDayjs(day * DAY).year();

/** Holidays and delays push the finish, so the years reach this far beyond it. */
const MARGIN = 13 * WEEK;

/** The years to ask holidays for. Of a plan that is longer than the server's limit, they are those from now on. */
export function holidayYears({ tasks }: Plan, now: Wall): [first: number, last: number] {
  const known = (wall: Wall) => Math.min(Math.max(yearOf(dayOf(wall)), HOLIDAY_YEARS.first), HOLIDAY_YEARS.last);
  const start = known(tasks.length ? Math.min(...tasks.map((task) => task.start)) : now);
  const last = known((finishOf(tasks) ?? now) + MARGIN);
  const first = Math.max(start, Math.min(known(now), last - HOLIDAY_YEARS.atOnce + 1));
  return [first, Math.min(last, first + HOLIDAY_YEARS.atOnce - 1)];
}

const datesOf = ({ from, to }: SpecialDayItem) => `${from}/${to}`;

/** Holidays as special days. One that the project has already, by its dates, is that day. */
export function asSpecialDays(
  holidays: readonly Holiday[],
  known: readonly SpecialDayItem[],
  newId: () => string,
): SpecialDayItem[] {
  const had = new Map(known.filter(({ working }) => !working).map((day) => [datesOf(day), day]));
  const days = new Map<string, SpecialDayItem>();
  for (const holiday of holidays) {
    const [from, to] = [holiday.from, holiday.to].map((date) => dayOf(readIso(date)!.wall)) as [Day, Day];
    const day = { id: newId(), name: holiday.name.slice(0, LIMITS.specialDayName), from, to, working: false };
    if (!days.has(datesOf(day))) days.set(datesOf(day), had.get(datesOf(day)) ?? day);
  }
  return [...days.values()];
}
