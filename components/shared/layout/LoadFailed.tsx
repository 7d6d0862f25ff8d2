import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { shellMessages } from '@/i18n/messages/shell';
import { Button } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { useWorkspace } from '@/components/shared/state/workspace';

export function LoadFailed() {
  const t = useMessages(shellMessages);
  const common = useMessages(commonMessages);
  const workspace = useWorkspace();
  return (
    <Empty icon="error" title={t.loadFailed} hint={t.loadFailedHint}>
      <Button large variant="solid" label={common.retry} onPress={() => void workspace.load()} />
    </Empty>
  );
}
