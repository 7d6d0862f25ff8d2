import { Gesture, PointerType } from 'react-native-gesture-handler';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Grip } from '@/core/gantt/grips';
import { DAY } from '@/core/time/wall';
import { ONE_EVENT_PER_FINGER } from '@/platform/surface';
import { DRIFT, FLICK, SLANT, TAP_SLOP } from '@/ui/Touchable/stroke';
import {
  fling,
  stopMotion,
  lowestY,
  panBy,
  THUMB_HEIGHT,
  thumbTop,
  thumbTravel,
  zoomBy,
  type Camera,
  type Point,
} from './camera';
import { gripAt, type Gripped } from './hit-test';

/** The gestures that the chart recognises. Points are relative to its top left corner. */
export interface TouchHandlers {
  /** A finger has come down at the point, or has stopped being a possible tap. */
  press(point: Point | null): void;
  tap(point: Point, stoppedScroll: boolean): void;
  hold(point: Point): void;
  /** The end of a hold: where it was let go, unless it never moved. */
  drop(point: Point | null): void;
  /** A grip has begun to move. */
  grab(grip: Grip, point: Point): void;
  /** It was let go, this many minutes along the time axis. */
  release(distance: number): void;
  cancel(): void;
}

/** What the gesture shares with the interaction, and with the views that follow a drag. */
export interface DragValues {
  /** The finger draws a link, and does not pan. */
  isLinking: SharedValue<boolean>;
  gripped: SharedValue<Gripped | null>;
  /** Null until it has moved. */
  finger: SharedValue<Point | null>;
  /** The time that was under the finger as it landed on a grip. */
  grabbedAt: SharedValue<number>;
}

interface Fingers extends Point {
  count: number;
  spread: number;
  time: number;
}

interface Touch {
  phase: 'over' | 'pressed' | 'panning' | 'scrubbing' | 'pinched' | 'gripping' | 'trackpad';
  /** The grip that it landed on. */
  grip: Grip | null;
  /** How far it has been from there before it counted as moving. */
  drift: number;
  held: boolean;
  stoppedScroll: boolean;
  start: Fingers;
  last: Fingers;
  /** A swipe along one axis stays on it. */
  freeX: number;
  freeY: number;
}

const { KEY } = PointerType;
const SLOP = 8;
const HOLD_MS = 500;
/** A finger that has crept further than this is starting a slow scroll, and holds nothing. */
const HOLD_DRIFT = 5;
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

/** The time under a point, in minutes. */
export function timeUnder(camera: Camera, { x }: Point): number {
  'worklet';
  return ((camera.x.get() + x - camera.bounds.get().left) / camera.zoom.get()) * DAY;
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
  if (touch.grip && down <= across * SLANT) return { ...touch, phase: 'gripping' };
  const phase = down > across && isOnThumb(camera, touch.start) ? 'scrubbing' : 'panning';
  return { ...touch, phase, freeX: Number(across * 4 > down), freeY: Number(down * 4 > across) };
}

function follow(camera: Camera, { phase, last, freeX, freeY }: Touch, fingers: Fingers): void {
  'worklet';
  const bounds = camera.bounds.get();
  if (phase === 'scrubbing') {
    panBy(camera, 0, ((fingers.y - last.y) * lowestY(bounds)) / thumbTravel(bounds));
  } else if (fingers.count === last.count) {
    if (fingers.count > 1) zoomBy(camera, fingers.spread / last.spread, last.x - bounds.left);
    panBy(camera, (last.x - fingers.x) * freeX, (last.y - fingers.y) * freeY);
  }
}

/**
 * One gesture for the whole chart, since rows come and go under the finger. Pan and pinch both follow the touches
 * themselves, so that one runs into the other and whatever is under the fingers stays there.
 */
export function chartGesture(camera: Camera, drag: DragValues, handlers: TouchHandlers) {
  const { press, tap, hold, drop, grab, release, cancel } = handlers;
  const nowhere = { x: 0, y: 0, count: 1, spread: 0, time: 0 };
  const rest: Touch = {
    phase: 'over',
    grip: null,
    drift: 0,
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
      const distance = Math.hypot(fingers.x - touch.start.x, fingers.y - touch.start.y);
      if (distance < (touch.grip ? TAP_SLOP + 1 : SLOP))
        return state.set({ ...touch, drift: Math.max(touch.drift, distance) });
      touch = startMoving(camera, touch, fingers);
      if (touch.phase === 'gripping') {
        drag.grabbedAt.set(timeUnder(camera, touch.start));
        scheduleOnRN(grab, touch.grip!, touch.start);
      } else scheduleOnRN(press, null);
    }
    if (touch.phase === 'gripping' || (touch.held && drag.isLinking.get())) drag.finger.set(fingers);
    else follow(camera, touch, fingers);
    state.set({ ...touch, last: fingers });
  };

  const unfollowed = makeMutable<Fingers | null>(null);
  const catchUp = () => {
    'worklet';
    const fingers = unfollowed.get();
    unfollowed.set(null);
    if (fingers) move(fingers);
  };

  /** Follows a pinch once in a frame. */
  const moveTouches = (fingers: Fingers) => {
    'worklet';
    if (!ONE_EVENT_PER_FINGER || fingers.count === 1) return move(fingers);
    if (!unfollowed.get()) requestAnimationFrame(catchUp);
    unfollowed.set(fingers);
  };

  /** A flick, or a swipe that has turned away from the row, changes nothing. */
  const letGo = (start: Fingers, last: Fingers) => {
    'worklet';
    const [across, down] = [Math.abs(last.x - start.x), Math.abs(last.y - start.y)];
    const isFlick = across >= FLICK.distance && across >= FLICK.speed * (last.time - start.time);
    if (isFlick || down > Math.max(across, DRIFT)) scheduleOnRN(cancel);
    else scheduleOnRN(release, timeUnder(camera, last) - drag.grabbedAt.get());
  };

  const pan = Gesture.Pan()
    .minDistance(SLOP)
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(true)
    .onTouchesDown(({ allTouches, pointerType }) => {
      // In a browser the library makes a touch of Enter, which the focused name has handled.
      if (pointerType === KEY) return;
      const fingers = fingersOf(allTouches);
      const stoppedScroll = Date.now() < camera.coastsUntil.get();
      stopMotion(camera);
      if (fingers.count === 1) {
        const grip = stoppedScroll ? null : gripAt(camera, drag.gripped.get(), fingers);
        state.set({ ...rest, phase: 'pressed', grip, stoppedScroll, start: fingers, last: fingers });
        scheduleOnRN(press, fingers);
      } else {
        state.set({ ...rest, phase: 'pinched', last: fingers });
        camera.pinching.set(true);
        scheduleOnRN(cancel);
      }
    })
    .onTouchesMove(({ allTouches }) => moveTouches(fingersOf(allTouches)))
    // A trackpad moves the pan without any touch.
    .onStart(() => {
      if (state.get().phase !== 'over') return;
      stopMotion(camera);
      state.set({ ...rest, phase: 'trackpad' });
    })
    // Browsers report no touches outside the chart, where a drag may well go.
    .onUpdate((event) => {
      if (state.get().phase === 'trackpad') move(fingersOf([{ x: event.translationX, y: event.translationY }]));
      else if (event.numberOfPointers === 1) move(fingersOf([event]));
    })
    .onTouchesUp(({ changedTouches }) => {
      catchUp();
      const { phase, held, stoppedScroll, start } = state.get();
      if (phase === 'gripping') letGo(start, fingersOf(changedTouches));
      else if (held) scheduleOnRN(drop, phase === 'pressed' ? null : fingersOf(changedTouches));
      else if (phase === 'pressed') scheduleOnRN(tap, start, stoppedScroll);
      if (held || phase === 'pressed' || phase === 'gripping') end();
    })
    .onEnd(({ velocityX, velocityY }, success) => {
      const { phase, held, last, freeX, freeY } = state.get();
      if (success && (phase === 'panning' || phase === 'trackpad') && Date.now() - last.time < REST_MS)
        fling(camera, -velocityX * freeX, -velocityY * freeY);
      if (!held && phase !== 'pressed' && phase !== 'gripping') end();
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
      if (touch.phase !== 'pressed' || touch.stoppedScroll || touch.drift > HOLD_DRIFT) return;
      state.set({ ...touch, held: true, grip: null });
      scheduleOnRN(hold, touch.start);
    });

  return Gesture.Simultaneous(pan, longPress);
}
