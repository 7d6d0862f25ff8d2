import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/ui/theme';

export const SIDEBAR_WIDTH = 230;
export const PANEL_INSET = 10;
export const PANEL_BORDER = 2;

/** The width that a screen has, known before its first layout. */
export function usePanelWidth(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return width - left - right - (useIsWide() ? SIDEBAR_WIDTH + PANEL_INSET + 2 * PANEL_BORDER : 0);
}
