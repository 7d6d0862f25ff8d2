import { dayOfMonth, weekStart } from '../calendar/periods';
import { DAY, dayOf, fromDayjs, toDayjs, type Day } from '../time/wall';
import type { DayRange, ReportFormats } from './parts';

/** A stretch of the date header, from its first day up to but without `to`. */
export interface AxisCell {
  from: Day;
  to: Day;
  label: string;
}

interface AxisScale {
  /** The mean length of a cell, and the pixels that its label needs. */
  days: number;
  pixels: number;
  /** The first day of the cell that holds a day. */
  floor(day: Day): Day;
  label(day: Day): string;
  /** For a cell that is cut too narrow for its label. */
  shorter?: AxisScale;
}

const dateOf = (day: Day) => toDayjs(day * DAY);
const dayLabel = (day: Day) => String(dayOfMonth(day));
const yearLabel = (day: Day) => String(dateOf(day).year());

function everyMonths(count: number, pixels: number, label: AxisScale['label']): AxisScale {
  const floor = (day: Day) => {
    const date = dateOf(day).startOf('month');
    return dayOf(fromDayjs(date.subtract((date.year() * 12 + date.month()) % count, 'month')));
  };
  return { days: count * 30.44, pixels, floor, label };
}

/** The cells at the edges are cut to the range, and lose their label if it would not fit or would name a day outside. */
function cellsOf(scale: AxisScale, { first, last }: DayRange, pixelsPerDay: number): AxisCell[] {
  const cells: AxisCell[] = [];
  for (let start = scale.floor(first); start <= last;) {
    const next = scale.floor(start + Math.floor(scale.days * 1.5));
    const [from, to] = [Math.max(start, first), Math.min(next, last + 1)];
    const isCut = to - from < next - start;
    const misleads = from !== start && scale.label(from) !== scale.label(start);
    const fitting = isCut
      ? [scale, scale.shorter].find((one) => one && (to - from) * pixelsPerDay >= one.pixels)
      : scale;
    cells.push({ from, to, label: fitting && !misleads ? fitting.label(start) : '' });
    start = next;
  }
  return cells;
}

/** The two tiers of the date header: the finest whose labels fit the width, below a coarser one. */
export function axisOf(
  range: DayRange,
  width: number,
  formats: ReportFormats,
): { upper: AxisCell[]; lower: AxisCell[] } {
  const months = everyMonths(1, 27, formats.month);
  const datedMonths = { ...everyMonths(1, 52, (day) => `${formats.month(day)} ${yearLabel(day)}`), shorter: months };
  const years = (count: number) => everyMonths(12 * count, 28, yearLabel);
  const tiers: [lower: AxisScale, upper?: AxisScale][] = [
    [{ days: 1, pixels: 14, floor: (day) => day, label: dayLabel }, datedMonths],
    [{ days: 7, pixels: 19, floor: (day) => weekStart(day, formats.firstWeekday), label: dayLabel }, datedMonths],
    [months, years(1)],
    [everyMonths(3, 27, formats.month), years(1)],
    ...[1, 2, 5, 10, 20, 50].map((count): [AxisScale] => [years(count)]),
  ];
  const pixelsPerDay = width / (range.last + 1 - range.first);
  const [lower, upper] = tiers.find(([{ days, pixels }]) => days * pixelsPerDay >= pixels) ?? tiers.at(-1)!;
  return { upper: upper ? cellsOf(upper, range, pixelsPerDay) : [], lower: cellsOf(lower, range, pixelsPerDay) };
}
