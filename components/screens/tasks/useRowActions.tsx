import { useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';
import { moveTask } from '@/core/edits/move-task';
import { findTask } from '@/core/plan/plan';
import { useMessages } from '@/i18n';
import { taskMessages } from '@/i18n/messages/tasks';
import { haptics } from '@/platform/haptics';
import { modifiersOf } from '@/platform/keys';
import { anchorOf } from '@/ui/Menu';
import { gapForStep } from '@/ui/Reorder';
import { isSelecting, selectRangeTo, toggleSelected } from '@/components/shared/batch/selection';
import { TaskEditor } from '@/components/shared/editor/TaskEditor';
import { useAddAfter } from '@/components/shared/quick-add/AddAfter';
import { usePresent, useProject } from '@/components/shared/state/project';
import { useApply } from '@/components/shared/state/useApply';
import { useTaskCommands } from '@/components/shared/task/useTaskCommands';
import { ProgressMenu } from './ProgressMenu';
import type { RowActions } from './RowControls';
import { gapsAround, isHeader, rowKey, type ListRow } from './rows';

/** The handlers of a row's controls. The result keeps its identity, so that an edit renders only its own row again. */
export function useRowActions(
  rows: readonly ListRow[],
  onAdded: (id: string) => void,
): RowActions & { move(index: number, gap: number): void } {
  const t = useMessages(taskMessages);
  const project = useProject();
  const present = usePresent();
  const apply = useApply();
  const addAfter = useAddAfter();
  const commands = useTaskCommands();
  const selectRange = (id: string) =>
    selectRangeTo(
      id,
      rows.flatMap((row) => (isHeader(row) ? [] : [row])),
    );

  const move = useLatestCallback((index: number, gap: number) => {
    const taskAt = (at: number) => rows[at] && findTask(project.plan, rowKey(rows[at]));
    const [task, neighbour] = [taskAt(index), taskAt(gap > index ? gap - 1 : gap)];
    // Another device may have changed the rows during the drag.
    if (!task || !neighbour) return;
    apply(moveTask(project.plan, task.id, gap > index ? 'after' : 'before', neighbour.id), t.moved(task.name));
  });
  const step: RowActions['step'] = useLatestCallback((id, direction) => {
    const index = rows.findIndex((row) => rowKey(row) === id);
    const gaps = gapsAround(rows, index);
    const gap = gaps && gapForStep(direction, index, gaps);
    if (gap !== null) move(index, gap);
  });
  const press: RowActions['press'] = useLatestCallback((id, event) => {
    const { shift, mod } = modifiersOf(event);
    if (shift) selectRange(id);
    else if (mod || isSelecting()) toggleSelected(id);
    else present(<TaskEditor taskId={id} onAdded={onAdded} />);
  });
  const hold: RowActions['hold'] = useLatestCallback((id) => (isSelecting() ? selectRange(id) : toggleSelected(id)));
  const offerProgress: RowActions['offerProgress'] = useLatestCallback((id, event) => {
    const task = findTask(project.plan, id);
    if (task) present(<ProgressMenu anchor={anchorOf(event)} task={task} onAddAfter={() => addAfter(id, onAdded)} />);
  });
  const toggleFlag: RowActions['toggleFlag'] = useLatestCallback((id) => {
    haptics.select();
    commands.update(id, { flagged: !findTask(project.plan, id)?.flagged }, { quiet: true });
  });

  return useMemo(
    () => ({ move, step, press, hold, offerProgress, toggleFlag }),
    [move, step, press, hold, offerProgress, toggleFlag],
  );
}
