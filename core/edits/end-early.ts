import { findTask, type Plan, type Task } from '../plan/plan';
import { closeOf, endAtCount, workCount } from '../time/calendar';
import { lastDayOf, type Day } from '../time/wall';
import type { Outcome } from './draft';
import { PlanEdit, type Effect } from './plan-edit';
import { writeTiming, type TimingPatch } from './timing';

/** The tasks that an edit has completed, although they are planned to go on after today. */
export function completedEarly(before: Plan, after: Plan, today: Day): Task[] {
  const wasOpen = (task: Task) => (findTask(before, task.id)?.status ?? 'complete') !== 'complete';
  return after.tasks.filter((task) => task.status === 'complete' && lastDayOf(task) > today && wasOpen(task));
}

/** A task that has begun gets shorter. One that was not due to begin yet keeps its length, and moves. */
function endingOn({ calendar }: Plan, task: Task, day: Day): TimingPatch {
  const close = closeOf(calendar, day);
  const end = task.durationMode === 'working' ? endAtCount(calendar, workCount(calendar, close)) : close;
  if (task.milestone) return { start: end };
  return task.start < end ? { end } : { end, duration: { value: task.durationValue, unit: task.durationUnit } };
}

/** Ends tasks with the day's work, which pulls forward what follows them. Other completed tasks stay. */
export function endTasksOn(plan: Plan, ids: readonly string[], day: Day): Outcome<Effect> {
  const edit = new PlanEdit(plan);
  for (const id of ids) {
    const task = findTask(plan, id);
    const refusal = task && writeTiming(edit, task, endingOn(plan, task, day));
    if (refusal) return refusal;
  }
  return edit.finish('end', { leaveCompleted: true });
}
