import { useCallback, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { blankTask } from '@/core/edits/add-tasks';
import type { PlacingOptions } from '@/core/edits/plan-edit';
import { resolveProgress } from '@/core/edits/progress';
import { withTaskKept } from '@/core/edits/restore';
import { problemAt } from '@/core/model/problems';
import { findTask } from '@/core/plan/plan';
import { shownProgress, type Progress } from '@/core/plan/progress';
import { useProblemText } from '@/i18n/problems';
import { newId } from '@/platform/ids';
import { useProject } from '@/components/shared/state/project';
import { shownProblems } from '@/components/shared/fields/unfinished';
import { useNewOptions } from '@/components/shared/fields/useNewOptions';
import { readDetails, type TaskForm } from './form';
import { checkDetails, saveSubject, type Subject } from './preview';
import { useSchedule } from './useSchedule';

/**
 * The editor's form, and what saving it would do. Without an id it is for a new task. The parts that a keystroke leaves
 * alone keep their identity, so that it draws only its own group of fields again.
 */
export function useEditor(taskId: string | undefined, initial: TaskForm) {
  const { plan: current, newOptions, creating } = useNewOptions();
  const [openedOn] = useState(current);
  const { plan, restoring } = useMemo(
    () => withTaskKept(current, openedOn, taskId, { newId }),
    [current, openedOn, taskId],
  );
  const [seen] = useState(useProject().journal.position);
  const problemText = useProblemText();
  const [subject] = useState<Subject>(() => ({
    opening: findTask(plan, taskId ?? null) ?? blankTask(plan, taskId ?? newId(), Date.now()),
    isNew: taskId === undefined,
  }));
  const { opening, isNew } = subject;
  const [openingForm] = useState(initial);
  const [form, setForm] = useState(initial);
  const [attempted, setAttempted] = useState(false);
  const task = findTask(plan, opening.id) ?? opening;

  const details = readDetails(opening, task, form);
  const checked = checkDetails(plan, task, isNew ? { name: '', ...details } : details);
  const todos = details.todos?.to ?? task.todos;
  const progress = useShallow((own: Progress) => shownProgress(own, todos))(resolveProgress(task, details));
  const isComplete = progress.status === 'complete';
  const schedule = useSchedule({ plan, subject, form, setForm, isComplete, attempted });

  const patch = { ...details, ...schedule.patch };
  const problems = [...checked.problems, ...schedule.problems];
  const touched = (Object.keys(form) as (keyof TaskForm)[]).some(
    (field) => form[field] !== openingForm[field] && !(isNew && form[field] === ''),
  );
  const changesAnything = checked.changesAnything || schedule.changesAnything;
  const shown = useShallow((all: typeof problems) => shownProblems(all, attempted))(problems);
  const errorAt = useCallback(
    (field: string, item?: string) => problemText(problemAt(shown, field, item)),
    [problemText, shown],
  );
  const set = useCallback((change: TaskForm) => setForm((typed) => ({ ...typed, ...change })), []);
  const previewed = checked.changesAnything ? undefined : schedule.wholeEdit;
  const save = (options?: PlacingOptions) => saveSubject(plan, subject, { ...patch, ...options });
  return {
    plan,
    task,
    isNew,
    seen,
    /** Once another device has deleted the project for good, the plan that Save makes a copy of. */
    erasedPlan: current.project.erased ? openedOn : undefined,
    newOptions,
    form,
    patch,
    problems,
    progress,
    /** With those that are typed and not yet added. */
    todos,
    schedule,
    /** The edit that Save makes. */
    outcome: (options?: PlacingOptions) => creating(restoring(previewed && !options ? previewed : save(options))),
    setForm,
    set,
    unsaved: touched && (isNew || problems.length > 0 || changesAnything),
    /** From here on, fields that are still empty count as mistakes too. */
    markAttempted: () => setAttempted(true),
    attempted,
    errorAt,
  };
}

export type Editor = ReturnType<typeof useEditor>;
