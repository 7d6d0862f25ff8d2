import { useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';
import { moveTask } from '@/core/edits/move-task';
import type { Task } from '@/core/plan/plan';
import { useMessages } from '@/i18n';
import { taskMessages } from '@/i18n/messages/tasks';
import { haptics } from '@/platform/haptics';
import { modifiersOf } from '@/platform/keys';
import { anchorOf } from '@/ui/Menu';
import { gapForStep } from '@/ui/Reorder';
import { isSelecting, selectRangeTo, toggleSelected } from '../batch/selection';
import { TaskEditor } from '../editor/TaskEditor';
import { usePresent, useProject } from '../project/context';
import { useApply } from '../project/useApply';
import { ProgressMenu } from './ProgressMenu';
import { gapsAround, isHeader, type ListRow } from './rows';
import type { RowActions } from './TaskRow';
import { useTaskCommands } from './useTaskCommands';

/** What rows do. The result keeps its identity, so that an edit renders only its own row again. */
export function useRowActions(
  rows: readonly ListRow[],
  onAdded: (id: string) => void,
): RowActions & { move(index: number, gap: number): void } {
  const t = useMessages(taskMessages);
  const project = useProject();
  const present = usePresent();
  const apply = useApply();
  const commands = useTaskCommands();

  const move = useLatestCallback((index: number, gap: number) => {
    const task = rows[index] as Task;
    const neighbour = rows[gap > index ? gap - 1 : gap] as Task;
    apply(moveTask(project.plan, task.id, gap > index ? 'after' : 'before', neighbour.id), t.moved(task.name));
  });
  const step: RowActions['step'] = useLatestCallback((task, direction) => {
    const index = rows.findIndex((row) => (row as Task).id === task.id);
    const gaps = gapsAround(rows, index);
    const gap = gaps && gapForStep(direction, index, gaps);
    if (gap !== null) move(index, gap);
  });
  const selectRange = (task: Task) =>
    selectRangeTo(
      task.id,
      rows.filter((row): row is Task => !isHeader(row)),
    );
  const press: RowActions['press'] = useLatestCallback((task, event) => {
    const { shift, mod } = modifiersOf(event);
    if (shift) selectRange(task);
    else if (mod || isSelecting()) toggleSelected(task.id);
    else present(<TaskEditor taskId={task.id} onAdded={onAdded} />);
  });
  const hold: RowActions['hold'] = useLatestCallback((task) =>
    isSelecting() ? selectRange(task) : toggleSelected(task.id),
  );
  const toggleFlag: RowActions['toggleFlag'] = useLatestCallback((task) => {
    haptics.select();
    commands.update(task.id, { flagged: !task.flagged }, { quiet: true });
  });

  return useMemo(
    () => ({
      move,
      step,
      press,
      hold,
      toggleFlag,
      offerProgress: (task, event) => present(<ProgressMenu anchor={anchorOf(event)} task={task} />),
    }),
    [move, step, press, hold, toggleFlag, present],
  );
}
