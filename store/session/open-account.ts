import type { Backend } from '@/core/sync/protocol';
import { AccountSync } from '../sync/account-sync';
import { SyncLoop, type LoopEvents } from '../sync/loop';
import { Workspace, type Device } from '../workspace';
import type { StoredAccount } from './stored-session';

/** The signed-in account's projects, and the sync that serves them. Both end with the session. */
export class OpenAccount {
  readonly token: string;
  readonly workspace: Workspace;
  readonly sync: AccountSync;
  private readonly loop: SyncLoop;

  constructor({ token, user }: StoredAccount, device: Device, backend: Backend, events: LoopEvents) {
    this.token = token;
    this.workspace = new Workspace(user.id, device);
    this.sync = new AccountSync(this.workspace, backend, token);
    this.loop = new SyncLoop(this.sync, events);
    this.workspace.onEdited = () => this.loop.noteEdit();
    // A project that was just made or imported must not read as synced.
    this.workspace.state.subscribe((state, before) => state.projects !== before.projects && this.sync.publish());
    // Until the stored projects are read, the server's would all look new.
    this.workspace.state.subscribe((state, before) => state.status !== before.status && this.wake());
  }

  wake(): void {
    if (this.workspace.state.getState().status !== 'ready') return;
    this.sync.publish();
    this.loop.wake();
  }

  close(): void {
    this.loop.stop();
    this.workspace.close();
  }
}
