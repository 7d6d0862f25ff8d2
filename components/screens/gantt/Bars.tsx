import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { barPaths, linkPaths, linksThrough } from '@/core/gantt/drawing';
import { BAR_HEIGHT, barOf } from '@/core/gantt/layout';
import { blocksOver } from '@/core/gantt/range';
import { MARGIN } from '@/core/gantt/view';
import type { Task } from '@/core/plan/plan';
import { Box, BoxText } from '@/platform/Box';
import { FONTS, translucent, useTheme } from '@/ui/theme';
import {
  mostBands,
  mostColumns,
  recycled,
  rowsOf,
  useInteraction,
  useChart,
  useLayout,
  useRowsInView,
  useScene,
} from './context';
import { isLinking } from './interaction';
import { LABEL_GAP, labelWidth, useLabelOf } from './labels';

interface Drawn {
  zoom: number;
  origin: number;
}

const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

const Tile = memo(function Tile(props: Drawn & { column: number; band: number; links: number[]; litRow?: number }) {
  const { column, band, links, zoom, origin, litRow } = props;
  const { tileWidth: width, tileRows: rowCount, rowHeight } = useChart().metrics;
  const layout = useLayout();
  const { accent, select, dark } = useTheme();
  const tile = { left: column * width, width, firstRow: band * rowCount, rowCount, rowHeight, zoom };
  const { shapes, ticks, pauses } = barPaths(layout, tile);
  const { plain, highlighted } = linkPaths(layout, links, tile, litRow);
  if (shapes.size === 0 && !plain && !highlighted) return null;
  return (
    <Box baseStyle={styles.tile} inlineStyle={{ left: tile.left - origin, top: tile.firstRow * rowHeight }}>
      <Svg width={width} height={rowCount * rowHeight}>
        {plain !== '' && <Path d={plain} stroke={accent[dark ? 8 : 11]} {...LINE} />}
        {highlighted !== '' && <Path d={highlighted} stroke={select[9]} strokeWidth={2} {...LINE} />}
        {[...shapes].flatMap(([colour, { whole, done }]) => [
          <Path key={colour} d={whole} fill={translucent(colour, 0.3)} stroke={colour} />,
          done !== '' && <Path key={`${colour} done`} d={done} fill={colour} />,
        ])}
        {ticks !== '' && <Path d={ticks} stroke="#fff" strokeWidth={1.8} {...LINE} />}
        {pauses !== '' && <Path d={pauses} stroke={accent[1]} strokeWidth={4.5} {...LINE} />}
        {pauses !== '' && <Path d={pauses} stroke={accent[12]} strokeWidth={1.8} {...LINE} />}
      </Svg>
    </Box>
  );
});

const Band = memo(function Band({ band }: { band: number }) {
  const { metrics } = useChart();
  const { tileWidth, tileRows } = metrics;
  const layout = useLayout();
  const links = useMemo(() => linksThrough(layout, band * tileRows, tileRows), [layout, band, tileRows]);
  const litRow = useInteraction(({ focusId }) => {
    const row = layout.rowOf.get(focusId ?? '');
    return links.some((link) => link === row || layout.parentRows[link] === row) ? row : undefined;
  });
  const [zoom, origin, first, last] = useScene(
    (scene) => [scene.zoom, scene.origin, ...blocksOver(scene.drawnTime, tileWidth)] as const,
  );
  return recycled(first, last, mostColumns(metrics, tileWidth), (column, key) => (
    <Tile key={key} band={band} column={column} links={links} zoom={zoom} origin={origin} litRow={litRow} />
  ));
});

/** The bars and the links, as a few merged paths in each tile. */
export function Tiles() {
  const { metrics } = useChart();
  const layout = useLayout();
  const [first, last] = useScene((scene) => rowsOf(scene, layout).map((row) => Math.floor(row / metrics.tileRows)));
  return recycled(first!, last!, mostBands(metrics, metrics.tileRows), (band, key) => <Band key={key} band={band} />);
}

interface BarProps extends Drawn {
  task: Task;
  row: number;
  /** Undefined while the bar is left of the view, where an arrow replaces the label. */
  labelOf?(task: Task): string;
  highlight: 'plain' | 'kin' | 'focused' | 'lifted';
}

/** The box of a bar, which carries its label and its highlight. */
const Bar = memo(function Bar({ task, row, zoom, origin, labelOf, highlight }: BarProps) {
  const { rowHeight, fontScale, width } = useChart().metrics;
  const { accent, select } = useTheme();
  const { left, right } = barOf(task, zoom);
  const label = labelOf?.(task) ?? '';
  const [length, room] = [right - left, labelWidth(label, fontScale)];
  // A bar wider than the view has its label at its start as well, and so has a tapped one whose label would be cut off.
  const labelsStart =
    label !== '' && length > room + MARGIN && length + (highlight === 'focused' ? room : 0) > width - MARGIN;
  return (
    <Box
      testID={`gantt-bar-${task.id}`}
      baseStyle={styles[highlight]}
      inlineStyle={{
        left: left - origin,
        top: (row + 0.5) * rowHeight - BAR_HEIGHT / 2,
        width: length,
        outlineColor: highlight === 'plain' ? undefined : select[highlight === 'kin' ? 7 : 9],
      }}
    >
      {labelsStart && (
        <BoxText baseStyle={styles.innerLabel} inlineStyle={{ color: accent[12], backgroundColor: accent[1] }}>
          {label}
        </BoxText>
      )}
      {label !== '' && (
        <BoxText
          baseStyle={styles.label}
          inlineStyle={{
            marginLeft: length + LABEL_GAP,
            marginTop: (BAR_HEIGHT * (1 - fontScale)) / 2,
            width: 2 * room,
            color: accent[12],
          }}
        >
          {label}
        </BoxText>
      )}
    </Box>
  );
});

export function Bars() {
  const layout = useLayout();
  const { metrics } = useChart();
  const labelOf = useLabelOf();
  const [focusId, lifted] = useInteraction((state) => [state.focusId, isLinking(state)] as const);
  const [zoom, origin] = useScene((scene) => [scene.zoom, scene.origin] as const);
  const { first, firstKey, sides } = useRowsInView();
  const parentId = layout.rows[layout.rowOf.get(focusId ?? '') ?? -1]?.parentId;
  return recycled(firstKey, firstKey + sides.length - 1, mostBands(metrics, 1), (n, key) => {
    const row = first + n - firstKey;
    const task = layout.rows[row]!;
    const kin = focusId !== null && (task.parentId === focusId || task.id === parentId);
    const highlight = task.id === focusId ? (lifted ? 'lifted' : 'focused') : kin ? 'kin' : 'plain';
    return (
      <Bar
        key={key}
        task={task}
        row={row}
        zoom={zoom}
        origin={origin}
        labelOf={sides[row - first]! < 0 ? undefined : labelOf}
        highlight={highlight}
      />
    );
  });
}

const BAR = {
  position: 'absolute',
  flexDirection: 'row',
  alignItems: 'flex-start',
  height: BAR_HEIGHT,
  cursor: 'pointer',
} as const;
const RINGED = {
  ...BAR,
  borderRadius: BAR_HEIGHT / 2,
  outlineStyle: 'solid',
  outlineWidth: 2,
  outlineOffset: 2,
} as const;

const styles = StyleSheet.create({
  tile: { position: 'absolute', pointerEvents: 'none' },
  plain: BAR,
  kin: { ...RINGED, outlineWidth: 1.5 },
  focused: RINGED,
  lifted: { ...RINGED, outlineWidth: 3, boxShadow: '0 6px 14px 3px rgba(0, 0, 0, 0.35)' },
  innerLabel: {
    position: 'absolute',
    left: MARGIN,
    top: 3,
    paddingHorizontal: 6,
    borderRadius: 8,
    fontFamily: FONTS.regular,
    fontSize: 12,
    lineHeight: BAR_HEIGHT - 6,
    pointerEvents: 'none',
  },
  label: {
    flexShrink: 0,
    fontFamily: FONTS.regular,
    fontSize: 13,
    lineHeight: BAR_HEIGHT,
    pointerEvents: 'none',
  },
});
