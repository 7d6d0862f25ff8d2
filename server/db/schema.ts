import type { Kysely } from 'kysely';
import type { Locale, Table } from '../../core/model/records';

/** Times are ms since 1970. Only text and numbers are used, which both databases treat alike. */
export interface Schema {
  users: {
    id: string;
    /** In lower case. Null, like the hash, for an account that signs in with a provider. */
    email: string | null;
    password_hash: string | null;
    /** A provider's issuer and subject. */
    identity: string | null;
    display_name: string;
    /** Null until the user picks one. */
    locale: Locale | null;
  };
  sessions: { token_hash: string; user_id: string; expires_at: number };
  attempts: { key: string; count: number; expires_at: number };
  /** The devices and network addresses that a user has signed in from, as digests. */
  known_devices: { key: string; user_id: string; signed_in_at: number };
  /** The accounts that their owners have deleted. */
  deleted_users: { id: string };
  /** One row, which the health check writes. */
  health: { id: number; checked_at: number };
  projects: { id: string; owner_id: string; version: number; mark: string; record_count: number };
  /** Every version that a project has had: its mark and, as JSON, its overwrites if it has any. */
  writes: { project_id: string; version: number; mark: string; overwrites: string | null };
  /** Every write to any of an account's projects, numbered in the order in which they were committed. */
  account_writes: { owner_id: string; version: number; mark: string; project_id: string };
  /** Programs' changes that were dated in the future. The id is JSON, since PostgreSQL's text cannot hold every string. */
  retimed_changes: { project_id: string; path: string; dated_at: number; change_id: string; counted_at: number };
  records: {
    project_id: string;
    kind: Table;
    id: string;
    /** The project's version that last changed it. */
    version: number;
    /** The version that last changed it in a way that can move tasks. */
    dates_version: number;
    /** A to-do's task. */
    task_id: string | null;
    /** The stored record, as JSON. */
    body: string;
  };
}

export type Database = Kysely<Schema>;
