import { useMemo } from 'react';
import { eraseRecords, restoreRecords } from '@/core/edits/restore';
import { deletedTasks, type DeletedTask } from '@/core/queries/deleted-tasks';
import { useMessages } from '@/i18n';
import { deletedMessages } from '@/i18n/messages/deleted';
import { syncMessages } from '@/i18n/messages/sync';
import { Button } from '@/ui/Button';
import { showToast } from '@/ui/Toast';
import { usePlan, usePresent, useProject } from '@/components/shared/state/project';
import { useApply } from '@/components/shared/state/useApply';
import { DeletedSheet } from './DeletedSheet';

const keysOf = ({ family }: DeletedTask) => family.map((recordId) => ({ table: 'tasks' as const, recordId }));

function DeletedTasks() {
  const t = useMessages(deletedMessages);
  const sync = useMessages(syncMessages);
  const project = useProject();
  const plan = usePlan();
  const apply = useApply();
  async function erase(task: DeletedTask, what: string) {
    if (await project.erase(eraseRecords(project.plan, keysOf(task)))) showToast({ text: t.erased(what) });
  }
  return (
    <DeletedSheet
      items={useMemo(() => deletedTasks(plan.facts), [plan.facts])}
      hint={t.noTasks}
      zone={plan.calendar.zone}
      onRestore={(task, what) =>
        apply({ ok: true, changes: restoreRecords(project.plan, keysOf(task)) }, sync.restored(what))
      }
      onErase={erase}
    />
  );
}

export function DeletedTasksButton() {
  const t = useMessages(deletedMessages);
  const present = usePresent();
  return <Button variant="outlined" icon="trash" label={t.title} onPress={() => present(<DeletedTasks />)} />;
}
