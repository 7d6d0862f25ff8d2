import { endAtCount, isAtClose, nextWorkingMinute, startAtCount, workCount, type Calendar } from './calendar';
import { durationMinutes, isRealTime, type DurationMode, type DurationUnit } from './duration';
import { FIRST_WALL, LAST_WALL, WEEK, type Wall } from './wall';
import { existingWall, type Instant } from './zone';

/** How long a task lasts. */
export interface Length {
  durationValue: number;
  durationUnit: DurationUnit;
  durationMode: DurationMode;
  milestone: boolean;
}

export interface Timing extends Length {
  start: Wall;
}

/** Where a task stands, and its duration in minutes of its own mode. */
export interface Span {
  start: Wall;
  end: Wall;
  minutes: number;
}

/** Keeps absurd input where dates still work, yet outside the supported years, so that edits can refuse it. */
const bounded = (wall: Wall): Wall => Math.min(Math.max(wall, FIRST_WALL - 4 * WEEK), LAST_WALL + 4 * WEEK);
const LONGEST = LAST_WALL - FIRST_WALL + WEEK;

/** The nearest start that can be stored. Only a merge takes a shown one outside the supported years. */
export const storableStart = (wall: Wall): Wall => Math.min(Math.max(wall, FIRST_WALL), LAST_WALL - 1);

export const isWithinYears = ({ start, end }: Span): boolean =>
  start >= FIRST_WALL && start < LAST_WALL && end <= LAST_WALL;

export function minutesOf(calendar: Calendar, timing: Length): number {
  if (timing.milestone) return 0;
  return Math.min(LONGEST, durationMinutes(calendar, timing.durationValue, timing.durationUnit, timing.durationMode));
}

/** The start that is shown: a time that exists and, in working mode, a working one. */
export function snapStart(calendar: Calendar, wall: Wall, { durationMode, milestone }: Length): Wall {
  if (Number.isNaN(wall)) throw new RangeError('A start must be a number.');
  let start = existingWall(calendar.zone, bounded(wall));
  if (durationMode === 'elapsed') return start;
  // A working minute may be one that the clock skips, and the minute after the gap may not be a working one.
  while (!(milestone && isAtClose(calendar, start))) {
    const working = nextWorkingMinute(calendar, start);
    if (working === start) break;
    start = existingWall(calendar.zone, working);
  }
  return start;
}

/** The span from a start that is taken as it is. */
export function spanFrom(calendar: Calendar, start: Wall, length: Length): Span {
  const { zone } = calendar;
  const minutes = minutesOf(calendar, length);
  let end = start;
  if (isRealTime(length.durationUnit, length.durationMode)) end = zone.toWall(zone.toInstant(start) + minutes);
  else if (length.durationMode === 'elapsed') end = existingWall(zone, start + minutes);
  else if (minutes > 0) end = existingWall(zone, bounded(endAtCount(calendar, workCount(calendar, start) + minutes)));
  return { start, end, minutes };
}

export const spanOf = (calendar: Calendar, timing: Timing): Span =>
  spanFrom(calendar, snapStart(calendar, timing.start, timing), timing);

/** The start from which the timing's duration reaches the given end. */
export function startForEnd(calendar: Calendar, timing: Length, end: Wall): Wall {
  const { zone } = calendar;
  const minutes = minutesOf(calendar, timing);
  if (isRealTime(timing.durationUnit, timing.durationMode)) return zone.toWall(zone.toInstant(end) - minutes);
  if (timing.durationMode === 'elapsed') return end - minutes;
  return startAtCount(calendar, workCount(calendar, end) - minutes);
}

/** A shown start moved by minutes of working time or of the wall clock, and snapped. */
export function shiftedStart(calendar: Calendar, timing: Timing, minutes: number, countedIn: DurationMode): Wall {
  if (minutes === 0) return timing.start;
  const distance = Math.max(-LONGEST, Math.min(minutes, LONGEST));
  if (countedIn === 'elapsed') return snapStart(calendar, timing.start + distance, timing);
  const timeAt = timing.milestone && isAtClose(calendar, timing.start) ? endAtCount : startAtCount;
  return snapStart(calendar, timeAt(calendar, workCount(calendar, timing.start) + distance), timing);
}

/** A span in real time. Only an end counted in real time can fall in the second pass of a repeated hour. */
export function instantsOf({ zone }: Calendar, task: Timing & Span): { start: Instant; end: Instant } {
  const start = zone.toInstant(task.start);
  const end = isRealTime(task.durationUnit, task.durationMode) ? start + task.minutes : zone.toInstant(task.end);
  return { start, end };
}
