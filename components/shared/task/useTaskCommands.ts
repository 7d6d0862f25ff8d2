import { duplicateTask } from '@/core/edits/add-tasks';
import { deleteTasks } from '@/core/edits/delete-tasks';
import { saveTask, type TaskPatch } from '@/core/edits/save-task';
import { withDescendants } from '@/core/plan/family';
import { findTask } from '@/core/plan/plan';
import { useMessages } from '@/i18n';
import { taskMessages } from '@/i18n/messages/tasks';
import { thisDevice } from '@/store/device';
import { ask } from '@/ui/Confirm';
import { useProject } from '@/components/shared/state/project';
import { useApply, type ApplyOptions } from '@/components/shared/state/useApply';

/** The edits that any view can make to tasks without the editor, each with its toast and its Undo. */
export function useTaskCommands() {
  const t = useMessages(taskMessages);
  const project = useProject();
  const apply = useApply();
  const nameOf = (id: string) => findTask(project.plan, id)?.name ?? '';

  return {
    update: (id: string, patch: TaskPatch, options?: ApplyOptions): boolean =>
      apply(saveTask(project.plan, id, patch), t.updated(nameOf(id)), options),

    /** Gives the copy's id. */
    duplicate(id: string): string | undefined {
      const outcome = duplicateTask(project.plan, id, thisDevice);
      return apply(outcome, t.duplicated(nameOf(id))) && outcome.ok ? outcome.id : undefined;
    },

    /** Asks first what is to become of children that are not among the tasks. */
    remove(ids: readonly string[], onRemoved?: () => void): void {
      const run = (children: 'delete' | 'unlink') => {
        const outcome = deleteTasks(project.plan, ids, children);
        const count = outcome.ok ? outcome.deleted : 0;
        const label = count === 1 ? t.deleted(nameOf(ids[0]!)) : t.deletedMany(count);
        onRemoved?.();
        apply(outcome, label);
      };
      const family = withDescendants(project.plan, ids).size;
      if (family === ids.length) return run('delete');
      ask({
        title: t.deleteParentQuestion,
        detail: t.deleteParentDetail(family - ids.length),
        answers: [
          { label: t.deleteAll(family), danger: true, onPress: () => run('delete') },
          { label: t.unlinkChildren, onPress: () => run('unlink') },
        ],
      });
    },
  };
}
