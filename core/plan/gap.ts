import type { Edge } from '../model/records';
import { isAtClose, type Calendar } from '../time/calendar';
import { exactDuration, minutesBetween, unitMinutes, type DurationMode, type DurationUnit } from '../time/duration';
import { snapStart, storableStart, type Length } from '../time/schedule';
import { minuteOfDay, type Wall } from '../time/wall';
import { locate, type Placement, type Position } from './position';

/** How a child stands to its parent. */
export interface Gap {
  readonly follows: Edge;
  readonly value: number;
  readonly unit: DurationUnit;
  readonly mode: DurationMode;
}

/** A record's placement, without its other fields. */
export const placementOf = ({
  start,
  parentId,
  follows,
  gapValue,
  gapUnit,
  gapMode,
  atClose,
}: Placement): Placement => ({
  start,
  parentId,
  follows,
  gapValue,
  gapUnit,
  gapMode,
  atClose,
});

/** A placement without a gap: that of a task without a parent, or of a link that has yet to be measured. */
export const placementAt = (start: Wall, parentId: string | null = null, follows: Edge | null = null): Placement => ({
  start: storableStart(start),
  parentId,
  follows,
  gapValue: null,
  gapUnit: 'day',
  gapMode: 'working',
  atClose: false,
});

/** A child that starts at or after its parent's end follows the end, and any other follows the start. */
export const edgeFor = (start: Wall, parent: Position): Edge => (start >= parent.end ? 'end' : 'start');

/** Whether a milestone stands at the close once its gap is set. `former` is what it did, if it keeps parent and edge. */
export const atCloseAfter = (follows: Edge | null, gapValue: number, former?: boolean): boolean =>
  gapValue === 0 || former === undefined ? follows === 'end' : former;

/** The placement that puts a child at a start. It keeps the edge that the child follows, if it has one. */
export function measureGap(calendar: Calendar, task: Placement & Length, parent: Position, wanted: Wall): Placement {
  const start = snapStart(calendar, wanted, task);
  const follows = task.follows ?? edgeFor(start, parent);
  // In the middle of a day either would do, and the end of something is more often meant.
  const atClose = isAtClose(calendar, start) || (follows === 'end' && minuteOfDay(start) !== calendar.opens);
  const measuredIn = (gapMode: DurationMode): Placement => {
    const minutes = minutesBetween(calendar, parent[follows], start, gapMode);
    const isShort = minutes !== 0 && Math.abs(minutes) < unitMinutes(calendar, 'day', gapMode);
    const preferred = isShort ? 'hour' : task.gapUnit === 'week' ? 'week' : 'day';
    const { value, unit } = exactDuration(calendar, () => minutes, preferred, gapMode);
    return {
      start: storableStart(wanted),
      parentId: task.parentId,
      follows,
      gapValue: value,
      gapUnit: unit,
      gapMode,
      atClose: task.milestone && atClose,
    };
  };
  const placement = measuredIn(task.durationMode);
  // Working time cannot say "at the close before a parent that ends at the weekend".
  const misses = task.milestone && locate(calendar, { ...task, ...placement }, parent).start !== start;
  return misses ? measuredIn('elapsed') : placement;
}
