import { Gesture } from 'react-native-gesture-handler';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { fling, stopMotion, lowestY, panBy, THUMB_HEIGHT, thumbTop, zoomBy, type Camera, type Point } from './camera';

/** The gestures that the chart recognises. Points are relative to its top left corner. */
export interface TouchHandlers {
  /** A finger has come down at the point, or has stopped being a possible tap. */
  press(point: Point | null): void;
  /** `braked` if the touch stopped the chart. */
  tap(point: Point, stoppedScroll: boolean): void;
  hold(point: Point): void;
  /** The end of a hold: where it was let go, unless it never moved. */
  drop(point: Point | null): void;
  cancel(): void;
}

/** While `on`, the finger draws a link and does not pan. */
export interface LinkDrag {
  on: SharedValue<boolean>;
  /** Null until it has moved. */
  finger: SharedValue<Point | null>;
}

interface Fingers extends Point {
  count: number;
  spread: number;
  time: number;
}

interface Touch {
  phase: 'over' | 'pressed' | 'panning' | 'scrubbing' | 'pinched';
  held: boolean;
  stoppedScroll: boolean;
  start: Point;
  last: Fingers;
  /** A swipe along one axis stays on it. */
  freeX: number;
  freeY: number;
}

const SLOP = 8;
const HOLD_MS = 350;
/** Fingers that stand one above the other would make the zoom jump. */
const LEAST_SPREAD = 30;
/** A finger that has rested this long flings nothing, although browsers still give its last speed. */
const REST_MS = 120;
const THUMB_REACH = 22;

function fingersOf(touches: readonly Point[]): Fingers {
  'worklet';
  const [first, second = first] = touches as [Point, Point?];
  const spread = Math.max(Math.hypot(first.x - second.x, first.y - second.y), LEAST_SPREAD);
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    spread,
    count: touches.length,
    time: Date.now(),
  };
}

function isOnThumb(camera: Camera, { x, y }: Point): boolean {
  'worklet';
  const bounds = camera.bounds.get();
  const along = y - bounds.top - thumbTop(camera);
  const isLong = lowestY(bounds) > 2 * bounds.height;
  return isLong && x > bounds.left + bounds.width - THUMB_REACH && along >= 0 && along <= THUMB_HEIGHT;
}

function startMoving(camera: Camera, touch: Touch, fingers: Fingers): Touch {
  'worklet';
  const [across, down] = [Math.abs(fingers.x - touch.start.x), Math.abs(fingers.y - touch.start.y)];
  const phase = down > across && isOnThumb(camera, touch.start) ? 'scrubbing' : 'panning';
  return { ...touch, phase, freeX: Number(across * 4 > down), freeY: Number(down * 4 > across) };
}

function follow(camera: Camera, { phase, last, freeX, freeY }: Touch, fingers: Fingers): void {
  'worklet';
  const bounds = camera.bounds.get();
  if (phase === 'scrubbing') {
    panBy(camera, 0, ((fingers.y - last.y) * lowestY(bounds)) / (bounds.height - THUMB_HEIGHT));
  } else if (fingers.count === last.count) {
    if (fingers.count > 1) zoomBy(camera, fingers.spread / last.spread, last.x - bounds.left);
    panBy(camera, (last.x - fingers.x) * freeX, (last.y - fingers.y) * freeY);
  }
}

/**
 * One gesture for the whole chart, since rows come and go under the finger. Pan and pinch both follow the touches
 * themselves, so that one runs into the other and whatever is under the fingers stays there.
 */
export function chartGesture(camera: Camera, link: LinkDrag, { press, tap, hold, drop, cancel }: TouchHandlers) {
  const nowhere = { x: 0, y: 0, count: 0, spread: 0, time: 0 };
  const rest: Touch = {
    phase: 'over',
    held: false,
    stoppedScroll: false,
    start: nowhere,
    last: nowhere,
    freeX: 1,
    freeY: 1,
  };
  const state = makeMutable(rest);

  const end = () => {
    'worklet';
    state.set(rest);
    camera.pinching.set(false);
  };

  const move = (fingers: Fingers) => {
    'worklet';
    let touch = state.get();
    if (touch.phase === 'over' || (fingers.x === touch.last.x && fingers.y === touch.last.y && fingers.count === 1))
      return;
    if (touch.phase === 'pressed') {
      if (Math.hypot(fingers.x - touch.start.x, fingers.y - touch.start.y) < SLOP) return;
      touch = startMoving(camera, touch, fingers);
      scheduleOnRN(press, null);
    }
    if (touch.held && link.on.get()) link.finger.set(fingers);
    else follow(camera, touch, fingers);
    state.set({ ...touch, last: fingers });
  };

  const pan = Gesture.Pan()
    .minDistance(SLOP)
    .averageTouches(true)
    .onTouchesDown(({ allTouches }) => {
      const fingers = fingersOf(allTouches);
      const stoppedScroll = Date.now() < camera.coastsUntil.get();
      stopMotion(camera);
      if (fingers.count === 1) {
        state.set({ ...rest, phase: 'pressed', stoppedScroll, start: fingers, last: fingers });
        scheduleOnRN(press, fingers);
      } else {
        state.set({ ...rest, phase: 'pinched', last: fingers });
        camera.pinching.set(true);
        scheduleOnRN(cancel);
      }
    })
    .onTouchesMove(({ allTouches }) => move(fingersOf(allTouches)))
    // Browsers report no touches outside the chart, where a drag may well go.
    .onUpdate((event) => {
      if (event.numberOfPointers === 1) move(fingersOf([event]));
    })
    .onTouchesUp(({ changedTouches }) => {
      const { phase, held, stoppedScroll, start } = state.get();
      if (held) scheduleOnRN(drop, phase === 'pressed' ? null : fingersOf(changedTouches));
      else if (phase === 'pressed') scheduleOnRN(tap, start, stoppedScroll);
      if (held || phase === 'pressed') end();
    })
    .onEnd(({ velocityX, velocityY }, success) => {
      const { phase, last, freeX, freeY } = state.get();
      if (success && phase === 'panning' && Date.now() - last.time < REST_MS)
        fling(camera, -velocityX * freeX, -velocityY * freeY);
    })
    .onTouchesCancelled(() => {
      if (state.get().phase === 'over') return;
      scheduleOnRN(cancel);
      end();
    })
    .onFinalize(() => {
      camera.pinching.set(false);
    });

  const longPress = Gesture.LongPress()
    .minDuration(HOLD_MS)
    .onStart(() => {
      const touch = state.get();
      if (touch.phase !== 'pressed' || touch.stoppedScroll) return;
      state.set({ ...touch, held: true });
      scheduleOnRN(hold, touch.start);
    });

  return Gesture.Simultaneous(pan, longPress);
}
