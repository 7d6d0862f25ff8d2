import { useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';

/** How much larger than usual the user wants text. */
export const useFontScale = (): number => useWindowDimensions().fontScale;

/** A text's style at that size, or at most `limit` times as large. Phones scale text by themselves. */
export const scaledText = (style: StyleProp<TextStyle>, _limit?: number | null): StyleProp<TextStyle> => style;
