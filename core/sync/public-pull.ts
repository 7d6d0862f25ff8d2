import type { Stored, Table } from '../model/records';
import { tasksMovedBy } from '../plan/date-changes';
import { findTask, type Plan } from '../plan/plan';
import type { RecordKey } from './wire';

export interface WrittenKey extends RecordKey {
  readonly movesDates: boolean;
}

const keysIn = (table: Table, records: readonly { id: string }[]): RecordKey[] =>
  records.map(({ id }) => ({ table, recordId: id }));

function movedTaskIds(plan: Plan, written: readonly WrittenKey[]): Set<string> {
  const causes = written.flatMap(({ table, recordId, movesDates }) => {
    const record: Stored = plan.facts[table].get(recordId)!;
    // A tick can complete a task that has an actual start, or reopen it.
    const holder = 'taskId' in record ? findTask(plan, record.taskId)?.record : undefined;
    if (holder && holder.actualStart !== null) return { table: 'tasks' as const, record: holder };
    return movesDates ? { table, record } : [];
  });
  return tasksMovedBy(plan, causes);
}

/** At least the records that read differently in the public form, or show at all, because others were written. */
export function recordsAffectedBy(plan: Plan, written: readonly WrittenKey[]): RecordKey[] {
  const idsIn = (table: Table, keys = written) =>
    new Set(keys.filter((key) => key.table === table).map(({ recordId }) => recordId));
  const moved = movedTaskIds(plan, written);
  const [phases, resources] = [idsIn('phases'), idsIn('resources')];
  const tasks = plan.tasks.filter(
    ({ id, record }) =>
      moved.has(id) || phases.has(record.phaseId ?? '') || record.resourceIds.some((one) => resources.has(one)),
  );
  // To-dos and waits are hidden until their tasks come or are restored, which counts as moving those.
  const moves = written.filter(({ movesDates }) => movesDates);
  const todos = [...idsIn('tasks', moves)].flatMap((id) => findTask(plan, id)?.todos ?? []);
  const links = [...plan.facts.links.live.values()].filter(({ toId }) => moved.has(toId));
  const changesAgreedPlan = idsIn('agreedPlans').size + idsIn('project', moves).size > 0;
  return [
    ...keysIn('tasks', tasks),
    ...keysIn('todos', todos),
    ...keysIn('links', links),
    ...keysIn('agreedPlans', plan.agreedPlan && changesAgreedPlan ? [plan.agreedPlan] : []),
  ];
}
