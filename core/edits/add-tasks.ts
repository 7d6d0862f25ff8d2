import { TASK_DEFAULTS } from '../model/defaults';
import { LIMITS } from '../model/limits';
import { refuse, type Refusal } from '../model/problems';
import type { Stored } from '../model/records';
import { ownStart, waitsOf } from '../plan/dependencies';
import { NO_TODOS, showTask } from '../plan/derive-tasks';
import { placementAt } from '../plan/gap';
import { findTask, type Plan, type Task, type TaskRecord } from '../plan/plan';
import { locate, positionOf, type Position } from '../plan/position';
import { ownProgress, shownProgress } from '../plan/progress';
import { nextOpening } from '../time/calendar';
import { spanOf, storableStart } from '../time/schedule';
import type { Wall } from '../time/wall';
import { wallAt } from '../time/zone';
import { Draft, type EditContext, type Outcome } from './draft';
import { RIGHT_AFTER } from './links';
import { writeList } from './lists';
import { writeTaskOrders } from './move-task';
import { ORDER_GAP } from './order';
import { PlanEdit, type Effect } from './plan-edit';
import { resolveProgress } from './progress';
import { finishPatch, patchTask, type TaskPatch } from './save-task';
import { resolveTiming } from './timing';

/** A task to add. With an id of its own, later ones of the same edit can name it as their parent, or wait for it. */
export interface NewTask extends TaskPatch {
  id?: string;
}

type LastTask = Pick<Task, 'end' | 'phaseId' | 'order'>;

/** A record's facts, for a copy of it. */
export function fieldsIn<R extends Stored>(record: R): Omit<R, 'id' | 'updatedAt' | 'stamps'> {
  const { id: _id, updatedAt: _updatedAt, stamps: _stamps, ...fields } = record;
  return fields;
}

function taskAfter(plan: Plan, id: string, start: Wall, last?: LastTask): Task {
  const record: TaskRecord = {
    id,
    name: '',
    start: storableStart(start),
    ...TASK_DEFAULTS,
    phaseId: last?.phaseId ?? null,
    order: (last?.order ?? 0) + ORDER_GAP,
    updatedAt: 0,
    stamps: { created: [0, ''] },
  };
  return showTask(plan.facts, record, spanOf(plan.calendar, record), null, NO_TODOS);
}

/** The next task before the user has said anything: one working day from where the last one ends, in its phase. */
export function blankTask(plan: Plan, id: string, now: number, last: LastTask | undefined = plan.tasks.at(-1)): Task {
  return taskAfter(plan, id, last?.end ?? nextOpening(plan.calendar, wallAt(plan.calendar.zone, now)), last);
}

/**
 * Where a new task stands if the user gave it no start: right after its parent or, without one, after the last task.
 * There a milestone stands at the close, while other tasks begin the next morning.
 */
export function asNewTask(blank: Task, patch: TaskPatch): TaskPatch {
  if (patch.start !== undefined || (patch.end !== undefined && patch.duration)) return patch;
  if (patch.parentId) return { ...RIGHT_AFTER, ...patch, gap: patch.gap ?? RIGHT_AFTER.gap };
  return { ...patch, start: patch.milestone ? blank.record.start : blank.start };
}

const refuseIfFull = (plan: Plan, adding: number): Refusal | undefined =>
  plan.tasks.length + adding > LIMITS.tasks ? refuse('name', 'tooManyTasks', LIMITS.tasks) : undefined;

/** Where a new task will stand, waits aside, which is all that the one after it needs for its own default. */
function expectedPosition(plan: Plan, blank: Task, patch: TaskPatch, parent: Position | undefined): Position {
  const { calendar } = plan;
  const { gap, follows = 'end', durationMode = blank.durationMode } = patch;
  const link = gap && { follows, gapValue: gap.value, gapUnit: gap.unit, gapMode: gap.mode ?? durationMode };
  const length = { ...blank.record, durationMode, milestone: patch.milestone ?? false };
  const start = parent && link ? locate(calendar, { ...length, ...link, atClose: true }, parent).start : patch.start;
  const timing = resolveTiming(calendar, blank, { ...patch, start });
  return positionOf(calendar, timing.ok ? timing.placed : blank);
}

/** Writes the tasks into an edit, at the end of the list or after `last`. A refusal names the line, if there are several. */
export function writeNewTasks(
  edit: PlanEdit,
  tasks: readonly NewTask[],
  context: EditContext,
  last: LastTask | undefined = edit.plan!.tasks.at(-1),
): { ok: true; ids: string[] } | Refusal {
  const plan = edit.plan!;
  const full = refuseIfFull(plan, tasks.length);
  if (full) return full;
  const positions = new Map<string, Position>();
  for (const [index, given] of tasks.entries()) {
    const blank = blankTask(plan, given.id ?? context.newId(), context.now(), last);
    const patch = { ...asNewTask(blank, given), name: given.name ?? '' };
    const parentId = patch.parentId ?? '';
    const parent = positions.get(parentId) ?? plan.positions[plan.outline.indexOf.get(parentId) ?? -1];
    const position = expectedPosition(plan, blank, patch, parent);
    const start = storableStart(position.start);
    const isComplete = shownProgress(resolveProgress(blank, patch), patch.todos?.to ?? []).status === 'complete';
    edit.create('tasks', blank.id, { ...fieldsIn(blank.record), start, actualStart: isComplete ? start : null });
    const refusal = patchTask(edit, { ...blank, start }, patch);
    if (refusal) {
      const line = tasks.length > 1 ? { item: String(index + 1) } : {};
      return { ok: false, problems: refusal.problems.map((problem) => ({ ...problem, ...line })) };
    }
    // Its own start is the one that it was given, whatever it waits for.
    edit.wish(blank.id, { passesWaits: true });
    positions.set(blank.id, position);
    last = {
      end: position.end,
      phaseId: patch.phaseId === undefined ? blank.phaseId : patch.phaseId,
      order: blank.order,
    };
  }
  return { ok: true, ids: Array.from(positions.keys()) };
}

/** Appends the tasks. One without a start or a parent starts where the one before it ends. All are added, or none. */
export function addTasks(
  plan: Plan,
  tasks: readonly NewTask[],
  context: EditContext,
): Outcome<Effect & { ids: string[] }> {
  const edit = new PlanEdit(plan);
  const written = writeNewTasks(edit, tasks, context);
  if (!written.ok) return written;
  const { ids } = written;
  const outcome = finishPatch(edit, tasks.length === 1 ? tasks[0]! : {});
  if (outcome.ok) return { ...outcome, ids };
  const lineOf = (taskId?: string) => (taskId && ids.length > 1 ? { item: String(ids.indexOf(taskId) + 1) } : {});
  return { ok: false, problems: outcome.problems.map((problem) => ({ ...problem, ...lineOf(problem.taskId) })) };
}

/** A copy with its to-dos and waits, right below the original and under the same parent. Children are not copied. */
export function duplicateTask(plan: Plan, id: string, context: EditContext): Outcome<{ id: string }> {
  const task = findTask(plan, id);
  if (!task) return refuse('task', 'taskGone');
  const refusal = refuseIfFull(plan, 1);
  if (refusal) return refusal;
  const draft = new Draft(plan.facts);
  const copyId = context.newId();
  const { record, phaseId, resourceIds } = task;
  const { status, percent } = ownProgress(record);
  const placement = task.parentId === null && placementAt(ownStart(plan, task));
  draft.create('tasks', copyId, { ...fieldsIn(record), ...placement, status, percent, phaseId, resourceIds });
  writeTaskOrders(draft, plan.tasks, copyId, plan.outline.indexOf.get(id)! + 1);
  const todos = task.todos.map(({ text, done }) => ({ id: context.newId(), text, done }));
  writeList(plan.facts, draft, 'todos', { from: [], to: todos }, { taskId: copyId });
  for (const { link } of waitsOf(plan, id)) draft.create('links', context.newId(), { ...fieldsIn(link), toId: copyId });
  return draft.doneWith({ id: copyId });
}
