import { useMemo, useState } from 'react';
import type { Task } from '@/core/plan/plan';
import { groupedRows, isGroup, type TaskGroup } from '@/core/queries/groups';
import { usePref } from '@/components/shared/state/project';
import { useShownGroups, useShownTasks } from '@/components/shared/state/useShownTasks';

/** The notes may be out of date, and only serve `kindOf`. */
type Listed = Pick<Task, 'id' | 'notes'>;

/** A row of the Task List: a task, or the heading of a group. A task's row looks up the rest itself. */
export type ListRow = Listed | TaskGroup;

export const isHeader = (row: ListRow): row is TaskGroup => isGroup<TaskGroup>(row);

export const rowKey = (row: ListRow): string => (isHeader(row) ? row.key : row.id);

/** The list reuses a row for another of its kind, which then mounts nothing and mostly keeps its height. */
export const kindOf = (row: ListRow): string => (isHeader(row) ? 'header' : row.notes ? 'taskWithNotes' : 'task');

/** What a heading shows, apart from the number of its tasks. */
const headingOf = (group: TaskGroup) =>
  'span' in group ? [group.key, group.phase?.name, group.span.start, group.span.end, group.percent].join() : group.key;

function sameRow(a: ListRow, b: ListRow): boolean {
  if (!isHeader(a) || !isHeader(b)) return rowKey(a) === rowKey(b);
  return headingOf(a) === headingOf(b) && sameRows(a.tasks, b.tasks);
}

const sameRows = (a: readonly ListRow[], b: readonly ListRow[]): boolean =>
  a === b || (a.length === b.length && a.every((row, index) => row === b[index] || sameRow(row, b[index]!)));

/** The result keeps its identity until a row comes, goes or moves or a heading changes, so that other edits leave the list itself alone. */
export function useListRows(): readonly ListRow[] {
  const tasks = useShownTasks();
  const groups = useShownGroups(tasks, 'tasks');
  const folded = usePref('foldedGroups');
  const rows = useMemo<readonly ListRow[]>(
    () => (groups ? groupedRows(groups, folded) : tasks),
    [tasks, groups, folded],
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
