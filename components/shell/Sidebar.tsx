import { memo, useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useMessages } from '@/i18n';
import { accountMessages } from '@/i18n/messages/account';
import { shellMessages } from '@/i18n/messages/shell';
import type { ProjectStore } from '@/store/project-store';
import { Row } from '@/ui/Layout';
import { present } from '@/ui/Overlay';
import { Text } from '@/ui/Text';
import { useIsShortWindow, useIsWide } from '@/ui/theme';
import { SignOut } from './SignOut';
import { useLiveProjects } from '@/components/shared/state/workspace';
import { SyncBadge } from '@/components/shared/layout/SyncBadge';
import { Logo } from '@/components/shared/layout/Logo';
import {
  openProject,
  openProjectList,
  openSettings,
  TAB_ICONS,
  TABS,
  useCurrentRoute,
  type Tab,
} from '@/components/shared/state/navigation';
import { PreferencesSheet } from '@/components/shared/layout/PreferencesSheet';
import { AccountSheet } from '@/components/shared/account/AccountSheet';
import { SidebarItem } from './SidebarItem';

const APP_NAME = 'Gantry';

const useName = (project: ProjectStore) => useStore(project.state, (state) => state.plan.project.name);
const openPreferences = () => present(<PreferencesSheet />);
const openAccount = () => present(<AccountSheet />);

function TabItem({ projectId, tab }: { projectId: string; tab: Tab }) {
  const t = useMessages(shellMessages);
  const active = useCurrentRoute((route) => route.screen === tab);
  const open = useCallback(() => openProject(projectId, tab), [projectId, tab]);
  return (
    <SidebarItem role="tab" label={t.tabs[tab]} icon={TAB_ICONS[tab][active ? 1 : 0]} active={active} onPress={open} />
  );
}

function OpenProject({ project }: { project: ProjectStore }) {
  const t = useMessages(shellMessages);
  const inSettings = useCurrentRoute((route) => route.screen === 'settings');
  return (
    <View>
      <Text variant="label" tone="accent" numberOfLines={2} style={styles.section}>
        {useName(project)}
      </Text>
      <View role="tablist" aria-label={t.views}>
        {TABS.map((tab) => (
          <TabItem key={tab} projectId={project.id} tab={tab} />
        ))}
      </View>
      <SidebarItem
        label={t.settings}
        icon={inSettings ? 'settingsFill' : 'settings'}
        active={inSettings}
        onPress={() => openSettings(project.id)}
      />
    </View>
  );
}

function ProjectShortcut({ project, active }: { project: ProjectStore; active: boolean }) {
  return (
    <SidebarItem label={useName(project)} icon="viewTimeline" active={active} onPress={() => openProject(project.id)} />
  );
}

/** In a wide window it holds the open project's views. On a phone, which has tabs for those, it switches projects. */
export const Sidebar = memo(function Sidebar() {
  const t = useMessages(shellMessages);
  const { account } = useMessages(accountMessages);
  const wide = useIsWide();
  const projects = useLiveProjects();
  const projectId = useCurrentRoute((route) => route.projectId);
  const open = projects.find((project) => project.id === projectId);
  // Fixed parts would leave a phone on its side no room for the views.
  const low = useIsShortWindow();
  const foot = (
    <>
      {wide && (
        <View style={styles.badge}>
          <SyncBadge />
        </View>
      )}
      <SidebarItem label={t.preferences} icon="language" onPress={openPreferences} />
      <SidebarItem label={account} icon="accountCircle" onPress={openAccount} />
      <SignOut />
    </>
  );
  return (
    <View role="navigation" style={styles.sidebar}>
      {!low && (
        <Row style={styles.brand}>
          <Logo size={28} />
          <Text variant="title" tone="accent">
            {APP_NAME}
          </Text>
        </Row>
      )}
      <ScrollView>
        <SidebarItem label={t.projects} icon="folderOpen" active={!projectId} onPress={openProjectList} />
        {wide && open && <OpenProject project={open} />}
        {!wide &&
          projects.map((project) => <ProjectShortcut key={project.id} project={project} active={project === open} />)}
        {low && foot}
      </ScrollView>
      {!low && foot}
    </View>
  );
});

const styles = StyleSheet.create({
  sidebar: { flex: 1, padding: 10, gap: 5 },
  brand: { minHeight: 56, paddingHorizontal: 10 },
  badge: { paddingHorizontal: 14, paddingBottom: 5 },
  section: { paddingHorizontal: 12, marginTop: 20, marginBottom: 6 },
});
