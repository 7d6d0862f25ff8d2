import { sql, type Kysely } from 'kysely';
import { upgradeFacts } from '../../../../core/migrations/upgrade-facts';
import type { Table } from '../../../../core/model/records';
import { factsOf } from '../../../../core/sync/merge-push';

type Tables = {
  projects: { id: string };
  records: { project_id: string; kind: Table; id: string; body: string };
};

/** Starts are derived from links from here on. Versions stay, since no date changes, and each device pulls anew anyway. */
export async function addTaskPlacements(database: Kysely<unknown>): Promise<void> {
  const records = database.schema.alterTable('records');
  await records.dropColumn('parent_id').execute();
  await records.addColumn('dates_version', 'integer', (column) => column.notNull().defaultTo(0)).execute();
  await sql`update records set dates_version = version`.execute(database);

  const db = database.withTables<Tables>() as unknown as Kysely<Tables>;
  for (const project of await db.selectFrom('projects').select('id').execute()) {
    const rows = await db.selectFrom('records').select(['kind', 'body']).where('project_id', '=', project.id).execute();
    const facts = upgradeFacts(factsOf(rows.map(({ kind, body }) => ({ table: kind, record: JSON.parse(body) }))));
    for (const kind of ['project', 'tasks'] as const) {
      for (const record of facts[kind].values()) {
        await db
          .updateTable('records')
          .set({ body: JSON.stringify(record) })
          .where((row) => row.and({ id: record.id, project_id: project.id, kind }))
          .execute();
      }
    }
  }
}
