import type { Task } from '../plan/plan';
import { isWorkDay, nextWorkingMinute, type Calendar } from '../time/calendar';
import { DAY, dayOf, lastDayOf, type Day } from '../time/wall';
import { overlap, packLanes, type Interval } from './lanes';

/** A task's share of one day, in minutes after midnight. */
export interface DayPart extends Interval {
  task: Task;
  /** The task starts in this part. */
  first: boolean;
  /** The task ends in this part. */
  last: boolean;
}

/** A milestone at a close of 24:00 stands on the next day's midnight, and is shown there. */
export const occupies = (calendar: Calendar, task: Task, day: Day): boolean =>
  day >= dayOf(task.start) &&
  day <= lastDayOf(task) &&
  (task.durationMode === 'elapsed' || isWorkDay(calendar, day) || day === dayOf(task.start) || day === lastDayOf(task));

/** The first day from a given one that a task occupies or, if all have ended by then, the last one before it. */
export function nearestBusyDay(calendar: Calendar, tasks: readonly Task[], from: Day): Day {
  const nextWorkDay = dayOf(nextWorkingMinute(calendar, from * DAY));
  let [next, last] = [Infinity, -Infinity];
  for (const task of tasks) {
    const [start, end] = [dayOf(task.start), lastDayOf(task)];
    const resumes = task.durationMode === 'elapsed' ? from : Math.min(nextWorkDay, end);
    if (end >= from) next = Math.min(next, start >= from ? start : resumes);
    last = Math.max(last, end);
  }
  return next < Infinity ? next : last;
}

/** The day's parts, by start and then the longer first. A task in working time fills only working hours. */
export function partsOn(calendar: Calendar, tasks: readonly Task[], day: Day): DayPart[] {
  return tasks
    .filter((task) => occupies(calendar, task, day))
    .map((task) => {
      const [opens, closes] = task.durationMode === 'working' ? [calendar.opens, calendar.closes] : [0, DAY];
      const [first, last] = [dayOf(task.start) === day, lastDayOf(task) === day];
      const from = first ? task.start - day * DAY : opens;
      // Across a clock that goes back, a short task's end can read earlier than its start.
      return { task, first, last, from, to: Math.max(from, last ? task.end - day * DAY : closes) };
    })
    .sort((a, b) => a.from - b.from || b.to - a.to);
}

/** The day's stretches outside working time. */
export function timeOff(calendar: Calendar, day: Day): Interval[] {
  if (!isWorkDay(calendar, day)) return [{ from: 0, to: DAY }];
  return [
    { from: 0, to: calendar.opens },
    { from: calendar.closes, to: DAY },
  ].filter(({ from, to }) => from < to);
}

/** A part as it is drawn on the hour grid. `left` and `width` are shares of the grid's width. */
export interface Block extends DayPart {
  left: number;
  width: number;
}

/** The task neither starts nor ends on the day. */
export const passesThrough = (part: DayPart): boolean => !part.first && !part.last;

/**
 * Sets overlapping parts side by side, in at most so many lanes, each drawn at least `shortest` minutes long. Where
 * lanes run out, the task to `keep` comes first, and tasks that only pass through the day come last.
 */
export function layOutDay(
  parts: readonly DayPart[],
  { mostLanes, shortest, keep }: { mostLanes: number; shortest: number; keep?: string },
): { blocks: Block[]; hidden: DayPart[] } {
  const drawn = parts.map((part) => ({ ...part, to: Math.max(part.to, part.from + shortest) }));
  let { lanes, left: hidden } = packLanes(drawn, mostLanes);
  if (hidden.length) {
    const rank = (part: DayPart) => (part.task.id === keep ? 0 : passesThrough(part) ? 2 : 1);
    drawn.sort((a, b) => rank(a) - rank(b));
    ({ lanes, left: hidden } = packLanes(drawn, mostLanes));
  }

  // Parts that overlap, directly or through others, share the width.
  const placed = lanes.flatMap((lane, index) => lane.map((part) => ({ part, lane: index })));
  const groups: { to: number; lanes: number; members: typeof placed }[] = [];
  for (const member of placed.sort((a, b) => a.part.from - b.part.from)) {
    if (member.part.from >= (groups.at(-1)?.to ?? 0)) groups.push({ to: 0, lanes: 0, members: [] });
    const group = groups.at(-1)!;
    group.to = Math.max(group.to, member.part.to);
    group.lanes = Math.max(group.lanes, member.lane + 1);
    group.members.push(member);
  }
  const blocks = groups.flatMap((group) =>
    group.members.map(({ part, lane }) => {
      let end = lane + 1;
      while (end < group.lanes && !lanes[end]!.some((other) => overlap(part, other))) end++;
      return { ...part, left: lane / group.lanes, width: (end - lane) / group.lanes };
    }),
  );
  return { blocks, hidden };
}
