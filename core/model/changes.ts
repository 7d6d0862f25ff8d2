import type { Fields, Table } from './records';

export interface ChangeTo<T extends Table> {
  readonly table: T;
  readonly recordId: string;
  /** Absolute values, in whole field groups. All fields together create the record. */
  readonly fields: Readonly<Partial<Fields[T]>>;
}

/** What an edit does to one record. */
export type Change = { [T in Table]: ChangeTo<T> }[Table];

export type StampedChange = Change & {
  readonly id: string;
  /** Ms since 1970. */
  readonly updatedAt: number;
};
