import { taskColour } from '../model/colours';
import type { Task } from '../plan/plan';
import { BAR_HEIGHT, barOf, type PixelSpan, type Layout } from './layout';

/** A rectangle of the chart that is drawn as one picture. Its paths count from its own corner. */
export interface Tile {
  left: number;
  width: number;
  firstRow: number;
  rowCount: number;
  rowHeight: number;
  zoom: number;
}

/** Shapes are cut this far outside a tile, where the cut cannot be seen. */
const BLEED = 2 * BAR_HEIGHT;
const HALF = BAR_HEIGHT / 2;

const tenths = (value: number) => Math.round(value * 10) / 10;
const cut = (value: number, size: number) => tenths(Math.min(Math.max(value, -BLEED), size + BLEED));

/** A pill, or the part of it that lies left of `until`. */
function pill(left: number, right: number, y: number, until = right): string {
  const radius = tenths(Math.min(HALF, (right - left) / 2));
  const arc = `A${radius} ${radius} 0 0 1 `;
  const inset = (x: number) => {
    const intoCap = Math.max(left + radius - x, x - right + radius, 0);
    return radius - Math.sqrt(Math.max(radius * radius - intoCap * intoCap, 0));
  };
  const top = (x: number) => `${tenths(x)} ${tenths(y - HALF + inset(x))}`;
  const bottom = (x: number) => `${tenths(x)} ${tenths(y + HALF - inset(x))}`;
  const from = Math.min(left + radius, until);
  const to = Math.min(right - radius, until);
  const end = until > to ? `${arc}${top(until)}L${bottom(until)}${arc}` : 'L';
  return `M${top(left)}${arc}${top(from)}L${top(Math.max(from, to))}${end}${bottom(Math.max(from, to))}L${bottom(from)}${arc}${bottom(left)}Z`;
}

const diamond = (x: number, y: number) =>
  `M${tenths(x)} ${y - HALF}l${HALF} ${HALF}l-${HALF} ${HALF}l-${HALF} -${HALF}Z`;

/** A tick or a pause sign, so that colour alone does not tell the status. */
function statusGlyph({ status }: Task, x: number, y: number): string {
  if (status === 'complete') return `M${tenths(x - 3.5)} ${y}l2.5 2.5l4.5 -5`;
  return status === 'onHold' ? `M${tenths(x - 2)} ${y - 3}v6m4 0v-6` : '';
}

export interface BarPaths {
  /** By colour: the whole bars, and their finished parts. */
  shapes: Map<string, { whole: string; done: string }>;
  ticks: string;
  pauses: string;
}

export function barPaths({ rows }: Layout, tile: Tile): BarPaths {
  const paths: BarPaths = { shapes: new Map(), ticks: '', pauses: '' };
  rows.slice(tile.firstRow, tile.firstRow + tile.rowCount).forEach((task, index) => {
    const bar = barOf(task, tile.zoom);
    const [left, right] = [bar.left - tile.left, bar.right - tile.left];
    if (right < -1 || left > tile.width + 1) return;
    const y = (index + 0.5) * tile.rowHeight;
    const colour = taskColour(task);
    const shape = paths.shapes.get(colour) ?? { whole: '', done: '' };
    paths.shapes.set(colour, shape);
    if (task.milestone) {
      shape.whole += diamond(left + HALF, y);
      shape.done += diamond(left + HALF, y);
    } else {
      const [from, to] = [cut(left, tile.width), cut(right, tile.width)];
      const reached = cut(left + ((right - left) * task.percent) / 100, tile.width);
      shape.whole += pill(from, to, y);
      if (reached > from) shape.done += pill(from, to, y, reached);
    }
    if (right - left < 11 || left < -BLEED) return;
    paths[task.status === 'complete' ? 'ticks' : 'pauses'] += statusGlyph(
      task,
      Math.min(left + HALF, (left + right) / 2),
      y,
    );
  });
  return paths;
}

/** How far a link stands off a bar's start. */
const LINK_GAP = 11;
const BEND = 5;
/** Long lines carry an arrowhead at this interval, so that their direction shows while both ends are out of sight. */
const ARROW_INTERVAL = 180;

/** A link runs from the parent's start along the upright at `x`, and into the child's start. */
export function routeOf(parent: PixelSpan, child: PixelSpan): { x: number; fromSide: boolean } {
  const under = parent.left + Math.min(HALF, (parent.right - parent.left) / 2);
  const fromSide = child.left < under + LINK_GAP;
  return { x: fromSide ? Math.min(parent.left, child.left) - LINK_GAP : under, fromSide };
}

/** The multiples of the interval between two positions, clear of both, on a side of a tile. */
function arrowStops(from: number, to: number, origin: number, size: number): number[] {
  const stops: number[] = [];
  const first = Math.max(Math.min(from, to) + BLEED, -BEND);
  const last = Math.min(Math.max(from, to) - BLEED, size + BEND);
  const start = Math.ceil((first + origin) / ARROW_INTERVAL) * ARROW_INTERVAL - origin;
  for (let stop = start; stop <= last; stop += ARROW_INTERVAL) stops.push(stop);
  return stops;
}

/** The rows whose links pass through a band of rows. All tiles of the band share them. */
export function linksThrough({ parentRows }: Layout, firstRow: number, rowCount: number): number[] {
  const pastEnd = firstRow + rowCount;
  const links: number[] = [];
  for (let row = 0; row < parentRows.length; row++) {
    const parent = parentRows[row]!;
    if (parent >= 0 && (row >= firstRow || parent >= firstRow) && (row < pastEnd || parent < pastEnd)) links.push(row);
  }
  return links;
}

/** Of a band's links, the lines that cross a tile: those to and from the row `litRow`, and the others. */
export function linkPaths(
  { rows, parentRows }: Layout,
  links: readonly number[],
  tile: Tile,
  highlightedRow = -1,
): { plain: string; highlighted: string } {
  const { firstRow, rowCount, rowHeight, width, zoom } = tile;
  const height = rowCount * rowHeight;
  // Siblings share their upright, which is then drawn once.
  const [plain, highlighted] = [new Set<string>(), new Set<string>()];
  const passing = new Set<number>();
  const yOf = (row: number) => Math.floor((row - firstRow + 0.5) * rowHeight) + 0.5;
  for (const row of links) {
    const parentRow = parentRows[row]!;
    const [parent, child] = [barOf(rows[parentRow]!, zoom), barOf(rows[row]!, zoom)];
    const route = routeOf(parent, child);
    const x = Math.floor(route.x - tile.left) + 0.5;
    const isHighlighted = row === highlightedRow || parentRow === highlightedRow;
    // A highlighted bar has a ring round it.
    const tip = child.left - tile.left - (isHighlighted ? 5 : 1.5);
    if (x > width + BEND || Math.max(tip, parent.left - tile.left) < -BEND) continue;
    const parts = isHighlighted ? highlighted : plain;
    const down = row > parentRow ? 1 : -1;
    const [fromY, toY, near] = [yOf(parentRow), yOf(row), cut(x, width)];
    // Sorted by name, a large plan has a thousand links that only pass through, on far fewer uprights.
    if (!isHighlighted && Math.min(fromY, toY) < -2 * BLEED && Math.max(fromY, toY) > height + 2 * BLEED) {
      if (x < -BEND || passing.has(x + down / 4)) continue;
      passing.add(x + down / 4);
    }
    if (route.fromSide && fromY > 0 && fromY < height) {
      parts.add(`M${cut(parent.left - tile.left, width)} ${fromY}H${near + BEND}q-${BEND} 0 -${BEND} ${down * BEND}`);
    }
    if (x > -BEND) {
      const leaves = fromY + down * (route.fromSide ? BEND : HALF);
      parts.add(`M${x} ${cut(leaves, height)}V${cut(toY - down * BEND, height)}`);
      for (const y of arrowStops(fromY, toY, firstRow * rowHeight, height)) {
        parts.add(`M${x - 3} ${y - down * 3}l3 ${down * 3}l3 ${-down * 3}`);
      }
    }
    if (toY > 0 && toY < height) {
      parts.add(
        `M${near} ${toY - down * BEND}q0 ${BEND * down} ${BEND} ${BEND * down}H${cut(tip, width)}m-4 -4l4 4l-4 4`,
      );
      for (const stop of arrowStops(x, tip, tile.left, width)) parts.add(`M${stop - 3} ${toY - 3}l3 3l-3 3`);
    }
  }
  return { plain: [...plain].join(''), highlighted: [...highlighted].join('') };
}
