import { stampOf } from '@/core/merge/stamps';
import type { Change } from '@/core/model/changes';
import { TABLES, type Facts, type Stored } from '@/core/model/records';
import type { Delta, Overwrite } from '@/core/sync/protocol';
import { pathOf, type RecordKey } from '@/core/sync/wire';
import { actionIdOf, yields, type Action } from '../storage/actions';
import type { OwnEdits } from '../storage/snapshots';
import { distinct, subjectOf, type Finding } from './notices';
import type { Outgoing } from './outbox';

/** A reply of the server's, and what the device knew before it. */
export interface Exchange {
  readonly projectId: string;
  readonly delta: Delta;
  /** The changes that the reply acknowledges. They are still in the queue. */
  readonly taken: readonly Outgoing[];
  readonly queue: readonly Action[];
  readonly ownEdits: OwnEdits;
  /** What the device shows before the reply, and with it. */
  readonly before: Facts;
  readonly after: Facts;
}

const pathOfKey = ({ table, recordId }: RecordKey) => pathOf(table, recordId);
/** In `OwnEdits`, and 0 once a task's notes are another device's. */
const notesKey = (taskId: string) => `notes/${taskId}`;

/**
 * Finds the work of this device that another has overruled without seeing it. Either this device syncs second, and
 * finds its changes hidden. Or it synced first: then the other's overwrite names a version from before this one's edit.
 */
export class LostWork {
  private readonly queued: ReadonlySet<string>;
  private readonly earliestSeen = new Map<string, number>();

  constructor(private readonly exchange: Exchange) {
    this.queued = new Set(exchange.queue.map(({ id }) => id));
    for (const { changeId, path, field, seen } of exchange.delta.overwrites) {
      const key = `${field} ${path}`;
      if (!this.isQueued(changeId)) this.earliestSeen.set(key, Math.min(seen, this.earliestSeen.get(key) ?? seen));
    }
  }

  findings(): Finding[] {
    const deleted = this.deletedWithWork().map((key) => subjectOf(this.exchange.before, key));
    return [{ kind: 'deleted', subjects: deleted }, ...this.replacedNotes()];
  }

  /** What to add to the device's `OwnEdits`, if anything. */
  ownEditsNow(): OwnEdits | undefined {
    const { delta, taken, ownEdits, after } = this.exchange;
    const edits: Record<string, number> = {};
    // A restored server counts versions anew, and may get these edits only now.
    if (delta.rewound) for (const key in ownEdits) if (ownEdits[key]) edits[key] = Math.max(1, delta.version);
    for (const outgoing of taken) {
      const { id, table, recordId } = outgoing.change;
      // Whoever deletes a record has seen it created.
      const creates = after[table].get(recordId)?.stamps.created[1] === id;
      for (const holder of this.holdersOf(outgoing)) {
        if (!creates || holder.table !== table) edits[pathOfKey(holder)] = delta.version;
      }
      if (!creates && this.notesOf(outgoing) !== undefined) edits[notesKey(recordId)] = delta.version;
    }
    for (const id of this.tasksWithNewNotes()) {
      if (ownEdits[notesKey(id)] || edits[notesKey(id)]) edits[notesKey(id)] = 0;
    }
    return Object.keys(edits).length ? edits : undefined;
  }

  private isQueued(changeId: string): boolean {
    return this.queued.has(actionIdOf(changeId));
  }

  private wasUnseen(key: RecordKey, field: Overwrite['field']): boolean {
    const { ownEdits, delta } = this.exchange;
    const edited = ownEdits[field === 'notes' ? notesKey(key.recordId) : pathOfKey(key)];
    if (!edited) return false;
    // A restore may have lost what the other device had seen.
    return delta.rewound || (this.earliestSeen.get(`${field} ${pathOfKey(key)}`) ?? Infinity) < edited;
  }

  /** The records whose deletion hides a change of the user's: the project, its own record, and the task that it is of. */
  private holdersOf({ action, change }: Outgoing): RecordKey[] {
    if (yields(change) || change.fields.deleted) return [];
    const { projectId, before, ownEdits } = this.exchange;
    const { table, recordId } = change;
    const holders: RecordKey[] = [
      { table: 'project', recordId: projectId },
      { table, recordId },
    ];
    const taskId = taskOf(before, change);
    if (taskId) holders.push({ table: 'tasks', recordId: taskId });
    return action.resent ? holders.filter((holder) => ownEdits[pathOfKey(holder)]) : holders;
  }

  private deletedWithWork(): RecordKey[] {
    const { delta, taken, queue, before, after } = this.exchange;
    const recordIn = (facts: Facts, { table, recordId }: RecordKey): Stored | undefined => facts[table].get(recordId);
    const deletedHere = (record?: Stored) => record?.deleted && this.isQueued(stampOf(record, 'deleted')[1]);
    const deletedElsewhere = (key: RecordKey) =>
      recordIn(after, key)?.deleted && !deletedHere(recordIn(before, key)) && !deletedHere(recordIn(after, key));
    const newlyDeleted = TABLES.flatMap((table) =>
      (delta.stored[table] ?? []).flatMap(({ id, deleted }: Stored) => (deleted ? [{ table, recordId: id }] : [])),
    ).filter((key) => recordIn(before, key)?.deleted === false);
    const edits = newlyDeleted.length
      ? queue.flatMap((action) => action.changes.map((change) => ({ action, change })))
      : taken;
    return distinct([
      ...edits.flatMap((outgoing) => this.holdersOf(outgoing)),
      ...newlyDeleted.filter((key) => this.wasUnseen(key, 'deleted')),
    ]).filter(deletedElsewhere);
  }

  /** The notes that a change of the user's holds. */
  private notesOf({ action, change }: Outgoing): string | undefined {
    if (change.table !== 'tasks') return undefined;
    return action.resent && !this.exchange.ownEdits[notesKey(change.recordId)] ? undefined : change.fields.notes;
  }

  private tasksWithNewNotes(): string[] {
    const { delta, before, after } = this.exchange;
    const writerIn = (facts: Facts, id: string) => stampOf(facts.tasks.get(id)!, 'notes')[1];
    return (delta.stored.tasks ?? [])
      .map(({ id }) => id)
      .filter((id) => before.tasks.has(id) && writerIn(before, id) !== writerIn(after, id));
  }

  private replacedNotes(): Finding[] {
    const { taken, before, after } = this.exchange;
    const texts = new Map<string, string>();
    for (const outgoing of taken) {
      const text = this.notesOf(outgoing);
      const task = after.tasks.get(outgoing.change.recordId);
      if (text === undefined || !task || task.stamps.created[1] === outgoing.change.id) continue;
      if (!this.isQueued(stampOf(task, 'notes')[1])) texts.set(task.id, text);
    }
    for (const id of this.tasksWithNewNotes()) {
      if (this.wasUnseen({ table: 'tasks', recordId: id }, 'notes')) texts.set(id, before.tasks.get(id)!.notes);
    }
    return [...texts]
      .filter(([id, text]) => !after.tasks.get(id)!.notes.includes(text))
      .map(([recordId, text]) => ({ kind: 'notes', text, subjects: [subjectOf(after, { table: 'tasks', recordId })] }));
  }
}

function taskOf(facts: Facts, { table, recordId }: Change): string | undefined {
  return table === 'todos' ? facts.todos.get(recordId)?.taskId : undefined;
}
