import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Plan, Task } from '@/core/plan/plan';
import { slipOf } from '@/core/queries/agreed';
import { DAY } from '@/core/time/wall';
import { useFormats, useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { taskMessages } from '@/i18n/messages/tasks';
import { Box } from '@/platform/Box';
import { Text as PlainText } from '@/ui/Text';
import { notesPreview } from '@/components/shared/task/notes';
import { TaskChips } from './TaskChips';

export interface RowDisplay extends Pick<Plan, 'calendar' | 'agreedPlan'> {
  resourceNames: ReadonlyMap<string, string>;
  compact: boolean;
  showNotes: boolean;
  /** There is room for dates, duration and percent in columns of their own. */
  columns: boolean;
  draggable: boolean;
}

/** Dates longer than this, as two days with their times are, share no line with anything else. */
const LONGEST_SHORT_DATES = 24;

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
  const { elapsed } = useMessages(taskMessages);
  const formats = useFormats();
  const { compact, columns, calendar } = display;
  const done = task.status === 'complete';
  const late = overdue ? 'danger' : 'accent';
  // Elapsed days seldom fill working days, and their times would take a narrow row a second line.
  const skipsTimes = compact && !columns && task.durationMode === 'elapsed' && task.minutes >= DAY;
  const dates = skipsTimes ? formats.days(task) : formats.span(task, calendar);
  const length = formats.duration(task.durationValue, task.durationUnit);
  const duration = task.milestone ? t.milestone : task.durationMode === 'elapsed' ? elapsed(length) : length;
  const percent = formats.percent(task.percent);
  const facts = task.milestone ? duration : `${duration} · ${percent}`;
  const hasLongDates = dates.length > LONGEST_SHORT_DATES;
  const slip = slipOf(display, task);
  const lines = compact ? 1 : 2;
  // An expanded row has chips for them.
  const resources = compact && task.resourceIds.length > 0 && (
    <Text
      variant="secondary"
      tone="accent"
      numberOfLines={1}
      style={columns ? styles.resourceColumn : styles.resources}
    >
      {task.resourceIds
        .map((id) => display.resourceNames.get(id))
        .sort()
        .join(', ')}
    </Text>
  );
  return (
    <>
      <Box baseStyle={styles.text}>
        <Box baseStyle={styles.line}>
          <Text
            variant={done ? 'body' : 'strong'}
            tone={done ? 'accent' : 'plain'}
            numberOfLines={lines}
            style={done ? styles.doneName : styles.shrinking}
          >
            {task.name}
          </Text>
          {overdue && (
            <Text variant="tiny" tone="danger">
              {t.overdue}
            </Text>
          )}
          {slip !== 0 && (
            <Text variant="chip" tone={slip > 0 ? 'danger' : 'accent'} style={styles.slip}>
              {formats.slip(slip, calendar)}
            </Text>
          )}
        </Box>
        {!columns && hasLongDates && (
          <Text variant="secondary" tone={late}>
            {dates}
          </Text>
        )}
        {!columns && (
          <Box baseStyle={styles.facts}>
            <Text variant="secondary" tone={late} style={styles.shrinking}>
              {hasLongDates ? facts : `${dates} · ${facts}`}
            </Text>
            {resources}
          </Box>
        )}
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
          {resources}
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
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  shrinking: { flexShrink: 1 },
  doneName: { flexShrink: 1, textDecorationLine: 'line-through' },
  slip: { marginLeft: 'auto' },
  // They take a line of their own rather than shrink to a letter.
  resources: { flexGrow: 1, flexShrink: 1, flexBasis: 40, textAlign: 'right' },
  resourceColumn: { width: '14%' },
  dates: { width: '26%' },
  duration: { width: '12%' },
  percent: { width: '7%', textAlign: 'right' },
});
