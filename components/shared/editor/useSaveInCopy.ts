import { useRef } from 'react';
import { copyProject } from '@/core/edits/copy';
import { planAfter } from '@/core/edits/preview';
import type { Change } from '@/core/model/changes';
import type { Plan } from '@/core/plan/plan';
import { useMessages } from '@/i18n';
import { shellMessages } from '@/i18n/messages/shell';
import { syncMessages } from '@/i18n/messages/sync';
import { newId } from '@/platform/ids';
import { showToast } from '@/ui/Toast';
import { openProject } from '@/components/shared/state/navigation';
import { useWorkspace } from '@/components/shared/state/workspace';

/** For an edit whose project has been deleted for good: stores a copy of the project with the edit, and opens it. */
export function useSaveInCopy(): (plan: Plan, changes: readonly Change[], onSaved: () => void) => void {
  const t = useMessages(syncMessages);
  const shell = useMessages(shellMessages);
  const workspace = useWorkspace();
  const started = useRef(false);
  return (plan, changes, onSaved) => {
    if (started.current) return;
    started.current = true;
    const id = newId();
    workspace.createProject(id, copyProject(planAfter(plan, changes), id)).then(
      () => {
        onSaved();
        openProject(id, 'tasks');
        const what = t.named(plan.project.name, 0);
        showToast({ text: t.copied(what), detail: t.erased(what) });
      },
      () => {
        started.current = false;
        showToast({ text: shell.notSaved, error: true });
      },
    );
  };
}
