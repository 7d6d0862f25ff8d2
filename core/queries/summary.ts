import type { Status } from '../model/records';
import type { Task } from '../plan/plan';
import { sharePercent } from '../plan/progress';
import type { Calendar } from '../time/calendar';
import { unitMinutes } from '../time/duration';
import type { Wall } from '../time/wall';
import { isOverdue } from './filter';

export interface TimeSpan {
  start: Wall;
  end: Wall;
}

/** From the first start to the last end; null without tasks. */
export function timeSpanOf(tasks: readonly TimeSpan[]): TimeSpan | null {
  if (tasks.length === 0) return null;
  const extent = { start: Infinity, end: -Infinity };
  for (const { start, end } of tasks) {
    if (start < extent.start) extent.start = start;
    if (end > extent.end) extent.end = end;
  }
  return extent;
}

/** Weighted by each task's own duration, so milestones count only where there is nothing else. */
export function overallPercent(tasks: readonly Task[]): number {
  let done = 0;
  let total = 0;
  for (const { percent, minutes } of tasks) {
    done += percent * minutes;
    total += 100 * minutes;
  }
  if (total > 0) return sharePercent(done, total);
  return sharePercent(tasks.filter((task) => task.status === 'complete').length, tasks.length);
}

export interface Summary {
  extent: TimeSpan | null;
  percent: number;
  byStatus: Record<Status, number>;
  overdue: number;
  flagged: number;
  /** The earliest that is not complete. */
  nextMilestone: Task | null;
  /** The sum of the tasks' durations, each in days of its own mode. */
  taskDays: number;
  taskMinutes: number;
}

/** The dashboard's figures. */
export function summarise(tasks: readonly Task[], calendar: Calendar, now: Wall): Summary {
  const summary: Summary = {
    extent: timeSpanOf(tasks),
    percent: overallPercent(tasks),
    byStatus: { notStarted: 0, inProgress: 0, onHold: 0, complete: 0 },
    overdue: 0,
    flagged: 0,
    nextMilestone: null,
    taskDays: 0,
    taskMinutes: 0,
  };
  for (const task of tasks) {
    summary.byStatus[task.status]++;
    summary.taskMinutes += task.minutes;
    summary.taskDays += task.minutes / unitMinutes(calendar, 'day', task.durationMode);
    if (isOverdue(task, now)) summary.overdue++;
    if (task.flagged) summary.flagged++;
    const isOpenMilestone = task.milestone && task.status !== 'complete';
    if (isOpenMilestone && task.start < (summary.nextMilestone?.start ?? Infinity)) summary.nextMilestone = task;
  }
  return summary;
}
