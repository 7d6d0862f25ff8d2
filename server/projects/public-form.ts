import { LRUCache } from 'lru-cache';
import { publicPlan, publicProject } from '../../core/formats/public-records';
import { timestamp } from '../../core/formats/values';
import { holdsErased, withoutErasedParts } from '../../core/merge/erasing';
import { applyRecords } from '../../core/merge/facts';
import { NO_FACTS, TABLES, type Stored, type Table } from '../../core/model/records';
import { derivePlan } from '../../core/plan/derive';
import type { Plan } from '../../core/plan/plan';
import { retimedAmong, withoutFutureStamps } from '../../core/sync/future-stamps';
import { listWritten } from '../../core/sync/merge-push';
import { noSuchProject, type Cursor } from '../../core/sync/protocol';
import { recordsAffectedBy } from '../../core/sync/public-pull';
import { mergePublicPush } from '../../core/sync/public-push';
import { saveMerge } from '../../core/sync/save-merge';
import { isSound, pathOf, type Received, type RecordKey } from '../../core/sync/wire';
import type { ProjectRows } from './project-rows';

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
async function currentPlan(rows: ProjectRows): Promise<Plan | undefined> {
  const { projectId, cursor } = rows;
  if (cursor.version === 0) return undefined;
  const cached = recentPlans.get(projectId);
  const isUsable = cached && cached.cursor.version <= cursor.version && (await rows.knows(cached.cursor));
  const known = isUsable ? cached : undefined;
  const records = listWritten(await rows.since(known?.cursor.version ?? 0));
  const facts = applyRecords(known?.plan.facts ?? NO_FACTS, records);
  const plan = derivePlan(holdsErased(records) ? withoutErasedParts(facts) : facts, known?.plan);
  recentPlans.set(projectId, { cursor, plan });
  return plan;
}

const ownershipOf = ({ head }: ProjectRows) => ({ ownerId: head.owner_id, version: head.version });

/** The named records as they now stand, the task of each named to-do included. */
function describe(rows: ProjectRows, plan: Plan, keys: readonly RecordKey[]) {
  const named: { [T in Table]?: Set<string> } = {};
  const idsIn = (table: Table) => (named[table] ??= new Set());
  const tombstones = [];
  for (const { table, recordId: id } of keys) {
    const record: Stored | undefined = plan.facts[table].get(id);
    if (record?.deleted && table !== 'project' && !idsIn(table).has(id)) {
      tombstones.push({ path: pathOf(table, id), id, deleted: true, updatedAt: timestamp(record.updatedAt) });
    }
    idsIn(table).add(id);
  }
  named.todos?.forEach((id) => idsIn('tasks').add(plan.facts.todos.get(id)?.taskId ?? ''));
  return { ...publicPlan(plan, ownershipOf(rows), named), tombstones };
}

export function publicUnchanged(project: Stored<'project'>, ownerId: string, version: number) {
  const nothing = Object.fromEntries([...LISTS, 'tombstones'].map((name) => [name, []]));
  return { project: publicProject(project, { ownerId, version }), ...nothing };
}

/** The whole project or, from a version on, what has been written since and all that may have changed with it. */
export async function publicPull(rows: ProjectRows, since: number) {
  const plan = (await currentPlan(rows))!;
  if (plan.project.deleted) throw noSuchProject();
  // A version that is yet to come was counted before a restore.
  if (since === 0 || since > rows.head.version) return publicPlan(plan, ownershipOf(rows));
  const written = await rows.keysSince(since);
  return describe(rows, plan, [...written, ...recordsAffectedBy(plan, written)]);
}

export async function publicPush(rows: ProjectRows, items: readonly Received[]) {
  const { projectId, recordCount } = rows;
  const before = await currentPlan(rows);
  const facts = before?.facts ?? NO_FACTS;
  const keys = items.filter(isSound);
  const timed = withoutFutureStamps(items, facts, Date.now(), await rows.retimedFrom(keys));
  const merged = mergePublicPush({ projectId, items: timed, facts, recordCount }, before);
  await saveMerge(rows, facts, merged);
  const { results, plan } = merged;
  await rows.saveRetimed(retimedAmong(items, timed, results));
  const { version } = rows.head;
  if (!plan) return { results, records: [], version };
  // Saving may have removed records that belong to something erased. After a rollback nobody knows this cursor.
  if (rows.recordCount === merged.recordCount) recentPlans.set(projectId, { cursor: rows.cursor, plan });
  else recentPlans.delete(projectId);
  const { project, tombstones, ...lists } = describe(rows, plan, keys);
  const records = [
    ...(keys.some((key) => key.table === 'project') ? [{ path: 'project', ...project }] : []),
    ...Object.entries(lists).flatMap(([table, list]) => list.map((one) => ({ path: `${table}/${one.id}`, ...one }))),
    ...tombstones,
  ];
  return { results, records, version };
}
