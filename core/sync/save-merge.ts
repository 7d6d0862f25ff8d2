import { isErased } from '../merge/erasing';
import type { Facts } from '../model/records';
import type { ProjectHistory } from './exchange';
import { listWritten, type Merged, type Written } from './merge-push';
import type { Overwrite } from './protocol';

const tasksNamed = (history: ProjectHistory, ids: readonly string[]) =>
  history.named(ids.map((recordId) => ({ table: 'tasks', recordId })));

/**
 * A task that a to-do leaves gets another percent, and may be completed by that. Nothing names it afterwards, so it is
 * written again, for the pulls since an earlier version.
 */
async function withTasksLeft(history: ProjectHistory, facts: Facts, written: Written[]): Promise<Written[]> {
  const ids = (listWritten(written).todos ?? []).flatMap(({ id, taskId }) => {
    const former = facts.todos.get(id);
    return former && former.taskId !== taskId ? former.taskId : [];
  });
  const left = new Map((await tasksNamed(history, ids)).map((task) => [task.record.id, task]));
  const isLeft = ({ table, record }: Written) => table === 'tasks' && left.has(record.id);
  for (const task of written.filter(isLeft)) left.set(task.record.id, task);
  return [
    ...written.filter((one) => !isLeft(one)),
    ...Array.from(left.values(), (task) => ({ ...task, movesDates: true })),
  ];
}

/** Stores a merge into some facts, if it changed any, and removes what belongs to an erased project or task. */
export async function saveMerge(
  history: ProjectHistory,
  facts: Facts,
  merged: Merged,
  overwrites: readonly Overwrite[] = [],
): Promise<void> {
  if (merged.written.length === 0) return;
  await history.save({ ...merged, written: await withTasksLeft(history, facts, merged.written) }, overwrites);
  const { project = [], tasks = [], todos = [] } = listWritten(merged.written);
  if ([...project, ...facts.project.values()].some(isErased)) return history.removeAllButProject();
  const holderIds = todos.map(({ taskId }) => taskId);
  const holders = (await tasksNamed(history, holderIds)).map(({ record }) => record);
  const erased = [...tasks, ...holders].filter(isErased);
  if (erased.length) await history.removeTodosOf(erased.map(({ id }) => id));
}
