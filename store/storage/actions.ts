import { changeId, stampChanges } from '@/core/merge/stamps';
import type { Change, StampedChange } from '@/core/model/changes';
import type { Facts, Table } from '@/core/model/records';
import { SCHEMA } from '@/core/model/schema';
import type { ClockReading } from '../sync/clock';
import type { Position } from './coverage';

/** One user action in the queue. */
export interface Action {
  readonly id: string;
  /** That of the app which queued it. */
  readonly schema: number;
  /** Ms since 1970, and rising along the queue. */
  readonly queuedAt: number;
  readonly changes: readonly StampedChange[];
  /** What the clock said. Version 0.1 did not note it. */
  readonly clock?: ClockReading;
  /** How much of the server's history its user was looking at. */
  readonly seen?: Position;
  /** Not the user's: earlier changes that a restored server has lost. They keep their ids, and are sent first. */
  readonly resent?: boolean;
}

/** Stamps an action's changes, and keeps what it takes to stamp them again. */
export const stampAction = (facts: Facts, changes: readonly Change[], id: string, time: number): StampedChange[] =>
  stampChanges(facts, changes, id, time).map((change, n) =>
    changes[n]!.yields ? { ...change, yields: true } : change,
  );

type StoredChange = [table: Table, recordId: string, fields: object, stampAfterQueuedAt: number, yields?: 1];

/** An action as it is stored. Tuples keep a change to 2,000 tasks within one write. */
export interface StoredAction extends Pick<Action, 'id' | 'queuedAt' | 'clock' | 'seen'> {
  /** Version 0.1 wrote none. */
  schema?: number;
  changes: StoredChange[];
  /** The ids of resent changes. Those of a user's action follow from its own. */
  resentIds?: string[];
}

export const packAction = ({ changes, resent, ...action }: Action): StoredAction => ({
  ...action,
  resentIds: resent ? changes.map((change) => change.id) : undefined,
  changes: changes.map(({ table, recordId, fields, updatedAt, yields }): StoredChange => {
    const delay = updatedAt - action.queuedAt;
    return yields ? [table, recordId, fields, delay, 1] : [table, recordId, fields, delay];
  }),
});

export const unpackAction = ({ changes, resentIds, schema = 1, ...action }: StoredAction): Action => ({
  ...action,
  schema,
  resent: resentIds !== undefined,
  changes: changes.map(
    ([table, recordId, fields, delay, yields], index) =>
      ({
        id: resentIds?.[index] ?? changeId(action.id, index),
        table,
        recordId,
        fields,
        updatedAt: action.queuedAt + delay,
        ...(yields && { yields: true }),
      }) as StampedChange,
  ),
});

/** The user's actions may build on what a restored server has lost. */
export const inSendingOrder = (queue: readonly Action[]): Action[] => [
  ...queue.filter(({ resent }) => resent),
  ...queue.filter(({ resent }) => !resent),
];

export const isOld = (action: Action): boolean => action.schema < SCHEMA;

/** New stamps for actions that were queued under a wrong clock, by action id. */
export type Revisions = Record<string, { clock: ClockReading; stamps: number[] }>;

export function revised(action: Action, revisions: Revisions): Action {
  const revision = revisions[action.id];
  if (!revision) return action;
  const changes = action.changes.map((change, index) => ({ ...change, updatedAt: revision.stamps[index]! }));
  return { ...action, clock: revision.clock, changes };
}
