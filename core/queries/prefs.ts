import * as v from 'valibot';
import { STATUSES } from '../model/records';
import { DEFAULT_REPORT, reportSchema } from '../reports/config';

export const SORT_KEYS = ['manual', 'name', 'start', 'end'] as const;
export const GANTT_SCALES = ['day', 'week', 'month', 'quarter'] as const;
export const GANTT_LABELS = ['name', 'percent', 'resource', 'dates'] as const;
export const CALENDAR_LAYOUTS = ['time', 'gantt'] as const;
export const TODO_MODES = ['withTodos', 'all', 'collapsed'] as const;

/** The choices of a filter that are on or off. */
export const DATE_CHOICES = ['thisWeek', 'nextTwoWeeks', 'overdue'] as const;
export const SWITCHES = [...DATE_CHOICES, 'critical', 'slipped'] as const;

const flag = (initial: boolean) => v.fallback(v.boolean(), initial);
const ids = v.fallback(v.array(v.string()), []);

const filterSchema = v.object({
  /** True shows only flagged tasks, false only the others, null both. The same goes for milestones. */
  flagged: v.fallback(v.nullable(v.boolean()), null),
  milestone: v.fallback(v.nullable(v.boolean()), null),
  /** The three dates are one facet: a task passes if any of those chosen fits it. */
  overdue: flag(false),
  thisWeek: flag(false),
  nextTwoWeeks: flag(false),
  critical: flag(false),
  slipped: flag(false),
  statuses: v.fallback(v.array(v.picklist(STATUSES)), []),
  phaseIds: ids,
  resourceIds: ids,
});

export type Filter = v.InferOutput<typeof filterSchema>;
export const NO_FILTER: Filter = v.parse(filterSchema, {});

const prefsSchema = v.object({
  compact: flag(true),
  /** Quick add links each new task to the one before. */
  chainNewTasks: flag(false),
  showNotes: flag(true),
  showCompleted: flag(true),
  sortKey: v.fallback(v.picklist(SORT_KEYS), 'manual'),
  /** At most one of the two groupings is on. The chart knows only that by phase. */
  groupByStatus: flag(false),
  groupByPhase: flag(false),
  /** The keys of the groups that show only their heading. */
  foldedGroups: ids,
  filter: v.fallback(filterSchema, NO_FILTER),
  searchText: v.fallback(v.string(), ''),
  /** Null until the user picks one. The chart then chooses by the plan. */
  ganttScale: v.fallback(v.nullable(v.picklist(GANTT_SCALES)), null),
  showCriticalPath: flag(false),
  ganttLabels: v.fallback(v.array(v.picklist(GANTT_LABELS)), ['name']),
  calendarLayout: v.fallback(v.picklist(CALENDAR_LAYOUTS), 'time'),
  todoMode: v.fallback(v.picklist(TODO_MODES), 'withTodos'),
  /** The country or region whose public holidays were last used. */
  holidayPlace: v.fallback(v.nullable(v.string()), null),
  report: v.fallback(reportSchema, DEFAULT_REPORT),
});

/** How one device shows one project. */
export type ViewPrefs = v.InferOutput<typeof prefsSchema>;
export type SortKey = ViewPrefs['sortKey'];

/** Whatever the stored value lacks takes its default. */
export const readPrefs = (stored: object): ViewPrefs => v.parse(prefsSchema, stored);
export const DEFAULT_PREFS = readPrefs({});
