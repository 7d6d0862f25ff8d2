import { memo, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { linkTones } from '@/core/gantt/highlight';
import type { LinkPicture } from '@/core/gantt/link-pen';
import { LinkTiles } from '@/core/gantt/link-tiles';
import { blocksOver } from '@/core/gantt/range';
import { Box } from '@/platform/Box';
import { Drawing } from '@/platform/Drawing';
import { useTheme } from '@/ui/theme';
import { usePref } from '@/components/shared/state/project';
import { useChart, useHighlight, useLayout, useScene } from './context';

const NOTHING: LinkPicture = { left: 0, top: 0, crop: { x: 0, y: 0, width: 0, height: 0 }, paths: [] };
const WAIT_DASHES = '3 4';

const Picture = memo(function Picture({ picture, origin }: { picture: LinkPicture | null; origin: number }) {
  const { accent, select, dark } = useTheme();
  const { left, top, crop, paths } = picture ?? NOTHING;
  const strokes = { plain: accent[dark ? 8 : 11], critical: accent[12], highlighted: select[9] };
  return (
    <Box baseStyle={styles.picture} inlineStyle={{ left: left + crop.x - origin, top: top + crop.y }}>
      <Drawing
        size={crop.width}
        height={crop.height}
        viewBox={`${crop.x} ${crop.y} ${crop.width} ${crop.height}`}
        paths={paths.map(({ d, tone, dashed }) => ({
          d,
          fill: 'none',
          stroke: strokes[tone],
          strokeWidth: tone === 'plain' ? 1 : 2,
          strokeDasharray: dashed ? WAIT_DASHES : undefined,
        }))}
      />
    </Box>
  );
});

/** The chart's only SVGs. Android makes a bitmap of each, so each is a small tile, cropped to its lines. */
export function Links() {
  const { rowHeight, tileWidth, tileRows } = useChart().metrics;
  const layout = useLayout();
  const highlight = useHighlight();
  const showCritical = usePref('showCriticalPath');
  const [zoom, origin, firstColumn, lastColumn, firstBand, lastBand] = useScene(
    ({ sheets: { links } }) =>
      [links.zoom, links.origin, ...blocksOver(links.time, tileWidth), ...blocksOver(links.rows, tileRows)] as const,
  );
  const source = useMemo(
    () => ({ layout, zoom, rowHeight, tileWidth, tileRows, toneOf: linkTones(layout, highlight, showCritical) }),
    [layout, zoom, rowHeight, tileWidth, tileRows, highlight, showCritical],
  );
  const [tiles] = useState(() => new LinkTiles());
  return tiles
    .show(source, [firstColumn, lastColumn], [Math.max(firstBand, 0), lastBand])
    .map((picture, slot) => <Picture key={slot} picture={picture} origin={picture ? origin : 0} />);
}

const styles = StyleSheet.create({ picture: { position: 'absolute', pointerEvents: 'none' } });
