import { StyleSheet, View } from 'react-native';
import { timeOff, type DayPart } from '@/core/calendar/day';
import type { Interval } from '@/core/calendar/lanes';
import { DAY, HOUR, type Day } from '@/core/time/wall';
import { useFormats } from '@/i18n';
import { SCROLLS_VERTICALLY } from '@/platform/pointer';
import { List, SHORT_ROWS } from '@/ui/List';
import { KEEP_OFFSET } from '@/ui/ScrollArea';
import { Text } from '@/ui/Text';
import { TOUCH_TARGET, useIsWide, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useOpenEditor } from '@/components/shared/editor/useOpenEditor';
import { useProjectState } from '@/components/shared/state/project';
import { MOST_TEXT_SCALE } from './DateMark';
import { holidayShade } from './special-days';
import { nameStyles, useTaskDisplay } from './useTaskDisplay';

const nameStyle = nameStyles({});

const share = (minutes: number) => `${(100 * minutes) / DAY}%` as const;
const across = ({ from, to }: Interval) => ({ left: share(from), width: share(to - from) });

/** The Gantt layout of a day: a row for each task, with its bar across the hours. */
export function DayBars({ day, parts }: { day: Day; parts: readonly DayPart[] }) {
  const theme = useTheme();
  const { accent } = theme;
  const formats = useFormats();
  const display = useTaskDisplay();
  const openEditor = useOpenEditor();
  const calendar = useProjectState((state) => state.plan.calendar);
  const offColour = holidayShade(calendar, day, theme) ?? accent[3];
  const step = (useIsWide() ? 2 : 3) * HOUR;
  const marks = Array.from({ length: DAY / step }, (_, index) => ({ from: index * step, to: (index + 1) * step }));

  function renderRow({ item: part }: { item: DayPart }) {
    const { task } = part;
    const tint = display.tint(task);
    return (
      <Touchable
        aria-label={display.label(task)}
        onPress={() => openEditor(task.id)}
        style={[styles.row, { borderColor: accent[5] }]}
      >
        <View style={styles.text}>
          <Text variant="medium" numberOfLines={1} style={nameStyle(task)}>
            {display.name(task)}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {[display.when(task), display.notes(task)].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <View
          testID={`calendar-block-${task.id}`}
          style={[styles.bar, across(part), { backgroundColor: tint.borderColor }]}
        />
      </Touchable>
    );
  }

  return (
    <View style={styles.fill}>
      {timeOff(calendar, day).map((off) => (
        <View key={off.from} style={[styles.column, styles.off, across(off), { backgroundColor: offColour }]} />
      ))}
      {marks.map((mark) => (
        <View
          key={mark.from}
          aria-hidden
          style={[styles.column, styles.ruled, across(mark), { borderColor: accent[5] }]}
        >
          <Text variant="tiny" tone="accent" numberOfLines={1} maxFontSizeMultiplier={MOST_TEXT_SCALE}>
            {formats.hour(mark.from)}
          </Text>
        </View>
      ))}
      <View style={styles.rows}>
        <List
          {...SHORT_ROWS}
          key={day}
          data={parts}
          extraData={display}
          renderItem={renderRow}
          keyExtractor={(part) => part.task.id}
          drawDistance={150}
          maintainVisibleContentPosition={KEEP_OFFSET}
          contentContainerStyle={[SCROLLS_VERTICALLY, styles.content]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { position: 'absolute', top: 0, bottom: 0 },
  off: { opacity: 0.7 },
  ruled: { paddingTop: 4, paddingLeft: 3, borderRightWidth: StyleSheet.hairlineWidth },
  content: { flexGrow: 1 },
  rows: { flex: 1, marginTop: 24 },
  row: { minHeight: TOUCH_TARGET, paddingTop: 4, paddingBottom: 8, gap: 2, borderTopWidth: 1 },
  text: { paddingHorizontal: 16 },
  bar: { minWidth: 10, height: 10, borderRadius: 5 },
});
