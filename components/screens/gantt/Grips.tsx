import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { GRIP_SIZE, gripCentres, GRIPS, type Grip } from '@/core/gantt/grips';
import { barOf } from '@/core/gantt/layout';
import { useFormats, useMessages } from '@/i18n';
import { ganttMessages } from '@/i18n/messages/gantt';
import { Box, BoxSlider } from '@/platform/Box';
import { MOVES_EVERY_FRAME, PASS_TOUCHES } from '@/platform/surface';
import { useTheme } from '@/ui/theme';
import { useChart, useInspected, useLayout, useScene } from './context';
import { hasInnerLabel, INNER_LABEL_HEIGHT, useLabelOf } from './labels';
import { snapped } from './Planes';

/** A shorter bar would be hidden by the knob in its middle, so it is the knob itself. */
const ROOM_FOR_KNOB = 44;
const SLIDER_HEIGHT = 16;

function Knob({ grip }: { grip: Grip }) {
  const t = useMessages(ganttMessages);
  const formats = useFormats();
  const { select, accent } = useTheme();
  const { interaction, metrics } = useChart();
  const labelOf = useLabelOf(metrics);
  const { plan } = useLayout();
  const task = useInspected();
  const place = useScene(({ sheets }) => {
    if (!task || grip !== 'move') return 'centred';
    const { left, right } = barOf(task, sheets.bars.zoom);
    if (right - left < ROOM_FOR_KNOB) return 'hidden';
    return hasInnerLabel(labelOf(task), right - left, true, metrics) ? 'belowLabel' : 'centred';
  });
  if (!task) return null;
  const now = grip === 'end' ? task.end : task.start;
  return (
    <BoxSlider
      testID={`gantt-grip-${grip}`}
      label={t.grips[grip]}
      value={{ now, text: formats.span(task, plan.calendar) }}
      onStep={(direction) => interaction.stepGrip(grip, direction)}
      baseStyle={[styles.target, grip === 'move' && styles.onBar]}
    >
      {place !== 'hidden' && (
        <Box
          baseStyle={grip === 'move' ? styles.slider : styles.knob}
          inlineStyle={{
            top: place === 'belowLabel' ? (INNER_LABEL_HEIGHT * metrics.fontScale + SLIDER_HEIGHT) / 2 : 0,
            backgroundColor: select[9],
            borderColor: accent[1],
          }}
        >
          <Box baseStyle={styles[grip]} />
        </Box>
      )}
    </BoxSlider>
  );
}

/** A grip is placed on the UI thread, so that it keeps its size in a pinch and its place under the finger. */
const Handle = memo(function Handle({ grip }: { grip: Grip }) {
  const { viewport, interaction } = useChart();
  const { x, y, zoom, bounds } = viewport.camera;
  const { gripped } = interaction.drag;
  const placed = useAnimatedStyle(() => {
    const bar = gripped.get();
    const { width, rowHeight } = bounds.get();
    const left = x.get();
    const centre = bar ? gripCentres(barOf(bar, zoom.get()), { left, right: left + width })[grip] - left : -GRIP_SIZE;
    const translateY = bar ? snapped((bar.row + 0.5) * rowHeight - y.get()) : 0;
    return { transform: [{ translateX: snapped(centre) }, { translateY }] };
  });
  return (
    <Animated.View style={[styles.handle, placed]}>
      <Knob grip={grip} />
    </Animated.View>
  );
});

/** The highlighted bar's grips. While its row is far from the view they are not mounted, and cost a scroll nothing. */
export function Grips() {
  const row = useLayout().rowOf.get(useInspected()?.id ?? '');
  const isNear = useScene(({ sheets: { bars } }) => row !== undefined && row >= bars.rows[0] && row <= bars.rows[1]);
  return isNear && GRIPS.map((grip) => <Handle key={grip} grip={grip} />);
}

const CENTRED = { alignItems: 'center', justifyContent: 'center' } as const;
const CHEVRON = { width: 7, height: 7, borderLeftWidth: 2, borderBottomWidth: 2, borderColor: '#fff' } as const;

const styles = StyleSheet.create({
  handle: { position: 'absolute', left: -GRIP_SIZE / 2, top: -GRIP_SIZE / 2, ...MOVES_EVERY_FRAME },
  target: {
    ...CENTRED,
    width: GRIP_SIZE,
    height: GRIP_SIZE,
    borderRadius: GRIP_SIZE / 2,
    pointerEvents: 'auto',
    cursor: 'pointer',
  },
  onBar: PASS_TOUCHES,
  knob: { ...CENTRED, width: 20, height: 30, borderRadius: 10, borderWidth: 1.5 },
  slider: { ...CENTRED, width: 22, height: SLIDER_HEIGHT, borderRadius: 8, borderWidth: 1.5 },
  start: { ...CHEVRON, marginLeft: 2, transform: [{ rotate: '45deg' }] },
  end: { ...CHEVRON, marginRight: 2, transform: [{ rotate: '225deg' }] },
  move: {
    width: 6,
    height: 7,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: '#fff',
    transform: [{ rotate: '90deg' }],
  },
});
