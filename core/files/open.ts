import type { EditContext } from '../edits/draft';
import { createSourceProject } from '../importing/add';
import type { SourceProject } from '../importing/source';
import { readMsProject } from '../ms-project/read';
import { readCsv } from '../tables/csv';
import { findHeadings, tableOf, type Table } from '../tables/table';
import { readXlsx } from '../tables/xlsx-read';
import { dayOf } from '../time/wall';
import { wallAt, zoneNamed } from '../time/zone';
import { checkSize, RefusedFile } from './causes';
import type { FileOrigin } from './contents';
import { nameOfFile } from './file-name';
import { importFile, type Imported } from './import';
import { part, type Steps } from './steps';
import { decodeText } from './text';

interface OpenedTable {
  table: Table;
  name: string;
  otherSheets: string[];
}

interface OpenOptions extends FileOrigin {
  /** For a task or a day off that has no name. */
  unnamed: string;
}

type Format = 'json' | 'xml' | 'zip' | 'text';

const TABLE_NAME = /\.(csv|tsv|tab|txt)$/i;

/** The content decides. The name only tells apart what begins alike. */
function formatOf(bytes: Uint8Array, fileName: string): Format {
  const beginsWith = (...signature: number[]) => signature.every((byte, at) => bytes[at] === byte);
  if (beginsWith(0x50, 0x4b, 3, 4)) return 'zip';
  const head = decodeText(bytes.subarray(0, 4096)).trimStart();
  // Office's older container, which also wraps a workbook that has a password.
  const isCompound = beginsWith(0xd0, 0xcf, 0x11, 0xe0);
  if (isCompound && /\.xls\w?$/i.test(fileName)) throw new RefusedFile({ kind: 'oldExcel' });
  if (/^MPX[,;]/.test(head) || (head.includes('\0') && /\.mp[ptd]$/i.test(fileName))) {
    throw new RefusedFile({ kind: 'msProject' });
  }
  if (/^<(\?xml|!|(\w+:)?Project)/.test(head)) return 'xml';
  const isJson = TABLE_NAME.test(fileName) ? /^(\[\s*)?\{/ : /^[[{]/;
  return head === '' || isJson.test(head) ? 'json' : 'text';
}

function* importSource(reading: Steps<SourceProject>, fileName: string, context: EditContext): Steps<Imported> {
  const source = yield* part(reading, 0, 0.8);
  return yield* part(createSourceProject({ ...source, name: source.name || nameOfFile(fileName) }, context), 0.8, 1);
}

function* openTable(
  bytes: Uint8Array,
  format: 'zip' | 'text',
  { fileName, timeZone }: FileOrigin,
  context: EditContext,
): Steps<OpenedTable> {
  const isNamedTable = TABLE_NAME.test(fileName);
  const text = format === 'text' ? decodeText(bytes) : undefined;
  if (text?.includes('\0')) throw new RefusedFile({ kind: isNamedTable ? 'notText' : 'foreign' });
  const zone = zoneNamed(timeZone);
  const { rows, otherSheets } = text === undefined ? yield* readXlsx(bytes) : { rows: readCsv(text), otherSheets: [] };
  const headingsAt = findHeadings(rows, { zone, today: dayOf(wallAt(zone, context.now())) });
  // Any text would pass for a column of names.
  if (format === 'text' && headingsAt < 0 && !isNamedTable) throw new RefusedFile({ kind: 'foreign' });
  const table = tableOf(rows, headingsAt);
  if (table.rows.length === 0) throw new RefusedFile({ kind: 'noTasks' });
  return { table, name: nameOfFile(fileName), otherSheets };
}

/**
 * Reads a file of any format that Gantry knows, into a project that is ready to be stored or a table for the user to
 * look at first. One that is at fault throws a `RefusedFile`. As a generator, this would hold the bytes to the end.
 */
export function openFile(bytes: Uint8Array, options: OpenOptions, context: EditContext): Steps<Imported | OpenedTable> {
  const { fileName, timeZone, unnamed } = options;
  const format = formatOf(bytes, fileName);
  if (format === 'json') return importFile(bytes, options, context);
  checkSize(bytes.length, 'otherMegabytes');
  if (format === 'xml') return importSource(readMsProject(bytes, timeZone, unnamed), fileName, context);
  return openTable(bytes, format, options, context);
}
