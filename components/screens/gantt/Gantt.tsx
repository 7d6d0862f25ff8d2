import { memo, useEffect } from 'react';
import { useMessages } from '@/i18n';
import { ganttMessages } from '@/i18n/messages/gantt';
import { taskMessages } from '@/i18n/messages/tasks';
import { useBack, useShortcut } from '@/platform/keys';
import { Button } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { Fill } from '@/ui/Layout';
import { useIsShortWindow } from '@/ui/theme';
import { SelectButton } from '@/components/shared/batch/SelectButton';
import { useIsSelecting } from '@/components/shared/batch/selection';
import { NoMatches } from '@/components/shared/filter/NoMatches';
import { ViewToolbar } from '@/components/shared/filter/ViewToolbar';
import { useProject, useProjectState } from '@/components/shared/state/project';
import { openProject } from '@/components/shared/state/navigation';
import { ChartContext, LayoutContext, useInteraction, useChart } from './context';
import { GanttOptions, TimeControls } from './Controls';
import { DatesCaption, LinkCaption, TapBar } from './Captions';
import { Surface } from './Surface';
import { useChartState } from './useChartState';

/** From these widths on, the toolbar has room for the time controls. Icons do where no row can be spared. */
const ROOM_FOR = { labels: 760, icons: 590 };

/** The bar below the chart, and a drag's caption. Back, selection mode or deleting the parent ends linking. */
function Footer({ roomy }: { roomy: boolean }) {
  const { interaction } = useChart();
  const outline = useProjectState((state) => state.plan.outline);
  const [mode, gone] = useInteraction(
    ({ mode, focusId }) => [mode.kind, focusId !== null && !outline.indexOf.has(focusId)] as const,
  );
  const selecting = useIsSelecting();
  useEffect(() => void ((gone || selecting) && interaction.dismiss()), [gone, selecting, interaction]);
  useBack(() => interaction.dismiss(), mode !== 'browsing' && mode !== 'inspecting');
  useShortcut('escape', () => interaction.dismiss());
  return (
    <>
      {mode === 'tapLinking' ? <TapBar /> : !roomy && <TimeControls />}
      {mode === 'dragLinking' && <LinkCaption />}
      {mode === 'dragDates' && <DatesCaption />}
    </>
  );
}

/** An edit does not render it again, unless the number of rows changes. */
const Frame = memo(function Frame({ rowCount }: { rowCount: number }) {
  const { nameWidth, width, fontScale } = useChart().metrics;
  const room = (nameWidth + width) / fontScale;
  const roomy = room >= ROOM_FOR[useIsShortWindow() ? 'icons' : 'labels'];
  return (
    <Fill>
      <ViewToolbar options={<GanttOptions />}>
        <SelectButton />
        {roomy && <TimeControls inToolbar labelled={room >= ROOM_FOR.labels} />}
      </ViewToolbar>
      {rowCount > 0 ? <Surface rowCount={rowCount} /> : <NoMatches />}
      <Footer roomy={roomy} />
    </Fill>
  );
});

function Chart() {
  const { chart, layout } = useChartState();
  return (
    <ChartContext value={chart}>
      <LayoutContext value={layout}>
        <Frame rowCount={layout.rows.length} />
      </LayoutContext>
    </ChartContext>
  );
}

export function Gantt() {
  const t = useMessages(ganttMessages);
  const tasks = useMessages(taskMessages);
  const { id } = useProject();
  if (useProjectState((state) => state.plan.tasks.length > 0)) return <Chart />;
  return (
    <Empty icon="viewTimeline" title={tasks.empty} hint={t.emptyHint}>
      <Button large variant="solid" label={t.addTasks} onPress={() => openProject(id, 'tasks')} />
    </Empty>
  );
}
