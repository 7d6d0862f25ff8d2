import { perTable, type Values } from './groups';
import type { Fields, Table, TaskFields } from './records';

const defaults = perTable<Values>((fields) =>
  Object.fromEntries(fields.filter(([, field]) => 'default' in field).map(([name, field]) => [name, field.default])),
);

export const defaultsOf = <T extends Table>(table: T) => defaults(table) as Readonly<Partial<Fields[T]>>;

export const requiredFields = perTable((fields) =>
  fields.filter(([, field]) => !('default' in field)).map(([name]) => name),
);

/** What a new task holds until someone says otherwise. */
export const TASK_DEFAULTS = defaultsOf('tasks') as Omit<TaskFields, 'name' | 'start'>;

/** A record that was stored before some of its fields existed, with their defaults. A complete one is given back. */
export function withDefaults<R extends object>(table: Table, record: R): R {
  const all = defaults(table);
  for (const name in all) if ((record as Values)[name] === undefined) return { ...all, ...record };
  return record;
}

/** Whether a change creates its record, in this release or an earlier one. Only those that do name `deleted` too. */
export const isWholeRecord = (table: Table, fields: Values): boolean =>
  fields.deleted !== undefined && requiredFields(table).every((name) => fields[name] !== undefined);
