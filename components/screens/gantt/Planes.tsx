import { useMemo, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Box } from '@/platform/Box';
import { LAYER_GROUND, MOVES_EVERY_FRAME, OWN_LAYER } from '@/platform/surface';
import { useChart, useScene } from './context';
import type { SheetName } from './scene';

const DENSITY = PixelRatio.get();

/** Text between two pixels would blur. */
export function snapped(position: number): number {
  'worklet';
  return Math.round(position * DENSITY) / DENSITY;
}

interface Props {
  /** Whether it also moves with the rows. */
  withRows?: boolean;
  children: ReactNode;
}

function AnchoredPlane({ withRows, anchor, children }: Props & { anchor: number }) {
  const { x, y, zoom } = useChart().viewport.camera;
  const placed = useAnimatedStyle(() => {
    const translateX = anchor * zoom.get() - snapped(x.get());
    return { transform: [{ translateX }, { translateY: withRows ? -snapped(y.get()) : 0 }, { scaleX: zoom.get() }] };
  });
  return <Animated.View style={[styles.plane, placed]}>{children}</Animated.View>;
}

/**
 * Follows the camera on the UI thread. Inside it, a unit across is a day, so it never needs to know what React has
 * drawn. Only a new anchor, after a scroll through many years, mounts it anew.
 */
export function TimePlane(props: Props) {
  const anchor = useScene((scene) => scene.anchor);
  return <AnchoredPlane key={anchor} anchor={anchor} {...props} />;
}

/** Turns a TimePlane's days into the pixels of a sheet. React sets this with the drawing, so both change together. */
export function SheetLayer({ name, children }: { name: SheetName; children: ReactNode }) {
  const [zoom, origin, anchor] = useScene(
    ({ sheets, anchor }) => [sheets[name].zoom, sheets[name].origin, anchor] as const,
  );
  const style = useMemo(
    () => [styles.sheet, { transform: [{ translateX: origin / zoom - anchor }, { scaleX: 1 / zoom }] }],
    [zoom, origin, anchor],
  );
  return (
    <View style={style}>
      <Box baseStyle={styles.ground} />
      {children}
    </View>
  );
}

/** Moves with the rows only. It has their size, since Android's screen reader skips what lies outside its parent. */
export function RowPlane({ height, children }: { height: number; children: ReactNode }) {
  const { y } = useChart().viewport.camera;
  const placed = useAnimatedStyle(() => ({ transform: [{ translateY: -snapped(y.get()) }] }));
  return <Animated.View style={[styles.rows, { height }, placed]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  plane: { position: 'absolute', width: 0, height: 0, ...MOVES_EVERY_FRAME },
  sheet: { position: 'absolute', width: 0, height: 0, ...OWN_LAYER },
  ground: LAYER_GROUND,
  rows: { position: 'absolute', left: 0, right: 0, ...MOVES_EVERY_FRAME },
});
