// Undoing a step deletes the records that it added, new or restored, unless another device has built on them since.
import { mergeChange } from '../merge/records';
import type { Change } from '../model/changes';
import { fieldsOf, perTable, sameValue, type Values } from '../model/groups';
import { TABLES, type Facts, type Table, type Stored } from '../model/records';
import { ownProgress } from '../plan/progress';

/** A step's changes, with the record that each found; undefined where it created one. */
interface Written {
  readonly changes: readonly Change[];
  readonly found: readonly (Values | undefined)[];
}

interface Addition {
  table: Table;
  /** The record as the step left it. */
  added: Values;
}

export function additionsOf({ changes, found }: Written): Map<string, Addition> {
  const additions = new Map<string, Addition>();
  changes.forEach((change, index) => {
    const { table, recordId, fields } = change;
    if (!found[index]) return void additions.set(recordId, { table, added: fields });
    // A step may bring a record back with one change, and edit it with the next.
    const before = (additions.get(recordId)?.added ?? found[index]) as Stored;
    if (!additions.has(recordId) && !(before.deleted && fields.deleted === false)) return;
    const added = mergeChange(before, { ...change, id: '', updatedAt: before.updatedAt + 1 })!;
    additions.set(recordId, { table, added });
  });
  return additions;
}

/** The agreed plan names every task, which is not building on one. */
const referringFields = perTable((fields) =>
  fields.filter(([name, { refers }]) => refers && name !== 'taskIds').map(([name]) => name),
);

/** The ids that a record or a change refers to. */
function referencesOf(table: Table, values: Values): string[] {
  const members = Object.keys(values).flatMap((key) => (values[key] === true ? key.split(/:(.*)/)[1] : undefined));
  const ids = [...referringFields(table).flatMap((name) => values[name]), ...members];
  return ids.filter((id): id is string => typeof id === 'string');
}

const keyOf = (from: string, to: string) => `${from} ${to}`;

/** Each reference from a live record to one of the targets, by a key of its own. */
export function referencesTo(facts: Facts, targets: { has(id: string): boolean }): Map<string, string> {
  const found = new Map<string, string>();
  for (const table of TABLES) {
    const names = referringFields(table);
    if (names.length === 0) continue;
    facts[table].live.forEach((record: Values, id) => {
      for (const target of names.flatMap((name) => record[name] as string)) {
        if (targets.has(target)) found.set(keyOf(id, target), target);
      }
    });
  }
  return found;
}

/** Undoing a later step may restore the same progress through other stored values, and a set in another order. */
function differs(table: Table, current: Values, added: Values): boolean {
  const [now, then] = [current, added].map((record) =>
    table === 'tasks' && record.stamps ? { ...record, ...progressOf(record) } : record,
  );
  const sorted = (value: unknown, isSet: unknown) => (isSet ? (value as unknown[]).slice().sort() : value);
  return Object.entries(fieldsOf(table)).some(
    ([name, { member }]) => name !== 'lastStart' && !sameValue(sorted(now![name], member), sorted(then![name], member)),
  );
}

function progressOf(record: Values) {
  const { status, percent } = ownProgress(record as Stored<'tasks'>);
  return { status, percent };
}

/**
 * Of a step's additions, by record id, those that were changed or newly referred to since (`claimed`), and with them
 * their to-dos, their waits and what they refer to (`kept`). `earlier` are the references that the step found.
 */
export function additionsInUse(
  facts: Facts,
  step: Written,
  earlier: ReadonlyMap<string, string>,
): { claimed: number; kept: ReadonlySet<string> } {
  const additions = additionsOf(step);
  const kept = new Set<string>();
  if (additions.size === 0) return { claimed: 0, kept };
  const tableOf = (id: string) => additions.get(id)!.table;
  const currentOf = (id: string) => facts[tableOf(id)].get(id) as Values;
  const isLive = (id: string) => additions.has(id) && facts[tableOf(id)].live.has(id);

  additions.forEach(({ table, added }, id) => isLive(id) && differs(table, currentOf(id), added) && kept.add(id));
  const since = referencesTo(facts, { has: isLive });
  earlier.forEach((_target, key) => since.delete(key));
  for (const { table, recordId, fields } of step.changes) {
    const own = referencesOf(table, { ...additions.get(recordId)?.added, ...fields });
    for (const target of own) since.delete(keyOf(recordId, target));
  }
  since.forEach((target) => kept.add(target));

  const claimed = kept.size;
  const parts = new Map<unknown, string[]>();
  additions.forEach(({ added }, id) => {
    const owner = added.taskId ?? added.toId;
    if (owner !== undefined) parts.get(owner)?.push(id) ?? parts.set(owner, [id]);
  });
  // A set's loop also visits what is added during it.
  kept.forEach((id) => {
    for (const other of [...referencesOf(tableOf(id), currentOf(id)), ...(parts.get(id) ?? [])]) {
      if (isLive(other)) kept.add(other);
    }
  });
  return { claimed, kept };
}
