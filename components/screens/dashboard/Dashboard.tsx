import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { STATUS_COLOURS, taskColour } from '@/core/model/colours';
import { STATUSES } from '@/core/model/records';
import { finishSlip } from '@/core/queries/agreed';
import { filterTasks } from '@/core/queries/filter';
import { DEFAULT_PREFS, NO_FILTER, type Filter } from '@/core/queries/prefs';
import { summarise, type Summary } from '@/core/queries/summary';
import { dayOf, lastDayOf, type Day } from '@/core/time/wall';
import { useFormats, useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { dashboardMessages } from '@/i18n/messages/dashboard';
import { fieldMessages } from '@/i18n/messages/fields';
import { taskMessages } from '@/i18n/messages/tasks';
import { viewMessages } from '@/i18n/messages/views';
import { useFontScale } from '@/platform/text-size';
import { Button } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { Card, Column, Page, Section } from '@/ui/Layout';
import { ProgressRing } from '@/ui/ProgressRing';
import { Text } from '@/ui/Text';
import { useOpenEditor } from '@/components/shared/editor/useOpenEditor';
import { usePanelWidth } from '@/components/shared/layout/panel';
import { usePlan, useProject } from '@/components/shared/state/project';
import { useNow } from '@/components/shared/state/useNow';
import { openProject } from '@/components/shared/state/navigation';
import { StatusMark } from '@/components/shared/task/StatusMark';
import { AgreedPlanCard, AgreeInvitation } from './AgreedPlanCard';
import { FinishChain } from './FinishChain';
import { StatCard, StatGrid } from './StatCard';
import { useOpenTasks } from './useOpenTasks';

const TWO_COLUMNS_FROM = 700;
/** With less room than this beside the ring, the text goes below it. */
const PROGRESS_TEXT_WIDTH = 140;
const NEXT_TWO_WEEKS = { ...DEFAULT_PREFS, filter: { ...NO_FILTER, nextTwoWeeks: true } };

function Progress({ summary: { percent, byStatus }, total }: { summary: Summary; total: number }) {
  const t = useMessages(dashboardMessages);
  const formats = useFormats();
  const flexBasis = PROGRESS_TEXT_WIDTH * useFontScale();
  return (
    <Card style={styles.progress}>
      <ProgressRing percent={percent} size={104} thickness={9}>
        <Text testID="overall-percent" variant="title" maxFontSizeMultiplier={1.1}>
          {formats.percent(percent)}
        </Text>
      </ProgressRing>
      <View style={[styles.progressText, { flexBasis }]}>
        <Text variant="heading">{t.progress}</Text>
        <Text tone="accent">{t.completeOf(formats.number(byStatus.complete), total)}</Text>
        <View style={styles.shares}>
          {[...STATUSES]
            .reverse()
            .map(
              (status) =>
                byStatus[status] > 0 && (
                  <View
                    key={status}
                    style={[styles.share, { flexGrow: byStatus[status], backgroundColor: STATUS_COLOURS[status] }]}
                  />
                ),
            )}
        </View>
      </View>
    </Card>
  );
}

export function Dashboard() {
  const t = useMessages(dashboardMessages);
  const common = useMessages(commonMessages);
  const fields = useMessages(fieldMessages);
  const taskWords = useMessages(taskMessages);
  const views = useMessages(viewMessages);
  const formats = useFormats();
  const project = useProject();
  const openEditor = useOpenEditor();
  const openTasks = useOpenTasks();
  const twoColumns = usePanelWidth() / useFontScale() >= TWO_COLUMNS_FROM;
  const plan = usePlan();
  const { tasks, calendar, agreedPlan } = plan;
  const now = useNow();
  const summary = useMemo(() => summarise(tasks, calendar, now), [tasks, calendar, now]);
  const { extent, nextMilestone: milestone } = summary;
  if (!extent) {
    return (
      <Empty icon="spaceDashboard" title={taskWords.empty} hint={t.emptyHint}>
        <Button large variant="solid" icon="add" label={t.addTasks} onPress={() => openProject(project.id, 'tasks')} />
      </Empty>
    );
  }

  const relative = (day: Day) => {
    const ahead = day - dayOf(now);
    return ahead === 0 ? common.today : ahead > 0 ? t.inDays(ahead) : t.daysAgo(-ahead);
  };
  /** A count opens exactly the tasks that it counts. */
  const counted = (count: number, filter: Partial<Filter>) => ({
    figure: formats.number(count),
    onPress: () => openTasks(filter),
  });
  const [first, last] = [dayOf(extent.start), lastDayOf(extent)];
  const slip = finishSlip(plan);

  return (
    <ScrollView tabIndex={0}>
      <Page $width={twoColumns ? 1200 : undefined} style={twoColumns && styles.columns}>
        <Column $gap={20} style={twoColumns && styles.column}>
          <Column>
            {agreedPlan && slip && <AgreedPlanCard agreedPlan={agreedPlan} slip={slip} overdue={summary.overdue} />}
            <Progress summary={summary} total={tasks.length} />
            {!slip && <AgreeInvitation />}
          </Column>
          <Section title={t.attention}>
            <StatGrid>
              <StatCard
                narrow
                caption={t.overdue}
                alarming={summary.overdue > 0}
                {...counted(summary.overdue, { overdue: true })}
              />
              <StatCard narrow caption={t.flagged} {...counted(summary.flagged, { flagged: true })} />
              <StatCard
                narrow
                caption={views.choices.nextTwoWeeks}
                {...counted(filterTasks(plan, NEXT_TWO_WEEKS, now).length, { nextTwoWeeks: true })}
              />
            </StatGrid>
          </Section>
          <FinishChain />
        </Column>
        <Column $gap={20} style={twoColumns && styles.column}>
          <Section title={t.keyDates}>
            <StatGrid>
              <StatCard figure={formats.date(first)} caption={fields.start} detail={relative(first)} />
              <StatCard figure={formats.date(last)} caption={fields.end} detail={relative(last)} />
              {milestone ? (
                <StatCard
                  full
                  mark={
                    <StatusMark
                      milestone
                      status={milestone.status}
                      percent={milestone.percent}
                      colour={taskColour(milestone)}
                    />
                  }
                  figure={milestone.name}
                  caption={t.nextMilestone}
                  detail={`${formats.weekdayDate(dayOf(milestone.start))} · ${relative(dayOf(milestone.start))}`}
                  onPress={() => openEditor(milestone.id)}
                />
              ) : (
                <StatCard full figure={t.noMilestone} caption={t.nextMilestone} />
              )}
            </StatGrid>
          </Section>
          <Section title={fields.status}>
            <StatGrid>
              {STATUSES.map((status) => (
                <StatCard
                  key={status}
                  mark={<StatusMark status={status} percent={40} colour={STATUS_COLOURS[status]} size={22} />}
                  caption={fields.statuses[status]}
                  {...counted(summary.byStatus[status], { statuses: [status] })}
                />
              ))}
            </StatGrid>
          </Section>
          <Section title={t.totalDuration}>
            <StatGrid>
              <StatCard figure={formats.duration(last - first + 1, 'day')} caption={t.span} />
              <StatCard
                figure={formats.duration(summary.taskDays, 'day')}
                caption={t.sum}
                detail={formats.duration(summary.taskMinutes / 60, 'hour')}
              />
            </StatGrid>
          </Section>
        </Column>
      </Page>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
  progress: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 20 },
  progressText: { flexGrow: 1, flexShrink: 1 },
  shares: { flexDirection: 'row', gap: 3, marginTop: 10 },
  share: { height: 8, minWidth: 8, borderRadius: 4 },
});
