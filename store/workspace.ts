import { createStore } from 'zustand/vanilla';
import type { EditContext } from '@/core/edits/draft';
import type { Change } from '@/core/model/changes';
import type { KeyValueStore } from '@/platform/storage.types';
import type { openTabChannel, TabChannel } from '@/platform/tabs';
import { DamagedSnapshotError } from './storage/journal';
import { ServerClock } from './sync/clock';
import { ProjectStore, type Arrival, type ProjectEnvironment } from './project-store';

/** What the store needs of the device that it runs on. */
export interface Device extends EditContext {
  storage: KeyValueStore;
  openTabChannel: typeof openTabChannel;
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
  /** Called as the user edits any project. */
  onEdited = (): void => {};
  private readonly prefix: string;
  private readonly tabs: TabChannel;
  private readonly environment: ProjectEnvironment;
  /** The unreadable projects that the server's copy would mend. */
  readonly damaged = new Set<string>();
  private closed = false;

  constructor(
    readonly accountId: string,
    readonly device: Device,
  ) {
    this.prefix = `${accountId}/projects/`;
    this.tabs = device.openTabChannel(accountId, (id) => void this.readProject(id));
    this.clock = new ServerClock(device, `${accountId}/clock`);
    this.environment = {
      ...device,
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
      const [keys] = await Promise.all([this.device.storage.keys(this.prefix), this.clock.load()]);
      const ids = new Set(keys.map((key) => key.slice(this.prefix.length).split('/')[0]!));
      await Promise.all([...ids].map((id) => this.readProject(id)));
      await this.discardDeleted(isNeeded);
      this.state.setState({ status: 'ready' });
    } catch {
      this.state.setState({ status: 'failed' });
    }
  }

  /** The changes must create the project. Rejects, and creates nothing, if they cannot be stored. */
  async createProject(id: string, changes: readonly Change[]): Promise<ProjectStore> {
    return this.adopt(await ProjectStore.create(id, this.prefixOf(id), this.environment, changes));
  }

  /** Whether the device lacks a project, or has it damaged. One that it cannot read for another cause is left alone. */
  needsCopyOf(id: string): boolean {
    const { projects, unreadable } = this.state.getState();
    return !projects.has(id) && (!unreadable.includes(id) || this.damaged.has(id));
  }

  /** Stores the server's copy of such a project. */
  async receiveProject(id: string, arrived: Arrival): Promise<void> {
    // One try at mending is enough: what fails after it, another copy would not mend.
    this.damaged.delete(id);
    const project = await ProjectStore.load(id, this.prefixOf(id), this.environment, arrived);
    if (project) await this.adopt(project);
    this.noteUnreadable(id, false);
    this.environment.onWritten(id);
  }

  /** How many of the user's actions the server does not have yet. */
  get unsent(): number {
    return this.projects.reduce((sum, project) => sum + project.journal.queue.length + Number(project.hasUnsaved), 0);
  }

  /** Removes from the device each project that the server has in full. */
  async discardSent(): Promise<void> {
    for (const project of this.projects) if (!project.hasUnsaved) await project.journal.discardIfSent();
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
    const spent = this.projects.filter(
      ({ id, plan, journal }) => plan.project.deleted && journal.queue.length === 0 && !isNeeded(id),
    );
    if (spent.length === 0) return;
    const kept = this.projects.filter((project) => !spent.includes(project));
    this.state.setState({ projects: new Map(kept.map((project) => [project.id, project])) });
    // This only frees space, and is tried again at the next launch.
    await Promise.all(spent.map(({ journal }) => journal.discardIfSent().catch(() => {})));
  }

  /** Of two loads that raced, the first stays and catches up. */
  private async adopt(project: ProjectStore): Promise<ProjectStore> {
    const { projects } = this.state.getState();
    const first = projects.get(project.id);
    if (first) await first.refresh();
    else this.state.setState({ projects: new Map(projects).set(project.id, project) });
    return first ?? project;
  }

  private async readProject(id: string): Promise<void> {
    let failed = false;
    try {
      const open = this.state.getState().projects.get(id);
      const loaded = await (open ? open.refresh() : ProjectStore.load(id, this.prefixOf(id), this.environment));
      if (loaded) await this.adopt(loaded);
    } catch (error) {
      failed = true;
      if (error instanceof DamagedSnapshotError) this.damaged.add(id);
    }
    this.noteUnreadable(id, failed);
  }

  private noteUnreadable(id: string, failed: boolean): void {
    const { unreadable } = this.state.getState();
    if (failed === unreadable.includes(id)) return;
    this.state.setState({ unreadable: failed ? [...unreadable, id] : unreadable.filter((other) => other !== id) });
  }
}
