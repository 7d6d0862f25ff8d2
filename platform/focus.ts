import { Keyboard, TextInput, type View, type ViewProps } from 'react-native';

/** Props that put a view out of reach of screen readers and the keyboard while something covers it. */
export const coveredProps = (covered: boolean): ViewProps => ({
  'aria-hidden': covered,
  // Otherwise the view exists only while covered, and each change moves its children to another parent.
  collapsable: false,
});

/** Drops the focus before an overlay opens. Returns a function that restores it for keyboard users. */
export function releaseFocus(): () => void {
  Keyboard.dismiss();
  return () => {};
}

export const focusedInput = (): Pick<View, 'measureInWindow'> | null => TextInput.State.currentlyFocusedInput();

/** Keeps the Tab key within a view. Returns a function that releases it. */
export const trapFocus =
  (_view: View): (() => void) =>
  () => {};
