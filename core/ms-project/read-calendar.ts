import { checkLimit } from '../files/causes';
import { childOf, childrenOf, type XmlElement } from '../files/xml';
import { LIMITS } from '../model/limits';
import type { CalendarSettings } from '../time/calendar';
import type { SpecialRange } from '../time/special-days';
import { clockMinutes, clockText, DAY, dayOf, HOUR, minuteOfDay, weekdayOf, WEEKDAYS, type Wall } from '../time/wall';
import { occurrencesOf } from './recurrence';
import { isSet, numberIn, textIn, wallIn } from './values';

/** The shifts of a day in order, as minutes after midnight. */
type Shifts = [from: number, to: number][];

const STANDARD_DAY: Shifts = [
  [8 * HOUR, 12 * HOUR],
  [13 * HOUR, 17 * HOUR],
];

/** Far more than a project holds, so that those near its tasks can be chosen. */
const MOST_RANGES = 20 * LIMITS.specialDays;

export interface FileCalendar {
  week: Omit<CalendarSettings, 'timeZone'>;
  specialDays: SpecialRange[];
  /** The minutes that are worked in the file's longest day, breaks aside. */
  workedMinutes: number;
  /** The time in Gantry's unbroken day at which as much of the day's work is done. */
  toUnbroken(wall: Wall): Wall;
}

const lengthOf = (shifts: Shifts) => shifts.reduce((sum, [from, to]) => sum + to - from, 0);

function shiftsOf(day: XmlElement): Shifts {
  if (!isSet(day, 'DayWorking')) return [];
  const shifts = childrenOf(childOf(day, 'WorkingTimes'), 'WorkingTime')
    .slice(0, 24)
    .map((shift): Shifts[number] => [
      clockMinutes(textIn(shift, 'FromTime').slice(0, 5)),
      clockMinutes(textIn(shift, 'ToTime').slice(0, 5)) || DAY,
    ])
    .filter(([from, to]) => Number.isInteger(from + to) && from >= 0 && from < to && to <= DAY);
  return shifts.length > 0 ? shifts.sort(([a], [b]) => a - b) : STANDARD_DAY;
}

/** The project's calendar, then those that it is based on. */
function lineageOf(project: XmlElement): XmlElement[] {
  const all = childrenOf(childOf(project, 'Calendars'), 'Calendar');
  const withId = (id: string) => all.find((calendar) => textIn(calendar, 'UID') === id);
  const lineage: XmlElement[] = [];
  let next = withId(textIn(project, 'CalendarUID')) ?? all[0];
  for (; next && !lineage.includes(next); next = withId(textIn(next, 'BaseCalendarUID'))) {
    checkLimit('depth', lineage.push(next));
  }
  return lineage;
}

const weekDaysOf = (calendar: XmlElement) => childrenOf(childOf(calendar, 'WeekDays'), 'WeekDay');

/** Since 2007 they are written twice, and only the newer form has names and recurrences. */
export function exceptionsOf(calendar: XmlElement): XmlElement[] {
  const exceptions = childrenOf(childOf(calendar, 'Exceptions'), 'Exception');
  return exceptions.length > 0 ? exceptions : weekDaysOf(calendar).filter((day) => numberIn(day, 'DayType') === 0);
}

function specialDaysOf(lineage: readonly XmlElement[], unnamed: string): SpecialRange[] {
  let count = 0;
  return lineage.flatMap(exceptionsOf).flatMap((exception, index) => {
    const place = { table: 'specialDays', number: index + 1 } as const;
    const [from, to] = ['FromDate', 'ToDate'].map((name) => wallIn(childOf(exception, 'TimePeriod'), name, place));
    if (from === undefined || to === undefined || to < from || count > MOST_RANGES) return [];
    const ranges = occurrencesOf(exception, dayOf(from), dayOf(to));
    count += ranges.length;
    const [name, working] = [textIn(exception, 'Name') || unnamed, isSet(exception, 'DayWorking')];
    return ranges.map((range) => ({ ...range, name, working }));
  });
}

export function readCalendar(project: XmlElement, unnamed: string): FileCalendar {
  const lineage = lineageOf(project);
  const days = lineage.flatMap(weekDaysOf);
  const standard = (weekday: number) => (weekday % 6 === 0 ? [] : STANDARD_DAY);
  const stated = WEEKDAYS.map((weekday) => {
    const day = days.find((candidate) => numberIn(candidate, 'DayType') === weekday + 1);
    return day ? shiftsOf(day) : standard(weekday);
  });
  const week = stated.flat().length > 0 ? stated : stated.map((_shifts, weekday) => standard(weekday));
  const longest = week.reduce((best, shifts) => (lengthOf(shifts) > lengthOf(best) ? shifts : best));
  const opens = Math.min(...week.flat().map(([from]) => from));
  const closes = Math.max(...week.flat().map(([, to]) => to));
  return {
    week: {
      workDays: week.flatMap((shifts, weekday) => (shifts.length > 0 ? weekday : [])),
      workStart: clockText(opens),
      workEnd: clockText(closes),
    },
    specialDays: specialDaysOf(lineage, unnamed),
    workedMinutes: lengthOf(longest),
    toUnbroken(wall) {
      const own = week[weekdayOf(dayOf(wall))]!;
      const shifts = own.length > 0 ? own : longest;
      const time = minuteOfDay(wall);
      if (time <= opens || time >= closes) return wall;
      const worked = shifts.reduce((sum, [from, to]) => sum + Math.max(0, Math.min(time, to) - from), 0);
      return wall - time + opens + Math.round((worked / lengthOf(shifts)) * (closes - opens));
    },
  };
}
