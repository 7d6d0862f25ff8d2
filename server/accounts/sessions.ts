import { randomBytes } from 'node:crypto';
import { ApiError } from '../../core/sync/protocol';
import type { Database } from '../db/schema';
import { digest } from '../digest';

const DAY_MS = 86_400_000;
/** A session ends after this long without use. */
const LIFETIME_MS = 180 * DAY_MS;

export const bearerToken = (authorization = ''): string => /^Bearer +(\S+)$/i.exec(authorization)?.[1] ?? '';

export async function openSession(db: Database, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const now = Date.now();
  await db.deleteFrom('sessions').where('user_id', '=', userId).where('expires_at', '<', now).execute();
  await db
    .insertInto('sessions')
    .values({ token_hash: digest(token), user_id: userId, expires_at: now + LIFETIME_MS })
    .execute();
  return token;
}

/** The id of the user whose token an Authorization header holds. */
export async function authenticate(db: Database, authorization: string | undefined): Promise<string> {
  const hash = digest(bearerToken(authorization));
  const now = Date.now();
  const session = await db.selectFrom('sessions').selectAll().where('token_hash', '=', hash).executeTakeFirst();
  if (!session || session.expires_at < now) throw new ApiError(401, 'unauthorized', 'Sign in first.');
  if (session.expires_at < now + LIFETIME_MS - DAY_MS) {
    await db
      .updateTable('sessions')
      .set({ expires_at: now + LIFETIME_MS })
      .where('token_hash', '=', hash)
      .execute();
  }
  return session.user_id;
}

export async function closeSession(db: Database, authorization: string | undefined): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('token_hash', '=', digest(bearerToken(authorization)))
    .execute();
}

export async function closeSessionsOf(db: Database, userId: string, keptAuthorization?: string): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('token_hash', '!=', digest(bearerToken(keptAuthorization)))
    .execute();
}
