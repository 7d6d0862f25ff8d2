import SSF from 'ssf';
import { checkLimit, checkSize, RefusedFile } from '../files/causes';
import { part, type Steps } from '../files/steps';
import { childOf, childrenOf, readXml, type XmlElement } from '../files/xml';
import { unzip } from '../files/zip';
import { wallIso } from '../time/iso';
import { DAY, FIRST_WALL, LAST_WALL } from '../time/wall';
import { SERIAL_OF_1970 } from './dates';
import { headingRowOf, TITLE_ROWS } from './headings';
import { numberText } from './lengths';
import { addRow, type Row } from './rows';

const PARTS = /^xl\/((workbook|styles|sharedStrings|worksheets\/[^/]+)\.xml|_rels\/workbook\.xml\.rels)$/;
const ELEMENTS = new Set(
  'workbookPr sheets sheet Relationship numFmts numFmt cellXfs xf si r t sheetData row c f v is'.split(' '),
);
/** Old workbooks from a Mac count their days from 1904. */
const DAYS_TO_1904 = 1462;

/** What a number format says that its numbers are. */
type NumberKind = 'date' | 'clock' | 'hours' | 'percent' | { unit: string };

function kindOf(format: string): NumberKind {
  const codes = format.replace(/"[^"]*"|\\.|\[[^h\]]*\]/g, '');
  if (SSF.is_date(format)) return /[dy]|mmm/i.test(codes) ? 'date' : /\[[hms]+\]/i.test(format) ? 'hours' : 'clock';
  // A unit follows the digits, in quotation marks or with a backslash before each letter.
  const [, unit = ''] = /(?:[0#?]|General)((?: |"[^"\d]*"|\\\D)+)/i.exec(format) ?? [];
  return codes.includes('%') ? 'percent' : { unit: unit.replace(/["\\]/g, '').trimEnd() };
}

function numberKinds(styles: XmlElement | undefined): NumberKind[] {
  const own = childrenOf(childOf(styles, 'numFmts'), 'numFmt').map(({ attributes }) => attributes);
  const formats: Record<string, string | undefined> = { ...SSF.get_table() };
  for (const { numFmtId = '', formatCode } of own) formats[Number(numFmtId)] = formatCode?.slice(0, 255);
  return childrenOf(childOf(styles, 'cellXfs'), 'xf').map(({ attributes }) =>
    kindOf(formats[Number(attributes.numFmtId)] ?? ''),
  );
}

/** Plain or rich text. A control character is written as `_x000D_`. */
const textOf = (element: XmlElement | undefined): string =>
  (element?.children ?? [])
    .map((child) => (child.name === 't' ? child : childOf(child, 't'))?.text ?? '')
    .join('')
    .replace(/_x([\dA-F]{4})_/gi, (_whole, code: string) => String.fromCharCode(parseInt(code, 16)));

const columnOf = (reference: string) =>
  [...(/^[A-Z]{1,3}/.exec(reference)?.[0] ?? '')].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0) - 1;

interface Workbook {
  strings: string[];
  kinds: NumberKind[];
  serialOf1970: number;
}

/** A cell as text that reads the same in every region. */
function cellText(cell: XmlElement, { strings, kinds, serialOf1970 }: Workbook): string {
  const { t: type = 'n', s: style = 0 } = cell.attributes;
  const value = childOf(cell, 'v')?.text ?? '';
  if (type === 'inlineStr') return textOf(childOf(cell, 'is'));
  if (type === 's') return strings[Number(value)] ?? '';
  if (type === 'b') return value === '1' ? 'TRUE' : 'FALSE';
  // A program that writes formulas may leave their values to Excel. The preview then shows what is missing.
  if (type === 'n' && value === '' && childOf(cell, 'f')) return `=${childOf(cell, 'f')!.text}`;
  const number = Number(value);
  if (type !== 'n' || value === '' || !Number.isFinite(number)) return value;
  const kind = kinds[Number(style)] ?? { unit: '' };
  if (kind === 'percent') return `${numberText(number * 100)}%`;
  if (kind === 'clock') return SSF.format('[h]:mm', Math.round(number * DAY) / DAY) || value;
  if (kind === 'hours') return `${numberText(number * 24)} h`;
  if (kind !== 'date') return numberText(number) + kind.unit;
  const wall = Math.round((number - serialOf1970) * DAY);
  return wall >= FIRST_WALL && wall < LAST_WALL ? wallIso(wall).replace('T00:00', '').replace('T', ' ') : value;
}

function rowsOf(sheet: XmlElement | undefined, workbook: Workbook): Row[] {
  const rows: Row[] = [];
  let [number, characters] = [0, 0];
  for (const row of childrenOf(childOf(sheet, 'sheetData'), 'row')) {
    const cells: string[] = [];
    let column = -1;
    for (const cell of row.children) {
      column = Math.max(column + 1, columnOf(cell.attributes.r ?? ''));
      const text = cellText(cell, workbook);
      if (!text) continue;
      checkLimit('columns', column + 1);
      // One long string may be shared by every cell.
      checkSize((characters += text.length), 'otherMegabytes');
      cells[column] = text;
    }
    addRow(rows, (number = Number(row.attributes.r) || number + 1), cells);
  }
  return rows;
}

/** The rows of the first sheet that has headings, or else of the first that has anything, and the other sheets' names. */
export function* readXlsx(bytes: Uint8Array): Steps<{ rows: Row[]; otherSheets: string[] }> {
  const entries = yield* part(unzip(bytes, PARTS), 0, 0.2);
  function* read(path: string, from: number, to: number): Steps<XmlElement | undefined> {
    const entry = entries.get(`xl/${path}`);
    // Each part is read once, however many sheets point at it.
    entries.delete(`xl/${path}`);
    return entry && (yield* part(readXml(entry, ELEMENTS), from, to));
  }
  const book = yield* read('workbook.xml', 0.2, 0.2);
  if (!book) throw new RefusedFile({ kind: 'foreign' });
  const relations = childrenOf(yield* read('_rels/workbook.xml.rels', 0.2, 0.2), 'Relationship');
  const paths = new Map(relations.map(({ attributes }) => [attributes.Id, attributes.Target?.replace(/^\/xl\//, '')]));
  const from1904 = /^(1|true)$/.test(childOf(book, 'workbookPr')?.attributes.date1904 ?? '');
  const workbook: Workbook = {
    kinds: numberKinds(yield* read('styles.xml', 0.2, 0.2)),
    strings: childrenOf(yield* read('sharedStrings.xml', 0.2, 0.5), 'si').map(textOf),
    serialOf1970: SERIAL_OF_1970 - (from1904 ? DAYS_TO_1904 : 0),
  };

  const sheets = childrenOf(childOf(book, 'sheets'), 'sheet').filter(
    ({ attributes }) => !/hidden/i.test(attributes.state ?? ''),
  );
  let best: { sheet?: XmlElement; rows: Row[]; score: number } = { rows: [], score: -1 };
  for (const sheet of sheets) {
    const id = Object.entries(sheet.attributes).find(([name]) => name.endsWith(':id'))?.[1];
    const rows = rowsOf(yield* read(paths.get(id) ?? '', 0.5, 1), workbook);
    const score = headingRowOf(rows.slice(0, TITLE_ROWS).map(({ cells }) => cells))?.score ?? 0;
    if (rows.length > 0 && score > best.score) best = { sheet, rows, score };
    if (score > 1) break;
  }
  const others = sheets.filter((sheet) => sheet !== best.sheet);
  return { rows: best.rows, otherSheets: others.map(({ attributes }) => attributes.name ?? '') };
}
