import { putNotesBack, restoreRecords } from '@/core/edits/restore';
import type { AccountSync } from './account-sync';
import { distinct, type Notice } from './notices';

/** The first notice, with those that can be shown and answered together with it. */
export function firstNotices(all: readonly Notice[]): Notice[] {
  const [first] = all;
  if (first?.kind === 'notes' || first?.kind === 'erased') return [first];
  return all.filter(({ kind, projectId }) => kind === first!.kind && projectId === first!.projectId);
}

export const subjectsOf = (notices: readonly Notice[]) => distinct(notices.flatMap(({ subjects }) => subjects));

async function putBack(sync: AccountSync, notices: readonly Notice[], label: string): Promise<boolean> {
  const notice = notices[0]!;
  if (notice.kind === 'erased' && notice.copy.projectId !== notice.projectId) {
    return sync.workspace.createProject(notice.copy.projectId, notice.copy.changes).then(
      () => true,
      () => false,
    );
  }
  const project = await sync.open(notice.projectId);
  const subjects = subjectsOf(notices);
  if (notice.kind === 'erased') return project.commit(notice.copy.changes, label);
  if (notice.kind === 'notes')
    return project.commit(putNotesBack(project.plan, subjects[0]!.recordId, notice.text), label);
  return project.commit(restoreRecords(project.plan, subjects), label);
}

/**
 * Puts back the work that such notices offer, and dismisses them once it is stored. Resolves to whether it was, and
 * rejects if the project has to be fetched and cannot be. `label` names the action for Undo.
 */
export async function acceptOffer(sync: AccountSync, notices: readonly Notice[], label: string): Promise<boolean> {
  const saved = await putBack(sync, notices, label);
  if (saved) await sync.notices.dismiss(notices);
  return saved;
}
