import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { ProjectList } from '@/components/screens/projects/ProjectList';
import { navigation, updateCurrentRoute, type StackParams } from '@/components/shared/state/navigation';
import { session } from '@/store/session/current';
import { dismissLayers } from '@/ui/Overlay';
import { useTheme } from '@/ui/theme';
import { ProjectRoute } from './routes/ProjectRoute';
import { SettingsRoute } from './routes/SettingsRoute';

const Stack = createStackNavigator<StackParams>();

const LINKING: LinkingOptions<StackParams> = {
  prefixes: ['gantry://'],
  config: {
    initialRouteName: 'projects',
    screens: {
      projects: '',
      settings: 'p/:projectId/settings',
      project: {
        path: 'p/:projectId',
        screens: {
          dashboard: '',
          tasks: 'tasks',
          gantt: 'gantt',
          calendar: 'calendar',
          todo: 'todo',
          reports: 'reports',
        },
      },
    },
  },
};

// Without a bounded card, a list in a browser would mount all its rows. Swiping back would fight the charts.
const SCREEN_OPTIONS = { headerShown: false, gestureEnabled: false, cardStyle: { flex: 1 } };
// A detached list would do the same, and lose its place.
const OVER_THE_VIEW = { detachPreviousScreen: false };
const DOCUMENT_TITLE = { formatter: () => 'Gantry' };

let lastRouteKey: string | undefined;

function onStateChange() {
  const { key, name } = navigation.getCurrentRoute() ?? {};
  // A project that another device deletes loses its views. Its user has not left, and can still save a form.
  const keepsForm = name === 'project' && session.hasUnsavedInput;
  // A browser's Back changes the screen beneath an open sheet.
  if (key !== lastRouteKey && !keepsForm) dismissLayers();
  lastRouteKey = key;
  updateCurrentRoute();
}

export function Navigator() {
  const { dark, accent } = useTheme();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: accent[1] } }),
    [dark, accent],
  );
  return (
    <NavigationContainer
      ref={navigation}
      linking={LINKING}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      onReady={onStateChange}
      onStateChange={onStateChange}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="projects" component={ProjectList} />
        <Stack.Screen name="project" component={ProjectRoute} />
        <Stack.Screen name="settings" component={SettingsRoute} options={OVER_THE_VIEW} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
