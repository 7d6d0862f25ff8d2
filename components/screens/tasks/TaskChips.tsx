import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { STATUS_COLOURS } from '@/core/model/colours';
import { findTask, type Task } from '@/core/plan/plan';
import { useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { Box } from '@/platform/Box';
import { Chip } from '@/ui/Chip';
import { useProjectState } from '@/components/shared/state/project';

type Props = Pick<Task, 'phaseId' | 'parentId' | 'resourceIds' | 'todos'> & { onHold: boolean };

/** The detail of an expanded row: a hold, phase, resources, to-dos and parent. */
export const TaskChips = memo(function TaskChips({ onHold, phaseId, parentId, resourceIds, todos }: Props) {
  const t = useMessages(fieldMessages);
  const [resources, phase, parent] = useProjectState(
    useShallow(
      ({ plan }) =>
        [plan.facts.resources, plan.facts.phases.get(phaseId ?? '')?.name, findTask(plan, parentId)?.name] as const,
    ),
  );
  if (!onHold && !phase && !parent && !todos.length && !resourceIds.length) return null;
  return (
    <Box baseStyle={styles.chips}>
      {onHold && <Chip colour={STATUS_COLOURS.onHold} label={t.statuses.onHold} />}
      {phase && <Chip icon="layers" label={phase} />}
      {resourceIds.map((id, index) => (
        // By place, so that a recycled row keeps its chips.
        <Chip key={index} label={resources.get(id)?.name ?? ''} colour={resources.get(id)?.colour} />
      ))}
      {todos.length > 0 && (
        <Chip icon="checklist" label={`${todos.filter((todo) => todo.done).length}/${todos.length}`} />
      )}
      {parent && <Chip icon="subdirectoryArrowRight" label={parent} />}
    </Box>
  );
});

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 5, paddingTop: 4 } });
