import { GANTT_SCALES } from '../queries/prefs';
import { DAY, type Wall } from '../time/wall';
import { gripReach } from './grips';
import { barOf, sideOf, type PixelSpan, type Layout, type Timed } from './layout';
import { xOf, ZOOMS, type GanttScale } from './scale';

/** The room between a bar that is brought into view and the view's edge. */
export const MARGIN = 24;

/**
 * Where the view's left edge goes to show a bar with its label. If both do not fit it shows the start and, asked
 * `again`, the end and the start in turn. A bar in full view stays where it is.
 */
export function revealAt(bar: PixelSpan, labelWidth: number, view: PixelSpan, again: boolean): number {
  const width = view.right - view.left;
  const shows = (x: number) => x >= view.left && x <= view.right;
  const end = bar.right + Math.min(labelWidth, width - 2 * MARGIN);
  const spare = width - (end - bar.left);
  if (shows(bar.left) && shows(bar.right) && (!again || shows(end))) return view.left;
  if (spare >= MARGIN) return bar.left - Math.min(spare / 2, width / 4);
  const atStart = bar.left - Math.min(MARGIN, Math.max((width - (bar.right - bar.left)) / 2, MARGIN / 4));
  return again && shows(bar.left) && !shows(end) ? end + MARGIN / 2 - width : atStart;
}

/** Moves a view no more than it takes to show the grip at each end of a bar that is in it, if there is room for both. */
export function withGripsInView(bar: PixelSpan, left: number, width: number): number {
  const reach = gripReach(bar.right - bar.left);
  const most = bar.left >= left && bar.left <= left + width ? bar.left - reach : Infinity;
  const least = bar.right >= left && bar.right <= left + width ? bar.right + reach - width : -Infinity;
  return least > most ? left : Math.min(Math.max(left, least), most);
}

/** The zoom and the left edge that show all rows' bars, with some room for the last label. */
export function fitted({ start, end }: Pick<Layout, 'start' | 'end'>, width: number): { zoom: number; left: number } {
  const room = width - MARGIN - Math.min(width / 5, 130);
  const zoom = Math.min(room / Math.max((end - start) / DAY, 1), 3 * ZOOMS.day);
  return { zoom, left: xOf(start, zoom) - MARGIN };
}

export const todayAt = (now: Wall, zoom: number, width: number): number => xOf(now, zoom) - width / 3;

/** The first of the tasks whose bar shows in a view, or −1. */
export const firstInView = (tasks: readonly Timed[], zoom: number, view: PixelSpan): number =>
  tasks.findIndex((task) => sideOf(barOf(task, zoom), view) === 0);

/** The share of the top rows that the first view should show a bar for. */
const MOST_ROWS = 2 / 3;

const countInView = (rows: readonly Timed[], zoom: number, left: number, width: number) =>
  rows.filter((row) => sideOf(barOf(row, zoom), { left, right: left + width }) === 0).length;

/** Where the chart opens: at today if enough of the top rows are under way about then, else at the first of them. */
export function openingAt(topRows: readonly Timed[], now: Wall, zoom: number, width: number): number {
  const today = todayAt(now, zoom, width);
  if (!topRows[0]) return today;
  const first = barOf(topRows[0], zoom).left - MARGIN;
  const showsToday = xOf(now, zoom) >= first && xOf(now, zoom) < first + width - MARGIN;
  const enough = Math.min(topRows.length * MOST_ROWS, countInView(topRows, zoom, first, width));
  return showsToday || countInView(topRows, zoom, today, width) < enough ? first : today;
}

/** The finest scale at which most of the top rows open with a bar in view or, failing that, the one with the most. */
export function openingScale(topRows: readonly Timed[], now: Wall, width: number): GanttScale {
  const zooms = GANTT_SCALES.map((scale) => ZOOMS[scale]);
  const counts = zooms.map((zoom) => countInView(topRows, zoom, openingAt(topRows, now, zoom, width), width));
  const enough = Math.min(topRows.length * MOST_ROWS, Math.max(...counts));
  return GANTT_SCALES[counts.findIndex((count) => count >= enough)]!;
}

/** Narrow, so that the middle of the first and the last row, and a row's arrow, can be rested on. */
const EDGE = 12;
const EDGE_SPEED = 700;

/**
 * Pixels a second by which a drag scrolls, at a position on a side of the given size. It starts gently, so that a row
 * at the edge can be hit, and gathers pace, so that one far away can be reached.
 */
export function edgeSpeed(position: number, size: number, seconds: number): number {
  'worklet';
  const depth = Math.min(Math.max(EDGE - position, position - size + EDGE, 0) / EDGE, 1.5);
  const pace = Math.min(Math.max(seconds - 0.15, 0) * 2.5, 7);
  return (position < size / 2 ? -1 : 1) * depth * pace * EDGE_SPEED;
}
