import { stretchesOf, type SpecialRange } from './special-days';
import { clockMinutes, DAY, dayOf, weekdayOf, WEEKDAYS, type Day, type Wall } from './wall';
import { zoneNamed, type Zone } from './zone';

export interface CalendarSettings {
  timeZone: string;
  /** 0 is Sunday. */
  workDays: readonly number[];
  workStart: string;
  workEnd: string;
}

/** A project's working time, prepared so that counting it takes one search of the special days, however long it is. */
export interface Calendar {
  readonly zone: Zone;
  /** Minutes after midnight. */
  readonly opens: number;
  readonly closes: number;
  readonly dayMinutes: number;
  /** The working weekdays in rising order. */
  readonly workDays: readonly number[];
  /** For each weekday, how many working days precede it in its week. An eighth entry has the week's total. */
  readonly workDaysBefore: readonly number[];
  /** By stretch: its first day, and its special range if it has one. */
  readonly firstDays: readonly Day[];
  readonly specials: readonly (SpecialRange | undefined)[];
  /** By stretch: the working days before it, and how many more those are than the working week alone would give. */
  readonly daysBefore: readonly number[];
  readonly extraDays: readonly number[];
}

/** Weeks are counted from Sunday 1969-12-28, which is day −4. */
const WEEK_SHIFT = 4;

/** The working days from a fixed origin up to a day, by the working week alone. */
function weekCount(workDaysBefore: readonly number[], day: Day): number {
  const weeks = Math.floor((day + WEEK_SHIFT) / 7);
  return weeks * workDaysBefore[7]! + workDaysBefore[day + WEEK_SHIFT - weeks * 7]!;
}

export function createCalendar(settings: CalendarSettings, specialDays: readonly SpecialRange[] = []): Calendar {
  const opens = clockMinutes(settings.workStart);
  const closes = clockMinutes(settings.workEnd);
  const workDays = WEEKDAYS.filter((weekday) => settings.workDays.includes(weekday));
  const workDaysBefore = [...WEEKDAYS, 7].map((weekday) => workDays.filter((other) => other < weekday).length);
  const stretches = stretchesOf(specialDays);
  const daysBefore = [-Infinity];
  const extraDays = [0];
  for (let index = 1; index < stretches.length; index++) {
    const { from } = stretches[index]!;
    const { from: previousFrom, special } = stretches[index - 1]!;
    const byWeek = weekCount(workDaysBefore, from);
    const worked = special?.working ? from - previousFrom : 0;
    daysBefore.push(special ? daysBefore[index - 1]! + worked : byWeek + extraDays[index - 1]!);
    extraDays.push(daysBefore[index]! - byWeek);
  }
  return {
    zone: zoneNamed(settings.timeZone),
    opens,
    closes,
    dayMinutes: closes - opens,
    workDays,
    workDaysBefore,
    firstDays: stretches.map(({ from }) => from),
    specials: stretches.map(({ special }) => special),
    daysBefore,
    extraDays,
  };
}

/** The last place in a rising list that holds at most the value. The list starts at −∞. */
function lastAtMost(list: readonly number[], value: number): number {
  let low = 0;
  for (let high = list.length - 1; low < high;) {
    const middle = (low + high + 1) >> 1;
    if (list[middle]! <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The special range that decides a day, if there is one. */
export const specialDayAt = ({ specials, firstDays }: Calendar, day: Day): SpecialRange | undefined =>
  specials[lastAtMost(firstDays, day)];

export const isWorkDay = (calendar: Calendar, day: Day): boolean =>
  specialDayAt(calendar, day)?.working ?? calendar.workDays.includes(weekdayOf(day));
export const openingOf = (calendar: Calendar, day: Day): Wall => day * DAY + calendar.opens;
export const closeOf = (calendar: Calendar, day: Day): Wall => day * DAY + calendar.closes;

/** The working minutes from a fixed origin up to a time. Differences between two counts are working durations. */
export function workCount(calendar: Calendar, wall: Wall): number {
  const { dayMinutes, workDaysBefore } = calendar;
  const day = Math.floor(wall / DAY);
  const stretch = lastAtMost(calendar.firstDays, day);
  const special = calendar.specials[stretch];
  const sinceOpening = wall - day * DAY - calendar.opens;
  const today = sinceOpening < 0 ? 0 : sinceOpening > dayMinutes ? dayMinutes : sinceOpening;
  if (special) {
    const worked = special.working ? (day - calendar.firstDays[stretch]!) * dayMinutes + today : 0;
    return calendar.daysBefore[stretch]! * dayMinutes + worked;
  }
  const byWeek = weekCount(workDaysBefore, day);
  const isWorked = today > 0 && weekCount(workDaysBefore, day + 1) > byWeek;
  return (byWeek + calendar.extraDays[stretch]!) * dayMinutes + (isWorked ? today : 0);
}

/** The time of a count. On the edge between two working days it is the later day's opening. */
export function startAtCount(calendar: Calendar, count: number): Wall {
  const { workDays, dayMinutes, daysBefore } = calendar;
  const wholeDays = Math.floor(count / dayMinutes);
  // Stretches without work share their count with the next, so this is one that has some.
  const stretch = lastAtMost(daysBefore, wholeDays);
  let day: Day;
  if (calendar.specials[stretch]) {
    day = calendar.firstDays[stretch]! + wholeDays - daysBefore[stretch]!;
  } else {
    const byWeek = wholeDays - calendar.extraDays[stretch]!;
    const weeks = Math.floor(byWeek / workDays.length);
    day = weeks * 7 - WEEK_SHIFT + workDays[byWeek - weeks * workDays.length]!;
  }
  return day * DAY + calendar.opens + count - wholeDays * dayMinutes;
}

/** The time of a count. On the edge between two working days it is the earlier day's close. */
export const endAtCount = (calendar: Calendar, count: number): Wall => startAtCount(calendar, count - 1) + 1;

export const nextWorkingMinute = (calendar: Calendar, wall: Wall): Wall =>
  startAtCount(calendar, workCount(calendar, wall));

export function isAtClose(calendar: Calendar, wall: Wall): boolean {
  const day = dayOf(wall - 1);
  return wall === closeOf(calendar, day) && isWorkDay(calendar, day);
}

export function nextOpening(calendar: Calendar, wall: Wall): Wall {
  const days = Math.ceil(workCount(calendar, wall) / calendar.dayMinutes);
  return startAtCount(calendar, days * calendar.dayMinutes);
}
