import { memo, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { shownTask } from '@/core/gantt/layout';
import { followersOf, gapOf, waitsOf } from '@/core/plan/dependencies';
import { findTask, type Plan, type Task } from '@/core/plan/plan';
import { isCritical, slackOf } from '@/core/plan/slack';
import { isOverdue } from '@/core/queries/filter';
import { useFormats, useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { fieldMessages } from '@/i18n/messages/fields';
import { ganttMessages } from '@/i18n/messages/gantt';
import { linkMessages } from '@/i18n/messages/links';
import { taskMessages } from '@/i18n/messages/tasks';
import { Box, BoxButton } from '@/platform/Box';
import { IconButton } from '@/ui/Button';
import { ButtonBase } from '@/ui/Button/ButtonBase';
import { Icon, type IconName } from '@/ui/Icon';
import { shieldLastTap } from '@/ui/Overlay/TapShield';
import { Text } from '@/ui/Text';
import { OVERLAY_SHADOW, TOUCH_TARGET, useTheme } from '@/ui/theme';
import { slackText, useLinkText, waitLinkOf } from '@/components/shared/editor/links';
import { joinParts } from '@/components/shared/state/useEffectText';
import { useNow } from '@/components/shared/state/useNow';
import { useChart, useInteraction, useLayout } from './context';
import type { RowAction } from './interaction';
import { CARD_MARGIN } from './metrics';
import { isInspecting } from './modes';

interface ShownProps {
  plan: Plan;
  task: Task;
}

function Facts({ plan, task }: ShownProps) {
  const t = useMessages(ganttMessages);
  const fields = useMessages(fieldMessages);
  const links = useMessages(linkMessages);
  const formats = useFormats();
  const overdue = isOverdue(task, useNow());
  const slack = () =>
    isCritical(plan, task) ? links.critical : t.slack(slackText(formats, plan.calendar, slackOf(plan, task)));
  return (
    <Box baseStyle={styles.facts}>
      <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.6} style={styles.name}>
        {task.name}
      </Text>
      <Text variant="secondary" tone={overdue ? 'danger' : 'accent'} maxFontSizeMultiplier={1.6}>
        {joinParts(
          formats.span(task, plan.calendar),
          !task.milestone && formats.duration(task.durationValue, task.durationUnit),
          overdue && fields.overdue,
          task.status === 'complete' ? fields.statuses.complete : slack(),
        )}
      </Text>
    </Box>
  );
}

function Step({
  icon,
  text,
  label = text,
  onPress,
}: {
  icon: IconName;
  text: string;
  label?: string;
  onPress(): void;
}) {
  const { select } = useTheme();
  return (
    <BoxButton label={label} onPress={onPress} baseStyle={styles.step}>
      <Box baseStyle={styles.stepFace} inlineStyle={{ backgroundColor: select[3] }}>
        <Icon name={icon} size={16} colour={select[12]} />
        <Text variant="chip" tone="select" numberOfLines={1} maxFontSizeMultiplier={1.6} style={styles.stepText}>
          {text}
        </Text>
      </Box>
    </BoxButton>
  );
}

const STEPS_AT_FIRST = 5;
const MORE_STEPS = 25;

/** What the task follows and what follows it. Each leads to that task, so that a chain can be walked. */
function Chain({ plan, task }: ShownProps) {
  const t = useMessages(ganttMessages);
  const linkText = useLinkText();
  const { interaction, metrics } = useChart();
  const [more, setMore] = useState({ taskId: task.id, count: 0 });
  const count = STEPS_AT_FIRST + (more.taskId === task.id ? more.count : 0);
  const followers = useMemo(() => followersOf(plan, task.id), [plan, task.id]);
  const parent = findTask(plan, task.parentId);
  const before = [
    ...(parent ? [{ ...gapOf(plan, task)!, other: parent, sets: 'start' as const, icon: 'arrowBack' as const }] : []),
    ...waitsOf(plan, task.id).map(({ link }) => ({ ...waitLinkOf({ plan }, link)!, icon: 'hourglass' as const })),
  ];
  const goTo = (id: string) => () => {
    shieldLastTap();
    interaction.goTo(id);
  };
  if (before.length + followers.length === 0) return metrics.cardRows === 1 ? <View style={styles.chain} /> : null;
  return (
    <ScrollView
      key={task.id}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.chain}
      contentContainerStyle={styles.steps}
    >
      {before.map((link, at) => (
        <Step key={at} icon={link.icon} text={linkText(link)} onPress={goTo(link.other.id)} />
      ))}
      {followers.slice(0, count).map(({ task: { id, name } }) => (
        <Step key={id} icon="subdirectoryArrowRight" text={name} label={t.followedBy(name)} onPress={goTo(id)} />
      ))}
      {followers.length > count && (
        <Step
          icon="moreHoriz"
          text={t.moreFollowers(followers.length - count)}
          onPress={() => setMore({ taskId: task.id, count: count - STEPS_AT_FIRST + MORE_STEPS })}
        />
      )}
    </ScrollView>
  );
}

interface ActionProps {
  action: RowAction;
  icon: IconName;
  text: string;
  /** Read out in place of the text, which it contains. */
  label?: string;
  disabled?: boolean;
}

const Action = memo(function Action({ action, icon, text, label, disabled }: ActionProps) {
  const { interaction } = useChart();
  const press = () => interaction.focused && interaction.act(interaction.focused, action);
  return (
    <ButtonBase
      aria-label={label}
      disabled={disabled}
      onPress={press}
      style={styles.action}
      innerStyle={styles.actionFace}
    >
      <Icon name={icon} size={20} />
      <Text variant="tiny" tone="accent" maxFontSizeMultiplier={1.4} style={styles.actionText}>
        {text}
      </Text>
    </ButtonBase>
  );
});

const Actions = memo(function Actions({ hasParent }: { hasParent: boolean }) {
  const t = useMessages(ganttMessages);
  const tasks = useMessages(taskMessages);
  return (
    <Box baseStyle={styles.actions}>
      <Action action="edit" icon="edit" text={t.short.edit} label={t.edit} />
      <Action action="addAfter" icon="add" text={tasks.addAfter} />
      <Action action="link" icon="addLink" text={t.short.link} label={t.link} />
      <Action action="unlink" icon="linkOff" text={t.short.unlink} label={t.unlink} disabled={!hasParent} />
    </Box>
  );
});

const Close = memo(function Close() {
  const common = useMessages(commonMessages);
  const { interaction } = useChart();
  return <IconButton icon="close" label={common.close} onPress={() => interaction.dismiss()} />;
});

/** The highlighted task's card, which floats over the last rows. Its parts take as few lines as the window allows. */
export function TaskCard() {
  const { accent } = useTheme();
  const { cardRows } = useChart().metrics;
  const layout = useLayout();
  const task = shownTask(
    layout,
    useInteraction((state) => (isInspecting(state) ? state.focusId : null)),
  );
  if (!task) return null;
  const chain = <Chain plan={layout.plan} task={task} />;
  const actions = <Actions hasParent={task.parentId !== null} />;
  return (
    <View
      testID="gantt-card"
      role="group"
      aria-label={task.name}
      style={[styles.card, cardRows === 2 && styles.narrowed, { backgroundColor: accent[2], borderColor: accent[6] }]}
    >
      <Box baseStyle={styles.line}>
        <Facts plan={layout.plan} task={task} />
        {cardRows === 1 && chain}
        {cardRows < 3 && actions}
        <Close />
      </Box>
      {cardRows > 1 && chain}
      {cardRows === 3 && <Box baseStyle={styles.footer}>{actions}</Box>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: CARD_MARGIN,
    right: CARD_MARGIN,
    bottom: CARD_MARGIN,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: 26,
    boxShadow: OVERLAY_SHADOW,
  },
  narrowed: { left: 'auto', width: 620 },
  line: { flexDirection: 'row', alignItems: 'center', paddingLeft: 16, paddingRight: 4, gap: 4 },
  facts: { flexGrow: 1, flexShrink: 1, flexBasis: 0, paddingTop: 5, paddingBottom: 2 },
  name: { textAlign: 'left' },
  chain: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  steps: { paddingHorizontal: 10, gap: 6 },
  step: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  stepFace: {
    minHeight: 32,
    paddingLeft: 8,
    paddingRight: 12,
    borderRadius: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
  stepText: { maxWidth: 260 },
  footer: { paddingHorizontal: 8, paddingTop: 2, paddingBottom: 4 },
  actions: { flexDirection: 'row', gap: 4 },
  action: { flexGrow: 1, flexShrink: 1, borderRadius: 18 },
  actionFace: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    minWidth: 60,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionText: { fontSize: 12, textAlign: 'center' },
});
