import { useStore } from 'zustand';
import { distinct, restoring } from '@/store/sync/notices';
import { useMessages } from '@/i18n';
import { syncMessages } from '@/i18n/messages/sync';
import { Banner } from '@/ui/Banner';
import { useSync } from '@/components/shared/state/sync';

/** Tells what became of edits that the server refused, or whose records another device had deleted. */
export function SyncNotice() {
  const t = useMessages(syncMessages);
  const { notices, workspace } = useSync();
  const all = useStore(notices.state, (state) => state.notices);
  const [first] = all;
  if (!first) return null;

  const alike = all.filter(({ kind, projectId }) => kind === first.kind && projectId === first.projectId);
  const subjects = distinct(alike.flatMap((notice) => notice.subjects));
  const what = t.named(subjects[0]!.name, subjects.length - 1);
  const dismiss = () => void notices.dismiss(alike);
  if (first.kind === 'refused') return <Banner text={t.refused(what)} action={t.dismiss} onPress={dismiss} />;

  async function restore() {
    const project = workspace.state.getState().projects.get(first!.projectId);
    if (await project?.commit(restoring(subjects), t.restored(what))) dismiss();
  }
  const action = subjects.some(({ table }) => table === 'project') ? t.keepCopy : t.restore;
  return (
    <Banner text={t.deleted(what)} action={action} onPress={restore} decline={{ label: t.dismiss, onPress: dismiss }} />
  );
}
