import { ApiError, UnreachableError, type ErrorCode } from '@/core/sync/protocol';

/** Why an exchange failed. Only a server that is unreachable or failing reads as offline. */
export type Trouble = 'offline' | 'appOutdated' | 'serverOutdated' | 'error';

export interface Failure {
  /** Without one it stops the whole account. */
  readonly projectId?: string;
  readonly trouble: Trouble;
  readonly code?: ErrorCode;
  readonly message: string;
}

export interface SyncState {
  /** A call is taking long. */
  slow: boolean;
  /** Those of the last round. */
  failures: readonly Failure[];
  /** The projects with edits in their queue. */
  waiting: readonly string[];
  /** A round has ended since the launch, with whatever result. */
  asked: boolean;
  /** The device has had all of the account's projects, now or at an earlier launch. */
  downloaded: boolean;
}

export type SyncStatus = 'synced' | 'syncing' | Trouble;

function troubleOf(error: unknown): Trouble {
  if (error instanceof UnreachableError) return 'offline';
  if (!(error instanceof ApiError)) return 'error';
  if (error.code === 'appOutdated' || error.code === 'serverOutdated') return error.code;
  // A refusal without a code is a proxy's or a captive portal's. A proxy's limit on size does not pass by waiting.
  const unanswered = error.code === undefined && error.status !== 413;
  // An ended session is still open only under a form with unsaved input.
  return unanswered || error.status >= 500 || [401, 429].includes(error.status) ? 'offline' : 'error';
}

export const failureOf = (error: unknown, projectId?: string): Failure => ({
  projectId,
  trouble: troubleOf(error),
  code: error instanceof ApiError ? error.code : undefined,
  message: error instanceof Error ? error.message : String(error),
});

/** Of one project or, without an id, of the whole account. */
export function statusOf({ slow, failures, waiting, asked }: SyncState, projectId?: string): SyncStatus {
  const concerns = (id?: string) => !projectId || !id || id === projectId;
  const troubles = failures.filter((failure) => concerns(failure.projectId)).map(({ trouble }) => trouble);
  if (slow) troubles.push('offline');
  const busy = waiting.some(concerns) || !asked;
  return troubles.find((trouble) => trouble !== 'offline') ?? troubles[0] ?? (busy ? 'syncing' : 'synced');
}

/** Whether the last round could not even list the account's projects. */
export const isCutOff = ({ failures }: SyncState): boolean => failures.some(({ projectId }) => !projectId);

/** Whether the device may lack projects that the account has, and if so, whether they are on their way. */
export function downloadOf(state: SyncState): 'loading' | 'failed' | 'done' {
  const { downloaded, asked, slow, failures } = state;
  if (downloaded) return asked || slow ? 'done' : 'loading';
  return failures.length ? 'failed' : 'loading';
}
