import { randomUUID } from 'node:crypto';
import type { Locale } from '../../core/model/records';
import { LONGEST_DISPLAY_NAME } from '../../core/sync/credentials';
import { ApiError, type NewAccount, type User } from '../../core/sync/protocol';
import type { Database, Schema } from '../db/schema';
import { hashPassword, matchesPassword } from './passwords';

const toUser = ({ id, display_name, locale, email }: Schema['users']): User => ({
  id,
  displayName: display_name,
  locale: locale ?? 'en',
  localeChosen: locale !== null,
  email,
});

const userWhere = (db: Database, column: 'id' | 'email' | 'identity', value: string) =>
  db.selectFrom('users').selectAll().where(column, '=', value);

export async function createUser(db: Database, { email, password, displayName, locale }: NewAccount): Promise<User> {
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
  if (!row) throw new ApiError(409, 'emailTaken', 'An account with this e-mail address exists already.');
  return toUser(row);
}

export async function userWithPassword(db: Database, email: string, password: string): Promise<User | undefined> {
  const row = await userWhere(db, 'email', email).executeTakeFirst();
  return (await matchesPassword(password, row?.password_hash)) ? toUser(row!) : undefined;
}

/** Found by issuer and subject alone: the e-mail address that a provider claims opens no other account. */
export async function userWithIdentity(db: Database, identity: string, displayName: string): Promise<User> {
  await db
    .insertInto('users')
    .values({ id: randomUUID(), identity, display_name: displayName })
    .onConflict((conflict) => conflict.column('identity').doNothing())
    .execute();
  return toUser(await userWhere(db, 'identity', identity).executeTakeFirstOrThrow());
}

export const readUser = async (db: Database, id: string): Promise<User> =>
  toUser(await userWhere(db, 'id', id).executeTakeFirstOrThrow());

export async function saveLocale(db: Database, id: string, locale: Locale | null): Promise<void> {
  await db.updateTable('users').set({ locale }).where('id', '=', id).execute();
}

/** Also ends the account's sessions. False if there is no such account. */
export async function resetPassword(db: Database, email: string, password: string): Promise<boolean> {
  const password_hash = await hashPassword(password);
  return db.transaction().execute(async (trx) => {
    const update = trx.updateTable('users').set({ password_hash }).where('email', '=', email);
    const user = await update.returning('id').executeTakeFirst();
    if (user) await trx.deleteFrom('sessions').where('user_id', '=', user.id).execute();
    return user !== undefined;
  });
}
