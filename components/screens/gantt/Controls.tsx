import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { GanttScale } from '@/core/gantt/scale';
import { GANTT_LABELS, GANTT_SCALES } from '@/core/queries/prefs';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { ganttMessages } from '@/i18n/messages/gantt';
import { viewMessages } from '@/i18n/messages/views';
import { Button, IconButton } from '@/ui/Button';
import { ButtonBase } from '@/ui/Button/ButtonBase';
import { MenuGroup, MenuItem } from '@/ui/Menu';
import { Text } from '@/ui/Text';
import { TOUCH_TARGET, useTheme } from '@/ui/theme';
import { PrefSwitch, SortOptions } from '@/components/shared/filter/options';
import { usePref, useProject } from '@/components/shared/state/project';
import { useChart } from './context';

/** The items of the Display menu. */
export function GanttOptions() {
  const t = useMessages(ganttMessages);
  const views = useMessages(viewMessages);
  const project = useProject();
  const chosen = usePref('ganttLabels');
  const critical = usePref('showCriticalPath');
  return (
    <>
      <MenuGroup title={t.barLabels}>
        {GANTT_LABELS.map((part) => (
          <MenuItem
            key={part}
            toggles
            label={t.labels[part]}
            chosen={chosen.includes(part)}
            onPress={() =>
              project.setPrefs({
                ganttLabels: GANTT_LABELS.filter((other) => chosen.includes(other) !== (other === part)),
              })
            }
          />
        ))}
      </MenuGroup>
      <SortOptions />
      <MenuGroup title={views.display}>
        <PrefSwitch pref="groupByPhase" />
        <MenuItem
          toggles
          label={t.criticalPath}
          chosen={critical}
          onPress={() => project.setPrefs({ showCriticalPath: !critical })}
        />
        <PrefSwitch pref="showCompleted" />
      </MenuGroup>
    </>
  );
}

const Segment = memo(function Segment({ scale, chosen }: { scale: GanttScale; chosen: boolean }) {
  const t = useMessages(ganttMessages);
  const { viewport, interaction, metrics } = useChart();
  const { isTight } = metrics;
  return (
    <ButtonBase
      role="radio"
      aria-checked={chosen}
      variant={chosen ? 'solid' : 'text'}
      onPress={() => viewport.setScale(scale, interaction.focused)}
      style={styles.segment}
      innerStyle={[styles.face, isTight && styles.tightFace]}
    >
      <Text
        variant="chip"
        tone={chosen ? 'inverse' : 'accent'}
        numberOfLines={1}
        maxFontSizeMultiplier={isTight ? 1 : 1.2}
        style={!isTight && styles.word}
      >
        {t.scales[scale]}
      </Text>
    </ButtonBase>
  );
});

function ScalePicker() {
  const t = useMessages(ganttMessages);
  const { accent } = useTheme();
  const current = useStore(useChart().viewport.scale);
  return (
    <View role="radiogroup" aria-label={t.scale} style={styles.picker}>
      <View style={[styles.track, { backgroundColor: accent[3] }]} />
      {GANTT_SCALES.map((scale) => (
        <Segment key={scale} scale={scale} chosen={scale === current} />
      ))}
    </View>
  );
}

/** The scale, Today and Fit: in the toolbar where there is room, else in a bar of their own under the thumb. */
export function TimeControls({ inToolbar, labelled }: { inToolbar?: boolean; labelled?: boolean }) {
  const t = useMessages(ganttMessages);
  const common = useMessages(commonMessages);
  const { accent } = useTheme();
  const { viewport } = useChart();
  const Command = labelled ? Button : IconButton;
  return (
    <View style={inToolbar ? styles.inline : [styles.bar, { borderColor: accent[5] }]}>
      <ScalePicker />
      <Command variant="text" icon="today" label={common.today} onPress={() => viewport.showToday()} />
      <Command variant="text" icon="fitWidth" label={t.fit} onPress={() => viewport.fit()} />
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', paddingLeft: 6, flexShrink: 1 },
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 8,
    paddingRight: 2,
    borderTopWidth: 1,
  },
  picker: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, paddingHorizontal: 3, marginRight: 2 },
  track: { position: 'absolute', top: 2, bottom: 2, left: 0, right: 0, borderRadius: 25 },
  segment: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    borderRadius: 25,
  },
  face: { minHeight: 34, paddingHorizontal: 8, borderRadius: 25, alignItems: 'center', justifyContent: 'center' },
  tightFace: { paddingHorizontal: 2 },
  word: { fontSize: 14 },
});
