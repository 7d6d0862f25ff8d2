import { useEffect, useEffectEvent } from 'react';
import type * as Native from './keys';

const backHandlers: (() => void)[] = [];

// Listeners capture, because text inputs stop key events from bubbling.
addEventListener('keydown', (event) => event.key === 'Escape' && !event.isComposing && backHandlers.at(-1)?.(), true);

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

export const useShortcut: typeof Native.useShortcut = (keys, handler, { enabled = true, whileTyping = false } = {}) => {
  const onKeys = useEffectEvent(handler);
  useEffect(() => {
    if (!enabled) return;
    const listener = (event: KeyboardEvent) => {
      const field = (event.target as Element).closest?.<HTMLInputElement>('input, textarea');
      // An empty field has nothing of its own to undo or select.
      const typing = field && (field.value !== '' || !keys.startsWith('mod+'));
      if (describe(event) !== keys || (typing && !whileTyping)) return;
      event.preventDefault();
      onKeys();
    };
    addEventListener('keydown', listener, true);
    return () => removeEventListener('keydown', listener, true);
  }, [keys, enabled, whileTyping]);
};

export const modifiersOf: typeof Native.modifiersOf = (event) => {
  const { shiftKey, ctrlKey, metaKey } = event as unknown as MouseEvent;
  return { shift: shiftKey, mod: ctrlKey || metaKey };
};
