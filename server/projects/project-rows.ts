import { sql } from 'kysely';
import { TABLES, type Table } from '../../core/model/records';
import type { ProjectHistory } from '../../core/sync/exchange';
import type { RetimedChange } from '../../core/sync/future-stamps';
import type { Merged, Written } from '../../core/sync/merge-push';
import { noSuchProject, START, type Cursor, type Overwrite } from '../../core/sync/protocol';
import type { WrittenKey } from '../../core/sync/public-pull';
import { pathOf, type ReceivedChange, type RecordKey } from '../../core/sync/wire';
import { refuseIfOverLimit } from '../accounts/project-limit';
import { wipeDeleted } from '../db/wipe';
import type { Database, Schema } from '../db/schema';
import { logAccountWrite } from './listing';
import { newMark } from './mark';

/** Keeps a statement's parameters within both databases' limits. */
const ROWS_AT_ONCE = 1000;

function* inChunks<Item>(items: Iterable<Item>): Generator<Item[]> {
  const all = [...new Set(items)];
  for (let start = 0; start < all.length; start += ROWS_AT_ONCE) yield all.slice(start, start + ROWS_AT_ONCE);
}

const parse = ({ kind, body }: { kind: Table; body: string }): Written => ({ table: kind, record: JSON.parse(body) });

const rowOf = ({ table, record, movesDates }: Written, version: number) => ({
  kind: table,
  id: record.id,
  version,
  dates_version: movesDates ? version : 0,
  task_id: 'taskId' in record ? record.taskId : null,
  body: JSON.stringify(record),
});

const NEW_VALUES = {
  ...Object.fromEntries(['version', 'task_id', 'body'].map((name) => [name, sql.ref(`excluded.${name}`)])),
  dates_version: sql<number>`coalesce(nullif(excluded.dates_version, 0), records.dates_version)`,
};

/** One project's rows within a transaction. The only ways to get one check the owner. */
export class ProjectRows implements ProjectHistory {
  private hasErased = false;

  private constructor(
    private readonly db: Database,
    public head: Schema['projects'],
  ) {}

  /** Sees the project as it stood at one version. */
  static read<Result>(db: Database, ownerId: string, id: string, job: (rows: ProjectRows) => Promise<Result>) {
    return db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async (trx) => {
        const head = await trx.selectFrom('projects').selectAll().where('id', '=', id).executeTakeFirst();
        if (head?.owner_id !== ownerId) throw noSuchProject();
        return job(new ProjectRows(trx, head));
      });
  }

  /** Holds the project's lock, across all server copies, and resolves once the job's writes are durable. */
  static async write<Result>(db: Database, ownerId: string, id: string, job: (rows: ProjectRows) => Promise<Result>) {
    const done = await db.transaction().execute(async (trx) => {
      // One statement that both databases have takes the lock, also on a project that does not exist yet.
      const head = await trx
        .insertInto('projects')
        .values({ id, owner_id: ownerId, ...START, record_count: 0 })
        .onConflict((conflict) => conflict.column('id').doUpdateSet({ version: sql.ref('projects.version') }))
        .returningAll()
        .executeTakeFirstOrThrow();
      if (head.owner_id !== ownerId) throw noSuchProject();
      if (head.version === 0) await refuseIfOverLimit(trx, ownerId);
      const rows = new ProjectRows(trx, head);
      const result = await job(rows);
      if (rows.head.version === 0) await trx.deleteFrom('projects').where('id', '=', id).execute();
      if (rows.head.version > head.version) await logAccountWrite(trx, ownerId, id);
      return { result, hasErased: rows.hasErased };
    });
    if (done.hasErased) await wipeDeleted(db);
    return done.result;
  }

  get projectId(): string {
    return this.head.id;
  }

  get recordCount(): number {
    return this.head.record_count;
  }

  get cursor(): Cursor {
    return { version: this.head.version, mark: this.head.mark };
  }

  async knows({ version, mark }: Cursor): Promise<boolean> {
    if (version === 0 || (version === this.head.version && mark === this.head.mark)) return true;
    const write = await this.db
      .selectFrom('writes')
      .select('mark')
      .where('project_id', '=', this.head.id)
      .where('version', '=', version)
      .executeTakeFirst();
    return write?.mark === mark;
  }

  async since(version: number): Promise<Written[]> {
    if (version >= this.head.version) return [];
    return (await this.records().where('version', '>', version).execute()).map(parse);
  }

  async overwritesSince(version: number): Promise<Overwrite[]> {
    if (version >= this.head.version) return [];
    const writes = await this.db
      .selectFrom('writes')
      .select('overwrites')
      .where('project_id', '=', this.head.id)
      .where('version', '>', version)
      .where('overwrites', 'is not', null)
      .execute();
    return writes.flatMap(({ overwrites }) => JSON.parse(overwrites!));
  }

  async named(keys: readonly RecordKey[]): Promise<Written[]> {
    const found: Written[][] = [];
    for (const table of TABLES) {
      for (const ids of inChunks(keys.filter((key) => key.table === table).map((key) => key.recordId))) {
        found.push((await this.records().where('kind', '=', table).where('id', 'in', ids).execute()).map(parse));
      }
    }
    return found.flat();
  }

  /** The records that were written after a version, and whether that may have moved tasks. */
  async keysSince(version: number): Promise<WrittenKey[]> {
    const query = this.records().clearSelect().select(['kind', 'id', 'dates_version']);
    const rows = await query.where('version', '>', version).execute();
    return rows.map(({ kind, id, dates_version }) => ({
      table: kind,
      recordId: id,
      movesDates: dates_version > version,
    }));
  }

  async save({ written, recordCount }: Merged, overwrites: readonly Overwrite[]): Promise<void> {
    const project_id = this.head.id;
    const version = this.head.version + 1;
    const mark = newMark();
    for (const chunk of inChunks(written)) {
      await this.db
        .insertInto('records')
        .values(chunk.map((entry) => ({ project_id, ...rowOf(entry, version) })))
        .onConflict((conflict) => conflict.columns(['id', 'project_id', 'kind']).doUpdateSet(NEW_VALUES))
        .execute();
    }
    const next = { version, mark, record_count: recordCount };
    const write = { project_id, version, mark, overwrites: overwrites.length ? JSON.stringify(overwrites) : null };
    await this.db.insertInto('writes').values(write).execute();
    await this.db.updateTable('projects').set(next).where('id', '=', project_id).execute();
    this.head = { ...this.head, ...next };
  }

  /** The retimed changes to these changes' records, from the earliest of their times on. */
  async retimedFrom(changes: readonly ReceivedChange[]): Promise<RetimedChange[]> {
    if (this.head.version === 0) return [];
    const earliest = changes.reduce((least, { updatedAt }) => Math.min(least, updatedAt), Infinity);
    const found = [];
    for (const paths of inChunks(changes.map(({ table, recordId }) => pathOf(table, recordId)))) {
      const query = this.db.selectFrom('retimed_changes').selectAll().where('project_id', '=', this.head.id);
      found.push(await query.where('path', 'in', paths).where('dated_at', '>=', earliest).execute());
    }
    return found.flat().map(({ path, dated_at, change_id, counted_at }) => ({
      path,
      sent: [dated_at, JSON.parse(change_id)],
      countedAt: counted_at,
    }));
  }

  async saveRetimed(changes: readonly RetimedChange[]): Promise<void> {
    for (const chunk of inChunks(changes)) {
      const rows = chunk.map(({ path, sent: [dated_at, id], countedAt }) => ({
        project_id: this.head.id,
        path,
        dated_at,
        change_id: JSON.stringify(id),
        counted_at: countedAt,
      }));
      await this.db
        .insertInto('retimed_changes')
        .values(rows)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  }

  async removeTodosOf(taskIds: readonly string[]): Promise<void> {
    for (const chunk of inChunks(taskIds)) await this.remove(this.deletion().where('task_id', 'in', chunk));
  }

  removeAllButProject(): Promise<void> {
    return this.remove(this.deletion().where('kind', '!=', 'project'));
  }

  private deletion() {
    return this.db.deleteFrom('records').where('project_id', '=', this.head.id);
  }

  private async remove(deletion: ReturnType<ProjectRows['deletion']>): Promise<void> {
    const { numDeletedRows } = await deletion.executeTakeFirstOrThrow();
    const record_count = this.head.record_count - Number(numDeletedRows);
    await this.db.updateTable('projects').set({ record_count }).where('id', '=', this.head.id).execute();
    this.head = { ...this.head, record_count };
    this.hasErased = true;
  }

  private records() {
    return this.db.selectFrom('records').select(['kind', 'body']).where('project_id', '=', this.head.id);
  }
}
