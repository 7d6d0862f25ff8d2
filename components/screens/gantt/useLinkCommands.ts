import { linkTasks } from '@/core/edits/links';
import { findTask } from '@/core/plan/plan';
import { useMessages } from '@/i18n';
import { ganttMessages } from '@/i18n/messages/gantt';
import { haptics } from '@/platform/haptics';
import { useProject } from '@/components/shared/state/project';
import { useApply, type ApplyOptions } from '@/components/shared/state/useApply';

export interface LinkCommands {
  link(parentId: string, childId: string, show: ApplyOptions['show']): void;
  unlink(childId: string, show: ApplyOptions['show']): void;
}

export function useLinkCommands(): LinkCommands {
  const t = useMessages(ganttMessages);
  const project = useProject();
  const apply = useApply();
  const nameOf = (id: string) => findTask(project.plan, id)?.name ?? '';
  const parentOf = (id: string) => project.plan.outline.parentOf.get(id);
  return {
    link(parentId, childId, show) {
      const former = parentOf(childId);
      const label = t.linked(nameOf(parentId), nameOf(childId));
      const detail = former && t.replaced(nameOf(former));
      if (apply(linkTasks(project.plan, parentId, [childId]), label, { detail, show })) haptics.complete();
    },
    unlink(childId, show) {
      const former = parentOf(childId);
      if (!former) return;
      haptics.select();
      apply(linkTasks(project.plan, null, [childId]), t.unlinked(nameOf(former), nameOf(childId)), { show });
    },
  };
}
