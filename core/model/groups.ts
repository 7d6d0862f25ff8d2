import { TABLES, type Table } from './records';
import { FIELDS, type Field } from './schema';

/** A record or part of one, for the code that treats all tables alike. */
export type Values = Readonly<Record<string, unknown>>;

export const isObject = (value: unknown): value is Values =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const fieldsOf = (table: Table): Readonly<Record<string, Field>> => FIELDS[table];

/** Works something out once for each table, from its fields. */
export function perTable<Result>(make: (fields: [name: string, field: Field][]) => Result): (table: Table) => Result {
  const results = Object.fromEntries(TABLES.map((table) => [table, make(Object.entries(fieldsOf(table)))]));
  return (table) => results[table]!;
}

/** The group of each field. One that stands alone is its own group. */
export const groupsOf = perTable<Readonly<Record<string, string>>>((fields) =>
  Object.fromEntries(fields.map(([name, { group }]) => [name, group ?? name])),
);

const membersOf = perTable((fields) => {
  const sharing = (group: string) => fields.filter(([, other]) => other.group === group).map(([name]) => name);
  return new Map(fields.map(([name, { group }]) => [name, group ? sharing(group) : [name]]));
});

/** The fields that move as one with the given field, itself included. */
export const groupMembers = (table: Table, field: string): readonly string[] => membersOf(table).get(field) ?? [field];

/** A change names one member of a set as `field:member`, with true or false. Each such key is a group of its own. */
export const memberKey = (field: string, member: unknown): string => `${field}:${String(member)}`;

export function readMemberKey(table: Table, key: string): { field: string; member: unknown } | undefined {
  const colon = key.indexOf(':');
  const read = colon > 0 ? fieldsOf(table)[key.slice(0, colon)]?.member : undefined;
  return read && { field: key.slice(0, colon), member: read(key.slice(colon + 1)) };
}

/** The fields that bear on where tasks stand, completion aside. */
export const timingFields = perTable((fields) => fields.filter(([, { timing }]) => timing).map(([name]) => name));

/** The group of a field or of a member's key. */
export const groupOf = (table: Table, key: string): string => groupsOf(table)[key] ?? key;

/** What a record holds for a field or for a member's key. */
export function valueAt(table: Table, record: Values, key: string): unknown {
  const value = record[key];
  const named = value === undefined && readMemberKey(table, key);
  return named ? (record[named.field] as unknown[]).includes(named.member) : value;
}

/** Field values are primitives or lists of them. */
export function sameValue(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  return Array.isArray(a) && Array.isArray(b) && a.length === b.length && a.every((item, index) => item === b[index]);
}
