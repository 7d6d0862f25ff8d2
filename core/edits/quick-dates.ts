import type { Task } from '../plan/plan';
import { closeOf, nextOpening, openingOf, type Calendar } from '../time/calendar';
import { DAY, dayOf, lastDayOf, minuteOfDay, WEEK, type Day } from '../time/wall';
import type { TimingPatch } from './timing';

export interface QuickDates {
  edge: 'start' | 'end';
  choices: { day: Day; patch: TimingPatch; isCurrent: boolean }[];
}

function workDaysFrom(calendar: Calendar, first: Day, count: number): Day[] {
  const days: Day[] = [];
  for (let from = first; days.length < count; from = days.at(-1)! + 1) {
    days.push(dayOf(nextOpening(calendar, from * DAY)));
  }
  return days;
}

/**
 * The coming working days, as answers to what a meeting asks of work that is due: when it starts or, once it has
 * begun, when it ends. Undefined for a task that is complete or more than a week ahead.
 */
export function quickDates(calendar: Calendar, task: Task, today: Day, count: number): QuickDates | undefined {
  if (task.status === 'complete' || task.start >= today * DAY + WEEK) return undefined;
  if (task.status === 'notStarted' || task.milestone) {
    const startOn = (day: Day) => (task.milestone ? day * DAY + minuteOfDay(task.start) : openingOf(calendar, day));
    const choice = (day: Day) => ({ day, patch: { start: startOn(day) }, isCurrent: day === dayOf(task.start) });
    return { edge: 'start', choices: workDaysFrom(calendar, today, count).map(choice) };
  }
  const choice = (day: Day) => ({ day, patch: { end: closeOf(calendar, day) }, isCurrent: day === lastDayOf(task) });
  return { edge: 'end', choices: workDaysFrom(calendar, Math.max(today, dayOf(task.start)), count).map(choice) };
}
