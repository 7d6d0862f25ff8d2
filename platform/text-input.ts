import type { Ref } from 'react';
import type { TextInput, TextInputProps, TextStyle } from 'react-native';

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
