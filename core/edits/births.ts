// Undoing a step deletes the records that it created or brought back, unless another device has built on them since.
import type { Change } from '../model/changes';
import { groupsOf, sameValue, type Values } from '../model/groups';
import type { Facts } from '../model/records';

export const isBirth = ({ fields }: Change, before: Values | undefined): boolean =>
  before === undefined || (before.deleted === true && fields.deleted === false);

/** The ids that a task or a to-do refers to. */
const referencesOf = ({ taskId, parentId, phaseId, resourceIds = [] }: Values) =>
  [taskId, parentId, phaseId, ...(resourceIds as string[])].filter((id): id is string => typeof id === 'string');

const keyOf = (from: string, to: string) => `${from} ${to}`;

/** Each reference from a live record to one of the targets, by a key of its own. */
export function referencesTo(facts: Facts, targets: { has(id: string): boolean }): Map<string, string> {
  const found = new Map<string, string>();
  const note = (record: Values, id: string) => {
    if (record.deleted) return;
    for (const target of referencesOf(record)) if (targets.has(target)) found.set(keyOf(id, target), target);
  };
  facts.tasks.forEach(note);
  facts.todos.forEach(note);
  return found;
}

export interface Birth {
  change: Change;
  before: Values | undefined;
}

/**
 * Of a step's births, by record id, those that were changed or newly referred to since (`claimed`), and with them
 * their to-dos and what they refer to (`kept`). `earlier` are the references that the step found.
 */
export function birthsInUse(
  facts: Facts,
  changes: readonly Change[],
  births: ReadonlyMap<string, Birth>,
  earlier: ReadonlyMap<string, string>,
): { claimed: number; kept: ReadonlySet<string> } {
  const kept = new Set<string>();
  if (births.size === 0) return { claimed: 0, kept };
  const currentOf = (id: string) => facts[births.get(id)!.change.table].get(id) as Values | undefined;
  const isLive = (id: string) => births.has(id) && currentOf(id)?.deleted === false;

  births.forEach(({ change, before }, id) => {
    const [current, born] = [currentOf(id), { ...before, ...change.fields } as Values];
    const differs = (field: string) => !sameValue(current![field], born[field]);
    if (isLive(id) && Object.keys(groupsOf(change.table)).some(differs)) kept.add(id);
  });
  const added = referencesTo(facts, { has: isLive });
  earlier.forEach((_target, key) => added.delete(key));
  for (const { recordId, fields } of changes) {
    const own = referencesOf({ ...births.get(recordId)?.before, ...fields });
    for (const target of own) added.delete(keyOf(recordId, target));
  }
  added.forEach((target) => kept.add(target));

  const claimed = kept.size;
  // A set's loop also visits what is added during it.
  kept.forEach((id) => referencesOf(currentOf(id)!).forEach((target) => isLive(target) && kept.add(target)));
  births.forEach((_birth, id) => isLive(id) && kept.has(currentOf(id)!.taskId as string) && kept.add(id));
  return { claimed, kept };
}
