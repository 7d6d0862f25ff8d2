import type { Kysely } from 'kysely';

export async function addAccountTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('known_devices')
    .addColumn('key', 'text', (column) => column.notNull().primaryKey())
    .addColumn('user_id', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addColumn('signed_in_at', 'bigint', (column) => column.notNull())
    .execute();
  await schema.createIndex('known_devices_user_id').on('known_devices').column('user_id').execute();
  await schema
    .createTable('deleted_users')
    .addColumn('id', 'text', (column) => column.notNull().primaryKey())
    .execute();
  await schema
    .createTable('health')
    .addColumn('id', 'integer', (column) => column.notNull().primaryKey())
    .addColumn('checked_at', 'bigint', (column) => column.notNull())
    .execute();
}
