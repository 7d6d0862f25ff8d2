import { StyleSheet, type TextStyle } from 'react-native';
import { clampedTo, cssOf } from './css.web';
import type * as Native from './PlainText';
import { scaledText } from './text-size';

// A name that ends in $raw gives one class, which any other style overrides.
const { text$raw } = StyleSheet.create({
  text$raw: {
    position: 'relative',
    boxSizing: 'border-box',
    margin: 0,
    fontWeight: 'normal',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    overflowWrap: 'break-word',
  } as unknown as TextStyle,
});

// React Native for Web's Text runs a dozen hooks for what this one leaves out, and a screen has a hundred texts.
export const PlainText: typeof Native.PlainText = ({
  style,
  numberOfLines,
  maxFontSizeMultiplier,
  testID,
  ...props
}: Native.PlainTextProps) => {
  const lines = numberOfLines ? clampedTo(numberOfLines) : null;
  const [className, rules] = cssOf([text$raw, lines, scaledText(style, maxFontSizeMultiplier)]);
  const Tag = props.role === 'heading' ? (`h${props['aria-level'] ?? 1}` as 'h1') : 'div';
  return <Tag dir="auto" className={className} style={rules ?? undefined} data-testid={testID} {...props} />;
};
