import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { layOut, type Layout } from '@/core/gantt/layout';
import { useOpenEditor } from '@/components/shared/editor/useOpenEditor';
import { usePref, useProject, useProjectState } from '@/components/shared/state/project';
import { useNow } from '@/components/shared/state/useNow';
import { useShownTasks } from '@/components/shared/state/useShownTasks';
import type { Chart } from './context';
import { Interaction } from './interaction';
import { useLabelOf } from './labels';
import { useMetrics } from './metrics';
import { useLinkCommands } from './useLinkCommands';
import { Viewport } from './viewport';

/** The chart's controllers, which outlive its renders and are handed the plan as it changes. */
export function useChartState(): { chart: Chart; layout: Layout } {
  const project = useProject();
  const rows = useShownTasks();
  const tasks = useProjectState((state) => state.plan.tasks);
  const outline = useProjectState((state) => state.plan.outline);
  const layout = useMemo(() => layOut({ tasks, outline }, rows), [tasks, outline, rows]);
  const metrics = useMetrics();
  const content = {
    layout,
    metrics,
    now: useNow(),
    query: [usePref('searchText'), usePref('filter'), usePref('sortKey')],
  };
  const still = useReducedMotion();
  const [viewport] = useState(() => new Viewport(project, content, still));
  const commands = { ...useLinkCommands(), edit: useOpenEditor(), labelOf: useLabelOf() };
  const [interaction] = useState(() => new Interaction(viewport, content, commands));
  useLayoutEffect(() => {
    const { focusId, mode } = interaction.state.getState();
    viewport.show(content, mode.kind === 'browsing' ? focusId : null);
    interaction.update(content, commands);
  });
  useEffect(() => () => viewport.leave(), [viewport]);
  useEffect(() => () => interaction.leave(), [interaction]);
  return { chart: useMemo(() => ({ viewport, interaction, metrics }), [viewport, interaction, metrics]), layout };
}
