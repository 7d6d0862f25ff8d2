import { refuse, type Problem } from '../model/problems';
import type { Status } from '../model/records';
import { fieldProblems } from '../model/rules';
import type { Plan, Task } from '../plan/plan';
import { allDone } from '../plan/progress';
import { timeSpanOf } from '../queries/summary';
import type { Calendar } from '../time/calendar';
import { durationMinutes, type Duration } from '../time/duration';
import { shiftedStart, snapStart } from '../time/schedule';
import { dayOf, type Day, type Wall } from '../time/wall';
import type { Outcome } from './draft';
import { wishFirstOn } from './move-to-day';
import { PlanEdit, type Effect, type PlacingOptions } from './plan-edit';
import { writeProgress } from './progress';
import { withHiddenResources } from './save-task';
import { timingRefusal, writeTiming } from './timing';

/** What to do to every selected task. A field that is undefined is left alone. */
export interface BatchPatch extends PlacingOptions {
  status?: Status;
  percent?: number;
  flagged?: boolean;
  start?: Wall;
  end?: Wall;
  duration?: Duration;
  /** Forward or back, counted in each task's own mode. */
  shift?: Duration;
  /** Moves the tasks as a block, so that the earliest starts on this day. */
  firstDay?: Day;
  phaseId?: string | null;
  addResourceIds?: readonly string[];
  removeResourceIds?: readonly string[];
  /** Only tasks that have the one get the other. */
  replaceResource?: { fromId: string; toId: string };
}

/** Why one field does not apply to a task, while the others do. */
export type Omission = 'percentFollowsTodos' | 'statusFollowsTodos' | 'milestoneHasNoLength';

export interface BatchReport extends Effect {
  /** Selected tasks that the patch changes. */
  changed: number;
  /** Tasks that take nothing of the patch and do not move, because they would end before they start. */
  skipped: Task[];
  leftOut: { task: Task; why: Omission }[];
  /** Completed tasks that get a new start, whether they are selected or only follow. */
  completedMoved: number;
}

/** Whether the patch gives the selected tasks new starts. */
export const movesStarts = ({ start, end, duration, shift, firstDay }: BatchPatch): boolean =>
  (start ?? shift ?? firstDay) !== undefined || (end !== undefined && duration !== undefined);

function patchProblems(patch: BatchPatch): Problem[] {
  const { percent, shift, firstDay, start, end } = patch;
  const problems = [...fieldProblems('tasks', { percent }), ...(timingRefusal(patch)?.problems ?? [])];
  if (shift && Number.isNaN(shift.value)) problems.push({ field: 'shift', code: 'notANumber' });
  if (shift && (start ?? end) !== undefined) problems.push({ field: 'shift', code: 'shiftWithDates' });
  if (firstDay !== undefined && (start ?? end ?? shift) !== undefined) {
    problems.push({ field: 'firstDay', code: 'shiftWithDates' });
  }
  return problems;
}

function omissions(task: Task, { percent, status, end, duration }: BatchPatch): Omission[] {
  const found: Omission[] = [];
  if (percent !== undefined && task.todos.length > 0) found.push('percentFollowsTodos');
  if (status !== undefined && status !== 'complete' && allDone(task.todos)) found.push('statusFollowsTodos');
  if (task.milestone && (end ?? duration) !== undefined) found.push('milestoneHasNoLength');
  return found;
}

function resourcesAfter(task: Task, { addResourceIds = [], removeResourceIds = [], replaceResource }: BatchPatch) {
  const has = (id: string) => task.resourceIds.includes(id);
  const replaces = replaceResource && has(replaceResource.fromId) && replaceResource.fromId !== replaceResource.toId;
  const add = replaces ? [...addResourceIds, replaceResource.toId] : addResourceIds;
  const remove = replaces ? [...removeResourceIds, replaceResource.fromId] : removeResourceIds;
  if (add.every(has) && !remove.some(has)) return undefined;
  const shown = [...new Set([...task.resourceIds, ...add])].filter((id) => !remove.includes(id));
  return withHiddenResources(task, shown);
}

function startAfterShift(calendar: Calendar, task: Task, { value, unit }: Duration): Wall {
  return shiftedStart(calendar, task, durationMinutes(calendar, value, unit, task.durationMode), task.durationMode);
}

function endsBeforeStart(calendar: Calendar, task: Task, { start, end, duration }: BatchPatch): boolean {
  if (end === undefined || duration) return false;
  if (start !== undefined && start > end) return true;
  return !task.milestone && end < (start === undefined ? task.start : snapStart(calendar, start, task));
}

function attempt(plan: Plan, tasks: readonly Task[], patch: BatchPatch, pushedTooFar: ReadonlySet<string>) {
  const { calendar } = plan;
  const { shift, firstDay, start, end, duration, flagged, phaseId } = patch;
  const leavesCompleted = patch.leaveCompleted === true && movesStarts(patch);
  const setsTiming = (start ?? end ?? duration) !== undefined;
  const setsResources = (patch.addResourceIds ?? patch.removeResourceIds ?? patch.replaceResource) !== undefined;
  const setsDetails = setsResources || flagged !== undefined || phaseId !== undefined;
  const edit = new PlanEdit(plan);
  const [skipped, applied, leftOut]: [Task[], Task[], BatchReport['leftOut']] = [[], [], []];

  for (const task of tasks) {
    const isLeft = leavesCompleted && task.status === 'complete';
    if (!isLeft && (pushedTooFar.has(task.id) || endsBeforeStart(calendar, task, patch))) {
      skipped.push(task);
      edit.hold(task);
      continue;
    }
    const timing = isLeft ? { duration: end === undefined ? duration : undefined } : { start, end, duration };
    const refusal = setsTiming && writeTiming(edit, task, timing);
    if (refusal) return refusal;
    if (isLeft || (end !== undefined && !movesStarts(patch))) edit.hold(task);
    else if (shift) edit.wish(task.id, { start: startAfterShift(calendar, task, shift) });
    writeProgress(edit, task, patch);
    if (setsDetails) edit.update('tasks', task.id, { flagged, phaseId, resourceIds: resourcesAfter(task, patch) });
    applied.push(task);
    for (const why of omissions(task, patch)) leftOut.push({ task, why });
  }

  if (firstDay !== undefined) wishFirstOn(edit, tasks, firstDay, leavesCompleted);

  const field =
    (['shift', 'firstDay', 'start', 'end'] as const).find((name) => patch[name] !== undefined) ?? 'duration';
  const outcome = edit.finish(field, { leaveCompleted: leavesCompleted });
  if (!outcome.ok) return outcome;
  // A selected child that moves with its parent has nothing written to it.
  const isMoved = (task: Task) => movesStarts(patch) && outcome.spanOf(task.id)!.start !== task.start;
  const isAsked = (task: Task) => !task.milestone || (start ?? shift ?? firstDay) !== undefined;
  const changed = applied.filter((task) => edit.touches('tasks', task.id) || (isMoved(task) && isAsked(task))).length;
  const completedMoved = movesStarts(patch)
    ? plan.tasks.filter((task) => task.status === 'complete' && isMoved(task)).length
    : 0;
  // In a block, selected tasks move by their links too.
  const followers =
    firstDay === undefined ? outcome.followers : plan.tasks.filter(isMoved).length - tasks.filter(isMoved).length;
  return { ...outcome, changed, skipped, leftOut, completedMoved, followers };
}

/** A task that hangs from one that a wait holds in place may never come to the day. */
const MOST_TRIES = 30;

/**
 * Days off fall differently at a block's new place, so a task with a negative gap can overtake the first. The block then
 * goes later, until none of it starts before the day.
 */
function attemptFrom(plan: Plan, tasks: readonly Task[], patch: BatchPatch, day: Day): Outcome<BatchReport> {
  const on = (firstDay: Day) => attempt(plan, tasks, { ...patch, firstDay }, new Set());
  const moving = tasks.filter(({ status }) => !patch.leaveCompleted || status !== 'complete');
  for (let tries = 0, tried = day; tries < MOST_TRIES; tries++) {
    const outcome = on(tried);
    const span = outcome.ok && timeSpanOf(moving.map(({ id }) => outcome.spanOf(id)!));
    if (!span || dayOf(span.start) >= day) return outcome;
    // One day can move a task by three, over a weekend.
    tried += Math.ceil((day - dayOf(span.start)) / 3);
  }
  return on(day);
}

/** Skipping a task can only hold others back, so a few rounds find all that a wait pushes past the end. */
const ROUNDS = 3;

/**
 * Applies one patch to many tasks. Each selected task is worked out from where it stood, so a parent and its child
 * both take the patch exactly once, in whatever order they were selected. All that depends on them then follows.
 */
export function batchEdit(plan: Plan, selected: ReadonlySet<string>, patch: BatchPatch): Outcome<BatchReport> {
  const problems = patchProblems(patch);
  if (problems.length) return { ok: false, problems };
  const tasks = plan.tasks.filter((task) => selected.has(task.id));
  if (patch.firstDay !== undefined) return attemptFrom(plan, tasks, patch, patch.firstDay);
  const pushedTooFar = new Set<string>();
  for (let round = 0; round < ROUNDS; round++) {
    const outcome = attempt(plan, tasks, patch, pushedTooFar);
    if (outcome.ok || outcome.problems[0]!.taskId === undefined) return outcome;
    for (const { taskId } of outcome.problems) pushedTooFar.add(taskId!);
  }
  return refuse('end', 'endBeforeStart');
}
