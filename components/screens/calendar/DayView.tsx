import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { partsOn } from '@/core/calendar/day';
import { daysOfWeek } from '@/core/calendar/month';
import { weekStart } from '@/core/calendar/periods';
import { specialDayAt } from '@/core/time/calendar';
import { weekdayOf } from '@/core/time/wall';
import { useFormats } from '@/i18n';
import { Pager } from '@/ui/Pager';
import { Text } from '@/ui/Text';
import { useIsShortWindow, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { usePref, useProjectState } from '@/components/shared/state/project';
import { DateMark, MOST_TEXT_SCALE } from './DateMark';
import { DayBars } from './DayBars';
import { DayGrid } from './DayGrid';
import { SpecialDayNotice } from './special-days';
import type { PeriodViewProps } from './usePeriod';

function WeekStrip({ day: chosen, today, show }: Pick<PeriodViewProps, 'day' | 'today' | 'show'>) {
  const formats = useFormats();
  const { accent } = useTheme();
  return (
    <View style={[styles.strip, { borderColor: accent[5] }]}>
      {daysOfWeek(weekStart(chosen, formats.firstWeekday)).map((day, column) => (
        <Touchable
          key={column}
          aria-label={formats.fullDate(day)}
          aria-current={day === chosen ? 'date' : undefined}
          step={day === chosen ? 4 : undefined}
          onPress={() => show('day', day)}
          style={styles.day}
        >
          <Text variant="tiny" tone={day === chosen ? 'plain' : 'accent'} maxFontSizeMultiplier={MOST_TEXT_SCALE}>
            {formats.weekday(weekdayOf(day), 'short')}
          </Text>
          <DateMark day={day} today={day === today} />
        </Touchable>
      ))}
    </View>
  );
}

export function DayView({ day, today, tasks, show, ...steps }: PeriodViewProps) {
  const calendar = useProjectState((state) => state.plan.calendar);
  const parts = useMemo(() => partsOn(calendar, tasks, day), [calendar, tasks, day]);
  const byTime = usePref('calendarLayout') === 'time';
  const special = specialDayAt(calendar, day);
  return (
    <>
      {!useIsShortWindow() && <WeekStrip day={day} today={today} show={show} />}
      {special && <SpecialDayNotice special={special} />}
      <Pager {...steps}>
        {byTime ? <DayGrid day={day} parts={parts} {...steps} /> : <DayBars day={day} parts={parts} />}
      </Pager>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingHorizontal: 6, paddingBottom: 4, borderBottomWidth: 1 },
  day: { flex: 1, minHeight: 46, borderRadius: 15, alignItems: 'center', justifyContent: 'center', gap: 1 },
});
