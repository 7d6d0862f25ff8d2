import type { Change, StampedChange } from '../model/changes';
import { withDefaults } from '../model/defaults';
import { groupOf } from '../model/groups';
import type { RecordTable } from '../model/record-table';
import { TABLES, type Facts, type RecordLists, type Stored, type Table } from '../model/records';
import { mergeChange, mergeRecord } from './records';
import { justAfter, stampOf } from './stamps';

/** Collects writes on top of some facts. Untouched tables and records keep their identity. */
export class FactsWriter {
  private readonly written: { [T in Table]?: Map<string, Stored> } = {};

  constructor(readonly base: Facts) {}

  get<T extends Table>(table: T, id: string): Stored<T> | undefined {
    return (this.written[table]?.get(id) ?? this.base[table].get(id)) as Stored<T> | undefined;
  }

  set(table: Table, record: Stored): void {
    (this.written[table] ??= new Map<string, Stored>()).set(record.id, record);
  }

  apply(change: StampedChange): void {
    const record = this.get(change.table, change.recordId);
    const merged = mergeChange(record, change);
    if (merged && merged !== record) this.set(change.table, merged);
  }

  /**
   * Writes what follows from the changes so far. A value that one of them wrote keeps its stamp, since nobody has
   * seen it yet. Any other is stamped as a side effect, under the given id.
   */
  amend({ table, recordId, fields }: Change, id: string): void {
    const before: Stored | undefined = this.base[table].get(recordId);
    const record = this.get(table, recordId)!;
    const isFresh = (key: string) => {
      const group = groupOf(table, key);
      return !before || stampOf(before, group) !== stampOf(record, group);
    };
    const entries = Object.entries(fields);
    this.set(table, { ...record, ...Object.fromEntries(entries.filter(([key]) => isFresh(key))) });
    const rest = { table, recordId, fields: Object.fromEntries(entries.filter(([key]) => !isFresh(key))) } as Change;
    this.apply({ ...rest, id, updatedAt: justAfter(record, rest) });
  }

  recordsWritten<T extends Table>(table: T): Stored<T>[] {
    return Array.from(this.written[table]?.values() ?? []) as unknown as Stored<T>[];
  }

  finish(): Facts {
    let facts = this.base;
    for (const table of TABLES) {
      if (!this.written[table]) continue;
      facts = { ...facts, [table]: (this.base[table] as RecordTable<Stored>).with(this.recordsWritten(table)) };
    }
    return facts;
  }
}

export function applyChanges(facts: Facts, changes: readonly StampedChange[]): Facts {
  const writer = new FactsWriter(facts);
  changes.forEach((change) => writer.apply(change));
  return writer.finish();
}

/** Records from storage, a database or the server. Those from before a field existed get its default. */
export function applyRecords(facts: Facts, lists: RecordLists): Facts {
  const writer = new FactsWriter(facts);
  for (const table of TABLES) {
    lists[table]?.forEach((other: Stored) => {
      const record = writer.get(table, other.id);
      const merged = mergeRecord<Table>(table, record, withDefaults(table, other));
      if (merged !== record) writer.set(table, merged);
    });
  }
  return writer.finish();
}

export const listRecords = (facts: Facts): RecordLists =>
  Object.fromEntries(TABLES.map((table) => [table, facts[table].values()]));
