import { dayIso, readIso } from '../time/iso';
import { DAY, dayOf, FIRST_WALL, fromDayjs, LAST_WALL, toDayjs, weekdayOf, type Day } from '../time/wall';

/** What the calendar shows: one day, or the month that a day lies in. */
export interface Period {
  kind: 'month' | 'day';
  day: Day;
}

/** A period in an address: "2027-03-29" or "2027-03". */
export interface PeriodParams {
  day?: string;
  month?: string;
}

export const isSupportedDay = (day: Day): boolean => day * DAY >= FIRST_WALL && day * DAY < LAST_WALL;

/** The first of a day's month, or of a month before or after it. */
export const monthStart = (day: Day, months = 0): Day =>
  dayOf(
    fromDayjs(
      toDayjs(day * DAY)
        .startOf('month')
        .add(months, 'month'),
    ),
  );

export const weekStart = (day: Day, firstWeekday: number): Day => day - ((weekdayOf(day) - firstWeekday + 7) % 7);

export const dayOfMonth = (day: Day): number => toDayjs(day * DAY).date();

export const periodOf = (kind: Period['kind'], day: Day): Period => ({
  kind,
  day: kind === 'month' ? monthStart(day) : day,
});

/** The period before or after, unless that lies outside the supported years. */
export function stepPeriod({ kind, day }: Period, step: number): Period | undefined {
  const next = kind === 'month' ? monthStart(day, step) : day + step;
  return isSupportedDay(next) ? { kind, day: next } : undefined;
}

function readDay(text: string): Day | undefined {
  const reading = readIso(text);
  return reading && !reading.hasTime && isSupportedDay(dayOf(reading.wall)) ? dayOf(reading.wall) : undefined;
}

/** Missing or invalid params give the current month. */
export function readPeriod(params: PeriodParams | undefined, today: Day): Period {
  const day = readDay(String(params?.day));
  return day === undefined ? periodOf('month', readDay(`${params?.month}-01`) ?? today) : { kind: 'day', day };
}

export const periodParams = ({ kind, day }: Period): PeriodParams =>
  kind === 'day' ? { day: dayIso(day) } : { month: dayIso(day).slice(0, 7) };
