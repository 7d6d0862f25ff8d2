import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A reading of the project's wall clock: minutes since 1970-01-01 00:00, with every day 1,440 long. */
export type Wall = number;
/** A date on the project's wall calendar: days since 1970-01-01. */
export type Day = number;

export const MS_PER_MINUTE = 60_000;
export const HOUR = 60;
export const DAY = 24 * HOUR;
export const WEEK = 7 * DAY;

export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2200;
export const FIRST_WALL: Wall = Date.UTC(FIRST_YEAR, 0, 1) / MS_PER_MINUTE;
/** The midnight that closes the last year. An end may stand on it, a start may not. */
export const LAST_WALL: Wall = Date.UTC(LAST_YEAR + 1, 0, 1) / MS_PER_MINUTE;

export const dayOf = (wall: Wall): Day => Math.floor(wall / DAY);
export const minuteOfDay = (wall: Wall): number => wall - dayOf(wall) * DAY;
export const WEEKDAYS: readonly number[] = [0, 1, 2, 3, 4, 5, 6];
/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => (((day + 4) % 7) + 7) % 7;

/** The last day that a span occupies: an end at midnight leaves the next day free. */
export const lastDayOf = ({ start, end }: { start: Wall; end: Wall }): Day => dayOf(Math.max(start, end - 1));

/** For month and year arithmetic. The UTC fields of the result are the wall clock's. */
export const toDayjs = (wall: Wall): Dayjs => dayjs.utc(wall * MS_PER_MINUTE);
export const fromDayjs = (date: Dayjs): Wall => Math.floor(date.valueOf() / MS_PER_MINUTE);

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** 540 gives "09:00" and 1440 gives "24:00". */
export const clockText = (minutes: number): string =>
  `${twoDigits(Math.floor(minutes / HOUR))}:${twoDigits(minutes % HOUR)}`;
export const clockMinutes = (text: string): number => Number(text.slice(0, 2)) * HOUR + Number(text.slice(3));
