import { barOf, type Layout } from './layout';
import { BLEED, Pen, type LinkPicture, type LinkTone } from './link-pen';
import type { Range } from './range';
import { linksThrough, routeOf, uprightOf, type RowLink } from './routes';
import { Slots } from './slots';

/** What the links are drawn from. Time is cut into columns and the rows into bands, which cross in tiles. */
export interface LinkSource {
  layout: Layout;
  zoom: number;
  rowHeight: number;
  tileWidth: number;
  tileRows: number;
  toneOf(link: RowLink): LinkTone;
}

/** Finding links takes a pass over the whole plan, so it is done for this many bands at once. */
const BANDS_PER_BLOCK = 8;

/** Null if no line crosses the tile. `links` are those of its block. */
function drawTile(source: LinkSource, column: number, band: number, links: readonly RowLink[]) {
  const { layout, zoom, rowHeight, tileWidth, tileRows, toneOf } = source;
  const [firstRow, pastRows] = [band * tileRows, (band + 1) * tileRows];
  const [left, right] = [column * tileWidth - BLEED, (column + 1) * tileWidth + BLEED];
  const pen = new Pen(column * tileWidth, firstRow * rowHeight, tileWidth, tileRows * rowHeight);
  // Sorted by name, a large plan has a thousand links that only pass through, on far fewer uprights.
  const uprights = new Set<string>();
  for (let at = 0; at < links.length; at++) {
    const link = links[at]!;
    const top = Math.min(link.from, link.to);
    const bottom = Math.max(link.from, link.to);
    if (bottom < firstRow || top >= pastRows) continue;
    const from = barOf(layout.rows[link.from]!, zoom);
    const to = barOf(layout.rows[link.to]!, zoom);
    if (Math.max(from.right, to.right) < left - BLEED || Math.min(from.left, to.left) > right) continue;
    if (top < firstRow - 1 && bottom > pastRows) {
      const x = Math.round(uprightOf(link, from, to));
      if (x < left || x > right) continue;
      const upright = `${x} ${link.from < link.to} ${link.isWait} ${toneOf(link)}`;
      if (!uprights.has(upright)) pen.drawUpright(x, link.from < link.to, toneOf(link), link.isWait);
      uprights.add(upright);
    } else pen.draw(routeOf(link, from, to, rowHeight), toneOf(link), link.isWait);
  }
  return pen.picture();
}

/**
 * The pictures of the tiles in view. Each keeps its slot while it is in view, and a slot that falls free is reused
 * rather than dropped, so that no view is mounted anew for a scroll or a zoom.
 */
export class LinkTiles {
  private source?: LinkSource;
  private blocks = new Map<number, RowLink[]>();
  private tiles = new Map<string, LinkPicture | null>();
  private readonly slots = new Slots();

  /** Both ranges include their ends. */
  show(source: LinkSource, [firstColumn, lastColumn]: Range, [firstBand, lastBand]: Range): (LinkPicture | null)[] {
    const { layout, tileRows } = source;
    const blockRows = BANDS_PER_BLOCK * tileRows;
    const sameRows = this.source?.layout === layout && this.source.tileRows === tileRows;
    const [blocks, tiles] = [new Map<number, RowLink[]>(), new Map<string, LinkPicture | null>()];
    for (let band = firstBand; band <= lastBand; band++) {
      const block = Math.floor(band / BANDS_PER_BLOCK);
      const found = blocks.get(block) ?? (sameRows ? this.blocks.get(block) : undefined);
      const links = found ?? linksThrough(layout, block * blockRows, blockRows);
      blocks.set(block, links);
      for (let column = firstColumn; column <= lastColumn; column++) {
        const key = `${column} ${band}`;
        const known = this.source === source ? this.tiles.get(key) : undefined;
        tiles.set(key, known === undefined ? drawTile(source, column, band, links) : known);
      }
    }
    Object.assign(this, { source, blocks, tiles });
    const drawn = Array.from(tiles.keys()).filter((key) => tiles.get(key));
    return this.slots.fill(drawn).map((index) => tiles.get(drawn[index] ?? '') ?? null);
  }
}
