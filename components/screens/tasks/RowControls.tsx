import { memo } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import { taskColour } from '@/core/model/colours';
import type { Task } from '@/core/plan/plan';
import { useFormats, useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { taskMessages } from '@/i18n/messages/tasks';
import { Box } from '@/platform/Box';
import { Icon } from '@/ui/Icon';
import { ReorderHandle, type Step } from '@/ui/Reorder';
import { ROUND_TARGET, TOUCH_TARGET, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { StatusMark } from '@/components/shared/task/StatusMark';

export interface RowActions {
  press(id: string, event: GestureResponderEvent): void;
  hold(id: string): void;
  offerProgress(id: string, event: GestureResponderEvent): void;
  toggleFlag(id: string): void;
  step(id: string, step: Step): void;
}

interface ControlProps {
  id: string;
  name: string;
  actions: RowActions;
}

/** Where the status mark stands, with and without a handle or a selection mark before it. */
export const markLeft = (isLed: boolean): number => (isLed ? TOUCH_TARGET : 6);

const Handle = memo(function Handle({ id, name, actions }: ControlProps) {
  return <ReorderHandle name={name} onStep={(step) => actions.step(id, step)} />;
});

/** Square, and beside the status mark, so that a selected task is not taken for a completed one. */
export function SelectionMark({ selected }: { selected: boolean }) {
  const { select } = useTheme();
  return <Icon name={selected ? 'checkBoxFill' : 'checkBoxEmpty'} size={26} colour={select[11]} />;
}

const Flag = memo(function Flag({ id, name, actions, flagged }: ControlProps & { flagged: boolean }) {
  const t = useMessages(taskMessages);
  const { danger, accent } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-label={t.flagNamed(name)}
      aria-checked={flagged}
      onPress={() => actions.toggleFlag(id)}
      style={styles.flag}
    >
      <Icon name={flagged ? 'flagFill' : 'flag'} size={22} colour={flagged ? danger[9] : accent[8]} />
    </Touchable>
  );
});

type ProgressProps = ControlProps & Pick<Task, 'status' | 'percent' | 'milestone'> & { colour: string; isLed: boolean };

const Progress = memo(function Progress({ id, name, actions, isLed, ...mark }: ProgressProps) {
  const t = useMessages(taskMessages);
  const fields = useMessages(fieldMessages);
  const formats = useFormats();
  return (
    <Touchable
      aria-label={t.progressOf(name, fields.statuses[mark.status], formats.percent(mark.percent))}
      onPress={(event) => actions.offerProgress(id, event)}
      style={isLed ? styles.ledMark : styles.mark}
    >
      <StatusMark {...mark} />
    </Touchable>
  );
});

interface Props {
  task: Task;
  actions: RowActions;
  draggable: boolean;
  /** Undefined outside selection mode. */
  selected: boolean | undefined;
}

/** The handle, the status mark and the flag. They lie over the row, since a button cannot hold buttons. */
export function RowControls({ task, actions, draggable, selected }: Props) {
  const own = { id: task.id, name: task.name, actions };
  return (
    <>
      {/* Hidden rather than unmounted, so that ending a selection mounts nothing. */}
      {draggable && (
        <Box baseStyle={selected === undefined ? styles.handle : styles.hidden}>
          <Handle {...own} />
        </Box>
      )}
      {selected !== undefined && (
        <Box baseStyle={styles.selection}>
          <SelectionMark selected={selected} />
        </Box>
      )}
      <Progress
        {...own}
        status={task.status}
        percent={task.percent}
        milestone={task.milestone}
        colour={taskColour(task)}
        isLed={draggable || selected !== undefined}
      />
      <Flag {...own} flagged={task.flagged} />
    </>
  );
}

const TARGET = { ...ROUND_TARGET, position: 'absolute', top: '50%', marginTop: -TOUCH_TARGET / 2 } as const;

const styles = StyleSheet.create({
  handle: { position: 'absolute', top: 0, bottom: 0, left: 0, flexDirection: 'row' },
  hidden: { display: 'none' },
  selection: { ...TARGET, left: 0 },
  mark: { ...TARGET, left: markLeft(false) },
  ledMark: { ...TARGET, left: markLeft(true) },
  flag: { ...TARGET, right: 0 },
});
