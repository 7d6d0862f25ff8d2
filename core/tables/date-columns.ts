import type { Moment } from '../importing/source';
import { dayIso } from '../time/iso';
import { weekdayOf, type Day } from '../time/wall';
import { readDate, type DateOrder } from '../typed/values';
import { dayIn, dependsOnOrder, EDGES, writtenDate, type DateSurroundings, type WrittenDate } from './dates';
import { readHeading } from './headings';
import { readDays } from './lengths';
import type { Layout } from './read-table';
import type { Table } from './table';

/** A table's starts and ends. What a cell leaves open, its order or its year, is decided from all of them. */

export interface DateConventions extends DateSurroundings {
  /** The region's. */
  dateOrder: DateOrder;
}

export interface OrderUsed {
  order: DateOrder;
  /** The cells could be read in another order too, so this is the region's. */
  assumed: boolean;
}

export interface TableDates {
  /** By row of the table. */
  rows: { start?: Moment; end?: Moment }[];
  /** Absent if no date could be read in two ways. */
  dateOrder?: OrderUsed;
  /** The year of the first date that names none. */
  assumedYear?: number;
}

interface WrittenRow {
  start?: WrittenDate;
  end?: WrittenDate;
  /** The duration, where it is in days or weeks. */
  days?: number;
}

const HALF_YEAR = 183;

const yearOf = (day: Day) => Number(dayIso(day).slice(0, 4));
const sum = <Item>(items: readonly Item[], valueOf: (item: Item) => number) =>
  items.reduce((total, item) => total + valueOf(item), 0);

/** Those that score highest, in their order. */
function best<Item>(items: readonly Item[], scoreOf: (item: Item) => number): Item[] {
  const scores = items.map(scoreOf);
  return items.filter((_item, index) => scores[index] === Math.max(...scores));
}

function writtenRows({ rows, headings }: Table, { meanings }: Layout, surroundings: DateSurroundings): WrittenRow[] {
  const durationAt = meanings.indexOf('duration');
  const bareUnit = readHeading(headings[durationAt] ?? '')?.unit;
  return rows.map(({ cells }) => {
    const written = EDGES.map((edge) => writtenDate(cells[meanings.indexOf(edge)] ?? '', surroundings));
    // Databases and spreadsheets write midnight after a date, and mean the day.
    const meansDays = written.every((date) => !date?.time || date.atMidnight);
    const [start, end] = written.map((date) =>
      meansDays && date?.atMidnight ? { ...date, numbers: date.atMidnight, time: undefined } : date,
    );
    const { value = 0, unit } = readDays(cells[durationAt]?.trim() ?? '', bareUnit) ?? {};
    return { start, end, days: unit === 'day' ? value : unit === 'week' ? 5 * value : undefined };
  });
}

/** Whether a task runs forwards, and about as long as it says, give or take weekends and holidays. */
function isPlausible({ start, end, days }: WrittenRow, order: DateOrder, today: Day): boolean {
  const first = dayIn(start, order, today);
  const length = Number.isNaN(first) ? NaN : dayIn(end, order, first) - first;
  return length >= 0 && (days === undefined || (length >= days - 1 && length <= 2 * days + 7));
}

/**
 * The day around which dates without a year lie. That is the middle of this year, unless they come closer together
 * around a New Year or their weekdays fit another year.
 */
function anchorFor(dates: readonly WrittenDate[], order: DateOrder, today: Day): Day {
  const on = (year: number, monthAndDay: string) => readDate(`${year}-${monthAndDay}`, order, today);
  const year = yearOf(today);
  // Until the end of February, a winter's plan has already begun.
  const newYear = on(year + Number(today >= on(year, '3-1')), '1-1');
  const anchors = [on(year, '7-2'), newYear, on(year + 1, '7-2'), on(year - 1, '7-2')];
  const fitting = best(anchors, (near) =>
    sum(dates, (date) => Number(date.weekday === weekdayOf(dayIn(date, order, near)))),
  );
  return best(fitting, (near) => {
    const days = dates.map((date) => dayIn(date, order, near)).filter((day) => !Number.isNaN(day));
    return Number(Math.max(...days) - Math.min(...days) < HALF_YEAR);
  })[0]!;
}

export function readDates(table: Table, layout: Layout, conventions: DateConventions): TableDates {
  const { today } = conventions;
  const written = writtenRows(table, layout, conventions);
  const datesUnder = (edge: 'start' | 'end') => written.flatMap((row) => row[edge] ?? []);
  const all = EDGES.flatMap(datesUnder);
  const orders = layout.dateOrder ? [layout.dateOrder] : [...new Set([conventions.dateOrder, 'dmy', 'mdy'] as const)];
  // The orders under which the most cells are real dates, and fall on the weekday that they name.
  const fitting = (dates: WrittenDate[]) =>
    best(orders, (order) =>
      sum(dates.filter(dependsOnOrder), (date) => {
        const day = dayIn(date, order, today);
        return Number.isNaN(day) ? 0 : 2 + Number(date.weekday === weekdayOf(day));
      }),
    );
  // Most tasks must speak for an order, so that one mistyped date does not turn the others round.
  const spans = written.filter(({ start, end }) => start && end);
  const shared = best(fitting(all), (order) =>
    Number(spans.filter((row) => isPlausible(row, order, today)).length > spans.length / 2),
  );
  const [startOrder, endOrder] = EDGES.map((edge) => {
    const own = fitting(datesUnder(edge));
    return shared.find((order) => own.includes(order)) ?? own[0]!;
  });

  const yearless = all.filter(({ lacksYear }) => lacksYear);
  const anchor = anchorFor(yearless, shared[0]!, today);
  const momentOf = (date: WrittenDate | undefined, order: DateOrder, near: Day) => {
    const day = dayIn(date, order, near);
    return Number.isNaN(day) ? undefined : { day, time: date!.time };
  };
  const rows = written.map((row) => {
    const start = momentOf(row.start, startOrder!, anchor);
    // An end without a year follows its start. One up to a month before it is a mistake, and is reported as one.
    return { start, end: momentOf(row.end, endOrder!, start ? start.day + HALF_YEAR - 31 : anchor) };
  });
  const assumed = written.flatMap((row, at) =>
    EDGES.flatMap((edge) => (row[edge]?.lacksYear && rows[at]![edge]?.day) || []),
  );
  return {
    rows,
    dateOrder: all.some(dependsOnOrder) ? { order: shared[0]!, assumed: shared.length > 1 } : undefined,
    assumedYear: assumed.length > 0 ? yearOf(Math.min(...assumed)) : undefined,
  };
}
