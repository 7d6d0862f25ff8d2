import { memo } from 'react';
import { StyleSheet } from 'react-native';
import {
  cellsBetween,
  daysOffBetween,
  scaleAt,
  specialDaysBetween,
  tiersAt,
  xOf,
  type HeaderCell,
} from '@/core/gantt/scale';
import { useFormats } from '@/i18n';
import { Box } from '@/platform/Box';
import { translucent, useTheme } from '@/ui/theme';
import { useProjectState } from '@/components/shared/state/project';
import { useNow } from '@/components/shared/state/useNow';
import { useChart, useDrawnTime } from './context';
import { useRecycledCells } from './recycling';

interface StripeProps {
  left: number;
  width: number;
  colour: string;
  /** Draws lines at its sides, and leaves it unfilled. */
  lines?: 'left' | 'both';
  testID?: string;
}

const Stripe = memo(function Stripe({ left, width, colour, lines, testID }: StripeProps) {
  const { headerHeight: top, maxHeight: height } = useChart().metrics;
  return (
    <Box
      testID={testID}
      baseStyle={styles[lines ?? 'filled']}
      inlineStyle={{ left, top, width, height, [lines ? 'borderColor' : 'backgroundColor']: colour }}
    />
  );
});

/** Shaded days off, a line at each cell of the header, and now. */
export function Backdrop() {
  const { accent, warn } = useTheme();
  const { firstWeekday } = useFormats();
  const calendar = useProjectState((state) => state.plan.calendar);
  const { zoom, origin, left, right } = useDrawnTime('backdrop');
  const today = Math.round(xOf(useNow(), zoom));
  const { lower } = tiersAt(zoom);
  const place = ({ first, next }: HeaderCell) => {
    const from = Math.round(Math.max(first * zoom, left));
    return { left: from - origin, width: Math.max(Math.round(Math.min(next * zoom, right)) - from, 1) };
  };
  const shade = translucent(accent[11], scaleAt(zoom) === 'month' ? 0.035 : 0.055);
  const rule = translucent(accent[11], 0.08);
  // There are many days, so one view draws the lines on both sides of every other one.
  const inPairs = lower.unit === 'day';
  const cells = cellsBetween(lower, left, right, zoom, firstWeekday).filter(({ first }) => !inPairs || first % 2 === 0);
  const lines = useRecycledCells(cells, ({ first, next }, key) => {
    const from = Math.round(first * zoom);
    return (
      <Stripe
        key={key}
        left={from - origin}
        width={inPairs ? Math.round(next * zoom) - from + 1 : 2}
        lines={inPairs ? 'both' : 'left'}
        colour={rule}
      />
    );
  });
  const daysOff = useRecycledCells(daysOffBetween(calendar, left, right, zoom), (run, key) => (
    <Stripe key={key} testID="gantt-days-off" {...place(run)} colour={shade} />
  ));
  return (
    <>
      {daysOff}
      {specialDaysBetween(calendar, left, right, zoom).map(
        (run) =>
          !run.special.working && (
            <Stripe key={run.first} testID="gantt-special-days" {...place(run)} colour={warn[3]} />
          ),
      )}
      {lines}
      {today >= left && today <= right && (
        <Stripe testID="gantt-today" left={today - origin - 1} width={2} colour={accent[8]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filled: { position: 'absolute' },
  left: { position: 'absolute', borderLeftWidth: 1 },
  both: { position: 'absolute', borderLeftWidth: 1, borderRightWidth: 1 },
});
