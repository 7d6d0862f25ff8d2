import { useMemo, useState } from 'react';
import type { Status } from '@/core/model/records';
import type { Task } from '@/core/plan/plan';
import { groupByStatus } from '@/core/queries/groups';

type Listed = Pick<Task, 'id'>;

export interface Group {
  status: Status;
  tasks: readonly Listed[];
}

/** A row of the Task List: a task, or the header of a status group. A task's row looks up the rest itself. */
export type ListRow = Listed | Group;

export const isHeader = (row: ListRow): row is Group => 'tasks' in row;

export const rowKey = (row: ListRow): string => (isHeader(row) ? `group ${row.status}` : row.id);

const sameRows = (a: readonly ListRow[], b: readonly ListRow[]) =>
  a === b || (a.length === b.length && a.every((row, index) => row === b[index] || rowKey(row) === rowKey(b[index]!)));

/** The result keeps its identity until a row comes, goes or moves, so that other edits leave the list itself alone. */
export function useListRows(tasks: readonly Task[], grouped: boolean): readonly ListRow[] {
  const rows = useMemo<readonly ListRow[]>(
    () => (grouped ? groupByStatus(tasks).flatMap((group) => [group, ...group.tasks]) : tasks),
    [tasks, grouped],
  );
  const [kept, keep] = useState(rows);
  if (sameRows(kept, rows)) return kept;
  keep(rows);
  return rows;
}

/** The first and last gap that a task may be dragged to: those of its own group. Gap n lies above row n. */
export function gapsAround(rows: readonly ListRow[], index: number): [number, number] | null {
  if (!rows[index] || isHeader(rows[index])) return null;
  let first = index;
  let last = index + 1;
  while (first > 0 && !isHeader(rows[first - 1]!)) first--;
  while (last < rows.length && !isHeader(rows[last]!)) last++;
  return [first, last];
}
