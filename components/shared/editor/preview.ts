import { addTasks, asNewTask } from '@/core/edits/add-tasks';
import type { Outcome } from '@/core/edits/draft';
import { PlanEdit, type Effect } from '@/core/edits/plan-edit';
import { planAfter } from '@/core/edits/preview';
import { patchTask, saveTask, type TaskPatch } from '@/core/edits/save-task';
import type { Problem } from '@/core/model/problems';
import { findTask, type Plan, type Task } from '@/core/plan/plan';
import { readSchedule, type ScheduleForm } from './form';

/** The task that an editor is open for, as the editor found it. A new one is in no plan yet. */
export interface Subject {
  opening: Task;
  isNew: boolean;
}

export function saveSubject(plan: Plan, { opening, isNew }: Subject, patch: TaskPatch): Outcome<Effect> {
  if (!isNew) return saveTask(plan, opening.id, patch);
  const blank = { phaseId: opening.phaseId, ...asNewTask(opening, patch) };
  return addTasks(plan, [blank], { newId: () => opening.id, now: Date.now });
}

/**
 * The rules only know that the plan leaves the supported years. This names the entry without which it would not,
 * so that the message stands at that field.
 */
function atItsCause(problem: Problem, patch: TaskPatch, saves: (patch: TaskPatch) => boolean): Problem {
  if (problem.code !== 'outsideYears' || problem.item) return problem;
  const { from = [], to = [] } = patch.waits ?? {};
  const wait = to.find(
    (one) => !from.includes(one) && saves({ ...patch, waits: { from, to: to.filter((other) => other !== one) } }),
  );
  if (wait && wait.lagValue !== 0) return { ...problem, field: 'waits', item: wait.id };
  const field = (['duration', 'gap', 'start', 'end'] as const).find(
    (name) => patch[name] !== undefined && saves({ ...patch, [name]: undefined }),
  );
  return field ? { ...problem, field } : problem;
}

export interface SchedulePreview {
  patch: TaskPatch;
  problems: readonly Problem[];
  /** Undefined while there are problems. */
  result?: { effect: Effect; changesAnything: boolean; plan: Plan; task: Task };
  /** The edit that Save makes if the other fields change nothing. Undefined if the preview stands in for any of them. */
  wholeEdit?: Outcome<Effect>;
}

/** The plan as the form's dates and links would leave it. Of the other fields, only completion bears on that. */
export function previewSchedule(
  plan: Plan,
  subject: Subject,
  form: ScheduleForm,
  isComplete: boolean,
): SchedulePreview {
  const { opening, isNew } = subject;
  const { patch, problems } = readSchedule(plan.calendar, opening, form);
  const { status, todos } = findTask(plan, opening.id) ?? opening;
  const keepsCompletion = isComplete === (status === 'complete');
  const completion: TaskPatch = keepsCompletion
    ? {}
    : { status: isComplete ? 'complete' : 'inProgress', todos: { from: todos, to: [] } };
  // A new task has dates before it has a name.
  const saving = (one: TaskPatch) =>
    saveSubject(plan, subject, { ...one, ...completion, name: isNew ? opening.id : undefined });
  const outcome = saving(patch);
  if (!outcome.ok) {
    const refused = outcome.problems.map((problem) => atItsCause(problem, patch, (other) => saving(other).ok));
    return { patch, problems: [...problems, ...refused] };
  }
  if (problems.length) return { patch, problems };
  const changesAnything = outcome.changes.length > 0;
  const after = changesAnything ? planAfter(plan, outcome.changes) : plan;
  return {
    patch,
    problems,
    result: { effect: outcome, changesAnything, plan: after, task: findTask(after, opening.id)! },
    wholeEdit: keepsCompletion && !isNew ? outcome : undefined,
  };
}

/** Checks the fields that move no task. It schedules nothing, so typing costs the same in a plan of any size. */
export function checkDetails(plan: Plan, task: Task, patch: TaskPatch) {
  const edit = new PlanEdit(plan);
  const problems = patchTask(edit, task, patch)?.problems ?? [];
  return { problems, changesAnything: edit.changes.length > 0 };
}
