import { Migrator, type Migration } from 'kysely';
import type { Database } from '../schema';
import { createTables } from './0001';
import { runSteps } from './0002';

/** The schema's versions, in order. The database lists those that it has had in the table `schema_versions`. */
const MIGRATIONS: Record<string, Migration> = { '0001': { up: createTables }, '0002': { up: runSteps } };

/** All or nothing. Copies that start at once take turns. A database of a newer release is refused. */
export async function migrate(db: Database): Promise<void> {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
    migrationTableName: 'schema_versions',
    migrationLockTableName: 'schema_lock',
  }).migrateToLatest();
  if (error instanceof Error && error.message.startsWith('corrupted migrations')) {
    throw new Error('The database was written by a newer release of Gantry.');
  }
  if (error) throw error;
}
