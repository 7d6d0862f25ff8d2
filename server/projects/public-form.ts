import { publicPlan, publicProject, publicTodo, timestamp } from '../../core/formats/public-records';
import { TABLES, type Facts, type Stored } from '../../core/model/records';
import { isRecordId } from '../../core/model/rules';
import { derivePlan } from '../../core/plan/derive';
import { factsOf, listWritten, mergePush, type Written } from '../../core/sync/merge-push';
import { noSuchProject } from '../../core/sync/protocol';
import { isSound, pathOf, type Received, type RecordKey } from '../../core/sync/wire';
import type { Ledger } from './ledger';

/** The API for other programs: live records in their public shape, with the derived fields filled in. */

const keyOf = ({ table, record }: Written): RecordKey => ({ table, recordId: record.id });
const ownershipOf = ({ head }: Ledger) => ({ ownerId: head.owner_id, version: head.version });

/** The named records and all that their derived fields depend on, so that the cost does not grow with the project. */
async function neighbourhood(ledger: Ledger, keys: readonly RecordKey[]): Promise<Facts> {
  const others = keys.filter((key) => key.table !== 'tasks');
  const named = await ledger.named([{ table: 'project', recordId: ledger.head.id }, ...others]);
  const taskIds = [
    ...keys.filter((key) => key.table === 'tasks').map((key) => key.recordId),
    ...(listWritten(named).todos ?? []).map((todo) => todo.taskId),
  ];
  const tasks = await ledger.lineages(taskIds);
  const references = (listWritten(tasks).tasks ?? []).flatMap(({ phaseId, resourceIds }): RecordKey[] => [
    ...(phaseId === null ? [] : [{ table: 'phases' as const, recordId: phaseId }]),
    ...resourceIds.map((recordId) => ({ table: 'resources' as const, recordId })),
  ]);
  return factsOf([...named, ...tasks, ...(await ledger.todosOf(taskIds)), ...(await ledger.named(references))]);
}

/** The named records as they now stand, the task of each named to-do included. */
async function describe(ledger: Ledger, keys: readonly RecordKey[]) {
  const facts = await neighbourhood(ledger, keys);
  const paths = new Set(keys.map(({ table, recordId }) => pathOf(table, recordId)));
  const todos = [...facts.todos.values()].filter((todo) => paths.has(pathOf('todos', todo.id)));
  for (const todo of todos) paths.add(pathOf('tasks', todo.taskId));
  const { project, phases, resources, tasks } = publicPlan(derivePlan(facts), ownershipOf(ledger));
  const tombstones = TABLES.filter((table) => table !== 'project').flatMap((table) =>
    Array.from<Stored>(facts[table].values())
      .filter((record) => record.deleted && paths.has(pathOf(table, record.id)))
      .map(({ id, updatedAt }) => ({ path: pathOf(table, id), id, deleted: true, updatedAt: timestamp(updatedAt) })),
  );
  return {
    project,
    phases: phases.filter(({ id }) => paths.has(pathOf('phases', id))),
    resources: resources.filter(({ id }) => paths.has(pathOf('resources', id))),
    tasks: tasks.filter(({ id }) => paths.has(pathOf('tasks', id))),
    todos: todos.filter((todo) => !todo.deleted).map(publicTodo),
    tombstones,
  };
}

export function publicUnchanged(project: Stored<'project'>, ownerId: string, version: number) {
  const nothing = { phases: [], resources: [], tasks: [], todos: [], tombstones: [] };
  return { project: publicProject(project, { ownerId, version }), ...nothing };
}

/** The whole project or, from a version on, what has been written since. */
export async function publicPull(ledger: Ledger, since: number) {
  // A version that is yet to come was counted before a restore.
  const whole = since === 0 || since > ledger.head.version;
  const records = await ledger.since(whole ? 0 : since);
  const reply = whole
    ? publicPlan(derivePlan(factsOf(records)), ownershipOf(ledger))
    : await describe(ledger, records.map(keyOf));
  if (reply.project.deleted) throw noSuchProject();
  return reply;
}

export async function publicPush(ledger: Ledger, items: readonly Received[]) {
  const keys = items.filter(isSound);
  const { projectId, recordCount } = ledger;
  const holders = keys.flatMap(({ table, payload: { taskId } }): RecordKey[] =>
    table === 'todos' && isRecordId(taskId) ? [{ table: 'tasks', recordId: taskId }] : [],
  );
  const facts = await neighbourhood(ledger, [...keys, ...holders]);
  const merged = mergePush({ projectId, items, facts, recordCount, plain: true });
  if (merged.written.length) await ledger.save(merged);
  const { results } = merged;
  const { version } = ledger.head;
  if (version === 0) return { results, records: [], version };
  const { project, tombstones, ...lists } = await describe(ledger, keys);
  const records = [
    ...(keys.some((key) => key.table === 'project') ? [{ path: 'project', ...project }] : []),
    ...Object.entries(lists).flatMap(([table, list]) => list.map((one) => ({ path: `${table}/${one.id}`, ...one }))),
    ...tombstones,
  ];
  return { results, records, version };
}
