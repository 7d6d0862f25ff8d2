import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { syncMessages } from '@/i18n/messages/sync';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { useSession } from '@/components/shared/state/session';
import { useDownload, useSyncState } from '@/components/shared/state/sync';

/** Why syncing fails, unless it is only the connection. */
function useCause(): string | undefined {
  const t = useMessages(syncMessages);
  const failure = useSyncState(({ failures }) => failures.find(({ trouble }) => trouble !== 'offline'));
  if (!failure) return undefined;
  const { code, message } = failure;
  return code === 'appOutdated' || code === 'serverOutdated' || code === 'tooManyProjects' ? t[code] : t.error(message);
}

function useRetry(): { label: string; onPress(): void } {
  const open = useSession((state) => state.open);
  return { label: useMessages(commonMessages).retry, onPress: () => open?.wake() };
}

/** Explains what the badge only names. */
export function SyncTrouble() {
  const t = useMessages(syncMessages);
  const { label, onPress } = useRetry();
  const incomplete = useDownload() === 'failed';
  const text = useCause() ?? (incomplete ? t.downloadIncomplete : undefined);
  return text ? <Banner text={text} action={label} onPress={onPress} /> : null;
}

/** Stands in the place of projects that the first download has not brought. */
export function DownloadFailed() {
  const t = useMessages(syncMessages);
  const retry = useRetry();
  return (
    <Empty icon="cloudOff" title={t.downloadFailed} hint={useCause() ?? t.downloadFailedHint}>
      <Button large variant="solid" {...retry} />
    </Empty>
  );
}
