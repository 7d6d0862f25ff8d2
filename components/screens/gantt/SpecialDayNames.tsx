import { StyleSheet } from 'react-native';
import { gripReach } from '@/core/gantt/grips';
import { barOf, clearestRows, isHeading, type PixelSpan, type Row } from '@/core/gantt/layout';
import { scaleAt, specialDaysBetween } from '@/core/gantt/scale';
import { useFormats } from '@/i18n';
import { BoxText } from '@/platform/Box';
import { FONTS, useTheme } from '@/ui/theme';
import { useProjectState } from '@/components/shared/state/project';
import { useChart, useDrawnTime, useLayout, useScene } from './context';
import { labelWidth, useLabelOf } from './labels';

const NAME_HEIGHT = 14;
const NAME_LENGTH = 220;
/** The names are repeated for each page of this many rows, or of as many as the view holds. */
const PAGE_ROWS = 12;

/**
 * The names of special days, running down their stripes where the fewest bars and labels cross those. One that would
 * overlap the one before is left out.
 */
function UprightNames({ runs }: { runs: ReturnType<typeof specialDaysBetween> }) {
  const { metrics } = useChart();
  const { rowHeight, maxHeight, fontScale } = metrics;
  const { warn } = useTheme();
  const formats = useFormats();
  const labelOf = useLabelOf(metrics);
  const { rows } = useLayout();
  const pageRows = Math.min(Math.floor(maxHeight / rowHeight), PAGE_ROWS);
  const [zoom, origin, firstPage, lastPage] = useScene(
    ({ sheets: { bars } }) =>
      [bars.zoom, bars.origin, ...bars.rows.map((row) => Math.floor(Math.max(row, 0) / pageRows))] as const,
  );

  /** What a row's bar takes with its grips and its label. */
  function roomOf(row: Row): PixelSpan {
    const { left, right } = barOf(row, zoom);
    const reach = gripReach(right - left);
    return {
      left: left - reach,
      right: right + reach + labelWidth(isHeading(row) ? formats.days(row) : labelOf(row), fontScale),
    };
  }

  const height = NAME_HEIGHT * fontScale;
  const names = [];
  let taken = -Infinity;
  for (const { first, next, special } of runs) {
    // In the middle of its first days, also if those are narrower than the text.
    const middle = first * zoom + Math.min((next - first) * zoom, Math.max(zoom, height + 4)) / 2;
    if (middle < taken) continue;
    taken = middle + height;
    const stripe = { left: middle - height / 2, right: middle + height / 2 };
    const count = Math.ceil(Math.min(labelWidth(special.name, fontScale), NAME_LENGTH) / rowHeight);
    for (let page = firstPage!; page <= lastPage! && page * pageRows < rows.length; page++) {
      const spans = rows.slice(page * pageRows, (page + 1) * pageRows).map(roomOf);
      const row = page * pageRows + clearestRows(spans, stripe, count, pageRows);
      const place = { left: middle - origin - NAME_LENGTH / 2, top: row * rowHeight + 6 + (NAME_LENGTH - height) / 2 };
      names.push(
        <BoxText key={`${first} ${page}`} lines={1} baseStyle={styles.name} inlineStyle={{ ...place, color: warn[12] }}>
          {special.name}
        </BoxText>,
      );
    }
  }
  return names;
}

/** Mounts the names only while a special day is near, so that other scrolls and edits pay nothing for them. */
export function SpecialDayNames() {
  const calendar = useProjectState((state) => state.plan.calendar);
  const { zoom, left, right } = useDrawnTime('dates');
  const runs = scaleAt(zoom) === 'quarter' ? [] : specialDaysBetween(calendar, left, right, zoom);
  return runs.length > 0 && <UprightNames runs={runs} />;
}

const styles = StyleSheet.create({
  name: {
    position: 'absolute',
    width: NAME_LENGTH,
    maxWidth: NAME_LENGTH,
    fontFamily: FONTS.medium,
    fontSize: 11,
    lineHeight: NAME_HEIGHT,
    textAlign: 'left',
    transform: [{ rotate: '90deg' }],
  },
});
