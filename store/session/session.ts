import { createStore } from 'zustand/vanilla';
import type { Locale } from '@/core/model/records';
import type { SignedIn } from '@/core/sync/protocol';
import type { AppActivity } from '@/platform/app-activity';
import type { SecureStorage } from '@/platform/secure-storage';
import type { HttpBackend } from '../sync/http-backend';
import type { Device } from '../workspace';
import { deviceKeyFor } from './device-key';
import { formerAccount, FormerAccounts, type FormerAccount } from './former-accounts';
import { OpenAccount } from './open-account';
import { readSession, writeSession, type StoredAccount, type StoredSession } from './stored-session';

export interface SessionEnvironment {
  device: Device;
  secureStorage: SecureStorage;
  appActivity: AppActivity;
  defaultServer: string;
  clearCachedFiles(): Promise<void>;
  persistStorage(): Promise<void>;
  connect(server: string): HttpBackend;
}

export interface SessionState {
  status: 'loading' | 'ready' | 'failed';
  stored: StoredSession;
  open?: OpenAccount;
}

/** Keeps the stored session within the size that a keychain takes. */
const MOST_TO_REVOKE = 5;

/** Who is signed in on this device. Secure storage holds the truth, and the state follows it, in every browser tab. */
export class Session {
  readonly state = createStore<SessionState>(() => ({ status: 'loading', stored: {} }));
  readonly formerAccounts: FormerAccounts;
  private lastUpdate: Promise<unknown> = Promise.resolve();
  private userIsFresh = false;
  private holds = 0;
  /** What the state follows once the last hold is released. */
  private deferred?: StoredSession;

  constructor(private readonly environment: SessionEnvironment) {
    this.formerAccounts = new FormerAccounts(
      environment.device,
      ({ server, id }) => this.backend(server).fetchStanding(id),
      (account) => void this.forgetErased(account),
    );
    environment.secureStorage.watch(() => void this.load());
    environment.appActivity.watch(() => {
      this.userIsFresh = false;
      this.state.getState().open?.wake();
      void this.revokeEnded();
      this.checkFormerAccounts();
    });
  }

  /** The server to sign in to. */
  get server(): string {
    return this.state.getState().stored.server ?? this.environment.defaultServer;
  }

  backend(server: string): HttpBackend {
    return this.environment.connect(server);
  }

  /** Signing in works without one. */
  deviceKey(server: string): Promise<string | undefined> {
    return deviceKeyFor(this.environment.device, server).catch(() => undefined);
  }

  /** Opens the cached account, if there is one, without waiting for the server. Call it again after a failure. */
  async load(): Promise<void> {
    await this.update((stored) => stored).catch(() => this.state.setState({ status: 'failed' }));
    void this.revokeEnded();
  }

  /** Takes the server's answer to a sign-in or a sign-up. An account without a language gets the one picked for that. */
  async begin(server: string, { token, user }: SignedIn, picked: Locale | null = null): Promise<void> {
    const named = server === this.environment.defaultServer ? undefined : server;
    await this.update(({ toRevoke }) => ({ account: { server, token, user }, server: named, toRevoke }));
    await Promise.allSettled([
      this.formerAccounts.remove(user.id),
      picked && !user.localeChosen && this.chooseLocale(picked),
    ]);
  }

  /** Projects with unsent edits stay on the device for their account's next sign-in. The others are removed. */
  async signOut(): Promise<void> {
    const { open, stored } = this.state.getState();
    await this.update(({ account, server, toRevoke = [] }) => {
      const ended = account ? [{ server: account.server, token: account.token }] : [];
      return { server, toRevoke: [...toRevoke, ...ended].slice(-MOST_TO_REVOKE) };
    });
    // What cannot be removed is still out of any other account's sight.
    await Promise.allSettled([
      open?.discard(),
      stored.account && open?.workspace.leavesProjects && this.formerAccounts.add(formerAccount(stored.account, true)),
      this.environment.clearCachedFiles(),
      this.revokeEnded(),
    ]);
    this.checkFormerAccounts();
  }

  async changeEmail(form: { email: string; password: string }): Promise<void> {
    const { server, token } = this.account;
    const { email } = await this.backend(server).changeEmail(token, form);
    await this.updateAccount(token, (account) => ({ ...account, user: { ...account.user, email } }));
  }

  changePassword(form: { password: string; newPassword: string }): Promise<void> {
    const { server, token } = this.account;
    return this.backend(server).changePassword(token, form);
  }

  /** Erases the account on the server, and then here. Its other devices do so when they next reach the server. */
  async deleteAccount(password?: string): Promise<void> {
    const { account } = this;
    await this.backend(account.server).deleteAccount(account.token, password);
    // Should the rest fail, the next check of former accounts finishes it.
    const former = formerAccount(account, true);
    await this.formerAccounts.add(former).catch(() => {});
    await this.update(({ server, toRevoke }) => ({ server, toRevoke }));
    await this.formerAccounts.erase(former).catch(() => {});
  }

  /**
   * For a form with unsaved input: until the returned function is called, a session that the server ends stays open,
   * as if offline. Signing out, and another account's sign-in, still close it at once.
   */
  hold(): () => Promise<void> {
    this.holds++;
    return async () => {
      // What the form has just saved is stored before its project is closed.
      await this.state.getState().open?.workspace.save();
      if (--this.holds === 0 && this.deferred) this.follow(this.deferred);
    };
  }

  /** Whether a form holds the session. That lasts until what the form has saved is stored. */
  get hasUnsavedInput(): boolean {
    return this.holds > 0;
  }

  /** Null follows the device. The server is told as soon as it can be. */
  async chooseLocale(locale: Locale | null): Promise<void> {
    const { open } = this.state.getState();
    await this.updateAccount(open?.token, (account) => {
      const user = { ...account.user, locale: locale ?? account.user.locale, localeChosen: locale !== null };
      return { ...account, user, localeUnsent: true };
    });
    open?.wake();
  }

  private get account(): StoredAccount {
    return this.state.getState().stored.account!;
  }

  /** Changes the stored session, one change at a time, and then follows it. */
  private update(change: (stored: StoredSession) => StoredSession): Promise<void> {
    const job = async () => {
      const before = await readSession(this.environment.secureStorage);
      const stored = change(before);
      if (JSON.stringify(stored) !== JSON.stringify(before)) await writeSession(this.environment.secureStorage, stored);
      this.follow(stored);
    };
    return (this.lastUpdate = this.lastUpdate.then(job, job));
  }

  /** Does nothing if someone else has signed in meanwhile. */
  private updateAccount(token: string | undefined, change: (account: StoredAccount) => StoredAccount): Promise<void> {
    return this.update((stored) =>
      stored.account && stored.account.token === token ? { ...stored, account: change(stored.account) } : stored,
    );
  }

  private follow(stored: StoredSession): void {
    let { open } = this.state.getState();
    const isLaunch = this.state.getState().status !== 'ready';
    const changes = open?.token !== stored.account?.token;
    const onlyTokenEnded = stored.account
      ? stored.account.user.id === open?.workspace.accountId
      : stored.expired !== undefined;
    this.deferred = changes && onlyTokenEnded && this.holds > 0 ? stored : undefined;
    if (this.deferred) return;
    if (changes) {
      open?.close();
      open = stored.account && this.openAccount(stored.account);
    }
    this.state.setState({ status: 'ready', stored, open });
    if (changes || isLaunch) this.checkFormerAccounts();
  }

  private async forgetErased({ name }: FormerAccount): Promise<void> {
    // The sign-in screen would go on saying that the account's edits are safe.
    const unexpired = (stored: StoredSession) =>
      (stored.expired ?? name) === name ? { ...stored, expired: undefined } : stored;
    await Promise.allSettled([this.update(unexpired), this.environment.clearCachedFiles()]);
  }

  private checkFormerAccounts(): void {
    void this.formerAccounts.check((id) => id === this.state.getState().open?.workspace.accountId);
  }

  private openAccount(account: StoredAccount): OpenAccount {
    const { device, appActivity } = this.environment;
    this.userIsFresh = false;
    const open = new OpenAccount(account, device, this.backend(account.server), {
      isVisible: appActivity.isVisible,
      onUnauthorized: () => void this.expire(account.token),
      // A failure is tried again after the next round.
      onReached: () => void this.exchangeUser().catch(() => {}),
    });
    void open.sync.load();
    this.environment.persistStorage().catch(() => {});
    return open;
  }

  /** The server no longer takes the token. The account's projects and queues stay on the device. */
  private async expire(token: string): Promise<void> {
    const { account } = this.state.getState().stored;
    if (account?.token !== token) return;
    await this.formerAccounts.add(formerAccount(account, false)).catch(() => {});
    const ended = (stored: StoredSession) =>
      stored.account?.token === token ? { ...stored, account: undefined, expired: account.user.email } : stored;
    await this.update(ended).catch(() => this.follow(ended(this.state.getState().stored)));
  }

  /** Sends a language that was picked here, or fetches one that was picked elsewhere. */
  private async exchangeUser(): Promise<void> {
    const asked = this.state.getState().stored.account;
    if (!asked || (this.userIsFresh && !asked.localeUnsent)) return;
    const { server, token, user: ours, localeUnsent } = asked;
    const user = localeUnsent
      ? await this.backend(server).saveLocale(token, ours.localeChosen ? ours.locale : null)
      : await this.backend(server).fetchUser(token);
    this.userIsFresh = true;
    await this.updateAccount(token, (now) =>
      JSON.stringify(now) === JSON.stringify(asked) ? { server, token, user } : now,
    );
  }

  /** What fails is tried again at the next launch or change of network. */
  private async revokeEnded(): Promise<void> {
    const revoke = async (server: string, token: string) => {
      await this.backend(server).signOut(token);
      await this.update((stored) => ({ ...stored, toRevoke: stored.toRevoke?.filter((one) => one.token !== token) }));
    };
    const { toRevoke = [] } = this.state.getState().stored;
    await Promise.all(toRevoke.map(({ server, token }) => revoke(server, token).catch(() => {})));
  }
}
