import type { Values } from '../model/groups';
import { RecordTable } from '../model/record-table';
import { NO_FACTS, type Facts, type RecordLists, type Stored } from '../model/records';

/**
 * A project or a task that is deleted for good is `erased`. It loses its text, whatever is merged into it later, and
 * the records that belong to it are removed. A task keeps its timing, since children that stay are measured from it.
 */

/** A name may not be blank. */
const NO_NAME = '-';

export const isErased = (record: object | undefined): boolean => (record as Values | undefined)?.erased === true;

export function withoutText<R extends object>(record: R): R {
  return isErased(record)
    ? { ...record, name: NO_NAME, deleted: true, ...('notes' in record && { notes: '' }) }
    : record;
}

export const holdsErased = ({ project = [], tasks = [] }: RecordLists): boolean =>
  project.some(isErased) || tasks.some(isErased);

/** The facts less all that belongs to an erased project, and the to-dos of erased tasks. */
export function withoutErasedParts(facts: Facts): Facts {
  if (facts.project.values().some(isErased)) return { ...NO_FACTS, project: facts.project };
  if (!facts.tasks.tombstones().some(isErased)) return facts;
  const kept = facts.todos.values().filter(({ taskId }) => !isErased(facts.tasks.get(taskId)));
  return kept.length === facts.todos.size
    ? facts
    : { ...facts, todos: (RecordTable.EMPTY as RecordTable<Stored<'todos'>>).with(kept) };
}
