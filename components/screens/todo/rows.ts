import type { Task } from '@/core/plan/plan';

/** A longer list goes on in further rows, which are mounted only when they come into sight. */
export const ITEMS_PER_ROW = 8;

/** A row of the list: a task's heading with its first items or, past 0, its items from that index. */
export interface TodoRow {
  task: Task;
  from: number;
}

/** `spansRows` says which tasks show their further items in rows of their own. */
export function todoRows(tasks: readonly Task[], spansRows: (task: Task) => boolean): TodoRow[] {
  return tasks.flatMap((task) => {
    const count =
      task.todos.length > ITEMS_PER_ROW && spansRows(task) ? Math.ceil(task.todos.length / ITEMS_PER_ROW) : 1;
    return Array.from({ length: count }, (_, row) => ({ task, from: row * ITEMS_PER_ROW }));
  });
}
