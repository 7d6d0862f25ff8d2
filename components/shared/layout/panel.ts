import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFontScale } from '@/platform/text-size';
import { useIsWide } from '@/ui/theme';

const SIDEBAR_WIDTH = 230;
const SIDEBAR_MOST_OF_WINDOW = 1 / 3;
export const PANEL_INSET = 10;
export const PANEL_BORDER = 2;

/** The top bar's text grows no further than this, since the bar never scrolls away. */
export const TOP_BAR_TEXT_LIMIT = 1.3;

/** It grows with the text, so that the views' names stay whole. */
export function useSidebarWidth(): number {
  const most = useWindowDimensions().width * SIDEBAR_MOST_OF_WINDOW;
  return Math.round(Math.max(SIDEBAR_WIDTH, Math.min(SIDEBAR_WIDTH * useFontScale(), most)));
}

/** The width that a screen has, known before its first layout. */
export function usePanelWidth(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const sidebar = useSidebarWidth();
  return width - left - right - (useIsWide() ? sidebar + PANEL_INSET + 2 * PANEL_BORDER : 0);
}
