import { useMemo } from 'react';
import { liveFilter } from '@/core/queries/filter';
import type { Filter } from '@/core/queries/prefs';
import { usePref, useProject, useProjectState } from '@/components/shared/state/project';

/** The shared filter, less whatever has been deleted, and a way to change it. */
export function useFilter(): [Filter, (change: Partial<Filter>) => void] {
  const project = useProject();
  const stored = usePref('filter');
  const phases = useProjectState((state) => state.plan.phases);
  const resources = useProjectState((state) => state.plan.resources);
  const agreedPlan = useProjectState((state) => state.plan.agreedPlan);
  const filter = useMemo(
    () => liveFilter({ phases, resources, agreedPlan }, stored),
    [phases, resources, agreedPlan, stored],
  );
  return [filter, (change) => project.setPrefs({ filter: { ...filter, ...change } })];
}
