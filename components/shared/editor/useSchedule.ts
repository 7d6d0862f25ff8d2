import { useMemo, useState, type Dispatch, type SetStateAction } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { problemAt } from '@/core/model/problems';
import { driverOf } from '@/core/plan/dependencies';
import { findTask, type Plan } from '@/core/plan/plan';
import type { DurationMode } from '@/core/time/duration';
import { shownProblems } from '@/components/shared/fields/unfinished';
import { calculatedField, scheduleFormOf, type ScheduleForm, type TaskForm } from './form';
import { previewSchedule, type Subject } from './preview';

interface Editing {
  plan: Plan;
  subject: Subject;
  form: TaskForm;
  setForm: Dispatch<SetStateAction<TaskForm>>;
  isComplete: boolean;
  attempted: boolean;
}

/** The editor's dates and links. It keeps its identity while other fields are typed in, so its rows are not drawn again. */
export function useSchedule({ plan, subject, form: wholeForm, setForm, isComplete, attempted }: Editing) {
  const form = useShallow(scheduleFormOf)(wholeForm);
  const preview = useMemo(() => previewSchedule(plan, subject, form, isComplete), [plan, subject, form, isComplete]);
  // Half-typed input leaves the dates as they last were.
  const [lastResult, setLastResult] = useState(preview.result);
  if (preview.result && preview.result !== lastResult) setLastResult(preview.result);

  return useMemo(() => {
    const { patch, problems, result, wholeEdit } = preview;
    const task = findTask(plan, subject.opening.id) ?? subject.opening;
    const after = result ?? lastResult ?? { plan, task };
    const shown = shownProblems(problems, attempted);
    const set = (change: ScheduleForm) => setForm((typed) => ({ ...typed, ...change }));

    /** The start stays, unless it is typed or calculated. */
    function setMode(durationMode: DurationMode, alongWith?: ScheduleForm) {
      const change = { ...alongWith, durationMode, keptStart: undefined };
      const next = { ...form, ...change };
      const { start } = after.task;
      const isFree = next.start !== undefined || calculatedField(next) === 'start';
      const stays = isFree || previewSchedule(plan, subject, next, isComplete).result?.task.start === start;
      set(stays ? change : { ...change, keptStart: start });
    }

    return {
      plan,
      task,
      form,
      patch,
      problems,
      /** The plan and the task with the dates and links that saving gives. */
      after,
      /** The link that then sets the start. */
      driver: findTask(after.plan, task.id) && driverOf(after.plan, after.task),
      effect: result?.effect,
      wholeEdit,
      changesAnything: Boolean(result?.changesAnything),
      shownProblem: (field: string, item?: string) => problemAt(shown, field, item),
      set,
      setForm,
      setMode,
    };
  }, [plan, subject, form, setForm, isComplete, attempted, preview, lastResult]);
}

export type Schedule = ReturnType<typeof useSchedule>;
