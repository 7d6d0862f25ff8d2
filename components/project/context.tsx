import { createContext, use, useCallback, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Plan } from '@/core/plan/plan';
import type { ViewPrefs } from '@/core/queries/prefs';
import type { ProjectState, ProjectStore } from '@/store/project-store';
import { present } from '@/ui/Overlay';

export const ProjectContext = createContext<ProjectStore | null>(null);

/** The open project. In a handler, read `project.plan` for the plan as it is at that moment. */
export const useProject = (): ProjectStore => use(ProjectContext)!;

export const useProjectState = <Part,>(select: (state: ProjectState) => Part): Part =>
  useStore(useProject().state, select);

/** Renders again on every edit. Where a part will do, select it with `useProjectState`. */
export const usePlan = (): Plan => useProjectState((state) => state.plan);

export const usePref = <Key extends keyof ViewPrefs>(key: Key): ViewPrefs[Key] =>
  useProjectState((state) => state.prefs[key]);

/** `present`, for content that needs the open project. */
export function usePresent(): (content: ReactNode) => void {
  const project = useProject();
  return useCallback((content) => present(<ProjectContext value={project}>{content}</ProjectContext>), [project]);
}
