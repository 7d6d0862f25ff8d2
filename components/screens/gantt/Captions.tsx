import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { withPredecessors } from '@/core/plan/dependencies';
import { findTask } from '@/core/plan/plan';
import { exactDuration } from '@/core/time/duration';
import { useFormats, useMessages } from '@/i18n';
import { isolated } from '@/i18n/direction';
import { commonMessages } from '@/i18n/messages/common';
import { ganttMessages } from '@/i18n/messages/gantt';
import { scheduleMessages } from '@/i18n/messages/schedule';
import { useProblemText } from '@/i18n/problems';
import { announce } from '@/platform/announce';
import { Box } from '@/platform/Box';
import { OWN_LAYER } from '@/platform/surface';
import { Button, IconButton } from '@/ui/Button';
import { Icon, type IconName } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { useProject } from '@/components/shared/state/project';
import { useOnUndo } from '@/components/shared/state/useApply';
import { joinParts, useEffectText } from '@/components/shared/state/useEffectText';
import { useChart, useInteraction, useLayout } from './context';
import { dateDragOf, dropTargetOf } from './modes';

/** Says what letting go will do. It lies over the toolbar, clear of the hand. */
function Caption({
  icon,
  text,
  detail,
  refused,
}: {
  icon: IconName;
  text: string;
  detail?: string;
  refused?: boolean;
}) {
  const theme = useTheme();
  const scale = refused ? theme.danger : theme.select;
  return (
    <Box testID="gantt-caption" baseStyle={styles.caption} inlineStyle={{ backgroundColor: scale[4] }}>
      <Icon name={refused ? 'block' : icon} colour={scale[12]} />
      <Box baseStyle={styles.text}>
        <Text variant="medium" numberOfLines={4} style={{ color: scale[12] }}>
          {text}
        </Text>
        {detail ? (
          <Text variant="secondary" tone="select" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </Box>
    </Box>
  );
}

export function LinkCaption() {
  const t = useMessages(ganttMessages);
  const problemText = useProblemText();
  const { plan } = useLayout();
  const [parentId, childId] = useInteraction((state) => [state.focusId, dropTargetOf(state)] as const);
  const barred = useMemo(() => withPredecessors(plan, [parentId ?? '']), [plan, parentId]);
  const nameOf = (id: string | null) => isolated(findTask(plan, id)?.name ?? '');
  const formerId = findTask(plan, childId)?.parentId ?? null;
  const refused = childId !== null && barred.has(childId);

  function text(parent: string, child: string): string {
    if (!child) return t.dragHint(parent);
    if (refused) return problemText({ field: 'parentId', code: 'cycle' });
    if (formerId === parentId) return t.alreadyLinked(parent, child);
    return formerId === null ? t.willLink(parent, child) : t.willAsk(parent, child, nameOf(formerId));
  }

  return <Caption icon="addLink" refused={refused} text={text(nameOf(parentId), nameOf(childId))} />;
}

export function DatesCaption() {
  const t = useMessages(ganttMessages);
  const schedule = useMessages(scheduleMessages);
  const formats = useFormats();
  const problemText = useProblemText();
  const effectText = useEffectText();
  const { plan } = useLayout();
  const [id, outcome] = useInteraction((state) => [state.focusId, dateDragOf(state)?.outcome] as const);
  const task = findTask(plan, id);
  if (!task || !outcome) return null;
  if (!outcome.ok) return <Caption icon="block" refused text={problemText(outcome.problems[0]!)} />;
  const { start, end, minutes } = outcome.spanOf(task.id)!;
  const length = exactDuration(plan.calendar, () => minutes, task.durationUnit, task.durationMode);
  const text = joinParts(
    formats.span({ ...task, start, end }, plan.calendar),
    !task.milestone && formats.duration(length.value, length.unit),
  );
  const detail = joinParts(
    effectText.preview(outcome),
    outcome.completedBelow > 0 && schedule.completedWillMove(outcome.completedBelow),
    !outcome.finish && t.finishStays,
  );
  return <Caption icon="calendarToday" text={text!} detail={detail} />;
}

/** Stays while children are being tapped, and leaves the search free. */
export function TapBar() {
  const t = useMessages(ganttMessages);
  const common = useMessages(commonMessages);
  const { select } = useTheme();
  const { interaction } = useChart();
  const { plan } = useLayout();
  const hint = t.tapHint(isolated(useInteraction(({ focusId }) => findTask(plan, focusId)?.name ?? '')));
  const project = useProject();
  const result = useInteraction(({ mode }) => (mode.kind === 'tapLinking' ? mode.result : null));
  const text = result ? [result.text, result.detail].filter(Boolean).join('. ') : hint;
  const offers = result?.actions?.filter(({ label }) => label !== common.undo) ?? [];
  useEffect(() => announce(text), [text]);
  useOnUndo(() => interaction.clearResult());
  return (
    <View testID="gantt-link-bar" style={[styles.bar, { backgroundColor: select[4] }]}>
      {!result && <Icon name="addLink" colour={select[12]} />}
      <Text variant={result ? 'secondary' : 'medium'} tone="select" numberOfLines={3} style={styles.barText}>
        {text}
      </Text>
      <View style={styles.buttons}>
        {offers.map((offer) => (
          <Button key={offer.label} hue="select" variant="outlined" {...offer} />
        ))}
        {result && <IconButton hue="select" icon="undo" label={common.undo} onPress={() => project.undo()} />}
        <Button hue="select" variant="solid" label={common.done} onPress={() => interaction.stopLinking()} />
      </View>
    </View>
  );
}

const BAR = {
  minHeight: 52,
  paddingLeft: 14,
  paddingRight: 8,
  flexDirection: 'row',
  alignItems: 'center',
  columnGap: 10,
} as const;

const styles = StyleSheet.create({
  bar: { ...BAR, flexWrap: 'wrap', alignContent: 'center', justifyContent: 'flex-end' },
  caption: { ...BAR, position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none', ...OWN_LAYER },
  text: { flex: 1, paddingVertical: 4 },
  barText: { flexGrow: 1, flexBasis: 150, paddingVertical: 4 },
  buttons: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
});
