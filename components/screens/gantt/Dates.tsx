import { memo } from 'react';
import { StyleSheet } from 'react-native';
import {
  cellAt,
  cellsBetween,
  dateOf,
  tiersAt,
  weekNumber,
  type HeaderCell,
  type HeaderUnit,
} from '@/core/gantt/scale';
import { dayOf, weekdayOf, type Day } from '@/core/time/wall';
import { useFormats, useMessages, type Formats } from '@/i18n';
import { ganttMessages } from '@/i18n/messages/gantt';
import { BoxText } from '@/platform/Box';
import { FONTS, useTheme } from '@/ui/theme';
import { useNow } from '@/components/shared/state/useNow';
import { useChart, useDrawnTime, useScene, type Drawn } from './context';
import { useRecycledCells } from './recycling';
import { SCENE_STEP } from './scene';

const yearText = (day: Day) => String(dateOf(day).getUTCFullYear());
const upperText = (unit: HeaderUnit, day: Day, formats: Formats) =>
  unit === 'month' ? formats.monthYear(day) : yearText(day);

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
    week: () =>
      `${t.week(weekNumber(first, formats.firstWeekday))}\n${date.getUTCDate()} – ${dateOf(next - 1).getUTCDate()}`,
    month: () => formats.month(first),
    quarter: () => t.quarter(Math.floor(date.getUTCMonth() / 3) + 1),
    year: () => yearText(first),
  };
  const left = Math.round(first * zoom);
  return (
    <BoxText
      testID={`gantt-date-${date.toISOString().slice(0, 10)}`}
      baseStyle={unit === 'day' || unit === 'week' ? styles.twoLines : styles.oneLine}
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

export function DateCells() {
  const formats = useFormats();
  const { accent } = useTheme();
  const today = dayOf(useNow());
  const { zoom, origin, left, right } = useDrawnTime('dates');
  const { upper, lower } = tiersAt(zoom);
  const titles = upper ? cellsBetween(upper, left, right, zoom, formats.firstWeekday) : [];
  const cells = useRecycledCells(cellsBetween(lower, left, right, zoom, formats.firstWeekday), (cell, key) => {
    const current = today >= cell.first && today < cell.next;
    return <LowerCell key={key} {...cell} unit={lower.unit} current={current} zoom={zoom} origin={origin} />;
  });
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
      {cells}
    </>
  );
}

const TITLE_WIDTHS = { month: 132, shortMonth: 30, year: 44 };

/** The month or the year at the left edge, whose own title has scrolled away. It shortens as the next comes near. */
export function PinnedTitle() {
  const formats = useFormats();
  const { accent } = useTheme();
  const { fontScale } = useChart().metrics;
  const [text, width] = useScene(({ view, sheets }) => {
    const { upper } = tiersAt(sheets.dates.zoom);
    if (!upper) return ['', 0] as const;
    const left = view.time[0] + SCENE_STEP;
    const { first, next } = cellAt(upper, Math.floor(left / view.zoom), formats.firstWeekday);
    const room = (next * view.zoom - left) / fontScale;
    const whole = TITLE_WIDTHS[upper.unit === 'month' ? 'month' : 'year'];
    if (room >= whole) return [upperText(upper.unit, first, formats), whole * fontScale] as const;
    return [upper.unit === 'month' && room >= TITLE_WIDTHS.shortMonth ? formats.month(first) : '', undefined] as const;
  });
  return text ? (
    <BoxText
      testID="gantt-pinned-title"
      baseStyle={styles.pinned}
      inlineStyle={{ width, color: accent[12], backgroundColor: accent[1] }}
    >
      {text}
    </BoxText>
  ) : null;
}

const TITLE = {
  position: 'absolute',
  paddingLeft: 8,
  fontFamily: FONTS.heading,
  fontSize: 14,
  lineHeight: 21,
} as const;

const CELL = {
  position: 'absolute',
  paddingVertical: 1.5,
  borderRadius: 9,
  fontFamily: FONTS.medium,
  fontSize: 12,
  textAlign: 'center',
} as const;

const styles = StyleSheet.create({
  upper: { ...TITLE, width: 280 },
  pinned: TITLE,
  oneLine: { ...CELL, lineHeight: 28 },
  twoLines: { ...CELL, lineHeight: 14 },
});
