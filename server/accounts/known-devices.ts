import type { Database } from '../db/schema';
import { digest } from '../digest';

/** Where a sign-in comes from. `deviceKey` is a random secret that the app keeps, also while it is signed out. */
export interface Caller {
  address: string;
  deviceKey?: string;
}

/** Of a user's devices and addresses, the latest are kept. */
const MOST_KNOWN = 100;

const keyOf = (userId: string, kind: keyof Caller, value = '') => digest(`${userId} ${kind} ${value}`);

/** Whether a user has signed in from the caller's device, and from its address, before. */
export async function recognise(db: Database, userId: string, { address, deviceKey }: Caller) {
  const keys = [keyOf(userId, 'deviceKey', deviceKey), keyOf(userId, 'address', address)];
  const rows = await db.selectFrom('known_devices').select('key').where('key', 'in', keys).execute();
  const [device, byAddress] = keys.map((key) => rows.some((row) => row.key === key));
  return { device, address: byAddress };
}

export async function remember(db: Database, userId: string, { address, deviceKey }: Caller): Promise<void> {
  const keys = [keyOf(userId, 'address', address), ...(deviceKey ? [keyOf(userId, 'deviceKey', deviceKey)] : [])];
  const signed_in_at = Date.now();
  await db
    .insertInto('known_devices')
    .values(keys.map((key) => ({ key, user_id: userId, signed_in_at })))
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ signed_in_at }))
    .execute();
  const latest = db
    .selectFrom('known_devices')
    .select('key')
    .where('user_id', '=', userId)
    .orderBy('signed_in_at', 'desc')
    .limit(MOST_KNOWN);
  await db.deleteFrom('known_devices').where('user_id', '=', userId).where('key', 'not in', latest).execute();
}
