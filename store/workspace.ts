import { createStore } from 'zustand/vanilla';
import type { EditContext } from '@/core/edits/draft';
import type { Change } from '@/core/model/changes';
import type { KeyValueStore } from '@/platform/storage.types';
import type { openTabChannel, TabChannel } from '@/platform/tabs';
import { ProjectStore, type ProjectEnvironment } from './project-store';

/** What the store needs of the device that it runs on. */
export interface Device extends EditContext {
  storage: KeyValueStore;
  openTabChannel: typeof openTabChannel;
}

export interface WorkspaceState {
  status: 'loading' | 'ready' | 'failed';
  /** Deleted ones too, so that deleting can be undone. */
  projects: ReadonlyMap<string, ProjectStore>;
  /** The ids of stored projects that could not be read. Their data is left untouched. */
  unreadable: readonly string[];
}

/** One account's projects on one device. */
export class Workspace {
  readonly state = createStore<WorkspaceState>(() => ({ status: 'loading', projects: new Map(), unreadable: [] }));
  private readonly prefix: string;
  private readonly tabs: TabChannel;
  private readonly environment: ProjectEnvironment;

  constructor(
    readonly accountId: string,
    readonly device: Device,
  ) {
    this.prefix = `${accountId}/projects/`;
    this.tabs = device.openTabChannel(accountId, (id) => void this.readProject(id));
    this.environment = { ...device, onWritten: (id) => this.tabs.announce(id) };
  }

  /** Reads every project. Call it again to retry after a failure. */
  async load(): Promise<void> {
    try {
      const keys = await this.device.storage.keys(this.prefix);
      const ids = new Set(keys.map((key) => key.slice(this.prefix.length).split('/')[0]!));
      await Promise.all([...ids].map((id) => this.readProject(id)));
      this.state.setState({ status: 'ready' });
    } catch {
      this.state.setState({ status: 'failed' });
    }
  }

  /** The changes must create the project. Rejects, and creates nothing, if they cannot be stored. */
  async createProject(id: string, changes: readonly Change[]): Promise<ProjectStore> {
    return this.adopt(await ProjectStore.create(id, this.prefixOf(id), this.environment, changes));
  }

  /** Whether closing the app now would lose an edit. */
  get hasUnsaved(): boolean {
    return [...this.state.getState().projects.values()].some((project) => project.hasUnsaved);
  }

  close(): void {
    this.tabs.close();
  }

  private prefixOf(id: string): string {
    return `${this.prefix}${id}/`;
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
    } catch {
      failed = true;
    }
    const { unreadable } = this.state.getState();
    if (failed === unreadable.includes(id)) return;
    this.state.setState({ unreadable: failed ? [...unreadable, id] : unreadable.filter((other) => other !== id) });
  }
}
