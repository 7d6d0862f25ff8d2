import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Task } from '@/core/plan/plan';
import type { Calendar } from '@/core/time/calendar';
import { useFormats, useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { Box } from '@/platform/Box';
import { Text as PlainText } from '@/ui/Text';
import { notesPreview } from '@/components/shared/task/notes';
import { TaskChips } from './TaskChips';

export interface RowDisplay {
  calendar: Calendar;
  compact: boolean;
  showNotes: boolean;
  /** There is room for dates, duration and percent in columns of their own. */
  columns: boolean;
  draggable: boolean;
}

/** Memoised, since an edit changes few of a row's texts. */
const Text = memo(PlainText);

export const RowSummary = memo(function RowSummary({
  task,
  overdue,
  display,
}: {
  task: Task;
  overdue: boolean;
  display: RowDisplay;
}) {
  const t = useMessages(fieldMessages);
  const formats = useFormats();
  const { compact, columns } = display;
  const done = task.status === 'complete';
  const late = overdue ? 'danger' : 'accent';
  const dates = formats.span(task, display.calendar);
  const duration = task.milestone ? t.milestone : formats.duration(task.durationValue, task.durationUnit);
  const percent = formats.percent(task.percent);
  const lines = compact ? 1 : 2;
  const name = (
    <Text
      variant={done ? 'body' : 'strong'}
      tone={done ? 'accent' : 'plain'}
      numberOfLines={lines}
      style={done ? styles.doneName : styles.name}
    >
      {task.name}
    </Text>
  );
  return (
    <>
      <Box baseStyle={styles.text}>
        {overdue ? (
          <Box baseStyle={styles.nameLine}>
            {name}
            <Text variant="tiny" tone="danger">
              {t.overdue}
            </Text>
          </Box>
        ) : (
          name
        )}
        {!columns && <Text variant="secondary" tone={late}>{`${dates} · ${duration} · ${percent}`}</Text>}
        {display.showNotes && task.notes !== '' && (
          <Text variant="secondary" numberOfLines={lines}>
            {notesPreview(task.notes)}
          </Text>
        )}
        {!compact && (
          <TaskChips
            onHold={task.status === 'onHold'}
            phaseId={task.phaseId}
            parentId={task.parentId}
            resourceIds={task.resourceIds}
            todos={task.todos}
          />
        )}
      </Box>
      {columns && (
        <>
          <Text variant="secondary" tone={late} style={styles.dates}>
            {dates}
          </Text>
          <Text variant="secondary" tone="accent" style={styles.duration}>
            {duration}
          </Text>
          <Text variant="secondary" tone="accent" style={styles.percent}>
            {percent}
          </Text>
        </>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  text: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flexShrink: 1 },
  doneName: { flexShrink: 1, textDecorationLine: 'line-through' },
  dates: { width: '29%' },
  duration: { width: '12%' },
  percent: { width: '7%', textAlign: 'right' },
});
