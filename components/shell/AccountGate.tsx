import type { ReactNode } from 'react';
import { useMessages } from '@/i18n';
import { accountMessages } from '@/i18n/messages/account';
import { commonMessages } from '@/i18n/messages/common';
import { shellMessages } from '@/i18n/messages/shell';
import { announce } from '@/platform/announce';
import { session } from '@/store/session/current';
import { Button } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { OverlayHost } from '@/ui/Overlay';
import { removeAllLayers } from '@/ui/Overlay/stack';
import { dismissToast } from '@/ui/Toast';
import { WorkspaceContext } from '@/components/shared/state/workspace';
import { SyncContext } from '@/components/shared/state/sync';
import { useSession } from '@/components/shared/state/session';

// An open sheet, a toast or its spoken text would show one account's data to the next.
session.state.subscribe(({ open }, before) => {
  if (open === before.open) return;
  removeAllLayers();
  dismissToast();
  announce('');
});

function SessionFailed() {
  const t = useMessages(accountMessages);
  const shell = useMessages(shellMessages);
  const common = useMessages(commonMessages);
  return (
    <Empty icon="error" title={t.sessionFailed} hint={shell.loadFailedHint}>
      <Button large variant="solid" label={common.retry} onPress={() => void session.load()} />
    </Empty>
  );
}

/** Gives its children the signed-in account's projects. Without an account it shows `signIn` in their place. */
export function AccountGate({ signIn, children }: { signIn: ReactNode; children: ReactNode }) {
  const status = useSession((state) => state.status);
  const open = useSession((state) => state.open);
  if (status === 'loading') return null;
  if (!open) return <OverlayHost>{status === 'failed' ? <SessionFailed /> : signIn}</OverlayHost>;
  return (
    <WorkspaceContext key={open.token} value={open.workspace}>
      <SyncContext value={open.sync}>
        <OverlayHost>{children}</OverlayHost>
      </SyncContext>
    </WorkspaceContext>
  );
}
