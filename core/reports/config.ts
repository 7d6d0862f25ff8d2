import * as v from 'valibot';
import type { Task } from '../plan/plan';
import { dayOf, lastDayOf } from '../time/wall';

export const TEMPLATES = ['gantt', 'tasksNotes', 'todo'] as const;
export type Template = (typeof TEMPLATES)[number];

/** Null until the user chooses, which leaves it to the template. */
const choice = v.fallback(v.nullable(v.boolean()), null);
/** A day, which is included. Null leaves that side of the range open. */
const edge = v.fallback(v.nullable(v.number()), null);

const includes = { includeNotes: choice, includeCompleted: choice, includeTodos: choice };

export const reportSchema = v.object({
  template: v.fallback(v.picklist(TEMPLATES), 'gantt'),
  ...includes,
  /** What was included when each template was last left. */
  kept: v.fallback(v.record(v.picklist(TEMPLATES), v.object(includes)), {}),
  /** Only the tasks that pass the views' filter. */
  useFilter: v.fallback(v.boolean(), false),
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

/** Each template keeps what it includes. The range and the filter hold for all of them. */
export function withTemplate(config: ReportConfig, template: Template): ReportConfig {
  const { includeNotes, includeCompleted, includeTodos } = config;
  const kept = { ...config.kept, [config.template]: { includeNotes, includeCompleted, includeTodos } };
  return {
    ...config,
    includeNotes: null,
    includeCompleted: null,
    includeTodos: null,
    ...kept[template],
    template,
    kept,
  };
}

/** Those of the tasks that overlap the range, and are not left out for being complete. */
export function reportedTasks(tasks: readonly Task[], config: ReportConfig): Task[] {
  const { includeCompleted } = includesOf(config);
  const [first, last] = [config.rangeStart ?? -Infinity, config.rangeEnd ?? Infinity];
  if (last < first) return [];
  return tasks.filter(
    (task) => (includeCompleted || task.status !== 'complete') && dayOf(task.start) <= last && lastDayOf(task) >= first,
  );
}
