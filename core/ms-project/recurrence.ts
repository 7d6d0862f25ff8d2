import type { XmlElement } from '../files/xml';
import { DAY, dayOf, fromDayjs, toDayjs, weekdayOf, type Day } from '../time/wall';
import { numberIn } from './values';

/** An exception's `Type`. Any other is one unbroken range. */
const YEARLY_BY_DATE = 2;
const YEARLY_BY_POSITION = 3;
const MONTHLY_BY_DATE = 4;
const MONTHLY_BY_POSITION = 5;
const WEEKLY = 6;
const EVERY_FEW_DAYS = 7;
const EVERY_WEEKDAY = 8;

/** As bits from Sunday. */
const MONDAY_TO_FRIDAY = 0b0111110;
/** By `MonthItem`: any day, a weekday, a weekend day, then Sunday to Saturday. */
const MONTH_ITEMS = [0b1111111, MONDAY_TO_FRIDAY, 0b1000001, 1, 2, 4, 8, 16, 32, 64];
const LAST_POSITION = 4;
/** MS Project's own limit. */
const MOST_OCCURRENCES = 999;

const daysFrom = (first: Day, count: number) => Array.from({ length: count }, (_, index) => first + index);
const isAmong = (weekdays: number) => (day: Day) => (weekdays >> weekdayOf(day)) & 1;

/** The days of a recurring exception in each of its periods, which are counted from 0. */
function periodsOf(exception: XmlElement, from: Day): ((period: number) => Day[]) | undefined {
  const value = (name: string, otherwise: number) => Math.trunc(Math.abs(numberIn(exception, name) ?? otherwise));
  const [type, every] = [value('Type', 0), value('Period', 1) || 1];
  if (type === EVERY_FEW_DAYS) return every === 1 ? undefined : (period) => [from + period * every];
  if (type === WEEKLY || type === EVERY_WEEKDAY) {
    const weekdays = type === WEEKLY ? value('DaysOfWeek', 0) : MONDAY_TO_FRIDAY;
    return (period) => daysFrom(from - weekdayOf(from) + 7 * period * every, 7).filter(isAmong(weekdays));
  }
  if (type < YEARLY_BY_DATE || type > MONTHLY_BY_POSITION) return undefined;
  const first = toDayjs(from * DAY).startOf('month');
  return (period) => {
    const isYearly = type <= YEARLY_BY_POSITION;
    const month = isYearly ? first.month(value('Month', 0)).add(period, 'year') : first.add(period * every, 'month');
    const days = daysFrom(dayOf(fromDayjs(month)), month.daysInMonth() || 0);
    if (type === YEARLY_BY_DATE || type === MONTHLY_BY_DATE) return days.slice(0, value('MonthDay', 1)).slice(-1);
    const fitting = days.filter(isAmong(MONTH_ITEMS[value('MonthItem', 0)] ?? 0));
    const position = value('MonthPosition', 0);
    return position >= LAST_POSITION ? fitting.slice(-1) : fitting.slice(position, position + 1);
  };
}

/** The ranges of days that an exception covers between its two dates. */
export function occurrencesOf(exception: XmlElement, from: Day, to: Day): { from: Day; to: Day }[] {
  const daysIn = periodsOf(exception, from);
  if (!daysIn) return [{ from, to }];
  const ranges: { from: Day; to: Day }[] = [];
  for (let period = 0; period <= MOST_OCCURRENCES; period++) {
    const days = daysIn(period);
    if (!(days[0]! <= to)) break;
    for (const day of days) if (day >= from && day <= to) ranges.push({ from: day, to: day });
  }
  return ranges;
}
