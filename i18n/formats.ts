import type { Calendar } from '@/core/time/calendar';
import type { DurationUnit } from '@/core/time/duration';
import { endsInRepeatedHour } from '@/core/time/repeated-hour';
import {
  clockText,
  DAY,
  dayOf,
  HOUR,
  lastDayOf,
  minuteOfDay,
  MS_PER_MINUTE,
  type Day,
  type Wall,
} from '@/core/time/wall';
import type { DateOrder } from '@/core/typed/values';
import { cachedFormat } from './cached-format';
import type { Language } from './language';
import { timeMessages } from './messages/time';

interface Spanning {
  start: Wall;
  end: Wall;
}

const MS_PER_DAY = DAY * MS_PER_MINUTE;
/** Sunday 4 January 1970. */
const A_SUNDAY: Day = 3;

const yearOf = (day: Day) => new Date(day * MS_PER_DAY).getUTCFullYear();

/** The day of the month in a written date, with the full stop that German puts after it. */
const DAY_NUMBER = /\b\d\d?\b\.?/;

/** Written by hand, so that `readClock` reads it back. The midnight that ends a day stays "24:00" for that reason. */
function twelveHourText(minutes: number): string {
  if (minutes === DAY) return clockText(minutes);
  const hour = Math.floor(minutes / HOUR);
  return `${hour % 12 || 12}${clockText(minutes).slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Dates, times and numbers in a language. Dates are the project's wall clock, so the device's zone plays no part. */
export function createFormats({ locale, tag, firstWeekday, twelveHours = false }: Language, thisYear: number) {
  const t = timeMessages[locale];
  const dates = (options: Intl.DateTimeFormatOptions) =>
    cachedFormat(() => new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC' }), MS_PER_DAY);
  const numbers = (options: Intl.NumberFormatOptions, scale?: number) =>
    cachedFormat(() => new Intl.NumberFormat(tag, options), scale);

  const monthDay = dates({ month: 'short', day: 'numeric' });
  const withYear = dates({ year: 'numeric', month: 'short', day: 'numeric' });
  const weekdayMonthDay = dates({ weekday: 'short', month: 'short', day: 'numeric' });
  const weekdayWithYear = dates({ weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' });
  const numeric = dates({ year: 'numeric', month: '2-digit', day: '2-digit' });
  const weekdayNames = {
    narrow: dates({ weekday: 'narrow' }),
    short: dates({ weekday: 'short' }),
    long: dates({ weekday: 'long' }),
  };
  const date = (day: Day) => (yearOf(day) === thisYear ? monthDay : withYear)(day);
  const weekdayDate = (day: Day) => (yearOf(day) === thisYear ? weekdayMonthDay : weekdayWithYear)(day);
  const clock = twelveHours ? twelveHourText : clockText;
  const time = (wall: Wall) => clock(minuteOfDay(wall));
  /** An end at midnight reads 24:00 of the day before. */
  const endTime = (span: Spanning) => clock(span.end - lastDayOf(span) * DAY);
  /** Like `endTime`, for reading: it marks an end in the second pass of an hour that the clock repeats. */
  const markedEndTime = (span: Spanning, calendar: Calendar) =>
    endsInRepeatedHour(calendar, span) ? t.afterClockChange(endTime(span)) : endTime(span);

  function days(span: Spanning): string {
    const [first, last] = [dayOf(span.start), lastDayOf(span)];
    if (first === last) return date(first);
    const [from, to] = [date(first), date(last)];
    if (from.replace(DAY_NUMBER, '') === to.replace(DAY_NUMBER, '')) {
      return to.replace(DAY_NUMBER, `${DAY_NUMBER.exec(from)![0]}–$&`);
    }
    return `${yearOf(first) === yearOf(last) ? monthDay(first) : from} – ${to}`;
  }

  /** Working time in whole days or, short of one, in whole hours. */
  function roughly(minutes: number, { dayMinutes }: Calendar): { value: number; unit: 'day' | 'hour' } {
    const size = Math.abs(minutes);
    return size < dayMinutes
      ? { value: Math.ceil(size / HOUR), unit: 'hour' }
      : { value: Math.round(size / dayMinutes), unit: 'day' };
  }

  function endChange(from: Wall, to: Wall): string {
    const [before, after] = [dayOf(from - 1), dayOf(to - 1)];
    if (before === after) return `${date(before)}, ${clock(from - before * DAY)} → ${clock(to - after * DAY)}`;
    const [first, second] = [date(before).split(' '), date(after).split(' ')];
    // The month is said once, on whichever side of the day it stands.
    if (first.length === 2 && second.length === 2 && first[0] === second[0] && !/\d/.test(first[0]!)) second.shift();
    else if (first.slice(1).join() === second.slice(1).join() && /\d/.test(first[0]!)) first.splice(1);
    return `${first.join(' ')} → ${second.join(' ')}`;
  }

  return {
    locale,
    firstWeekday,
    /** "5 Mar", with the year unless it is this one. */
    date,
    /** "5 Mar 2027" */
    dateWithYear: withYear,
    /** "Fri 5 Mar", with the year unless it is this one. */
    weekdayDate,
    /** "Fri 5" */
    weekdayAndDay: (day: Day) => `${weekdayNames.short(day)} ${new Date(day * MS_PER_DAY).getUTCDate()}`,
    /** "Friday 5 March 2027" */
    fullDate: dates({ weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' }),
    /** "05/03/2027", as it may be typed. */
    numericDate: numeric,
    dateOrder(): DateOrder {
      const sample = numeric(A_SUNDAY).match(/\d+/g)?.map(Number);
      return sample?.[0] === 1970 ? 'ymd' : sample?.[0] === 1 ? 'mdy' : 'dmy';
    },
    /** "March 2027" */
    monthYear: dates({ year: 'numeric', month: 'long' }),
    /** "Mar" */
    month: dates({ month: 'short' }),
    /** 0 is Sunday. */
    weekday: (weekday: number, length: keyof typeof weekdayNames) => weekdayNames[length](A_SUNDAY + weekday),
    twelveHours,
    /** "14:30" or "2:30 PM", for minutes after midnight. */
    clock,
    /** "14:00" or "2 PM", for an axis. */
    hour: (minutes: number) => clock(minutes).replace(':00 ', ' '),
    time,
    endTime,
    markedEndTime,
    /** "Fri 5 Mar, 15:00" */
    dateTime: (wall: Wall) => `${weekdayDate(dayOf(wall))}, ${time(wall)}`,
    endDateTime: (span: Spanning) => `${weekdayDate(lastDayOf(span))}, ${endTime(span)}`,
    /** "22 → 28 Apr": how an end moves. */
    endChange,
    /** "5–8 Mar", or "29 Mar – 2 Apr" */
    days,
    /** Like `days`, with times unless the span fills whole working days. */
    span(span: Spanning, calendar: Calendar): string {
      const { opens, closes } = calendar;
      const [first, last] = [dayOf(span.start), lastDayOf(span)];
      const startsAt = minuteOfDay(span.start);
      if (span.end === span.start && !endsInRepeatedHour(calendar, span))
        return startsAt === opens || startsAt === closes ? date(first) : `${date(first)}, ${time(span.start)}`;
      if (startsAt === opens && span.end === last * DAY + closes) return days(span);
      return `${date(first)}, ${time(span.start)} – ${first === last ? '' : `${date(last)}, `}${markedEndTime(span, calendar)}`;
    },
    /** "2.5 days" */
    duration: (value: number, unit: DurationUnit) => t.durations[unit](value),
    /** "+6d" or "−2h", for working minutes. */
    slip(minutes: number, calendar: Calendar): string {
      const { value, unit } = roughly(minutes, calendar);
      return `${minutes < 0 ? '−' : '+'}${value}${t.unitLetters[unit]}`;
    },
    /** "6 working days late" */
    lateness(minutes: number, calendar: Calendar): string {
      const { value, unit } = roughly(minutes, calendar);
      return (minutes < 0 ? t.early : t.late)(t.workingTime[unit](value));
    },
    number: numbers({ maximumFractionDigits: 2 }),
    /** A number as it may be typed, without thousands separators. */
    typedNumber: numbers({ maximumFractionDigits: 6, useGrouping: false }),
    percent: numbers({ style: 'percent' }, 0.01),
  };
}

export type Formats = ReturnType<typeof createFormats>;
