import { StyleSheet } from 'react-native';
import { useMessages } from '@/i18n';
import { accountMessages } from '@/i18n/messages/account';
import { session } from '@/store/session/current';
import { isCutOff } from '@/store/sync/sync-state';
import { ask, useAskToDiscard } from '@/ui/Confirm';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';
import { useWorkspace } from '@/components/shared/state/workspace';
import { openProjectList } from '@/components/shared/state/navigation';
import { useSync, useSyncState } from '@/components/shared/state/sync';
import { SidebarItem } from './SidebarItem';
import { useSession } from '@/components/shared/state/session';

/** For the sidebar: who is signed in, and the way out. */
export function SignOut() {
  const t = useMessages(accountMessages);
  const workspace = useWorkspace();
  const offline = useSyncState(isCutOff);
  const { notices } = useSync();
  const askToDiscard = useAskToDiscard();
  const user = useSession((state) => state.stored.account?.user);

  function signOut() {
    // The next account must not start at this one's project.
    openProjectList();
    session.signOut().catch(() => showToast({ text: t.problems.notStored, error: true }));
  }

  function warnFirst() {
    const warnings = [
      workspace.unsent > 0 && { title: t.unsentTitle, detail: workspace.hasUnsaved ? t.unsavedDetail : t.unsentDetail },
      notices.state.getState().notices.length > 0 && { title: t.noticesTitle, detail: t.noticesDetail },
      offline && { title: t.offlineTitle, detail: t.offlineDetail },
    ].filter((warning) => warning !== false);
    if (!warnings[0]) return signOut();
    ask({
      title: warnings[0].title,
      detail: warnings.map(({ detail }) => detail).join('\n\n'),
      answers: [{ label: t.signOutAnyway, danger: true, onPress: signOut }],
    });
  }

  return (
    <>
      <SidebarItem
        label={t.signOut}
        icon="logout"
        onPress={() => (session.hasUnsavedInput ? askToDiscard(warnFirst) : warnFirst())}
      />
      <Text variant="secondary" tone="accent" numberOfLines={1} style={styles.who}>
        {user?.email ?? user?.displayName}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ who: { paddingHorizontal: 12, paddingBottom: 4 } });
