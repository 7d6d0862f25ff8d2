import type { Fields, Table } from './records';

/**
 * The group of every field. Fields that are only valid together share a group: they are written, merged and undone
 * as one. A start stands alone, so that a cascade on one device erases no duration set on another.
 */
const GROUPS: { [T in Table]: Record<keyof Fields[T], string> } = {
  project: {
    name: 'name',
    timeZone: 'calendar',
    workDays: 'calendar',
    workStart: 'calendar',
    workEnd: 'calendar',
    createdAt: 'createdAt',
    deleted: 'deleted',
  },
  phases: { name: 'name', order: 'order', deleted: 'deleted' },
  resources: { name: 'name', colour: 'colour', deleted: 'deleted' },
  tasks: {
    name: 'name',
    notes: 'notes',
    start: 'start',
    durationValue: 'duration',
    durationUnit: 'duration',
    durationMode: 'duration',
    milestone: 'duration',
    status: 'progress',
    percent: 'progress',
    colour: 'colour',
    flagged: 'flagged',
    phaseId: 'phaseId',
    resourceIds: 'resourceIds',
    parentId: 'parentId',
    order: 'order',
    deleted: 'deleted',
  },
  todos: { taskId: 'taskId', text: 'text', done: 'done', order: 'order', deleted: 'deleted' },
};

/** A record or part of one, for the code that treats all tables alike. */
export type Values = Readonly<Record<string, unknown>>;

export const isObject = (value: unknown): value is Values =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const groupsOf = (table: Table): Readonly<Record<string, string>> => GROUPS[table];

const MEMBERS = new Map<string, Map<string, string[]>>();
for (const [table, groups] of Object.entries(GROUPS)) {
  const fields = Object.entries(groups);
  const membersOf = (group: string) => fields.filter((field) => field[1] === group).map((field) => field[0]);
  MEMBERS.set(table, new Map(fields.map(([field, group]) => [field, membersOf(group)])));
}

/** The fields that move as one with the given field, itself included. */
export const groupMembers = (table: Table, field: string): readonly string[] => MEMBERS.get(table)!.get(field)!;

export function isWholeRecord(table: Table, fields: Values): boolean {
  for (const field in GROUPS[table]) if (fields[field] === undefined) return false;
  return true;
}

/** Field values are primitives or lists of them. */
export function sameValue(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  return Array.isArray(a) && Array.isArray(b) && a.length === b.length && a.every((item, index) => item === b[index]);
}
