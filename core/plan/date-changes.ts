import { sameValue, type Values } from '../model/groups';
import type { Stored, Table } from '../model/records';
import { withDependants } from './dependencies';
import { TIMING_FIELDS } from './derive-tasks';
import type { Plan } from './plan';

/** Which tasks a write can move, for a reader that has only the records and the plan as they are now. */

const DATE_FIELDS: Partial<Record<Table, readonly string[]>> = {
  project: ['timeZone', 'workDays', 'workStart', 'workEnd'],
  specialDays: ['from', 'to', 'working', 'deleted'],
  tasks: [...TIMING_FIELDS, 'actualStart', 'lastStart', 'deleted'],
  links: ['fromId', 'toId', 'kind', 'lagValue', 'lagUnit', 'lagMode', 'deleted'],
};

export function movesDates(table: Table, before: Values | undefined, after: Values): boolean {
  // Progress decides whether a task stands at its actual start.
  const progress = table === 'tasks' && after.actualStart !== null ? ['status', 'percent'] : [];
  return [...(DATE_FIELDS[table] ?? []), ...progress].some((field) => !sameValue(before?.[field], after[field]));
}

/** At least the tasks that have moved because of these records. */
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
