import { useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import {
  Gesture,
  GestureDetector,
  PointerType,
  type GestureUpdateEvent,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { haptics } from '@/platform/haptics';
import { Text } from '../Text';
import { OVERLAY_SHADOW, TOUCH_TARGET, useTheme } from '../theme';
import { keepToastOff } from '../Toast';
import { Stroke } from '../Touchable/stroke';
import { Drag, type DragFrame, type DragList } from './drag';

export type { DragList, RowBox } from './drag';
export { gapForStep, ReorderHandle, type Step } from './ReorderHandle';

interface Source {
  list: DragList;
  labelOf(index: number): string;
  /** Gap n lies above row n. It is never one of the two beside the row itself. */
  onMove(index: number, gap: number): void;
}

interface ReorderProps extends Source, ViewProps {
  enabled?: boolean;
  /** How far the rows stand from the view's sides. Their handles are on the left. */
  inset?: number;
  children: ReactNode;
}

type PanEvent = GestureUpdateEvent<PanGestureHandlerEventPayload>;

const inWindow = ({ absoluteX, absoluteY }: PanEvent) => ({ x: absoluteX, y: absoluteY });

/** The gesture's state. It lives outside React, since a drag outlasts many renders. */
class Controller {
  private drag?: Drag;
  private startY = 0;
  private stroke = new Stroke({ x: 0, y: 0 });

  constructor(
    public source: Source,
    private readonly frame: SharedValue<DragFrame>,
    private readonly showLabel: (label: string | null) => void,
  ) {}

  use(source: Source): void {
    this.source = source;
  }

  gesture(enabled: boolean, inset: number) {
    // Handlers written inline here would be compiled into worklets, and lose `this`.
    return Gesture.Pan()
      .runOnJS(true)
      .enabled(enabled)
      .hitSlop({ left: -inset, width: TOUCH_TARGET })
      .activeOffsetY([-3, 3])
      .onBegin(this.touch)
      .onStart(this.move)
      .onUpdate(this.move)
      .onFinalize(this.release);
  }

  // Distances count from the touch: a pan's own translation starts late.
  private readonly touch = (event: PanEvent) => {
    this.startY = event.y;
    this.stroke = new Stroke(inWindow(event));
    this.stroke.deliberate = event.pointerType === PointerType.MOUSE;
  };

  private readonly move = (event: PanEvent) => {
    const { stroke } = this;
    stroke.moveTo(inWindow(event));
    if (stroke.kind !== 'drag') return this.cancel();
    if (!this.drag) this.lift();
    this.drag?.move(stroke.y, event.absoluteY);
  };

  private readonly release = (event: PanEvent, success: boolean) => {
    const { drag, stroke } = this;
    this.cancel();
    stroke.end();
    if (!success || !drag || stroke.kind !== 'drag' || drag.gap === drag.index || drag.gap === drag.index + 1) return;
    keepToastOff(event.absoluteY);
    this.source.onMove(drag.index, drag.gap);
  };

  cancel(): void {
    if (!this.drag) return;
    this.drag.stop();
    this.drag = undefined;
    this.showLabel(null);
  }

  private lift(): void {
    this.drag = Drag.lift(this.source.list, this.startY, (frame) => this.frame.set(frame));
    if (!this.drag) return;
    haptics.lift();
    this.showLabel(this.source.labelOf(this.drag.index));
  }
}

/** Lets rows be dragged by their handles. One gesture serves the whole list, so rows may be recycled meanwhile. */
export function Reorder({ list, labelOf, onMove, enabled = true, inset = 0, children, ...props }: ReorderProps) {
  const frame = useSharedValue<DragFrame>({ ghostY: 0, gapY: 0 });
  const [label, setLabel] = useState<string | null>(null);
  const [controller] = useState(() => new Controller({ list, labelOf, onMove }, frame, setLabel));
  useLayoutEffect(() => controller.use({ list, labelOf, onMove }));
  useLayoutEffect(() => () => controller.cancel(), [controller]);
  const gesture = useMemo(() => controller.gesture(enabled, inset), [controller, enabled, inset]);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} {...props}>
        {children}
        {label !== null && <Lifted label={label} frame={frame} inset={inset} />}
      </View>
    </GestureDetector>
  );
}

function Lifted({ label, frame, inset }: { label: string; frame: SharedValue<DragFrame>; inset: number }) {
  const { select } = useTheme();
  const ghost = useAnimatedStyle(() => ({ transform: [{ translateY: frame.get().ghostY }] }));
  const gap = useAnimatedStyle(() => ({ transform: [{ translateY: frame.get().gapY }] }));
  return (
    <View style={[styles.layer, { left: inset + 8, right: inset + 8 }]}>
      <Animated.View style={[styles.gap, { backgroundColor: select[9] }, gap]} />
      <Animated.View
        testID="dragged-row"
        style={[styles.ghost, { backgroundColor: select[4], borderColor: select[7] }, ghost]}
      >
        <Text variant="strong" tone="select" numberOfLines={1}>
          {label}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
  gap: { position: 'absolute', top: -1, left: 0, right: 0, height: 3, borderRadius: 2 },
  ghost: {
    position: 'absolute',
    left: TOUCH_TARGET,
    maxWidth: '80%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 16,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 22,
    boxShadow: OVERLAY_SHADOW,
  },
});
