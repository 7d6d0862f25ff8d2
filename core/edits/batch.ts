import { refuse, type Problem } from '../model/problems';
import type { Status } from '../model/records';
import { fieldProblems } from '../model/rules';
import type { Plan, Task } from '../plan/plan';
import { allDone } from '../plan/progress';
import type { Calendar } from '../time/calendar';
import { durationMinutes, type Duration } from '../time/duration';
import { shiftedStart } from '../time/schedule';
import type { Wall } from '../time/wall';
import { cascade, fitsAt, type Lead } from './cascade';
import { Draft, type Outcome } from './draft';
import { resolveProgress } from './progress';
import { resolveTiming, timingRefusal, writeTiming } from './timing';

/** What to do to every selected task. A field that is undefined is left alone. */
export interface BatchPatch {
  status?: Status;
  percent?: number;
  flagged?: boolean;
  start?: Wall;
  end?: Wall;
  duration?: Duration;
  /** Forward or back, counted in each task's own mode. */
  shift?: Duration;
  /** A shift passes over completed tasks, selected or not. */
  leaveCompleted?: boolean;
  /** Where only a task's end moves, its children move by as much, unless their own length is being set. */
  childrenFollowEnd?: boolean;
  phaseId?: string | null;
  addResourceIds?: readonly string[];
  removeResourceIds?: readonly string[];
}

/** Why one field does not apply to a task, while the others do. */
export type Omission = 'percentFollowsTodos' | 'statusFollowsTodos' | 'milestoneHasNoLength';

export interface BatchReport {
  /** Selected tasks that the patch changes. */
  changed: number;
  /** Tasks that move only because their parent does. */
  childrenMoved: number;
  /** Tasks that take nothing of the patch, because they would end before they start. */
  skipped: Task[];
  leftOut: { task: Task; why: Omission }[];
}

/** Whether the patch sets tasks' lengths and leaves their starts. */
export const movesOnlyEnds = ({ start, end, duration, shift }: BatchPatch): boolean =>
  start === undefined && !shift && (end === undefined) !== (duration === undefined);

function patchProblems(patch: BatchPatch): Problem[] {
  const { percent, shift, start, end } = patch;
  const problems = [...fieldProblems('tasks', { percent }), ...(timingRefusal(patch)?.problems ?? [])];
  if (shift && Number.isNaN(shift.value)) problems.push({ field: 'shift', code: 'notANumber' });
  if (shift && (start ?? end) !== undefined) problems.push({ field: 'shift', code: 'shiftWithDates' });
  return problems;
}

function omissions(task: Task, { percent, status, end, duration }: BatchPatch): Omission[] {
  const found: Omission[] = [];
  if (percent !== undefined && task.todos.length > 0) found.push('percentFollowsTodos');
  if (status !== undefined && status !== 'complete' && allDone(task.todos)) found.push('statusFollowsTodos');
  if (task.milestone && (end ?? duration) !== undefined) found.push('milestoneHasNoLength');
  return found;
}

function resourcesAfter(task: Task, { addResourceIds: add = [], removeResourceIds: remove = [] }: BatchPatch) {
  const has = (id: string) => task.resourceIds.includes(id);
  if (add.every(has) && !remove.some(has)) return undefined;
  return [...new Set([...task.resourceIds, ...add])].filter((id) => !remove.includes(id));
}

function startAfterShift(calendar: Calendar, task: Task, { value, unit }: Duration): Wall {
  return shiftedStart(calendar, task, durationMinutes(calendar, value, unit, task.durationMode), task.durationMode);
}

/**
 * Applies one patch to many tasks. Each selected task is worked out from where it stood, so a parent and its child
 * both take the patch exactly once, in whatever order they were selected. All other descendants then follow.
 */
export function batchEdit(plan: Plan, selected: ReadonlySet<string>, patch: BatchPatch): Outcome<BatchReport> {
  const problems = patchProblems(patch);
  if (problems.length) return { ok: false, problems };

  const { calendar } = plan;
  const { shift, end, duration, flagged, phaseId } = patch;
  const startField = shift ? 'shift' : patch.start === undefined ? 'end' : 'start';
  const isHeld = (task: Task) => shift !== undefined && patch.leaveCompleted === true && task.status === 'complete';
  const followsEnds = patch.childrenFollowEnd && movesOnlyEnds(patch);
  const draft = new Draft(plan.facts);
  const report: BatchReport = { changed: 0, childrenMoved: 0, skipped: [], leftOut: [] };
  const leads = new Map<string, Lead>();

  for (const task of plan.tasks) {
    const { id, durationMode: mode } = task;
    if (!selected.has(id)) continue;
    let start = shift && !isHeld(task) ? startAfterShift(calendar, task, shift) : patch.start;
    if (shift && start !== undefined && !fitsAt(calendar, task, start)) return refuse('shift', 'outsideYears');

    const setsLength = !task.milestone && (end ?? duration) !== undefined;
    if (setsLength || patch.start !== undefined) {
      const timing = resolveTiming(calendar, task, { start, end, duration });
      if (!timing.ok && timing.problems[0]!.code !== 'endBeforeStart') return timing;
      if (!timing.ok) {
        report.skipped.push(task);
        continue;
      }
      writeTiming(draft, id, timing.placed);
      if (start !== undefined || (end !== undefined && duration)) start = timing.placed.start;
      if (followsEnds) leads.set(id, { id, from: task.end, to: timing.placed.end, mode });
    } else {
      draft.update('tasks', id, { start });
    }
    if (start !== undefined) leads.set(id, { id, from: task.start, to: start, mode });

    const { status, percent } = resolveProgress(task, patch);
    draft.update('tasks', id, { status, percent, flagged, phaseId, resourceIds: resourcesAfter(task, patch) });
    if (draft.touches('tasks', id)) report.changed++;
    for (const why of omissions(task, patch)) report.leftOut.push({ task, why });
  }

  const childrenMoved = cascade(plan, draft, [...leads.values()], (task) => leads.has(task.id) || isHeld(task));
  return childrenMoved === null ? refuse(startField, 'outsideYears') : draft.doneWith({ ...report, childrenMoved });
}
