import { LIMITS } from '../model/limits';
import type { Problem } from '../model/problems';
import type { Table } from '../model/records';
import { SYNC_LIMITS } from '../sync/protocol';

/** The newest that can be read. A plan that version 1 can hold is written as that, so that older apps open it. */
export const FORMAT_VERSION = 2;

/** Twice the app's own counts, since a merge of two devices' edits can take a plan past those. */
export const FILE_LIMITS = {
  /** A full plan takes 220 MB in a script of three bytes to the character. */
  megabytes: 300,
  /** For tables and XML, which hold no to-dos, and for what a workbook unpacks to. */
  otherMegabytes: 100,
  tasks: 2 * LIMITS.tasks,
  todosPerTask: 2 * LIMITS.todosPerTask,
  records: SYNC_LIMITS.recordsPerProject,
  /** In a table or XML: a parent and the most waits for each task of a full plan. */
  links: LIMITS.tasks * (LIMITS.waitsPerTask + 1),
  resourcesPerTask: LIMITS.resourcesPerTask,
  depth: 32,
  columns: 256,
  rowCharacters: 1_000_000,
  /** The cells of a table, or the elements of XML that are read. A link takes five. */
  values: 1_250_000,
} as const;

/** What a reader passes over, such as empty cells, costs only time. It counts for this share of a value. */
export const SKIPPED_VALUE = 1 / 4;

export type FileLimit = keyof typeof FILE_LIMITS;

/** A place in a file: a field of the file itself, or of a record, which is counted from 1 in its list. */
export interface Place {
  readonly table?: Table;
  readonly number?: number;
  readonly field?: string;
}

/** The causes that need no detail. */
export type Fault =
  | 'empty'
  | 'notText'
  | 'truncated'
  | 'notJson'
  | 'notXml'
  | 'entities'
  | 'damaged'
  | 'foreign'
  | 'newer'
  | 'msProject'
  | 'oldExcel'
  | 'noTasks';

/** Why a file was refused. */
export type Cause =
  | { readonly kind: Fault }
  | { readonly kind: 'strayQuote'; readonly row: number }
  | { readonly kind: 'limit'; readonly limit: FileLimit }
  | {
      readonly kind: 'value';
      readonly place: Place;
      readonly value: unknown;
      readonly problem: Problem | 'notADate' | 'repeatedId';
    };

export class RefusedFile extends Error {
  constructor(readonly why: Cause) {
    super(`The file was refused: ${why.kind}`);
  }
}

/** Gives what a library throws a cause. */
export function orRefuse<Result>(kind: Fault, job: () => Result): Result {
  try {
    return job();
  } catch (error) {
    throw error instanceof RefusedFile ? error : new RefusedFile({ kind });
  }
}

export function checkLimit(limit: FileLimit, amount: number): void {
  if (amount > FILE_LIMITS[limit]) throw new RefusedFile({ kind: 'limit', limit });
}

export const checkSize = (bytes: number, limit: 'megabytes' | 'otherMegabytes' = 'megabytes'): void =>
  checkLimit(limit, bytes / 2 ** 20);

export function refusedValue(place: Place, value: unknown, code: Problem['code'] = 'invalid'): RefusedFile {
  return new RefusedFile({ kind: 'value', place, value, problem: { field: place.field ?? '', code } });
}
