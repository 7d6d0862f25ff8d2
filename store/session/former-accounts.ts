import { createStore } from 'zustand/vanilla';
import type { AccountStanding, User } from '@/core/sync/protocol';
import type { ProjectStore } from '../project-store';
import { readDocument, writeDocument } from '../storage/documents';
import { Workspace, type Device } from '../workspace';
import type { StoredAccount } from './stored-session';

/** An account that is no longer signed in, but whose projects are still on the device. */
export interface FormerAccount {
  readonly id: string;
  readonly server: string;
  readonly name: string;
  /** Its user signed out. Otherwise the server ended the session, and whoever has the device had the projects open. */
  readonly signedOut: boolean;
}

/** A former account that its server does not know, so that its projects may exist nowhere else. */
export interface LostAccount extends FormerAccount {
  readonly projects: readonly ProjectStore[];
  /** Whether it also has projects that could not be read. */
  readonly hasUnreadable: boolean;
}

const nameOf = ({ email, displayName }: User): string => email ?? displayName;

export function formerAccount({ server, user }: StoredAccount, signedOut: boolean): FormerAccount {
  return { id: user.id, server, name: nameOf(user), signedOut };
}

/** Signing out hides an account's projects from everybody but the next account with its address. */
export const mayRecover = (lost: LostAccount, account: StoredAccount | undefined): boolean =>
  !lost.signedOut || (account?.server === lost.server && nameOf(account.user) === lost.name);

const PREFIX = 'device/former-accounts/';

export class FormerAccounts {
  readonly state = createStore<{ lost: readonly LostAccount[] }>(() => ({ lost: [] }));

  constructor(
    private readonly device: Device,
    private readonly askServer: (account: FormerAccount) => Promise<AccountStanding>,
    private readonly onErased: (account: FormerAccount) => void,
  ) {}

  add(account: FormerAccount): Promise<void> {
    return writeDocument(this.device.storage, PREFIX + account.id, account);
  }

  /** For an account that has signed in again. */
  async remove(id: string): Promise<void> {
    this.setLost(id, undefined);
    await this.device.storage.remove([PREFIX + id]);
  }

  /** Removes all that the device has of an account. Its entry goes last, so that a crash leaves nothing unlisted. */
  async erase(account: FormerAccount): Promise<void> {
    await this.removeKeys(`${account.id}/`);
    await this.remove(account.id);
    this.onErased(account);
  }

  /** Asks each account's server what has become of it. What fails is left for the next time. */
  async check(isOpen: (id: string) => boolean): Promise<void> {
    const { storage } = this.device;
    const checkOne = async (key: string) => {
      const account = await readDocument<FormerAccount>(storage, key);
      if (!account || isOpen(account.id) || this.find(account.id)) return;
      const standing = await this.askServer(account);
      if (standing === 'deleted') await this.erase(account);
      if (standing === 'unknown') await this.readLost(account);
    };
    await Promise.allSettled((await storage.keys(PREFIX).catch(() => [])).map(checkOne));
  }

  /** Has each project copied, and only then removes it. After a failure, the rest are still there to be moved. */
  async moveProjects(id: string, copy: (project: ProjectStore) => Promise<unknown>): Promise<void> {
    const lost = this.find(id);
    if (!lost) return;
    for (const [index, project] of lost.projects.entries()) {
      await copy(project);
      this.setLost(id, { ...lost, projects: lost.projects.slice(index + 1) });
      await this.removeKeys(`${id}/projects/${project.id}/`);
    }
    if (!lost.hasUnreadable) await this.erase(lost);
  }

  private async readLost(account: FormerAccount): Promise<void> {
    const workspace = new Workspace(account.id, this.device);
    await workspace.load();
    workspace.close();
    const { status, unreadable } = workspace.state.getState();
    const projects = workspace.projects.filter(({ plan }) => !plan.project.deleted);
    const hasUnreadable = status !== 'ready' || unreadable.length > 0;
    if (projects.length > 0) this.setLost(account.id, { ...account, projects, hasUnreadable });
    else if (!hasUnreadable) await this.erase(account);
  }

  private find(id: string): LostAccount | undefined {
    return this.state.getState().lost.find((account) => account.id === id);
  }

  private setLost(id: string, account: LostAccount | undefined): void {
    const others = this.state.getState().lost.filter((other) => other.id !== id);
    this.state.setState({ lost: account?.projects.length ? [...others, account] : others });
  }

  private async removeKeys(prefix: string): Promise<void> {
    const { storage } = this.device;
    await storage.remove(await storage.keys(prefix));
  }
}
