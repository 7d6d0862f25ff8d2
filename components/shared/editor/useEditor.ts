import { useMemo, useState } from 'react';
import { addTasks, asNewTask, blankTask } from '@/core/edits/add-tasks';
import { resolveProgress } from '@/core/edits/progress';
import { withTaskKept } from '@/core/edits/restore';
import { saveTask } from '@/core/edits/save-task';
import { resolveTiming, type Placed } from '@/core/edits/timing';
import { problemAt } from '@/core/model/problems';
import { findTask } from '@/core/plan/plan';
import { shownProgress } from '@/core/plan/progress';
import { useProblemText } from '@/i18n/problems';
import { newId } from '@/platform/ids';
import { usePlan, useProject } from '@/components/shared/state/project';
import { shownProblems } from '@/components/shared/fields/unfinished';
import { readForm, type TaskForm } from './form';

/** The editor's form, and what saving it would do. Without an id it is for a new task. */
export function useEditor(taskId: string | undefined, initial: TaskForm) {
  const current = usePlan();
  const [openedOn] = useState(current);
  const { plan, restoring } = useMemo(
    () => withTaskKept(current, openedOn, taskId, { newId }),
    [current, openedOn, taskId],
  );
  const [seen] = useState(useProject().journal.position);
  const problemText = useProblemText();
  const [opening] = useState(() => findTask(plan, taskId ?? null) ?? blankTask(plan, taskId ?? newId(), Date.now()));
  const [openedAt] = useState(Date.now);
  const [openingForm] = useState(initial);
  const [form, setForm] = useState(initial);
  const [attempted, setAttempted] = useState(false);
  const task = findTask(plan, opening.id) ?? opening;
  const isNew = taskId === undefined;

  const preview = useMemo(() => {
    const typed = readForm(plan.calendar, opening, form);
    const patch = isNew ? asNewTask(opening, typed.patch) : typed.patch;
    const saved = isNew ? undefined : restoring(saveTask(plan, opening.id, patch));
    const outcome = saved ?? addTasks(plan, [patch], { newId: () => opening.id, now: () => openedAt });
    const timing = resolveTiming(plan.calendar, task, patch);
    const placed: Placed = timing.ok
      ? timing.placed
      : {
          ...task,
          milestone: patch.milestone ?? task.milestone,
          durationMode: patch.durationMode ?? task.durationMode,
        };
    return {
      patch,
      outcome,
      placed,
      problems: [...typed.problems, ...(outcome.ok ? [] : outcome.problems)],
      progress: shownProgress(resolveProgress(task, patch), patch.todos?.to ?? task.todos),
    };
  }, [plan, restoring, opening, openedAt, task, form, isNew]);

  const { outcome, problems } = preview;
  const touched = (Object.keys(form) as (keyof TaskForm)[]).some(
    (field) => form[field] !== openingForm[field] && !(isNew && form[field] === ''),
  );
  const shown = shownProblems(problems, attempted);
  return {
    ...preview,
    task,
    isNew,
    seen,
    form,
    setForm,
    set: (change: TaskForm) => setForm((current) => ({ ...current, ...change })),
    unsaved: touched && (isNew || problems.length > 0 || (outcome.ok && outcome.changes.length > 0)),
    /** From here on, fields that are still empty count as mistakes too. */
    markAttempted: () => setAttempted(true),
    attempted,
    errorAt: (field: string, item?: string) => problemText(problemAt(shown, field, item)),
  };
}

export type Editor = ReturnType<typeof useEditor>;
