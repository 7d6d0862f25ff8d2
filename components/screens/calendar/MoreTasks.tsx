import { StyleSheet } from 'react-native';
import { taskColour } from '@/core/model/colours';
import type { Task } from '@/core/plan/plan';
import { matchingNames } from '@/core/queries/search';
import { useMessages } from '@/i18n';
import { calendarMessages } from '@/i18n/messages/calendar';
import { Button } from '@/ui/Button';
import { Picker } from '@/ui/Picker';
import { useOpenEditor } from '@/components/shared/editor/useOpenEditor';
import { usePresent } from '@/components/shared/state/project';
import { useTaskDisplay } from './useTaskDisplay';

/** Counts the tasks of a day that found no lane, and lists them. */
export function MoreTasks({ tasks }: { tasks: readonly Task[] }) {
  const title = useMessages(calendarMessages).more(tasks.length);
  const present = usePresent();
  const openEditor = useOpenEditor();
  const display = useTaskDisplay();
  function list() {
    const options = tasks.map((task) => ({
      id: task.id,
      name: task.name,
      detail: display.when(task),
      colour: taskColour(task),
    }));
    present(
      <Picker title={title} search={(text) => matchingNames(options, text)} chosenIds={[]} onPick={openEditor} />,
    );
  }
  return <Button icon="listAlt" label={title} onPress={list} style={styles.button} />;
}

const styles = StyleSheet.create({ button: { flexShrink: 0, alignSelf: 'center', marginVertical: 4 } });
