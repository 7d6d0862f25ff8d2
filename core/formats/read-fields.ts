import { defaultsOf, requiredFields } from '../model/defaults';
import { fieldsOf, groupMembers, readMemberKey, type Values } from '../model/groups';
import { refuse, type Refusal } from '../model/problems';
import type { Fields, Table } from '../model/records';
import { fieldProblems, groupProblems } from '../model/rules';
import type { Calendar } from '../time/calendar';
import { readValue, timestamp } from './values';

export type FieldsReading<T extends Table> = { ok: true; fields: Partial<Fields[T]> } | Refusal;

/** A payload that names none of the required fields is meant for a record that exists. */
export const namesRequiredField = (table: Table, payload: Values): boolean =>
  requiredFields(table).some((name) => payload[name] !== undefined);

/**
 * Reads and checks the fields that a payload names; other keys are ignored. Only the app, which speaks the stored
 * form, may name internal fields and single members of a set.
 */
export function readFields<T extends Table>(
  table: T,
  payload: Values,
  form: 'public' | 'stored',
  calendar: Calendar | undefined,
): FieldsReading<T> {
  const declared = fieldsOf(table);
  const fields: Record<string, unknown> = {};
  for (const name in declared) {
    const field = declared[name]!;
    if (payload[name] === undefined || (field.internal && form === 'public')) continue;
    fields[name] = readValue(field, payload[name], calendar);
    if (fields[name] === undefined) return refuse(name, 'invalid');
  }
  if (form === 'stored') for (const key in payload) if (readMemberKey(table, key)) fields[key] = payload[key];
  const problems = fieldProblems(table, fields);
  return problems.length ? { ok: false, problems } : { ok: true, fields: fields as Partial<Fields[T]> };
}

/**
 * Fills checked fields up to what a change holds: whole groups for a record that exists, and all fields for a new
 * one. `now`, in ms since 1970, is for a new record that does not say when it was made.
 */
export function completeFields<T extends Table>(
  table: T,
  given: Partial<Fields[T]>,
  current: Readonly<Fields[T]> | undefined,
  now: number,
): FieldsReading<T> {
  const declared = fieldsOf(table);
  const fields: Record<string, unknown> = {};
  const before: Values = current ?? defaultsOf(table);
  for (const name of current ? Object.keys(given).flatMap((key) => groupMembers(table, key)) : Object.keys(declared)) {
    const value = (given as Values)[name];
    fields[name] = value === undefined ? before[name] : value;
    if (fields[name] === undefined && declared[name]!.form === 'timestamp') fields[name] = timestamp(now);
    if (fields[name] === undefined) return refuse(name, 'required');
  }
  const problems = groupProblems(table, fields);
  return problems.length ? { ok: false, problems } : { ok: true, fields: fields as Partial<Fields[T]> };
}
