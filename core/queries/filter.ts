import type { Plan, Task } from '../plan/plan';
import type { Wall } from '../time/wall';
import type { Filter, ViewPrefs } from './prefs';
import { foldText, mentions } from './search';

/** Stands for "no phase" or "no resource" in a filter. No record has this id. */
export const UNASSIGNED = '';

export const isOverdue = (task: Task, now: Wall): boolean => task.status !== 'complete' && task.end < now;

/** The filter less the phases and resources that were deleted, which could otherwise hide everything unseen. */
export function liveFilter(plan: Pick<Plan, 'phases' | 'resources'>, filter: Filter): Filter {
  const among = (records: readonly { id: string }[]) => (id: string) =>
    id === UNASSIGNED || records.some((record) => record.id === id);
  return {
    ...filter,
    phaseIds: filter.phaseIds.filter(among(plan.phases)),
    resourceIds: filter.resourceIds.filter(among(plan.resources)),
  };
}

/** How many choices the filter holds. */
export const filterSize = ({ flagged, milestone, overdue, statuses, phaseIds, resourceIds }: Filter): number =>
  Number(flagged !== null) +
  Number(milestone !== null) +
  Number(overdue) +
  statuses.length +
  phaseIds.length +
  resourceIds.length;

export type TaskQuery = Pick<ViewPrefs, 'filter' | 'showCompleted' | 'searchText'>;

/** The tasks that pass, in manual order: any choice within a facet, every facet, and the search. */
export function filterTasks(
  plan: Pick<Plan, 'tasks' | 'phases' | 'resources'>,
  query: TaskQuery,
  now: Wall,
): readonly Task[] {
  const filter = liveFilter(plan, query.filter);
  const { flagged, milestone, overdue, statuses, phaseIds, resourceIds } = filter;
  const needle = foldText(query.searchText);
  const hideCompleted = !query.showCompleted && !statuses.includes('complete');
  if (!needle && !hideCompleted && filterSize(filter) === 0) return plan.tasks;
  const hasResource = (task: Task) =>
    task.resourceIds.length
      ? task.resourceIds.some((id) => resourceIds.includes(id))
      : resourceIds.includes(UNASSIGNED);
  return plan.tasks.filter(
    (task) =>
      !(hideCompleted && task.status === 'complete') &&
      (flagged === null || task.flagged === flagged) &&
      (milestone === null || task.milestone === milestone) &&
      (!overdue || isOverdue(task, now)) &&
      (!statuses.length || statuses.includes(task.status)) &&
      (!phaseIds.length || phaseIds.includes(task.phaseId ?? UNASSIGNED)) &&
      (!resourceIds.length || hasResource(task)) &&
      (!needle || mentions(task, needle)),
  );
}
