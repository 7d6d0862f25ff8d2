import { withTodos, type TodoItem } from '@/core/edits/progress';
import type { TaskPatch } from '@/core/edits/save-task';
import { sameValue } from '@/core/model/groups';
import type { Problem } from '@/core/model/problems';
import type { Status } from '@/core/model/records';
import type { Task } from '@/core/plan/plan';
import { ledBy } from '@/core/plan/progress';
import type { Calendar } from '@/core/time/calendar';
import type { Wall } from '@/core/time/wall';
import { readPercent } from '@/core/typed/values';
import type { NewItems } from '@/components/shared/fields/ItemAdder';
import { withOwnChanges } from '@/components/shared/fields/members';
import { readTiming, type TypedTiming } from '@/components/shared/fields/typed';

const DETAIL_FIELDS = ['name', 'notes', 'colour', 'flagged', 'phaseId'] as const;

/** The part of the form that bears on dates. */
export type ScheduleForm = TypedTiming &
  Pick<
    TaskPatch,
    'measuredIn' | 'milestone' | 'durationMode' | 'parentId' | 'follows' | 'gap' | 'waits' | 'leaveCompleted'
  > & {
    /** The start that was shown when the mode changed, where the links alone would now give another. It beats the gap. */
    keptStart?: Wall;
  };

/** What the user has touched in the editor, as they typed it. Everything else shows the task's own value. */
export interface TaskForm
  extends ScheduleForm, Pick<TaskPatch, (typeof DETAIL_FIELDS)[number] | 'status' | 'resourceIds'> {
  /** The task's resources at the moment when the user chose `resourceIds`. */
  resourcesSeen?: readonly string[];
  percent?: string;
  todos?: readonly TodoItem[];
  /** Typed but not yet added. It is saved with the rest. */
  nextTodos?: NewItems;
}

const SCHEDULE_FIELDS = [
  'start',
  'end',
  'duration',
  'keptStart',
  'measuredIn',
  'milestone',
  'durationMode',
  'parentId',
  'follows',
  'gap',
  'waits',
  'leaveCompleted',
] as const satisfies (keyof ScheduleForm)[];

export const scheduleFormOf = (form: TaskForm): ScheduleForm =>
  Object.fromEntries(SCHEDULE_FIELDS.map((field) => [field, form[field]]));

export type TimingField = keyof TypedTiming;

/** Which of start, end and duration is calculated from the other two. */
export const calculatedField = ({ end, duration }: TaskForm): TimingField =>
  !end ? 'end' : duration ? 'start' : 'duration';

/**
 * Sets start, end, duration or gap. A start and a gap replace each other. With either of them, an end and a duration
 * would be one too many, so the older of those two is cleared.
 */
export function withTimingField(form: TaskForm, change: TypedTiming & Pick<TaskForm, 'gap' | 'follows'>): TaskForm {
  const next = { ...form, ...change };
  if (change.start) next.gap = undefined;
  if (change.gap) next.start = undefined;
  if (change.duration) next.measuredIn = undefined;
  if (change.start ?? change.gap ?? (next.end && next.duration)) next.keptStart = undefined;
  if (!((next.start ?? next.gap) && next.end && next.duration)) return next;
  return { ...next, [change.end ? 'duration' : 'end']: undefined };
}

/** The status leads, so a percent that was typed before it is made to fit. */
export function withStatus(form: TaskForm, status: Status): TaskForm {
  const typed = readPercent(form.percent ?? '');
  const stands = typed >= 0 && typed <= 100 && status !== 'complete' && status !== 'notStarted';
  return { ...form, status, percent: stands ? String(ledBy('status', { status, percent: typed }).percent) : undefined };
}

/** The patches hold only what the user has changed: a value that is as the editor found it is left out. */
function changedValues<Field extends keyof TaskForm & keyof Task>(
  opening: Task,
  form: TaskForm,
  fields: readonly Field[],
) {
  const changed = fields.filter((field) => form[field] !== undefined && !sameValue(form[field], opening[field]));
  return Object.fromEntries(changed.map((field) => [field, form[field]])) as Pick<TaskForm, Field>;
}

export function readSchedule(
  calendar: Calendar,
  opening: Task,
  form: ScheduleForm,
): { patch: TaskPatch; problems: Problem[] } {
  const milestone = form.milestone ?? opening.milestone;
  const { timing, problems } = readTiming(calendar, milestone ? { start: form.start } : form);
  const { keptStart, measuredIn, follows, gap, waits, leaveCompleted } = form;
  const placing = keptStart === undefined ? { gap } : { start: keptStart };
  const changed = changedValues(opening, form, ['parentId', 'milestone', 'durationMode']);
  return { patch: { ...timing, ...changed, ...placing, measuredIn, follows, waits, leaveCompleted }, problems };
}

/** `task` is as it is now, with what other devices have changed since `opening`. */
export function readDetails(opening: Task, task: Task, form: TaskForm): TaskPatch {
  const patch: TaskPatch = { ...changedValues(opening, form, DETAIL_FIELDS), status: form.status };
  if (form.resourceIds) {
    const from = form.resourcesSeen ?? opening.resourceIds;
    patch.resourceIds = withOwnChanges(task.resourceIds, { from, to: form.resourceIds });
  }
  const todos = form.nextTodos?.items.length
    ? withTodos(form.todos ?? opening.todos, form.nextTodos.items)
    : form.todos;
  if (todos) patch.todos = { from: opening.todos, to: todos };
  if (form.percent !== undefined && !(todos ?? opening.todos).length) patch.percent = readPercent(form.percent);
  return patch;
}
