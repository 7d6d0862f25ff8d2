import { OFFICE_WEEK } from '../edits/project';
import type { SourceTask } from '../importing/source';
import { closeOf, createCalendar, openingOf, workCount, type CalendarSettings } from '../time/calendar';
import { durationMinutes } from '../time/duration';
import { clockMinutes, clockText, DAY, WEEKDAYS } from '../time/wall';

const WEEKS = [OFFICE_WEEK.workDays, [1, 2, 3, 4, 5, 6], WEEKDAYS, [0, 1, 2, 3, 4]];

/** How many tasks last, between their dates, as long as they say. */
function agreeing(settings: CalendarSettings, tasks: readonly SourceTask[]): number {
  const calendar = createCalendar(settings);
  return tasks.filter(({ start, end, duration }) => {
    if (!start || !end || !duration?.value) return false;
    const from = start.time === undefined ? openingOf(calendar, start.day) : start.day * DAY + start.time;
    const to = end.time === undefined ? closeOf(calendar, end.day) : end.day * DAY + end.time;
    const minutes = workCount(calendar, to) - workCount(calendar, from);
    return minutes === durationMinutes(calendar, duration.value, duration.unit, 'working');
  }).length;
}

/**
 * A table states no calendar. Its project gets the week under which most durations agree with their dates, and hours
 * that hold all its times. Where that leaves a choice, it gets the usual week.
 */
export function workingWeekOf(all: readonly SourceTask[], timeZone: string): CalendarSettings {
  const tasks = all.filter(({ duration }) => duration?.mode !== 'elapsed');
  const times = tasks.flatMap(({ start, end }) => [start?.time ?? [], end?.time ?? []].flat());
  const [first, last] = [Math.min(DAY, ...times), Math.max(0, ...times)];
  const [opens, closes] = [clockMinutes(OFFICE_WEEK.workStart), clockMinutes(OFFICE_WEEK.workEnd)];
  const hours = [[Math.min(first, opens), Math.max(last, closes)], ...(first < last ? [[first, last]] : [])];
  const candidates = hours.flatMap(([from, to]) =>
    WEEKS.map((workDays) => ({ timeZone, workDays, workStart: clockText(from!), workEnd: clockText(to!) })),
  );
  const scores = candidates.map((settings) => agreeing(settings, tasks));
  return candidates[scores.indexOf(Math.max(...scores))]!;
}
