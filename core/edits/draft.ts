import type { Change } from '../model/changes';
import { groupMembers, sameValue, type Values } from '../model/groups';
import type { Refusal } from '../model/problems';
import type { Facts, Fields, Table } from '../model/records';

/** An edit's result: the changes that would carry it out and what they mean, or why there are none. */
export type Outcome<Report = unknown> = ({ readonly ok: true; readonly changes: readonly Change[] } & Report) | Refusal;

/** What edits need from outside, so that they stay pure. */
export interface EditContext {
  newId(): string;
  /** Ms since 1970. */
  now(): number;
}

interface Pending {
  table: Table;
  recordId: string;
  fields: Record<string, unknown>;
}

/** Collects an edit's writes as one change per record, holding only the field groups that really differ. */
export class Draft {
  readonly changes: Change[] = [];
  private readonly pending: { [T in Table]?: Map<string, Pending> } = {};

  constructor(private readonly facts: Facts) {}

  create<T extends Table>(table: T, recordId: string, fields: Omit<Fields[T], 'deleted'>): void {
    Object.assign(this.changeFor(table, recordId).fields, fields, { deleted: false });
  }

  /** Undefined values are left alone. */
  update<T extends Table>(table: T, recordId: string, values: Partial<Fields[T]>): void {
    const stored = this.facts[table].get(recordId) as Values | undefined;
    let change = this.pending[table]?.get(recordId);
    for (const field in values) {
      const value = values[field];
      if (value === undefined) continue;
      if (!(change && field in change.fields)) {
        if (!stored || sameValue(stored[field], value)) continue;
        change ??= this.changeFor(table, recordId);
        for (const member of groupMembers(table, field)) change.fields[member] = stored[member];
      }
      change.fields[field] = value;
    }
  }

  touches(table: Table, recordId: string): boolean {
    return this.pending[table]?.has(recordId) ?? false;
  }

  done(): Outcome {
    return { ok: true, changes: this.changes };
  }

  doneWith<Report extends object>(report: Report): Outcome<Report> {
    return { ok: true, changes: this.changes, ...report };
  }

  private changeFor(table: Table, recordId: string): Pending {
    const byId = (this.pending[table] ??= new Map<string, Pending>());
    let change = byId.get(recordId);
    if (!change) {
      byId.set(recordId, (change = { table, recordId, fields: {} }));
      this.changes.push(change);
    }
    return change;
  }
}
