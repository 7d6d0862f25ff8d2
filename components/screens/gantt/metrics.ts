import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { hasOnlyMouse } from '@/platform/surface';
import { useFontScale } from '@/platform/text-size';
import { TOUCH_TARGET } from '@/ui/theme';
import { usePanelWidth } from '@/components/shared/layout/panel';

/** The chart's sizes. They are known before its first layout, so it is drawn once. */
export interface Metrics {
  nameWidth: number;
  /** Of the part with the bars. */
  width: number;
  /** That part's height is at most this. */
  maxHeight: number;
  rowHeight: number;
  upperHeight: number;
  headerHeight: number;
  /** Pictures are cut into tiles no larger than the view, since Android makes a bitmap of each. */
  tileWidth: number;
  tileRows: number;
  fontScale: number;
}

/** The least height of the top bar and the toolbar together. */
const LEAST_ABOVE = 100;

export function useMetrics(): Metrics {
  const panelWidth = usePanelWidth();
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  return useMemo(() => {
    const scaled = (size: number) => 2 * Math.round((size * Math.max(fontScale, 1)) / 2);
    const nameWidth = Math.round(Math.min(Math.max(panelWidth * 0.31, 3 * TOUCH_TARGET), 240));
    const width = panelWidth - nameWidth;
    const rowHeight = scaled(hasOnlyMouse() ? 36 : TOUCH_TARGET);
    const headerHeight = scaled(56);
    return {
      nameWidth,
      width,
      maxHeight: Math.max(height - LEAST_ABOVE - headerHeight, rowHeight),
      rowHeight,
      upperHeight: scaled(22),
      headerHeight,
      tileWidth: Math.floor(Math.min(width, 512)),
      tileRows: Math.max(Math.floor(Math.min(height, 440) / rowHeight), 1),
      fontScale,
    };
  }, [panelWidth, height, fontScale]);
}
