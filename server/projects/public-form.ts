import { LRUCache } from 'lru-cache';
import { publicPlan, publicProject } from '../../core/formats/public-records';
import { timestamp } from '../../core/formats/values';
import { applyRecords } from '../../core/merge/facts';
import { NO_FACTS, TABLES, type Stored } from '../../core/model/records';
import { tasksMovedBy } from '../../core/plan/date-changes';
import { derivePlan } from '../../core/plan/derive';
import { findTask, type Plan } from '../../core/plan/plan';
import { withoutFutureStamps } from '../../core/sync/future-stamps';
import { listWritten } from '../../core/sync/merge-push';
import { noSuchProject, type Cursor } from '../../core/sync/protocol';
import { mergePublicPush } from '../../core/sync/public-push';
import { isSound, pathOf, type Received, type RecordKey } from '../../core/sync/wire';
import type { Ledger } from './ledger';

/** The API for other programs: live records in their public shape, with the derived fields filled in. */

const LISTS = TABLES.filter((table) => table !== 'project');

/** Any task's dates may depend on any other's. A program's next call then only reads what was written since its last. */
const recentPlans = new LRUCache<string, { cursor: Cursor; plan: Plan }>({
  maxSize: 300_000,
  sizeCalculation: ({ plan }) => TABLES.reduce((sum, table) => sum + plan.facts[table].size, 1000),
  ttl: 60_000,
  ttlAutopurge: true,
});

/** Undefined for a project that does not exist yet. */
async function currentPlan(ledger: Ledger): Promise<Plan | undefined> {
  const { projectId, cursor } = ledger;
  if (cursor.version === 0) return undefined;
  const cached = recentPlans.get(projectId);
  const isUsable = cached && cached.cursor.version <= cursor.version && (await ledger.knows(cached.cursor));
  const known = isUsable ? cached : undefined;
  const records = listWritten(await ledger.since(known?.cursor.version ?? 0));
  const plan = derivePlan(applyRecords(known?.plan.facts ?? NO_FACTS, records), known?.plan);
  recentPlans.set(projectId, { cursor, plan });
  return plan;
}

const ownershipOf = ({ head }: Ledger) => ({ ownerId: head.owner_id, version: head.version });

/** The named records as they now stand, the task of each named to-do included. */
function describe(ledger: Ledger, plan: Plan, keys: readonly RecordKey[]) {
  const paths = new Set<string>();
  const tombstones = [];
  for (const { table, recordId: id } of keys) {
    const path = pathOf(table, id);
    const record: Stored | undefined = plan.facts[table].get(id);
    if (record?.deleted && table !== 'project' && !paths.has(path)) {
      tombstones.push({ path, id, deleted: true, updatedAt: timestamp(record.updatedAt) });
    }
    paths.add(path);
  }
  for (const key of keys)
    if (key.table === 'todos') paths.add(pathOf('tasks', plan.facts.todos.get(key.recordId)?.taskId ?? ''));
  return { ...publicPlan(plan, ownershipOf(ledger), (table, id) => paths.has(pathOf(table, id))), tombstones };
}

export function publicUnchanged(project: Stored<'project'>, ownerId: string, version: number) {
  const nothing = Object.fromEntries([...LISTS, 'tombstones'].map((name) => [name, []]));
  return { project: publicProject(project, { ownerId, version }), ...nothing };
}

/** The whole project or, from a version on, what has been written since and every task that may have moved with it. */
export async function publicPull(ledger: Ledger, since: number) {
  const plan = (await currentPlan(ledger))!;
  if (plan.project.deleted) throw noSuchProject();
  // A version that is yet to come was counted before a restore.
  if (since === 0 || since > ledger.head.version) return publicPlan(plan, ownershipOf(ledger));
  const written = await ledger.keysSince(since);
  const causes = written.flatMap(({ table, recordId, movesDates }) => {
    const record: Stored = plan.facts[table].get(recordId)!;
    // A tick can complete a task that has an actual start, or reopen it.
    const holder = 'taskId' in record ? findTask(plan, record.taskId)?.record : undefined;
    if (holder && holder.actualStart !== null) return { table: 'tasks' as const, record: holder };
    return movesDates ? { table, record } : [];
  });
  const moved = [...tasksMovedBy(plan, causes)].map((recordId): RecordKey => ({ table: 'tasks', recordId }));
  return describe(ledger, plan, [...written, ...moved]);
}

export async function publicPush(ledger: Ledger, items: readonly Received[]) {
  const { projectId, recordCount } = ledger;
  const before = await currentPlan(ledger);
  const facts = before?.facts ?? NO_FACTS;
  const merged = mergePublicPush(
    { projectId, items: withoutFutureStamps(items, facts, Date.now()), facts, recordCount },
    before,
  );
  if (merged.written.length) await ledger.save(merged);
  const { results } = merged;
  const { version } = ledger.head;
  if (version === 0) return { results, records: [], version };
  const keys = items.filter(isSound);
  const plan = derivePlan(applyRecords(facts, listWritten(merged.written)), before);
  const { project, tombstones, ...lists } = describe(ledger, plan, keys);
  const records = [
    ...(keys.some((key) => key.table === 'project') ? [{ path: 'project', ...project }] : []),
    ...Object.entries(lists).flatMap(([table, list]) => list.map((one) => ({ path: `${table}/${one.id}`, ...one }))),
    ...tombstones,
  ];
  return { results, records, version };
}
