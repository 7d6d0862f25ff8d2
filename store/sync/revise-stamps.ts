import type { Facts } from '@/core/model/records';
import { SYNC_LIMITS } from '@/core/sync/protocol';
import { stampAction, type Action, type Revisions } from '../storage/actions';
import { withActions } from '../storage/replay';
import type { ClockReading } from './clock';

const DRIFT = SYNC_LIMITS.clockDriftMs;

const corrected = ({ time, offset }: ClockReading, now: ClockReading) => time - offset + now.offset;

function readingOf({ clock, queuedAt }: Action, now: ClockReading): ClockReading {
  if (!clock) return { time: queuedAt, offset: 0, checkedAt: 0 };
  // A clock that was never checked is taken to have had its error all along.
  const isUnchecked = clock.checkedAt === 0 && corrected(clock, now) <= now.time + DRIFT;
  return isUnchecked ? { ...clock, checkedAt: corrected(clock, now) } : clock;
}

/** An action was made between the last check of the clock before it, and now. */
const isPossible = (time: number, earliest: number, now: number) => time >= earliest - DRIFT && time <= now + DRIFT;

function needsNewStamps(action: Action, now: ClockReading): boolean {
  const { time, checkedAt } = readingOf(action, now);
  return !isPossible(time, checkedAt, now.time) || action.changes.some(({ updatedAt }) => updatedAt > now.time + DRIFT);
}

/**
 * The time that the clock gave, or else that time less the error that the clock has now. If neither can be right, the
 * clock has jumped twice, and the earliest possible time overrules the fewest edits of others.
 */
function likeliestTime(reading: ClockReading, earliest: number, now: ClockReading): number {
  const candidates = [reading.time, corrected(reading, now)];
  return Math.min(candidates.find((one) => isPossible(one, earliest, now.time)) ?? earliest, now.time);
}

/**
 * New stamps for the queued actions whose time cannot be right, given a clock that was just checked. Each still beats
 * what it replaced. Undefined if all stay as they are.
 */
export function reviseStamps(base: Facts, queue: readonly Action[], now: ClockReading): Revisions | undefined {
  const own = queue.filter(({ resent }) => !resent);
  const first = own.findIndex((action) => needsNewStamps(action, now));
  if (first < 0) return undefined;
  let facts = withActions(base, [...queue.filter(({ resent }) => resent), ...own.slice(0, first)]);
  let time = first > 0 ? readingOf(own[first - 1]!, now).time : 0;
  let revisions: Revisions | undefined;
  for (const action of own.slice(first)) {
    const reading = readingOf(action, now);
    time = likeliestTime(reading, Math.max(time, reading.checkedAt), now);
    const changes = stampAction(facts, action.changes, action.id, time);
    const stamps = changes.map(({ updatedAt }) => updatedAt);
    if (time !== reading.time || stamps.some((stamp, index) => stamp !== action.changes[index]!.updatedAt)) {
      (revisions ??= {})[action.id] = { clock: { time, offset: now.offset, checkedAt: time }, stamps };
    }
    facts = withActions(facts, [{ ...action, changes }]);
  }
  return revisions;
}
