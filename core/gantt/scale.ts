import { weekStart } from '../calendar/periods';
import type { ViewPrefs } from '../queries/prefs';
import { isWorkDay, specialDayAt, type Calendar } from '../time/calendar';
import type { SpecialRange } from '../time/special-days';
import { DAY, MS_PER_MINUTE, type Day, type Wall } from '../time/wall';

export type GanttScale = NonNullable<ViewPrefs['ganttScale']>;
export type HeaderUnit = GanttScale | 'year';

/** A zoom is in pixels per day. The time axis is the project's wall clock, so every day is equally wide. */
export const ZOOMS: Record<GanttScale, number> = { day: 34, week: 15, month: 120 / 30.4375, quarter: 120 / 91.3125 };
export const MAX_ZOOM = 240;
/** The least zoom, unless the whole plan needs less to fit. */
export const MIN_ZOOM = 0.5;

export function xOf(wall: Wall, zoom: number): number {
  'worklet';
  return (wall / DAY) * zoom;
}

export const scaleAt = (zoom: number): GanttScale =>
  zoom >= 22 ? 'day' : zoom >= 7 ? 'week' : zoom >= 1.6 ? 'month' : 'quarter';

/** A row of the date header: a cell for every `count` units. */
export interface HeaderTier {
  unit: HeaderUnit;
  count: number;
}

const NARROWEST_YEARS = 44;
const one = (unit: HeaderUnit): HeaderTier => ({ unit, count: 1 });

/** The header's rows. Years have none above them. */
export function tiersAt(zoom: number): { upper?: HeaderTier; lower: HeaderTier } {
  const scale = scaleAt(zoom);
  if (zoom >= 0.3) return { upper: one(scale === 'day' || scale === 'week' ? 'month' : 'year'), lower: one(scale) };
  const count = [1, 2, 5, 10, 20, 50].find((years) => years * 365 * zoom >= NARROWEST_YEARS) ?? 100;
  return { lower: { unit: 'year', count } };
}

export interface HeaderCell {
  first: Day;
  /** The first day of the next cell. */
  next: Day;
}

const MS_PER_DAY = DAY * MS_PER_MINUTE;

/** A Date whose UTC fields give the day. The header asks on every frame, for which dayjs is too slow. */
export const dateOf = (day: Day): Date => new Date(day * MS_PER_DAY);
const firstOfMonth = (months: number): Day => new Date(0).setUTCFullYear(0, months) / MS_PER_DAY;

const MONTHS = { month: 1, quarter: 3, year: 12 };

export function cellAt({ unit, count }: HeaderTier, day: Day, firstWeekday: number): HeaderCell {
  if (unit === 'day') return { first: day, next: day + 1 };
  if (unit === 'week') {
    const first = weekStart(day, firstWeekday);
    return { first, next: first + 7 };
  }
  const months = MONTHS[unit] * count;
  const date = dateOf(day);
  const first = Math.floor((date.getUTCFullYear() * 12 + date.getUTCMonth()) / months) * months;
  return { first: firstOfMonth(first), next: firstOfMonth(first + months) };
}

/** The cells that lie between two positions, wholly or in part. */
export function cellsBetween(
  tier: HeaderTier,
  left: number,
  right: number,
  zoom: number,
  firstWeekday: number,
): HeaderCell[] {
  const cells: HeaderCell[] = [];
  for (let day = Math.floor(left / zoom); day * zoom < right; day = cells.at(-1)!.next) {
    cells.push(cellAt(tier, day, firstWeekday));
  }
  return cells;
}

/** Weeks from Monday count as in ISO 8601, by their Thursday. From Sunday, the first is that with 1 January. */
export function weekNumber(first: Day, firstWeekday: number): number {
  const deciding = first + (firstWeekday === 0 ? 6 : 3);
  return Math.floor((deciding - firstOfMonth(dateOf(deciding).getUTCFullYear() * 12)) / 7) + 1;
}

/** Narrower days would turn their shading into noise. */
const NARROWEST_SHADE = 3;

/** The runs of the working week's days off between two positions, less the special days. */
export function daysOffBetween(calendar: Calendar, left: number, right: number, zoom: number): HeaderCell[] {
  const runs: HeaderCell[] = [];
  if (zoom < NARROWEST_SHADE) return runs;
  for (let day = Math.floor(left / zoom); day * zoom < right; day++) {
    if (isWorkDay(calendar, day) || specialDayAt(calendar, day)) continue;
    const last = runs.at(-1);
    if (last?.next === day) last.next++;
    else runs.push({ first: day, next: day + 1 });
  }
  return runs;
}

/** The special days between two positions, each range as far as it decides its days. */
export function specialDaysBetween({ firstDays, specials }: Calendar, left: number, right: number, zoom: number) {
  const runs: (HeaderCell & { special: SpecialRange })[] = [];
  specials.forEach((special, at) => {
    const [first, next] = [firstDays[at]!, firstDays[at + 1]!];
    if (special && next * zoom > left && first * zoom < right) runs.push({ first, next, special });
  });
  return runs;
}
