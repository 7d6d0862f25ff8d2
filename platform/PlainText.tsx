import type { ComponentType } from 'react';
import { Text, type TextProps } from 'react-native';

export type PlainTextProps = Pick<
  TextProps,
  'children' | 'style' | 'numberOfLines' | 'maxFontSizeMultiplier' | 'testID' | 'role' | 'aria-live' | 'aria-hidden'
> & { 'aria-level'?: number };

/** Text that is only read: it takes no touches, is not measured, and holds no other text. */
export const PlainText: ComponentType<PlainTextProps> = Text;
