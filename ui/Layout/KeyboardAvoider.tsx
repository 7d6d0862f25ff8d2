import { useWindowDimensions, type ViewProps } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { focusedInput } from '@/platform/focus';
import { hasOnlyMouse } from '@/platform/surface';
import { useIsShortWindow } from '../theme';

/** Fills the window above the keyboard. The content's padding for the home bar slides under the keyboard. */
export function KeyboardAvoider(props: ViewProps) {
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-useSafeAreaInsets().bottom} {...props} />;
}

/** A browser tells of no keyboard, but shrinks the window for it. */
const LEFT_BY_KEYBOARD = 240;

/** Whether the keyboard leaves so little room that bars must give way to the field. */
export function useIsCramped(): boolean {
  const typing = useKeyboardState(({ isVisible }) => isVisible);
  const { height } = useWindowDimensions();
  return (useIsShortWindow() && typing) || (height < LEFT_BY_KEYBOARD && !hasOnlyMouse() && focusedInput() !== null);
}
