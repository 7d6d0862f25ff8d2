import { memo, useMemo, useRef } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useMessages } from '@/i18n';
import { ganttMessages } from '@/i18n/messages/gantt';
import { MOVES_EVERY_FRAME, CLIPPED, PASS_TOUCHES, useSurfaceInput } from '@/platform/surface';
import { translucent, useTheme } from '@/ui/theme';
import { Bars, Tiles } from './Bars';
import { lowestY, THUMB_HEIGHT, thumbTop } from './camera';
import { useInteraction, useChart } from './context';
import { Corner } from './Corner';
import { Backdrop, DateCells, PinnedTitle } from './Dates';
import { chartGesture } from './gestures';
import { LinkLine } from './LinkLine';
import { Names } from './Names';
import { RowPlane, TimePlane } from './Planes';
import { useScenes } from './scene';

function Thumb() {
  const { accent } = useTheme();
  const { camera } = useChart().viewport;
  const placed = useAnimatedStyle(() => ({
    opacity: lowestY(camera.bounds.get()) > 0 ? 1 : 0,
    transform: [{ translateY: Math.round(thumbTop(camera)) }],
  }));
  return <Animated.View style={[styles.thumb, { backgroundColor: translucent(accent[11], 0.5) }, placed]} />;
}

function Dragging() {
  const heldAt = useInteraction(({ mode }) => (mode.kind === 'dragLinking' ? mode.heldAt : null));
  return heldAt && <LinkLine heldAt={heldAt} />;
}

/** The chart's three layers under one gesture: dates that move across, names that move down, and bars that do both. */
export const Surface = memo(function Surface({ rowCount }: { rowCount: number }) {
  const t = useMessages(ganttMessages);
  const { accent } = useTheme();
  const { viewport, interaction, metrics } = useChart();
  const { nameWidth: left, headerHeight: top, rowHeight } = metrics;
  const view = useRef<View>(null);
  const gesture = useMemo(
    () => chartGesture(viewport.camera, interaction.drag, interaction.touches),
    [viewport, interaction],
  );
  useSurfaceInput(view, viewport);
  useScenes(viewport.camera, viewport.scene.getState(), viewport.draw);
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    view.current?.measureInWindow((_x, top) => viewport.setFrame(top, layout.height));
  return (
    <View style={styles.fill} onLayout={measure}>
      <GestureDetector gesture={gesture}>
        <View
          ref={view}
          testID="gantt"
          role="group"
          aria-label={t.chart}
          tabIndex={-1}
          collapsable={false}
          style={styles.clipped}
        >
          <View style={[styles.clipped, styles.names, { top }]}>
            <RowPlane height={rowCount * rowHeight}>
              <Names />
            </RowPlane>
            <Thumb />
          </View>
          <View aria-hidden style={[styles.clipped, { left }]}>
            <TimePlane>
              <Backdrop />
              <DateCells />
            </TimePlane>
            <PinnedTitle />
          </View>
          <View aria-hidden testID="gantt-view" style={[styles.clipped, { left, top }]}>
            <TimePlane withRows>
              <Tiles />
              <Bars />
            </TimePlane>
          </View>
          <View style={[styles.rule, { top: top - 1, right: 0, height: 1, backgroundColor: accent[6] }]} />
          <View style={[styles.rule, { top, left: left - 1, bottom: 0, width: 1, backgroundColor: accent[6] }]} />
          <Dragging />
        </View>
      </GestureDetector>
      <Corner />
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  clipped: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, ...CLIPPED },
  names: { zIndex: 1, ...PASS_TOUCHES },
  rule: { position: 'absolute', left: 0, pointerEvents: 'none' },
  thumb: { position: 'absolute', right: 2, width: 4, height: THUMB_HEIGHT, borderRadius: 2, ...MOVES_EVERY_FRAME },
});
