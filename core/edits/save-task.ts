import { LIMITS } from '../model/limits';
import { refuse, type Problem, type Refusal } from '../model/problems';
import { fieldProblems } from '../model/rules';
import { findTask, type Plan, type Task } from '../plan/plan';
import type { Outcome } from './draft';
import { writeParent, type ParentPatch } from './links';
import { listProblems, writeList, type ListEdit } from './lists';
import { PlanEdit, type Effect, type PlacingOptions } from './plan-edit';
import { writeProgress, type ProgressPatch } from './progress';
import { writeTiming, type TimingPatch } from './timing';
import { writeWaits, type WaitItem } from './waits';

/** What the user changed about one task. A gap beats a start. */
export interface TaskPatch extends TimingPatch, ProgressPatch, ParentPatch, PlacingOptions {
  name?: string;
  notes?: string;
  colour?: string | null;
  flagged?: boolean;
  phaseId?: string | null;
  resourceIds?: readonly string[];
  waits?: ListEdit<WaitItem>;
}

function valueProblems(task: Task, { name, notes, colour, percent, resourceIds, todos }: TaskPatch): Problem[] {
  const problems = fieldProblems('tasks', { name: name?.trim(), notes, colour, percent, resourceIds });
  if (todos) problems.push(...listProblems('todos', todos.to));
  // A list that a merge took past the limit can still be ticked and shortened.
  if (todos && todos.to.length > Math.max(LIMITS.todosPerTask, task.todos.length)) {
    problems.push({ field: 'todos', code: 'tooManyTodos', limit: LIMITS.todosPerTask });
  }
  return problems;
}

/** The resources to store for those that are to be shown. Deleted ones stay assigned, in case they are restored. */
export function withHiddenResources(task: Task, shown: readonly string[] | undefined): readonly string[] | undefined {
  if (!shown || task.resourceIds === task.record.resourceIds) return shown;
  return [...new Set([...shown, ...task.record.resourceIds.filter((id) => !task.resourceIds.includes(id))])];
}

/** Writes a patch to a task that is in the plan or that the edit creates. */
export function patchTask(edit: PlanEdit, task: Task, patch: TaskPatch): Refusal | undefined {
  const { id } = task;
  const { name, notes, colour, flagged, phaseId, milestone = task.milestone, durationMode = task.durationMode } = patch;
  const hasGap = patch.gap !== undefined && (patch.parentId === undefined ? task.parentId : patch.parentId) !== null;
  const timing = hasGap ? { ...patch, start: undefined, end: patch.duration ? undefined : patch.end } : patch;
  const problems = [
    ...valueProblems(task, patch),
    ...(writeParent(edit, { ...task, milestone, durationMode }, patch)?.problems ?? []),
    ...(writeTiming(edit, task, timing)?.problems ?? []),
    ...(patch.waits ? writeWaits(edit, task, patch.waits) : []),
  ];
  if (problems.length) return { ok: false, problems };

  const resourceIds = withHiddenResources(task, patch.resourceIds);
  edit.update('tasks', id, { name: name?.trim(), notes, colour, flagged, phaseId, resourceIds });
  writeProgress(edit, task, patch);
  if (patch.todos) writeList(edit.facts, edit, 'todos', patch.todos, { taskId: id });
  return undefined;
}

/** Ends an edit of one task. A refusal is shown at the field that most likely caused it. */
export function finishPatch(edit: PlanEdit, patch: TaskPatch, editedId?: string): Outcome<Effect> {
  const fields = ['gap', 'duration', 'start', 'end', 'waits'] as const;
  const field = fields.find((name) => patch[name] !== undefined) ?? 'start';
  const added = patch.waits?.to.some(({ id }) => !patch.waits!.from.some((wait) => wait.id === id));
  return edit.finish(field, {
    leaveCompleted: patch.leaveCompleted,
    linkField: added ? 'waits' : 'parentId',
    editedId,
  });
}

export function saveTask(plan: Plan, id: string, patch: TaskPatch): Outcome<Effect> {
  const task = findTask(plan, id);
  if (!task) return refuse('task', 'taskGone');
  const edit = new PlanEdit(plan);
  return patchTask(edit, task, patch) ?? finishPatch(edit, patch, id);
}
