import type { Effect } from '../edits/plan-edit';
import { saveTask } from '../edits/save-task';
import { resolveTiming, type TimingPatch } from '../edits/timing';
import type { Plan, Task } from '../plan/plan';
import { endAtCount, startAtCount, workCount, type Calendar } from '../time/calendar';
import { exactDuration, isRealTime } from '../time/duration';
import { shiftedStart } from '../time/schedule';
import { dayOf, lastDayOf, type Wall } from '../time/wall';

export const STEP_MINUTES = 15;

/** Whether a block is dragged by its body or by its bottom edge. */
export type Grip = 'move' | 'resize';

/** A drag's distance in whole steps. A resize stops where one step of the task is left. */
export function snapDrag(task: Task, grip: Grip, minutes: number): number {
  const snapped = Math.round(minutes / STEP_MINUTES) * STEP_MINUTES;
  const least = grip === 'resize' ? Math.min(0, STEP_MINUTES - task.minutes) : -Infinity;
  return Math.max(snapped, least) || 0;
}

/** A close and the next opening are the same working time. A milestone stops at the one that it reaches first. */
function draggedStart(calendar: Calendar, task: Task, minutes: number): Wall {
  if (!task.milestone || task.durationMode === 'elapsed' || minutes === 0)
    return shiftedStart(calendar, task, minutes, task.durationMode);
  return (minutes > 0 ? endAtCount : startAtCount)(calendar, workCount(calendar, task.start) + minutes);
}

/** The edit for a drag by snapped minutes, which count in the task's own mode. */
export function dragPatch(calendar: Calendar, task: Task, grip: Grip, minutes: number): TimingPatch {
  const { durationUnit: unit, durationMode: mode } = task;
  if (grip === 'move') return { start: draggedStart(calendar, task, minutes) };
  // Elapsed days keep the wall clock, and may turn into hours, which do not.
  if (mode === 'elapsed' && !isRealTime(unit, mode)) return { end: task.end + minutes };
  return { duration: exactDuration(calendar, () => task.minutes + minutes, unit, mode) };
}

/** The task as a drag would leave it, whether it would then start or end on another day, and what else would move. */
export function dragResult(
  plan: Plan,
  task: Task,
  grip: Grip,
  minutes: number,
): { after: Task; changesDay: boolean; effect: Partial<Effect> } {
  const patch = dragPatch(plan.calendar, task, grip, minutes);
  const timing = resolveTiming(plan.calendar, task, patch);
  const outcome = saveTask(plan, task.id, patch);
  if (!outcome.ok) return { after: task, changesDay: false, effect: {} };
  const after = { ...task, ...(timing.ok && timing.placed), ...outcome.spanOf(task.id) };
  const changesDay = dayOf(after.start) !== dayOf(task.start) || lastDayOf(after) !== lastDayOf(task);
  return { after, changesDay, effect: outcome };
}
