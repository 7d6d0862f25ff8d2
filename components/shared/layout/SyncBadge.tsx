import { StyleSheet, View } from 'react-native';
import { useMessages } from '@/i18n';
import { syncMessages } from '@/i18n/messages/sync';
import type { ProjectState } from '@/store/project-store';
import { statusOf, type SyncStatus } from '@/store/sync/account-sync';
import { Icon, type IconName } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { useProjectsWhere } from '@/components/shared/state/workspace';
import { useSyncState } from '@/components/shared/state/sync';

const ICONS: Record<SyncStatus, IconName> = { synced: 'cloudDone', syncing: 'sync', offline: 'cloudOff' };

const hasFailed = (state: ProjectState) => state.saveFailed;

interface SyncBadgeProps {
  /** Without one it speaks of the whole account. */
  projectId?: string;
  /** For a top bar: small, and there only while offline. */
  compact?: boolean;
}

export function SyncBadge({ projectId, compact }: SyncBadgeProps) {
  const t = useMessages(syncMessages);
  const theme = useTheme();
  const status = useSyncState((state) => statusOf(state, projectId));
  const offline = status === 'offline';
  // "Changes saved" would contradict the warning that the device's storage fails.
  const notSaved = useProjectsWhere(hasFailed).length > 0;
  if (notSaved || (compact && !offline)) return null;
  const color = offline ? theme.warn[12] : theme.accent[11];
  const pill = { backgroundColor: theme.warn[4], paddingHorizontal: compact ? 5 : 8 };
  return (
    <View
      testID="sync-badge"
      role={offline && !projectId ? 'status' : undefined}
      style={[styles.badge, offline && pill]}
    >
      {!compact && <Icon name={ICONS[status]} size={16} colour={color} />}
      <Text variant={compact ? 'tiny' : 'chip'} style={[styles.text, { color }]}>
        {t.status[status]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingVertical: 1,
    borderRadius: 10,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
  text: { flexShrink: 1 },
});
