import type { Edge, Facts, LinkFields, Status, TaskFields } from '../model/records';
import { endAtCount, startAtCount, workCount, type Calendar } from '../time/calendar';
import { durationMinutes, type DurationMode, type DurationUnit } from '../time/duration';
import { minutesOf, spanFrom, spanOf, startForEnd, type Length, type Span } from '../time/schedule';
import { FIRST_WALL, LAST_WALL, type Wall } from '../time/wall';
import { existingWall } from '../time/zone';
import { NO_WAITS, type Wait } from './outline';

/** Where one task stands, given where those stand that it depends on. */

export type Placement = Pick<
  TaskFields,
  'start' | 'parentId' | 'follows' | 'gapValue' | 'gapUnit' | 'gapMode' | 'atClose'
>;

/** A span with the working-time counts of its edges, in which most of a schedule is worked out. */
export interface Position extends Span {
  readonly startCount: number;
  readonly endCount: number;
}

export const positionOf = (calendar: Calendar, { start, end, minutes }: Span): Position => ({
  start,
  end,
  minutes,
  startCount: workCount(calendar, start),
  endCount: workCount(calendar, end),
});

export const sameSpan = (a: Span, b: Span): boolean => a.start === b.start && a.end === b.end;

export const sourceEdge = ({ kind }: LinkFields): Edge => (kind === 'FS' || kind === 'FF' ? 'end' : 'start');
export const targetEdge = ({ kind }: LinkFields): Edge => (kind === 'FS' || kind === 'SS' ? 'start' : 'end');

/** A gap or a lag in minutes. An elapsed one counts on the wall clock, whatever its unit. */
export const distanceMinutes = (calendar: Calendar, value: number, unit: DurationUnit, mode: DurationMode): number =>
  value === 0 ? 0 : durationMinutes(calendar, value, unit, mode);

/** Done work is history: a completed task stands at its actual start, whatever its links and the calendar say. */
export const isFixed = (record: TaskFields, status: Status): boolean =>
  status === 'complete' && record.actualStart !== null;

export const fixedAt = (calendar: Calendar, start: Wall, length: Length): Position =>
  positionOf(calendar, spanFrom(calendar, start, length));

/** Where a task's deleted parent stood. */
export function deletedParentPosition(facts: Facts, calendar: Calendar, { parentId }: Placement): Position | undefined {
  const parent = parentId === null ? undefined : facts.tasks.get(parentId);
  return parent?.deleted && parent.lastStart !== null ? fixedAt(calendar, parent.lastStart, parent) : undefined;
}

/** Whether a task is placed by counting working time alone, as most are. */
export const isCounted = (task: Length, minutes: number): boolean => minutes > 0 && task.durationMode === 'working';

function countAfter(calendar: Calendar, from: Position, edge: Edge, minutes: number, mode: DurationMode): number {
  if (mode === 'working') return (edge === 'end' ? from.endCount : from.startCount) + minutes;
  return workCount(calendar, existingWall(calendar.zone, clamp(from[edge] + minutes)));
}

function wallAfter(
  calendar: Calendar,
  from: Position,
  edge: Edge,
  minutes: number,
  mode: DurationMode,
  close: boolean,
) {
  if (mode === 'elapsed') return clamp(from[edge] + minutes);
  return clamp((close ? endAtCount : startAtCount)(calendar, countAfter(calendar, from, edge, minutes, mode)));
}

const YEARS = LAST_WALL - FIRST_WALL;
/** Keeps what absurd gaps give within the dates that zones can be asked about. */
const clamp = (wall: Wall): Wall => Math.min(Math.max(wall, FIRST_WALL - YEARS), LAST_WALL + YEARS);

function countedPosition(calendar: Calendar, task: Length, count: number, minutes: number): Position {
  const start = startAtCount(calendar, count);
  const end = startAtCount(calendar, count + minutes - 1) + 1;
  const { zone } = calendar;
  if (start >= FIRST_WALL && end <= LAST_WALL && zone.isSteadyAt(start) && zone.isSteadyAt(end)) {
    return { start, end, minutes, startCount: count, endCount: count + minutes };
  }
  return positionAt(calendar, start, task);
}

function positionAt(calendar: Calendar, start: Wall, length: Length): Position {
  const { durationValue, durationUnit, durationMode, milestone } = length;
  return positionOf(calendar, spanOf(calendar, { start, durationValue, durationUnit, durationMode, milestone }));
}

/**
 * A task stands at its gap from the parent, or else at its own start, and its waits only push it later.
 * `positions` has those of the tasks that it waits for.
 */
export function locate(
  calendar: Calendar,
  task: Placement & Length,
  parent: Position | undefined,
  waits: readonly Wait[] = NO_WAITS,
  positions: readonly Position[] = [],
): Position {
  const minutes = minutesOf(calendar, task);
  const { gapValue, gapMode } = task;
  const follows = task.follows ?? 'start';
  const anchor = gapValue === null ? undefined : parent;
  const gap = anchor ? distanceMinutes(calendar, gapValue!, task.gapUnit, gapMode) : 0;

  if (isCounted(task, minutes)) {
    let count = anchor
      ? countAfter(calendar, anchor, follows, gap, gapMode)
      : workCount(calendar, existingWall(calendar.zone, task.start));
    for (let index = 0; index < waits.length; index++) {
      const { source, link } = waits[index]!;
      const lag = distanceMinutes(calendar, link.lagValue, link.lagUnit, link.lagMode);
      const bound = countAfter(calendar, positions[source]!, sourceEdge(link), lag, link.lagMode);
      const earliest = targetEdge(link) === 'end' ? bound - minutes : bound;
      if (earliest > count) count = earliest;
    }
    return countedPosition(calendar, task, count, minutes);
  }

  let start = anchor ? wallAfter(calendar, anchor, follows, gap, gapMode, task.milestone && task.atClose) : task.start;
  // The close before a parent that ends at a weekend is the same working time, but not "after" it.
  if (anchor && follows === 'end' && gap === 0) start = Math.max(start, anchor.end);
  for (let index = 0; index < waits.length; index++) {
    const { source, link } = waits[index]!;
    const [from, edge] = [positions[source]!, sourceEdge(link)];
    const lag = distanceMinutes(calendar, link.lagValue, link.lagUnit, link.lagMode);
    const bound = lag === 0 ? from[edge] : wallAfter(calendar, from, edge, lag, link.lagMode, edge === 'end');
    start = Math.max(start, targetEdge(link) === 'end' && minutes > 0 ? startForEnd(calendar, task, bound) : bound);
  }
  return positionAt(calendar, start, task);
}
