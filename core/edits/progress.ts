import type { Status } from '../model/records';
import type { Task, TaskRecord } from '../plan/plan';
import { allDone, ledBy, ownProgress, shownProgress, type Progress } from '../plan/progress';
import type { ListEdit } from './lists';
import type { PlanEdit } from './plan-edit';

export interface TodoItem {
  readonly id: string;
  readonly text: string;
  readonly done: boolean;
}

/** The list with new items at its end. */
export const withTodos = (
  todos: readonly TodoItem[],
  added: readonly (Omit<TodoItem, 'done'> & { done?: boolean })[],
): TodoItem[] => [...todos, ...added.map((item) => ({ done: false, ...item }))];

/** Given both, the percent leads wherever the two contradict each other. A form passes on only the one touched last. */
export interface ProgressPatch {
  status?: Status;
  percent?: number;
  todos?: ListEdit<TodoItem>;
}

export function manualProgress(current: Progress, { status, percent }: ProgressPatch): Progress {
  if (percent !== undefined) return ledBy('percent', { status: status ?? current.status, percent });
  return status === undefined ? current : ledBy('status', { status, percent: current.percent });
}

/** A tick or an untick means work is under way, and so does a new item on a complete task. */
export function resumesWork(status: Status, { from, to }: ListEdit<TodoItem>): boolean {
  const before = new Map(from.map((todo) => [todo.id, todo.done]));
  const resumesWithNew = (done: boolean) => status === 'complete' || (done && status === 'notStarted');
  return to.some(({ id, done }) => (before.has(id) ? before.get(id) !== done : resumesWithNew(done)));
}

/**
 * The task's own progress after a patch. With to-dos only the status counts: the percent, and the completion that
 * comes with the last tick, are derived. When the last item goes, the percent that was shown becomes the fact.
 */
export function resolveProgress(task: Task, patch: ProgressPatch): Progress {
  const todos = patch.todos?.to ?? task.todos;
  if (todos.length === 0) return manualProgress(task.todos.length ? ledBy('percent', task) : task, patch);
  const byHand = allDone(todos) ? undefined : patch.status;
  const resumed = patch.todos && resumesWork(task.status, patch.todos);
  return manualProgress(ownProgress(task.record), { status: byHand ?? (resumed ? 'inProgress' : undefined) });
}

export const sameProgress = (a: Progress, b: Progress): boolean => a.status === b.status && a.percent === b.percent;

/**
 * The fields to write for a record to have the wanted progress: the one that the user set, and the other only if it
 * would not follow. So another device's edit of that other field survives.
 */
export function progressFields(record: TaskRecord, wanted: Progress, set: keyof Progress): Partial<Progress> {
  if (sameProgress(ownProgress(record), wanted)) return {};
  const { status, percent } = wanted;
  for (const lead of set === 'status' ? (['status', 'percent'] as const) : (['percent', 'status'] as const)) {
    if (record[lead] === wanted[lead]) continue;
    const alone = lead === 'status' ? { status, percent: record.percent } : { status: record.status, percent };
    if (sameProgress(ledBy(lead, alone), wanted)) return lead === 'status' ? { status } : { percent };
  }
  return { status, percent };
}

export function writeProgress(edit: PlanEdit, task: Task, patch: ProgressPatch): void {
  if ((patch.status ?? patch.percent ?? patch.todos) === undefined) return;
  const wanted = resolveProgress(task, patch);
  const isNew = edit.touches('tasks', task.id, 'status');
  const fields = isNew
    ? wanted
    : progressFields(task.record, wanted, patch.percent === undefined ? 'status' : 'percent');
  edit.update('tasks', task.id, { status: fields.status, percent: fields.percent });
  // A new task's start is not known until it has been placed.
  if (!isNew) edit.noteCompletion(task, shownProgress(wanted, patch.todos?.to ?? task.todos).status === 'complete');
}
