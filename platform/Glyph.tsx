import { StyleSheet, Text } from 'react-native';

interface GlyphProps {
  character: string;
  font: string;
  size: number;
  colour: string;
}

/** A square character of an icon font. It keeps its size whatever the user's text size, and screen readers pass over it. */
export const Glyph = ({ character, font, size, colour }: GlyphProps) => (
  <Text
    aria-hidden
    accessible={false}
    allowFontScaling={false}
    style={[
      styles.glyph,
      { fontFamily: font, fontSize: size, lineHeight: size, width: size, height: size, color: colour },
    ]}
  >
    {character}
  </Text>
);

const styles = StyleSheet.create({ glyph: { includeFontPadding: false } });
