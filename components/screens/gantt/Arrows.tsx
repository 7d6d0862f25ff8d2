import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { barOf, sideOf } from '@/core/gantt/layout';
import { BoxText } from '@/platform/Box';
import { FONTS, useTheme } from '@/ui/theme';
import { useChart, useLayout, useScene } from './context';
import { useRecycled } from './recycling';
import { SCENE_STEP } from './scene';

const SIZE = 20;
const ARROWS = { before: '‹', after: '›' };

const Arrow = memo(function Arrow({ id, row, side }: { id: string; row: number; side: keyof typeof ARROWS }) {
  const { rowHeight, nameWidth, width, fontScale } = useChart().metrics;
  const { accent } = useTheme();
  const size = SIZE * fontScale;
  return (
    <BoxText
      testID={`gantt-arrow-${id}`}
      baseStyle={styles[side]}
      inlineStyle={{
        left: nameWidth + (side === 'before' ? 0 : width - size - 8),
        top: (row + 0.5) * rowHeight - size / 2,
        width: size,
        color: accent[11],
        backgroundColor: accent[3],
      }}
    >
      {ARROWS[side]}
    </BoxText>
  );
});

/** An arrow at the edge of each row whose bar is out of sight. */
export function Arrows() {
  const { rows } = useLayout();
  const [first, ...sides] = useScene(({ arrowView: { time, zoom }, sheets: { names } }) => {
    const view = { left: time[0] + SCENE_STEP, right: time[1] - SCENE_STEP };
    const from = Math.max(names.rows[0], 0);
    return [from, ...rows.slice(from, names.rows[1] + 1).map((row) => sideOf(barOf(row, zoom), view))] as const;
  });
  const shown = sides.flatMap((side, index) => (side === 0 ? [] : first + index));
  return useRecycled(
    shown,
    (row) => row,
    (row, key) => <Arrow key={key} id={rows[row]!.id} row={row} side={sides[row - first]! < 0 ? 'before' : 'after'} />,
  );
}

const ARROW = {
  position: 'absolute',
  fontFamily: FONTS.medium,
  fontSize: 18,
  lineHeight: SIZE,
  textAlign: 'center',
} as const;

const styles = StyleSheet.create({
  // Flush with the names, so that a label slides under it and does not come out again.
  before: { ...ARROW, borderTopRightRadius: SIZE, borderBottomRightRadius: SIZE },
  after: { ...ARROW, borderRadius: SIZE },
});
