import type { Change } from '../model/changes';
import { fieldsOf, groupMembers, memberKey, sameValue, valueAt, type Values } from '../model/groups';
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
  /** The fields that only side effects have written. */
  yielding?: Set<string>;
}

/** The members that differ between two sets, by their keys. */
function memberChanges(field: string, from: readonly unknown[], to: readonly unknown[]): Values {
  const [had, has] = [new Set(from), new Set(to)];
  const changed = [...from, ...to].filter((member) => had.has(member) !== has.has(member));
  return Object.fromEntries(changed.map((member) => [memberKey(field, member), has.has(member)]));
}

/** The changes that create records, with later changes to them folded in, since undo expects one for each new record. */
export function mergedChanges(creations: readonly Change[], later: readonly Change[]): Change[] {
  const keyOf = ({ table, recordId }: Change) => `${table} ${recordId}`;
  const merged = new Map(creations.map((change) => [keyOf(change), change]));
  const others = later.filter((change) => {
    const created = merged.get(keyOf(change));
    if (created) merged.set(keyOf(change), { ...created, fields: { ...created.fields, ...change.fields } } as Change);
    return !created;
  });
  return [...merged.values(), ...others];
}

/** Collects an edit's writes by record, holding only the field groups that really differ. */
export class Draft {
  private readonly list: Pending[] = [];
  private readonly pending: { [T in Table]?: Map<string, Pending> } = {};

  constructor(readonly facts: Facts) {}

  /** One change for each record, and a second for its side effects. */
  get changes(): Change[] {
    const changes: Change[] = [];
    this.list.forEach(({ table, recordId, fields, yielding }) => {
      if (!yielding?.size) return void changes.push({ table, recordId, fields });
      const entries = Object.entries(fields);
      const part = (yields: boolean) => Object.fromEntries(entries.filter(([key]) => yielding.has(key) === yields));
      if (yielding.size < entries.length) changes.push({ table, recordId, fields: part(false) });
      changes.push({ table, recordId, fields: part(true), yields: true });
    });
    return changes;
  }

  create<T extends Table>(table: T, recordId: string, fields: Omit<Fields[T], 'deleted'>): void {
    Object.assign(this.changeFor(table, recordId).fields, fields, { deleted: false });
  }

  /** Undefined values are left alone. With `yields`, the write is a side effect: see `Change`. */
  update<T extends Table>(table: T, recordId: string, values: Partial<Fields[T]>, yields = false): void {
    const stored = this.facts[table].get(recordId) as Values | undefined;
    let change = this.pending[table]?.get(recordId);
    for (const key in values) {
      const value = values[key];
      if (value === undefined) continue;
      if (change && key in change.fields) {
        if (!yields) for (const member of groupMembers(table, key)) change.yielding?.delete(member);
        change.fields[key] = value;
      } else if (stored && Array.isArray(value) && fieldsOf(table)[key]!.member) {
        this.update(table, recordId, memberChanges(key, stored[key] as unknown[], value) as typeof values, yields);
        change = this.pending[table]?.get(recordId);
      } else if (stored && !sameValue(valueAt(table, stored, key), value)) {
        change ??= this.changeFor(table, recordId);
        for (const member of groupMembers(table, key)) {
          change.fields[member] = stored[member];
          if (yields) (change.yielding ??= new Set()).add(member);
        }
        change.fields[key] = value;
      }
    }
  }

  /** Whether the record is written or, given a field, whether that is. */
  touches(table: Table, recordId: string, field?: string): boolean {
    const change = this.pending[table]?.get(recordId);
    return change !== undefined && (field === undefined || field in change.fields);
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
      this.list.push(change);
    }
    return change;
  }
}
