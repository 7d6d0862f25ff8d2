import { saveTask } from '@/core/edits/save-task';
import type { TimingPatch } from '@/core/edits/timing';
import { findTask } from '@/core/plan/plan';
import { groupByPhase, withFoldToggled } from '@/core/queries/groups';
import type { Span } from '@/core/time/schedule';
import { useFormats, useMessages } from '@/i18n';
import { ganttMessages } from '@/i18n/messages/gantt';
import { haptics } from '@/platform/haptics';
import { showToast } from '@/ui/Toast';
import { useOpenEditor } from '@/components/shared/editor/useOpenEditor';
import { useAddAfter } from '@/components/shared/quick-add/AddAfter';
import { useProject } from '@/components/shared/state/project';
import { useEffectText } from '@/components/shared/state/useEffectText';
import { tasksShownNow } from '@/components/shared/state/useShownTasks';
import { useTaskCommands } from '@/components/shared/task/useTaskCommands';
import { useLinkCommands, type LinkCommands, type ShowResult } from './useLinkCommands';

/** What the chart does to the plan and to its preferences. */
export interface ChartCommands extends LinkCommands {
  edit(id: string): void;
  addAfter(id: string, onAdded: (id: string) => void): void;
  /** Gives the task's new dates, if it has moved. */
  move(id: string, patch: TimingPatch, show: ShowResult): Span | undefined;
  fold(key: string): void;
  /** Unfolds a task's phase, and tells whether it will have a row. If a filter hides it, it says so. */
  uncover(id: string): boolean;
}

export function useChartCommands(): ChartCommands {
  const t = useMessages(ganttMessages);
  const formats = useFormats();
  const effectText = useEffectText();
  const project = useProject();
  const tasks = useTaskCommands();
  const prefs = () => project.state.getState().prefs;
  const fold = (key: string) => project.setPrefs({ foldedGroups: withFoldToggled(prefs().foldedGroups, key) });
  return {
    ...useLinkCommands(),
    edit: useOpenEditor(),
    addAfter: useAddAfter(),
    move(id, patch, show) {
      const outcome = saveTask(project.plan, id, patch);
      const span = outcome.ok ? outcome.spanOf(id) : undefined;
      if (outcome.ok && outcome.changes.length === 0) {
        const text = effectText.result(outcome);
        if (text) show({ text });
        return undefined;
      }
      if (tasks.update(id, patch, { detail: span && formats.span(span, project.plan.calendar), show }))
        haptics.complete();
      return span;
    },
    fold(key) {
      haptics.select();
      fold(key);
    },
    uncover(id) {
      const task = findTask(project.plan, id);
      if (!task) return false;
      const isShown = tasksShownNow(project.plan, prefs()).includes(task);
      const { key } = groupByPhase(project.plan, [task])[0]!;
      if (!isShown) showToast({ text: t.filteredOut(task.name) });
      else if (prefs().groupByPhase && prefs().foldedGroups.includes(key)) fold(key);
      return isShown;
    },
  };
}
