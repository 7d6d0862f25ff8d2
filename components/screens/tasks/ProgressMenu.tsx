import { StyleSheet, View } from 'react-native';
import { quickDates } from '@/core/edits/quick-dates';
import type { TaskPatch } from '@/core/edits/save-task';
import { STATUS_COLOURS } from '@/core/model/colours';
import { STATUSES } from '@/core/model/records';
import type { Task } from '@/core/plan/plan';
import { allDone } from '@/core/plan/progress';
import { dayOf } from '@/core/time/wall';
import { useFormats, useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { taskMessages } from '@/i18n/messages/tasks';
import { haptics } from '@/platform/haptics';
import { Choices } from '@/ui/Chip/Choices';
import { Menu, MenuGroup, MenuItem, type Anchor } from '@/ui/Menu';
import { useOverlay } from '@/ui/Overlay';
import { Text } from '@/ui/Text';
import { useProject } from '@/components/shared/state/project';
import { useNow } from '@/components/shared/state/useNow';
import { useTaskCommands } from '@/components/shared/task/useTaskCommands';

const PERCENTS = [0, 10, 20, 25, 30, 40, 50, 60, 70, 75, 80, 90];
const QUICK_DAYS = 8;

interface Props {
  anchor: Anchor;
  task: Task;
  onAddAfter(): void;
}

function DateChoices({ task, onPick }: { task: Task; onPick(patch: TaskPatch): void }) {
  const t = useMessages(taskMessages);
  const formats = useFormats();
  const dates = quickDates(useProject().plan.calendar, task, dayOf(useNow()), QUICK_DAYS);
  if (!dates) return null;
  const title = dates.edge === 'start' ? t.startsOn : t.endsOn;
  return (
    <MenuGroup title={title}>
      <View style={styles.pills}>
        <Choices
          columns={4}
          label={title}
          options={dates.choices.map((value) => ({ value, label: formats.weekdayAndDay(value.day) }))}
          value={dates.choices.find(({ isCurrent }) => isCurrent)}
          onChange={(choice) => onPick(choice.isCurrent ? {} : choice.patch)}
        />
      </View>
    </MenuGroup>
  );
}

/** Status, percent or a date in two taps, from a row, and the way to add a task after it. */
export function ProgressMenu({ anchor, task, onAddAfter }: Props) {
  const t = useMessages(fieldMessages);
  const tasks = useMessages(taskMessages);
  const formats = useFormats();
  const { close } = useOverlay();
  const commands = useTaskCommands();
  const update = (patch: TaskPatch) => {
    haptics[patch.status === 'complete' ? 'complete' : 'select']();
    close();
    commands.update(task.id, patch);
  };
  return (
    <Menu anchor={anchor} label={task.name} role="dialog" width={290}>
      <View role="menu" aria-label={t.status}>
        {STATUSES.map((status) => (
          <MenuItem
            key={status}
            label={t.statuses[status]}
            colour={STATUS_COLOURS[status]}
            chosen={status === task.status}
            disabled={allDone(task.todos)}
            onPress={() => update({ status })}
          />
        ))}
      </View>
      <MenuGroup title={t.percent}>
        <View style={styles.pills}>
          {task.percentSource === 'todos' ? (
            <Text variant="secondary" style={styles.locked}>
              {tasks.followsTodos}
            </Text>
          ) : (
            <Choices
              columns={4}
              label={t.percent}
              options={PERCENTS.map((value) => ({ value, label: formats.percent(value) }))}
              value={task.percent}
              onChange={(percent) => update({ percent })}
            />
          )}
        </View>
      </MenuGroup>
      <DateChoices task={task} onPick={update} />
      <View role="menu" aria-label={task.name}>
        <MenuItem icon="playlistAdd" label={tasks.addAfter} onPress={onAddAfter} />
      </View>
    </Menu>
  );
}

const styles = StyleSheet.create({
  pills: { paddingHorizontal: 5 },
  locked: { paddingHorizontal: 7, paddingBottom: 8 },
});
