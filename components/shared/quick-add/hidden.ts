import { planAfter } from '@/core/edits/preview';
import type { Change } from '@/core/model/changes';
import type { Plan } from '@/core/plan/plan';
import { filterSize } from '@/core/queries/filter';
import type { ViewPrefs } from '@/core/queries/prefs';
import { tasksShownNow } from '@/components/shared/state/useShownTasks';

/** Whether the filter or the search will hide a task that some changes add. */
export function wouldBeHidden(plan: Plan, prefs: ViewPrefs, changes: readonly Change[], id: string): boolean {
  if (filterSize(prefs.filter) === 0 && !prefs.searchText) return false;
  return !tasksShownNow(planAfter(plan, changes), prefs).some((task) => task.id === id);
}
