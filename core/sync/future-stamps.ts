import { isLater } from '../merge/stamps';
import type { Facts, Stamp, Stored } from '../model/records';
import { SYNC_LIMITS, type ChangeResult } from './protocol';
import { isSound, pathOf, type Received, type ReceivedChange } from './wire';

/** A change that was dated ahead of the server's clock, and was counted as made at another time. */
export interface RetimedChange {
  readonly path: string;
  /** Its time as it was sent, and its id. */
  readonly sent: Stamp;
  readonly countedAt: number;
}

/** A time that lies this many times as far ahead as another is from a clock gone wrong, and does not overrule it. */
const WRONG_CLOCK_FACTOR = 100;

const sentStamp = ({ updatedAt, id }: ReceivedChange): Stamp => [updatedAt, id];
const compare = (a: Stamp, b: Stamp) => Number(isLater(a, b)) - Number(isLater(b, a));

function latestFirstByPath(retimed: readonly RetimedChange[]): Map<string, RetimedChange[]> {
  const lists = new Map<string, RetimedChange[]>(retimed.map(({ path }) => [path, []]));
  for (const change of [...retimed].sort((a, b) => compare(b.sent, a.sent))) lists.get(change.path)!.push(change);
  return lists;
}

/**
 * A stamp in the server's future would beat every edit until that time. Such a change counts as made now, and as later
 * than what its record holds. Where `retimed` has a change to that record that was dated later still, it goes just
 * before that one, by a fraction of a millisecond. A replay gets the time that it got before.
 * `facts` has the records that the items name.
 */
export function withoutFutureStamps(
  items: readonly Received[],
  facts: Facts,
  now: number,
  retimed: readonly RetimedChange[] = [],
): readonly Received[] {
  const isAhead = (item: Received) => isSound(item) && item.updatedAt > now + SYNC_LIMITS.clockDriftMs;
  if (retimed.length === 0 && !items.some(isAhead)) return items;
  const notPassed = latestFirstByPath(retimed);
  const latestInPush = new Map<string, number>();

  function countedTime(item: ReceivedChange, path: string): number {
    const record: Stored | undefined = facts[item.table].get(item.recordId);
    const stamps = Object.values(record?.stamps ?? {}) as Stamp[];
    const inPush = latestInPush.get(path) ?? 0;
    const others = notPassed.get(path) ?? [];
    while (others.length && isLater(sentStamp(item), others.at(-1)!.sent)) others.pop();
    const next = others.at(-1);
    if (next && compare(next.sent, sentStamp(item)) === 0) return next.countedAt;
    if (next && next.sent[0] - now < WRONG_CLOCK_FACTOR * (item.updatedAt - now)) {
      const earlier = [...stamps.map(([at]) => at), inPush].filter((at) => at < next.countedAt);
      return (Math.max(next.countedAt - 1, ...earlier) + next.countedAt) / 2;
    }
    if (!isAhead(item)) return item.updatedAt;
    const replayed = stamps.find(([, id]) => id === item.id);
    return replayed?.[0] ?? Math.max(now, Math.floor(Math.max(record?.updatedAt ?? 0, inPush)) + 1);
  }

  const timed = new Map<Received, Received>();
  for (const item of items.filter(isSound).sort((a, b) => compare(sentStamp(a), sentStamp(b)))) {
    const path = pathOf(item.table, item.recordId);
    const updatedAt = Math.min(item.updatedAt, countedTime(item, path));
    latestInPush.set(path, Math.max(updatedAt, latestInPush.get(path) ?? 0));
    if (updatedAt !== item.updatedAt) timed.set(item, { ...item, updatedAt });
  }
  return items.map((item) => timed.get(item) ?? item);
}

/** Those of a push's changes that were merged at another time than they were sent with. */
export function retimedAmong(
  sent: readonly Received[],
  timed: readonly Received[],
  results: readonly ChangeResult[],
): RetimedChange[] {
  return sent.flatMap((item, index) => {
    const merged = timed[index]!;
    if (merged === item || !isSound(item) || !isSound(merged) || results[index]!.status !== 200) return [];
    return { path: pathOf(item.table, item.recordId), sent: sentStamp(item), countedAt: merged.updatedAt };
  });
}
