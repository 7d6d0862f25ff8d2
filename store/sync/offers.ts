import type { AccountSync } from './account-sync';
import { changesOffered, distinct, isProjectCopy, type Notice } from './notices';

/** The first notice, with those that can be shown and answered together with it. */
export function firstNotices(all: readonly Notice[]): Notice[] {
  const [first] = all;
  if (first?.kind === 'notes' || first?.kind === 'erased') return [first];
  return all.filter(({ kind, projectId }) => kind === first!.kind && projectId === first!.projectId);
}

export const subjectsOf = (notices: readonly Notice[]) => distinct(notices.flatMap(({ subjects }) => subjects));

async function putBack(sync: AccountSync, notices: readonly Notice[], label: string): Promise<boolean> {
  const notice = notices[0]!;
  if (notice.kind === 'erased' && isProjectCopy(notice)) {
    if (sync.workspace.state.getState().projects.has(notice.copy.projectId)) return true;
    return sync.workspace.createProject(notice.copy.projectId, notice.copy.changes).then(
      () => true,
      () => false,
    );
  }
  const project = await sync.open(notice.projectId);
  return project.commit(changesOffered(project.plan, { ...notice, subjects: subjectsOf(notices) }), label);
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
