import { useRef } from 'react';
import { useStore } from 'zustand';
import { useMessages } from '@/i18n';
import { shellMessages } from '@/i18n/messages/shell';
import { syncMessages } from '@/i18n/messages/sync';
import { acceptOffer, firstNotices, subjectsOf } from '@/store/sync/offers';
import { Banner } from '@/ui/Banner';
import { showToast } from '@/ui/Toast';
import { useSync } from '@/components/shared/state/sync';

/** Tells what became of work that the server refused or another device overruled, and offers it back. */
export function SyncNotice() {
  const t = useMessages(syncMessages);
  const shell = useMessages(shellMessages);
  const sync = useSync();
  const notices = firstNotices(useStore(sync.notices.state, (state) => state.notices));
  const accepting = useRef(false);
  if (notices.length === 0) return null;

  const { kind } = notices[0]!;
  const subjects = subjectsOf(notices);
  const what = t.named(subjects[0]!.name, subjects.length - 1);
  const dismiss = () => void sync.notices.dismiss(notices);
  if (kind === 'refused') return <Banner text={t.refused(what)} action={t.dismiss} onPress={dismiss} />;

  const [action, done] = (
    { deleted: [t.restore, t.restored], erased: [t.keepCopy, t.copied], notes: [t.putBack, t.notesPutBack] } as const
  )[kind];
  async function accept() {
    if (accepting.current) return;
    accepting.current = true;
    await acceptOffer(sync, notices, done(what)).then(
      (saved) => showToast(saved ? { text: done(what) } : { text: shell.notSaved, error: true }),
      () => showToast({ text: t.needsServer, error: true }),
    );
    accepting.current = false;
  }
  return (
    <Banner text={t[kind](what)} action={action} onPress={accept} decline={{ label: t.dismiss, onPress: dismiss }} />
  );
}
