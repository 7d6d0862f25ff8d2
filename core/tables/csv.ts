import Papa from 'papaparse';
import { checkLimit, RefusedFile } from '../files/causes';
import { headingRowOf, TITLE_ROWS } from './headings';
import { addRow, type Row } from './rows';

export type Separator = '\t' | ';' | ',';
const SEPARATORS: Separator[] = ['\t', ';', ','];

/** A spreadsheet takes such text for a formula unless an apostrophe leads it. */
const LIKE_A_FORMULA = /^'*[=+\-@\t\r]/;
const withoutApostrophe = (cell: string) => (cell[0] === "'" && LIKE_A_FORMULA.test(cell) ? cell.slice(1) : cell);

/** The fence around a table from a chat or a wiki, and the rule below its headings. */
const MARKDOWN_LINE = /^(```\w*|[ :]*---[-: ]*)$/;

export interface Separated {
  rows: Row[];
  separator: string;
  /** A quotation mark opens a cell and none closes it. */
  cutOff: boolean;
}

/** The separator that gives the most headings. A title above them would mislead the library's own guess. */
function separatorByHeadings(text: string): string | undefined {
  const candidates = [...SEPARATORS, '|'];
  const scores = candidates.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, 2 ** 16), { delimiter, skipEmptyLines: 'greedy' });
    return headingRowOf(data.slice(0, TITLE_ROWS))?.score ?? 0;
  });
  const best = Math.max(...scores);
  return best > 0 ? candidates[scores.indexOf(best)] : undefined;
}

/** The rows of separated text. Without a given separator, the text decides. */
export function readSeparated(source: string, given?: Separator): Separated {
  const text = source.replace(/\r\n?/g, '\n');
  // The library builds every cell before we see any. A comma in a note counts too, hence the margin.
  for (let marks = /[\t;,\n]/g, count = 0; marks.test(text);) checkLimit('values', ++count / 2);
  const delimiter = given ?? separatorByHeadings(text);
  const guessed = () => Papa.parse(text, { delimitersToGuess: SEPARATORS, skipEmptyLines: 'greedy', preview: 10 });
  const options = { delimiter: delimiter ?? guessed().meta.delimiter, newline: '\n' as const };
  const quoted = Papa.parse<string[]>(text, options);
  // Spreadsheets copy a cell such as `"Big" door` as it stands, so there its marks are part of the text.
  const stray = quoted.errors.some(({ code }) => code === 'InvalidQuotes' || given !== undefined);
  const { data, errors } = stray ? Papa.parse<string[]>(text, { ...options, fastMode: true }) : quoted;
  const rows: Row[] = [];
  data.forEach((cells, index) => {
    if (!MARKDOWN_LINE.test(cells.join(''))) addRow(rows, index + 1, cells.map(withoutApostrophe));
  });
  return { rows, separator: options.delimiter, cutOff: errors.some(({ code }) => code === 'MissingQuotes') };
}

export function readCsv(text: string): Row[] {
  const { rows, cutOff } = readSeparated(text);
  if (cutOff) throw new RefusedFile({ kind: 'truncated' });
  return rows;
}

export const writeSeparated = (rows: string[][], delimiter: Separator): string =>
  Papa.unparse(rows, { delimiter, escapeFormulae: LIKE_A_FORMULA });
