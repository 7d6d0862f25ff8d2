import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { hasOnlyMouse } from '@/platform/surface';
import { useFontScale } from '@/platform/text-size';
import { TOUCH_TARGET, useIsShortWindow } from '@/ui/theme';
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
  /** Of the tiles that the links are drawn in. */
  tileWidth: number;
  tileRows: number;
  /** The window is so narrow for its text that words must be small, or wrap. */
  isTight: boolean;
  /** The lines that the highlighted task's card has, and about how much of the view it covers. */
  cardRows: 1 | 2 | 3;
  cardHeight: number;
  fontScale: number;
}

export const CARD_MARGIN = 8;
const CARD_ROW = 48;
const CARD_WRAP = 28;
const TIGHT_BELOW = 360;
/** From this width on, the card has its actions beside the name. */
const WIDE_CARD = 640;

/** The least height of the top bar and the toolbar together. */
const LEAST_ABOVE = 100;
const TILE = { leastWidth: 100, width: 512, height: 220 };

export function useMetrics(): Metrics {
  const panelWidth = usePanelWidth();
  const { height } = useWindowDimensions();
  const isShort = useIsShortWindow();
  const fontScale = useFontScale();
  return useMemo(() => {
    const scaled = (size: number) => 2 * Math.round((size * Math.max(fontScale, 1)) / 2);
    const nameWidth = Math.round(Math.min(Math.max(panelWidth * 0.31, 3 * TOUCH_TARGET), 240));
    const width = panelWidth - nameWidth;
    const rowHeight = scaled(hasOnlyMouse() ? 36 : TOUCH_TARGET);
    const headerHeight = scaled(56);
    const isTight = panelWidth / Math.max(fontScale, 1) < TIGHT_BELOW;
    const cardRows = panelWidth / Math.max(fontScale, 1) < WIDE_CARD ? 3 : isShort ? 1 : 2;
    return {
      nameWidth,
      width,
      maxHeight: Math.max(height - LEAST_ABOVE - headerHeight, rowHeight),
      rowHeight,
      upperHeight: scaled(22),
      headerHeight,
      tileWidth: Math.floor(Math.min(Math.max(width, TILE.leastWidth), TILE.width)),
      tileRows: Math.max(Math.floor(Math.min(height, TILE.height * (hasOnlyMouse() ? 2 : 1)) / rowHeight), 1),
      isTight,
      cardRows,
      cardHeight: (cardRows - 1) * CARD_ROW + scaled(CARD_ROW + (isTight ? CARD_WRAP : 0)) + 2 * CARD_MARGIN,
      fontScale,
    };
  }, [panelWidth, height, isShort, fontScale]);
}
