import { barOf, type Layout } from './layout';
import type { Range } from './range';
import { linksThrough, routeOf, uprightOf, type Corner, type RowLink } from './routes';
import { Slots } from './slots';

/** In the order in which they are painted. */
export const LINK_TONES = ['plain', 'critical', 'highlighted'] as const;
export type LinkTone = (typeof LINK_TONES)[number];

/** What the links are drawn from. Time is cut into columns and the rows into bands, which cross in tiles. */
export interface LinkSource {
  layout: Layout;
  zoom: number;
  rowHeight: number;
  tileWidth: number;
  tileRows: number;
  toneOf(link: RowLink): LinkTone;
}

/** The lines in one tile. Paths count from the tile's corner, and `crop` is the part of it that they cover. */
export interface LinkPicture {
  left: number;
  top: number;
  crop: { x: number; y: number; width: number; height: number };
  paths: { d: string; tone: LinkTone; dashed: boolean }[];
}

const BEND = 4;
/** Lines are cut this far outside a tile, where the cut cannot be seen. */
const BLEED = 4 * BEND;
/** An arrowhead and a thick line reach this far to each side. */
const REACH = 6;
/** Long lines carry an arrowhead at this interval, so that their direction shows while both ends are out of sight. */
const ARROW_INTERVAL = 180;
const CLEAR_OF_CORNERS = 40;

const clamp = (value: number, least: number, most: number) => Math.min(Math.max(value, least), most);

/** The tip is at the point, and the direction is 1, 0 or −1 on each axis. */
const arrowhead = (x: number, y: number, dx: number, dy: number, size: number) =>
  `M${x - size * (dx + dy)} ${y - size * (dy + dx)}L${x} ${y}l${size * (dy - dx)} ${size * (dx - dy)}`;

/** Collects the lines of one tile. */
class Pen {
  private readonly strokes: Record<string, string | undefined> = {};
  private readonly covered = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };

  constructor(
    private readonly left: number,
    private readonly top: number,
    private readonly width: number,
    private readonly height: number,
  ) {}

  /** Draws a route with round corners, if any of it is in the tile. */
  draw(route: readonly Corner[], tone: LinkTone, dashed: boolean): void {
    const { width, height } = this;
    const corners = route.map(([x, y]): Corner => [Math.round(x - this.left) + 0.5, Math.round(y - this.top) + 0.5]);
    const cut = corners.map(([x, y]): Corner => [clamp(x, -BLEED, width + BLEED), clamp(y, -BLEED, height + BLEED)]);
    let [line, arrows, shows] = [`M${cut[0]![0]} ${cut[0]![1]}`, '', false];
    for (let at = 1; at < cut.length; at++) {
      const [[fromX, fromY], [x, y], next] = [cut[at - 1]!, cut[at]!, cut[at + 1]];
      const [dx, dy] = [Math.sign(x - fromX), Math.sign(y - fromY)];
      if (this.cover(fromX, fromY, x, y)) {
        shows = true;
        arrows += this.arrowsAlong(corners[at - 1]!, corners[at]!, dx, dy);
      }
      if (!next) {
        line += `L${x} ${y}`;
        arrows += arrowhead(x, y, dx, dy, 3.5);
        break;
      }
      const lengths = [Math.abs(x - fromX + y - fromY), Math.abs(next[0] - x + next[1] - y)];
      const radius = Math.min(BEND, lengths[0]! / (at === 1 ? 1 : 2), lengths[1]! / 2);
      const onward = `${x + radius * Math.sign(next[0] - x)} ${y + radius * Math.sign(next[1] - y)}`;
      line += `L${x - radius * dx} ${y - radius * dy}Q${x} ${y} ${onward}`;
    }
    if (!shows) return;
    this.add(`${tone} ${dashed}`, line);
    this.add(`${tone} false`, arrows);
  }

  picture(): LinkPicture | null {
    const { left, top, right, bottom } = this.covered;
    const [x, y] = [Math.max(Math.floor(left), 0), Math.max(Math.floor(top), 0)];
    const width = Math.min(Math.ceil(right), this.width) - x;
    const height = Math.min(Math.ceil(bottom), this.height) - y;
    if (!(width > 0 && height > 0)) return null;
    const paths = LINK_TONES.flatMap((tone) =>
      [true, false].flatMap((dashed) => {
        const d = this.strokes[`${tone} ${dashed}`];
        return d ? { d, tone, dashed } : [];
      }),
    );
    return { left: this.left, top: this.top, crop: { x, y, width, height }, paths };
  }

  private add(stroke: string, path: string): void {
    this.strokes[stroke] = (this.strokes[stroke] ?? '') + path;
  }

  /** Widens the covered part by a straight piece, and tells whether that touches the tile. */
  private cover(fromX: number, fromY: number, toX: number, toY: number): boolean {
    const [left, right] = [Math.min(fromX, toX) - REACH, Math.max(fromX, toX) + REACH];
    const [top, bottom] = [Math.min(fromY, toY) - REACH, Math.max(fromY, toY) + REACH];
    if (right < 0 || left > this.width || bottom < 0 || top > this.height) return false;
    const { covered } = this;
    covered.left = Math.min(covered.left, left);
    covered.top = Math.min(covered.top, top);
    covered.right = Math.max(covered.right, right);
    covered.bottom = Math.max(covered.bottom, bottom);
    return true;
  }

  /** They stand at the chart's multiples of the interval, so that neighbouring tiles agree. */
  private arrowsAlong(from: Corner, to: Corner, dx: number, dy: number): string {
    const [axis, origin, size] = dx ? ([0, this.left, this.width] as const) : ([1, this.top, this.height] as const);
    const first = Math.max(Math.min(from[axis], to[axis]) + CLEAR_OF_CORNERS, -REACH);
    const last = Math.min(Math.max(from[axis], to[axis]) - CLEAR_OF_CORNERS, size + REACH);
    let arrows = '';
    const start = Math.ceil((first + origin) / ARROW_INTERVAL) * ARROW_INTERVAL - origin;
    for (let stop = start; stop <= last; stop += ARROW_INTERVAL) {
      arrows += dx ? arrowhead(stop, to[1], dx, 0, 3) : arrowhead(to[0], stop, 0, dy, 3);
    }
    return arrows;
  }
}

/** Null if no line crosses the tile. `links` are those of its band. */
export function drawTile(source: LinkSource, column: number, band: number, links: readonly RowLink[]) {
  const { layout, zoom, rowHeight, tileWidth, tileRows, toneOf } = source;
  const [firstRow, pastRows] = [band * tileRows, (band + 1) * tileRows];
  const [left, right] = [column * tileWidth - BLEED, (column + 1) * tileWidth + BLEED];
  const pen = new Pen(column * tileWidth, firstRow * rowHeight, tileWidth, tileRows * rowHeight);
  // Sorted by name, a large plan has a thousand links that only pass through, on far fewer uprights.
  const uprights = new Set<string>();
  for (let at = 0; at < links.length; at++) {
    const link = links[at]!;
    const from = barOf(layout.rows[link.from]!, zoom);
    const to = barOf(layout.rows[link.to]!, zoom);
    if (Math.max(from.right, to.right) < left - BLEED || Math.min(from.left, to.left) > right) continue;
    if (Math.min(link.from, link.to) < firstRow - 1 && Math.max(link.from, link.to) > pastRows) {
      const x = Math.round(uprightOf(link, from, to));
      if (x < left || x > right) continue;
      const upright = `${x} ${link.from < link.to} ${link.isWait} ${toneOf(link)}`;
      if (uprights.has(upright)) continue;
      uprights.add(upright);
    }
    pen.draw(routeOf(link, from, to, rowHeight), toneOf(link), link.isWait);
  }
  return pen.picture();
}

/**
 * The pictures of the tiles in view. Each keeps its slot while it is in view, and a slot that falls free is reused
 * rather than dropped, so that no view is mounted anew for a scroll or a zoom.
 */
export class LinkTiles {
  private source?: LinkSource;
  private bands = new Map<number, RowLink[]>();
  private tiles = new Map<string, LinkPicture | null>();
  private readonly slots = new Slots();

  /** Both ranges include their ends. */
  show(source: LinkSource, [firstColumn, lastColumn]: Range, [firstBand, lastBand]: Range): (LinkPicture | null)[] {
    const { layout, tileRows } = source;
    const sameRows = this.source?.layout === layout && this.source.tileRows === tileRows;
    const [bands, tiles] = [new Map<number, RowLink[]>(), new Map<string, LinkPicture | null>()];
    for (let band = firstBand; band <= lastBand; band++) {
      const links = (sameRows && this.bands.get(band)) || linksThrough(layout, band * tileRows, tileRows);
      bands.set(band, links);
      for (let column = firstColumn; column <= lastColumn; column++) {
        const key = `${column} ${band}`;
        const known = this.source === source ? this.tiles.get(key) : undefined;
        tiles.set(key, known === undefined ? drawTile(source, column, band, links) : known);
      }
    }
    Object.assign(this, { source, bands, tiles });
    const drawn = Array.from(tiles.keys()).filter((key) => tiles.get(key));
    return this.slots.fill(drawn).map((index) => tiles.get(drawn[index] ?? '') ?? null);
  }
}
