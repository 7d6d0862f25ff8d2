import { createContext, use, useCallback, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { ProjectState, ProjectStore } from '@/store/project-store';
import type { Workspace, WorkspaceState } from '@/store/workspace';

export const WorkspaceContext = createContext<Workspace | null>(null);

export const useWorkspace = (): Workspace => use(WorkspaceContext)!;

export const useWorkspaceState = <Part>(select: (state: WorkspaceState) => Part): Part =>
  useStore(useWorkspace().state, select);

/** The projects whose state passes a test. It renders again only when that set changes. */
export function useProjectsWhere(passes: (state: ProjectState) => boolean): readonly ProjectStore[] {
  const projects = useWorkspaceState((state) => state.projects);
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = [...projects.values()].map((project) => project.state.subscribe(listener));
      return () => stops.forEach((stop) => stop());
    },
    [projects],
  );
  const select = useShallow((all: typeof projects) =>
    [...all.values()].filter((project) => passes(project.state.getState())),
  );
  return useSyncExternalStore(subscribe, () => select(projects));
}

const isLive = (state: ProjectState) => !state.plan.project.deleted;
const createdAt = (project: ProjectStore) => Date.parse(project.plan.project.createdAt);

/** Newest first. */
export function useLiveProjects(): readonly ProjectStore[] {
  const projects = useProjectsWhere(isLive);
  return useMemo(() => [...projects].sort((a, b) => createdAt(b) - createdAt(a)), [projects]);
}
