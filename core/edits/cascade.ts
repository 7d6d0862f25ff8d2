import { childIds } from '../plan/family';
import { findTask, type Plan, type Task } from '../plan/plan';
import type { Calendar } from '../time/calendar';
import { minutesBetween, type DurationMode } from '../time/duration';
import { isWithinYears, shiftedStart, spanOf } from '../time/schedule';
import type { Wall } from '../time/wall';
import type { Draft } from './draft';

/** The move of a task that its children follow. */
export interface Lead {
  id: string;
  from: Wall;
  to: Wall;
  mode: DurationMode;
}

/** Whether the task would still lie within the supported years at another start. */
export function fitsAt(calendar: Calendar, task: Task, start: Wall): boolean {
  const { durationValue, durationUnit, durationMode, milestone } = task;
  return isWithinYears(spanOf(calendar, { start, durationValue, durationUnit, durationMode, milestone }));
}

/**
 * Moves the descendants of the leads, each by as much as its own parent moved: in working time where both are in
 * working mode, otherwise on the wall clock. A task that `stays` does not follow, and passes nothing on.
 * Gives the number of tasks moved, or null if one would leave the supported years.
 */
export function cascade(
  plan: Plan,
  draft: Draft,
  leads: readonly Lead[],
  stays: (task: Task) => boolean = () => false,
): number | null {
  const { calendar } = plan;
  const waiting = [...leads];
  let moved = 0;
  for (let lead = waiting.pop(); lead; lead = waiting.pop()) {
    for (const id of childIds(plan, lead.id)) {
      const child = findTask(plan, id)!;
      if (stays(child)) continue;
      const countedIn = lead.mode === 'working' ? child.durationMode : 'elapsed';
      const start = shiftedStart(calendar, child, minutesBetween(calendar, lead.from, lead.to, countedIn), countedIn);
      if (start === child.start) continue;
      if (!fitsAt(calendar, child, start)) return null;
      draft.update('tasks', id, { start });
      waiting.push({ id, from: child.start, to: start, mode: child.durationMode });
      moved++;
    }
  }
  return moved;
}
