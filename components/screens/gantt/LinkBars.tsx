import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { lineage } from '@/core/plan/family';
import { findTask } from '@/core/plan/plan';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { ganttMessages } from '@/i18n/messages/gantt';
import { useProblemText } from '@/i18n/problems';
import { announce } from '@/platform/announce';
import { Button, IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { usePlan, useProject } from '@/components/shared/state/project';
import { useOnUndo } from '@/components/shared/state/useApply';
import { useInteraction, useChart } from './context';
import { dropTargetOf } from './interaction';

/** Says what letting go will do. It lies over the toolbar, clear of the hand. */
export function DragCaption() {
  const t = useMessages(ganttMessages);
  const problemText = useProblemText();
  const theme = useTheme();
  const plan = usePlan();
  const [parent, child] = useInteraction((state) => [
    findTask(plan, state.focusId),
    findTask(plan, dropTargetOf(state)),
  ]);
  if (!parent) return null;
  const refused = child && lineage(plan, parent.id).includes(child.id);
  const former = findTask(plan, child?.parentId ?? null);
  const scale = refused ? theme.danger : theme.select;

  function text(name: string): string {
    if (!child) return t.dragHint(name);
    if (refused) return problemText({ field: 'parentId', code: 'cycle' });
    if (former === parent) return t.alreadyLinked(name, child.name);
    return t.willLink(name, child.name) + (former ? t.inPlaceOf(former.name) : '');
  }

  return (
    <View testID="gantt-caption" style={[styles.bar, styles.caption, { backgroundColor: scale[4] }]}>
      <Icon name={refused ? 'block' : 'addLink'} colour={scale[12]} />
      <Text variant="medium" numberOfLines={4} style={[styles.text, { color: scale[12] }]}>
        {text(parent.name)}
      </Text>
    </View>
  );
}

/** Stays while children are being tapped, and leaves the search free. */
export function TapBar() {
  const t = useMessages(ganttMessages);
  const common = useMessages(commonMessages);
  const { select } = useTheme();
  const { interaction } = useChart();
  const plan = usePlan();
  const hint = t.tapHint(useInteraction(({ focusId }) => findTask(plan, focusId)?.name ?? ''));
  const project = useProject();
  const result = useInteraction(({ mode }) => (mode.kind === 'tapLinking' ? mode.result : null));
  useEffect(() => announce(result ?? hint), [result, hint]);
  useOnUndo(() => interaction.clearResult());
  return (
    <View testID="gantt-link-bar" style={[styles.bar, { backgroundColor: select[4] }]}>
      {!result && <Icon name="addLink" colour={select[12]} />}
      <Text variant={result ? 'secondary' : 'medium'} tone="select" numberOfLines={3} style={styles.text}>
        {result ?? hint}
      </Text>
      {result && <IconButton hue="select" icon="undo" label={common.undo} onPress={() => project.undo()} />}
      <Button hue="select" variant="solid" label={common.done} onPress={() => interaction.stopLinking()} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 52, paddingLeft: 14, paddingRight: 8, flexDirection: 'row', alignItems: 'center', gap: 10 },
  caption: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  text: { flex: 1, paddingVertical: 4 },
});
