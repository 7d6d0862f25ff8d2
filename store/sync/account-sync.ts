import { createStore } from 'zustand/vanilla';
import { ApiError, START, type Backend, type Head } from '@/core/sync/protocol';
import type { ProjectStore } from '../project-store';
import type { Workspace } from '../workspace';
import { Notices } from './notices';
import { ProjectSync, type ProjectLine } from './project-sync';

export interface SyncState {
  /** The server is unreachable, failing or slow. */
  offline: boolean;
  /** The projects with edits in their queue. */
  waiting: readonly string[];
  /** The projects whose last exchange failed. */
  failing: readonly string[];
  /** The server has been asked for the account's projects since the launch, with whatever result. */
  asked: boolean;
}

export type SyncStatus = 'synced' | 'syncing' | 'offline';

/** Of one project or, without an id, of the whole account. */
export function statusOf({ offline, waiting, failing, asked }: SyncState, projectId?: string): SyncStatus {
  const among = (ids: readonly string[]) => (projectId ? ids.includes(projectId) : ids.length > 0);
  if (offline || among(failing)) return 'offline';
  return among(waiting) || !asked ? 'syncing' : 'synced';
}

/** A call that takes longer than this reads as offline, while it goes on. */
const SLOW_MS = 3000;

const isUnauthorized = (error: unknown): boolean => error instanceof ApiError && error.status === 401;

/** Exchanges all of an account's projects with the server, a round at a time. `SyncLoop` decides when. */
export class AccountSync {
  readonly state = createStore<SyncState>(() => ({ offline: false, waiting: [], failing: [], asked: false }));
  readonly notices: Notices;
  private readonly projects = new WeakMap<ProjectStore, ProjectSync>();
  private closed = false;

  constructor(
    readonly workspace: Workspace,
    private readonly backend: Backend,
    private readonly token: string,
  ) {
    this.notices = new Notices(workspace.device.storage, `${workspace.accountId}/notices/`);
  }

  /** Reads what the device has of the account. */
  async load(): Promise<void> {
    // Notices that cannot be read now stay stored for the next launch.
    await this.notices.load().catch(() => {});
    await this.workspace.load((projectId) => this.notices.concern(projectId));
  }

  /**
   * Pushes every queue, then pulls what has changed, and says whether all of it worked. One project's failure does not
   * hold up the others. Only a 401 rejects. `pause` is awaited before each batch.
   */
  async round(pause?: () => Promise<void>): Promise<boolean> {
    const failing = new Set<string>();
    const attempt = async (id: string, job: () => Promise<void>) => {
      if (failing.has(id)) return;
      await job().catch((error) => {
        if (isUnauthorized(error)) throw error;
        failing.add(id);
        this.publish({ failing: [...new Set([...this.state.getState().failing, id])] });
      });
    };
    const pushAll = async () => {
      for (const project of this.workspace.projects) await attempt(project.id, () => this.drain(project, pause));
    };

    await pushAll();
    const heads = await this.list();
    if (heads) {
      for (const [id, pull] of this.pullsFor(heads.projects, heads.deleted)) await attempt(id, pull);
      // A pull may have found that the server lacks something.
      await pushAll();
    }
    this.publish({ offline: !heads, failing: [...failing], asked: true });
    return heads !== undefined && failing.size === 0;
  }

  /** Sets the state, with the queues as they now are, if anything differs. */
  publish(patch: Partial<SyncState> = {}): void {
    const waiting = this.workspace.projects
      .filter((project) => project.hasUnsaved || project.journal.queue.length > 0)
      .map((project) => project.id);
    const next = { ...this.state.getState(), waiting, ...patch };
    if (JSON.stringify(next) !== JSON.stringify(this.state.getState())) this.state.setState(next);
  }

  /** No request is sent from now on, and no reply is stored. */
  close(): void {
    this.closed = true;
  }

  private async drain(project: ProjectStore, pause?: () => Promise<void>): Promise<void> {
    while (project.journal.queue.length > 0) {
      await pause?.();
      await this.syncOf(project).push();
      this.publish({ offline: false, failing: this.state.getState().failing.filter((id) => id !== project.id) });
    }
  }

  private async list() {
    const askedAt = this.workspace.device.now();
    try {
      const listing = await this.call(() => this.backend.fetchProjects(this.token));
      await this.workspace.clock.correct(listing.serverTime, askedAt);
      return listing;
    } catch (error) {
      if (isUnauthorized(error)) throw error;
      return undefined;
    }
  }

  private pullsFor(live: readonly Head[], deleted: readonly Head[]): [id: string, pull: () => Promise<void>][] {
    const { projects } = this.workspace.state.getState();
    const marks = new Map([...live, ...deleted].map(({ id, mark }) => [id, mark]));
    const stale = [...projects.values()].filter(({ id, journal }) => journal.position.mark !== (marks.get(id) ?? ''));
    // An offer to keep a deleted project outlives signing out, and the device's copy does not. A damaged copy
    // can only be removed once it is mended.
    const wanted = [...live, ...deleted.filter(({ id }) => this.notices.concern(id) || this.workspace.damaged.has(id))];
    const unknown = wanted.filter(({ id }) => this.workspace.needsCopyOf(id));
    return [
      ...stale.map((project): [string, () => Promise<void>] => [project.id, () => this.syncOf(project).pull()]),
      ...unknown.map(({ id }): [string, () => Promise<void>] => [id, () => this.fetchNew(id)]),
    ];
  }

  private async fetchNew(id: string): Promise<void> {
    const { stored, version, mark } = await this.lineFor(id).pull(START);
    const coverage = { since: 0, position: { version, mark, era: 0 } };
    await this.workspace.receiveProject(id, { records: stored, coverage });
  }

  private syncOf(project: ProjectStore): ProjectSync {
    const sync = this.projects.get(project) ?? new ProjectSync(project, this.lineFor(project.id), this.notices);
    this.projects.set(project, sync);
    return sync;
  }

  private lineFor(id: string): ProjectLine {
    const { backend, token } = this;
    return {
      pull: (since) => this.call(() => backend.fetchProject(token, id, since)),
      push: (since, changes) => this.call(() => backend.pushChanges(token, id, since, changes)),
    };
  }

  private async call<Reply>(request: () => Promise<Reply>): Promise<Reply> {
    const slow = setTimeout(() => this.publish({ offline: true }), SLOW_MS);
    try {
      const reply = this.closed ? undefined : await request();
      if (this.closed) throw new Error('The account is closed.');
      return reply!;
    } finally {
      clearTimeout(slow);
    }
  }
}
