import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import type * as Native from './surface';

export const hasOnlyMouse: typeof Native.hasOnlyMouse = () => !matchMedia('(any-pointer: coarse)').matches;

// A browser moves and draws in one frame, so it draws ahead only to spread a fling's work over several. The benchmark
// sets the global, to give it the work that a phone has.
export const DRAW_AHEAD: typeof Native.DRAW_AHEAD =
  (globalThis as { DRAW_AHEAD?: number }).DRAW_AHEAD ?? (hasOnlyMouse() ? 0 : 88);

export const betweenFrames: typeof Native.betweenFrames = (job) => {
  if (DRAW_AHEAD === 0) return job();
  const run = () => {
    clearTimeout(timer);
    cancelAnimationFrame(frame);
    job();
  };
  const timer = setTimeout(run);
  // A busy page puts its timers off for as long as it has frames to make.
  let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(run)));
};

export const ONE_EVENT_PER_FINGER: typeof Native.ONE_EVENT_PER_FINGER = true;

// Unlike hidden overflow, containment cannot be scrolled by a change of focus, and keeps layout from spreading.
export const CLIPPED: typeof Native.CLIPPED = { contain: 'strict' } as ViewStyle;
// Chromium sorts the whole page into layers again after each move, unless the view has an animation, even one at rest.
export const MOVES_EVERY_FRAME: typeof Native.MOVES_EVERY_FRAME = {
  willChange: 'transform',
  animation: 'at-rest 1s 1s paused',
} as ViewStyle;
export const OWN_LAYER: typeof Native.OWN_LAYER = { willChange: 'transform' } as ViewStyle;
// Its neighbours are then not painted again when it changes.
export const SELF_CONTAINED: typeof Native.SELF_CONTAINED = { contain: 'content' } as ViewStyle;
// Chromium would make several layers of content that lies far apart.
export const LAYER_GROUND: typeof Native.LAYER_GROUND = {
  position: 'absolute',
  left: -110_000,
  width: 220_000,
  height: 220_000,
};
// It is inherited here, and controls undo it.
export const PASS_TOUCHES: typeof Native.PASS_TOUCHES = { pointerEvents: 'none' };

const LINE = 40;
const DRAWER_EDGE = 20;
/** A notch of a mouse wheel is far larger than a step of a trackpad's pinch. */
const LARGEST_ZOOM_STEP = 25;

function keySteps(page: number): Record<string, [number, number] | undefined> {
  return {
    ArrowLeft: [-2 * LINE, 0],
    ArrowRight: [2 * LINE, 0],
    ArrowUp: [0, -LINE],
    ArrowDown: [0, LINE],
    PageUp: [0, -page],
    PageDown: [0, page],
    Home: [0, -Infinity],
    End: [0, Infinity],
  };
}

export const useSurfaceInput: typeof Native.useSurfaceInput = (view, input) => {
  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: false };
    const page = () => element.clientHeight - 3 * LINE;

    // A focused child may be about to go, or to stand for something else.
    const takeFocus = () => element.contains(document.activeElement) && element.focus({ preventScroll: true });

    function onWheel(event: WheelEvent) {
      takeFocus();
      event.preventDefault();
      // The gesture library and React would each measure or search the page for it.
      event.stopPropagation();
      const unit = event.deltaMode === 0 ? 1 : event.deltaMode === 1 ? LINE : page();
      const [x, y] = [event.deltaX * unit, event.deltaY * unit];
      if (event.ctrlKey || event.metaKey) {
        const step = Math.min(Math.max(y, -LARGEST_ZOOM_STEP), LARGEST_ZOOM_STEP);
        input.zoomBy(Math.exp(-step / 100), event.clientX - element.getBoundingClientRect().left);
      } else if (event.shiftKey) input.scrollBy(x + y, 0);
      else input.scrollBy(x, y);
    }

    function onKey(event: KeyboardEvent) {
      const step = keySteps(page())[event.key];
      const isSlid = event.key.startsWith('Arrow') && (event.target as HTMLElement).role === 'slider';
      if (!step || isSlid || event.altKey || event.metaKey) return;
      event.preventDefault();
      if (event.key === 'ArrowUp' || event.key === 'ArrowDown') {
        const controls = [...element.querySelectorAll<HTMLElement>('[tabindex]:not([role=slider])')];
        const index = controls.indexOf(event.target as HTMLElement);
        if (index >= 0) return controls[index + Math.sign(step[1])]?.focus({ preventScroll: true });
      }
      takeFocus();
      input.scrollBy(...step);
    }

    // The gesture library gives the pointer to the child under it, which may be gone before the gesture ends.
    function keepPointer(event: PointerEvent) {
      if (!event.isTrusted || !element.contains(event.target as Node)) return;
      element.setPointerCapture(event.pointerId);
      takeFocus();
    }

    // Nothing round the view needs a drag's moves, unless it is the drawer's from the window's edge, yet the gesture
    // library and React would measure or search the page for each.
    let isOwnDrag = false;
    const keepMove = (event: Event) => isOwnDrag && element.contains(event.target as Node) && event.stopPropagation();
    addEventListener('pointerdown', (event) => (isOwnDrag = event.clientX > DRAWER_EDGE), {
      ...options,
      capture: true,
    });
    addEventListener('touchmove', keepMove, { signal: listening.signal, passive: true, capture: true });
    element.addEventListener('pointermove', (event) => event.buttons && keepMove(event), options);

    element.addEventListener('wheel', onWheel, { ...options, capture: true });
    // Else a tap's click lands on what the tap has opened, and a swipe starts an unseen fling that eats the next tap.
    element.addEventListener('touchstart', (event) => event.cancelable && event.preventDefault(), options);
    element.addEventListener('keydown', onKey, options);
    element.parentElement!.addEventListener('pointerdown', keepPointer, options);
    return () => listening.abort();
  }, [view, input]);
};
