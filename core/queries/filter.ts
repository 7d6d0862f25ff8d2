import type { Plan, Task } from '../plan/plan';
import { isCritical } from '../plan/slack';
import type { Calendar } from '../time/calendar';
import { dayOf, lastDayOf, weekdayOf, type Day, type Wall } from '../time/wall';
import { hasSlipped } from './agreed';
import { DATE_CHOICES, SWITCHES, type Filter, type ViewPrefs } from './prefs';
import { mentions, searchWords } from './search';

/** Stands for "no phase" or "no resource" in a filter. No record has this id. */
export const UNASSIGNED = '';

export const isOverdue = (task: Task, now: Wall): boolean => task.status !== 'complete' && task.end < now;

const overlaps = (task: Task, first: Day, days: number) => dayOf(task.start) < first + days && lastDayOf(task) >= first;

/** A week starts on Monday, or on Sunday or Saturday where that is the project's first working day after its weekend. */
function weekStart({ workDays }: Calendar, day: Day): Day {
  const followsWeekend = (weekday: number) => workDays.includes(weekday) && !workDays.includes((weekday + 6) % 7);
  const firstWeekday = [1, 0, 6].find(followsWeekend) ?? 1;
  return day - ((weekdayOf(day) - firstWeekday + 7) % 7);
}

function dateTest({ calendar }: Plan, filter: Filter, now: Wall): ((task: Task) => boolean) | undefined {
  if (!hasDates(filter)) return undefined;
  const today = dayOf(now);
  const week = weekStart(calendar, today);
  return (task) =>
    (filter.overdue && isOverdue(task, now)) ||
    (filter.thisWeek && overlaps(task, week, 7)) ||
    (filter.nextTwoWeeks && overlaps(task, today, 14));
}

/** Whether what passes the filter depends on the time. */
export const hasDates = (filter: Filter): boolean => DATE_CHOICES.some((choice) => filter[choice]);

/** The filter less whatever it names that has been deleted, which could otherwise hide everything unseen. */
export function liveFilter(plan: Pick<Plan, 'phases' | 'resources' | 'agreedPlan'>, filter: Filter): Filter {
  const among = (records: readonly { id: string }[]) => (id: string) =>
    id === UNASSIGNED || records.some((record) => record.id === id);
  return {
    ...filter,
    slipped: filter.slipped && plan.agreedPlan !== undefined,
    phaseIds: filter.phaseIds.filter(among(plan.phases)),
    resourceIds: filter.resourceIds.filter(among(plan.resources)),
  };
}

/** How many choices the filter holds. */
export const filterSize = (filter: Filter): number =>
  Number(filter.flagged !== null) +
  Number(filter.milestone !== null) +
  SWITCHES.filter((choice) => filter[choice]).length +
  filter.statuses.length +
  filter.phaseIds.length +
  filter.resourceIds.length;

export type TaskQuery = Pick<ViewPrefs, 'filter' | 'showCompleted' | 'searchText'>;

/** Filtering for completed tasks overrides hiding them. */
export const hidesCompleted = ({ showCompleted, filter }: Omit<TaskQuery, 'searchText'>): boolean =>
  !showCompleted && !filter.statuses.includes('complete');

/** The tasks that pass, in manual order: any choice within a facet, every facet, and the search. */
export function filterTasks(plan: Plan, query: TaskQuery, now: Wall): readonly Task[] {
  const filter = liveFilter(plan, query.filter);
  const { flagged, milestone, critical, slipped, statuses, phaseIds, resourceIds } = filter;
  const words = searchWords(query.searchText);
  const hideCompleted = hidesCompleted(query);
  if (!words.length && !hideCompleted && filterSize(filter) === 0) return plan.tasks;
  const fitsDates = dateTest(plan, filter, now);
  const hasResource = (task: Task) =>
    task.resourceIds.length
      ? task.resourceIds.some((id) => resourceIds.includes(id))
      : resourceIds.includes(UNASSIGNED);
  return plan.tasks.filter(
    (task) =>
      !(hideCompleted && task.status === 'complete') &&
      (flagged === null || task.flagged === flagged) &&
      (milestone === null || task.milestone === milestone) &&
      (!fitsDates || fitsDates(task)) &&
      (!critical || isCritical(plan, task)) &&
      (!slipped || hasSlipped(plan, task)) &&
      (!statuses.length || statuses.includes(task.status)) &&
      (!phaseIds.length || phaseIds.includes(task.phaseId ?? UNASSIGNED)) &&
      (!resourceIds.length || hasResource(task)) &&
      (!words.length || mentions(task, words)),
  );
}
