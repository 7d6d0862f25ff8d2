import {
  cancelAnimation,
  clamp,
  Easing,
  makeMutable,
  ReduceMotion,
  withDecay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import type { PixelSpan } from '@/core/gantt/layout';
import { MAX_ZOOM } from '@/core/gantt/scale';
import { MARGIN } from '@/core/gantt/view';

export interface Position {
  /** The view's corner, in pixels from 1970 at this zoom and from the first row. */
  x: number;
  y: number;
  zoom: number;
}

/** The position and size of the area with the bars, and the limits of scrolling and zooming. */
export interface Bounds {
  left: number;
  top: number;
  width: number;
  height: number;
  rowHeight: number;
  rowCount: number;
  tileWidth: number;
  tileRows: number;
  /** The height that the card takes of the view. */
  covered: number;
  /** How far a label may reach beyond the last day. */
  labelRoom: number;
  firstDay: number;
  lastDay: number;
  minZoom: number;
}

/** The scroll position and zoom. They live on the UI thread, so that all layers move in the same frame. */
export interface Camera {
  x: SharedValue<number>;
  y: SharedValue<number>;
  zoom: SharedValue<number>;
  bounds: SharedValue<Bounds>;
  pinching: SharedValue<boolean>;
  /** Until this time (epoch ms) a fling or glide is fast, and a touch only stops it. */
  coastsUntil: SharedValue<number>;
}

export const createCamera = ({ x, y, zoom }: Position, bounds: Bounds): Camera => ({
  x: makeMutable(x),
  y: makeMutable(y),
  zoom: makeMutable(zoom),
  bounds: makeMutable(bounds),
  pinching: makeMutable(false),
  coastsUntil: makeMutable(0),
});

export function positionOf({ x, y, zoom }: Camera): Position {
  'worklet';
  return { x: x.get(), y: y.get(), zoom: zoom.get() };
}

/** The last row can be pulled a little clear of the edge, or of the card. */
export function lowestY({ rowCount, rowHeight, height, covered }: Bounds): number {
  'worklet';
  const hidden = rowCount * rowHeight + covered - height;
  return hidden > 0 ? hidden + (covered ? 0 : rowHeight) : 0;
}

/** Every direct move goes through here. One value that is no number would stay in the camera for good. */
export function jumpTo(camera: Camera, { x, y, zoom }: Position): void {
  'worklet';
  const row = clamp(y, 0, lowestY(camera.bounds.get()));
  if (!Number.isFinite(x + row + zoom) || zoom <= 0) return;
  camera.zoom.set(zoom);
  camera.x.set(x);
  camera.y.set(row);
}

/** A zoom or an edit may leave the view outside the plan. It then goes no further, but is not pulled back. */
function rangeOfX(camera: Camera): [number, number] {
  'worklet';
  const { firstDay, lastDay, width, labelRoom } = camera.bounds.get();
  const { x, zoom } = positionOf(camera);
  const last = lastDay * zoom + Math.max(labelRoom - width, -MARGIN);
  return [Math.min(firstDay * zoom - width + 2 * MARGIN, x), Math.max(last, x)];
}

export function stopMotion(camera: Camera): void {
  'worklet';
  cancelAnimation(camera.x);
  cancelAnimation(camera.y);
  camera.coastsUntil.set(0);
}

export function panBy(camera: Camera, x: number, y: number): void {
  'worklet';
  const [least, most] = rangeOfX(camera);
  const from = positionOf(camera);
  jumpTo(camera, { x: clamp(from.x + x, least, most), y: from.y + y, zoom: from.zoom });
}

/** Unlike a pan, it goes on beyond the plan, where a bar may be dragged. */
export function slideBy(camera: Camera, x: number): void {
  'worklet';
  const from = positionOf(camera);
  jumpTo(camera, { ...from, x: from.x + x });
}

/** The time at `focus`, which counts from the view's left edge, stays where it is. */
export function zoomBy(camera: Camera, factor: number, focus: number): void {
  'worklet';
  const { x, y, zoom } = positionOf(camera);
  const next = clamp(zoom * factor, Math.min(camera.bounds.get().minZoom, zoom), MAX_ZOOM);
  jumpTo(camera, { x: ((x + focus) * next) / zoom - focus, y, zoom: next });
}

const GLIDE = { duration: 480, easing: Easing.out(Easing.poly(4)) };

export function glideTo(camera: Camera, x: number, y: number): void {
  'worklet';
  if (!Number.isFinite(x + y)) return;
  camera.x.set(withTiming(x, GLIDE));
  camera.y.set(withTiming(clamp(y, 0, lowestY(camera.bounds.get())), GLIDE));
  camera.coastsUntil.set(Date.now() + GLIDE.duration * 0.6);
}

/** Brings the last row back to the edge, where rows or the card have gone. */
export function pullBack(camera: Camera, glides: boolean): void {
  'worklet';
  const lowest = lowestY(camera.bounds.get());
  if (camera.y.get() > lowest) camera.y.set(glides ? withTiming(lowest, GLIDE) : lowest);
}

/** Like the system's own lists, it keeps its momentum under reduced motion. */
export function fling(camera: Camera, velocityX: number, velocityY: number): void {
  'worklet';
  if (!Number.isFinite(velocityX + velocityY)) return;
  const decay = (velocity: number, range: [number, number]) =>
    withDecay({ velocity, clamp: range, reduceMotion: ReduceMotion.Never }, (finished) => {
      if (finished && Math.abs(velocity) >= Math.max(Math.abs(velocityX), Math.abs(velocityY))) {
        camera.coastsUntil.set(0);
      }
    });
  camera.coastsUntil.set(Date.now() + Math.min(Math.hypot(velocityX, velocityY), 1200));
  if (velocityX) camera.x.set(decay(velocityX, rangeOfX(camera)));
  if (velocityY) camera.y.set(decay(velocityY, [0, lowestY(camera.bounds.get())]));
}

/** The part of the time axis that is in view. */
export function viewOf(camera: Camera): PixelSpan {
  'worklet';
  const left = camera.x.get();
  return { left, right: left + camera.bounds.get().width };
}

export interface Point {
  x: number;
  y: number;
}

/** The row at a point of the chart, or −1. */
export function rowAt(camera: Camera, point: Point): number {
  'worklet';
  const { left, top, width, height, rowHeight, rowCount } = camera.bounds.get();
  const inside = point.x >= 0 && point.x <= left + width && point.y >= top && point.y <= top + height;
  const row = Math.floor((point.y - top + camera.y.get()) / rowHeight);
  return inside && row < rowCount ? row : -1;
}

export const THUMB_HEIGHT = 48;

/** How far the scroll thumb can move. */
export function thumbTravel({ height }: Bounds): number {
  'worklet';
  return Math.max(height - THUMB_HEIGHT, 1);
}

/** Where the scroll thumb stands below the header. */
export function thumbTop(camera: Camera): number {
  'worklet';
  const bounds = camera.bounds.get();
  return (camera.y.get() / Math.max(lowestY(bounds), 1)) * thumbTravel(bounds);
}
