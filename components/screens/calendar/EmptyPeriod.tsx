import { StyleSheet, View } from 'react-native';
import { nearestBusyDay, occupies } from '@/core/calendar/day';
import { touches } from '@/core/calendar/month';
import { monthStart, type Period } from '@/core/calendar/periods';
import type { Task } from '@/core/plan/plan';
import { useFormats, useMessages } from '@/i18n';
import { calendarMessages } from '@/i18n/messages/calendar';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { TOUCH_TARGET } from '@/ui/theme';
import { useProjectState } from '@/components/shared/state/project';
import type { ShowPeriod } from './usePeriod';

/** Below a period without tasks: says so, and leads to the next day with work or, failing that, the last. */
export function EmptyPeriod({ period, tasks, show }: { period: Period; tasks: readonly Task[]; show: ShowPeriod }) {
  const t = useMessages(calendarMessages);
  const formats = useFormats();
  const calendar = useProjectState((state) => state.plan.calendar);
  const { kind, day } = period;
  const after = kind === 'month' ? monthStart(day, 1) : day + 1;
  const isShown = (task: Task) =>
    kind === 'day' ? occupies(calendar, task, day) : touches(task, { from: day, to: after });
  if (tasks.some(isShown)) return null;
  const nearest = nearestBusyDay(calendar, tasks, after);
  return (
    <View style={styles.line}>
      <Text variant="secondary" tone="accent" style={styles.text}>
        {t.nothing[kind]}
      </Text>
      {tasks.length > 0 && <Button label={t.goTo(formats.date(nearest))} onPress={() => show(kind, nearest)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_TARGET + 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 12,
  },
  text: { flexShrink: 1, textAlign: 'center' },
});
