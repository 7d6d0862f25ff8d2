import { useEffect } from 'react';
import { useShortcut } from '@/platform/keys';
import { UNCOVERED } from '@/ui/Overlay';
import { useProject } from '../project/context';
import { tasksShownNow } from '../project/useShownTasks';
import type { Tab } from '../shell/navigation';
import { endSelection, selectMore, useIsSelecting, useSelection } from './selection';

/** Whether the open view is in selection mode. A selection lasts while the user stays in the list or the chart. */
export function useSelectionMode(tab: Tab): boolean {
  const project = useProject();
  const hasRows = tab === 'tasks' || tab === 'gantt';
  useEffect(() => (hasRows ? endSelection : undefined), [hasRows]);
  // Once a batch is undone, its exceptions no longer hold.
  useEffect(
    () =>
      project.state.subscribe(
        (now, before) =>
          now.redoable.length > before.redoable.length && useSelection.setState({ exceptions: undefined }),
      ),
    [project],
  );
  const selectAllShown = () => {
    const { plan, prefs } = project.state.getState();
    selectMore(tasksShownNow(plan, prefs).map((task) => task.id));
  };
  useShortcut('mod+a', selectAllShown, { when: () => hasRows && UNCOVERED.when() });
  return useIsSelecting() && hasRows;
}
