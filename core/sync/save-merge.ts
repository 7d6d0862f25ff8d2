import { isErased } from '../merge/erasing';
import type { ProjectHistory } from './exchange';
import type { Merged } from './merge-push';
import type { Overwrite } from './protocol';
import type { RecordKey } from './wire';
import type { Facts } from '../model/records';

/** Stores a merge into some facts, if it changed any, and removes what belongs to an erased project or task. */
export async function saveMerge(
  history: ProjectHistory,
  facts: Facts,
  merged: Merged,
  overwrites: readonly Overwrite[] = [],
): Promise<void> {
  if (merged.written.length === 0) return;
  await history.save(merged, overwrites);
  const written = merged.written.filter(({ record }) => isErased(record));
  if (written.some(({ table }) => table === 'project') || isErased(facts.project.get(history.projectId))) {
    return history.removeAllButProject();
  }
  const holders = merged.written.flatMap(({ table, record }): RecordKey | [] =>
    table === 'todos' && 'taskId' in record ? { table: 'tasks', recordId: record.taskId } : [],
  );
  const erased = [...written, ...(await history.named(holders)).filter(({ record }) => isErased(record))];
  if (erased.length) await history.removeTodosOf(erased.map(({ record }) => record.id));
}
