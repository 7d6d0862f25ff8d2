import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';
import type { Block } from '@/core/calendar/day';
import { snapDrag, type Grip } from '@/core/calendar/drag';
import { haptics } from '@/platform/haptics';
import { DRAGS_BY_MOUSE, swallowClick } from '@/platform/pointer';
import { Stroke, TAP_SLOP, type Point } from '@/ui/Touchable/stroke';
import { gripAt, minutesOf } from './geometry';

export interface BlockDrag {
  block: Block;
  grip: Grip;
  /** Where the finger came down, from the top of the grid. */
  fromY: number;
  /** The distance dragged, snapped to whole steps. */
  minutes: number;
}

export interface DragSource {
  blocks: readonly Block[];
  width: number;
  onDrop(drag: BlockDrag): void;
  /** A tap that slipped far enough for the gesture to take it from the block's button. */
  onTap(id: string): void;
  /** A swipe that set off like a drag, and so was taken from the pager and the scroll view. */
  onSwipe(distance: Point): void;
}

const HOLD_MS = 500;
/** Less than a scroll view waits for, so that a drag comes first. */
const CLAIM_FROM = 4;
/** A touch that goes this far sideways first is left to the pager. */
const PAGE_TURN_FROM = 7;

/** The gesture on a layer of blocks. It lives outside React, since a drag outlasts many renders. */
export class BlockDragger {
  /** The block under the touch, once the gesture has claimed it. */
  gripped?: BlockDrag;
  private drag?: BlockDrag;
  private stroke = new Stroke({ x: 0, y: 0 });
  private held = false;

  constructor(
    private source: DragSource,
    private readonly draw: (drag?: BlockDrag) => void,
  ) {}

  use(source: DragSource): void {
    this.source = source;
  }

  gesture(afterHold: boolean) {
    const from = afterHold ? TAP_SLOP : CLAIM_FROM;
    const atOnce = this.pan().activeOffsetY([-from, from]).failOffsetX([-PAGE_TURN_FROM, PAGE_TURN_FROM]);
    if (!afterHold) return atOnce.onStart(this.claim);
    const held = this.pan().activateAfterLongPress(HOLD_MS).onStart(this.claimByHold);
    return Gesture.Race(held, atOnce.enabled(DRAGS_BY_MOUSE).onStart(this.claimByMouse));
  }

  // No callback is written inline: the compiler would make a worklet of it, which has no `this`.
  private pan(): PanGesture {
    return Gesture.Pan().runOnJS(true).maxPointers(1).onBegin(this.touch).onUpdate(this.move).onEnd(this.drop);
  }

  // Distances count from the touch and within the grid: a pan's own translation starts late, and misses a scroll.
  private readonly touch = ({ x, y, pointerType }: Point & { pointerType: PointerType }): void => {
    this.stroke = new Stroke({ x, y });
    this.stroke.deliberate = pointerType === PointerType.MOUSE;
    this.held = false;
  };

  private readonly claim = (point: Point): void => {
    const { origin } = this.stroke;
    const found = gripAt(this.source.blocks, this.source.width, origin);
    this.gripped = found && { ...found, fromY: origin.y, minutes: 0 };
    this.move(point);
  };

  private readonly claimByHold = (point: Point): void => {
    this.held = this.stroke.deliberate = true;
    this.claim(point);
  };

  /** A mouse does not scroll by dragging, so it need not hold. */
  private readonly claimByMouse = (point: Point): void => {
    if (this.stroke.deliberate) this.claim(point);
  };

  private readonly move = (point: Point): void => {
    const { gripped, stroke } = this;
    if (!gripped) return;
    stroke.moveTo(point);
    const dragged = stroke.kind === 'drag' ? snapDrag(gripped.block.task, gripped.grip, minutesOf(stroke.y)) : 0;
    const minutes = stroke.kind === 'drag' || this.held ? dragged : undefined;
    if (minutes === this.drag?.minutes) return;
    if (this.drag) haptics.select();
    else haptics.lift();
    this.draw((this.drag = minutes === undefined ? undefined : { ...gripped, minutes }));
  };

  private readonly drop = (_point: Point, success: boolean): void => {
    const { gripped, drag, stroke, source } = this;
    this.gripped = undefined;
    this.draw((this.drag = undefined));
    swallowClick();
    if (!success || !gripped) return;
    stroke.end();
    if (stroke.kind === 'swipe') source.onSwipe(stroke);
    else if (!drag) source.onTap(gripped.block.task.id);
    else if (drag.minutes) source.onDrop(drag);
  };
}
