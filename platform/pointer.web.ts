import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View, ViewStyle } from 'react-native';
import type * as Native from './pointer';

export const SCROLLS_VERTICALLY: typeof Native.SCROLLS_VERTICALLY = { touchAction: 'pan-y' } as unknown as ViewStyle;

export const DRAGS_BY_MOUSE: typeof Native.DRAGS_BY_MOUSE = true;

/** If no click follows the drag within this time, the next one is let through. */
const CLICK_WITHIN_MS = 100;

export const swallowClick: typeof Native.swallowClick = () => {
  const done = new AbortController();
  const options = { capture: true, once: true, signal: done.signal };
  addEventListener('click', (event) => event.stopPropagation(), options);
  addEventListener('pointerdown', () => done.abort(), options);
  setTimeout(() => done.abort(), CLICK_WITHIN_MS);
};

function useListener<Type extends 'touchmove' | 'wheel'>(
  view: RefObject<View | null>,
  type: Type,
  passive: boolean,
  handler: (event: HTMLElementEventMap[Type]) => void,
): void {
  const onEvent = useEffectEvent(handler);
  useEffect(() => {
    const element = view.current as unknown as HTMLElement | null;
    const listener = (event: HTMLElementEventMap[Type]) => onEvent(event);
    element?.addEventListener(type, listener, { passive });
    return () => element?.removeEventListener(type, listener);
  }, [view, type, passive]);
}

export const useScrollLock: typeof Native.useScrollLock = (view, isLocked) =>
  useListener(view, 'touchmove', false, (event) => isLocked() && event.cancelable && event.preventDefault());

/** Events closer together than this belong to one turn, as do those of a trackpad's run-out. */
const TURN_GAP_MS = 120;
const TURN_DISTANCE = 40;
let turn = { at: 0, x: 0, y: 0, heard: false };

export const useWheel: typeof Native.useWheel = (view, onTurn) =>
  useListener(view, 'wheel', true, ({ timeStamp, deltaX, deltaY, ctrlKey }) => {
    const before = timeStamp - turn.at > TURN_GAP_MS ? { x: 0, y: 0, heard: false } : turn;
    turn = { at: timeStamp, x: before.x + deltaX, y: before.y + deltaY, heard: before.heard };
    const axis = Math.abs(turn.x) > Math.abs(turn.y) ? 'x' : 'y';
    if (ctrlKey || turn.heard || Math.abs(turn[axis]) < TURN_DISTANCE) return;
    turn.heard = true;
    onTurn(axis, turn[axis] > 0 ? 1 : -1);
  });
