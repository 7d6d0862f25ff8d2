import { StyleSheet, View } from 'react-native';
import { useMessages } from '@/i18n';
import { syncMessages } from '@/i18n/messages/sync';
import { statusOf, type SyncStatus } from '@/store/sync/sync-state';
import { Icon, type IconName } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { useSyncState } from '@/components/shared/state/sync';
import { TOP_BAR_TEXT_LIMIT } from './panel';
import { useProjectsNotSaved } from './SaveWarning';

const ICONS: Partial<Record<SyncStatus, IconName>> = { synced: 'cloudDone', syncing: 'sync', offline: 'cloudOff' };

interface SyncBadgeProps {
  /** Without one it speaks of the whole account. */
  projectId?: string;
  /** For a top bar: small, and there only while something is wrong. */
  compact?: boolean;
}

export function SyncBadge({ projectId, compact }: SyncBadgeProps) {
  const t = useMessages(syncMessages);
  const theme = useTheme();
  const status = useSyncState((state) => statusOf(state, projectId));
  const inTrouble = status !== 'synced' && status !== 'syncing';
  // "Changes saved" would contradict the warning that the device's storage fails.
  const notSaved = useProjectsNotSaved().length > 0;
  if (notSaved || (compact && !inTrouble)) return null;
  const color = inTrouble ? theme.warn[12] : theme.accent[11];
  const pill = { backgroundColor: theme.warn[4], paddingHorizontal: compact ? 5 : 8 };
  return (
    <View
      testID="sync-badge"
      role={inTrouble && !projectId ? 'status' : undefined}
      style={[styles.badge, inTrouble && pill]}
    >
      {!compact && <Icon name={ICONS[status] ?? 'warning'} size={16} colour={color} />}
      <Text
        variant={compact ? 'tiny' : 'chip'}
        maxFontSizeMultiplier={compact ? TOP_BAR_TEXT_LIMIT : undefined}
        style={[styles.text, { color }]}
      >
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
