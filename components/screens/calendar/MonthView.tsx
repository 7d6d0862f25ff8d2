import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { daysOfWeek, ganttRuns, layOutWeek, tasksWithin, timeRuns, weeksOf } from '@/core/calendar/month';
import { monthStart } from '@/core/calendar/periods';
import { weekdayOf } from '@/core/time/wall';
import { useFormats } from '@/i18n';
import { SCROLLS_VERTICALLY } from '@/platform/pointer';
import { useFontScale } from '@/platform/text-size';
import { Pager } from '@/ui/Pager';
import { Text } from '@/ui/Text';
import { TOUCH_TARGET, useIsWide } from '@/ui/theme';
import { usePref, useProjectState } from '@/components/shared/state/project';
import { MOST_TEXT_SCALE } from './DateMark';
import { MonthWeek } from './MonthWeek';
import type { PeriodViewProps } from './usePeriod';

const DATE_HEIGHT = 25;

export function MonthView({ day: month, today, tasks, show, onPrevious, onNext }: PeriodViewProps) {
  const formats = useFormats();
  const wide = useIsWide();
  const calendar = useProjectState((state) => state.plan.calendar);
  const layout = usePref('calendarLayout');
  const fontScale = useFontScale();
  const frame = useRef<View>(null);
  const [height, setHeight] = useState<number>();
  // Measured before the first paint, so that the weeks come with it. Rounded, so that the layout event agrees.
  useLayoutEffect(
    () => setHeight(Math.round((frame.current as unknown as Element).getBoundingClientRect().height)),
    [],
  );

  const firsts = useMemo(() => weeksOf(month, formats.firstWeekday), [month, formats.firstWeekday]);
  // Where pills take taps, the strip of dates is what is left for a thumb to open a day by.
  const sizes = {
    date: Math.max(DATE_HEIGHT * fontScale, wide ? TOUCH_TARGET : 0),
    line: (wide ? 24 : 16) * fontScale,
  };
  const share = (height ?? 0) / firsts.length;
  // A narrow cell needs a line for its count too.
  const weekHeight = Math.max(share, sizes.date + (wide ? 1 : 2) * sizes.line + 1);
  const lines = Math.floor((weekHeight - sizes.date) / sizes.line);
  // In large type, a day's cell is too narrow for a name, and a time would leave no room for one.
  const largeType = fontScale > MOST_TEXT_SCALE;
  const weeks = useMemo(() => {
    if (height === undefined) return [];
    const within = tasksWithin(tasks, { from: firsts[0]!, to: firsts.at(-1)! + 7 });
    return firsts.map((first) => {
      const runs = layout === 'time' ? timeRuns(calendar, within, first, !wide || largeType) : ganttRuns(within, first);
      const shown = largeType ? runs.map((run) => ({ ...run, timed: false })) : runs;
      return layOutWeek(calendar, shown, first, { lines, narrow: !wide });
    });
  }, [height, tasks, firsts, lines, wide, largeType, layout, calendar]);

  const fits = weekHeight === share;
  const days = { from: month, to: monthStart(month, 1) };
  const rows = weeks.map((week, index) => (
    <MonthWeek key={index} week={week} month={days} today={today} sizes={{ ...sizes, week: weekHeight }} show={show} />
  ));
  return (
    <>
      <View style={styles.weekdays} aria-hidden>
        {daysOfWeek(firsts[0]!).map((day) => (
          <Text
            key={weekdayOf(day)}
            variant="label"
            tone="accent"
            maxFontSizeMultiplier={MOST_TEXT_SCALE}
            style={styles.weekday}
          >
            {formats.weekday(weekdayOf(day), 'short')}
          </Text>
        ))}
      </View>
      <View
        ref={frame}
        style={styles.fill}
        onLayout={(event) => setHeight(Math.round(event.nativeEvent.layout.height))}
      >
        <Pager vertical={fits} onPrevious={onPrevious} onNext={onNext}>
          {fits ? rows : <ScrollView style={SCROLLS_VERTICALLY}>{rows}</ScrollView>}
        </Pager>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  weekdays: { flexDirection: 'row', paddingVertical: 4 },
  weekday: { flex: 1, textAlign: 'center' },
});
