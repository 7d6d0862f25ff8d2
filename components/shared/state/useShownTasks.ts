import { useMemo } from 'react';
import type { Plan, Task } from '@/core/plan/plan';
import { filterTasks, hasDates, type TaskQuery } from '@/core/queries/filter';
import { groupByPhase, groupByStatus, type TaskGroup } from '@/core/queries/groups';
import { sortTasks } from '@/core/queries/sort';
import { wallAt } from '@/core/time/zone';
import { useFormats } from '@/i18n';
import type { Tab } from './navigation';
import { usePlan, usePref, useProjectState } from './project';
import { useNow } from './useNow';

/** For a handler, which needs the answer once. */
export const tasksShownNow = (plan: Plan, query: TaskQuery): readonly Task[] =>
  filterTasks(plan, query, wallAt(plan.calendar.zone, Date.now()));

/** The tasks that pass the shared filter and, unless `searched` is false, the search. In manual order. */
export function useFilteredTasks({ searched = true } = {}): readonly Task[] {
  const plan = usePlan();
  const searchText = useProjectState((state) => (searched ? state.prefs.searchText : ''));
  const filter = usePref('filter');
  const showCompleted = usePref('showCompleted');
  const clock = useNow();
  const now = hasDates(filter) ? clock : 0;
  return useMemo(
    () => filterTasks(plan, { filter, showCompleted, searchText }, now),
    [plan, filter, showCompleted, searchText, now],
  );
}

/** The rows of the Task List and the Gantt chart: filtered, searched and sorted. */
export function useShownTasks(): readonly Task[] {
  const tasks = useFilteredTasks();
  const sortKey = usePref('sortKey');
  const { locale } = useFormats();
  return useMemo(() => sortTasks(tasks, sortKey, locale), [tasks, sortKey, locale]);
}

/** The groups that a view puts these tasks in. Undefined while it does not group. */
export function useShownGroups(tasks: readonly Task[], tab: Tab): readonly TaskGroup[] | undefined {
  const plan = usePlan();
  const byPhase = usePref('groupByPhase');
  const byStatus = usePref('groupByStatus') && tab === 'tasks';
  return useMemo(
    () => (byPhase ? groupByPhase(plan, tasks) : byStatus ? groupByStatus(tasks) : undefined),
    [plan, tasks, byPhase, byStatus],
  );
}
