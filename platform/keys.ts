import { useEffect, useEffectEvent } from 'react';
import { BackHandler, type GestureResponderEvent } from 'react-native';

/** Android's Back, or a browser's Back and Esc. Of the enabled handlers, only the one enabled last is called. */
export function useBack(handler: () => void, enabled = true): void {
  const onBack = useEffectEvent(handler);
  useEffect(() => {
    if (!enabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [enabled]);
}

/**
 * A shortcut such as "mod+z" or "/", where mod is Ctrl or Cmd. It is off while a text field has the focus, unless
 * `whileTyping`. React Native gives phones no key events.
 */
export function useShortcut(
  _keys: string,
  _handler: () => void,
  _options?: { when?(): boolean; whileTyping?: boolean },
): void {}

/** The keys that were held during a click. */
export const modifiersOf = (_event: GestureResponderEvent): { shift: boolean; mod: boolean } => ({
  shift: false,
  mod: false,
});
