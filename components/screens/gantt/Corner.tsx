import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '@/i18n';
import { ganttMessages } from '@/i18n/messages/gantt';
import { IconButton } from '@/ui/Button';
import type { IconName } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useIsSelecting } from '@/components/shared/batch/selection';
import { useInteraction, useChart, useLayout, useScene } from './context';
import { isLinking } from './interaction';

interface ActionProps {
  action: 'edit' | 'link' | 'unlink';
  icon: IconName;
  disabled?: boolean;
}

const Action = memo(function Action({ action, icon, disabled }: ActionProps) {
  const t = useMessages(ganttMessages);
  const { interaction } = useChart();
  const press = () => interaction.focused && interaction.act(interaction.focused, action);
  return <IconButton hue="select" icon={icon} label={t[action]} disabled={disabled} onPress={press} />;
});

/** Above the names: what can be done with the highlighted task or, without one, how to link. */
export function Corner() {
  const t = useMessages(ganttMessages);
  const { nameWidth, headerHeight } = useChart().metrics;
  const { rows, rowOf } = useLayout();
  const [task, linking] = useInteraction(
    (state) => [rows[rowOf.get(state.focusId ?? '') ?? -1], isLinking(state)] as const,
  );
  const row = rowOf.get(task?.id ?? '') ?? -1;
  const inSight = useScene(({ rows: [first, last] }) => row >= first && row <= last);
  if (useIsSelecting() || linking) return null;
  return (
    <View style={[styles.corner, { width: nameWidth, height: headerHeight }]}>
      {task && inSight ? (
        <>
          <Action action="edit" icon="edit" />
          <Action action="link" icon="addLink" />
          <Action action="unlink" icon="linkOff" disabled={task.parentId === null} />
        </>
      ) : (
        <Text variant="chip" tone="accent" numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.hint}>
          {t.holdHint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', flexDirection: 'row', alignItems: 'center' },
  hint: { paddingLeft: 12, paddingRight: 14 },
});
