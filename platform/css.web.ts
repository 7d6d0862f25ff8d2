import type { CSSProperties } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

/** On the web, StyleSheet is also the function that turns styles into class names and inline rules. */
export const cssOf = StyleSheet as unknown as (styles: StyleProp<TextStyle>) => [string, CSSProperties | null];

/** Hidden overflow would make each text a scroll container with a layer of its own. */
const CLIPPED = { overflow: 'clip', minWidth: 0, maxWidth: '100%' };

const clamps = new Map<number, TextStyle>();

/** Ends a text in an ellipsis after so many lines. */
export function clampedTo(lines: number): TextStyle {
  if (!clamps.has(lines)) {
    const rules =
      lines === 1
        ? { whiteSpace: 'nowrap', textOverflow: 'ellipsis' }
        : { display: '-webkit-box', WebkitBoxOrient: 'vertical', WebkitLineClamp: lines, overflowWrap: 'anywhere' };
    clamps.set(lines, StyleSheet.create({ clamp: { ...CLIPPED, ...rules } as unknown as TextStyle }).clamp);
  }
  return clamps.get(lines)!;
}
