import { RecordTable } from './record-table';
import { EDGES, FIELDS, LINK_KINDS, STATUSES, type Field } from './schema';

export { EDGES, LINK_KINDS, STATUSES };
export type Status = (typeof STATUSES)[number];
export type Edge = (typeof EDGES)[number];
export type LinkKind = (typeof LINK_KINDS)[number];

export const LOCALES = ['en', 'fr', 'de', 'es'] as const;
export type Locale = (typeof LOCALES)[number];

export type Table = keyof typeof FIELDS;
/** A table comes after those that it refers to. */
export const TABLES = Object.keys(FIELDS) as readonly Table[];

type ValuesOf<Declared> = { [Name in keyof Declared]: Declared[Name] extends Field<infer Value> ? Value : never };

/** The facts that are stored for each kind of record. */
export type Fields = { [T in Table]: ValuesOf<(typeof FIELDS)[T]> };
export type ProjectFields = Fields['project'];
export type TaskFields = Fields['tasks'];
export type LinkFields = Fields['links'];

/** When a value was written (ms since 1970), and the id of the change that wrote it, which breaks ties. */
export type Stamp = readonly [at: number, changeId: string];

/** Stamps by field group. A group without its own still has the value that the record was created with. */
export interface Stamps {
  readonly created: Stamp;
  readonly [group: string]: Stamp | undefined;
}

export type Stored<T extends Table = Table> = Readonly<
  Fields[T] & {
    id: string;
    deleted: boolean;
    /** The time of the latest stamp. */
    updatedAt: number;
    stamps: Stamps;
  }
>;

/** All of a project's records by id, tombstones included. The `project` table holds one. */
export type Facts = { readonly [T in Table]: RecordTable<Stored<T>> };

/** Some of a project's records, in a form that JSON can carry. */
export type RecordLists = { readonly [T in Table]?: readonly Stored<T>[] };

export const NO_FACTS = Object.fromEntries(TABLES.map((table) => [table, RecordTable.EMPTY])) as unknown as Facts;
