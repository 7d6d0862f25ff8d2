import type { User } from '@/core/sync/protocol';
import type { Vault } from '@/platform/vault';
import { NewerFormatError, STORAGE_FORMAT } from '../storage/documents';

/** A token goes only to the server that gave it. */
export interface Ticket {
  readonly server: string;
  readonly token: string;
}

export interface StoredAccount extends Ticket {
  readonly user: User;
  /** The user has picked a language that the server has not heard of. */
  readonly localeUnsent?: boolean;
}

export interface StoredSession {
  readonly account?: StoredAccount;
  /** The server that the user has named in place of the default. */
  readonly server?: string;
  /** Whose session the server has ended: an e-mail address, or null for a provider's account. */
  readonly expired?: string | null;
  /** Sessions that were signed out of while the server could not be told. */
  readonly toRevoke?: readonly Ticket[];
}

export async function readSession(vault: Vault): Promise<StoredSession> {
  const text = await vault.read();
  if (text === null) return {};
  const { format, body } = JSON.parse(text) as { format: number; body: StoredSession };
  if (format > STORAGE_FORMAT) throw new NewerFormatError('The session was written by a newer version of the app.');
  return body;
}

export const writeSession = (vault: Vault, body: StoredSession): Promise<void> =>
  vault.write(JSON.stringify({ format: STORAGE_FORMAT, body }));
