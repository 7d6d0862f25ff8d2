import { completeFields, namesRequiredField, readFields, type FieldsReading } from '../formats/read-fields';
import { isErased } from '../merge/erasing';
import { applyRecords, FactsWriter } from '../merge/facts';
import { OldChanges } from '../migrations/old-changes';
import type { StampedChange } from '../model/changes';
import { LIMITS } from '../model/limits';
import { refuse, type Problem } from '../model/problems';
import { NO_FACTS, TABLES, type Facts, type Stored, type Table } from '../model/records';
import { isRecordId } from '../model/rules';
import { movesDates } from '../plan/date-changes';
import { shownProject } from '../plan/derive';
import { createCalendar, type Calendar } from '../time/calendar';
import { noSuchProject, SYNC_LIMITS, type ChangeResult } from './protocol';
import { reasonFor } from './reasons';
import { isSound, pathOf, type Received, type ReceivedChange } from './wire';

export interface Push {
  projectId: string;
  items: readonly Received[];
  /** The project's record and those that the items name; all its records if `needsAllRecords`. */
  facts: Facts;
  /** How many records the project holds in all. */
  recordCount: number;
}

export interface Written {
  readonly table: Table;
  readonly record: Stored;
  /** Set by a merge: tasks that depend on this record may have moved. */
  readonly movesDates?: boolean;
}

export interface Merged {
  results: ChangeResult[];
  /** The records that changed. A replay leaves this empty. */
  written: Written[];
  recordCount: number;
}

/** Where a push's changes go. */
export interface Target {
  get: FactsWriter['get'];
  apply(change: StampedChange): void;
}

export const invalid = (id: string, problem: Problem): ChangeResult => ({
  id,
  status: 422,
  reason: reasonFor(problem),
  problem,
});

/** Twice what one write may hold, so that a merge of two devices' members loses none. */
const MOST_STAMPS = 2 * LIMITS.resourcesPerTask;

/** The task that a change takes a stored to-do to, if that is another than its own. */
export function taskMovedTo({ payload: { taskId } }: ReceivedChange, current: Stored | undefined): string | undefined {
  return current && 'taskId' in current && isRecordId(taskId) && taskId !== current.taskId ? taskId : undefined;
}

/** Checks and applies a push's items, whichever form they have. A refused item does not hold up the rest. */
export class PushMerger {
  recordCount: number;
  private calendar?: Calendar;

  constructor(private readonly push: Push) {
    const createsProject = push.items.some((item) => isSound(item) && item.table === 'project');
    if (push.facts.project.size === 0 && !createsProject) throw noSuchProject();
    this.recordCount = push.recordCount;
  }

  /** `read` gets the record that the change is for, and a calendar of the working week to read times in. */
  merge(
    target: Target,
    change: ReceivedChange,
    read: (current: Stored | undefined, calendar: Calendar | undefined) => FieldsReading<Table>,
  ): ChangeResult {
    const { id, table, recordId, updatedAt } = change;
    const conflict = (reason: string): ChangeResult => ({ id, status: 409, reason });
    const project = target.get('project', this.push.projectId);
    const current = target.get(table, recordId);
    if (!project && table !== 'project') return conflict('The project does not exist.');
    if (!current && !namesRequiredField(table, change.payload)) {
      return conflict(`${pathOf(table, recordId)} does not exist.`);
    }
    if (!current && this.recordCount >= SYNC_LIMITS.recordsPerProject) {
      return conflict(`A project holds at most ${SYNC_LIMITS.recordsPerProject} records.`);
    }
    this.calendar ??= project && createCalendar(shownProject(project));
    const reading = read(current, this.calendar);
    if (!reading.ok) return invalid(id, reading.problems[0]!);
    // It would be removed without a tombstone, so devices would go on showing it.
    const holder = taskMovedTo(change, current);
    if (holder && isErased(target.get('tasks', holder))) return conflict(`${pathOf('tasks', holder)} does not exist.`);
    target.apply({ id, table, recordId, fields: reading.fields, updatedAt } as StampedChange);
    if (!current) this.recordCount++;
    if (table === 'project') this.calendar = undefined;
    return { id, status: 200 };
  }

  /** What a writer on top of the push's facts has changed. */
  result(results: ChangeResult[], writer: FactsWriter): Merged {
    const written = TABLES.flatMap((table) =>
      writer.recordsWritten(table).map((record: Stored) => ({
        table,
        record,
        movesDates: movesDates(table, writer.base[table].get(record.id), record),
      })),
    );
    return { results, written, recordCount: this.recordCount };
  }
}

const isOld = (item: Received): item is ReceivedChange & { schema: 1 } => isSound(item) && item.schema === 1;

/** Each run of old changes costs a pass over the plan. A queue has at most two: what it resends, and its own. */
const MOST_OLD_RUNS = 4;

/** Changes that were queued in schema 1 hold every task that they do not name. */
export const needsAllRecords = (items: readonly Received[]): boolean => items.some(isOld);

function readStored(change: ReceivedChange, current: Stored | undefined, calendar: Calendar | undefined) {
  const { table, payload, updatedAt } = change;
  const reading = readFields(table, payload, 'stored', calendar);
  if (!reading.ok) return reading;
  const members = Object.keys(reading.fields).filter((key) => key.includes(':') && !current?.stamps[key]);
  if (members.length > 0 && Object.keys(current?.stamps ?? {}).length + members.length > MOST_STAMPS) {
    return refuse(members[0]!.split(':')[0]!, 'tooMany', LIMITS.resourcesPerTask);
  }
  const whole = completeFields(table, reading.fields, current, updatedAt);
  // An old change must go on saying whether it names the start.
  return whole.ok && current && table === 'tasks' && isOld(change) ? reading : whole;
}

/** Merges a push of the app's, for the server and its stand-in alike. Nothing is inferred from its changes. */
export function mergePush(push: Push): Merged {
  const merger = new PushMerger(push);
  const writer = new FactsWriter(push.facts);
  const merge = (target: Target, item: Received) =>
    isSound(item) ? merger.merge(target, item, (current, calendar) => readStored(item, current, calendar)) : item;
  let old: OldChanges | undefined;
  function finishOld() {
    if (!old) return;
    const applied = old.finish();
    for (const table of TABLES) for (const record of applied.recordsWritten(table)) writer.set(table, record);
    old = undefined;
  }
  let runs = 0;
  const results = push.items.map((item) => {
    if (!isOld(item)) finishOld();
    else if (!old && ++runs > MOST_OLD_RUNS) return invalid(item.id, { field: 'schema', code: 'invalid' });
    else old ??= new OldChanges(writer.finish());
    return merge(old ?? writer, item);
  });
  finishOld();
  return merger.result(results, writer);
}

/** Records by table, in the form that replies and snapshots hold them. */
export function listWritten(records: Iterable<Written>): { [T in Table]?: Stored<T>[] } {
  const lists: { [T in Table]?: Stored[] } = {};
  for (const { table, record } of records) (lists[table] ??= []).push(record);
  return lists as ReturnType<typeof listWritten>;
}

export const factsOf = (records: Iterable<Written>): Facts => applyRecords(NO_FACTS, listWritten(records));
