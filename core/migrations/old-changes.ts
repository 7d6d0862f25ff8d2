import { writeTombstone } from '../edits/delete-tasks';
import { PlanEdit } from '../edits/plan-edit';
import { FactsWriter } from '../merge/facts';
import { stampOf } from '../merge/stamps';
import type { StampedChange } from '../model/changes';
import type { Facts } from '../model/records';
import { derivePlan } from '../plan/derive';
import { placementAt } from '../plan/gap';
import { findTask, type Plan, type Task } from '../plan/plan';
import { snapStart, storableStart } from '../time/schedule';
import type { Wall } from '../time/wall';

/**
 * Applies changes that were queued in schema 1, where a task moved only if a change named its start. So they give the
 * dates that they gave before, and every other task is held where it stands.
 */
export class OldChanges {
  private readonly writer: FactsWriter;
  private readonly before: Plan | undefined;
  private readonly moved = new Set<string>();
  private lastId = '';

  constructor(facts: Facts) {
    this.writer = new FactsWriter(facts);
    this.before = facts.project.size ? derivePlan(facts) : undefined;
  }

  get: FactsWriter['get'] = (table, id) => this.writer.get(table, id);

  apply(change: StampedChange): void {
    this.lastId = change.id;
    const record = change.table === 'tasks' ? this.writer.get('tasks', change.recordId) : undefined;
    if (change.table !== 'tasks' || !record || !('start' in change.fields || 'parentId' in change.fields)) {
      return this.writer.apply(change);
    }
    // A start and a parent were values of their own, and are now parts of one placement.
    const shown = this.moved.has(record.id) ? undefined : this.before && findTask(this.before, record.id);
    const { start = shown ? this.storedStart(shown) : record.start, parentId = record.parentId } = change.fields;
    const placement = placementAt(start, parentId, parentId === record.parentId ? record.follows : null);
    this.writer.apply({ ...change, fields: { ...change.fields, ...placement } });
    const hasWon = stampOf(this.writer.get('tasks', record.id)!, 'placement') !== stampOf(record, 'placement');
    if (hasWon) this.moved.add(record.id);
  }

  /** The writer that holds the changes, and what it takes to keep their dates. */
  finish(): FactsWriter {
    const { before, writer } = this;
    const facts = writer.finish();
    if (facts === writer.base || facts.project.size === 0) return writer;
    const merged = derivePlan(facts, before);
    const edit = new PlanEdit(before, facts);
    for (const task of merged.tasks) {
      const was = before && !this.moved.has(task.id) ? findTask(before, task.id) : undefined;
      const start = was ? this.storedStart(was) : task.record.start;
      const isHistory = was?.status === 'complete' && before!.calendar === merged.calendar;
      const shown =
        isHistory && was.durationMode === task.durationMode ? was.start : snapStart(merged.calendar, start, task);
      const actualStart = task.status === 'complete' ? storableStart(shown) : null;
      edit.update('tasks', task.id, { actualStart });
      if (actualStart === null) edit.wish(task.id, { start, held: true });
    }
    for (const record of writer.recordsWritten('tasks')) {
      const was = before && !this.moved.has(record.id) ? findTask(before, record.id) : undefined;
      if (!record.deleted || (!was && record.lastStart !== null)) continue;
      writeTombstone(edit, { id: record.id, start: was?.start ?? snapStart(merged.calendar, record.start, record) });
    }
    edit.place();
    for (const change of edit.changes) writer.amend(change, this.lastId);
    return writer;
  }

  /** The start that schema 1 would hold: one on a day off stays there, and comes back if the day is worked again. */
  private storedStart({ record, start }: Task): Wall {
    return snapStart(this.before!.calendar, record.start, record) === start ? record.start : start;
  }
}

export function applyOldChanges(facts: Facts, changes: readonly StampedChange[]): Facts {
  if (changes.length === 0) return facts;
  const old = new OldChanges(facts);
  for (const change of changes) old.apply(change);
  return old.finish().finish();
}
