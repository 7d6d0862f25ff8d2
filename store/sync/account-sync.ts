import { createStore } from 'zustand/vanilla';
import { ApiError, START, type Backend, type Cursor, type Head } from '@/core/sync/protocol';
import type { ProjectStore } from '../project-store';
import type { Workspace } from '../workspace';
import { Notices } from './notices';
import { ProjectSync, type ProjectApi } from './project-sync';
import { failureOf, type Failure, type SyncState } from './sync-state';

/** A call that takes longer than this reads as offline, while it goes on. */
const SLOW_MS = 3000;
const DOWNLOADS_AT_ONCE = 4;

const isUnauthorized = (error: unknown): boolean => error instanceof ApiError && error.status === 401;

/** Runs one project's part of a round. Its failure is noted, and gives undefined. */
type Attempt = <Result>(projectId: string, job: () => Promise<Result>) => Promise<Result | undefined>;

/** Exchanges all of an account's projects with the server, a round at a time. `SyncLoop` decides when. */
export class AccountSync {
  readonly state = createStore<SyncState>(() => ({
    slow: false,
    failures: [],
    waiting: [],
    asked: false,
    downloaded: false,
  }));
  /** The account's projects on the server, as last listed since the launch. */
  readonly listing = createStore<{ cursor: Cursor; heads: ReadonlyMap<string, Head> }>(() => ({
    cursor: START,
    heads: new Map(),
  }));
  readonly notices: Notices;
  private readonly projects = new WeakMap<ProjectStore, ProjectSync>();
  private closed = false;

  constructor(
    readonly workspace: Workspace,
    private readonly backend: Backend,
    private readonly token: string,
  ) {
    this.notices = new Notices(workspace.device, `${workspace.accountId}/notices/`);
  }

  /** Reads what the device has of the account. */
  async load(): Promise<void> {
    // Notices that cannot be read now stay stored for the next launch.
    await this.notices.load().catch(this.workspace.device.logError);
    await this.workspace.load((projectId) => this.notices.about(projectId).length > 0);
    this.publish();
  }

  /**
   * Lists the projects, which also checks the server's schema and the device's clock. Then it pushes every queue and
   * pulls what has changed, and says whether all of it worked. One project's failure does not hold up the others. Only
   * a 401 rejects. `pause` is awaited before each batch.
   */
  async round(pause?: () => Promise<void>): Promise<boolean> {
    const failures: Failure[] = [];
    const fail = (error: unknown, projectId?: string): undefined => {
      const failure = failureOf(error, projectId);
      failures.push(failure);
      this.report(failure, error);
      if (isUnauthorized(error)) throw error;
    };
    const attempt: Attempt = async (id, job) =>
      failures.some(({ projectId }) => projectId === id) ? undefined : job().catch((error) => fail(error, id));

    await this.list()
      .then(() => this.exchangeAll(attempt, pause))
      .catch(fail);
    this.publish({ failures, asked: true });
    return failures.length === 0;
  }

  /** A project of the account's. One that has left the device, as deleted ones do, is fetched first. */
  async open(id: string): Promise<ProjectStore> {
    const here = this.workspace.state.getState().projects.get(id);
    if (here) return here;
    const project = await this.download(id);
    await this.workspace.adopt([project]);
    return this.workspace.state.getState().projects.get(id)!;
  }

  /** Sets the state, with the queues as they now are, if anything differs. */
  publish(patch: Partial<SyncState> = {}): void {
    const { projects, hasDownloaded } = this.workspace;
    const waiting = projects.filter((project) => project.hasUnsent).map((project) => project.id);
    const next = { ...this.state.getState(), waiting, downloaded: hasDownloaded, ...patch };
    if (JSON.stringify(next) !== JSON.stringify(this.state.getState())) this.state.setState(next);
  }

  /** No request is sent from now on, and no reply is stored. */
  close(): void {
    this.closed = true;
  }

  private async list(): Promise<void> {
    const { cursor, heads: known } = this.listing.getState();
    const askedAt = this.workspace.device.now();
    const { version, mark, heads, rewound, serverTime } = await this.call(() =>
      this.backend.fetchProjects(this.token, cursor),
    );
    await this.workspace.clock.correct(serverTime, askedAt);
    this.clearFailure(undefined);
    if (mark === cursor.mark) return;
    const all = [...(rewound ? [] : known.values()), ...heads];
    this.listing.setState({ cursor: { version, mark }, heads: new Map(all.map((head) => [head.id, head])) });
  }

  private async exchangeAll(attempt: Attempt, pause?: () => Promise<void>): Promise<void> {
    const { workspace } = this;
    const { heads } = this.listing.getState();
    const pushAll = async () => {
      for (const project of workspace.projects) {
        if (project.journal.queue.length) await attempt(project.id, () => this.drain(project, pause));
      }
    };
    // A push brings the server's news with it.
    const stale = workspace.projects.filter(
      ({ id, journal: { queue, position, isProvisional } }) =>
        queue.length === 0 && (isProvisional || position.mark !== (heads.get(id)?.mark ?? '')),
    );
    await pushAll();
    for (const project of stale) await attempt(project.id, () => this.syncOf(project).pull());
    await this.downloadAll(
      [...heads.values()].filter((head) => this.wants(head)),
      attempt,
    );
    // A pull may have found that the server lacks something.
    await pushAll();
  }

  private async drain(project: ProjectStore, pause?: () => Promise<void>): Promise<void> {
    const sync = this.syncOf(project);
    await sync.reviseStamps();
    if (project.journal.isProvisional) await sync.pull();
    for (await pause?.(); project.journal.queue.length > 0; await pause?.()) {
      await sync.push();
      this.clearFailure(project.id);
    }
  }

  private wants({ id, deleted }: Head): boolean {
    const { workspace } = this;
    if (!workspace.needsCopyOf(id)) return false;
    if (!deleted) return true;
    // A damaged copy can only be removed once it is repaired. An erasure that a restore has undone is sent again.
    return workspace.hasDamagedCopyOf(id) || (!deleted.erased && workspace.deletions.wasErased(id));
  }

  /** The projects are shown in groups that double in size, since each showing draws the whole list. */
  private async downloadAll(heads: readonly Head[], attempt: Attempt): Promise<void> {
    let arrived: ProjectStore[] = [];
    let shown = 0;
    for (let start = 0; start < heads.length; start += DOWNLOADS_AT_ONCE) {
      const group = heads.slice(start, start + DOWNLOADS_AT_ONCE);
      const projects = await Promise.all(group.map(({ id }) => attempt(id, () => this.download(id))));
      arrived.push(...projects.filter((project) => project !== undefined));
      if (arrived.length < shown && start + DOWNLOADS_AT_ONCE < heads.length) continue;
      await this.workspace.adopt(arrived);
      shown += arrived.length;
      arrived = [];
    }
    if (shown === heads.length && !this.closed) await this.workspace.noteDownloaded();
  }

  private async download(id: string): Promise<ProjectStore> {
    const { stored, version, mark } = await this.apiFor(id).pull(START);
    return this.workspace.storeCopy(id, { records: stored, since: 0, position: { version, mark, restores: 0 } });
  }

  /** Shows a failure at once. An error that is not the network's is logged, once for as long as it lasts. */
  private report(failure: Failure, error: unknown): void {
    if (this.closed) return;
    const { failures } = this.state.getState();
    const isKnown = failures.some(({ message }) => message === failure.message);
    if (failure.trouble === 'error' && !isKnown) this.workspace.device.logError(error);
    this.publish({ failures: [...failures.filter(({ projectId }) => projectId !== failure.projectId), failure] });
  }

  private clearFailure(projectId: string | undefined): void {
    this.publish({ failures: this.state.getState().failures.filter((failure) => failure.projectId !== projectId) });
  }

  private syncOf(project: ProjectStore): ProjectSync {
    const sync =
      this.projects.get(project) ??
      new ProjectSync(project, this.apiFor(project.id), this.notices, this.workspace.device.newId);
    this.projects.set(project, sync);
    return sync;
  }

  private apiFor(id: string): ProjectApi {
    const { backend, token } = this;
    return {
      pull: (since) => this.call(() => backend.fetchProject(token, id, since)),
      push: (since, changes) => this.call(() => backend.pushChanges(token, id, since, changes)),
    };
  }

  private async call<Reply>(request: () => Promise<Reply>): Promise<Reply> {
    const slow = setTimeout(() => this.publish({ slow: true }), SLOW_MS);
    try {
      const reply = this.closed ? undefined : await request();
      if (this.closed) throw new Error('The account is closed.');
      return reply!;
    } finally {
      clearTimeout(slow);
      if (this.state.getState().slow) this.publish({ slow: false });
    }
  }
}
