import { useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { useMessages } from '@/i18n';
import { accountMessages } from '@/i18n/messages/account';
import { commonMessages } from '@/i18n/messages/common';
import { shellMessages } from '@/i18n/messages/shell';
import { announce } from '@/platform/announce';
import { setPreferences } from '@/store/preferences';
import { session } from '@/store/session/current';
import { Button } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { OverlayHost, present } from '@/ui/Overlay';
import { removeAllLayers } from '@/ui/Overlay/stack';
import { dismissToast } from '@/ui/Toast';
import { LostProjectsSheet, useLostAccount } from '@/components/shared/account/LostProjects';
import { openProjectList, useCurrentRoute } from '@/components/shared/state/navigation';
import { useWorkspace, useWorkspaceState, WorkspaceContext } from '@/components/shared/state/workspace';
import { SyncContext, useDownload } from '@/components/shared/state/sync';
import { useSession } from '@/components/shared/state/session';

// An open sheet, a toast or its spoken text would show one account's data to the next.
session.state.subscribe(({ open }, before) => {
  if (open === before.open) return;
  removeAllLayers();
  dismissToast();
  announce('');
  const afterSignIn = before.status === 'ready';
  useCurrentRoute.setState({ screen: undefined, projectId: undefined, drawerOpen: false, afterSignIn });
  // Nor is the language that was picked for one sign-in meant for the next.
  if (before.open) setPreferences({ locale: null }).catch(() => {});
});

/** A sign-in starts at the address that the last session left. If that is no project of this account, it moves on. */
function LeaveOthersProject() {
  const workspace = useWorkspace();
  const downloaded = useDownload() === 'done';
  const knowsProjects = useWorkspaceState((state) => state.status === 'ready') && downloaded;
  const isDue = useCurrentRoute((route) => route.afterSignIn && route.screen !== undefined);
  useLayoutEffect(() => {
    if (!isDue || !knowsProjects) return;
    useCurrentRoute.setState({ afterSignIn: false });
    const { projectId } = useCurrentRoute.getState();
    if (projectId && workspace.needsCopyOf(projectId)) openProjectList();
  }, [isDue, knowsProjects, workspace]);
  return null;
}

/** On the Project List, once a launch or sign-in. After that, the account's sheet leads there. */
function OfferLostProjects() {
  const account = useLostAccount();
  const onList = useCurrentRoute((route) => route.screen === 'projects');
  const offered = useRef<string>(undefined);
  useEffect(() => {
    if (!account || !onList || offered.current === account.id) return;
    offered.current = account.id;
    present(<LostProjectsSheet account={account} />);
  }, [account, onList]);
  return null;
}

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
        <LeaveOthersProject />
        <OfferLostProjects />
      </SyncContext>
    </WorkspaceContext>
  );
}
