import type { Fields, Table } from './records';

export interface ChangeTo<T extends Table> {
  readonly table: T;
  readonly recordId: string;
  /** Absolute values, in whole field groups, and members of sets by their keys. All fields create the record. */
  readonly fields: Readonly<Partial<Fields[T]>>;
  /** A side effect of the user's edit. It loses to whatever another device has set in the meantime. */
  readonly yields?: boolean;
}

/** What an edit does to one record. */
export type Change = { [T in Table]: ChangeTo<T> }[Table];

export type StampedChange = Change & {
  readonly id: string;
  /** Ms since 1970. */
  readonly updatedAt: number;
};
