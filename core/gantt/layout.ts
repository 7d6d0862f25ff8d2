import type { Plan, Task } from '../plan/plan';
import { groupByPhase, groupedRows, isGroup, type PhaseGroup } from '../queries/groups';
import type { Wall } from '../time/wall';
import { xOf } from './scale';

/** What a bar is drawn from. */
export type Timed = Pick<Task, 'start' | 'end' | 'milestone'>;

/** A phase's row. Its id is the key by which it is folded. */
export interface Heading extends PhaseGroup, Timed {
  readonly id: string;
  readonly folded: boolean;
}

export type Row = Task | Heading;

export const isHeading = (row: Row): row is Heading => isGroup(row);

/** A heading for each phase, followed by its tasks unless it is folded. */
export function rowsByPhase(plan: Plan, shown: readonly Task[], foldedGroups: readonly string[]): Row[] {
  const headings = groupByPhase(plan, shown).map((group): Heading => {
    const { key, span } = group;
    return { ...group, ...span, id: key, milestone: false, folded: foldedGroups.includes(key) };
  });
  return groupedRows(headings, foldedGroups);
}

/** The chart's rows, with what drawing them needs. */
export interface Layout {
  readonly plan: Plan;
  readonly rows: readonly Row[];
  readonly rowOf: ReadonlyMap<string, number>;
  /** By task of the plan: its row, or −1 if it is hidden. */
  readonly taskRows: Int32Array;
  /** The first start and the last end; without rows, those of the plan's first task. */
  readonly start: Wall;
  readonly end: Wall;
}

export function layOut(plan: Plan, rows: readonly Row[]): Layout {
  const { indexOf } = plan.outline;
  const inPlanOrder = rows === plan.tasks;
  const taskRows = new Int32Array(plan.tasks.length).fill(-1);
  let { start, end } = rows[0] ?? plan.tasks[0] ?? { start: 0, end: 0 };
  rows.forEach((row, number) => {
    if (row.start < start) start = row.start;
    if (row.end > end) end = row.end;
    const index = inPlanOrder ? number : indexOf.get(row.id);
    if (index !== undefined) taskRows[index] = number;
  });
  const rowOf = inPlanOrder ? indexOf : new Map(rows.map(({ id }, number) => [id, number]));
  return { plan, rows, rowOf, taskRows, start, end };
}

/** Undefined unless the task has a row. */
export function shownTask({ rows, rowOf }: Layout, id: string | null): Task | undefined {
  const row = rows[rowOf.get(id ?? '') ?? -1];
  return row && !isHeading(row) ? row : undefined;
}

/** A stretch of the time axis, in pixels. */
export interface PixelSpan {
  left: number;
  right: number;
}

export const BAR_HEIGHT = 20;
const LEAST_WIDTH = 6;

/** Short bars are widened to stay visible, in such a way that a longer task always has a longer bar. */
export function barOf({ start, end, milestone }: Timed, zoom: number): PixelSpan {
  'worklet';
  const left = xOf(start, zoom);
  if (milestone) return { left: left - BAR_HEIGHT / 2, right: left + BAR_HEIGHT / 2 };
  const width = xOf(end - start, zoom);
  return { left, right: left + Math.max(width, LEAST_WIDTH + width / 2) };
}

/** Where a bar lies from a view: −1 before it, 1 after it, 0 if some of it shows. */
export const sideOf = (bar: PixelSpan, view: PixelSpan): -1 | 0 | 1 =>
  bar.right <= view.left ? -1 : bar.left >= view.right ? 1 : 0;

/**
 * The first of `count` rows in a run where the fewest spans cross a stripe, among `rowCount` rows. Those beyond the
 * spans are empty.
 */
export function clearestRows(spans: readonly PixelSpan[], stripe: PixelSpan, count: number, rowCount: number): number {
  const crossings = Array.from(
    { length: Math.max(rowCount - count, 0) + 1 },
    (_, first) => spans.slice(first, first + count).filter((span) => sideOf(span, stripe) === 0).length,
  );
  return crossings.indexOf(Math.min(...crossings));
}
