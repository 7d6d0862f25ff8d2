import { duplicateTask } from '@/core/edits/add-tasks';
import { deleteAndCloseUp, deleteTasks } from '@/core/edits/delete-tasks';
import { saveTask, type TaskPatch } from '@/core/edits/save-task';
import { withDescendants } from '@/core/plan/family';
import { findTask } from '@/core/plan/plan';
import { useMessages } from '@/i18n';
import { scheduleMessages } from '@/i18n/messages/schedule';
import { taskMessages } from '@/i18n/messages/tasks';
import { thisDevice } from '@/store/device';
import { ask } from '@/ui/Confirm';
import { useProject } from '@/components/shared/state/project';
import { useApply, type ApplyOptions } from '@/components/shared/state/useApply';
import { useEffectText } from '@/components/shared/state/useEffectText';

/** The edits that any view can make to tasks without the editor, each with its toast and its Undo. */
export function useTaskCommands() {
  const t = useMessages(taskMessages);
  const schedule = useMessages(scheduleMessages);
  const effectText = useEffectText();
  const project = useProject();
  const apply = useApply();
  const nameOf = (id: string) => findTask(project.plan, id)?.name ?? '';

  return {
    update: (id: string, patch: TaskPatch, options?: ApplyOptions): boolean =>
      apply(saveTask(project.plan, id, patch), t.updated(nameOf(id)), {
        leavingCompleted: (plan) => saveTask(plan, id, { ...patch, leaveCompleted: true }),
        ...options,
      }),

    /** Gives the copy's id. */
    duplicate(id: string): string | undefined {
      const outcome = duplicateTask(project.plan, id, thisDevice);
      return apply(outcome, t.duplicated(nameOf(id))) && outcome.ok ? outcome.id : undefined;
    },

    /** Asks first what is to become of children that are not among the tasks. */
    remove(ids: readonly string[], onRemoved?: () => void): void {
      const deletion = (children: 'delete' | 'unlink' | 'closeUp') =>
        children === 'closeUp'
          ? deleteAndCloseUp(project.plan, ids, thisDevice)
          : deleteTasks(project.plan, ids, children);
      const run = (children: Parameters<typeof deletion>[0]) => {
        const outcome = deletion(children);
        const count = outcome.ok ? outcome.deleted : 0;
        const label = count === 1 ? t.deleted(nameOf(ids[0]!)) : t.deletedMany(count);
        onRemoved?.();
        apply(outcome, label);
      };
      const family = withDescendants(project.plan, ids).size;
      if (family === ids.length) return run('delete');
      const answer = (children: Parameters<typeof deletion>[0], label: string) => {
        const outcome = deletion(children);
        const note = outcome.ok && outcome.finish ? effectText.finish(outcome.finish) : undefined;
        return { label, note, danger: children === 'delete', onPress: () => run(children) };
      };
      ask({
        title: t.deleteParentQuestion,
        detail: `${t.deleteParentDetail(family - ids.length)} ${schedule.closeUpDetail}.`,
        answers: [
          answer('delete', t.deleteAll(family)),
          answer('unlink', t.unlinkChildren),
          answer('closeUp', schedule.closeUp),
        ],
      });
    },
  };
}
