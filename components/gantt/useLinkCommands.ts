import { linkTasks } from '@/core/edits/links';
import { findTask } from '@/core/plan/plan';
import { useMessages } from '@/i18n';
import { ganttMessages } from '@/i18n/messages/gantt';
import { haptics } from '@/platform/haptics';
import { useProject } from '../project/context';
import { useApply } from '../project/useApply';

export interface LinkCommands {
  link(parentId: string, childId: string): boolean;
  unlink(childId: string): void;
}

export function useLinkCommands(): LinkCommands {
  const t = useMessages(ganttMessages);
  const project = useProject();
  const apply = useApply();
  const nameOf = (id: string) => findTask(project.plan, id)?.name ?? '';
  const parentOf = (id: string) => project.plan.outline.parentOf.get(id);
  return {
    link(parentId, childId) {
      const former = parentOf(childId);
      const label = t.linked(nameOf(parentId), nameOf(childId));
      const linked = apply(linkTasks(project.plan, parentId, [childId]), label, {
        detail: former && t.replaced(nameOf(former)),
      });
      if (linked) haptics.complete();
      return linked;
    },
    unlink(childId) {
      const former = parentOf(childId);
      if (!former) return;
      haptics.select();
      apply(linkTasks(project.plan, null, [childId]), t.unlinked(nameOf(former), nameOf(childId)));
    },
  };
}
