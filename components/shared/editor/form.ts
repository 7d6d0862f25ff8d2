import { withTodos, type TodoItem } from '@/core/edits/progress';
import type { TaskPatch } from '@/core/edits/save-task';
import { sameValue } from '@/core/model/groups';
import type { Problem } from '@/core/model/problems';
import type { Task } from '@/core/plan/plan';
import type { Calendar } from '@/core/time/calendar';
import { readPercent } from '@/core/typed/values';
import type { NewItems } from '@/components/shared/fields/ItemAdder';
import { readTiming, type TypedTiming } from '@/components/shared/fields/typed';

const PLAIN_FIELDS = [
  'name',
  'notes',
  'colour',
  'flagged',
  'phaseId',
  'resourceIds',
  'parentId',
  'milestone',
  'durationMode',
] as const;

/** What the user has touched in the editor, as they typed it. Everything else shows the task's own value. */
export interface TaskForm extends TypedTiming, Pick<TaskPatch, (typeof PLAIN_FIELDS)[number] | 'status'> {
  percent?: string;
  todos?: readonly TodoItem[];
  /** Typed but not yet added. It is saved with the rest. */
  nextTodos?: NewItems;
}

export type TimingField = keyof TypedTiming;

/** Which of start, end and duration is calculated from the other two. */
export const calculatedField = ({ end, duration }: TaskForm): TimingField =>
  !end ? 'end' : duration ? 'start' : 'duration';

/** Sets start, end or duration. If all three are then set, the start stays, and the end or the duration is cleared. */
export function withTimingField(form: TaskForm, change: TypedTiming): TaskForm {
  const next = { ...form, ...change };
  if (!(next.start && next.end && next.duration)) return next;
  return { ...next, [change.end ? 'duration' : 'end']: undefined };
}

/** The patch holds only what differs from the task as the editor opened it. */
export function readForm(calendar: Calendar, opening: Task, form: TaskForm): { patch: TaskPatch; problems: Problem[] } {
  const milestone = form.milestone ?? opening.milestone;
  const { timing, problems } = readTiming(calendar, milestone ? { start: form.start } : form);
  const patch: TaskPatch = { ...timing, status: form.status };
  for (const field of PLAIN_FIELDS) {
    if (form[field] !== undefined && !sameValue(form[field], opening[field]))
      Object.assign(patch, { [field]: form[field] });
  }
  const todos = form.nextTodos?.items.length
    ? withTodos(form.todos ?? opening.todos, form.nextTodos.items)
    : form.todos;
  if (todos) patch.todos = { from: opening.todos, to: todos };
  if (form.percent !== undefined && !(todos ?? opening.todos).length) patch.percent = readPercent(form.percent);
  return { patch, problems };
}
