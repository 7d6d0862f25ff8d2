import type { Task } from '../plan/plan';
import { dayOf, lastDayOf } from '../time/wall';
import { markup, type Html } from './html';
import {
  daysText,
  DIAMOND,
  entries,
  withRepeatedHead,
  statusText,
  tickBox,
  nameWithAssignment,
  type ReportData,
} from './parts';

const nameCell = (task: Task, data: ReportData) =>
  markup`<div class="name">${task.milestone && DIAMOND}${nameWithAssignment(task, data)}</div>`;

export function tasksAndNotes(data: ReportData): Html {
  const { tasks, texts, formats } = data;
  const when = (day: number, time: string) =>
    markup`<div class="when">${formats.dateWithYear(day)} <small>${time}</small></div>`;
  const row = (task: Task) =>
    markup`${[
      nameCell(task, data),
      when(dayOf(task.start), formats.time(task.start)),
      when(lastDayOf(task), formats.markedEndTime(task, data.plan.calendar)),
    ]}<div class="length">${
      task.milestone ? texts.milestone : formats.duration(task.durationValue, task.durationUnit)
    }</div><div class="state">${statusText(task, data)}</div>`;
  return withRepeatedHead(
    markup`<div class="name">${texts.task}</div><div class="when">${texts.start}</div><div class="when">${texts.end}</div><div class="length">${texts.duration}</div><div class="state">${texts.status}</div>`,
    entries(tasks, row, data),
  );
}

export function todoList(data: ReportData): Html {
  const { tasks, texts, formats } = data;
  const row = (task: Task) =>
    markup`${tickBox(task.status === 'complete')}${nameCell(task, data)}<div class="days">${daysText(
      { first: dayOf(task.start), last: lastDayOf(task) },
      formats,
    )}</div><div class="state">${statusText(task, data)}</div>`;
  return withRepeatedHead(
    markup`<div class="name">${texts.task}</div><div class="days">${texts.start} – ${texts.end}</div><div class="state">${texts.status}</div>`,
    entries(tasks, row, data),
  );
}
