import * as v from 'valibot';
import type { CalendarSettings } from '../time/calendar';
import { DURATION_MODES, DURATION_UNITS } from '../time/duration';
import { FIRST_WALL, LAST_WALL } from '../time/wall';
import { isZoneName } from '../time/zone';
import { LIMITS } from './limits';
import type { Problem, ProblemCode } from './problems';
import { STATUSES, type Fields, type Table } from './records';

/** A rule's message is the code of its problem. The library's own messages all count as "invalid". */
const CODES = [
  'required',
  'tooLong',
  'notATime',
  'unknownZone',
  'noWorkDay',
  'negativeDuration',
  'outsideYears',
  'percentRange',
] as const satisfies readonly ProblemCode[];
const code = (name: (typeof CODES)[number]) => name;

const text = (limit: number) => v.pipe(v.string(), v.maxLength(limit, code('tooLong')));
const name = (limit: number) => v.pipe(text(limit), v.regex(/\S/, code('required')));
const id = v.pipe(v.string(), v.regex(/^[\w.:-]{1,100}$/));
const colour = v.pipe(v.string(), v.regex(/^#(?:[\da-f]{3}|[\da-f]{6})$/i));
const order = v.pipe(v.number(), v.safeInteger());
const clock = v.pipe(v.string(), v.regex(/^(?:(?:[01]\d|2[0-3]):[0-5]\d|24:00)$/, code('notATime')));
const deleted = v.boolean();
const integerIn = (min: number, max: number, problem?: string) =>
  v.pipe(v.number(), v.integer(problem), v.minValue(min, problem), v.maxValue(max, problem));

/** What each field may hold, for forms, files and the server alike. */
const RULES: { [T in Table]: Record<keyof Fields[T], v.GenericSchema> } = {
  project: {
    name: name(LIMITS.projectName),
    timeZone: v.pipe(v.string(), v.check(isZoneName, code('unknownZone'))),
    workDays: v.pipe(v.array(integerIn(0, 6)), v.minLength(1, code('noWorkDay')), v.maxLength(7)),
    workStart: clock,
    workEnd: clock,
    createdAt: v.pipe(v.string(), v.isoTimestamp()),
    deleted,
  },
  phases: { name: name(LIMITS.phaseName), order, deleted },
  resources: { name: name(LIMITS.resourceName), colour, deleted },
  tasks: {
    name: name(LIMITS.taskName),
    notes: text(LIMITS.notes),
    start: integerIn(FIRST_WALL, LAST_WALL - 1, code('outsideYears')),
    durationValue: v.pipe(
      v.number(),
      v.minValue(0, code('negativeDuration')),
      v.maxValue(LAST_WALL - FIRST_WALL, code('outsideYears')),
    ),
    durationUnit: v.picklist(DURATION_UNITS),
    durationMode: v.picklist(DURATION_MODES),
    milestone: v.boolean(),
    status: v.picklist(STATUSES),
    percent: integerIn(0, 100, code('percentRange')),
    colour: v.nullable(colour),
    flagged: v.boolean(),
    phaseId: v.nullable(id),
    resourceIds: v.array(id),
    parentId: v.nullable(id),
    order,
    deleted,
  },
  todos: { taskId: id, text: name(LIMITS.todoText), done: v.boolean(), order, deleted },
};

export const isRecordId = (value: unknown): value is string => v.is(id, value);

/** Checks the table's fields that are present in `values`, each on its own. Other keys are ignored. */
export function fieldProblems(table: Table, values: object): Problem[] {
  const rules: Record<string, v.GenericSchema> = RULES[table];
  const problems: Problem[] = [];
  for (const field in rules) {
    const value: unknown = (values as Record<string, unknown>)[field];
    if (value === undefined) continue;
    const issue = v.safeParse(rules[field]!, value, { abortEarly: true }).issues?.[0];
    if (!issue) continue;
    const found = CODES.find((known) => known === issue.message) ?? 'invalid';
    problems.push(
      found === 'tooLong' ? { field, code: found, limit: Number(issue.requirement) } : { field, code: found },
    );
  }
  return problems;
}

/** Checks a whole calendar: its fields, and that the day closes after it opens. */
export function calendarProblems({ timeZone, workDays, workStart, workEnd }: CalendarSettings): Problem[] {
  const problems = fieldProblems('project', { timeZone, workDays, workStart, workEnd });
  const hoursAreTimes = !problems.some(({ field }) => field === 'workStart' || field === 'workEnd');
  if (hoursAreTimes && workEnd <= workStart) problems.push({ field: 'workEnd', code: 'workEndNotAfterStart' });
  return problems;
}
