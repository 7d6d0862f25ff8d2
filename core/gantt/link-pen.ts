import type { Corner } from './routes';

/** In the order in which they are painted. */
export const LINK_TONES = ['plain', 'critical', 'highlighted'] as const;
export type LinkTone = (typeof LINK_TONES)[number];

/** The lines in one tile. Paths count from the tile's corner, and `crop` is the part of it that they cover. */
export interface LinkPicture {
  left: number;
  top: number;
  crop: { x: number; y: number; width: number; height: number };
  paths: { d: string; tone: LinkTone; dashed: boolean }[];
}

const BEND = 4;
/** Lines are cut this far outside a tile, where the cut cannot be seen. */
export const BLEED = 4 * BEND;
/** An arrowhead and a thick line reach this far to each side. */
const REACH = 6;
/** Long lines carry an arrowhead at this interval, so that their direction shows while both ends are out of sight. */
const ARROW_INTERVAL = 180;
const CLEAR_OF_CORNERS = 40;

const clamp = (value: number, least: number, most: number) => Math.min(Math.max(value, least), most);

/** The tip is at the point, and the direction is 1, 0 or −1 on each axis. */
const arrowhead = (x: number, y: number, dx: number, dy: number, size: number) =>
  `M${x - size * (dx + dy)} ${y - size * (dy + dx)}L${x} ${y}l${size * (dy - dx)} ${size * (dx - dy)}`;

/** The way up to a corner and round it. The first piece of a route has a bend only at its end, so that may take all of it. */
function bend(from: Corner, { x, y }: Corner, to: Corner, isFirst: boolean): string {
  const radius = Math.min(
    BEND,
    Math.abs(x - from.x + y - from.y) / (isFirst ? 1 : 2),
    Math.abs(to.x - x + to.y - y) / 2,
  );
  const toward = (other: Corner) => `${x + radius * Math.sign(other.x - x)} ${y + radius * Math.sign(other.y - y)}`;
  return `L${toward(from)}Q${x} ${y} ${toward(to)}`;
}

/** Collects the lines of one tile. */
export class Pen {
  private readonly solid: Record<LinkTone, string> = { plain: '', critical: '', highlighted: '' };
  private readonly dashed = { ...this.solid };
  private readonly covered = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };

  constructor(
    private readonly left: number,
    private readonly top: number,
    private readonly width: number,
    private readonly height: number,
  ) {}

  /** Draws a route with round corners and an arrowhead, if any of it is in the tile. */
  draw(route: readonly Corner[], tone: LinkTone, dashed: boolean): void {
    const corners = route.map((corner) => this.inTile(corner.x, corner.y));
    let [arrows, shows] = ['', false];
    for (let at = 1; at < corners.length; at++) {
      if (!this.cover(corners[at - 1]!, corners[at]!)) continue;
      shows = true;
      arrows += this.arrowsAlong(corners[at - 1]!, corners[at]!);
    }
    if (!shows) return;
    const cut = corners.map((corner) => this.cut(corner));
    let line = `M${cut[0]!.x} ${cut[0]!.y}`;
    for (let at = 1; at < cut.length - 1; at++) line += bend(cut[at - 1]!, cut[at]!, cut[at + 1]!, at === 1);
    const [before, tip] = [cut[cut.length - 2]!, cut[cut.length - 1]!];
    this.add(tone, dashed, `${line}L${tip.x} ${tip.y}`);
    this.add(
      tone,
      false,
      arrows + arrowhead(tip.x, tip.y, Math.sign(tip.x - before.x), Math.sign(tip.y - before.y), 3.5),
    );
  }

  /** Draws a line that only passes through, from top to bottom or back. */
  drawUpright(x: number, down: boolean, tone: LinkTone, dashed: boolean): void {
    const { x: own } = this.inTile(x, 0);
    const [top, bottom] = [
      { x: own, y: -Infinity },
      { x: own, y: Infinity },
    ];
    if (!this.cover(top, bottom)) return;
    this.add(tone, dashed, `M${own} 0V${this.height}`);
    this.add(tone, false, down ? this.arrowsAlong(top, bottom) : this.arrowsAlong(bottom, top));
  }

  picture(): LinkPicture | null {
    const { left, top, right, bottom } = this.covered;
    const [x, y] = [Math.max(Math.floor(left), 0), Math.max(Math.floor(top), 0)];
    const width = Math.min(Math.ceil(right), this.width) - x;
    const height = Math.min(Math.ceil(bottom), this.height) - y;
    if (!(width > 0 && height > 0)) return null;
    const paths = LINK_TONES.flatMap((tone) =>
      [true, false].flatMap((dashed) => {
        const d = (dashed ? this.dashed : this.solid)[tone];
        return d ? { d, tone, dashed } : [];
      }),
    );
    return { left: this.left, top: this.top, crop: { x, y, width, height }, paths };
  }

  private add(tone: LinkTone, dashed: boolean, path: string): void {
    (dashed ? this.dashed : this.solid)[tone] += path;
  }

  /** Thin lines are sharp in the middle of a pixel. */
  private inTile(x: number, y: number): Corner {
    return { x: Math.round(x - this.left) + 0.5, y: Math.round(y - this.top) + 0.5 };
  }

  private cut({ x, y }: Corner): Corner {
    return { x: clamp(x, -BLEED, this.width + BLEED), y: clamp(y, -BLEED, this.height + BLEED) };
  }

  /** Widens the covered part by a straight piece, and tells whether that touches the tile. */
  private cover(from: Corner, to: Corner): boolean {
    const left = Math.min(from.x, to.x) - REACH;
    const right = Math.max(from.x, to.x) + REACH;
    const top = Math.min(from.y, to.y) - REACH;
    const bottom = Math.max(from.y, to.y) + REACH;
    if (right < 0 || left > this.width || bottom < 0 || top > this.height) return false;
    const { covered } = this;
    covered.left = Math.min(covered.left, left);
    covered.top = Math.min(covered.top, top);
    covered.right = Math.max(covered.right, right);
    covered.bottom = Math.max(covered.bottom, bottom);
    return true;
  }

  /** They stand at the chart's multiples of the interval, so that neighbouring tiles agree. */
  private arrowsAlong(from: Corner, to: Corner): string {
    const axis = from.x === to.x ? 'y' : 'x';
    const origin = axis === 'x' ? this.left : this.top;
    const way = Math.sign(to[axis] - from[axis]);
    const first = Math.max(Math.min(from[axis], to[axis]) + CLEAR_OF_CORNERS, -REACH);
    const last = Math.min(
      Math.max(from[axis], to[axis]) - CLEAR_OF_CORNERS,
      (axis === 'x' ? this.width : this.height) + REACH,
    );
    let arrows = '';
    for (
      let stop = Math.ceil((first + origin) / ARROW_INTERVAL) * ARROW_INTERVAL - origin;
      stop <= last;
      stop += ARROW_INTERVAL
    ) {
      arrows += axis === 'x' ? arrowhead(stop, to.y, way, 0, 3) : arrowhead(to.x, stop, 0, way, 3);
    }
    return arrows;
  }
}
