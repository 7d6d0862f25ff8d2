import { useEffect } from 'react';
import { linkTasks } from '@/core/edits/links';
import { findTask } from '@/core/plan/plan';
import { useMessages } from '@/i18n';
import { ganttMessages } from '@/i18n/messages/gantt';
import { haptics } from '@/platform/haptics';
import { dismissToast, useToast } from '@/ui/Toast';
import { useProject } from '@/components/shared/state/project';
import { useApply } from '@/components/shared/state/useApply';
import type { Viewport } from './viewport';

/** Takes the result in words, in place of a toast. */
type Report = (result: string) => void;

export interface LinkCommands {
  link(parentId: string, childId: string, report?: Report): void;
  unlink(childId: string, report?: Report): void;
}

/** Their toasts stand above the rows, where the next link may begin. */
export function useLinkCommands(viewport: Viewport): LinkCommands {
  const t = useMessages(ganttMessages);
  const project = useProject();
  const apply = useApply();
  // In another view that place would be in the way.
  useEffect(() => () => void (useToast.getState().notice?.above && dismissToast()), []);
  const nameOf = (id: string) => findTask(project.plan, id)?.name ?? '';
  const parentOf = (id: string) => project.plan.outline.parentOf.get(id);
  return {
    link(parentId, childId, report) {
      const former = parentOf(childId);
      const label = t.linked(nameOf(parentId), nameOf(childId));
      const options = { detail: former && t.replaced(nameOf(former)), quiet: Boolean(report), above: viewport.rowsTop };
      if (!apply(linkTasks(project.plan, parentId, [childId]), label, options)) return;
      haptics.complete();
      report?.(label + (former ? t.inPlaceOf(nameOf(former)) : ''));
    },
    unlink(childId, report) {
      const former = parentOf(childId);
      if (!former) return;
      const label = t.unlinked(nameOf(former), nameOf(childId));
      haptics.select();
      apply(linkTasks(project.plan, null, [childId]), label, { quiet: Boolean(report), above: viewport.rowsTop });
      report?.(label);
    },
  };
}
