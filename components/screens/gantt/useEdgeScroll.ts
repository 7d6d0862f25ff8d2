import { useFrameCallback, useSharedValue } from 'react-native-reanimated';
import type { Point } from './camera';
import { useChart } from './context';

const LONGEST_FRAME_MS = 50;

/**
 * Scrolls while a drag rests at an edge. Both arguments are worklets: `speedAt` gives the pixels a second for the
 * finger, once it has rested so long, and `scrollBy` moves the camera.
 */
export function useEdgeScroll(
  speedAt: (finger: Point, seconds: number) => Point,
  scrollBy: (x: number, y: number) => void,
) {
  const { finger } = useChart().interaction.drag;
  const waited = useSharedValue(0);
  useFrameCallback(({ timeSincePreviousFrame }) => {
    const point = finger.get();
    if (!point) return;
    const seconds = Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME_MS) / 1000;
    const soon = speedAt(point, 1);
    waited.set(soon.x || soon.y ? waited.get() + seconds : 0);
    const { x, y } = speedAt(point, waited.get());
    if (x || y) scrollBy(x * seconds, y * seconds);
  });
}
