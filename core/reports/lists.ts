import type { Task } from '../plan/plan';
import { dayOf, lastDayOf } from '../time/wall';
import { markup, type Html } from './html';
import { daysText, DIAMOND, entry, sheet, statusText, tickBox, typed, type Material } from './parts';

const nameCell = (task: Task) => markup`<div class="name">${task.milestone && DIAMOND}${typed(task.name)}</div>`;

export function tasksAndNotes(material: Material): Html {
  const { tasks, words, formats } = material;
  const when = (day: number, time: string) =>
    markup`<div class="when">${formats.dateWithYear(day)} <small>${time}</small></div>`;
  const row = (task: Task) =>
    markup`${[
      nameCell(task),
      when(dayOf(task.start), formats.time(task.start)),
      when(lastDayOf(task), formats.endTime(task)),
    ]}<div class="length">${
      task.milestone ? words.milestone : formats.duration(task.durationValue, task.durationUnit)
    }</div><div class="state">${statusText(task, material)}</div>`;
  return sheet(
    markup`<div class="name">${words.task}</div><div class="when">${words.start}</div><div class="when">${words.end}</div><div class="length">${words.duration}</div><div class="state">${words.status}</div>`,
    tasks.map((task) => entry(task, row(task), material)),
  );
}

export function todoList(material: Material): Html {
  const { tasks, words, formats } = material;
  const row = (task: Task) =>
    markup`${tickBox(task.status === 'complete')}${nameCell(task)}<div class="days">${daysText(
      { first: dayOf(task.start), last: lastDayOf(task) },
      formats,
    )}</div><div class="state">${statusText(task, material)}</div>`;
  return sheet(
    markup`<div class="name">${words.task}</div><div class="days">${words.start} – ${words.end}</div><div class="state">${words.status}</div>`,
    tasks.map((task) => entry(task, row(task), material)),
  );
}
