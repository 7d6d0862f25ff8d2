import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { layOut, rowsByPhase, type Layout } from '@/core/gantt/layout';
import { usePlan, usePref, useProject } from '@/components/shared/state/project';
import { useNow } from '@/components/shared/state/useNow';
import { useShownTasks } from '@/components/shared/state/useShownTasks';
import type { Chart } from './context';
import { Interaction } from './interaction';
import { useLabelOf } from './labels';
import { useMetrics } from './metrics';
import { isLinking } from './modes';
import { useChartCommands } from './useChartCommands';
import { Viewport } from './viewport';

/** The chart's controllers, which outlive its renders and are handed the plan as it changes. */
export function useChartState(): { chart: Chart; layout: Layout } {
  const project = useProject();
  const plan = usePlan();
  const shown = useShownTasks();
  const grouped = usePref('groupByPhase');
  const folded = usePref('foldedGroups');
  const layout = useMemo(
    () => layOut(plan, grouped ? rowsByPhase(plan, shown, folded) : shown),
    [plan, shown, grouped, folded],
  );
  const metrics = useMetrics();
  const content = {
    layout,
    metrics,
    now: useNow(),
    labelOf: useLabelOf(metrics),
    query: [usePref('searchText'), usePref('filter'), usePref('sortKey'), grouped],
  };
  const still = useReducedMotion();
  const [viewport] = useState(() => new Viewport(project, content, still));
  const commands = useChartCommands();
  const [interaction] = useState(() => new Interaction(viewport, content, commands));
  useLayoutEffect(() => {
    const state = interaction.state.getState();
    viewport.show(content, isLinking(state) ? null : state.focusId);
    interaction.update(content, commands);
  });
  useEffect(() => () => viewport.leave(), [viewport]);
  useEffect(() => () => interaction.leave(), [interaction]);
  return { chart: useMemo(() => ({ viewport, interaction, metrics }), [viewport, interaction, metrics]), layout };
}
