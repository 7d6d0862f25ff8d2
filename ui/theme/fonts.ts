import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { Jost_400Regular } from '@expo-google-fonts/jost/400Regular';
import { Jost_500Medium } from '@expo-google-fonts/jost/500Medium';
import { Jost_600SemiBold } from '@expo-google-fonts/jost/600SemiBold';
import { Jost_800ExtraBold } from '@expo-google-fonts/jost/800ExtraBold';
import icons from '@/assets/icons.ttf';

export const FONTS = {
  regular: 'Jost400',
  medium: 'Jost500',
  semibold: 'Jost600',
  heavy: 'Jost800',
  heading: 'Bricolage700',
  icons: 'GantryIcons',
} as const;

export const FONT_FILES = {
  [FONTS.regular]: Jost_400Regular,
  [FONTS.medium]: Jost_500Medium,
  [FONTS.semibold]: Jost_600SemiBold,
  [FONTS.heavy]: Jost_800ExtraBold,
  [FONTS.heading]: BricolageGrotesque_700Bold,
  [FONTS.icons]: icons,
};
