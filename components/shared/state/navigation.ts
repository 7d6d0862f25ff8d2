import { CommonActions, createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import { create } from 'zustand';
import { haptics } from '@/platform/haptics';
import type { IconName } from '@/ui/Icon';
import { dismissToast } from '@/ui/Toast';

export const TABS = ['dashboard', 'tasks', 'gantt', 'calendar', 'todo', 'reports'] as const;
export type Tab = (typeof TABS)[number];

export const TAB_ICONS: Record<Tab, [resting: IconName, active: IconName]> = {
  dashboard: ['spaceDashboard', 'spaceDashboardFill'],
  tasks: ['listAlt', 'listAltFill'],
  gantt: ['viewTimeline', 'viewTimelineFill'],
  calendar: ['calendarMonth', 'calendarMonthFill'],
  todo: ['checklist', 'checklistFill'],
  reports: ['description', 'descriptionFill'],
};

export type TabParams = Record<Exclude<Tab, 'calendar'>, undefined> & {
  calendar: { day?: string; month?: string } | undefined;
};

export type StackParams = {
  projects: undefined;
  project: NavigatorScreenParams<TabParams> & { projectId: string };
  settings: { projectId: string };
};

export const navigation = createNavigationContainerRef<StackParams>();

interface CurrentRoute {
  screen?: string;
  projectId?: string;
  drawerOpen: boolean;
  /** The route may still be the one that another account's session ended at. */
  afterSignIn?: boolean;
}

/** The current route, for the sidebar, which stands outside the navigator. */
export const useCurrentRoute = create<CurrentRoute>(() => ({ drawerOpen: false }));

export function updateCurrentRoute(): void {
  const params = navigation.getRootState()?.routes.at(-1)?.params as { projectId?: string } | undefined;
  useCurrentRoute.setState({ screen: navigation.getCurrentRoute()?.name, projectId: params?.projectId });
}

export const setDrawerOpen = (drawerOpen: boolean): void => useCurrentRoute.setState({ drawerOpen });

function leave(): void {
  haptics.navigate();
  setDrawerOpen(false);
}

export function openProjectList(): void {
  leave();
  navigation.navigate('projects', undefined, { pop: true });
}

export function openProject(projectId: string, tab: Tab = 'dashboard'): void {
  leave();
  const now = useCurrentRoute.getState();
  const showsProject = now.projectId === projectId && TABS.includes(now.screen as Tab);
  // By way of the stack, every screen would render twice: once for the route's params, and once for the tab.
  if (showsProject) navigation.dispatch(CommonActions.navigate(tab));
  else navigation.navigate('project', { projectId, screen: tab }, { pop: true });
}

export function openSettings(projectId: string): void {
  // It would lie on the form.
  dismissToast();
  leave();
  navigation.navigate('settings', { projectId }, { pop: true });
}
