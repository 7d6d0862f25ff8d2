import { batchEdit, type BatchPatch } from '@/core/edits/batch';
import type { Problem } from '@/core/model/problems';
import type { Plan, Task } from '@/core/plan/plan';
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
  return {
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
