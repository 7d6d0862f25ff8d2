import fc from 'fast-check';
import { expect } from 'vitest';
import { RecordTable } from '../model/record-table';
import { runs } from './runs';

// Seeded, so that a run repeats exactly. Set SEED to explore other cases.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 2027), numRuns: runs(200) });

// Tables with the same records are equal, in whatever order those came.
expect.addEqualityTesters([
  function sameTables(a, b, testers) {
    if (!(a instanceof RecordTable && b instanceof RecordTable)) return undefined;
    const byId = (table) => Object.fromEntries(table.values().map((record) => [record.id, record]));
    return this.equals(byId(a), byId(b), testers);
  },
]);
