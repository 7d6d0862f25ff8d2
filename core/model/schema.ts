import * as v from 'valibot';
import { DURATION_MODES, DURATION_UNITS } from '../time/duration';
import { PALETTE } from './colours';
import { LIMITS } from './limits';
import * as rule from './value-rules';

/** Rises with each release that adds a field or a table, or changes what one means. */
export const SCHEMA = 2;

export const STATUSES = ['notStarted', 'inProgress', 'onHold', 'complete'] as const;
export const EDGES = ['start', 'end'] as const;
/** The edge of the task that is waited for, then that of the task that waits: F for finish, S for start. */
export const LINK_KINDS = ['FS', 'SS', 'FF', 'SF'] as const;

export interface Field<Value = unknown> {
  /** What it may hold, for forms, files and the server alike. It also gives the field's type. */
  readonly rule: v.GenericSchema<Value>;
  /** For new records, and for those stored before the field existed. Without one, the field is required. */
  readonly default?: Value;
  /** Fields that a user enters as one value share a group, and are written, merged and undone as one. */
  readonly group?: string;
  /** A set, which merges member by member. This turns a member's text back into the member. */
  readonly member?: (text: string) => unknown;
  /** Its form over HTTP and in files, where that is not the stored value. See `core/formats/values.ts`. */
  readonly form?: 'start' | 'end' | 'date' | 'timestamp';
  /** It bears on where tasks stand. Completion does too, through progress and the actual start, which are not marked. */
  readonly timing?: true;
  /** Not part of the public form. */
  readonly internal?: true;
  /** The table whose ids it holds. */
  readonly refers?: 'phases' | 'resources' | 'tasks';
}

const field = <Value>(valid: v.GenericSchema<Value>, more: Omit<Field<NoInfer<Value>>, 'rule'> = {}): Field<Value> => ({
  rule: valid,
  ...more,
});

const timing: typeof field = (valid, more) => field(valid, { ...more, timing: true });

const unit = v.picklist(DURATION_UNITS);
const mode = v.picklist(DURATION_MODES);
const order = field(rule.order, { default: 0 });
const deleted = field(v.boolean(), { default: false });
const deletedFromSchedule = timing(v.boolean(), { default: false });
/** Deleted for good. See `core/merge/erasing.ts`. */
const erased = field(v.boolean(), { default: false, internal: true });

/** Every stored fact, by table. All else is derived from these. */
export const FIELDS = {
  project: {
    name: field(rule.name(LIMITS.projectName)),
    timeZone: timing(rule.zone),
    /** 0 is Sunday. */
    workDays: timing(rule.weekdays, { default: [1, 2, 3, 4, 5], member: Number }),
    workStart: timing(rule.clock, { default: '09:00', group: 'hours' }),
    workEnd: timing(rule.clock, { default: '17:00', group: 'hours' }),
    createdAt: field(rule.timestamp, { form: 'timestamp' }),
    deleted,
    erased,
  },
  phases: { name: field(rule.name(LIMITS.phaseName)), order, deleted },
  resources: {
    name: field(rule.name(LIMITS.resourceName)),
    colour: field(rule.colour, { default: PALETTE.violet }),
    deleted,
  },
  /** A range of dates that is off or worked, both ends included. */
  specialDays: {
    name: field(rule.name(LIMITS.specialDayName)),
    from: timing(rule.day, { group: 'range', form: 'date' }),
    to: timing(rule.day, { group: 'range', form: 'date' }),
    working: timing(v.boolean(), { default: false }),
    deleted: deletedFromSchedule,
  },
  tasks: {
    name: field(rule.name(LIMITS.taskName)),
    notes: field(rule.text(LIMITS.notes), { default: '' }),

    /** The start that was shown when the placement was set. It counts unless there is a parent and a gap. */
    start: timing(rule.start, { group: 'placement', form: 'start' }),
    parentId: timing(v.nullable(rule.id), { default: null, group: 'placement', refers: 'tasks' }),
    /** The parent's edge that the gap counts from. Like the gap, it is null until the link has been measured. */
    follows: timing(v.nullable(v.picklist(EDGES)), { default: null, group: 'placement' }),
    gapValue: timing(v.nullable(rule.distance), { default: null, group: 'placement' }),
    gapUnit: timing(unit, { default: 'day', group: 'placement' }),
    gapMode: timing(mode, { default: 'working', group: 'placement' }),
    /** A milestone whose gap ends between two working days stands at the close, rather than at the next opening. */
    atClose: timing(v.boolean(), { default: false, group: 'placement' }),
    /** Where it stands while it is complete. */
    actualStart: field(v.nullable(rule.start), { default: null, form: 'start', internal: true }),
    /** Where it stood when it was deleted. The children that were kept are measured from there. */
    lastStart: timing(v.nullable(rule.start), { default: null, form: 'start', internal: true }),

    durationValue: timing(rule.length, { default: 1, group: 'duration' }),
    durationUnit: timing(unit, { default: 'day', group: 'duration' }),
    milestone: timing(v.boolean(), { default: false, group: 'duration' }),
    durationMode: timing(mode, { default: 'working' }),

    /** Where status and percent contradict each other, the one that was written later leads. */
    status: field(v.picklist(STATUSES), { default: 'notStarted' }),
    percent: field(rule.percent, { default: 0 }),
    /** Null follows the status. */
    colour: field(v.nullable(rule.colour), { default: null }),
    flagged: field(v.boolean(), { default: false }),
    phaseId: field(v.nullable(rule.id), { default: null, refers: 'phases' }),
    resourceIds: field(rule.listOf(rule.id, LIMITS.resourcesPerTask), {
      default: [],
      member: String,
      refers: 'resources',
    }),
    order,
    deleted: deletedFromSchedule,
    erased,
  },
  todos: {
    taskId: field(rule.id, { refers: 'tasks' }),
    text: field(rule.name(LIMITS.todoText)),
    done: field(v.boolean(), { default: false }),
    order,
    deleted,
  },
  /** The task `toId` waits for the task `fromId`. */
  links: {
    fromId: timing(rule.id, { group: 'tasks', refers: 'tasks' }),
    toId: timing(rule.id, { group: 'tasks', refers: 'tasks' }),
    kind: timing(v.picklist(LINK_KINDS), { default: 'FS' }),
    lagValue: timing(rule.distance, { default: 0, group: 'lag' }),
    lagUnit: timing(unit, { default: 'day', group: 'lag' }),
    lagMode: timing(mode, { default: 'working', group: 'lag' }),
    deleted: deletedFromSchedule,
  },
  /** The dates of all tasks on the day that they were agreed, as three lists of one length. */
  agreedPlans: {
    agreedAt: field(rule.timestamp, { group: 'dates', form: 'timestamp' }),
    taskIds: field(rule.listOf(rule.id, 2 * LIMITS.tasks), { group: 'dates', refers: 'tasks' }),
    starts: field(rule.listOf(rule.start, 2 * LIMITS.tasks), { group: 'dates', form: 'start' }),
    ends: field(rule.listOf(rule.end, 2 * LIMITS.tasks), { group: 'dates', form: 'end' }),
    deleted,
  },
};
