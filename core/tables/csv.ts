import Papa from 'papaparse';
import { checkLimit, RefusedFile, SKIPPED_VALUE } from '../files/causes';
import { headingRowOf, TITLE_ROWS } from './headings';
import { addRow, type Row } from './rows';

export type Separator = '\t' | ';' | ',';
const SEPARATORS: Separator[] = ['\t', ';', ','];

/** A spreadsheet takes such text for a formula unless an apostrophe leads it. */
const LIKE_A_FORMULA = /^'*[=+\-@\t\r]/;
const withoutApostrophe = (cell: string) => (cell[0] === "'" && LIKE_A_FORMULA.test(cell) ? cell.slice(1) : cell);

/** The fence around a table from a chat or a wiki, and the rule below its headings. */
const MARKDOWN_LINE = /^(```\w*|[ :]*---[-: ]*)$/;

/** The library builds all cells of a piece of text before we see any. */
const CHUNK = 2 ** 18;

/** Piece by piece, since a replacement holds all of its matches at once. */
function withLineFeeds(text: string): string {
  const pieces: string[] = [];
  for (let from = 0, to = 0; from < text.length; from = to) {
    to = from + CHUNK + Number(text[from + CHUNK] === '\n');
    pieces.push(text.slice(from, to).split(/\r\n?/).join('\n'));
  }
  return pieces.join('');
}

/** The separator that gives the most headings, since a title above them would mislead the library's own guess. */
function separatorOf(text: string): string {
  const head = text.slice(0, 2 ** 16);
  const candidates = [...SEPARATORS, '|'];
  const scores = candidates.map((delimiter) => {
    const { data } = Papa.parse<string[]>(head, { delimiter, skipEmptyLines: 'greedy' });
    return headingRowOf(data.slice(0, TITLE_ROWS))?.score ?? 0;
  });
  const best = Math.max(...scores);
  if (best > 0) return candidates[scores.indexOf(best)]!;
  return Papa.parse(head, { delimitersToGuess: SEPARATORS, skipEmptyLines: 'greedy', preview: 10 }).meta.delimiter;
}

function rowsIn(text: string, delimiter: string): Row[] {
  const rows: Row[] = [];
  let [number, cellCount, given] = [0, 0, 0];
  function chunk({ data, errors, meta }: Papa.ParseResult<string[]>) {
    // A row that is not complete yet is read again with the next piece.
    const error = errors.find(({ row = 0 }) => row < data.length);
    if (error?.code === 'InvalidQuotes') throw new RefusedFile({ kind: 'strayQuote', row: number + error.row! + 1 });
    if (error) throw new RefusedFile({ kind: 'truncated' });
    checkLimit('rowCharacters', Math.min((given += CHUNK), text.length) - meta.cursor);
    for (const cells of data) {
      checkLimit('values', (cellCount += cells.length) * SKIPPED_VALUE);
      number++;
      if (!MARKDOWN_LINE.test(cells.join(''))) addRow(rows, number, cells.map(withoutApostrophe));
    }
    // The library keeps each piece's rows until it has read the last.
    data.length = 0;
  }
  // The library's types know of pieces only for files.
  Papa.parse(text, { delimiter, newline: '\n', chunkSize: CHUNK, chunk } as Papa.ParseConfig);
  return rows;
}

export function readCsv(source: string): Row[] {
  const text = withLineFeeds(source);
  return rowsIn(text, separatorOf(text));
}

/** On the clipboard, spreadsheets quote only a cell with a line break. In `"Big" door` the marks are part of the text. */
function asCsv(text: string, separator: string): string {
  const end = `${separator}\n`;
  const cell = new RegExp(`(^|[${end}])(?:"[^"]*(?:""[^"]*){0,9999}"(?![^${end}])|("[^${end}]*))`, 'g');
  return text.replace(cell, (whole, before: string, bare?: string) =>
    bare ? `${before}"${bare.replace(/"/g, '""')}"` : whole,
  );
}

export function readClipboard(source: string): { rows: Row[]; separator: string } {
  const text = withLineFeeds(source);
  const separator = text.includes('\t') ? '\t' : separatorOf(text);
  return { rows: rowsIn(asCsv(text, separator), separator), separator };
}

export const writeSeparated = (rows: string[][], delimiter: Separator): string =>
  Papa.unparse(rows, { delimiter, escapeFormulae: LIKE_A_FORMULA });
