import { namesRequiredField, readFields } from '../formats/read-fields';
import { applyRecords } from '../merge/facts';
import { mergeChange } from '../merge/records';
import type { StampedChange } from '../model/changes';
import type { Values } from '../model/groups';
import { NO_FACTS, type Facts, type Stored, type Table } from '../model/records';
import { createCalendar, type Calendar } from '../time/calendar';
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

class PushMerger {
  readonly written = new Map<string, Written>();
  recordCount: number;
  private calendar?: Calendar;
  private readonly tasksWithTodos = new Set<string>();

  constructor(private readonly push: Push) {
    this.recordCount = push.recordCount;
    if (push.plain) push.facts.todos.forEach((todo) => todo.deleted || this.tasksWithTodos.add(todo.taskId));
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
    if (!reading.ok) return { id, status: 422, reason: reasonFor(reading.problems[0]!), problem: reading.problems[0] };

    this.apply({ id, table, recordId, fields: reading.fields, updatedAt } as StampedChange);
    if (this.push.plain && table === 'todos' && current) this.resumeAfterTick(change, current as Stored<'todos'>);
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

  /** The percent of a task with to-dos is derived. */
  private payloadOf({ table, recordId, payload }: ReceivedChange): Values {
    return table === 'tasks' && this.tasksWithTodos.has(recordId) ? { ...payload, percent: undefined } : payload;
  }

  private resumeAfterTick({ id, recordId, updatedAt }: ReceivedChange, before: Stored<'todos'>): void {
    const task = this.get('tasks', before.taskId);
    if (!task || task.status === 'inProgress' || this.get('todos', recordId)!.done === before.done) return;
    const fields = { status: 'inProgress', percent: task.percent } as const;
    this.apply({ id, table: 'tasks', recordId: task.id, fields, updatedAt });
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
