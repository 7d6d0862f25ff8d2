import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';
import type { Block } from '@/core/calendar/day';
import { snapDrag, type Grip } from '@/core/calendar/drag';
import { haptics } from '@/platform/haptics';
import { DRAGS_BY_MOUSE, swallowClick } from '@/platform/pointer';
import { gripAt, minutesOf, type Point } from './geometry';

export interface BlockDrag {
  block: Block;
  grip: Grip;
  /** The distance dragged, snapped to whole steps. */
  minutes: number;
}

export interface DragSource {
  blocks: readonly Block[];
  width: number;
  onDrop(drag: BlockDrag): void;
}

const HOLD_MS = 300;
/** Less than a scroll view waits for, so that the drag comes first. */
const DRAG_SLOP = 4;
/** How far a finger may wander while it holds. */
const HOLD_SLOP = 10;
/** A sideways move turns the page instead. */
const PAGE_TURN_SLOP = 12;

/** The gesture on a layer of blocks. It lives outside React, since a drag outlasts many renders. */
export class BlockDragger {
  drag?: BlockDrag;
  private origin: Point = { x: 0, y: 0 };

  constructor(
    private source: DragSource,
    private readonly draw: (drag?: BlockDrag) => void,
  ) {}

  use(source: DragSource): void {
    this.source = source;
  }

  gesture(afterHold: boolean) {
    const slop = afterHold ? HOLD_SLOP : DRAG_SLOP;
    const atOnce = this.pan().activeOffsetY([-slop, slop]).failOffsetX([-PAGE_TURN_SLOP, PAGE_TURN_SLOP]);
    if (!afterHold) return atOnce;
    const held = this.pan().activateAfterLongPress(HOLD_MS);
    return Gesture.Race(held, atOnce.enabled(DRAGS_BY_MOUSE).onStart(this.liftByMouse));
  }

  // No callback is written inline: the compiler would make a worklet of it, which has no `this`.
  private pan(): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onBegin(this.touch)
      .onStart(this.lift)
      .onUpdate(this.move)
      .onEnd(this.drop);
  }

  // Distances count from the touch and within the grid: a pan's own translation starts late, and misses a scroll.
  private readonly touch = ({ x, y }: Point): void => {
    this.origin = { x, y };
  };

  private readonly lift = (point: Point): void => {
    const gripped = gripAt(this.source.blocks, this.source.width, this.origin);
    if (!gripped) return;
    haptics.lift();
    this.draw((this.drag = { ...gripped, minutes: 0 }));
    this.move(point);
  };

  /** A mouse does not scroll by dragging, so it need not hold. */
  private readonly liftByMouse = (event: Point & { pointerType: PointerType }): void => {
    if (event.pointerType === PointerType.MOUSE) this.lift(event);
  };

  private readonly move = ({ y }: Point): void => {
    const { drag } = this;
    if (!drag) return;
    const minutes = snapDrag(drag.block.task, drag.grip, minutesOf(y - this.origin.y));
    if (minutes === drag.minutes) return;
    haptics.select();
    this.draw((this.drag = { ...drag, minutes }));
  };

  private readonly drop = (_point: Point, success: boolean): void => {
    const { drag } = this;
    this.draw((this.drag = undefined));
    swallowClick();
    if (success && drag?.minutes) this.source.onDrop(drag);
  };
}
