import { withoutErasedParts } from '@/core/merge/erasing';
import { applyRecords } from '@/core/merge/facts';
import { NO_FACTS, TABLES, type Stored } from '@/core/model/records';
import { overwrittenFields } from '@/core/sync/exchange';
import { missingChanges } from '@/core/sync/missing-changes';
import { ApiError, START, type Cursor, type Delta, type PendingChange, type PushReply } from '@/core/sync/protocol';
import { toPending } from '@/core/sync/wire';
import type { ProjectStore } from '../project-store';
import { isOld } from '../storage/actions';
import type { Position } from '../storage/coverage';
import { applyWithoutEchoes } from './echoes';
import { LostWork } from './lost-work';
import type { Notices } from './notices';
import { Outbox, type Answers, type Outgoing } from './outbox';

/** The server's calls about one project, with the session's token. */
export interface ProjectApi {
  pull(since: Cursor): Promise<Delta>;
  push(since: Cursor, changes: readonly PendingChange[]): Promise<PushReply>;
}

const NO_ANSWERS: Answers = { taken: [], refused: [] };
const NOTHING = { stored: {}, overwrites: [] };

/** A server that no longer has a project was restored from a backup that is older than it. */
function asRewound(error: unknown, since: Cursor): PushReply {
  if (!(error instanceof ApiError && error.code === 'notFound' && since.version > 0)) throw error;
  return { ...START, ...NOTHING, rewound: true, results: [] };
}

/** One delta for several that follow each other. */
function joinDeltas(deltas: readonly Delta[]): Delta {
  const lists = TABLES.map((table) => [table, deltas.flatMap(({ stored }): readonly Stored[] => stored[table] ?? [])]);
  const stored = Object.fromEntries(lists.filter(([, records]) => records!.length));
  return { ...deltas.at(-1)!, stored, overwrites: deltas.flatMap(({ overwrites }) => overwrites) };
}

function toWire({ action, change }: Outgoing, { restores }: Position): PendingChange {
  const seen = action.seen?.restores === restores ? action.seen.version : 0;
  return {
    ...toPending(change, action.queuedAt),
    ...(isOld(action) && { schema: action.schema }),
    ...(overwrittenFields(change.fields).length > 0 && { seen }),
  };
}

/** Keeps one project and the server in step, one request at a time. A call that rejects has lost nothing. */
export class ProjectSync {
  private readonly outbox = new Outbox();
  /** The replies to an action that spans several batches. They are stored as one, so that a large upload is written once. */
  private held?: { since: Position; deltas: Delta[] };
  /** The last action of the queue when its stamps were last looked at. */
  private lastRevised?: string;

  constructor(
    private readonly project: ProjectStore,
    private readonly api: ProjectApi,
    private readonly notices: Notices,
    private readonly newId: () => string,
  ) {}

  reviseStamps(): Promise<void> {
    this.lastRevised = this.project.journal.queue.at(-1)?.id;
    return this.project.reviseStamps();
  }

  async pull(): Promise<void> {
    const { position: since, isProvisional } = this.project.journal;
    const ask = (cursor: Cursor) => this.api.pull(cursor).catch((error) => asRewound(error, since));
    const delta = await ask(since);
    // A provisional snapshot is replaced whole. Its position only tells whether the server was restored.
    if (isProvisional && !delta.rewound) await this.take(await ask(START), { ...since, ...START });
    else await this.take(delta, since);
  }

  /** Sends the next batch of the queue, and takes the actions that are fully answered off it. */
  async push(): Promise<void> {
    const { project, outbox } = this;
    // An edit that was made while the clock was being checked has reached the queue only since.
    while (this.lastRevised !== project.journal.queue.at(-1)?.id) await this.reviseStamps();
    const { position: since, queue } = project.journal;
    // Another tab has stored newer records. The next reply starts from those.
    if (this.held?.since !== since) this.held = { since, deltas: [] };
    const { deltas } = this.held;
    const batch = outbox.next(queue);
    const reply = await this.send(batch, deltas.at(-1) ?? since);
    if (!reply) return outbox.shrink(batch);
    if (reply.rewound) return this.take(reply, since);
    deltas.push(reply);
    outbox.noteAnswers(batch, reply.results);
    const actions = outbox.finished(queue);
    if (actions.length === 0) return;

    await this.take(joinDeltas(deltas), since, outbox.answers);
    await project.settle(actions, outbox.someRefused(actions));
    outbox.forget(actions);
  }

  /** Undefined if several changes were refused as a whole. */
  private async send(batch: readonly Outgoing[], since: Cursor): Promise<PushReply | undefined> {
    const changes = batch.map((outgoing) => toWire(outgoing, this.project.journal.position));
    const reply = await this.api.push(since, changes).catch((error): PushReply | undefined => {
      const status = error instanceof ApiError ? error.status : 0;
      if (batch.length > 1 && [409, 413, 422].includes(status)) return undefined;
      if (status !== 409 && status !== 422) return asRewound(error, since);
      return { ...since, ...NOTHING, rewound: false, results: changes.map(({ id }) => ({ id, status })) };
    });
    if (!reply || reply.rewound) return reply;
    if (reply.results.length !== changes.length || changes.some(({ id }, n) => reply.results[n]!.id !== id)) {
      throw new Error('The reply does not answer the changes that were sent.');
    }
    // There is no record of the server's to keep instead, and dropping the changes would drop the whole project.
    if (reply.version === 0) throw new Error('The server refuses to create the project.');
    return reply;
  }

  /** All that follows from a reply is stored before the reply itself, after which nothing would tell of it. */
  private async take(delta: Delta, since: Position, answers = NO_ANSWERS): Promise<void> {
    const { project } = this;
    const { journal } = project;
    const { stored: records, version, mark, rewound } = delta;
    this.held = undefined;
    if (rewound) {
      this.outbox.startOver();
      const ours = withoutErasedParts(applyRecords(journal.base, records));
      await project.resend(missingChanges(ours, applyRecords(NO_FACTS, records)));
    }
    const { plan } = project;
    const lost = new LostWork({
      ...answers,
      delta,
      queue: project.actions,
      ownEdits: journal.ownEdits,
      notices: this.notices.about(project.id),
      plan,
      after: applyWithoutEchoes(plan.facts, records),
    });
    for (const finding of lost.findings(this.newId)) await this.notices.add(project.id, finding);
    await this.notices.prune(project.id, (notice, subject) => lost.isObsolete(notice, subject));
    const position = { version, mark, restores: since.restores + Number(rewound) };
    await project.receive({ records, since: rewound ? 0 : since.version, position, ownEdits: lost.ownEditsNow() });
  }
}
