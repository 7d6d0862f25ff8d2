import { randomUUID } from 'node:crypto';
import { sql, type Kysely } from 'kysely';

export async function addWriteLogs(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('writes').addColumn('overwrites', 'text').execute();
  await db.schema
    .createTable('account_writes')
    .addColumn('owner_id', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addColumn('version', 'integer', (column) => column.notNull())
    .addColumn('mark', 'text', (column) => column.notNull())
    .addColumn('project_id', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('account_writes_key', ['owner_id', 'version'])
    .execute();
  // One write stands for all that an account has. Its mark differs each time that a backup is migrated.
  await sql`
    insert into account_writes (owner_id, version, mark, project_id)
    select owner_id, 1, ${randomUUID()}, min(id) from projects group by owner_id`.execute(db);
}
