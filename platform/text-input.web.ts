import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import type { TextInput, TextInputProps, TextStyle } from 'react-native';
import type * as Native from './text-input';

export const NO_OUTLINE: typeof Native.NO_OUTLINE = { outlineStyle: 'none' } as unknown as TextStyle;

/** Safari ends a composition before the Enter that confirms it, which then only has this code to tell it by. */
const COMPOSING_KEY = 229;

export const useGrowingInput: typeof Native.useGrowingInput = (ref, props) => {
  const { multiline, value, submitBehavior, onSubmitEditing } = props;
  const own = useRef<TextInput>(null);
  useImperativeHandle(ref, () => own.current!);
  useLayoutEffect(() => {
    if (!multiline) return;
    const area = own.current as unknown as HTMLTextAreaElement;
    // A field of one line is left unwritten, or each of a long list would lay out the page anew.
    area.style.height = '';
    if (area.scrollHeight > area.clientHeight) area.style.height = `${area.scrollHeight}px`;
  }, [multiline, value]);

  const submitOnEnter: TextInputProps['onKeyPress'] = (event) => {
    const key = event.nativeEvent as unknown as KeyboardEvent;
    if (key.key !== 'Enter' || key.shiftKey || key.isComposing || key.keyCode === COMPOSING_KEY) return;
    event.preventDefault();
    onSubmitEditing?.(event as never);
  };
  return {
    ref: own,
    ...(multiline && { rows: 1 }),
    ...(submitBehavior === 'blurAndSubmit' && { blurOnSubmit: true, onSubmitEditing: onSubmitEditing ?? (() => {}) }),
    ...(submitBehavior === 'submit' && { blurOnSubmit: false, onKeyPress: submitOnEnter }),
  };
};

export const FOCUS_RAISES_KEYBOARD: typeof Native.FOCUS_RAISES_KEYBOARD = false;

// React Native for Web would blur the field on any scroll, also on the app's own.
export const DRAG_HIDES_KEYBOARD: typeof Native.DRAG_HIDES_KEYBOARD = {};

export const numberPadButton: typeof Native.numberPadButton = () => ({});
