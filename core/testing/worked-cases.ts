import { createCalendar } from '../time/calendar';
import { projectWall, readIso } from '../time/iso';
import { instantsOf, spanOf } from '../time/schedule';
import cases from './schedule-cases.json';

export { cases };

/** A worked case's start and end, in the form of its `expected`. */
export function scheduleCase({ project, task }) {
  const calendar = createCalendar(project);
  const timing = { milestone: false, ...task, start: projectWall(calendar.zone, readIso(task.start)) };
  const { start, end } = instantsOf(calendar, { ...timing, ...spanOf(calendar, timing) });
  const iso = (instant) => new Date(instant * 60_000).toISOString();
  return { start: iso(start), end: iso(end) };
}
