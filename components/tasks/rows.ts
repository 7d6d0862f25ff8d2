import type { Task } from '@/core/plan/plan';
import { groupByStatus, type StatusGroup } from '@/core/queries/sort';

/** A row of the Task List: a task, or the header of a status group. */
export type ListRow = Task | StatusGroup;

export const isHeader = (row: ListRow): row is StatusGroup => 'tasks' in row;

export const rowKey = (row: ListRow): string => (isHeader(row) ? `group ${row.status}` : row.id);

export const listRows = (tasks: readonly Task[], grouped: boolean): readonly ListRow[] =>
  grouped ? groupByStatus(tasks).flatMap((group) => [group, ...group.tasks]) : tasks;

/** The first and last gap that a task may be dragged to: those of its own group. Gap n lies above row n. */
export function gapsAround(rows: readonly ListRow[], index: number): [number, number] | null {
  if (!rows[index] || isHeader(rows[index])) return null;
  let first = index;
  let last = index + 1;
  while (first > 0 && !isHeader(rows[first - 1]!)) first--;
  while (last < rows.length && !isHeader(rows[last]!)) last++;
  return [first, last];
}
