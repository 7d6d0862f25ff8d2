import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useMessages } from '@/i18n';
import { batchMessages } from '@/i18n/messages/batch';
import { commonMessages } from '@/i18n/messages/common';
import { announce } from '@/platform/announce';
import { useBack } from '@/platform/keys';
import { Button, IconButton } from '@/ui/Button';
import { Fill } from '@/ui/Layout';
import { anchorOf } from '@/ui/Menu';
import { Text } from '@/ui/Text';
import { SPRING, useTheme } from '@/ui/theme';
import { usePresent, useProjectState } from '@/components/shared/state/project';
import { useHistory } from '@/components/shared/state/useApply';
import { useFilteredTasks } from '@/components/shared/state/useShownTasks';
import type { Tab } from '@/components/shared/state/navigation';
import { TOP_BAR_TEXT_LIMIT } from '@/components/shared/layout/panel';
import { TOP_BAR_HEIGHT, usePanelInsets } from '@/components/shared/layout/Screen';
import { BatchSheet } from './BatchSheet';
import { SelectMenu } from './SelectMenu';
import { endSelection, useSelection } from './selection';

function useCounts() {
  const ids = useSelection((selection) => selection.ids);
  const count = (tasks: readonly { id: string }[]) => tasks.reduce((sum, task) => sum + Number(ids?.has(task.id)), 0);
  const selected = count(useProjectState((state) => state.plan.tasks));
  return { ids, selected, hidden: selected - count(useFilteredTasks()) };
}

/** The blue bar that drops over the top bar in selection mode. */
export function SelectionBar({ tab }: { tab: Tab }) {
  const t = useMessages(batchMessages);
  const common = useMessages(commonMessages);
  const { select } = useTheme();
  const { top } = usePanelInsets();
  const present = usePresent();
  const { ids, selected, hidden } = useCounts();
  const said = hidden ? `${t.selected(selected)}, ${t.hidden(hidden)}` : t.selected(selected);
  useEffect(() => announce(said), [said]);
  useBack(endSelection);
  const { undo } = useHistory();
  // The bar hides the top bar's Undo, just when a partial result may call for it.
  const offersUndo = useSelection(({ exceptions }) => Boolean(exceptions?.changed));

  const lift = useSharedValue(-TOP_BAR_HEIGHT - top);
  useEffect(() => lift.set(withSpring(0, { ...SPRING, energyThreshold: 1e-5 })), [lift]);
  const drop = useAnimatedStyle(() => ({ transform: [{ translateY: lift.get() }] }));

  return (
    <Animated.View testID="selection-bar" style={[StyleSheet.absoluteFill, drop]}>
      <LinearGradient colors={[select[5], select[3]]} style={[styles.bar, { paddingTop: top }]}>
        <IconButton hue="select" icon="close" label={common.cancel} onPress={endSelection} />
        <Fill style={styles.count}>
          <Text variant="heading" tone="select" maxFontSizeMultiplier={TOP_BAR_TEXT_LIMIT} numberOfLines={1}>
            {t.selected(selected)}
          </Text>
          {hidden > 0 && (
            <Text variant="chip" tone="select" maxFontSizeMultiplier={TOP_BAR_TEXT_LIMIT} numberOfLines={1}>
              {t.hidden(hidden)}
            </Text>
          )}
        </Fill>
        {offersUndo && <IconButton repeats hue="select" icon="undo" label={common.undo} onPress={undo} />}
        <IconButton
          hue="select"
          icon="playlistAddCheck"
          label={t.selectMore}
          onPress={(event) => present(<SelectMenu anchor={anchorOf(event)} tab={tab} />)}
        />
        <View style={styles.edit}>
          <Button
            hue="select"
            variant="solid"
            label={t.edit}
            textLimit={TOP_BAR_TEXT_LIMIT}
            disabled={selected === 0}
            onPress={() => ids && present(<BatchSheet ids={ids} />)}
          />
        </View>
      </LinearGradient>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, paddingHorizontal: 6, flexDirection: 'row', alignItems: 'center' },
  count: { paddingHorizontal: 6 },
  edit: { paddingHorizontal: 4 },
});
