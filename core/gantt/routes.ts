import type { Edge } from '../model/records';
import { sourceEdge, targetEdge } from '../plan/position';
import { BAR_HEIGHT, type Layout, type PixelSpan } from './layout';

/** A link between two rows: `to` follows `from`, as its child or by a wait. */
export interface RowLink {
  from: number;
  to: number;
  fromEdge: Edge;
  toEdge: Edge;
  isWait: boolean;
}

/** The links that begin in a band of rows, end in it or pass through it. A hidden task has none. */
export function linksThrough({ plan, taskRows }: Layout, firstRow: number, rowCount: number): RowLink[] {
  const { parents, waits } = plan.outline;
  const pastEnd = firstRow + rowCount;
  const crosses = (from: number, to: number) =>
    from >= 0 && (from >= firstRow || to >= firstRow) && (from < pastEnd || to < pastEnd);
  const links: RowLink[] = [];
  for (let index = 0; index < taskRows.length; index++) {
    const to = taskRows[index]!;
    if (to < 0) continue;
    const parent = parents[index]!;
    if (parent >= 0 && crosses(taskRows[parent]!, to)) {
      const fromEdge = plan.tasks[index]!.record.follows ?? 'start';
      links.push({ from: taskRows[parent]!, to, fromEdge, toEdge: 'start', isWait: false });
    }
    const own = waits[index]!;
    for (let wait = 0; wait < own.length; wait++) {
      const { source, link } = own[wait]!;
      const from = taskRows[source]!;
      if (crosses(from, to))
        links.push({ from, to, fromEdge: sourceEdge(link), toEdge: targetEdge(link), isWait: true });
    }
  }
  return links;
}

const HALF = BAR_HEIGHT / 2;
/** How far a line runs out of a bar's end before it turns. */
const STUB = 4;
/** The room for a bend and an arrowhead in front of a bar's start. */
const APPROACH = 9;
/** A bar's label begins this far after it, so that the lines which leave its end turn before that. */
export const LABEL_GAP = STUB + APPROACH + 2;

/** Whether a line from an end comes down on a bar that starts right after it, as in a sequence. */
const dropsOn = (x: number, target: PixelSpan) => x > target.left - APPROACH && x < target.left + 1.8 * HALF;

/** Where a link runs up or down. */
export function uprightOf({ fromEdge, toEdge }: RowLink, source: PixelSpan, target: PixelSpan): number {
  if (fromEdge === 'start') return Math.min(source.left, toEdge === 'start' ? target.left : Infinity) - APPROACH;
  const x = source.right + STUB;
  return toEdge === 'start' && dropsOn(x, target) ? Math.max(x, target.left + 2) : x;
}

export interface Corner {
  readonly x: number;
  readonly y: number;
}

const at = (x: number, y: number): Corner => ({ x, y });

/**
 * A link's corners, from the edge that is followed to the arrow's tip. It runs sideways only in front of its target or
 * between two rows, where no label is.
 */
export function routeOf(link: RowLink, source: PixelSpan, target: PixelSpan, rowHeight: number): Corner[] {
  const x = uprightOf(link, source, target);
  const down = Math.sign(link.to - link.from);
  const [fromY, toY] = [(link.from + 0.5) * rowHeight, (link.to + 0.5) * rowHeight];
  const [edge, turn] = [at(link.fromEdge === 'end' ? source.right : source.left, fromY), at(x, fromY)];
  const between = toY - (down * rowHeight) / 2;
  const side = toY - down * (HALF + 1);
  if (link.toEdge === 'end') {
    const end = Math.max(target.right - STUB, (target.left + target.right) / 2);
    return [edge, turn, at(x, between), at(end, between), at(end, side)];
  }
  const tip = at(target.left - 1, toY);
  const before = target.left - APPROACH;
  if (x <= before) return [edge, turn, at(x, toY), tip];
  if (dropsOn(x, target) && x < target.right + 2) return [edge, turn, at(x, side)];
  return [edge, turn, at(x, between), at(before, between), at(before, toY), tip];
}
