// Calls a gesture's handlers in the order that Gesture Handler does. The recognising is ours and rough: a hold starts
// long presses and the pans that wait for one, a move starts the other pans, and a short touch is a tap.
import { act } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { find } from './controls';
import { boxOf } from './layout';
import { wait } from './time';
import { onUiThread } from './ui-thread';

const HOLD_MS = 600;
const MOVE_STEPS = 4;
const STEP_MS = 32;
/** How far inside a view of unknown size a finger lands. */
const INSET = 10;

function detectorAround(view) {
  for (let node = view; node; node = node.parent) if (node.type === GestureDetector) return node;
  throw new Error('No gesture detector lies around that view');
}

const isLongPress = ({ handlerName }) => handlerName === 'LongPressGestureHandler';
const isPan = ({ handlerName }) => handlerName === 'PanGestureHandler';
const isTap = ({ handlerName }) => handlerName === 'TapGestureHandler';
const holdTimeOf = (gesture) =>
  isLongPress(gesture) ? (gesture.config.minDurationMs ?? 500) : (gesture.config.activateAfterLongPress ?? 0);
/** Gesture Handler's own rule. Its `shouldUseReanimated` takes Jest for a remote debugger, and is always false here. */
const runsOnUiThread = ({ isWorklet }, { runOnJS }) => !runOnJS && !isWorklet.includes(false);
const waitsForHold = (gesture) => holdTimeOf(gesture) > 0;

/**
 * Puts a finger on the middle of a view, or at a point that counts from its corner. It goes to the nearest gesture
 * detector around the view. Gives the finger.
 */
export async function touchDown(name, offset) {
  const view = find(name);
  const detector = detectorAround(view);
  const enabled = () => detector.props.gesture.toGestureArray().filter(({ config }) => config.enabled !== false);
  // As on a phone, a gesture that is rebuilt under the finger goes on with its new handlers.
  let active = [];
  const isActive = (_gesture, n) => active.includes(n);

  function pointIn(target, within) {
    const { x, y, width = 2 * INSET, height = 2 * INSET } = boxOf(target, detector);
    return { x: x + (within?.x ?? width / 2), y: y + (within?.y ?? height / 2) };
  }
  const start = pointIn(view, offset);
  let at = start;
  /** Of a second finger, to the right of the first. */
  let spread = 0;

  function call(handler, gestures, { velocity = { x: 0, y: 0 }, success } = {}) {
    const place = { ...at, absoluteX: at.x, absoluteY: at.y };
    const touches = [{ id: 0, ...place }, ...(spread ? [{ id: 1, ...place, x: at.x + spread }] : [])];
    const event = {
      ...place,
      allTouches: touches,
      changedTouches: touches,
      numberOfPointers: touches.length,
      numberOfTouches: touches.length,
      translationX: at.x - start.x,
      translationY: at.y - start.y,
      velocityX: velocity.x,
      velocityY: velocity.y,
    };
    act(() => {
      for (const { handlers, config } of gestures)
        (runsOnUiThread(handlers, config) ? onUiThread(handlers[handler]) : handlers[handler])?.(event, success);
    });
  }

  function activate(fits) {
    const starting = enabled().flatMap((gesture, n) => (fits(gesture) && !active.includes(n) ? [n] : []));
    active = [...active, ...starting];
    call(
      'onStart',
      starting.map((n) => enabled()[n]),
    );
  }

  async function end(touchesHandler, success, velocity) {
    const gestures = enabled();
    call(touchesHandler, gestures);
    call('onEnd', gestures.filter(isActive), { success, velocity });
    gestures.forEach((gesture, n) => call('onFinalize', [gesture], { success: success && active.includes(n) }));
    await wait();
  }

  const finger = {
    async hold(ms = HOLD_MS) {
      await wait(ms);
      activate((gesture) => waitsForHold(gesture) && holdTimeOf(gesture) <= ms);
      await wait(STEP_MS);
    },
    async moveBy(x, y) {
      const from = at;
      for (let step = 1; step <= MOVE_STEPS; step++) {
        at = { x: from.x + (x * step) / MOVE_STEPS, y: from.y + (y * step) / MOVE_STEPS };
        call('onTouchesMove', enabled());
        activate((gesture) => isPan(gesture) && !waitsForHold(gesture));
        call('onUpdate', enabled().filter(isActive));
        await wait(STEP_MS);
      }
    },
    /** Puts a second finger down to the right, and takes it through these distances. */
    async pinch(...distances) {
      for (const distance of distances) {
        const handler = spread ? 'onTouchesMove' : 'onTouchesDown';
        spread = distance;
        call(handler, enabled());
        await wait(STEP_MS);
      }
    },
    moveTo(target, within) {
      const to = pointIn(find(target), within);
      return finger.moveBy(to.x - at.x, to.y - at.y);
    },
    /** With a velocity `{x, y}` in points a second, it is a fling. */
    lift(velocity) {
      if (active.length === 0) activate(isTap);
      return end('onTouchesUp', true, velocity);
    },
    /** The system takes the touch away, as a scroll or a call does. */
    cancel: () => end('onTouchesCancelled', false),
  };
  call('onBegin', enabled());
  call('onTouchesDown', enabled());
  await wait(STEP_MS);
  return finger;
}

/** For what a gesture detector handles, such as the Gantt chart. Buttons take `press`. */
export const tap = async (name, offset) => (await touchDown(name, offset)).lift();

export async function holdAndDrag(from, to) {
  const finger = await touchDown(from);
  await finger.hold();
  await finger.moveTo(to);
  await finger.lift();
}

export async function swipe(name, x, y, velocity) {
  const finger = await touchDown(name);
  await finger.moveBy(x, y);
  await finger.lift(velocity);
}

/** Two fingers on an iPad's trackpad, which move a pan that allows them and send no touches. */
export async function swipeTrackpad(name, x, y) {
  const gestures = detectorAround(find(name)).props.gesture.toGestureArray();
  const event = (part) => ({ numberOfPointers: 0, translationX: x * part, translationY: y * part });
  for (const { handlers } of gestures.filter(({ config }) => config.enableTrackpadTwoFingerGesture)) {
    act(() => onUiThread(handlers.onStart)(event(0)));
    for (const part of [0.5, 1]) act(() => onUiThread(handlers.onUpdate)(event(part)));
    act(() => onUiThread(handlers.onEnd)({ ...event(1), velocityX: 0, velocityY: 0 }, true));
  }
  await wait();
}
