import type { Task } from '../plan/plan';
import { specialDayAt, type Calendar } from '../time/calendar';
import type { SpecialRange } from '../time/special-days';
import { dayOf, lastDayOf, type Day } from '../time/wall';
import { occupies } from './day';
import type { Interval } from './lanes';
import { monthStart, weekStart } from './periods';

/** Some of a task's days in a week of the month, as columns from 0 to 7. */
export interface Run extends Interval {
  task: Task;
  /** It shows the task's start time. */
  timed: boolean;
}

/** A run, or a piece of one, that has found room. It is `lines` high from its `line`. */
export interface Pill extends Run {
  line: number;
  lines: number;
}

export interface Week {
  /** For each day: its number of tasks, and how many of them have no pill. */
  cells: { day: Day; count: number; more: number }[];
  /** Their names take the first line of their columns. */
  specials: (Interval & { special: SpecialRange })[];
  pills: Pill[];
}

/** How much a day's cell holds. */
export interface CellCapacity {
  /** Of text. */
  lines: number;
  /** A narrow cell holds few pills, and needs a line for its count and another for a short pill's time. */
  narrow: boolean;
}

const MOST_PILLS_WHEN_NARROW = 3;
/** A narrow pill has its time beside its name from this many days. */
const DAYS_FOR_ONE_LINE = 3;
/** A column's lines are the bits of one number. */
const MOST_LINES = 30;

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

/** The special days within some days, one piece for each range, counted from the first of those days. */
export function specialsWithin(calendar: Calendar, days: Interval): Week['specials'] {
  const { firstDays, specials } = calendar;
  return specials.flatMap((special, index) => {
    const [from, to] = [Math.max(firstDays[index]!, days.from), Math.min(firstDays[index + 1] ?? Infinity, days.to)];
    return special && from < to ? { special, from: from - days.from, to: to - days.from } : [];
  });
}

/** The days on which each task is worked, those that start first. With `joined`, days in a row make one run. */
export function timeRuns(calendar: Calendar, tasks: readonly Task[], first: Day, joined: boolean): Run[] {
  const runs: Run[] = [];
  for (const task of tasks) {
    if (!touches(task, { from: first, to: first + 7 })) continue;
    for (const column of COLUMNS) {
      if (!occupies(calendar, task, first + column)) continue;
      const last = runs.at(-1);
      if (joined && last?.task === task && last.to === column) last.to++;
      else runs.push({ task, from: column, to: column + 1, timed: dayOf(task.start) === first + column });
    }
  }
  return [...runs.filter((run) => run.timed), ...runs.filter((run) => !run.timed)];
}

/** One run for each task, from its first day to its last. */
export const ganttRuns = (tasks: readonly Task[], first: Day): Run[] =>
  tasks
    .map((task) => ({
      task,
      from: Math.max(0, dayOf(task.start) - first),
      to: Math.min(7, lastDayOf(task) + 1 - first),
      timed: false,
    }))
    .filter(({ from, to }) => from < to);

const bitsOf = (line: number, lines: number) => ((1 << lines) - 1) << line;

/** The first of so many free lines in a row, or −1. */
function freeLine(used: number, lines: number, room: number): number {
  for (let line = 0; line + lines <= room; line++) if (!(used & bitsOf(line, lines))) return line;
  return -1;
}

/**
 * Gives each run in turn the first free lines, in pieces round the days that are full. `counted` columns keep
 * their last line.
 */
function pack(calendar: Calendar, runs: readonly Run[], first: Day, capacity: CellCapacity, counted: boolean[]) {
  const room = Math.min(capacity.lines, MOST_LINES);
  const cells = daysOfWeek(first).map((day) => ({ day, count: 0, more: 0 }));
  const taken = cells.map(
    ({ day }, column) => (specialDayAt(calendar, day) ? 1 : 0) | (counted[column] ? 1 << (room - 1) : 0),
  );
  const usedIn = (column: number) => {
    const { count, more } = cells[column]!;
    return capacity.narrow && count - more >= MOST_PILLS_WHEN_NARROW ? ~0 : taken[column]!;
  };
  const pills: Pill[] = [];

  /** Takes as many of a run's columns as have a free line in common, and at least one. Gives the column after them. */
  function place(run: Run, from: number): number {
    let [used, to] = [usedIn(from), from + 1];
    while (to < run.to && freeLine(used | usedIn(to), 1, room) >= 0) used |= usedIn(to++);
    const timed = run.timed && from === run.from;
    const isShort = capacity.narrow && to - from < DAYS_FOR_ONE_LINE;
    // Without room for its time, a short pill shows its name alone.
    const lines = isShort && timed && freeLine(used, 2, room) >= 0 ? 2 : 1;
    const line = freeLine(used, lines, room);
    if (line >= 0) pills.push({ task: run.task, from, to, timed: timed && (!isShort || lines > 1), line, lines });
    for (let column = from; column < to; column++) {
      cells[column]!.count++;
      if (line >= 0) taken[column]! |= bitsOf(line, lines);
      else cells[column]!.more++;
    }
    return to;
  }

  for (const run of runs) for (let from = run.from; from < run.to;) from = place(run, from);
  return { cells, pills };
}

export function layOutWeek(calendar: Calendar, runs: readonly Run[], first: Day, capacity: CellCapacity): Week {
  const specials = specialsWithin(calendar, { from: first, to: first + 7 });
  // A count takes a line, which may push out a pill that lies in other columns too.
  for (let counted = COLUMNS.map(() => false); ;) {
    const { cells, pills } = pack(calendar, runs, first, capacity, counted);
    const needed = cells.map(({ more }, column) => counted[column]! || (capacity.narrow && more > 0));
    if (needed.every((need, column) => need === counted[column])) return { cells, specials, pills };
    counted = needed;
  }
}
