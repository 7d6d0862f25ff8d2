import { StyleSheet } from 'react-native';
import type * as Native from './text-size';

// Styles are in pixels, which the font size in a browser's settings does not reach.
const SCALE = Math.max(1, parseFloat(getComputedStyle(document.documentElement).fontSize) / 16);

export const useFontScale: typeof Native.useFontScale = () => SCALE;

export const scaledText: typeof Native.scaledText = (style, limit) => {
  if (SCALE === 1) return style;
  const scale = Math.min(SCALE, limit ?? SCALE);
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
};
