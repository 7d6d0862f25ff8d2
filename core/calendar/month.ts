import type { Task } from '../plan/plan';
import type { Calendar } from '../time/calendar';
import { dayOf, lastDayOf, type Day } from '../time/wall';
import { occupies } from './day';
import { packLanes, type Interval } from './lanes';
import { monthStart, weekStart } from './periods';

/** A task in a week of the month. It stretches over columns 0 to 7, and is `lines` high from its `line`. */
export interface Pill extends Interval {
  task: Task;
  line: number;
  lines: number;
  /** It shows the task's start time. */
  timed: boolean;
}

export interface Week {
  /** For each day: its number of tasks, and how many of them have no pill. */
  cells: { day: Day; count: number; more: number }[];
  pills: Pill[];
}

/** How much a day's cell holds, in lines of text. */
export interface CellCapacity {
  lines: number;
  /** How many lines a pill with a start time takes. */
  timedLines: number;
  /** How many lines a count of further tasks takes: one, unless it stands elsewhere. */
  countLines?: 0 | 1;
}

const linesBesideCount = ({ lines, countLines = 1 }: CellCapacity) => lines - countLines;

const COLUMNS = [0, 1, 2, 3, 4, 5, 6];

export const daysOfWeek = (first: Day): Day[] => COLUMNS.map((column) => first + column);

/** The first day of each week that the month touches. */
export function weeksOf(month: Day, firstWeekday: number): Day[] {
  const first = weekStart(monthStart(month), firstWeekday);
  return Array.from({ length: Math.ceil((monthStart(month, 1) - first) / 7) }, (_, week) => first + 7 * week);
}

export const touches = (task: Task, days: Interval): boolean =>
  dayOf(task.start) < days.to && lastDayOf(task) >= days.from;

/** The tasks that touch a stretch of days, by start and then the longer first. */
export const tasksWithin = (tasks: readonly Task[], days: Interval): Task[] =>
  tasks.filter((task) => touches(task, days)).sort((a, b) => a.start - b.start || b.end - a.end);

/** A pill a day for each task, those that start on the day first. The tasks come in order of start. */
export function timeWeek(calendar: Calendar, tasks: readonly Task[], first: Day, capacity: CellCapacity): Week {
  const pills: Pill[] = [];
  const ofWeek = tasks.filter((task) => touches(task, { from: first, to: first + 7 }));
  const cells = daysOfWeek(first).map((day, column) => {
    const own = ofWeek.filter((task) => occupies(calendar, task, day));
    const starting = own.filter((task) => dayOf(task.start) === day);
    const wanted = own.length + starting.length * (capacity.timedLines - 1);
    const free = wanted > capacity.lines ? linesBesideCount(capacity) : capacity.lines;
    let [line, shown] = [0, 0];
    for (const task of [...starting, ...own.slice(0, own.length - starting.length)]) {
      const timed = shown < starting.length;
      const lines = timed ? capacity.timedLines : 1;
      if (line + lines > free) break;
      pills.push({ task, from: column, to: column + 1, line, lines, timed });
      line += lines;
      shown++;
    }
    return { day, count: own.length, more: own.length - shown };
  });
  return { cells, pills };
}

/** One bar for each task, across its days of the week. */
export function ganttWeek(tasks: readonly Task[], first: Day, capacity: CellCapacity): Week {
  const bars = tasks
    .map((task) => ({
      task,
      from: Math.max(0, dayOf(task.start) - first),
      to: Math.min(7, lastDayOf(task) + 1 - first),
    }))
    .filter(({ from, to }) => from < to);
  let packed = packLanes(bars, capacity.lines);
  if (packed.left.length) packed = packLanes(bars, linesBesideCount(capacity));
  const countIn = (some: readonly Interval[], column: number) =>
    some.filter(({ from, to }) => from <= column && column < to).length;
  return {
    cells: daysOfWeek(first).map((day, column) => ({
      day,
      count: countIn(bars, column),
      more: countIn(packed.left, column),
    })),
    pills: packed.lanes.flatMap((lane, line) => lane.map((bar) => ({ ...bar, line, lines: 1, timed: false }))),
  };
}
