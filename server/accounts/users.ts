import { randomUUID } from 'node:crypto';
import type { Locale } from '../../core/model/records';
import { LONGEST_DISPLAY_NAME } from '../../core/sync/credentials';
import { ApiError, type AccountStanding, type NewAccount, type User } from '../../core/sync/protocol';
import { wipeDeleted } from '../db/wipe';
import type { Database, Schema } from '../db/schema';
import { hashPassword } from './passwords';
import { closeSessionsOf } from './sessions';

export type UserRow = Schema['users'];

export const toUser = ({ id, display_name, locale, email }: UserRow): User => ({
  id,
  displayName: display_name,
  locale: locale ?? 'en',
  localeChosen: locale !== null,
  email,
});

const emailTaken = () => new ApiError(409, 'emailTaken', 'An account with this e-mail address exists already.');
const NOT_UNIQUE = ['SQLITE_CONSTRAINT_UNIQUE', '23505'];

export const findUser = (db: Database, column: 'id' | 'email' | 'identity', value: string) =>
  db.selectFrom('users').selectAll().where(column, '=', value).executeTakeFirst();

/** The user of a session, who may have been deleted a moment ago. */
export async function readUser(db: Database, id: string): Promise<UserRow> {
  const row = await findUser(db, 'id', id);
  if (!row) throw new ApiError(401, 'unauthorized', 'Sign in first.');
  return row;
}

export async function createUser(db: Database, { email, password, displayName, locale }: NewAccount): Promise<UserRow> {
  const row = await db
    .insertInto('users')
    .values({
      id: randomUUID(),
      email,
      password_hash: await hashPassword(password),
      display_name: displayName || email.split('@')[0]!.slice(0, LONGEST_DISPLAY_NAME),
      locale,
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row) throw emailTaken();
  return row;
}

/** Known by issuer and subject alone: the e-mail address that a provider claims opens no other account. */
export async function createProviderUser(db: Database, identity: string, displayName: string): Promise<void> {
  await db
    .insertInto('users')
    .values({ id: randomUUID(), identity, display_name: displayName })
    .onConflict((conflict) => conflict.column('identity').doNothing())
    .execute();
}

export async function saveLocale(db: Database, id: string, locale: Locale | null): Promise<void> {
  await db.updateTable('users').set({ locale }).where('id', '=', id).execute();
}

export async function saveEmail(db: Database, id: string, email: string): Promise<void> {
  const update = db.updateTable('users').set({ email }).where('id', '=', id);
  await update.execute().catch((error) => Promise.reject(NOT_UNIQUE.includes(error.code) ? emailTaken() : error));
}

/** Also ends the account's sessions, but for the one in `keptAuthorization`. */
export async function savePassword(db: Database, id: string, password: string, keptAuthorization?: string) {
  const password_hash = await hashPassword(password);
  await db.transaction().execute(async (trx) => {
    await trx.updateTable('users').set({ password_hash }).where('id', '=', id).execute();
    await closeSessionsOf(trx, id, keptAuthorization);
  });
}

/** Takes sessions and projects along. Only the id stays, which tells the account's devices to erase their copies. */
export async function deleteUser(db: Database, id: string): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const deleted = await trx.deleteFrom('users').where('id', '=', id).returning('id').executeTakeFirst();
    if (deleted) await trx.insertInto('deleted_users').values(deleted).execute();
  });
  await wipeDeleted(db);
}

export async function standingOf(db: Database, id: string): Promise<AccountStanding> {
  if (await findUser(db, 'id', id)) return 'active';
  const deleted = await db.selectFrom('deleted_users').select('id').where('id', '=', id).executeTakeFirst();
  return deleted ? 'deleted' : 'unknown';
}
