import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { blocksOver } from '@/core/gantt/range';
import {
  cellAt,
  cellsBetween,
  dateOf,
  daysOffBetween,
  scaleAt,
  tiersAt,
  xOf,
  type HeaderCell,
  type HeaderUnit,
} from '@/core/gantt/scale';
import { dayOf, weekdayOf, type Day } from '@/core/time/wall';
import { useFormats, useMessages, type Formats } from '@/i18n';
import { ganttMessages } from '@/i18n/messages/gantt';
import { Box, BoxText } from '@/platform/Box';
import { FONTS, translucent, useTheme } from '@/ui/theme';
import { useProjectState } from '@/components/shared/state/project';
import { useNow } from '@/components/shared/state/useNow';
import { mostColumns, recycled, useChart, useScene } from './context';

const yearText = (day: Day) => String(dateOf(day).getUTCFullYear());
const upperText = (unit: HeaderUnit, day: Day, formats: Formats) =>
  unit === 'month' ? formats.monthYear(day) : yearText(day);

interface Drawn {
  zoom: number;
  origin: number;
}

/** Shaded days off and a line at each cell of the header, down the whole view. */
const Stripes = memo(function Stripes({ column, zoom, origin }: Drawn & { column: number }) {
  const { tileWidth, maxHeight, headerHeight } = useChart().metrics;
  const { accent } = useTheme();
  const { firstWeekday } = useFormats();
  const calendar = useProjectState((state) => state.plan.calendar);
  const [left, right] = [column * tileWidth, (column + 1) * tileWidth];
  const at = (day: Day) => Math.round(day * zoom) - left;
  const shades = daysOffBetween(calendar, left, right, zoom).map(
    ({ first, next }) => `M${at(first)} 0H${at(next)}V${maxHeight}H${at(first)}Z`,
  );
  const lines = cellsBetween(tiersAt(zoom).lower, left - 1, right, zoom, firstWeekday).map(
    ({ first }) => `M${at(first)} 0h1V${maxHeight}h-1Z`,
  );
  return (
    <Box baseStyle={styles.placed} inlineStyle={{ left: left - origin, top: headerHeight }}>
      <Svg width={tileWidth} height={maxHeight}>
        <Path d={shades.join('')} fill={translucent(accent[11], scaleAt(zoom) === 'month' ? 0.035 : 0.055)} />
        <Path d={lines.join('')} fill={translucent(accent[11], 0.08)} />
      </Svg>
    </Box>
  );
});

export function Backdrop() {
  const { metrics } = useChart();
  const { tileWidth, maxHeight, headerHeight } = metrics;
  const { accent } = useTheme();
  const now = useNow();
  const [zoom, origin, first, last] = useScene(
    (scene) => [scene.zoom, scene.origin, ...blocksOver(scene.drawnTime, tileWidth)] as const,
  );
  const today = Math.round(xOf(now, zoom));
  return (
    <>
      {recycled(first, last, mostColumns(metrics, tileWidth), (column, key) => (
        <Stripes key={key} column={column} zoom={zoom} origin={origin} />
      ))}
      {today >= first * tileWidth && today <= (last + 1) * tileWidth && (
        <Box
          testID="gantt-today"
          baseStyle={styles.today}
          inlineStyle={{ left: today - origin - 1, top: headerHeight, height: maxHeight, backgroundColor: accent[8] }}
        />
      )}
    </>
  );
}

/** From this zoom on, a day has room for its weekday's short name. */
const ROOMY_DAY = 48;

const LowerCell = memo(function LowerCell(props: Drawn & HeaderCell & { unit: HeaderUnit; current: boolean }) {
  const { first, next, unit, current, zoom, origin } = props;
  const t = useMessages(ganttMessages);
  const formats = useFormats();
  const { upperHeight } = useChart().metrics;
  const { accent } = useTheme();
  const date = dateOf(first);
  const texts: Record<HeaderUnit, () => string> = {
    day: () => `${formats.weekday(weekdayOf(first), zoom < ROOMY_DAY ? 'narrow' : 'short')}\n${date.getUTCDate()}`,
    week: () => `${date.getUTCDate()} – ${dateOf(next - 1).getUTCDate()}`,
    month: () => formats.month(first),
    quarter: () => t.quarter(Math.floor(date.getUTCMonth() / 3) + 1),
    year: () => yearText(first),
  };
  const left = Math.round(first * zoom);
  return (
    <BoxText
      testID={`gantt-date-${date.toISOString().slice(0, 10)}`}
      baseStyle={unit === 'day' ? styles.twoLines : styles.oneLine}
      inlineStyle={{
        left: left - origin,
        top: upperHeight,
        width: Math.round(next * zoom) - left,
        color: accent[current ? 12 : 11],
        backgroundColor: current ? accent[unit === 'day' ? 6 : 3] : undefined,
      }}
    >
      {texts[unit]()}
    </BoxText>
  );
});

const MEAN_DAYS: Record<HeaderUnit, number> = { day: 1, week: 7, month: 30.44, quarter: 91.31, year: 365.25 };

export function DateCells() {
  const { metrics } = useChart();
  const formats = useFormats();
  const { accent } = useTheme();
  const today = dayOf(useNow());
  const [zoom, origin, left, right] = useScene((scene) => [scene.zoom, scene.origin, ...scene.drawnTime] as const);
  const { upper, lower } = tiersAt(zoom);
  const cells = cellsBetween(lower, left, right, zoom, formats.firstWeekday);
  const meanDays = MEAN_DAYS[lower.unit] * lower.count;
  // Numbers the cells one by one, whatever the lengths of the months.
  const firstCell = Math.round(cells[0]!.first / meanDays);
  const mostCells = mostColumns(metrics, meanDays * zoom);
  const titles = upper ? cellsBetween(upper, left, right, zoom, formats.firstWeekday) : [];
  return (
    <>
      {titles.map(({ first: day }) => (
        <BoxText
          key={day}
          baseStyle={styles.upper}
          inlineStyle={{ left: Math.round(day * zoom) - origin, color: accent[12] }}
        >
          {upperText(upper!.unit, day, formats)}
        </BoxText>
      ))}
      {recycled(firstCell, firstCell + cells.length - 1, mostCells, (n, key) => {
        const cell = cells[n - firstCell]!;
        const current = today >= cell.first && today < cell.next;
        return <LowerCell key={key} {...cell} unit={lower.unit} current={current} zoom={zoom} origin={origin} />;
      })}
    </>
  );
}

const TITLE_WIDTHS: Partial<Record<HeaderUnit, number>> = { month: 140, year: 52 };

/** The month or the year at the left edge, whose own title has scrolled away. It gives way to the next. */
export function PinnedTitle() {
  const formats = useFormats();
  const { accent } = useTheme();
  const { fontScale } = useChart().metrics;
  const [text, width] = useScene(({ time: [left], zoom }) => {
    const { upper } = tiersAt(zoom);
    if (!upper) return ['', 0] as const;
    const { first, next } = cellAt(upper, Math.floor(left / zoom), formats.firstWeekday);
    const room = TITLE_WIDTHS[upper.unit]! * fontScale;
    return [next * zoom - left > room ? upperText(upper.unit, first, formats) : '', room - 8] as const;
  });
  return text ? (
    <BoxText baseStyle={styles.upper} inlineStyle={{ width, color: accent[12], backgroundColor: accent[1] }}>
      {text}
    </BoxText>
  ) : null;
}

const CELL = {
  position: 'absolute',
  paddingVertical: 1.5,
  borderRadius: 9,
  fontFamily: FONTS.medium,
  fontSize: 12,
  textAlign: 'center',
} as const;

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
  today: { position: 'absolute', width: 2 },
  upper: { position: 'absolute', width: 280, paddingLeft: 8, fontFamily: FONTS.heading, fontSize: 14, lineHeight: 21 },
  oneLine: { ...CELL, lineHeight: 28 },
  twoLines: { ...CELL, lineHeight: 14 },
});
