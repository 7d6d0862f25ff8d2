import { useKeyboardState } from 'react-native-keyboard-controller';

/** Whether the on-screen keyboard is open. A browser can tell only if it leaves very little of the window. */
export const useIsKeyboardOpen = (): boolean => useKeyboardState(({ isVisible }) => isVisible);
