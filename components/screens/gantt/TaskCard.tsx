import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isCritical, slackOf } from '@/core/plan/slack';
import { isOverdue } from '@/core/queries/filter';
import { useFormats, useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { fieldMessages } from '@/i18n/messages/fields';
import { ganttMessages } from '@/i18n/messages/gantt';
import { linkMessages } from '@/i18n/messages/links';
import { taskMessages } from '@/i18n/messages/tasks';
import { Box } from '@/platform/Box';
import { IconButton } from '@/ui/Button';
import { ButtonBase } from '@/ui/Button/ButtonBase';
import { Icon, type IconName } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { OVERLAY_SHADOW, TOUCH_TARGET, useTheme } from '@/ui/theme';
import { slackText } from '@/components/shared/editor/links';
import { joinParts } from '@/components/shared/state/useEffectText';
import { useNow } from '@/components/shared/state/useNow';
import { Chain } from './Chain';
import { useChart, useInspected, useInteraction, useLayout } from './context';
import type { RowAction } from './interaction';
import { CARD_MARGIN } from './metrics';
import { dateDragOf } from './modes';

function Facts() {
  const t = useMessages(ganttMessages);
  const fields = useMessages(fieldMessages);
  const links = useMessages(linkMessages);
  const formats = useFormats();
  const { plan } = useLayout();
  const task = useInspected();
  const now = useNow();
  if (!task) return null;
  const overdue = isOverdue(task, now);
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

interface ActionProps {
  action: RowAction;
  icon: IconName;
  text: string;
  /** Read out in place of the text, which it contains. */
  label?: string;
  disabled?: boolean;
}

const Action = memo(function Action({ action, icon, text, label, disabled }: ActionProps) {
  const { interaction, metrics } = useChart();
  const press = () => interaction.focused && interaction.act(interaction.focused, action);
  return (
    <ButtonBase
      aria-label={label}
      disabled={disabled}
      onPress={press}
      style={styles.action}
      innerStyle={[styles.actionFace, metrics.cardRows < 3 && styles.padded]}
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

const Card = memo(function Card({ hasParent }: { hasParent: boolean }) {
  const t = useMessages(ganttMessages);
  const { accent } = useTheme();
  const { cardRows } = useChart().metrics;
  // It would cover the ghosts of the tasks that follow.
  const isHidden = useInteraction((state) => dateDragOf(state) !== null);
  const actions = <Actions hasParent={hasParent} />;
  return (
    <View
      testID="gantt-card"
      role="group"
      aria-label={t.card}
      style={[
        styles.card,
        cardRows === 2 && styles.narrowed,
        isHidden && styles.hidden,
        { backgroundColor: accent[2], borderColor: accent[6] },
      ]}
    >
      <Box baseStyle={styles.line}>
        <Facts />
        {cardRows === 1 && <Chain inLine />}
        {cardRows < 3 && actions}
        <Close />
      </Box>
      {cardRows > 1 && <Chain />}
      {cardRows === 3 && <Box baseStyle={styles.footer}>{actions}</Box>}
    </View>
  );
});

/** The highlighted task's card, which floats over the last rows. Its parts take as few lines as the window allows. */
export function TaskCard() {
  const task = useInspected();
  return task && <Card hasParent={task.parentId !== null} />;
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
  hidden: { opacity: 0, pointerEvents: 'none' },
  line: { flexDirection: 'row', alignItems: 'center', paddingLeft: 16, paddingRight: 4, gap: 4 },
  facts: { flexGrow: 1, flexShrink: 1, flexBasis: 0, paddingTop: 5, paddingBottom: 2 },
  name: { textAlign: 'left' },
  footer: { paddingHorizontal: 8, paddingTop: 2, paddingBottom: 4 },
  actions: { flexDirection: 'row', gap: 4 },
  action: { flexGrow: 1, flexShrink: 1, borderRadius: 18 },
  actionFace: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    minWidth: 52,
    paddingHorizontal: 5,
    paddingVertical: 3,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
  },
  padded: { paddingHorizontal: 12 },
  actionText: { fontSize: 12, textAlign: 'center' },
});
