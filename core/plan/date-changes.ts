import type { Change } from '../model/changes';
import { fieldsOf, readMemberKey, sameValue, timingFields, type Values } from '../model/groups';
import type { Facts, Stored, Table } from '../model/records';
import { withDependants } from './dependencies';
import type { Plan } from './plan';

/** Which writes can move tasks, and which tasks, told without scheduling. */

/** Whether a change can move any task, completion aside. */
export function writesTiming({ table, fields }: Change): boolean {
  const declared = fieldsOf(table);
  for (const key in fields)
    if ((declared[key] ?? declared[readMemberKey(table, key)?.field ?? ''])?.timing) return true;
  return false;
}

/** Whether the schedule depends on a change. A task's progress counts only where it has or gets an actual start. */
export const bearsOnSchedule = ({ tasks }: Facts, change: Change): boolean =>
  change.table !== 'tasks' ||
  writesTiming(change) ||
  'actualStart' in change.fields ||
  tasks.get(change.recordId)!.actualStart !== null;

export function movesDates(table: Table, before: Values | undefined, after: Values): boolean {
  // Progress decides whether a task stands at its actual start.
  const completion = after.actualStart === null ? ['actualStart'] : ['actualStart', 'status', 'percent'];
  return [...timingFields(table), ...completion].some((field) => !sameValue(before?.[field], after[field]));
}

/** At least the tasks that have moved because of these records, given the plan that holds them. */
export function tasksMovedBy(plan: Plan, records: readonly { table: Table; record: Stored }[]): Set<string> {
  const ids = new Set(records.flatMap(({ table, record }) => (table === 'tasks' ? record.id : [])));
  const changesLinks = records.some(({ table, record }) => table === 'links' && 'tasks' in record.stamps);
  // A link that was given other tasks no longer names the one that it held back. A cycle may lose another link.
  if (
    changesLinks ||
    plan.outline.hasIgnoredLinks ||
    records.some(({ table }) => table === 'project' || table === 'specialDays')
  ) {
    return new Set(plan.outline.indexOf.keys());
  }
  const changed = new Set(ids);
  for (const { record } of records) if ('toId' in record) changed.add(record.toId);
  plan.facts.links.live.forEach(({ fromId, toId }) => ids.has(fromId) && changed.add(toId));
  for (const { id, record } of plan.tasks) if (ids.has(record.parentId ?? '')) changed.add(id);
  return withDependants(plan, changed);
}
