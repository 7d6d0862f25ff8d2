import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '@/i18n';
import { shellMessages } from '@/i18n/messages/shell';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { openProject, TAB_ICONS, TABS, type Tab } from '@/components/shared/state/navigation';

const TabButton = memo(function TabButton({
  projectId,
  tab,
  active,
}: {
  projectId: string;
  tab: Tab;
  active: boolean;
}) {
  const t = useMessages(shellMessages);
  return (
    <Touchable
      role="tab"
      aria-selected={active}
      step={active ? 3 : undefined}
      onPress={() => openProject(projectId, tab)}
      style={styles.tab}
    >
      <Icon name={TAB_ICONS[tab][active ? 1 : 0]} size={22} />
      <Text variant="tiny" tone="accent" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {t.tabs[tab]}
      </Text>
    </Touchable>
  );
});

/** On phones, every view of the project is one tap away. */
export const TabStrip = memo(function TabStrip({ projectId, current }: { projectId: string; current: Tab }) {
  return (
    <View role="tablist" aria-label={useMessages(shellMessages).views} style={styles.strip}>
      {TABS.map((tab) => (
        <TabButton key={tab} projectId={projectId} tab={tab} active={tab === current} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingHorizontal: 6 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 48,
    minHeight: 46,
    paddingHorizontal: 4,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
