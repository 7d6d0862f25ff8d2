import {
  createNavigatorFactory,
  TabRouter,
  useNavigationBuilder,
  type NavigatorTypeBagBase,
  type TypedNavigator,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ProjectFrame } from '@/components/shell/ProjectFrame';
import { CrashGuard } from '@/components/shell/CrashGuard';
import type { Tab, TabParams } from '@/components/shared/state/navigation';

/** A view may jump to itself with other params, as the Calendar does from a month to a day. That is a step too. */
const ViewRouter: typeof TabRouter = (options) => {
  const tabs = TabRouter(options);
  return {
    ...tabs,
    getStateForAction(state, action, config) {
      const next = tabs.getStateForAction(state, action, config);
      if (action.type !== 'JUMP_TO' || next?.stale !== false || next.index !== state.index) return next;
      return { ...next, history: [...state.history, next.history.at(-1)!] };
    },
  };
};

/** Tabs that mount only the view in sight, so that an edit redraws one view. Back retraces the user's steps. */
function ViewNavigator({ children }: { children: ReactNode }) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(ViewRouter, {
    children,
    backBehavior: 'fullHistory',
  });
  const route = state.routes[state.index]!;
  return (
    <NavigationContent>
      <ProjectFrame tab={route.name as Tab}>
        <CrashGuard key={route.key}>{descriptors[route.key]!.render()}</CrashGuard>
      </ProjectFrame>
    </NavigationContent>
  );
}

export const Views: TypedNavigator<NavigatorTypeBagBase & { ParamList: TabParams; Navigator: typeof ViewNavigator }> =
  createNavigatorFactory(ViewNavigator)();
