import type { RefObject } from 'react';
import type { View, ViewStyle } from 'react-native';

/** How far beyond its edges a surface is drawn. Phones move it on one thread and draw it, later, on another. */
export const DRAW_AHEAD: number = 260;

/** Runs drawing that can wait where it delays no frame. On a phone that is at once, since frames have another thread. */
export const betweenFrames = (job: () => void): void => job();

/** Whether each finger's move comes as an event of its own, so that a pinch has several in a frame. */
export const ONE_EVENT_PER_FINGER: boolean = false;

/** Whether there is a mouse and no touch screen, so that targets may be smaller than a thumb. */
export const hasOnlyMouse = (): boolean => false;

/** Clips a view's content, which is larger than the view. */
export const CLIPPED: ViewStyle = { overflow: 'hidden' };
/** For a view whose transform changes on every frame. */
export const MOVES_EVERY_FRAME: ViewStyle = {};
/** For a view inside such a one that is drawn again apart from its neighbours. */
export const OWN_LAYER: ViewStyle = {};
/** For a row that draws nothing outside its own box. */
export const SELF_CONTAINED: ViewStyle = {};
/** For the first child of such a view, if that has no size of its own. */
export const LAYER_GROUND: ViewStyle = {};
/** For a layer that touches pass through, on which a screen reader must still find controls. */
export const PASS_TOUCHES: ViewStyle = { pointerEvents: 'box-none' };

export interface SurfaceInput {
  scrollBy(x: number, y: number): void;
  /** `x` counts from the view's left edge. */
  zoomBy(factor: number, x: number): void;
}

/** The wheel, the trackpad and the scroll keys, for a view that pans and zooms by gestures. */
export function useSurfaceInput(_view: RefObject<View | null>, _input: SurfaceInput): void {}
