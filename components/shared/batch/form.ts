import { batchEdit, type BatchPatch } from '@/core/edits/batch';
import { sameProgress } from '@/core/edits/progress';
import type { Problem } from '@/core/model/problems';
import type { Plan, Task } from '@/core/plan/plan';
import { ledBy } from '@/core/plan/progress';
import type { Calendar } from '@/core/time/calendar';
import { readNumber, readPercent } from '@/core/typed/values';
import { readTiming, type DurationValue, type TypedTiming } from '@/components/shared/fields/typed';

/** The sheet as typed. A field is unset while it is undefined, or its text is empty. */
export interface BatchForm extends TypedTiming, Omit<BatchPatch, keyof TypedTiming | 'percent' | 'shift'> {
  percent: string;
  duration: DurationValue;
  shift: DurationValue;
}

export const UNSET: BatchForm = { percent: '', duration: { text: '', unit: 'day' }, shift: { text: '', unit: 'day' } };

export const hasText = ({ text }: { text: string }): boolean => text.trim() !== '';

/** Sets some fields. Of a status and a percent that contradict each other, the one touched last stays set. */
export function withFields(form: BatchForm, change: Partial<BatchForm>): BatchForm {
  const next = { ...form, ...change };
  const both = next.status && { status: next.status, percent: readPercent(next.percent) };
  if (!both || Number.isNaN(both.percent)) return next;
  if (sameProgress(ledBy('status', both), both) && sameProgress(ledBy('percent', both), both)) return next;
  return change.status ? { ...next, percent: '' } : { ...next, status: undefined };
}

function readBatchForm(calendar: Calendar, form: BatchForm): { patch: BatchPatch; problems: Problem[] } {
  const { start, end, duration, percent, shift, ...chosen } = form;
  const { timing, problems } = readTiming(calendar, { start, end, duration: hasText(duration) ? duration : undefined });
  const patch = {
    ...chosen,
    ...timing,
    percent: percent.trim() ? readPercent(percent) : undefined,
    shift: hasText(shift) ? { value: readNumber(shift.text), unit: shift.unit } : undefined,
  };
  return { patch, problems };
}

const setsAnything = ({ leaveCompleted: _leave, ...fields }: BatchPatch): boolean =>
  Object.values(fields).some((value) => value !== undefined);

/** What applying the form would do. There is an outcome only if there are no problems. */
export function previewBatch(plan: Plan, ids: ReadonlySet<string>, form: BatchForm) {
  const { patch, problems } = readBatchForm(plan.calendar, form);
  const edit = batchEdit(plan, ids, patch);
  const moving = patch.leaveCompleted ? batchEdit(plan, ids, { ...patch, leaveCompleted: false }) : edit;
  return {
    /** The completed tasks that the edit moves, or would if they were not left. */
    completed: moving.ok ? moving.completedMoved : 0,
    outcome: problems.length || !edit.ok ? undefined : edit,
    problems: [...problems, ...(edit.ok ? [] : edit.problems)],
    isSet: problems.length > 0 || setsAnything(patch),
  };
}

/** One of the tasks if `key` gives the same value for all, else undefined. */
export function taskWithCommonValue(tasks: readonly Task[], key: (task: Task) => unknown): Task | undefined {
  const [first] = tasks;
  return first && tasks.every((task) => key(task) === key(first)) ? first : undefined;
}
