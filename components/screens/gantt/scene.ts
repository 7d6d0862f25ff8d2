import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { contains, rangeToDraw, type Range } from '@/core/gantt/range';
import { DRAW_AHEAD } from '@/platform/surface';
import { positionOf, type Camera } from './camera';

/** What React draws: the camera's view in coarse steps. Between two scenes the layers only move. */
export interface Scene {
  /** During a pinch it trails the camera's, and the drawing is stretched to make up for that. */
  zoom: number;
  /** Views are placed from here, since phones hold positions as 32-bit floats. */
  origin: number;
  /** What is in view, in pixels of the time axis and in rows. */
  time: Range;
  rows: Range;
  /** The range that decides which rows get an arrow to their bar. It is not updated during a fast scroll. */
  arrowView: Range;
  /** What is drawn. It stays until the view is about to leave it, so that most frames of a scroll draw nothing. */
  drawnTime: Range;
  drawnRows: Range;
  /** The number of rows jumped over. Taken off a row's number it gives its key, so views are reused after a jump. */
  skippedRows: number;
}

const STEP = 8;
/** A scroll counts as fast above this many pixels between two scenes. */
const FAST_SCROLL = 40;
/** How much more is drawn on the side that the view moves to. */
export const LEAD = { pixels: 256, rows: 6 };
const MOST_STRETCH = 1.12;
const FARTHEST_FROM_ORIGIN = 100_000;

export function sceneOf(camera: Camera, last?: Scene): Scene {
  'worklet';
  const { x, y, zoom: wanted } = positionOf(camera);
  const { width, height, rowHeight } = camera.bounds.get();
  const stretched = last && camera.pinching.get() && Math.max(wanted / last.zoom, last.zoom / wanted) < MOST_STRETCH;
  const zoom = stretched ? last.zoom : wanted;
  const left = Math.floor((x * zoom) / wanted / STEP) * STEP;
  const time: Range = [left, left + Math.ceil((width * zoom) / wanted) + STEP];
  const arrowView: Range = [time[0] + STEP, time[1] - STEP];
  const top = Math.floor(y / rowHeight);
  const rows: Range = [top, top + Math.ceil(height / rowHeight)];
  const rowsAhead = Math.ceil(DRAW_AHEAD / rowHeight);
  const alike = last?.zoom === zoom ? last : undefined;
  if (alike && contains(alike.drawnTime, time, DRAW_AHEAD) && contains(alike.drawnRows, rows, rowsAhead)) {
    return {
      ...alike,
      time,
      rows,
      arrowView: Math.abs(left - alike.time[0]) > FAST_SCROLL ? alike.arrowView : arrowView,
    };
  }
  const drawnRows = rangeToDraw(rows, rowsAhead, LEAD.rows, last && { view: last.rows, drawn: last.drawnRows });
  const jumped = last && (drawnRows[0] > last.drawnRows[1] || drawnRows[1] < last.drawnRows[0]);
  return {
    zoom,
    origin: alike && Math.abs(left - alike.origin) < FARTHEST_FROM_ORIGIN ? alike.origin : left,
    time,
    rows,
    arrowView,
    drawnTime: rangeToDraw(time, DRAW_AHEAD, LEAD.pixels, alike && { view: alike.time, drawn: alike.drawnTime }),
    drawnRows,
    skippedRows: (last?.skippedRows ?? 0) + (jumped ? Math.max(drawnRows[0], 0) - Math.max(last.drawnRows[0], 0) : 0),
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
      const same = (part: 'time' | 'rows' | 'arrowView') =>
        next[part][0] === last[part][0] && next[part][1] === last[part][1];
      if (next.zoom === last.zoom && same('time') && same('rows') && same('arrowView')) return;
      sent.set(next);
      busy.set(true);
      scheduleOnRN(deliver, next);
    },
  );
}
