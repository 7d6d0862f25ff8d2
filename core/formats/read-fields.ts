import { manualProgress } from '../edits/progress';
import { OFFICE_WEEK } from '../edits/project';
import { AFTER_MILESTONE, resolveTiming } from '../edits/timing';
import { PALETTE, STATUS_COLOURS } from '../model/colours';
import { TASK_DEFAULTS } from '../model/defaults';
import { groupMembers, groupsOf, type Values } from '../model/groups';
import { refuse, type Refusal } from '../model/problems';
import type { Fields, ProjectFields, Table, TaskFields } from '../model/records';
import { calendarProblems, fieldProblems } from '../model/rules';
import { closeOf, openingOf, type Calendar } from '../time/calendar';
import { projectWall, readIso } from '../time/iso';
import { dayOf, MS_PER_MINUTE, type Wall } from '../time/wall';
import { timestamp } from './public-records';

export interface ReadContext<T extends Table> {
  /** The project's calendar. Only tasks need it. */
  calendar?: Calendar;
  /** The record that the payload changes. Without one, the payload must describe a new record. */
  current?: Readonly<Fields[T]>;
  /** Ms since 1970, for a new project that does not say when it was created. */
  now: number;
}

export type FieldsReading<T extends Table> = { ok: true; fields: Partial<Fields[T]> } | Refusal;

/** What a new record holds where its payload is silent. Every other field is required. */
const DEFAULTS: { [T in Table]: Partial<Fields[T]> } = {
  project: { ...OFFICE_WEEK, deleted: false },
  phases: { order: 0, deleted: false },
  resources: { colour: PALETTE.violet, deleted: false },
  tasks: TASK_DEFAULTS,
  todos: { done: false, order: 0, deleted: false },
};

/** A payload that names none of the required fields is meant for a record that exists. */
export const namesRequiredField = (table: Table, payload: Values): boolean =>
  Object.keys(groupsOf(table)).some((name) => !(name in DEFAULTS[table]) && payload[name] !== undefined);

/** Ms since 1970 from a number or from ISO text, which is UTC unless it says otherwise. */
export function readTimestamp(value: unknown): number | undefined {
  const reading = typeof value === 'string' ? readIso(value) : null;
  const seconds = reading && /[T ]\d\d?:\d\d:(\d\d(?:[.,]\d+)?)/i.exec(value as string)?.[1];
  const ms = reading
    ? (reading.wall - (reading.offset ?? 0)) * MS_PER_MINUTE +
      Math.round(Number((seconds ?? '0').replace(',', '.')) * 1000)
    : value;
  return typeof ms === 'number' && ms >= 0 && ms < Date.UTC(9000, 0) ? Math.floor(ms) : undefined;
}

/** A date without a time means the day's opening for a start, and its close for an end. */
function readWall(calendar: Calendar, value: unknown, edge: 'start' | 'end'): Wall | undefined {
  const reading = typeof value === 'string' ? readIso(value) : null;
  if (!reading) return undefined;
  if (reading.hasTime) return projectWall(calendar.zone, reading);
  return (edge === 'start' ? openingOf : closeOf)(calendar, dayOf(reading.wall));
}

/** Turns the values that are written differently from how they are stored. Gives the field that cannot be read. */
function convert(table: Table, fields: Record<string, unknown>, payload: Values, calendar?: Calendar) {
  if (table === 'project' && 'createdAt' in fields) {
    const createdAt = readTimestamp(fields.createdAt);
    if (createdAt === undefined) return 'createdAt';
    fields.createdAt = timestamp(createdAt);
  }
  if (table !== 'tasks') return undefined;
  if ('start' in fields) {
    fields.start = readWall(calendar!, fields.start, 'start');
    if (fields.start === undefined) return 'start';
  }
  // A program that sets a colour of its own may well send the mark back as it found it.
  const isStatusColour = !('colour' in fields) || Object.values<unknown>(STATUS_COLOURS).includes(fields.colour);
  if (payload.colourFollowsStatus === true && isStatusColour) fields.colour = null;
  if (Array.isArray(fields.resourceIds)) fields.resourceIds = [...new Set(fields.resourceIds)];
  if (fields.notes === null) fields.notes = '';
  return undefined;
}

/** Adds what follows from a task's fields: a status from a percent and the reverse, a duration from an end. */
function completeTask(fields: Partial<TaskFields>, before: TaskFields, end: unknown, calendar: Calendar) {
  if (fields.status !== undefined || fields.percent !== undefined)
    Object.assign(fields, manualProgress(before, fields));
  if (fields.durationValue !== undefined) return undefined;
  if (before.milestone && fields.milestone === false) Object.assign(fields, AFTER_MILESTONE);
  const timing = { ...before, ...fields };
  if (end === undefined || end === null || timing.milestone) return undefined;
  const wall = readWall(calendar, end, 'end');
  if (wall === undefined) return refuse('end', 'invalid');
  const resolved = resolveTiming(calendar, timing, { end: wall });
  if (!resolved.ok) return resolved;
  fields.durationValue = resolved.placed.durationValue;
  fields.durationUnit = resolved.placed.durationUnit;
  return undefined;
}

/**
 * Reads a public record, or part of one, into checked fields: whole field groups for a record that exists, and all
 * fields for a new one. Unknown and derived fields are ignored, except that an end without a duration gives the duration.
 */
export function readFields<T extends Table>(table: T, payload: Values, context: ReadContext<T>): FieldsReading<T> {
  const { calendar, current, now } = context;
  const names = Object.keys(groupsOf(table));
  const fields: Record<string, unknown> = {};
  for (const name of names) if (payload[name] !== undefined) fields[name] = payload[name];
  const unreadable = convert(table, fields, payload, calendar);
  if (unreadable) return refuse(unreadable, 'invalid');
  const problems = fieldProblems(table, fields);
  if (problems.length) return { ok: false, problems };

  const before = (current ?? {
    ...DEFAULTS[table],
    ...(table === 'project' && { createdAt: timestamp(now) }),
  }) as Values;
  const missing = names.find((name) => fields[name] === undefined && before[name] === undefined);
  if (missing) return refuse(missing, 'required');
  const refusal = table === 'tasks' && completeTask(fields, before as unknown as TaskFields, payload.end, calendar!);
  if (refusal) return refusal;
  for (const name of current ? Object.keys(fields).flatMap((field) => groupMembers(table, field)) : names) {
    if (fields[name] === undefined) fields[name] = before[name];
  }
  if ('workEnd' in fields) problems.push(...calendarProblems(fields as unknown as ProjectFields));
  return problems.length ? { ok: false, problems } : { ok: true, fields: fields as Partial<Fields[T]> };
}
