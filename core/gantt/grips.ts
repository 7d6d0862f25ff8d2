import type { TimingPatch } from '../edits/timing';
import type { Task } from '../plan/plan';
import { endAtCount, isAtClose, startAtCount, workCount, type Calendar } from '../time/calendar';
import { DAY, HOUR, type Wall } from '../time/wall';
import type { PixelSpan } from './layout';

/** The three handles of the highlighted bar. A milestone has no length, so each of its grips moves it. */
export const GRIPS = ['start', 'move', 'end'] as const;
export type Grip = (typeof GRIPS)[number];

export const GRIP_SIZE = 44;
const LEAST_OUTSET = 10;
/** Half the width of the knob that shows a grip. */
const KNOB_REACH = GRIP_SIZE / 4;

/** How far outside a bar of this length the middles of its outer grips lie. */
function gripOutset(length: number): number {
  'worklet';
  return Math.max(GRIP_SIZE - length / 2, LEAST_OUTSET);
}

/** How far outside a bar of this length the knobs reach that show its grips. */
export const gripReach = (length: number): number => gripOutset(length) + KNOB_REACH;

/**
 * The middle of each grip. They never overlap. On a long bar, that for moving keeps to the part in view, and the others
 * step onto the bar where the view's edge would cut them.
 */
export function gripCentres({ left, right }: PixelSpan, view: PixelSpan): Record<Grip, number> {
  'worklet';
  const outset = gripOutset(right - left);
  const inset = Math.min((right - left) / 2 - GRIP_SIZE, KNOB_REACH);
  const start = Math.min(Math.max(left - outset, view.left + KNOB_REACH), left + inset);
  const end = Math.max(Math.min(right + outset, view.right - KNOB_REACH), right - inset);
  const middle = (Math.max(left, view.left) + Math.min(right, view.right)) / 2;
  return { start, move: Math.min(Math.max(middle, start + GRIP_SIZE), end - GRIP_SIZE), end };
}

/** From these zooms on, a drag goes in parts of a day and in hours. */
const FINER_FROM = { part: 72, hour: 150 };

/** One step of a drag, in minutes of the task's own mode. */
export function stepAt(calendar: Calendar, { durationMode }: Task, zoom: number): number {
  if (zoom >= FINER_FROM.hour) return HOUR;
  if (durationMode === 'elapsed') return zoom >= FINER_FROM.part ? DAY / 4 : DAY;
  return zoom >= FINER_FROM.part ? Math.ceil(calendar.dayMinutes / 2) : calendar.dayMinutes;
}

const edgeOf = (task: Task, grip: Grip): Wall => (grip === 'end' ? task.end : task.start);

/** Where a grip's edge stands after some minutes of the task's own mode. */
function edgeAfter(calendar: Calendar, task: Task, grip: Grip, minutes: number): Wall {
  const edge = edgeOf(task, grip);
  if (task.durationMode === 'elapsed' || minutes === 0) return edge + minutes;
  const closes = task.milestone ? isAtClose(calendar, edge) : grip === 'end';
  return (closes ? endAtCount : startAtCount)(calendar, workCount(calendar, edge) + minutes);
}

/** A resize stops at the last step that leaves the task some length. */
export function limitSteps(task: Task, grip: Grip, step: number, steps: number): number {
  if (grip === 'move' || task.milestone) return steps;
  const length = task.durationMode === 'elapsed' ? task.end - task.start : task.minutes;
  const most = Math.max(Math.ceil(length / step) - 1, 0);
  return (grip === 'start' ? Math.min(steps, most) : Math.max(steps, -most)) || 0;
}

/** The number of steps that takes an edge nearest to where it was dragged, `distance` minutes along the time axis. */
export function stepsFor(calendar: Calendar, task: Task, grip: Grip, step: number, distance: number): number {
  const edge = edgeOf(task, grip);
  const wanted = edge + Math.round(distance);
  const counted = task.durationMode === 'working' ? workCount(calendar, wanted) - workCount(calendar, edge) : distance;
  const miss = (steps: number) => Math.abs(edgeAfter(calendar, task, grip, steps * step) - wanted);
  const near = Math.round(counted / step);
  const steps = [near, near - 1, near + 1].reduce((best, other) => (miss(other) < miss(best) ? other : best));
  return limitSteps(task, grip, step, steps || 0);
}

/** The edit that takes a grip along by minutes of the task's own mode. Dragging the start keeps the end. */
export function gripPatch(calendar: Calendar, task: Task, grip: Grip, minutes: number): TimingPatch {
  const edge = edgeAfter(calendar, task, grip, minutes);
  if (grip === 'move' || task.milestone) return { start: edge };
  return grip === 'start' ? { start: edge, end: task.end } : { end: edge };
}
