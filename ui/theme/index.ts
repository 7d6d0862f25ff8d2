import { Dimensions, useWindowDimensions } from 'react-native';
import { useFontScale } from '@/platform/text-size';
import type { Theme } from './palette';

export { ThemeProvider, useTheme } from 'styled-components/native';
export { themedStyles } from './styles';
export { FONT_FILES, FONTS } from './fonts';
export { DARK, LIGHT, translucent, type Hue, type ColourScale, type Theme } from './palette';

declare module 'styled-components/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  export interface DefaultTheme extends Theme {}
}

/** The least size of anything that can be tapped. */
export const TOUCH_TARGET = 44;
/** The style of a round control with one mark in its middle. */
export const ROUND_TARGET = {
  width: TOUCH_TARGET,
  height: TOUCH_TARGET,
  borderRadius: TOUCH_TARGET / 2,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

/** The one spring of the app. Reanimated skips it under reduced motion. */
export const SPRING = { stiffness: 1500, damping: 125, mass: 4 };

export const OVERLAY_SHADOW = '0 12px 40px rgba(0, 0, 0, 0.18)';

/** For an unseen view that must take touches: a phone's gestures pass through one that is quite clear. */
export const NEARLY_CLEAR = 'rgba(128, 128, 128, 0.004)';

const SHORT_WINDOW = 500;

/** Judged by the screen, since a keyboard makes any window short. */
function isPhone(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) < SHORT_WINDOW;
}

/** Wide windows have the sidebar and centred cards; the others, and phones held any way, a drawer and bottom sheets. */
export const useIsWide = (): boolean => useWindowDimensions().width > 768 && !isPhone();

/** Whether the window is as short as that of a phone in landscape. */
export const useIsShortWindow = (): boolean => useWindowDimensions().height < SHORT_WINDOW;

/** A phone on its side, with room in its top bar for more than the title. */
export const useIsLandscapePhone = (): boolean => useWindowDimensions().width / useFontScale() >= 660 && isPhone();
