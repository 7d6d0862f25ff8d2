import { ApiError } from '../../core/sync/protocol';
import type { Database } from '../db/schema';
import { digest } from '../digest';

export const ATTEMPT_WINDOW_MS = 15 * 60_000;

/** How often something may happen in one window. The counts are in the database, so all server copies share them. */
export interface Allowance {
  key: string;
  most: number;
}

const allowance = (most: number, ...parts: string[]): Allowance => ({ key: digest(parts.join(' ')), most });

export const failuresFrom = (address: string): Allowance => allowance(100, 'failures from', address);
export const signUpsFrom = (address: string): Allowance => allowance(1000, 'sign-ups from', address);

/** The tightest limit is per address, so that a stranger's guesses do not at once lock the owner out. */
export const passwordFailures = (address: string, email: string): Allowance[] => [
  allowance(10, 'failures for', email, address),
  allowance(100, 'failures for', email),
  failuresFrom(address),
];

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
