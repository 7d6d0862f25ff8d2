import type { Change } from '../model/changes';
import { fieldsOf, type Values } from '../model/groups';
import { TABLES, type Stored, type Table } from '../model/records';
import type { Plan } from '../plan/plan';
import { ownProgress } from '../plan/progress';
import type { EditContext } from './draft';

/** Copies of what is about to be erased. They are made from the facts, so the originals may be deleted already. */

function creating(table: Table, record: Stored, recordId: string, overrides?: Values): Change {
  // Which of a task's status and percent leads follows from their stamps, which a copy does not have.
  const own = 'percent' in record ? ownProgress(record) : undefined;
  const values: Values = { ...record, status: own?.status, percent: own?.percent, ...overrides };
  const fields = Object.fromEntries(Object.keys(fieldsOf(table)).map((name) => [name, values[name]]));
  return { table, recordId, fields } as Change;
}

/** The changes that create a project like this one. Its records keep their ids, which count within one project. */
export const copyProject = (plan: Plan, id: string): Change[] =>
  TABLES.flatMap((table) =>
    plan.facts[table]
      .values()
      .map((record: Stored) =>
        table === 'project' ? creating(table, record, id, { deleted: false }) : creating(table, record, record.id),
      ),
  );

/** The changes that add tasks like these to their project, with their to-dos and the links among them. */
export function copyTasks(plan: Plan, ids: readonly string[], { newId }: Pick<EditContext, 'newId'>): Change[] {
  const { tasks, todos, links } = plan.facts;
  const copies = new Map(ids.map((id) => [id, newId()]));
  const copyOf = (id: string | null) => copies.get(id ?? '') ?? id;
  return [
    ...ids.map((id) => {
      const task = tasks.get(id)!;
      return creating('tasks', task, copies.get(id)!, { parentId: copyOf(task.parentId), deleted: false });
    }),
    ...[...todos.live.values()]
      .filter(({ taskId }) => copies.has(taskId))
      .map((todo) => creating('todos', todo, newId(), { taskId: copyOf(todo.taskId) })),
    ...[...links.live.values()]
      .filter(({ toId }) => copies.has(toId))
      .map((link) => creating('links', link, newId(), { fromId: copyOf(link.fromId), toId: copyOf(link.toId) })),
  ];
}
