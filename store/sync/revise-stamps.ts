import type { Facts } from '@/core/model/records';
import { SYNC_LIMITS } from '@/core/sync/protocol';
import { stampAction, type Action, type Revisions } from '../storage/actions';
import { withActions } from '../storage/replay';
import type { ClockReading } from './clock';

const DRIFT = SYNC_LIMITS.clockDriftMs;

const readingOf = ({ clock, queuedAt }: Action): ClockReading => clock ?? { time: queuedAt, offset: 0, checkedAt: 0 };

/** An action was made between the last check of the clock before it, and now. */
const isPossible = (time: number, earliest: number, now: number) => time >= earliest - DRIFT && time <= now + DRIFT;

function needsNewStamps(action: Action, now: number): boolean {
  const { time, checkedAt } = readingOf(action);
  return !isPossible(time, checkedAt, now) || action.changes.some(({ updatedAt }) => updatedAt > now + DRIFT);
}

/**
 * The time that the clock gave, or else that time less the error that the clock has now. If neither can be right, the
 * clock has jumped twice, and the earliest possible time overrules the fewest edits of others.
 */
function likeliestTime({ time, offset }: ClockReading, earliest: number, now: ClockReading): number {
  const candidates = [time, time - offset + now.offset];
  return Math.min(candidates.find((one) => isPossible(one, earliest, now.time)) ?? earliest, now.time);
}

/**
 * New stamps for the queued actions whose time cannot be right, given a clock that was just checked. Each still beats
 * what it replaced. Undefined if all stay as they are.
 */
export function reviseStamps(base: Facts, queue: readonly Action[], now: ClockReading): Revisions | undefined {
  const isWrong = (action: Action) => !action.resent && needsNewStamps(action, now.time);
  const first = queue.findIndex(isWrong);
  if (first < 0) return undefined;
  let facts = withActions(base, queue.slice(0, first));
  let earliest = first > 0 ? readingOf(queue[first - 1]!).time : 0;
  let revisions: Revisions | undefined;
  for (const action of queue.slice(first)) {
    let { changes } = action;
    if (!action.resent) {
      const reading = readingOf(action);
      const time = likeliestTime(reading, Math.max(earliest, reading.checkedAt), now);
      changes = stampAction(facts, changes, action.id, time);
      const stamps = changes.map(({ updatedAt }) => updatedAt);
      if (time !== reading.time || stamps.some((stamp, index) => stamp !== action.changes[index]!.updatedAt)) {
        (revisions ??= {})[action.id] = { clock: { time, offset: now.offset, checkedAt: time }, stamps };
      }
      earliest = time;
    }
    facts = withActions(facts, [{ ...action, changes }]);
  }
  return revisions;
}
