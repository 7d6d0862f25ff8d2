import { workCount, type Calendar } from './calendar';
import { DAY, HOUR, WEEK, type Wall } from './wall';

export const DURATION_UNITS = ['min', 'hour', 'day', 'week'] as const;
export const DURATION_MODES = ['working', 'elapsed'] as const;
export type DurationUnit = (typeof DURATION_UNITS)[number];
export type DurationMode = (typeof DURATION_MODES)[number];

export interface Duration {
  value: number;
  unit: DurationUnit;
}

export function unitMinutes(calendar: Calendar, unit: DurationUnit, mode: DurationMode): number {
  if (unit === 'min') return 1;
  if (unit === 'hour') return HOUR;
  if (mode === 'elapsed') return unit === 'day' ? DAY : WEEK;
  return calendar.dayMinutes * (unit === 'day' ? 1 : calendar.workDays.length);
}

/** Rounds away from zero, so that a shift and its opposite cancel. */
export function durationMinutes(calendar: Calendar, value: number, unit: DurationUnit, mode: DurationMode): number {
  return Math.sign(value) * Math.round(Math.abs(value) * unitMinutes(calendar, unit, mode));
}

/** Elapsed minutes and hours are real time; every other duration is counted on the wall clock. */
export const isRealTime = (unit: DurationUnit, mode: DurationMode): boolean =>
  mode === 'elapsed' && (unit === 'min' || unit === 'hour');

/** The minutes between two times, in working time or on the wall clock. */
export const minutesBetween = (calendar: Calendar, from: Wall, to: Wall, mode: DurationMode): number =>
  mode === 'working' ? workCount(calendar, to) - workCount(calendar, from) : to - from;

/** In the preferred unit where that is exact to two decimals, else in the largest smaller unit that is. */
export function exactDuration(
  calendar: Calendar,
  minutesIn: (unit: DurationUnit) => number,
  preferred: DurationUnit,
  mode: DurationMode,
): Duration {
  for (let index = DURATION_UNITS.indexOf(preferred); ; index--) {
    const unit = DURATION_UNITS[index]!;
    const hundredths = (minutesIn(unit) * 100) / unitMinutes(calendar, unit, mode);
    if (Number.isInteger(hundredths)) return { value: hundredths / 100, unit };
  }
}

export function durationBetween(
  calendar: Calendar,
  start: Wall,
  end: Wall,
  preferred: DurationUnit,
  mode: DurationMode,
): Duration {
  const { zone } = calendar;
  const minutesIn = (unit: DurationUnit) =>
    isRealTime(unit, mode) ? zone.toInstant(end) - zone.toInstant(start) : minutesBetween(calendar, start, end, mode);
  return exactDuration(calendar, minutesIn, preferred, mode);
}
