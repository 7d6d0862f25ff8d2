import { useEffect } from 'react';
import { useShortcut } from '@/platform/keys';
import { UNLESS_COVERED } from '@/ui/Overlay';
import { useProject } from '@/components/shared/state/project';
import { useOnUndo } from '@/components/shared/state/useApply';
import { tasksShownNow } from '@/components/shared/state/useShownTasks';
import type { Tab } from '@/components/shared/state/navigation';
import { endSelection, selectMore, useIsSelecting, useSelection } from './selection';

/** Whether the open view is in selection mode. A selection lasts while the user stays in the list or the chart. */
export function useSelectionMode(tab: Tab): boolean {
  const project = useProject();
  const hasRows = tab === 'tasks' || tab === 'gantt';
  useEffect(() => (hasRows ? endSelection : undefined), [hasRows]);
  // Once a batch is undone, its exceptions no longer hold.
  useOnUndo(() => useSelection.setState({ exceptions: undefined }));
  const selectAllShown = () => {
    const { plan, prefs } = project.state.getState();
    selectMore(tasksShownNow(plan, prefs).map((task) => task.id));
  };
  useShortcut('mod+a', selectAllShown, { when: () => hasRows && UNLESS_COVERED.when() });
  return useIsSelecting() && hasRows;
}
