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

type Days = readonly SpecialDayItem[];

/** The holidays that a project lacks in a year of which it has most. They were unticked or deleted on purpose. */
export function declinedEarlier(offered: Days, known: Days): SpecialDayItem[] {
  const had = new Set(known);
  return [...new Set(offered.map(({ from }) => yearOf(from)))].flatMap((year) => {
    const ofYear = offered.filter(({ from }) => yearOf(from) === year);
    const lacking = ofYear.filter((day) => !had.has(day));
    return lacking.length < ofYear.length / 2 ? lacking : [];
  });
}

/** The special days with the ticked holidays. An unticked one goes by its dates, since two devices may each have added it. */
export function withHolidays(known: Days, offered: Days, ticked: Days): SpecialDayItem[] {
  const kept = new Set(ticked);
  const unticked = new Set(offered.filter((day) => !kept.has(day)).map(datesOf));
  return [...new Set([...known.filter((day) => day.working || !unticked.has(datesOf(day))), ...ticked])];
}
