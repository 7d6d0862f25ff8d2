import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { edgeSpeed } from '@/core/gantt/view';
import { SPRING, translucent, useTheme } from '@/ui/theme';
import { panBy, positionOf, rowAt, type Point } from './camera';
import { useChart } from './context';
import { useEdgeScroll } from './useEdgeScroll';

const LINE_LENGTH = 100;
const RING = 52;
/** A drag that goes straight down scrolls only down, also at the side of the view. */
const SIDEWAYS_FROM = 30;

/** The line from the place that was held to the finger. It is mounted for the length of a drag. */
export function LinkLine({ heldAt }: { heldAt: Point }) {
  const { select } = useTheme();
  const { viewport, interaction } = useChart();
  const { camera } = viewport;
  const { x, y, bounds } = camera;
  const { dragOver } = interaction;
  const { finger } = interaction.drag;
  const [from] = useState(() => positionOf(camera));
  const grown = useSharedValue(0.3);
  useEffect(() => grown.set(withSpring(1, SPRING)), [grown]);
  useEdgeScroll(
    (point, seconds) => {
      'worklet';
      const { left, top, width, height } = bounds.get();
      // A drag down the names has no need to move through time.
      const isSideways = point.x >= left && Math.abs(point.x - heldAt.x) >= SIDEWAYS_FROM;
      return {
        x: isSideways ? edgeSpeed(point.x - left, width, seconds) / 2 : 0,
        y: edgeSpeed(point.y - top, height, seconds),
      };
    },
    (across, down) => {
      'worklet';
      panBy(camera, across, down);
    },
  );
  useAnimatedReaction(
    () => (y.get() >= 0 ? rowAt(camera, finger.get() ?? heldAt) : -1),
    (row, before) => {
      if (row !== before) scheduleOnRN(dragOver, row);
    },
  );

  const line = useAnimatedStyle(() => {
    const { left, top, width, height } = bounds.get();
    const startX = heldAt.x < left ? heldAt.x : clamp(heldAt.x + from.x - x.get(), left, left + width);
    const startY = clamp(heldAt.y + from.y - y.get(), top, top + height);
    const end = finger.get() ?? heldAt;
    return {
      transform: [
        { translateX: (startX + end.x) / 2 },
        { translateY: (startY + end.y) / 2 },
        { rotate: `${Math.atan2(end.y - startY, end.x - startX)}rad` },
        { scaleX: Math.max(Math.hypot(end.x - startX, end.y - startY), 1) / LINE_LENGTH },
      ],
    };
  });
  const ring = useAnimatedStyle(() => {
    const end = finger.get() ?? heldAt;
    return { transform: [{ translateX: end.x }, { translateY: end.y }, { scale: grown.get() }] };
  });
  return (
    <>
      <Animated.View testID="gantt-link-line" style={[styles.line, { backgroundColor: select[9] }, line]} />
      <Animated.View
        style={[styles.ring, { borderColor: select[9], backgroundColor: translucent(select[9], 0.18) }, ring]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    zIndex: 2,
    position: 'absolute',
    left: -LINE_LENGTH / 2,
    top: -1.5,
    width: LINE_LENGTH,
    height: 3,
    pointerEvents: 'none',
  },
  ring: {
    zIndex: 2,
    position: 'absolute',
    left: -RING / 2,
    top: -RING / 2,
    width: RING,
    height: RING,
    borderRadius: RING / 2,
    borderWidth: 2,
    pointerEvents: 'none',
  },
});
