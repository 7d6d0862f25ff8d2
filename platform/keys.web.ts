import { useEffect, useEffectEvent } from 'react';
import type * as Native from './keys';

const backHandlers: (() => void)[] = [];

// Listeners capture, because text inputs stop key events from bubbling.
addEventListener(
  'keydown',
  (event) => {
    if (event.key !== 'Escape' || event.isComposing || backHandlers.length === 0) return;
    event.preventDefault();
    backHandlers.at(-1)?.();
  },
  true,
);

// The browser's Back button too, where the browser lets a page answer it.
(globalThis as { navigation?: EventTarget }).navigation?.addEventListener('navigate', (event) => {
  const { navigationType, userInitiated } = event as Event & { navigationType: string; userInitiated: boolean };
  if (navigationType !== 'traverse' || !userInitiated || !event.cancelable || backHandlers.length === 0) return;
  event.preventDefault();
  backHandlers.at(-1)?.();
});

// React Native for Web lets Space press only buttons, while keyboard users expect it of all these.
addEventListener('keydown', (event) => {
  const control = event.target as HTMLElement;
  if (
    event.key !== ' ' ||
    event.defaultPrevented ||
    !/^(checkbox|radio|switch|tab|menuitem\w*)$/.test(control.role ?? '')
  )
    return;
  event.preventDefault();
  control.click();
});

export const useBack: typeof Native.useBack = (handler, enabled = true) => {
  const onBack = useEffectEvent(handler);
  useEffect(() => {
    if (!enabled) return;
    const own = () => onBack();
    backHandlers.push(own);
    return () => void backHandlers.splice(backHandlers.indexOf(own), 1);
  }, [enabled]);
};

function describe({ key = '', ctrlKey, metaKey, shiftKey }: KeyboardEvent): string {
  const mod = ctrlKey || metaKey;
  return `${mod ? 'mod+' : ''}${mod && shiftKey ? 'shift+' : ''}${key.toLowerCase()}`;
}

export const useShortcut: typeof Native.useShortcut = (keys, handler, { when, whileTyping } = {}) => {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (describe(event) !== keys || event.defaultPrevented || when?.() === false) return;
    const field = (event.target as Element).closest?.<HTMLInputElement>('input, textarea');
    // An empty field has nothing of its own to undo or select.
    if (field && (field.value !== '' || !keys.startsWith('mod+')) && !whileTyping) return;
    event.preventDefault();
    handler();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent) => onKeyDown(event);
    addEventListener('keydown', listener, true);
    return () => removeEventListener('keydown', listener, true);
  }, []);
};

export const modifiersOf: typeof Native.modifiersOf = (event) => {
  const { shiftKey, ctrlKey, metaKey } = event as unknown as MouseEvent;
  return { shift: shiftKey, mod: ctrlKey || metaKey };
};
