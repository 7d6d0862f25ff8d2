import { useWindowDimensions } from 'react-native';
import { focusedInput } from './focus';
import type * as Native from './keyboard';
import { hasOnlyMouse } from './surface';

/** A browser does not report its keyboard, but shrinks the window for it. No window is this short without one. */
const LEFT_BY_KEYBOARD = 240;

export const useIsKeyboardOpen: typeof Native.useIsKeyboardOpen = () =>
  useWindowDimensions().height < LEFT_BY_KEYBOARD && !hasOnlyMouse() && focusedInput() !== null;
