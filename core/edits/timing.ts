import { refuse, type Refusal } from '../model/problems';
import type { Task } from '../plan/plan';
import type { Calendar } from '../time/calendar';
import { durationBetween, type Duration, type DurationMode, type DurationUnit } from '../time/duration';
import { isWithinYears, snapStart, spanOf, startForEnd, type Span, type Timing } from '../time/schedule';
import { FIRST_WALL, LAST_WALL, type Wall } from '../time/wall';
import { existingWall } from '../time/zone';
import type { PlanEdit } from './plan-edit';

/** At most two of start, end and duration: the third follows. */
export interface TimingPatch {
  start?: Wall;
  end?: Wall;
  duration?: Duration;
  /** The unit for a duration that is measured up to `end`, in place of the task's own. */
  measuredIn?: DurationUnit;
  durationMode?: DurationMode;
  milestone?: boolean;
}

export type Placed = Timing & Span;

export const changesTiming = ({ start, end, duration, durationMode, milestone }: TimingPatch): boolean =>
  (start ?? end ?? duration ?? durationMode ?? milestone) !== undefined;

/** What is wrong with the values themselves, whichever task they are for. */
export function timingRefusal({ start, end, duration }: TimingPatch): Refusal | undefined {
  if (start !== undefined && end !== undefined && duration) return refuse('duration', 'threeTimes');
  if (start !== undefined && !(start >= FIRST_WALL && start < LAST_WALL)) return refuse('start', 'outsideYears');
  if (end !== undefined && !(end >= FIRST_WALL && end <= LAST_WALL)) return refuse('end', 'outsideYears');
  if (duration && Number.isNaN(duration.value)) return refuse('duration', 'notANumber');
  if (duration && duration.value < 0) return refuse('duration', 'negativeDuration');
  return undefined;
}

/** The duration of a task that stops being a milestone, unless it is given one. */
export const AFTER_MILESTONE = { durationValue: 1, durationUnit: 'day' } as const;

function durationAfter(current: Timing, milestone: boolean, given?: Duration): Duration {
  if (milestone) return { value: 0, unit: current.durationUnit };
  if (given) return given;
  const { durationValue, durationUnit } = current.milestone ? AFTER_MILESTONE : current;
  return { value: durationValue, unit: durationUnit };
}

/**
 * Solves the triangle of start, end and duration from the task as it is shown. A start alone keeps the duration; an
 * end or a duration alone keeps the start. A milestone takes neither of those two.
 */
export function resolveTiming(
  calendar: Calendar,
  current: Timing,
  patch: TimingPatch,
): { ok: true; placed: Placed } | Refusal {
  const milestone = patch.milestone ?? current.milestone;
  const refusal = timingRefusal(milestone ? { start: patch.start } : patch);
  if (refusal) return refusal;
  const { value, unit } = durationAfter(current, milestone, patch.duration);
  const timing: Timing = {
    start: patch.start ?? current.start,
    durationValue: value,
    durationUnit: unit,
    durationMode: patch.durationMode ?? current.durationMode,
    milestone,
  };

  if (patch.end !== undefined && !milestone) {
    const end = existingWall(calendar.zone, patch.end);
    if (patch.duration) {
      timing.start = startForEnd(calendar, timing, end);
    } else {
      const start = snapStart(calendar, timing.start, timing);
      if (end < start) return refuse('end', 'endBeforeStart');
      const measured = durationBetween(calendar, start, end, patch.measuredIn ?? unit, timing.durationMode);
      timing.durationValue = measured.value;
      timing.durationUnit = measured.unit;
    }
  }

  const span = spanOf(calendar, timing);
  if (!isWithinYears(span)) return refuse(patch.duration ? 'duration' : 'start', 'outsideYears');
  return { ok: true, placed: { ...timing, ...span } };
}

/** Writes the length that a patch gives a task, and asks for its start or end. */
export function writeTiming(edit: PlanEdit, task: Task, patch: TimingPatch): Refusal | undefined {
  if (!changesTiming(patch)) return undefined;
  // Links have a say in the start, so the duration up to an end is measured once the task has been placed.
  const endGivesLength = patch.end !== undefined && !patch.duration;
  const refusal = endGivesLength && !(patch.milestone ?? task.milestone) ? timingRefusal(patch) : undefined;
  const timing =
    refusal ?? resolveTiming(edit.plan!.calendar, task, endGivesLength ? { ...patch, end: undefined } : patch);
  if (!timing.ok) return timing;
  const { durationValue, durationUnit, durationMode, milestone, start } = timing.placed;
  edit.update('tasks', task.id, { durationValue, durationUnit, milestone, durationMode });
  const endGivesStart = patch.end !== undefined && !endGivesLength && !milestone;
  if (patch.start !== undefined || endGivesStart) edit.wish(task.id, { start: patch.start ?? start });
  if (endGivesLength && !milestone) edit.wish(task.id, { end: patch.end, measuredIn: patch.measuredIn });
  if (durationMode !== task.durationMode) edit.hold(task);
  return undefined;
}
