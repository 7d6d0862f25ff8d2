import type { Ref } from 'react';
import type { ScrollViewProps, TextInput, TextInputProps, TextStyle } from 'react-native';

/** For an input whose box shows the focus itself. */
export const NO_OUTLINE: TextStyle = {};

/**
 * Props that make a multiline input as high as its text, and that honour `submitBehavior` on it.
 * Phones do both by themselves.
 */
export function useGrowingInput(
  ref: Ref<TextInput> | undefined,
  _props: TextInputProps,
): TextInputProps & { ref?: Ref<TextInput> } {
  return { ref };
}

/** Whether focusing a field always raises a keyboard, which covers much of the screen. */
export const FOCUS_RAISES_KEYBOARD: boolean = true;

/** For a list whose rows take every tap: an iPhone's keyboard has no key that puts it away. */
export const DRAG_HIDES_KEYBOARD: Pick<ScrollViewProps, 'keyboardDismissMode'> = { keyboardDismissMode: 'on-drag' };

/** An iPhone's number pad has no return key. It gets a button above it, which says "Done" in English unless it is named. */
export const numberPadButton = (label: string): TextInputProps => ({ inputAccessoryViewButtonLabel: label });
