import type { StampedChange } from '@/core/model/changes';
import type { Table } from '@/core/model/records';
import { changeId } from '@/core/merge/stamps';

/** One user action in the queue, with its cascade. */
export interface Action {
  readonly id: string;
  /** Ms since 1970, and rising along the queue. */
  readonly queuedAt: number;
  readonly changes: readonly StampedChange[];
  /** Not the user's: earlier changes that a restored server has lost. They keep their ids, and are sent first. */
  readonly resent?: boolean;
}

type StoredChange = [table: Table, recordId: string, fields: object, stampAfterQueuedAt: number];

/** An action as it is stored. Tuples keep a change to 2,000 tasks within one write. */
export interface StoredAction {
  id: string;
  queuedAt: number;
  changes: StoredChange[];
  /** The ids of resent changes. Those of a user's action follow from its own. */
  resentIds?: string[];
}

export const packAction = ({ id, queuedAt, changes, resent }: Action): StoredAction => ({
  id,
  queuedAt,
  resentIds: resent ? changes.map((change) => change.id) : undefined,
  changes: changes.map(({ table, recordId, fields, updatedAt }) => [table, recordId, fields, updatedAt - queuedAt]),
});

export const unpackAction = ({ id, queuedAt, changes, resentIds }: StoredAction): Action => ({
  id,
  queuedAt,
  resent: resentIds !== undefined,
  changes: changes.map(
    ([table, recordId, fields, delay], index) =>
      ({
        id: resentIds?.[index] ?? changeId(id, index),
        table,
        recordId,
        fields,
        updatedAt: queuedAt + delay,
      }) as StampedChange,
  ),
});
