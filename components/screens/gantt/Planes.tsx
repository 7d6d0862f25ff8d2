import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MOVES_EVERY_FRAME } from '@/platform/surface';
import { useChart, useScene } from './context';

const DENSITY = PixelRatio.get();

/** Text between two pixels would blur. */
function snapped(position: number): number {
  'worklet';
  return Math.round(position * DENSITY) / DENSITY;
}

interface Props {
  /** Whether it also moves with the rows. */
  withRows?: boolean;
  children: ReactNode;
}

function Stretched({ withRows, drawnZoom, origin, children }: Props & { drawnZoom: number; origin: number }) {
  const { x, y, zoom } = useChart().viewport.camera;
  const placed = useAnimatedStyle(() => {
    const scaleX = zoom.get() / drawnZoom;
    const translateY = withRows ? -snapped(y.get()) : 0;
    return { transform: [{ translateX: snapped(origin * scaleX - x.get()) }, { translateY }, { scaleX }] };
  });
  return <Animated.View style={[styles.plane, placed]}>{children}</Animated.View>;
}

/** Moves along the time axis. A new zoom or origin mounts it anew, so that drawing and transform change together. */
export function TimePlane(props: Props) {
  const [zoom, origin] = useScene((scene) => [scene.zoom, scene.origin] as const);
  return <Stretched key={`${zoom} ${origin}`} drawnZoom={zoom} origin={origin} {...props} />;
}

/** Moves with the rows only. It has their size, since Android's screen reader skips what lies outside its parent. */
export function RowPlane({ height, children }: { height: number; children: ReactNode }) {
  const { y } = useChart().viewport.camera;
  const placed = useAnimatedStyle(() => ({ transform: [{ translateY: -snapped(y.get()) }] }));
  return <Animated.View style={[styles.rows, { height }, placed]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  plane: { position: 'absolute', width: 0, height: 0, ...MOVES_EVERY_FRAME },
  rows: { position: 'absolute', left: 0, right: 0, ...MOVES_EVERY_FRAME },
});
