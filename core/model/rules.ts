import * as v from 'valibot';
import type { CalendarSettings } from '../time/calendar';
import { fieldsOf, readMemberKey, type Values } from './groups';
import type { Problem } from './problems';
import type { Table } from './records';
import { id, RULE_CODES } from './value-rules';

export const isRecordId = (value: unknown): value is string => v.is(id, value);

function problemWith(rule: v.GenericSchema, field: string, value: unknown): Problem | undefined {
  const issue = v.safeParse(rule, value, { abortEarly: true }).issues?.[0];
  if (!issue) return undefined;
  const code = RULE_CODES.find((known) => known === issue.message) ?? 'invalid';
  return code === 'tooLong' || code === 'tooMany' ? { field, code, limit: Number(issue.requirement) } : { field, code };
}

function memberProblem(table: Table, key: string, value: unknown): Problem | undefined {
  const named = readMemberKey(table, key);
  if (!named) return undefined;
  const { field, member } = named;
  if (typeof value !== 'boolean' || key !== `${field}:${String(member)}`) return { field, code: 'invalid' };
  return problemWith(fieldsOf(table)[field]!.rule, field, [member]);
}

/** Checks the table's fields, and members of its sets, that are present in `values`. Other keys are ignored. */
export function fieldProblems(table: Table, values: object): Problem[] {
  const fields = fieldsOf(table);
  const problems: Problem[] = [];
  for (const key in values) {
    const value = (values as Values)[key];
    if (value === undefined) continue;
    const rule = fields[key]?.rule;
    const problem = rule ? problemWith(rule, key, value) : memberProblem(table, key, value);
    if (problem) problems.push(problem);
  }
  return problems;
}

/** Checks what the fields of one group say together. Each must be valid on its own. */
export function groupProblems(table: Table, values: Values): Problem[] {
  const { workStart, workEnd, from, to, taskIds, starts, ends } = values as Record<string, string | undefined>;
  if (table === 'project' && workEnd! <= workStart!) return [{ field: 'workEnd', code: 'workEndNotAfterStart' }];
  if (table === 'specialDays' && to! < from!) return [{ field: 'to', code: 'endBeforeStart' }];
  const uneven = starts?.length !== taskIds?.length || ends?.length !== taskIds?.length;
  return table === 'agreedPlans' && uneven ? [{ field: 'taskIds', code: 'invalid' }] : [];
}

/** Checks a whole calendar: its fields, and that the day closes after it opens. */
export function calendarProblems({ timeZone, workDays, workStart, workEnd }: CalendarSettings): Problem[] {
  const problems = fieldProblems('project', { timeZone, workDays, workStart, workEnd });
  const hoursAreTimes = !problems.some(({ field }) => field === 'workStart' || field === 'workEnd');
  return hoursAreTimes ? [...problems, ...groupProblems('project', { workStart, workEnd })] : problems;
}
