import { memo } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { taskColour } from '@/core/model/colours';
import type { Task } from '@/core/plan/plan';
import type { Calendar } from '@/core/time/calendar';
import { useFormats, useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { taskMessages } from '@/i18n/messages/tasks';
import { CheckMark } from '@/ui/Checkbox';
import { Icon } from '@/ui/Icon';
import { ReorderHandle, type Step } from '@/ui/Reorder';
import { Text } from '@/ui/Text';
import { TOUCH, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useIsSelected } from '../batch/selection';
import { notesPreview } from './notes';
import { StatusMark } from './StatusMark';
import { TaskChips } from './TaskChips';

export interface RowDisplay {
  calendar: Calendar;
  compact: boolean;
  showNotes: boolean;
  /** There is room for dates, duration and percent in columns of their own. */
  columns: boolean;
  draggable: boolean;
  selecting: boolean;
}

export interface RowActions {
  press(task: Task, event: GestureResponderEvent): void;
  hold(task: Task): void;
  offerProgress(task: Task, event: GestureResponderEvent): void;
  toggleFlag(task: Task): void;
  step(task: Task, step: Step): void;
}

interface Props {
  task: Task;
  overdue: boolean;
  display: RowDisplay;
  actions: RowActions;
}

function Summary({ task, overdue, display, selected }: Omit<Props, 'actions'> & { selected: boolean }) {
  const t = useMessages(fieldMessages);
  const formats = useFormats();
  const { compact, columns } = display;
  const done = task.status === 'complete';
  const quiet = selected ? 'select' : 'accent';
  const plain = selected ? 'select' : 'plain';
  const late = overdue && !selected ? 'danger' : quiet;
  const dates = formats.span(task, display.calendar);
  const duration = task.milestone ? t.milestone : formats.duration(task.durationValue, task.durationUnit);
  const percent = formats.percent(task.percent);
  const lines = compact ? 1 : 2;
  return (
    <>
      <View style={styles.words}>
        <View style={styles.nameLine}>
          <Text
            variant={done ? 'body' : 'strong'}
            tone={done ? quiet : plain}
            numberOfLines={lines}
            style={[styles.name, done && styles.struck]}
          >
            {task.name}
          </Text>
          {overdue && (
            <Text variant="tiny" tone={late}>
              {t.overdue}
            </Text>
          )}
        </View>
        {!columns && <Text variant="secondary" tone={late}>{`${dates} · ${duration} · ${percent}`}</Text>}
        {display.showNotes && task.notes !== '' && (
          <Text variant="secondary" tone={plain} numberOfLines={lines}>
            {notesPreview(task.notes)}
          </Text>
        )}
        {!compact && <TaskChips task={task} />}
      </View>
      {columns && (
        <>
          <Text variant="secondary" tone={late} style={styles.dates}>
            {dates}
          </Text>
          <Text variant="secondary" tone={quiet} style={styles.duration}>
            {duration}
          </Text>
          <Text variant="secondary" tone={quiet} style={styles.percent}>
            {percent}
          </Text>
        </>
      )}
    </>
  );
}

export const TaskRow = memo(function TaskRow({ task, overdue, display, actions }: Props) {
  const t = useMessages(taskMessages);
  const fields = useMessages(fieldMessages);
  const formats = useFormats();
  const theme = useTheme();
  const selected = useIsSelected(task.id);
  const { selecting, compact } = display;
  const { name, status, percent, flagged } = task;
  const lead = (display.draggable ? HANDLE_ROOM : 6) + TOUCH;
  return (
    <View testID={`task-row-${task.id}`} style={[styles.row, selected && styles.selected]}>
      <Touchable
        role={selecting ? 'checkbox' : 'button'}
        aria-checked={selecting ? selected : undefined}
        hue={selecting ? 'select' : 'accent'}
        step={selected ? 4 : undefined}
        delayLongPress={350}
        onPress={(event) => actions.press(task, event)}
        onLongPress={() => actions.hold(task)}
        style={[styles.main, !compact && styles.roomy, { paddingLeft: lead }]}
      >
        <Summary task={task} overdue={overdue} display={display} selected={selected} />
      </Touchable>
      <View style={[styles.controls, selecting && styles.passive]} aria-hidden={selecting}>
        {display.draggable &&
          (selecting ? (
            <View style={styles.target}>
              <CheckMark checked={selected} hue="select" />
            </View>
          ) : (
            <ReorderHandle name={name} onStep={(step) => actions.step(task, step)} />
          ))}
        <Touchable
          aria-label={t.progressOf(name, fields.statuses[status], formats.percent(percent))}
          disabled={selecting}
          onPress={(event) => actions.offerProgress(task, event)}
          style={[styles.target, display.draggable ? styles.afterHandle : styles.first]}
        >
          <StatusMark status={status} percent={percent} colour={taskColour(task)} milestone={task.milestone} />
        </Touchable>
        <Pressable
          role="checkbox"
          aria-label={t.flagNamed(name)}
          aria-checked={flagged}
          disabled={selecting}
          onPress={() => actions.toggleFlag(task)}
          style={[styles.target, styles.flag]}
        >
          <Icon name={flagged ? 'flagFill' : 'flag'} size={22} colour={flagged ? theme.danger[9] : theme.accent[7]} />
        </Pressable>
      </View>
    </View>
  );
});

const HANDLE_ROOM = TOUCH - 6;

const styles = StyleSheet.create({
  row: { paddingVertical: 1 },
  selected: { transform: [{ scale: 0.97 }] },
  main: {
    minHeight: TOUCH + 2,
    paddingVertical: 2,
    paddingRight: TOUCH,
    borderRadius: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  roomy: { paddingVertical: 8 },
  controls: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  passive: { pointerEvents: 'none' },
  target: { width: TOUCH, height: TOUCH, borderRadius: TOUCH / 2, alignItems: 'center', justifyContent: 'center' },
  afterHandle: { marginLeft: HANDLE_ROOM - TOUCH },
  first: { marginLeft: 6 },
  flag: { marginLeft: 'auto' },
  struck: { textDecorationLine: 'line-through' },
  words: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flexShrink: 1 },
  dates: { width: '24%' },
  duration: { width: '12%' },
  percent: { width: '7%', textAlign: 'right' },
});
