import type { TimingPatch } from '@/core/edits/timing';
import type { Problem } from '@/core/model/problems';
import type { Calendar } from '@/core/time/calendar';
import type { DurationUnit } from '@/core/time/duration';
import { DAY, type Day } from '@/core/time/wall';
import { readClock, readNumber } from '@/core/typed/values';

/** A picked date and a time as typed. */
export interface DateTimeValue {
  day: Day;
  time: string;
}

export interface DurationValue {
  text: string;
  unit: DurationUnit;
}

export interface TypedTiming {
  start?: DateTimeValue;
  end?: DateTimeValue;
  duration?: DurationValue;
}

/** A date without a time means the day's opening for a start, and its close for an end. */
export function readTiming(calendar: Calendar, typed: TypedTiming): { timing: TimingPatch; problems: Problem[] } {
  const timing: TimingPatch = {};
  const problems: Problem[] = [];
  for (const [field, usual] of [
    ['start', calendar.opens],
    ['end', calendar.closes],
  ] as const) {
    const value = typed[field];
    if (!value) continue;
    const minutes = value.time.trim() ? readClock(value.time) : usual;
    if (Number.isNaN(minutes)) problems.push({ field, code: 'notATime' });
    else timing[field] = value.day * DAY + minutes;
  }
  if (typed.duration) timing.duration = { value: readNumber(typed.duration.text), unit: typed.duration.unit };
  return { timing, problems };
}
