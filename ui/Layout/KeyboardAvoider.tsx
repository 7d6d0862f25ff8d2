import type { ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardOpen } from '@/platform/keyboard';
import { useIsShortWindow } from '../theme';

/** Fills the window above the keyboard. The content's padding for the home bar slides under the keyboard. */
export function KeyboardAvoider(props: ViewProps) {
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-useSafeAreaInsets().bottom} {...props} />;
}

/** Whether the keyboard leaves so little room that bars must be hidden to show the field. */
export function useIsCramped(): boolean {
  const typing = useIsKeyboardOpen();
  return useIsShortWindow() && typing;
}
