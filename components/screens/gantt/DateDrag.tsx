import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { BAR_HEIGHT, barOf, isHeading } from '@/core/gantt/layout';
import { edgeSpeed } from '@/core/gantt/view';
import { sameSpan } from '@/core/plan/position';
import { Box } from '@/platform/Box';
import { betweenFrames } from '@/platform/surface';
import { translucent, useTheme } from '@/ui/theme';
import { slideBy, type Point } from './camera';
import { useChart, useInteraction, useLayout, useScene } from './context';
import { timeUnder } from './gestures';
import { dateDragOf } from './modes';
import { SheetLayer } from './Planes';
import { useEdgeScroll } from './useEdgeScroll';

/** A grip scrolls from further inside the view than a link does, and slower, since a day has to be hit. */
const EDGE_INSET = 14;
const EDGE_PACE = 0.25;
/** A date is aimed at rather than travelled to, so the scroll stops gathering pace at about a phone's width a second. */
const FULL_PACE_AFTER_S = 0.75;

/** Tells the interaction how far a grip has come, and scrolls at the sides. It is mounted for the length of a drag. */
export function GripTracker({ heldAt }: { heldAt: Point }) {
  const { viewport, interaction } = useChart();
  const { camera } = viewport;
  const { x } = camera;
  const { finger, grabbedAt } = interaction.drag;
  useEdgeScroll(
    (point, seconds) => {
      'worklet';
      const { left, width } = camera.bounds.get();
      const speed = edgeSpeed(
        point.x - left - EDGE_INSET,
        width - 2 * EDGE_INSET,
        Math.min(seconds, FULL_PACE_AFTER_S),
      );
      // A grip that stood at an edge and is dragged away from it scrolls nothing.
      return { x: speed * (point.x - heldAt.x) > 0 ? speed * EDGE_PACE : 0, y: 0 };
    },
    (across) => {
      'worklet';
      slideBy(camera, across);
    },
  );

  // While one distance is being previewed the next waits, so a slow phone skips some.
  const sent = useSharedValue(0);
  const busy = useSharedValue(false);
  const deliver = (distance: number) =>
    betweenFrames(() => {
      interaction.dragGrip(distance);
      busy.set(false);
    });
  useAnimatedReaction(
    () => [x.get(), finger.get(), busy.get()],
    () => {
      const point = finger.get();
      const distance = point ? timeUnder(camera, point) - grabbedAt.get() : 0;
      if (busy.get() || distance === sent.get()) return;
      sent.set(distance);
      busy.set(true);
      scheduleOnRN(deliver, distance);
    },
  );
  return null;
}

const Ghost = memo(function Ghost(props: { id: string; left: number; top: number; width: number; dragged: boolean }) {
  const { id, dragged, ...place } = props;
  const { select } = useTheme();
  const colours = { borderColor: select[9], backgroundColor: translucent(select[9], dragged ? 0.7 : 0.2) };
  return <Box testID={`gantt-ghost-${id}`} baseStyle={styles.ghost} inlineStyle={{ ...place, ...colours }} />;
});

function MovedBars() {
  const { rowHeight } = useChart().metrics;
  const { rows } = useLayout();
  const [outcome, draggedId] = useInteraction((state) => [dateDragOf(state)?.outcome, state.focusId] as const);
  const [zoom, origin, first, last] = useScene(
    ({ view, sheets: { bars } }) => [bars.zoom, bars.origin, ...view.rows] as const,
  );
  if (!outcome?.ok) return null;
  return rows.slice(first, last + 1).map((task, index) => {
    if (isHeading(task)) return null;
    const span = outcome.spanOf(task.id);
    if (!span || sameSpan(span, task)) return null;
    const { left, right } = barOf({ start: span.start, end: span.end, milestone: task.milestone }, zoom);
    const top = (first + index + 0.5) * rowHeight - BAR_HEIGHT / 2;
    return (
      <Ghost
        key={task.id}
        id={task.id}
        left={left - origin}
        top={top}
        width={right - left}
        dragged={task.id === draggedId}
      />
    );
  });
}

/** Where the bars in view would stand if the grip were let go. */
export function Ghosts() {
  const isDragging = useInteraction((state) => dateDragOf(state) !== null);
  return (
    isDragging && (
      <SheetLayer name="bars">
        <MovedBars />
      </SheetLayer>
    )
  );
}

const styles = StyleSheet.create({
  ghost: {
    position: 'absolute',
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    borderWidth: 1.5,
    pointerEvents: 'none',
  },
});
