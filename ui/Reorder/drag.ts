import type { Scroller } from '../ScrollArea';

export interface RowBox {
  y: number;
  height: number;
}

/** A vertical list, as dragging sees it. Positions count from the top of its content. */
export interface DragList {
  count: number;
  boxOf(index: number): RowBox | undefined;
  scroller: Scroller | null;
  /** The list scrolls within the view that takes the gesture, rather than with it. */
  scrollsInside: boolean;
  /** The first and last gap that a row may go to, or null if it cannot be dragged. Gap n lies above row n. */
  gapsFor(index: number): [first: number, last: number] | null;
}

/** Where to draw the lifted row and the gap, in the view that takes the gesture. */
export interface DragFrame {
  ghostY: number;
  gapY: number;
}

const EDGE = 64;
/** Points per millisecond at the very edge. It grows while the finger stays there, to cross a long list. */
const EDGE_SPEED = 0.7;
const MOST_BOOST = 20;

function rowAt(list: DragList, y: number): number {
  let low = 0;
  for (let high = list.count - 1; low < high;) {
    const middle = (low + high + 1) >> 1;
    if ((list.boxOf(middle)?.y ?? Infinity) <= y) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** One drag of one row, from lift to drop. It scrolls the list while the finger is near an edge. */
export class Drag {
  gap: number;
  private translation = 0;
  private fingerY = NaN;
  private viewport = { top: -Infinity, bottom: Infinity };
  private atEdgeFor = 0;
  private frame = 0;
  private readonly startOffset: number;

  private constructor(
    private readonly list: DragList,
    readonly index: number,
    private readonly box: RowBox,
    private readonly gaps: [number, number],
    private readonly draw: (frame: DragFrame) => void,
  ) {
    this.gap = index;
    this.startOffset = this.offset();
    list.scroller
      ?.viewport()
      ?.measureInWindow((_x, top, _width, height) => (this.viewport = { top, bottom: top + height }));
    this.tick(performance.now(), 0);
  }

  /** Lifts the row at a height in the gesture's view, if there is one that can be dragged. */
  static lift(list: DragList, viewY: number, draw: (frame: DragFrame) => void): Drag | undefined {
    const y = viewY + (list.scrollsInside ? (list.scroller?.offset() ?? 0) : 0);
    const index = rowAt(list, y);
    const box = list.boxOf(index);
    const gaps = box && y <= box.y + box.height ? list.gapsFor(index) : null;
    return box && gaps ? new Drag(list, index, box, gaps, draw) : undefined;
  }

  move(translation: number, windowY: number): void {
    this.translation = translation;
    this.fingerY = windowY;
    this.update();
  }

  stop(): void {
    cancelAnimationFrame(this.frame);
  }

  private offset(): number {
    return this.list.scroller?.offset() ?? 0;
  }

  private rowTop(): number {
    return this.box.y + this.translation + this.offset() - this.startOffset;
  }

  /** How far the row is from the last place that it may go to. Scrolling on would take its list out of sight. */
  private wayLeft(direction: number): number {
    const end = this.list.boxOf(direction > 0 ? this.gaps[1] - 1 : this.gaps[0]);
    if (!end) return Infinity;
    return direction > 0 ? end.y + end.height - this.rowTop() : this.rowTop() + this.box.height - end.y;
  }

  private tick(now: number, elapsed: number): void {
    const { top, bottom } = this.viewport;
    const down = this.translation > 0 || this.offset() !== this.startOffset ? this.fingerY - (bottom - EDGE) : 0;
    const up = this.translation < 0 || this.offset() !== this.startOffset ? top + EDGE - this.fingerY : 0;
    const depth = down > 0 ? Math.min(down / EDGE, 1) : up > 0 ? -Math.min(up / EDGE, 1) : 0;
    this.atEdgeFor = depth ? this.atEdgeFor + elapsed : 0;
    const boost = Math.min(1 + (this.atEdgeFor / 1000) ** 2, MOST_BOOST);
    if (depth) {
      const step = Math.min(Math.abs(depth) * EDGE_SPEED * boost * elapsed, this.wayLeft(depth) + Math.max(down, up));
      if (step > 0) this.list.scroller?.scrollTo(Math.max(0, this.offset() + Math.sign(depth) * step));
    }
    this.update();
    this.frame = requestAnimationFrame(() => {
      const next = performance.now();
      this.tick(next, Math.min(next - now, 100));
    });
  }

  private update(): void {
    const { list, box, gaps } = this;
    const top = this.rowTop();
    // The row takes the place of the one that its middle is over.
    const over = rowAt(list, top + box.height / 2);
    this.gap = Math.max(gaps[0], Math.min(over > this.index ? over + 1 : over, gaps[1]));
    const above = list.boxOf(this.gap - 1);
    const shift = list.scrollsInside ? this.offset() : 0;
    this.draw({ ghostY: top - shift, gapY: (above ? above.y + above.height : 0) - shift });
  }
}
