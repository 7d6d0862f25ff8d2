import { copyProject, copyTasks } from '@/core/edits/copy';
import { planAfter } from '@/core/edits/preview';
import { isErased } from '@/core/merge/erasing';
import { actionIdOf, stampOf } from '@/core/merge/stamps';
import type { Change } from '@/core/model/changes';
import { isWholeRecord } from '@/core/model/defaults';
import { TABLES, type Facts, type Stored } from '@/core/model/records';
import type { Plan } from '@/core/plan/plan';
import type { Delta, Overwrite } from '@/core/sync/protocol';
import type { RecordKey } from '@/core/sync/wire';
import type { Action } from '../storage/actions';
import type { OwnEdits } from '../storage/snapshots';
import { changesOffered, distinct, isProjectCopy, pathOfKey, subjectOf, type Finding, type Notice } from './notices';
import type { Answers, Outgoing } from './outbox';

/** A reply of the server's, and what the device knew before it. */
export interface Exchange extends Answers {
  readonly delta: Delta;
  /** It still holds the changes that the reply answers. */
  readonly queue: readonly Action[];
  readonly ownEdits: OwnEdits;
  /** Those about this project that the user has yet to answer. */
  readonly notices: readonly Notice[];
  /** What the device shows before the reply, and with it. */
  readonly plan: Plan;
  readonly after: Facts;
}

/** In `OwnEdits`, and 0 once a task's notes are another device's. */
const notesKey = (taskId: string) => `notes/${taskId}`;
const taskKey = (recordId: string): RecordKey => ({ table: 'tasks', recordId });
const recordIn = (facts: Facts, { table, recordId }: RecordKey): Stored | undefined => facts[table].get(recordId);

const creates = ({ table, fields }: Change) => isWholeRecord(table, fields);

/** The task of a to-do, or the one that waits. */
function taskHolding(record: object | undefined): RecordKey[] {
  const { taskId, toId } = (record ?? {}) as { taskId?: string; toId?: string };
  const id = taskId ?? toId;
  return id ? [taskKey(id)] : [];
}

/**
 * Finds the work of this device that another has overruled without seeing it. Either this device syncs second, and
 * finds its changes hidden. Or it synced first: then the other's overwrite names a version from before this one's edit.
 */
export class LostWork {
  private readonly before: Facts;
  private readonly projectKey: RecordKey;
  private readonly queued: ReadonlySet<string>;
  private readonly earliestSeen = new Map<string, number>();

  constructor(private readonly exchange: Exchange) {
    this.before = exchange.plan.facts;
    this.projectKey = { table: 'project', recordId: exchange.plan.project.id };
    this.queued = new Set(exchange.queue.map(({ id }) => id));
    for (const { changeId, path, field, seen } of exchange.delta.overwrites) {
      const key = `${field} ${path}`;
      if (!this.isQueued(changeId)) this.earliestSeen.set(key, Math.min(seen, this.earliestSeen.get(key) ?? seen));
    }
  }

  /** What to tell the user. `newId` names the copies of what was erased. */
  findings(newId: () => string): Finding[] {
    const { refused, after } = this.exchange;
    const subjects = (keys: readonly RecordKey[]) => distinct(keys).map((key) => subjectOf(this.before, key));
    const remains = (key: RecordKey) => recordIn(this.before, key) && !this.isGone(key);
    const deleted = this.deletedWithWork();
    const erased = deleted.filter((key) => isErased(recordIn(after, key)) && !isErased(recordIn(this.before, key)));
    return [
      { kind: 'refused', subjects: subjects(refused.map(({ change }) => change).filter(remains)) },
      { kind: 'deleted', subjects: subjects(deleted.filter(remains)) },
      ...this.copyOf(erased, newId),
      ...this.replacedNotes(),
    ];
  }

  /** Whether a notice's offer can no longer be taken for one of its subjects. Its work is then in a copy. */
  isObsolete(notice: Notice, subject: RecordKey): boolean {
    if (notice.kind !== 'erased') return this.isGone(subject);
    return !isProjectCopy(notice) && this.isGone(this.projectKey);
  }

  /** What to add to the device's `OwnEdits`, if anything. */
  ownEditsNow(): OwnEdits | undefined {
    const { delta, taken, ownEdits } = this.exchange;
    const edits: Record<string, number> = {};
    // A restored server counts versions anew, and may get these edits only now.
    if (delta.rewound) for (const key in ownEdits) if (ownEdits[key]) edits[key] = Math.max(1, delta.version);
    for (const outgoing of taken) {
      for (const holder of this.editedBy(outgoing)) edits[pathOfKey(holder)] = delta.version;
      if (this.notesOf(outgoing) !== undefined) edits[notesKey(outgoing.change.recordId)] = delta.version;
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

  /** The records whose deletion hides a record: the project, itself, and the task that it belongs to. */
  private holdersOf({ table, recordId }: RecordKey): RecordKey[] {
    return [this.projectKey, { table, recordId }, ...taskHolding(recordIn(this.before, { table, recordId }))];
  }

  private isGone(key: RecordKey): boolean {
    return this.holdersOf(key).some((holder) => isErased(recordIn(this.exchange.after, holder)));
  }

  /** The holders of a change, if it is work of this device's user. */
  private editedBy({ action, change }: Outgoing): RecordKey[] {
    if (change.yields || change.fields.deleted || isErased(change.fields)) return [];
    // Whoever deletes a record has seen it created.
    const holders = creates(change) ? [this.projectKey, ...taskHolding(change.fields)] : this.holdersOf(change);
    return action.resent ? holders.filter((holder) => this.exchange.ownEdits[pathOfKey(holder)]) : holders;
  }

  /** The records that another device has deleted or erased, and that hold work which it had not seen. */
  private deletedWithWork(): RecordKey[] {
    const { delta, taken, queue, notices, after } = this.exchange;
    const isNewly = (field: 'deleted' | 'erased') => (key: RecordKey) => {
      const [was, is] = [recordIn(this.before, key), recordIn(after, key)];
      return field === 'deleted' ? was && !was.deleted && is!.deleted : was && !isErased(was) && isErased(is);
    };
    const deletedHere = (record?: Stored) => record?.deleted && this.isQueued(stampOf(record, 'deleted')[1]);
    const deletedElsewhere = (key: RecordKey) =>
      recordIn(after, key)?.deleted && !deletedHere(recordIn(this.before, key)) && !deletedHere(recordIn(after, key));

    const tombstones = TABLES.flatMap((table) =>
      (delta.stored[table] ?? []).flatMap(({ id, deleted }: Stored) => (deleted ? [{ table, recordId: id }] : [])),
    );
    // Edits that are still to be sent count at once, while the device has what it takes to copy them.
    const edits = tombstones.some(isNewly('erased'))
      ? queue.flatMap((action) => action.changes.map((change) => ({ action, change })))
      : taken;
    const offered = notices.flatMap(({ kind, subjects }) => (kind === 'refused' ? [] : subjects));
    return distinct([
      ...edits.flatMap((outgoing) => this.editedBy(outgoing).filter(deletedElsewhere)),
      ...tombstones.filter(isNewly('deleted')).filter((key) => this.wasUnseen(key, 'deleted')),
      ...offered.flatMap((key) => this.holdersOf(key)).filter(isNewly('erased')),
    ]);
  }

  private copyOf(erased: readonly RecordKey[], newId: () => string): Finding[] {
    if (erased.length === 0) return [];
    // Some offers hold text that the plan does not have.
    const plan = this.exchange.notices
      .filter((notice) => notice.kind !== 'deleted' && this.isObsolete(notice, notice.subjects[0]!))
      .reduce((so, notice) => planAfter(so, changesOffered(so, notice)), this.exchange.plan);
    const isProject = erased.some(({ table }) => table === 'project');
    const projectId = isProject ? newId() : plan.project.id;
    const ids = erased.map(({ recordId }) => recordId);
    const changes = isProject ? copyProject(plan, projectId) : copyTasks(plan, ids, { newId });
    const subjects = (isProject ? [this.projectKey] : erased).map((key) => subjectOf(this.before, key));
    return [{ kind: 'erased', subjects, copy: { projectId, changes } }];
  }

  /** The notes that a change of the user's puts in the place of others. */
  private notesOf({ action, change }: Outgoing): string | undefined {
    if (change.table !== 'tasks' || creates(change)) return undefined;
    return action.resent && !this.exchange.ownEdits[notesKey(change.recordId)] ? undefined : change.fields.notes;
  }

  private tasksWithNewNotes(): string[] {
    const { delta, after } = this.exchange;
    const writerIn = (facts: Facts, id: string) => stampOf(facts.tasks.get(id)!, 'notes')[1];
    return (delta.stored.tasks ?? [])
      .map(({ id }) => id)
      .filter((id) => this.before.tasks.has(id) && writerIn(this.before, id) !== writerIn(after, id));
  }

  private replacedNotes(): Finding[] {
    const { taken, after } = this.exchange;
    const texts = new Map<string, string>();
    for (const outgoing of taken) {
      const text = this.notesOf(outgoing);
      const task = after.tasks.get(outgoing.change.recordId);
      if (text !== undefined && task && !this.isQueued(stampOf(task, 'notes')[1])) texts.set(task.id, text);
    }
    for (const id of this.tasksWithNewNotes()) {
      const task = this.before.tasks.get(id)!;
      const [, writer] = stampOf(task, 'notes');
      // Notes that are still to be sent have lost already.
      const isPending = writer !== task.stamps.created[1] && this.isQueued(writer);
      if (isPending || this.wasUnseen(taskKey(id), 'notes')) texts.set(id, task.notes);
    }
    return [...texts]
      .filter(([id, text]) => !this.isGone(taskKey(id)) && !after.tasks.get(id)!.notes.includes(text))
      .map(([id, text]) => ({ kind: 'notes', text, subjects: [subjectOf(after, taskKey(id))] }));
  }
}
