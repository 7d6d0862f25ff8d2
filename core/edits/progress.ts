import type { Status } from '../model/records';
import type { Task } from '../plan/plan';
import { allDone, type Progress } from '../plan/progress';
import type { ListEdit } from './lists';

export interface TodoItem {
  readonly id: string;
  readonly text: string;
  readonly done: boolean;
}

/** The list with new items at its end. */
export const withTodos = (todos: readonly TodoItem[], added: readonly Omit<TodoItem, 'done'>[]): TodoItem[] => [
  ...todos,
  ...added.map((item) => ({ ...item, done: false })),
];

export interface ProgressPatch {
  status?: Status;
  percent?: number;
  todos?: ListEdit<TodoItem>;
}

function statusForPercent(status: Status, percent: number): Status {
  if (percent === 100) return 'complete';
  if (percent === 0) return status === 'complete' ? 'notStarted' : status;
  return status === 'onHold' ? status : 'inProgress';
}

export function manualProgress(current: Progress, { status, percent }: ProgressPatch): Progress {
  if (percent !== undefined) return { percent, status: status ?? statusForPercent(current.status, percent) };
  if (status === 'complete') return { status, percent: 100 };
  if (status === 'notStarted') return { status, percent: 0 };
  return { status: status ?? current.status, percent: current.percent };
}

/** A tick or an untick means work is under way, and so does a new item on a complete task. */
export function resumesWork(status: Status, { from, to }: ListEdit<TodoItem>): boolean {
  const before = new Map(from.map((todo) => [todo.id, todo.done]));
  return to.some(({ id, done }) => (before.has(id) ? before.get(id) !== done : done || status === 'complete'));
}

/**
 * The progress to store. With to-dos, only the status is a fact: the percent, and the completion that comes with the
 * last tick, are derived. When the last item goes, what was shown becomes the fact.
 */
export function resolveProgress(task: Task, patch: ProgressPatch): Progress {
  const todos = patch.todos?.to ?? task.todos;
  if (todos.length === 0) return manualProgress(task, patch);
  const byHand = allDone(todos) ? undefined : patch.status;
  const resumed = patch.todos && resumesWork(task.status, patch.todos);
  return { status: byHand ?? (resumed ? 'inProgress' : task.record.status), percent: task.record.percent };
}
