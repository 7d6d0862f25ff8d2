import { createContext, use, useCallback, useSyncExternalStore, type ReactNode } from 'react';
import type { Plan } from '@/core/plan/plan';
import type { ViewPrefs } from '@/core/queries/prefs';
import type { ProjectState, ProjectStore } from '@/store/project-store';
import { present, useOverlay } from '@/ui/Overlay';

export const ProjectContext = createContext<ProjectStore | null>(null);

/** The open project. In a handler, read `project.plan` for the plan as it is at that moment. */
export const useProject = (): ProjectStore => use(ProjectContext)!;

/** Replaces the store's `subscribe` inside a layer. */
const LayerSubscribe = createContext<((listener: () => void) => () => void) | null>(null);

export function useProjectState<Part>(select: (state: ProjectState) => Part): Part {
  const { state } = useProject();
  return useSyncExternalStore(use(LayerSubscribe) ?? state.subscribe, () => select(state.getState()));
}

/** Renders again on every edit. Where a part will do, select it with `useProjectState`. */
export const usePlan = (): Plan => useProjectState((state) => state.plan);

export const usePref = <Key extends keyof ViewPrefs>(key: Key): ViewPrefs[Key] =>
  useProjectState((state) => state.prefs[key]);

/** A closing layer gets no more store updates, so a form that closes and then saves does not render again. */
function InLayer({ project, children }: { project: ProjectStore; children: ReactNode }) {
  const { isOpen } = useOverlay();
  const subscribe = useCallback(
    (listener: () => void) => project.state.subscribe(() => isOpen() && listener()),
    [project, isOpen],
  );
  return (
    <ProjectContext value={project}>
      <LayerSubscribe value={subscribe}>{children}</LayerSubscribe>
    </ProjectContext>
  );
}

/** `present`, for content that needs the open project. */
export function usePresent(): (content: ReactNode) => void {
  const project = useProject();
  return useCallback((content) => present(<InLayer project={project}>{content}</InLayer>), [project]);
}
