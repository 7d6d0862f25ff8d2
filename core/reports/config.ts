import * as v from 'valibot';
import type { Task } from '../plan/plan';
import { dayOf, lastDayOf } from '../time/wall';

export const TEMPLATES = ['gantt', 'tasksNotes', 'todo'] as const;
export type Template = (typeof TEMPLATES)[number];

/** Null until the user chooses, which leaves it to the template. */
const choice = v.fallback(v.nullable(v.boolean()), null);
/** A day, which is included. Null leaves that side of the range open. */
const edge = v.fallback(v.nullable(v.number()), null);

export const reportSchema = v.object({
  template: v.fallback(v.picklist(TEMPLATES), 'gantt'),
  includeNotes: choice,
  includeCompleted: choice,
  includeTodos: choice,
  rangeStart: edge,
  rangeEnd: edge,
});

export type ReportConfig = v.InferOutput<typeof reportSchema>;
export const DEFAULT_REPORT: ReportConfig = v.parse(reportSchema, {});

export const includesOf = ({ template, includeNotes, includeCompleted, includeTodos }: ReportConfig) => ({
  includeNotes: includeNotes ?? template === 'tasksNotes',
  includeCompleted: includeCompleted ?? true,
  includeTodos: includeTodos ?? template === 'todo',
});

/** The tasks that overlap the range, in manual order. The views' filter plays no part. */
export function reportedTasks(tasks: readonly Task[], config: ReportConfig): Task[] {
  const { includeCompleted } = includesOf(config);
  const [first, last] = [config.rangeStart ?? -Infinity, config.rangeEnd ?? Infinity];
  if (last < first) return [];
  return tasks.filter(
    (task) => (includeCompleted || task.status !== 'complete') && dayOf(task.start) <= last && lastDayOf(task) >= first,
  );
}
