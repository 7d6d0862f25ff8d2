import type { Problem } from '../model/problems';
import type { Locale, RecordLists } from '../model/records';

export const SYNC_LIMITS = {
  bodyBytes: 16 * 1024 * 1024,
  changesPerPush: 25_000,
  /** Tombstones included. Far above what the app lets one device add, so that a merge of several loses nothing. */
  recordsPerProject: 500_000,
  /** Deleted ones included. */
  projectsPerAccount: 10_000,
  /** How far a stamp may be from the server's clock and still count as right. */
  clockDriftMs: 10_000,
} as const;

export interface User {
  readonly id: string;
  readonly displayName: string;
  readonly locale: Locale;
  /** Until the user picks a language, each device shows its own. */
  readonly localeChosen: boolean;
  /** Null for an account that signs in with a provider. */
  readonly email: string | null;
}

export interface NewAccount {
  email: string;
  password: string;
  displayName: string;
  locale?: Locale;
  deviceKey?: string;
}

export interface SignedIn {
  readonly token: string;
  readonly user: User;
}

export interface ProviderCode {
  provider: string;
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

/** `deviceKey` is a secret by which the server knows a device again, so that others' wrong tries do not lock it out. */
export type Credentials = { email: string; password: string; deviceKey?: string } | ProviderCode;

/** An account that is `unknown` was made after the backup that the server was restored from. */
export type AccountStanding = 'active' | 'deleted' | 'unknown';

/** Where on the server a provider sends a phone, to be handed on to the app. */
export const APP_REDIRECT_PATH = '/auth/app';

/** What a device needs to offer one sign-in button. */
export interface Provider {
  readonly id: string;
  readonly name: string;
  readonly clientId: string;
  readonly authorizationEndpoint: string;
}

export interface SignInOptions {
  readonly providers: readonly Provider[];
  readonly canSignUp: boolean;
}

export interface PendingChange {
  readonly id: string;
  /** `project`, or a table and a record's id, as in `tasks/<id>`. */
  readonly path: string;
  readonly payload: object;
  readonly queuedAt: string;
  /** For a change that deletes a record or replaces notes: the project's version that its user was looking at. */
  readonly seen?: number;
}

export interface ChangeResult {
  readonly id: unknown;
  readonly status: 200 | 409 | 422;
  readonly reason?: string;
  readonly problem?: Problem;
}

/**
 * A point in a project's history on the server. Each write gets the next version and a random mark. A server that was
 * restored from a backup counts the same versions again, but never with the same marks.
 */
export interface Cursor {
  readonly version: number;
  readonly mark: string;
}

export const START: Cursor = { version: 0, mark: '' };

/** Where a project stands on the server. */
export interface Head extends Cursor {
  readonly id: string;
  /** `at` is in ms since 1970. An erased project cannot be restored. */
  readonly deleted?: { readonly name: string; readonly at: number; readonly erased: boolean };
}

/** The projects that were written since a cursor, which here counts the writes to all of an account's projects. */
export interface Listing extends Cursor {
  readonly heads: readonly Head[];
  /** The server does not know the cursor, and `heads` has every project. */
  readonly rewound: boolean;
  readonly serverTime: string;
}

/** A change that deleted a record or replaced notes. Whoever wrote there after version `seen` has been overruled unseen. */
export interface Overwrite {
  readonly changeId: string;
  readonly path: string;
  readonly field: 'deleted' | 'notes';
  readonly seen: number;
}

/** What has been written since a cursor, as it is stored, and the cursor that this leads to. */
export interface Delta extends Cursor {
  readonly stored: RecordLists;
  /** Empty in a reply that holds the whole project. */
  readonly overwrites: readonly Overwrite[];
  /** The server does not know the cursor. It has applied nothing, and `stored` is all that it has. */
  readonly rewound: boolean;
}

export interface PushReply extends Delta {
  readonly results: readonly ChangeResult[];
}

export type ErrorCode =
  | 'badRequest'
  | 'tooLarge'
  | 'notFound'
  | 'unauthorized'
  | 'wrongCredentials'
  | 'wrongPassword'
  | 'emailTaken'
  | 'signUpClosed'
  | 'tooManyProjects'
  | 'tooManyAttempts'
  | 'providerRefused'
  | 'appOutdated'
  | 'serverOutdated'
  | 'unavailable';

/** No answer of the server's arrived: the network is down, the call timed out, or something else answered. */
export class UnreachableError extends Error {}

/** The server's refusal of a whole request. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode | undefined,
    message: string,
  ) {
    super(message);
  }
}

export const noSuchProject = (): ApiError => new ApiError(404, 'notFound', 'There is no such project.');

/**
 * Throws unless both sides have the same schema. The status is none of those that version 0.1 acts on: it drops its
 * edits on 409 and 422, and takes 404 for a restored backup.
 */
export function requireSameSchema(app: number, server: number): void {
  if (app === server) return;
  const outdated = app < server ? 'app' : 'server';
  const message = `The app has schema ${app} and the server schema ${server}. Update the ${outdated}.`;
  throw new ApiError(426, `${outdated}Outdated`, message);
}

/** The server as the sync loop sees it. */
export interface Backend {
  signIn(credentials: Credentials): Promise<SignedIn>;
  fetchProjects(token: string, since: Cursor): Promise<Listing>;
  fetchProject(token: string, id: string, since: Cursor): Promise<Delta>;
  pushChanges(token: string, id: string, since: Cursor, changes: readonly PendingChange[]): Promise<PushReply>;
}
