import { GRIP_SIZE, gripCentres, GRIPS, type Grip } from '@/core/gantt/grips';
import { barOf, isHeading, sideOf, type Row, type Timed } from '@/core/gantt/layout';
import { TOUCH_TARGET } from '@/ui/theme';
import { rowAt, viewOf, type Camera, type Point } from './camera';
import { labelWidth } from './labels';
import type { ChartContent } from './viewport';

/** The bar that has the grips. */
export interface Gripped extends Timed {
  row: number;
}

export function gripAt(camera: Camera, gripped: Gripped | null, point: Point): Grip | null {
  'worklet';
  const { left, top, rowHeight } = camera.bounds.get();
  if (!gripped || point.x < left || point.y < top) return null;
  const view = viewOf(camera);
  const centres = gripCentres(barOf(gripped, camera.zoom.get()), view);
  const down = point.y - top + camera.y.get() - (gripped.row + 0.5) * rowHeight;
  const isAt = (grip: Grip) => Math.abs(view.left + point.x - left - centres[grip]) <= GRIP_SIZE / 2;
  return Math.abs(down) <= GRIP_SIZE / 2 ? (GRIPS.find(isAt) ?? null) : null;
}

export interface Hit {
  row: Row;
  part: 'name' | 'arrow' | 'bar' | 'ground';
}

/** A bar takes the touches on its label and its grips, and is at least a thumb wide. */
export function hitAt(camera: Camera, content: ChartContent, gripped: Gripped | null, point: Point): Hit | undefined {
  const { layout, metrics, labelOf } = content;
  if (gripAt(camera, gripped, point)) return { row: layout.rows[gripped!.row]!, part: 'bar' };
  const row = layout.rows[rowAt(camera, point)];
  if (!row) return undefined;
  const view = viewOf(camera);
  const x = view.left + point.x - metrics.nameWidth;
  if (x < view.left) return { row, part: 'name' };
  const bar = barOf(row, camera.zoom.get());
  const side = sideOf(bar, view);
  if (side !== 0 && (side < 0 ? x - view.left : view.right - x) < TOUCH_TARGET) return { row, part: 'arrow' };
  const reach = Math.max((TOUCH_TARGET - (bar.right - bar.left)) / 2, 6);
  const label = isHeading(row) ? 0 : labelWidth(labelOf(row), metrics.fontScale);
  const onBar = side >= 0 && x >= bar.left - reach && x <= bar.right + Math.max(reach, label);
  return { row, part: onBar ? 'bar' : 'ground' };
}
