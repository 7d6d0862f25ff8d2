import { StyleSheet } from 'react-native';
import { PlainText, type PlainTextProps } from '@/platform/PlainText';
import { FONTS, themedStyles } from '../theme';

export const TEXT_STYLES = StyleSheet.create({
  page: { fontFamily: FONTS.heading, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: FONTS.heading, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.heading, fontSize: 18, lineHeight: 23 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  medium: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  chip: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
  label: { fontFamily: FONTS.heavy, fontSize: 12, lineHeight: 16, letterSpacing: 0.6, textTransform: 'uppercase' },
});

/** A card's title grows no further than this, at which a long word still fits a phone's width. */
export const TITLE_LIMIT = 1.5;

type Tone = 'plain' | 'accent' | 'danger' | 'select' | 'inverse';

const useTones = themedStyles(({ accent, danger, select }) => ({
  plain: { color: accent[12] },
  accent: { color: accent[11] },
  danger: { color: danger[11] },
  // Blue's step 11 falls short of 4.5:1 on its own tints.
  select: { color: select[12] },
  inverse: { color: accent[1] },
}));

interface TextProps extends PlainTextProps {
  variant?: keyof typeof TEXT_STYLES;
  tone?: Tone;
}

/** Plain styles rather than a styled component: lists and charts mount hundreds of these. */
export function Text({ variant = 'body', tone = 'plain', style, ...props }: TextProps) {
  const tones = useTones();
  return <PlainText {...props} style={[TEXT_STYLES[variant], tones[tone], style]} />;
}
