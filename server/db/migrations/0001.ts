import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const key = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
const unique = (column: ColumnDefinitionBuilder) => column.unique();
const partOf = (owner: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(owner).onDelete('cascade');

/** Every statement may run twice: on SQLite, a first start of 0.1 that was killed halfway kept what it had created. */
export async function createTables({ schema }: Kysely<unknown>): Promise<void> {
  const table = (name: string) => schema.createTable(name).ifNotExists();
  const index = (on: string, columns: string[]) =>
    schema
      .createIndex([on, ...columns].join('_'))
      .ifNotExists()
      .on(on)
      .columns(columns);
  const statements = [
    table('users')
      .addColumn('id', 'text', key)
      .addColumn('email', 'text', unique)
      .addColumn('password_hash', 'text')
      .addColumn('identity', 'text', unique)
      .addColumn('display_name', 'text', required)
      .addColumn('locale', 'text'),
    table('sessions')
      .addColumn('token_hash', 'text', key)
      .addColumn('user_id', 'text', partOf('users.id'))
      .addColumn('expires_at', 'bigint', required),
    index('sessions', ['user_id']),
    table('attempts')
      .addColumn('key', 'text', key)
      .addColumn('count', 'integer', required)
      .addColumn('expires_at', 'bigint', required),
    index('attempts', ['expires_at']),
    table('projects')
      .addColumn('id', 'text', key)
      .addColumn('owner_id', 'text', partOf('users.id'))
      .addColumn('version', 'integer', required)
      .addColumn('mark', 'text', required)
      .addColumn('record_count', 'integer', required),
    index('projects', ['owner_id']),
    table('writes')
      .addColumn('project_id', 'text', partOf('projects.id'))
      .addColumn('version', 'integer', required)
      .addColumn('mark', 'text', required)
      .addPrimaryKeyConstraint('writes_key', ['project_id', 'version']),
    // Ids come first in the indexes. Until it has statistics, PostgreSQL would else scan a project for a few of them.
    table('records')
      .addColumn('project_id', 'text', partOf('projects.id'))
      .addColumn('kind', 'text', required)
      .addColumn('id', 'text', required)
      .addColumn('version', 'integer', required)
      .addColumn('parent_id', 'text')
      .addColumn('task_id', 'text')
      .addColumn('body', 'text', required)
      .addPrimaryKeyConstraint('records_key', ['id', 'project_id', 'kind']),
    index('records', ['project_id', 'version']),
    index('records', ['task_id', 'project_id']),
  ];
  for (const statement of statements) await statement.execute();
}
