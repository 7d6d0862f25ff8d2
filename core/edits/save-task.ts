import { LIMITS } from '../model/limits';
import { refuse, type Problem } from '../model/problems';
import { fieldProblems } from '../model/rules';
import { findTask, type Plan, type Task } from '../plan/plan';
import type { Wall } from '../time/wall';
import { cascade } from './cascade';
import { Draft, type Outcome } from './draft';
import { writeLink } from './links';
import { listProblems, writeList } from './lists';
import { resolveProgress, type ProgressPatch } from './progress';
import { changesTiming, resolveTiming, writeTiming, type Placed, type TimingPatch } from './timing';

/** What the user changed about one task. */
export interface TaskPatch extends TimingPatch, ProgressPatch {
  name?: string;
  notes?: string;
  colour?: string | null;
  flagged?: boolean;
  phaseId?: string | null;
  resourceIds?: readonly string[];
  parentId?: string | null;
  /** Where only the end moves, the children move by as much. Otherwise they follow the start. */
  childrenFollowEnd?: boolean;
}

export interface TaskReport {
  placed: Placed;
  childrenMoved: number;
  /** The end moved and the start did not, so the user may want the children to follow the end. */
  onlyEndMoved: boolean;
}

function valueProblems(task: Task, { name, notes, colour, percent, todos }: TaskPatch): Problem[] {
  const problems = fieldProblems('tasks', { name: name?.trim(), notes, colour, percent });
  if (todos) problems.push(...listProblems('todos', todos.to));
  // A list that a merge took past the limit can still be ticked and shortened.
  if (todos && todos.to.length > Math.max(LIMITS.todosPerTask, task.todos.length)) {
    problems.push({ field: 'todos', code: 'tooManyTodos', limit: LIMITS.todosPerTask });
  }
  return problems;
}

/** Writes a patch to a task that is in the plan or that the draft creates. */
export function patchTask(plan: Plan, draft: Draft, task: Task, patch: TaskPatch): Outcome<TaskReport> {
  const timing = changesTiming(patch) ? resolveTiming(plan.calendar, task, patch) : undefined;
  const problems = valueProblems(task, patch);
  if (timing && !timing.ok) return { ok: false, problems: [...problems, ...timing.problems] };
  if (problems.length) return { ok: false, problems };

  const { id } = task;
  const linkRefusal = patch.parentId === undefined ? undefined : writeLink(plan, draft, id, patch.parentId);
  if (linkRefusal) return linkRefusal;

  const { name, notes, colour, flagged, phaseId, resourceIds } = patch;
  draft.update('tasks', id, { name: name?.trim(), notes, colour, flagged, phaseId, resourceIds });
  draft.update('tasks', id, resolveProgress(task, patch));
  if (patch.todos) writeList(plan.facts, draft, 'todos', patch.todos, { taskId: id });
  if (!timing) return draft.doneWith({ placed: task, childrenMoved: 0, onlyEndMoved: false });

  const { placed } = timing;
  writeTiming(draft, id, placed);
  const onlyEndMoved = placed.start === task.start && placed.end !== task.end;
  const edge = onlyEndMoved && patch.childrenFollowEnd ? 'end' : 'start';
  const childrenMoved = cascade(plan, draft, [{ id, from: task[edge], to: placed[edge], mode: placed.durationMode }]);
  if (childrenMoved === null) return refuse(edge, 'outsideYears');
  return draft.doneWith({ placed, childrenMoved, onlyEndMoved });
}

export function saveTask(plan: Plan, id: string, patch: TaskPatch): Outcome<TaskReport> {
  const task = findTask(plan, id);
  return task ? patchTask(plan, new Draft(plan.facts), task, patch) : refuse('task', 'taskGone');
}

/** Moves a task's children after the fact, by as much as its end has moved. */
export function followEnd(plan: Plan, id: string, formerEnd: Wall): Outcome<{ childrenMoved: number }> {
  const task = findTask(plan, id);
  if (!task) return refuse('task', 'taskGone');
  const draft = new Draft(plan.facts);
  const childrenMoved = cascade(plan, draft, [{ id, from: formerEnd, to: task.end, mode: task.durationMode }]);
  return childrenMoved === null ? refuse('end', 'outsideYears') : draft.doneWith({ childrenMoved });
}
