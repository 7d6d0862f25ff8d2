import { createStore } from 'zustand/vanilla';
import type { EditContext } from '@/core/edits/draft';
import type { Change } from '@/core/model/changes';
import type { KeyValueStore } from '@/platform/storage.types';
import type { openTabChannel, TabChannel } from '@/platform/tabs';
import { Deletions } from './storage/deletions';
import { writeDocument } from './storage/documents';
import { DamagedSnapshotError, type Arrival } from './storage/journal';
import { ServerClock } from './sync/clock';
import { ProjectStore, type ProjectEnvironment } from './project-store';

/** What the store needs of the device that it runs on. */
export interface Device extends EditContext {
  storage: KeyValueStore;
  openTabChannel: typeof openTabChannel;
  logError(error: unknown): void;
}

export interface WorkspaceState {
  status: 'loading' | 'ready' | 'failed';
  /** Deleted ones too, until the next launch, so that deleting can be undone. */
  projects: ReadonlyMap<string, ProjectStore>;
  /** The ids of stored projects that could not be read. Their data is left untouched. */
  unreadable: readonly string[];
}

/** One account's projects on one device. */
export class Workspace {
  readonly state = createStore<WorkspaceState>(() => ({ status: 'loading', projects: new Map(), unreadable: [] }));
  readonly clock: ServerClock;
  readonly deletions: Deletions;
  /** Called as the user edits any project. */
  onEdited = (): void => {};
  /** The device has had all of the account's projects since signing in. Until then, an empty list says nothing. */
  hasDownloaded = false;
  private readonly prefix: string;
  private readonly downloadedKey: string;
  private readonly tabs: TabChannel;
  private readonly environment: ProjectEnvironment;
  /** The projects that had keys in the storage, whether or not those made a project. */
  private readonly storedIds = new Set<string>();
  /** The unreadable projects that the server's copy would repair. */
  private readonly idsWithDamagedSnapshot = new Set<string>();
  /** The copies that are stored, but not shown yet. */
  private readonly unadopted = new Set<ProjectStore>();
  private closed = false;

  constructor(
    readonly accountId: string,
    readonly device: Device,
  ) {
    this.prefix = `${accountId}/projects/`;
    this.downloadedKey = `${accountId}/downloaded`;
    this.deletions = new Deletions(device.storage, `${accountId}/deletions/`);
    this.tabs = device.openTabChannel(accountId, async (id) => {
      const project = await this.readProject(id);
      if (project) await this.adopt([project]);
    });
    this.clock = new ServerClock(device, `${accountId}/clock`);
    this.environment = {
      ...device,
      clock: this.clock,
      now: () => this.clock.now(),
      onWritten: (id) => this.closed || this.tabs.announce(id),
      onEdited: () => this.onEdited(),
    };
  }

  /**
   * Reads every project. Call it again to retry after a failure. A deleted project that the server has in full is
   * removed from the device, unless it `isNeeded`.
   */
  async load(isNeeded: (projectId: string) => boolean = () => true): Promise<void> {
    try {
      const [keys] = await Promise.all([this.device.storage.keys(`${this.accountId}/`), this.clock.load()]);
      this.hasDownloaded = keys.includes(this.downloadedKey);
      this.deletions.load(keys);
      const keysById = new Map<string, string[]>();
      for (const key of keys.filter((one) => one.startsWith(this.prefix))) {
        const id = key.slice(this.prefix.length).split('/')[0]!;
        (keysById.get(id) ?? keysById.set(id, []).get(id)!).push(key);
      }
      const loaded = await Promise.all([...keysById].map(([id, its]) => this.readProject(id, its)));
      await this.adopt(loaded.filter((project) => project !== undefined));
      await this.discardDeleted(isNeeded);
      this.state.setState({ status: 'ready' });
    } catch (error) {
      this.device.logError(error);
      this.state.setState({ status: 'failed' });
    }
  }

  /** The changes must create the project. Rejects, and creates nothing, if they cannot be stored. */
  async createProject(id: string, changes: readonly Change[]): Promise<ProjectStore> {
    await this.adopt([await ProjectStore.create(id, this.prefixOf(id), this.environment, changes)]);
    return this.state.getState().projects.get(id)!;
  }

  /** Whether the device lacks a project, or has it damaged. One that it cannot read for another cause is left alone. */
  needsCopyOf(id: string): boolean {
    const { projects, unreadable } = this.state.getState();
    return !projects.has(id) && (!unreadable.includes(id) || this.hasDamagedCopyOf(id));
  }

  hasDamagedCopyOf(id: string): boolean {
    return this.idsWithDamagedSnapshot.has(id);
  }

  /** Stores the server's copy of a project that the device needs. It is not shown until it is adopted. */
  async storeCopy(id: string, arrived: Arrival): Promise<ProjectStore> {
    // If this copy does not repair the damage, another would not either.
    this.idsWithDamagedSnapshot.delete(id);
    const prefix = this.prefixOf(id);
    const keys = this.storedIds.has(id) ? await this.device.storage.keys(prefix) : [];
    this.storedIds.add(id);
    const project = await ProjectStore.load(id, prefix, this.environment, keys, arrived);
    if (!project) throw new Error(`The server's copy of ${id} has no project in it.`);
    this.unadopted.add(project);
    // Signing out may have passed it by.
    if (this.closed) await this.discard(project);
    await project.resend(await this.deletions.missingFrom(project.plan.project));
    this.noteUnreadable(id, false);
    this.environment.onWritten(id);
    return project;
  }

  /** Shows projects. Of two loads of one project that raced, the first stays and catches up. */
  async adopt(loaded: readonly ProjectStore[]): Promise<void> {
    const { projects } = this.state.getState();
    for (const project of loaded) this.unadopted.delete(project);
    const added = loaded.filter(({ id }) => !projects.has(id));
    const all = [...projects.values(), ...added];
    if (added.length) this.state.setState({ projects: new Map(all.map((project) => [project.id, project])) });
    await Promise.all(loaded.map(({ id }) => projects.get(id)?.refresh()));
  }

  async noteDownloaded(): Promise<void> {
    if (this.hasDownloaded) return;
    this.hasDownloaded = true;
    await writeDocument(this.device.storage, this.downloadedKey, true);
  }

  /** How many of the user's actions the server does not have yet. */
  get unsent(): number {
    return this.projects.reduce((sum, project) => sum + project.journal.queue.length + Number(project.hasUnsaved), 0);
  }

  /** Whether `discardSent` may leave projects on the device: those with unsent edits, and any that were not read. */
  get leavesProjects(): boolean {
    const { status, unreadable } = this.state.getState();
    return this.unsent > 0 || unreadable.length > 0 || status !== 'ready';
  }

  /** Removes from the device each project that the server has in full. */
  async discardSent(): Promise<void> {
    await this.device.storage.remove([this.downloadedKey]);
    for (const project of [...this.projects, ...this.unadopted]) if (!project.hasUnsent) await this.discard(project);
  }

  get projects(): ProjectStore[] {
    return [...this.state.getState().projects.values()];
  }

  /** Whether closing the app now would lose an edit. */
  get hasUnsaved(): boolean {
    return this.projects.some((project) => project.hasUnsaved);
  }

  /** Waits for the writes under way, and tries those that failed again. */
  async save(): Promise<void> {
    await Promise.all(this.projects.filter((project) => project.hasUnsaved).map((project) => project.save()));
  }

  close(): void {
    this.closed = true;
    this.tabs.close();
  }

  private prefixOf(id: string): string {
    return `${this.prefix}${id}/`;
  }

  private async discardDeleted(isNeeded: (projectId: string) => boolean): Promise<void> {
    const removable = this.projects.filter(
      ({ id, plan, hasUnsent }) => plan.project.deleted && !hasUnsent && !isNeeded(id),
    );
    if (removable.length === 0) return;
    const kept = this.projects.filter((project) => !removable.includes(project));
    this.state.setState({ projects: new Map(kept.map((project) => [project.id, project])) });
    // This only frees space, and is tried again at the next launch.
    await Promise.all(removable.map((project) => this.discard(project).catch(() => {})));
  }

  private async discard({ plan, journal }: ProjectStore): Promise<void> {
    if (plan.project.deleted) await this.deletions.remember(plan.project);
    await journal.discardIfSent();
  }

  /** Gives the project if it was not open before. One that is open catches up. */
  private async readProject(id: string, keys?: readonly string[]): Promise<ProjectStore | undefined> {
    const open = this.state.getState().projects.get(id);
    const prefix = this.prefixOf(id);
    this.storedIds.add(id);
    try {
      await open?.refresh();
      const loaded = open
        ? undefined
        : await ProjectStore.load(id, prefix, this.environment, keys ?? (await this.device.storage.keys(prefix)));
      this.noteUnreadable(id, false);
      return loaded;
    } catch (error) {
      this.device.logError(error);
      if (error instanceof DamagedSnapshotError) this.idsWithDamagedSnapshot.add(id);
      this.noteUnreadable(id, true);
      return undefined;
    }
  }

  private noteUnreadable(id: string, failed: boolean): void {
    const { unreadable } = this.state.getState();
    if (failed === unreadable.includes(id)) return;
    this.state.setState({ unreadable: failed ? [...unreadable, id] : unreadable.filter((other) => other !== id) });
  }
}
