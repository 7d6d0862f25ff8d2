import type { CalendarSettings } from '../time/calendar';
import type { Timing } from '../time/schedule';

export const STATUSES = ['notStarted', 'inProgress', 'onHold', 'complete'] as const;
export type Status = (typeof STATUSES)[number];

export const LOCALES = ['en', 'fr', 'de', 'es'] as const;
export type Locale = (typeof LOCALES)[number];

export interface ProjectFields extends CalendarSettings {
  name: string;
  /** ISO, in UTC. */
  createdAt: string;
  deleted: boolean;
}

export interface PhaseFields {
  name: string;
  order: number;
  deleted: boolean;
}

export interface ResourceFields {
  name: string;
  colour: string;
  deleted: boolean;
}

export interface TaskFields extends Timing {
  name: string;
  notes: string;
  status: Status;
  percent: number;
  /** Null follows the status. */
  colour: string | null;
  flagged: boolean;
  phaseId: string | null;
  resourceIds: readonly string[];
  parentId: string | null;
  order: number;
  deleted: boolean;
}

export interface TodoFields {
  taskId: string;
  text: string;
  done: boolean;
  order: number;
  deleted: boolean;
}

/** The facts that are stored for each kind of record. Everything else is derived from them. */
export interface Fields {
  project: ProjectFields;
  phases: PhaseFields;
  resources: ResourceFields;
  tasks: TaskFields;
  todos: TodoFields;
}

export const TABLES = ['project', 'phases', 'resources', 'tasks', 'todos'] as const;
export type Table = (typeof TABLES)[number];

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
    /** The time of the latest stamp. */
    updatedAt: number;
    stamps: Stamps;
  }
>;

/** All of a project's records by id, tombstones included. The `project` table holds one. */
export type Facts = { readonly [T in Table]: ReadonlyMap<string, Stored<T>> };

/** Some of a project's records, in a form that JSON can carry. */
export type RecordLists = { readonly [T in Table]?: readonly Stored<T>[] };

export const NO_FACTS: Facts = {
  project: new Map(),
  phases: new Map(),
  resources: new Map(),
  tasks: new Map(),
  todos: new Map(),
};
