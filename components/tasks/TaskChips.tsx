import { StyleSheet, View } from 'react-native';
import { STATUS_COLOURS } from '@/core/model/colours';
import { findTask, type Task } from '@/core/plan/plan';
import { useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { Chip } from '@/ui/Chip';
import { useProjectState } from '../project/context';

/** The detail of an expanded row: a hold, phase, resources, to-dos and parent. */
export function TaskChips({ task }: { task: Task }) {
  const t = useMessages(fieldMessages);
  const facts = useProjectState((state) => state.plan.facts.resources);
  const phase = useProjectState((state) =>
    task.phaseId === null ? undefined : state.plan.facts.phases.get(task.phaseId)?.name,
  );
  const parent = useProjectState((state) => findTask(state.plan, task.parentId)?.name);
  const { status, todos, resourceIds } = task;
  const onHold = status === 'onHold';
  if (!onHold && !phase && !parent && !todos.length && !resourceIds.length) return null;
  return (
    <View style={styles.chips}>
      {onHold && <Chip colour={STATUS_COLOURS.onHold} label={t.statuses.onHold} />}
      {phase && <Chip icon="layers" label={phase} />}
      {resourceIds.map((id) => (
        <Chip key={id} label={facts.get(id)?.name ?? ''} colour={facts.get(id)?.colour} />
      ))}
      {todos.length > 0 && (
        <Chip icon="checklist" label={`${todos.filter((todo) => todo.done).length}/${todos.length}`} />
      )}
      {parent && <Chip icon="subdirectoryArrowRight" label={parent} />}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 5, paddingTop: 4 } });
