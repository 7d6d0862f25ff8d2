import type { User } from '@/core/sync/protocol';
import type { SecureStorage } from '@/platform/secure-storage';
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

export async function readSession(secureStorage: SecureStorage): Promise<StoredSession> {
  const text = await secureStorage.read();
  if (text === null) return {};
  const { format, body } = JSON.parse(text) as { format: number; body: StoredSession };
  if (format > STORAGE_FORMAT) throw new NewerFormatError('The session was written by a newer version of the app.');
  return body;
}

export const writeSession = (secureStorage: SecureStorage, body: StoredSession): Promise<void> =>
  secureStorage.write(JSON.stringify({ format: STORAGE_FORMAT, body }));
