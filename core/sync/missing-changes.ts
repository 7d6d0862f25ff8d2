import { isLater, stampOf } from '../merge/stamps';
import type { StampedChange } from '../model/changes';
import { groupOf, groupsOf, valueAt, type Values } from '../model/groups';
import { TABLES, type Facts, type Stamp, type Stored, type Table } from '../model/records';

function changeOf(table: Table, record: Stored, [updatedAt, id]: Stamp, group?: string): StampedChange {
  const names = Object.keys(groupsOf(table)).filter((name) => group === undefined || groupOf(table, name) === group);
  // A group that no field has is one member of a set.
  const keys = names.length ? names : [group!];
  const fields = Object.fromEntries(keys.map((key) => [key, valueAt(table, record as Values, key)]));
  return { id, table, recordId: record.id, fields, updatedAt } as StampedChange;
}

/**
 * The changes that bring `theirs` up to `ours`, for a server that was restored from an older backup. They carry their
 * first stamps, so they overrule nothing that was written later.
 */
export function missingChanges(ours: Facts, theirs: Facts): StampedChange[] {
  const changes: StampedChange[] = [];
  for (const table of TABLES) {
    for (const record of ours[table].values()) {
      const other = theirs[table].get(record.id);
      const { created, ...later } = record.stamps;
      if (!other) changes.push(changeOf(table, record, created));
      for (const [group, stamp] of Object.entries(later)) {
        if (!other || isLater(stamp!, stampOf(other, group))) changes.push(changeOf(table, record, stamp!, group));
      }
    }
  }
  return changes;
}
