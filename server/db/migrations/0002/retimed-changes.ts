import type { Kysely } from 'kysely';

export async function addRetimedChanges(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('retimed_changes')
    .addColumn('project_id', 'text', (column) => column.notNull().references('projects.id').onDelete('cascade'))
    .addColumn('path', 'text', (column) => column.notNull())
    .addColumn('dated_at', 'bigint', (column) => column.notNull())
    .addColumn('change_id', 'text', (column) => column.notNull())
    .addColumn('counted_at', 'double precision', (column) => column.notNull())
    .addPrimaryKeyConstraint('retimed_changes_key', ['project_id', 'path', 'dated_at', 'change_id'])
    .execute();
}
