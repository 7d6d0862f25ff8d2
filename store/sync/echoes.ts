import { applyRecords } from '@/core/merge/facts';
import { isLater, stampOf } from '@/core/merge/stamps';
import { TABLES, type Facts, type RecordLists, type Stored, type Table } from '@/core/model/records';

function isEcho({ stamps }: Stored, shown: Stored | undefined): boolean {
  if (!shown) return false;
  for (const group in stamps) if (isLater(stamps[group]!, stampOf(shown, group))) return false;
  return true;
}

/**
 * `applyRecords`, for a reply on top of what is shown. Most of a push's reply only echoes the device's own changes,
 * which a record's few stamps tell sooner than a merge of all its fields.
 */
export function applyWithoutEchoes(facts: Facts, records: RecordLists): Facts {
  const newsIn = (table: Table) =>
    records[table]?.filter((record: Stored) => !isEcho(record, facts[table].get(record.id)));
  return applyRecords(facts, Object.fromEntries(TABLES.map((table) => [table, newsIn(table)])));
}
