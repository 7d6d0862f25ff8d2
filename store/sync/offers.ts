import { putNotesBack, restoreRecords } from '@/core/edits/restore';
import type { AccountSync } from './account-sync';
import { distinct, type Notice } from './notices';

/** The notices that are shown and answered together with the first: those of its kind about its project. */
export function firstNotices(all: readonly Notice[]): Notice[] {
  const [first] = all;
  if (first?.kind === 'notes') return [first];
  return all.filter(({ kind, projectId }) => kind === first!.kind && projectId === first!.projectId);
}

export const subjectsOf = (notices: readonly Notice[]) => distinct(notices.flatMap(({ subjects }) => subjects));

/**
 * Puts back the work that such notices offer, and dismisses them once it is stored. Resolves to whether it was, and
 * rejects if the project has to be fetched and cannot be. `label` names the action for Undo.
 */
export async function acceptOffer(sync: AccountSync, notices: readonly Notice[], label: string): Promise<boolean> {
  const notice = notices[0]!;
  const subjects = subjectsOf(notices);
  const project = await sync.open(notice.projectId);
  const changes =
    notice.kind === 'notes'
      ? putNotesBack(project.plan, subjects[0]!.recordId, notice.text)
      : restoreRecords(project.plan, subjects);
  const saved = await project.commit(changes, label);
  if (saved) await sync.notices.dismiss(notices);
  return saved;
}
