import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { positionOf, type Camera } from './camera';

/** What React draws: the camera's view in coarse steps. Between two scenes the layers only move. */
export interface Scene {
  /** During a pinch it trails the camera's, and the drawing is stretched to make up for that. */
  zoom: number;
  /** Views are placed from here, since phones hold positions as 32-bit floats. */
  origin: number;
  left: number;
  right: number;
  firstRow: number;
  lastRow: number;
}

const STEP = 8;
/** Rows come and go this many at a time, so that most frames of a scroll draw nothing. */
const ROW_STEP = 3;
const MOST_STRETCH = 1.12;
const FARTHEST_FROM_ORIGIN = 100_000;

export function sceneOf(camera: Camera, last?: Scene): Scene {
  'worklet';
  const { x, y, zoom: wanted } = positionOf(camera);
  const { width, height, rowHeight } = camera.bounds.get();
  const stretched = last && camera.pinching.get() && Math.max(wanted / last.zoom, last.zoom / wanted) < MOST_STRETCH;
  const zoom = stretched ? last.zoom : wanted;
  const left = Math.floor((x * zoom) / wanted / STEP) * STEP;
  const firstRow = Math.floor(y / rowHeight / ROW_STEP) * ROW_STEP;
  return {
    zoom,
    origin: last?.zoom === zoom && Math.abs(left - last.origin) < FARTHEST_FROM_ORIGIN ? last.origin : left,
    left,
    right: left + Math.ceil((width * zoom) / wanted) + STEP,
    firstRow,
    lastRow: firstRow + Math.ceil(height / rowHeight) + ROW_STEP - 1,
  };
}

/** Hands each new scene to `draw`. While one is being drawn the next waits, so a slow phone skips some. */
export function useScenes(camera: Camera, first: Scene, draw: (scene: Scene) => void): void {
  const sent = useSharedValue(first);
  const busy = useSharedValue(false);
  const deliver = (scene: Scene) => {
    draw(scene);
    busy.set(false);
  };
  const { x, y, zoom, bounds, pinching } = camera;
  useAnimatedReaction(
    () => [x.get(), y.get(), zoom.get(), bounds.get(), pinching.get(), busy.get()],
    () => {
      if (busy.get()) return;
      const last = sent.get();
      const next = sceneOf(camera, last);
      const sameTime = next.zoom === last.zoom && next.left === last.left && next.right === last.right;
      if (sameTime && next.firstRow === last.firstRow && next.lastRow === last.lastRow) return;
      sent.set(next);
      busy.set(true);
      scheduleOnRN(deliver, next);
    },
  );
}
