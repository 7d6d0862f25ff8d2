import { resolveTiming, type TimingPatch } from '../edits/timing';
import type { Task } from '../plan/plan';
import type { Calendar } from '../time/calendar';
import { exactDuration, isRealTime } from '../time/duration';
import { shiftedStart } from '../time/schedule';
import { dayOf, lastDayOf } from '../time/wall';

export const STEP_MINUTES = 15;

/** Whether a block is dragged by its body or by its bottom edge. */
export type Grip = 'move' | 'resize';

/** A drag's distance in whole steps. A resize stops where one step of the task is left. */
export function snapDrag(task: Task, grip: Grip, minutes: number): number {
  const snapped = Math.round(minutes / STEP_MINUTES) * STEP_MINUTES;
  const least = grip === 'resize' ? Math.min(0, STEP_MINUTES - task.minutes) : -Infinity;
  return Math.max(snapped, least) || 0;
}

/** The edit for a drag by snapped minutes, which count in the task's own mode. */
export function dragPatch(calendar: Calendar, task: Task, grip: Grip, minutes: number): TimingPatch {
  const { durationUnit: unit, durationMode: mode } = task;
  if (grip === 'move') return { start: shiftedStart(calendar, task, minutes, mode) };
  // Elapsed days keep the wall clock, and may turn into hours, which do not.
  if (mode === 'elapsed' && !isRealTime(unit, mode)) return { end: task.end + minutes };
  return { duration: exactDuration(calendar, () => task.minutes + minutes, unit, mode) };
}

/** The task as a drag would leave it, and whether it would then start or end on another day. */
export function dragResult(
  calendar: Calendar,
  task: Task,
  grip: Grip,
  minutes: number,
): { after: Task; changesDay: boolean } {
  const timing = resolveTiming(calendar, task, dragPatch(calendar, task, grip, minutes));
  const after = timing.ok ? { ...task, ...timing.placed } : task;
  return { after, changesDay: dayOf(after.start) !== dayOf(task.start) || lastDayOf(after) !== lastDayOf(task) };
}
