import { ApiError } from '../../core/sync/protocol';
import type { Database } from '../db/schema';
import { digest } from '../digest';
import { recognise, type Caller } from './known-devices';
import { matchesPassword } from './passwords';
import { bearerToken } from './sessions';
import type { UserRow } from './users';

export const ATTEMPT_WINDOW_MS = 15 * 60_000;

/** How often something may happen in one window. The counts are in the database, so all server copies share them. */
export interface Allowance {
  key: string;
  most: number;
}

const allowance = (most: number, ...parts: string[]): Allowance => ({ key: digest(parts.join(' ')), most });

export const signUpsFrom = (address: string): Allowance => allowance(1000, 'sign-ups from', address);
export const failuresFrom = (address: string, way: 'password' | 'provider'): Allowance =>
  allowance(100, way, 'failures from', address);
export const sessionFailures = (authorization: string | undefined): Allowance =>
  allowance(10, 'failures in', bearerToken(authorization));

/** A device that the user has signed in on has a count of its own, so that nobody else's guesses lock it out. */
export async function signInFailures(db: Database, email: string, user: UserRow | undefined, caller: Caller) {
  // The counts belong to one password, and start again with the next.
  const target = `failures for ${email} ${user?.password_hash}`;
  const known = await recognise(db, user?.id ?? '', caller);
  if (known.device) return [allowance(10, target, 'on', caller.deviceKey!)];
  const fromAddress = [allowance(10, target, 'from', caller.address), failuresFrom(caller.address, 'password')];
  return known.address ? fromAddress : [...fromAddress, allowance(100, target)];
}

/** Whether a password is the user's. A wrong one is counted, and none is looked at once an allowance is spent. */
export async function tryPassword(db: Database, user: UserRow | undefined, password: string, allowances: Allowance[]) {
  await refuseIfSpent(db, allowances);
  const matches = await matchesPassword(password, user?.password_hash);
  // Guesses that were sent all at once have all passed the first check.
  await refuseIfSpent(db, allowances);
  if (!matches) await spend(db, allowances);
  return matches;
}

export async function refuseIfSpent(db: Database, allowances: readonly Allowance[]): Promise<void> {
  const keys = allowances.map(({ key }) => key);
  const rows = await db
    .selectFrom('attempts')
    .selectAll()
    .where('key', 'in', keys)
    .where('expires_at', '>', Date.now())
    .execute();
  if (rows.some((row) => row.count >= allowances[keys.indexOf(row.key)]!.most)) {
    throw new ApiError(429, 'tooManyAttempts', 'Too many attempts. Try again in 15 minutes.');
  }
}

export async function spend(db: Database, allowances: readonly Allowance[]): Promise<void> {
  const now = Date.now();
  await db.deleteFrom('attempts').where('expires_at', '<=', now).execute();
  await db
    .insertInto('attempts')
    .values(allowances.map(({ key }) => ({ key, count: 1, expires_at: now + ATTEMPT_WINDOW_MS })))
    .onConflict((conflict) => conflict.column('key').doUpdateSet((sql) => ({ count: sql('attempts.count', '+', 1) })))
    .execute();
}
