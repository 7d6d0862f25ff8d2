import { NO_FILTER, type Filter } from '@/core/queries/prefs';
import { openProject } from '@/components/shared/state/navigation';
import { useProject } from '@/components/shared/state/project';

/** Opens the Task List at exactly the tasks that pass a filter, so completed ones are shown if they may be among them. */
export function useOpenTasks(): (filter: Partial<Filter>) => void {
  const project = useProject();
  return (filter) => {
    const mayBeComplete = filter.flagged || filter.slipped || filter.nextTwoWeeks;
    project.setPrefs({
      filter: { ...NO_FILTER, ...filter },
      searchText: '',
      ...(mayBeComplete && { showCompleted: true }),
    });
    openProject(project.id, 'tasks');
  };
}
