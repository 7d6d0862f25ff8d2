import { applyRecords } from '@/core/merge/facts';
import { NO_FACTS } from '@/core/model/records';
import { missingChanges } from '@/core/sync/missing-changes';
import { ApiError, START, type Cursor, type Delta, type PendingChange, type PushReply } from '@/core/sync/protocol';
import { toPending, type RecordKey } from '@/core/sync/wire';
import type { ProjectStore } from '../project-store';
import type { Position } from '../storage/coverage';
import { deletedElsewhere, distinct, subjectOf, type Notice, type Notices } from './notices';
import { Outbox, type Outgoing } from './outbox';

/** The calls about one project, with the session's token. */
export interface ProjectLine {
  pull(since: Cursor): Promise<Delta>;
  push(since: Cursor, changes: readonly PendingChange[]): Promise<PushReply>;
}

/** A server that no longer has a project was restored from a backup that is older than it. */
function asRewound(error: unknown, since: Cursor): PushReply {
  if (!(error instanceof ApiError && error.code === 'notFound' && since.version > 0)) throw error;
  return { ...START, stored: {}, rewound: true, results: [] };
}

/** Keeps one project and the server in step, one request at a time. A call that rejects has lost nothing. */
export class ProjectSync {
  private readonly outbox = new Outbox();

  constructor(
    private readonly project: ProjectStore,
    private readonly line: ProjectLine,
    private readonly notices: Notices,
  ) {}

  async pull(): Promise<void> {
    const since = this.project.journal.position;
    await this.take(await this.line.pull(since).catch((error) => asRewound(error, since)), since);
  }

  /** Sends the next batch of the queue, and takes the actions that are fully answered off it. */
  async push(): Promise<void> {
    const { journal } = this.project;
    const batch = this.outbox.next(journal.queue);
    if (batch.length) await this.send(batch);
    const { actions, someRefused } = this.outbox.finished(journal.queue);
    await this.project.settle(actions, someRefused);
    this.outbox.forget(actions);
  }

  private async send(batch: readonly Outgoing[]): Promise<void> {
    const { journal } = this.project;
    const { position: since, queue } = journal;
    const reply = await this.ask(batch, since);
    if (!reply) return this.outbox.shrink(batch);
    if (reply.rewound) return this.take(reply, since);
    if (reply.results.length !== batch.length || batch.some(({ change }, n) => reply.results[n]!.id !== change.id)) {
      throw new Error('The reply does not answer the changes that were sent.');
    }
    // There is no record of the server's to keep instead, and dropping the changes would drop the whole project.
    if (reply.version === 0) throw new Error('The server refuses to create the project.');
    await this.take(reply, since);

    const refused = batch.filter((_, n) => reply.results[n]!.status !== 200);
    const taken = batch.filter((_, n) => reply.results[n]!.status === 200);
    await this.notify('refused', batch, distinct(refused.map(({ change }) => change)));
    await this.notify('deleted', batch, deletedElsewhere(journal.base, this.project.id, taken, queue));
    this.outbox.noteAnswers(batch, refused);
  }

  /** Undefined if several changes were refused as a whole. */
  private async ask(batch: readonly Outgoing[], since: Position): Promise<PushReply | undefined> {
    const changes = batch.map(({ action, change }) => toPending(change, action.queuedAt));
    try {
      return await this.line.push(since, changes);
    } catch (error) {
      const status = error instanceof ApiError ? error.status : 0;
      if (batch.length > 1 && [409, 413, 422].includes(status)) return undefined;
      if (status !== 409 && status !== 422) return asRewound(error, since);
      return { ...since, stored: {}, rewound: false, results: [{ id: changes[0]!.id, status }] };
    }
  }

  private async take({ stored, version, mark, rewound }: Delta, since: Position): Promise<void> {
    const { project } = this;
    // Queued before the new position is stored, after which nothing would tell that the server lacks them.
    if (rewound) await project.resend(missingChanges(project.journal.base, applyRecords(NO_FACTS, stored)));
    const position = { version, mark, era: since.era + Number(rewound) };
    await project.receive({ records: stored, coverage: { since: rewound ? 0 : since.version, position } });
  }

  private async notify(kind: Notice['kind'], batch: readonly Outgoing[], keys: readonly RecordKey[]): Promise<void> {
    if (keys.length === 0) return;
    const subjects = keys.map((key) => subjectOf(this.project.plan.facts, key));
    const id = `${batch[0]!.action.id}-${batch[0]!.action.changes.indexOf(batch[0]!.change)}-${batch.length}-${kind}`;
    await this.notices.add({ id, projectId: this.project.id, kind, subjects });
  }
}
