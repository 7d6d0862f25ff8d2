import { namesRequiredField, readFields } from '../formats/read-fields';
import { applyRecords } from '../merge/facts';
import { mergeChange } from '../merge/records';
import type { StampedChange } from '../model/changes';
import type { Values } from '../model/groups';
import type { Problem } from '../model/problems';
import { NO_FACTS, type Facts, type Stored, type Table } from '../model/records';
import { createCalendar, type Calendar } from '../time/calendar';
import { isWithinYears, spanOf, type Timing } from '../time/schedule';
import { plainTaskPayload, progressAfter } from './plain-rules';
import { noSuchProject, SYNC_LIMITS, type ChangeResult } from './protocol';
import { reasonFor } from './reasons';
import { isSound, pathOf, type Received, type ReceivedChange } from './wire';

export interface Push {
  projectId: string;
  items: readonly Received[];
  /** At least the project's record and those that the items name. With `plain`, also their tasks and to-dos. */
  facts: Facts;
  /** How many records the project holds in all. */
  recordCount: number;
  /** The caller does not work out what its changes mean for a task's progress, as the app does. */
  plain?: boolean;
}

export interface Written {
  readonly table: Table;
  readonly record: Stored;
}

export interface Merged {
  results: ChangeResult[];
  /** The records that changed. A replay leaves this empty. */
  written: Written[];
  recordCount: number;
}

const invalid = (id: string, problem: Problem): ChangeResult => ({
  id,
  status: 422,
  reason: reasonFor(problem),
  problem,
});

class PushMerger {
  readonly written = new Map<string, Written>();
  recordCount: number;
  private calendar?: Calendar;
  /** How many live to-dos each task has. Kept for a plain push only. */
  private readonly todoCounts = new Map<string, number>();
  /** The tasks whose status this push has set. */
  private readonly sentTasks = new Set<string>();

  constructor(private readonly push: Push) {
    this.recordCount = push.recordCount;
    if (push.plain) push.facts.todos.forEach((todo) => this.countTodo(todo, 1));
  }

  merge(change: ReceivedChange): ChangeResult {
    const { id, table, recordId, updatedAt } = change;
    const conflict = (reason: string): ChangeResult => ({ id, status: 409, reason });
    const project = this.get('project', this.push.projectId);
    const current = this.get(table, recordId);
    if (!project && table !== 'project') return conflict('The project does not exist.');
    if (!current && !namesRequiredField(table, change.payload)) {
      return conflict(`${pathOf(table, recordId)} does not exist.`);
    }
    if (!current && this.recordCount >= SYNC_LIMITS.recordsPerProject) {
      return conflict(`A project holds at most ${SYNC_LIMITS.recordsPerProject} records.`);
    }
    this.calendar ??= project && createCalendar(project);
    const reading = readFields(table, this.payloadOf(change), { calendar: this.calendar, current, now: updatedAt });
    if (!reading.ok) return invalid(id, reading.problems[0]!);
    if (this.push.plain && table === 'tasks' && this.overruns({ ...current, ...reading.fields }, reading.fields)) {
      return invalid(id, { field: 'end', code: 'outsideYears' });
    }

    this.apply({ id, table, recordId, fields: reading.fields, updatedAt } as StampedChange);
    if (table === 'tasks' && change.payload.status !== undefined) this.sentTasks.add(recordId);
    if (this.push.plain && table === 'todos') this.followTodo(change, current as Stored<'todos'> | undefined);
    return { id, status: 200 };
  }

  private get<T extends Table>(table: T, id: string): Stored<T> | undefined {
    return (this.written.get(pathOf(table, id))?.record ?? this.push.facts[table].get(id)) as Stored<T> | undefined;
  }

  private apply(change: StampedChange): void {
    const { table, recordId } = change;
    const current = this.get(table, recordId);
    const record = mergeChange(current, change)!;
    if (record === current) return;
    this.written.set(pathOf(table, recordId), { table, record });
    if (!current) this.recordCount++;
    if (table === 'project') this.calendar = undefined;
  }

  private payloadOf({ table, recordId, payload }: ReceivedChange): Values {
    if (!this.push.plain || table !== 'tasks') return payload;
    return plainTaskPayload(payload, Boolean(this.todoCounts.get(recordId)));
  }

  /** The app checks this itself, and an edit of its that overruns only after a merge must not be lost. */
  private overruns(task: object, changed: object): boolean {
    const movesEnd = 'start' in changed || 'durationValue' in changed;
    return movesEnd && !isWithinYears(spanOf(this.calendar!, task as Timing));
  }

  private countTodo(todo: Stored<'todos'> | undefined, step: number): void {
    if (todo && !todo.deleted) this.todoCounts.set(todo.taskId, (this.todoCounts.get(todo.taskId) ?? 0) + step);
  }

  private followTodo({ id, recordId, updatedAt }: ReceivedChange, before?: Stored<'todos'>): void {
    const after = this.get('todos', recordId)!;
    this.countTodo(before, -1);
    this.countTodo(after, 1);
    const task = this.get('tasks', after.taskId);
    // A task that is sent with its items says itself how far it is.
    if (!task || (!before && this.sentTasks.has(task.id))) return;
    const fields = progressAfter(task, before, after, this.todoCounts.get(task.id) ?? 0);
    if (fields) this.apply({ id, table: 'tasks', recordId: task.id, fields, updatedAt });
  }
}

/** Merges a push item by item, for the server and its stand-in alike. A refused item does not hold up the rest. */
export function mergePush(push: Push): Merged {
  const createsProject = push.items.some((item) => isSound(item) && item.table === 'project');
  if (push.facts.project.size === 0 && !createsProject) throw noSuchProject();
  const merger = new PushMerger(push);
  const results = push.items.map((item) => (isSound(item) ? merger.merge(item) : item));
  return { results, written: [...merger.written.values()], recordCount: merger.recordCount };
}

/** Records by table, in the form that replies and snapshots hold them. */
export function listWritten(records: Iterable<Written>): { [T in Table]?: Stored<T>[] } {
  const lists: { [T in Table]?: Stored[] } = {};
  for (const { table, record } of records) (lists[table] ??= []).push(record);
  return lists as ReturnType<typeof listWritten>;
}

export const factsOf = (records: Iterable<Written>): Facts => applyRecords(NO_FACTS, listWritten(records));
