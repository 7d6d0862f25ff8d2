import { actionIdOf, stampOf } from '../merge/stamps';
import type { Facts } from '../model/records';
import type { TaskRecord } from '../plan/plan';

export interface DeletedTask {
  readonly id: string;
  readonly name: string;
  /** Ms since 1970. */
  readonly at: number;
  /** The task's id, then those of the descendants that were deleted with it. */
  readonly family: readonly string[];
}

const deletionOf = (task: TaskRecord) => actionIdOf(stampOf(task, 'deleted')[1]);

/** The tasks that can be restored, latest first. A family that was deleted as one is listed as one. */
export function deletedTasks({ tasks }: Facts): DeletedTask[] {
  const all = tasks.tombstones().filter((task) => !task.erased);
  const children = new Map<string, TaskRecord[]>(all.map(({ id }) => [id, []]));
  const heads: TaskRecord[] = [];
  for (const task of all) {
    const siblings = children.get(task.parentId ?? '');
    if (siblings && deletionOf(tasks.get(task.parentId!)!) === deletionOf(task)) siblings.push(task);
    else heads.push(task);
  }
  const listed = new Set<string>();
  const entries: DeletedTask[] = [];
  // The tasks of a cycle, as a merge may leave one, have no head, and come last.
  for (const head of [...heads, ...all]) {
    if (listed.has(head.id)) continue;
    const family = new Set([head.id]);
    for (const id of family) for (const child of children.get(id)!) if (!listed.has(child.id)) family.add(child.id);
    for (const id of family) listed.add(id);
    entries.push({ id: head.id, name: head.name, at: stampOf(head, 'deleted')[0], family: [...family] });
  }
  return entries.sort((a, b) => b.at - a.at || a.name.localeCompare(b.name));
}
