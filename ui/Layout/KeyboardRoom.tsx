import type { ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills the window, less the keyboard. The room that its content keeps for the home bar goes under the keyboard. */
export function KeyboardRoom(props: ViewProps) {
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-useSafeAreaInsets().bottom} {...props} />;
}
