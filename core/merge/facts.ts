import type { StampedChange } from '../model/changes';
import { TABLES, type Facts, type RecordLists, type Stored, type Table } from '../model/records';
import { mergeChange, mergeRecord } from './records';

/** Copies a table on its first write, so that untouched tables and records keep their identity. */
class FactsWriter {
  private readonly copies: { [T in Table]?: Map<string, Stored> } = {};

  constructor(private readonly facts: Facts) {}

  get(table: Table, id: string): Stored | undefined {
    return (this.copies[table] ?? this.facts[table]).get(id);
  }

  set(table: Table, record: Stored): void {
    (this.copies[table] ??= new Map<string, Stored>(this.facts[table])).set(record.id, record);
  }

  finish(): Facts {
    return Object.keys(this.copies).length ? ({ ...this.facts, ...this.copies } as Facts) : this.facts;
  }
}

export function applyChanges(facts: Facts, changes: readonly StampedChange[]): Facts {
  const writer = new FactsWriter(facts);
  for (const change of changes) {
    const record = writer.get(change.table, change.recordId);
    const merged = mergeChange(record, change);
    if (merged && merged !== record) writer.set(change.table, merged);
  }
  return writer.finish();
}

export function applyRecords(facts: Facts, lists: RecordLists): Facts {
  const writer = new FactsWriter(facts);
  for (const table of TABLES) {
    for (const other of lists[table] ?? []) {
      const record = writer.get(table, other.id);
      const merged = mergeRecord<Table>(table, record, other);
      if (merged !== record) writer.set(table, merged);
    }
  }
  return writer.finish();
}

export const listRecords = (facts: Facts): RecordLists =>
  Object.fromEntries(TABLES.map((table) => [table, Array.from<Stored>(facts[table].values())]));
