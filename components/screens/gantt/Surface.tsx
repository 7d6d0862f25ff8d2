import { memo, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { highlightOf } from '@/core/gantt/highlight';
import { useMessages } from '@/i18n';
import { ganttMessages } from '@/i18n/messages/gantt';
import { Box } from '@/platform/Box';
import { CLIPPED, MOVES_EVERY_FRAME, OWN_LAYER, PASS_TOUCHES, useSurfaceInput } from '@/platform/surface';
import { Text } from '@/ui/Text';
import { translucent, useTheme } from '@/ui/theme';
import { useIsSelecting } from '@/components/shared/batch/selection';
import { Arrows } from './Arrows';
import { Backdrop } from './Backdrop';
import { Bars } from './Bars';
import { lowestY, THUMB_HEIGHT, thumbTop } from './camera';
import { HighlightContext, useChart, useInteraction, useLayout } from './context';
import { Ghosts, GripTracker } from './DateDrag';
import { DateCells, PinnedTitle } from './Dates';
import { chartGesture } from './gestures';
import { Grips } from './Grips';
import { LinkLine } from './LinkLine';
import { Links } from './Links';
import { isLinking } from './modes';
import { Names } from './Names';
import { RowPlane, SheetLayer, TimePlane } from './Planes';
import { useScenes } from './scene';
import { SpecialDayNames } from './SpecialDayNames';
import { TaskCard } from './TaskCard';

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
  const [kind, heldAt] = useInteraction(({ mode }) => [mode.kind, 'heldAt' in mode ? mode.heldAt : null] as const);
  return heldAt && (kind === 'dragLinking' ? <LinkLine heldAt={heldAt} /> : <GripTracker heldAt={heldAt} />);
}

function Highlighting({ children }: { children: ReactNode }) {
  const { plan } = useLayout();
  const id = useInteraction(({ focusId }) => focusId);
  return <HighlightContext value={useMemo(() => highlightOf(plan, id), [plan, id])}>{children}</HighlightContext>;
}

/** Above the names: how to link. */
function Hint() {
  const t = useMessages(ganttMessages);
  const { nameWidth: width, headerHeight: height } = useChart().metrics;
  const linking = useInteraction(isLinking);
  if (useIsSelecting() || linking) return null;
  return (
    <Box baseStyle={styles.hint} inlineStyle={{ width, height }}>
      <Text variant="chip" tone="accent" numberOfLines={2} maxFontSizeMultiplier={1.4}>
        {t.holdHint}
      </Text>
    </Box>
  );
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
          <Highlighting>
            <View style={[styles.clipped, styles.over, { top }]}>
              <RowPlane height={rowCount * rowHeight}>
                <Names />
                <View aria-hidden style={styles.arrows}>
                  <Arrows />
                </View>
              </RowPlane>
              <Thumb />
            </View>
            <View aria-hidden style={[styles.clipped, { left }]}>
              <TimePlane>
                <SheetLayer name="backdrop">
                  <Backdrop />
                </SheetLayer>
                <SheetLayer name="dates">
                  <DateCells />
                </SheetLayer>
              </TimePlane>
              <PinnedTitle />
            </View>
            <View aria-hidden testID="gantt-view" style={[styles.clipped, { left, top }]}>
              <TimePlane withRows>
                <SheetLayer name="links">
                  <Links />
                </SheetLayer>
                <SheetLayer name="bars">
                  <SpecialDayNames />
                  <Bars />
                </SheetLayer>
                <Ghosts />
              </TimePlane>
            </View>
          </Highlighting>
          <View style={[styles.clipped, styles.over, { left, top }]}>
            <Grips />
          </View>
          <View style={[styles.rule, { top: top - 1, right: 0, height: 1, backgroundColor: accent[6] }]} />
          <View style={[styles.rule, { top, left: left - 1, bottom: 0, width: 1, backgroundColor: accent[6] }]} />
          <Dragging />
        </View>
      </GestureDetector>
      <Hint />
      <TaskCard />
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  clipped: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, ...CLIPPED },
  over: { zIndex: 1, ...PASS_TOUCHES },
  arrows: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none', ...OWN_LAYER },
  hint: { position: 'absolute', justifyContent: 'center', paddingLeft: 12, paddingRight: 14 },
  rule: { position: 'absolute', left: 0, pointerEvents: 'none' },
  thumb: { position: 'absolute', right: 2, width: 4, height: THUMB_HEIGHT, borderRadius: 2, ...MOVES_EVERY_FRAME },
});
