import { clockMinutes, DAY, dayOf, weekdayOf, type Day, type Wall } from './wall';
import { zoneNamed, type Zone } from './zone';

export interface CalendarSettings {
  timeZone: string;
  /** 0 is Sunday. */
  workDays: readonly number[];
  workStart: string;
  workEnd: string;
}

/** A project's working week, prepared so that working time is counted in constant time. */
export interface Calendar {
  readonly zone: Zone;
  /** Minutes after midnight. */
  readonly opens: number;
  readonly closes: number;
  readonly dayMinutes: number;
  /** The working weekdays in rising order. */
  readonly workDays: readonly number[];
  /** For each weekday, how many working days precede it in its week. */
  readonly workDaysBefore: readonly number[];
}

/** Weeks are counted from Sunday 1969-12-28, which is day −4. */
const WEEK_SHIFT = 4;
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export function createCalendar(settings: CalendarSettings): Calendar {
  const opens = clockMinutes(settings.workStart);
  const closes = clockMinutes(settings.workEnd);
  const workDays = WEEKDAYS.filter((weekday) => settings.workDays.includes(weekday));
  return {
    zone: zoneNamed(settings.timeZone),
    opens,
    closes,
    dayMinutes: closes - opens,
    workDays,
    workDaysBefore: WEEKDAYS.map((weekday) => workDays.filter((other) => other < weekday).length),
  };
}

export const isWorkDay = (calendar: Calendar, day: Day): boolean => calendar.workDays.includes(weekdayOf(day));
export const openingOf = (calendar: Calendar, day: Day): Wall => day * DAY + calendar.opens;
export const closeOf = (calendar: Calendar, day: Day): Wall => day * DAY + calendar.closes;

/** The working minutes from a fixed origin up to a time. Differences between two counts are working durations. */
export function workCount(calendar: Calendar, wall: Wall): number {
  const day = dayOf(wall);
  const weeks = Math.floor((day + WEEK_SHIFT) / 7);
  const wholeDays = weeks * calendar.workDays.length + calendar.workDaysBefore[weekdayOf(day)]!;
  const today = isWorkDay(calendar, day) ? wall - openingOf(calendar, day) : 0;
  return wholeDays * calendar.dayMinutes + Math.min(Math.max(today, 0), calendar.dayMinutes);
}

/** The time of a count. On the edge between two working days it is the later day's opening. */
export function startAtCount(calendar: Calendar, count: number): Wall {
  const { workDays, dayMinutes } = calendar;
  const wholeDays = Math.floor(count / dayMinutes);
  const weeks = Math.floor(wholeDays / workDays.length);
  const day = weeks * 7 - WEEK_SHIFT + workDays[wholeDays - weeks * workDays.length]!;
  return openingOf(calendar, day) + count - wholeDays * dayMinutes;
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
