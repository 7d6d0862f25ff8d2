import { TASK_DEFAULTS } from '../model/defaults';
import { LIMITS } from '../model/limits';
import { refuse, type Refusal } from '../model/problems';
import type { Stored, TaskFields } from '../model/records';
import { deriveTask } from '../plan/derive';
import { findTask, type Plan, type Task } from '../plan/plan';
import { nextOpening } from '../time/calendar';
import type { Wall } from '../time/wall';
import { wallAt } from '../time/zone';
import { Draft, type EditContext, type Outcome } from './draft';
import { writeList } from './lists';
import { writeTaskOrders } from './move-task';
import { ORDER_GAP } from './order';
import { patchTask, type TaskPatch } from './save-task';

type Predecessor = Pick<Task, 'end' | 'phaseId' | 'order'>;

function fieldsOf({ id: _id, updatedAt: _updatedAt, stamps: _stamps, ...fields }: Stored<'tasks'>): TaskFields {
  return fields;
}

function taskAfter(plan: Plan, id: string, start: Wall, last?: Predecessor): Task {
  const record: Stored<'tasks'> = {
    id,
    name: '',
    start,
    ...TASK_DEFAULTS,
    phaseId: last?.phaseId ?? null,
    order: (last?.order ?? 0) + ORDER_GAP,
    updatedAt: 0,
    stamps: { created: [0, ''] },
  };
  return deriveTask(plan.facts, plan.calendar, record, null, []);
}

/** The next task before the user has said anything: one working day from where the last one ends, in its phase. */
export function blankTask(
  plan: Plan,
  id: string,
  now: number,
  last: Predecessor | undefined = plan.tasks.at(-1),
): Task {
  return taskAfter(plan, id, last?.end ?? nextOpening(plan.calendar, wallAt(plan.calendar.zone, now)), last);
}

/** A milestone stands where the work before it ends, at the close; other tasks begin the next morning. */
export function asNewTask(blank: Task, patch: TaskPatch): TaskPatch {
  const untouched = patch.start === undefined && !(patch.end !== undefined && patch.duration);
  return untouched ? { ...patch, start: blank.record.start } : patch;
}

const refuseIfFull = (plan: Plan, adding: number): Refusal | undefined =>
  plan.tasks.length + adding > LIMITS.tasks ? refuse('name', 'tooManyTasks', LIMITS.tasks) : undefined;

/** Appends a task per patch, each starting where the one before it ends. All are added, or none. */
export function addTasks(plan: Plan, patches: readonly TaskPatch[], context: EditContext): Outcome<{ ids: string[] }> {
  const refusal = refuseIfFull(plan, patches.length);
  if (refusal) return refusal;
  const draft = new Draft(plan.facts);
  const ids: string[] = [];
  let last: Predecessor | undefined = plan.tasks.at(-1);
  for (const [index, patch] of patches.entries()) {
    const blank = blankTask(plan, context.newId(), context.now(), last);
    draft.create('tasks', blank.id, fieldsOf(blank.record));
    const outcome = patchTask(plan, draft, blank, { ...asNewTask(blank, patch), name: patch.name ?? '' });
    if (!outcome.ok) {
      const line = patches.length > 1 ? { item: String(index + 1) } : {};
      return { ok: false, problems: outcome.problems.map((problem) => ({ ...problem, ...line })) };
    }
    ids.push(blank.id);
    const phaseId = patch.phaseId === undefined ? blank.phaseId : patch.phaseId;
    last = { end: outcome.placed.end, phaseId, order: blank.order };
  }
  return draft.doneWith({ ids });
}

/** A copy with its to-dos, right below the original and under the same parent. Children are not copied. */
export function duplicateTask(plan: Plan, id: string, context: EditContext): Outcome<{ id: string }> {
  const task = findTask(plan, id);
  if (!task) return refuse('task', 'taskGone');
  const refusal = refuseIfFull(plan, 1);
  if (refusal) return refusal;
  const draft = new Draft(plan.facts);
  const copyId = context.newId();
  const { start, parentId, phaseId, resourceIds } = task;
  draft.create('tasks', copyId, { ...fieldsOf(task.record), start, parentId, phaseId, resourceIds });
  writeTaskOrders(draft, plan.tasks, copyId, plan.outline.indexOf.get(id)! + 1);
  const todos = task.todos.map(({ text, done }) => ({ id: context.newId(), text, done }));
  writeList(plan.facts, draft, 'todos', { from: [], to: todos }, { taskId: copyId });
  return draft.doneWith({ id: copyId });
}
