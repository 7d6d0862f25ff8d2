import type { Locale } from '@/core/model/records';
import type { Country, Holiday } from '@/core/sync/holidays';
import { AccountSync } from '../sync/account-sync';
import type { HttpBackend } from '../sync/http-backend';
import { SyncLoop, type LoopEvents } from '../sync/loop';
import { Workspace, type Device } from '../workspace';
import type { StoredAccount } from './stored-session';

/** The signed-in account's projects, and the sync that serves them. Both end with the session. */
export class OpenAccount {
  readonly token: string;
  readonly workspace: Workspace;
  readonly sync: AccountSync;
  private readonly loop: SyncLoop;

  constructor(
    { token, user }: StoredAccount,
    device: Device,
    private readonly backend: HttpBackend,
    events: LoopEvents,
  ) {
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

  /** Needs the server, like `fetchHolidays`. */
  fetchCountries(locale: Locale): Promise<Country[]> {
    return this.backend.fetchCountries(this.token, locale);
  }

  fetchHolidays(region: string, firstYear: number, lastYear: number, locale: Locale): Promise<Holiday[]> {
    return this.backend.fetchHolidays(this.token, region, firstYear, lastYear, locale);
  }

  /** Removes from the device what the server has, and the notices, which name tasks. Other tabs' notices go too. */
  async discard(): Promise<void> {
    const { notices } = this.sync;
    await notices.load().finally(() => this.workspace.discardSent());
    await notices.dismiss(notices.state.getState().notices);
  }

  close(): void {
    this.loop.stop();
    this.workspace.close();
  }
}
