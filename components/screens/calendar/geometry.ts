import type { Block } from '@/core/calendar/day';
import type { Grip } from '@/core/calendar/drag';
import { HOUR } from '@/core/time/wall';
import { TOUCH_TARGET } from '@/ui/theme';
import type { Point } from '@/ui/Touchable/stroke';

export const HOUR_HEIGHT = 48;
export const GUTTER = 50;
/** Stays free of blocks, for a thumb to scroll by. */
export const MARGIN = 12;
/** The least that a block is drawn, in minutes: a line of text at its usual size. */
export const SHORTEST = 30;

export const heightOf = (minutes: number): number => (minutes * HOUR_HEIGHT) / HOUR;
export const minutesOf = (height: number): number => (height * HOUR) / HOUR_HEIGHT;

/** How far the bottom edge can be gripped below a block, and at most within it. */
export const EDGE_REACH = 22;

export const hasHandle = (block: Block): boolean => block.last && !block.task.milestone;

export const boxOf = (block: Block, gridWidth: number) => ({
  left: block.left * gridWidth,
  width: block.width * gridWidth,
  top: heightOf(block.from),
  height: heightOf(block.to - block.from),
});

/** What lies under a point of the grid. A block comes before the reach of another's edge, or of a short one. */
export function gripAt(
  blocks: readonly Block[],
  gridWidth: number,
  { x, y }: Point,
): { block: Block; grip: Grip } | undefined {
  let below: Block | undefined;
  for (const block of blocks) {
    const { left, width, top, height } = boxOf(block, gridWidth);
    if (x < left || x > left + width || y < top) continue;
    const toEdge = top + height - y;
    if (toEdge >= 0) {
      return { block, grip: hasHandle(block) && toEdge <= Math.min(EDGE_REACH, height / 3) ? 'resize' : 'move' };
    }
    if (hasHandle(block) ? -toEdge <= EDGE_REACH : y - top <= TOUCH_TARGET) below = block;
  }
  return below && { block: below, grip: hasHandle(below) ? 'resize' : 'move' };
}
