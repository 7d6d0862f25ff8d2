import type { Plan, Task } from '../plan/plan';
import type { Wall } from '../time/wall';
import { xOf } from './scale';

/** The chart's rows, with what drawing them needs. */
export interface Layout {
  readonly rows: readonly Task[];
  readonly rowOf: ReadonlyMap<string, number>;
  /** For each row, the row of its parent; −1 if it has none, or if that is hidden. */
  readonly parentRows: readonly number[];
  /** The first start and the last end; without rows, those of the plan's first task. */
  readonly start: Wall;
  readonly end: Wall;
}

export function layOut(plan: Pick<Plan, 'tasks' | 'outline'>, rows: readonly Task[]): Layout {
  const rowOf = rows === plan.tasks ? plan.outline.indexOf : new Map(rows.map((task, row) => [task.id, row]));
  let { start, end } = rows[0] ?? plan.tasks[0] ?? { start: 0, end: 0 };
  const parentRows = rows.map((task) => {
    if (task.start < start) start = task.start;
    if (task.end > end) end = task.end;
    return task.parentId === null ? -1 : (rowOf.get(task.parentId) ?? -1);
  });
  return { rows, rowOf, parentRows, start, end };
}

/** A stretch of the time axis, in pixels. */
export interface PixelSpan {
  left: number;
  right: number;
}

export const BAR_HEIGHT = 20;
const LEAST_WIDTH = 6;

/** Short bars are widened to stay visible, in such a way that a longer task always has a longer bar. */
export function barOf(task: Pick<Task, 'start' | 'end' | 'milestone'>, zoom: number): PixelSpan {
  const left = xOf(task.start, zoom);
  if (task.milestone) return { left: left - BAR_HEIGHT / 2, right: left + BAR_HEIGHT / 2 };
  const width = xOf(task.end - task.start, zoom);
  return { left, right: left + Math.max(width, LEAST_WIDTH + width / 2) };
}

/** Where a bar lies from a view: −1 before it, 1 after it, 0 if some of it shows. */
export const sideOf = (bar: PixelSpan, view: PixelSpan): -1 | 0 | 1 =>
  bar.right <= view.left ? -1 : bar.left >= view.right ? 1 : 0;
