import type { RefObject } from 'react';
import type { View, ViewStyle } from 'react-native';

/** For a scroll view inside something that is swiped: a browser then leaves sideways moves to the app. */
export const SCROLLS_VERTICALLY: ViewStyle = {};

/** Whether a mouse needs a gesture of its own. On a phone that would take touches from a scroll view. */
export const DRAGS_BY_MOUSE: boolean = false;

/** Call as a drag ends. A browser would otherwise go on to click whatever the drag began on. */
export function swallowClick(): void {}

/** Keeps a browser from scrolling under a touch on the view while `isLocked` is true. Phones do so by themselves. */
export function useScrollLock(_view: RefObject<View | null>, _holds: () => boolean): void {}

/** Calls `onTurn` once for each turn of a mouse wheel, or stroke on a trackpad. */
export function useWheel(_view: RefObject<View | null>, _onTurn: (axis: 'x' | 'y', step: 1 | -1) => void): void {}
