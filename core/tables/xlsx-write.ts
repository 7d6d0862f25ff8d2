import { strToU8, zipSync } from 'fflate';
import { NOT_IN_XML, XML_DECLARATION, xmlText } from '../files/xml';
import { DAY, minuteOfDay } from '../time/wall';
import { SERIAL_OF_1970 } from './dates';
import { cellText, type Cell } from './write-table';

const OFFICE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const PACKAGE = 'http://schemas.openxmlformats.org/package/2006';
const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const TYPE = 'application/vnd.openxmlformats';

/** By their place in `cellXfs`. */
const STYLES = { text: 1, heading: 2, date: 3, percent: 4 };
const style = (format: number, font = 0) =>
  `<xf numFmtId="${format}" fontId="${font}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>`;
const font = (bold: string) => `<font>${bold}<sz val="11"/><name val="Calibri"/></font>`;
const relations = (targets: Record<string, string>) =>
  `<Relationships xmlns="${PACKAGE}/relationships">${Object.entries(targets)
    .map(([type, target]) => `<Relationship Id="${type}" Type="${OFFICE}/${type}" Target="${target}"/>`)
    .join('')}</Relationships>`;
const override = (path: string, type: string) =>
  `<Override PartName="/xl/${path}" ContentType="${TYPE}-officedocument.spreadsheetml.${type}+xml"/>`;

const FIXED_PARTS = {
  '[Content_Types].xml': `<Types xmlns="${PACKAGE}/content-types"><Default Extension="rels" ContentType="${TYPE}-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/>${override('workbook.xml', 'sheet.main')}${override('worksheets/sheet1.xml', 'worksheet')}${override('styles.xml', 'styles')}</Types>`,
  '_rels/.rels': relations({ officeDocument: 'xl/workbook.xml' }),
  'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${OFFICE}"><sheets><sheet name="Gantry" sheetId="1" r:id="worksheet"/></sheets></workbook>`,
  'xl/_rels/workbook.xml.rels': relations({ worksheet: 'worksheets/sheet1.xml', styles: 'styles.xml' }),
  'xl/styles.xml': `<styleSheet ${MAIN}><fonts>${font('')}${font('<b/>')}</fonts><fills><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills><borders><border/></borders><cellStyleXfs><xf/></cellStyleXfs><cellXfs>${style(0)}${style(49)}${style(49, 1)}${style(22)}${style(9)}</cellXfs></styleSheet>`,
};

/** Spreadsheets count the days before March 1900 wrongly. */
const FIRST_SERIAL = 61;

const escapeControls = (text: string) =>
  text
    .replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_')
    .replace(NOT_IN_XML, (control) => `_x${control.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`);

function cellXml(cell: Cell, reference: string, textStyle: number): string {
  const number = (value: number, styled = 0) => `<c r="${reference}" s="${styled}"><v>${value}</v></c>`;
  if (cell === '') return '';
  if (typeof cell === 'number') return number(cell);
  if (typeof cell === 'object' && 'percent' in cell) return number(cell.percent / 100, STYLES.percent);
  // As a number, midnight could not be told from a date without a time.
  if (typeof cell === 'object' && minuteOfDay(cell.wall) > 0 && cell.wall / DAY + SERIAL_OF_1970 >= FIRST_SERIAL) {
    return number(cell.wall / DAY + SERIAL_OF_1970, STYLES.date);
  }
  const text = xmlText(escapeControls(cellText(cell)));
  return `<c r="${reference}" s="${textStyle}" t="inlineStr"><is><t xml:space="preserve">${text}</t></is></c>`;
}

/** A workbook of one sheet, of up to 26 columns. Text is stored as text, so none is ever a formula. */
export function writeXlsx(rows: readonly (readonly Cell[])[]): Uint8Array<ArrayBuffer> {
  const widths = rows[0]!.map((_heading, column) => {
    const longest = Math.max(...rows.slice(0, 100).map((cells) => cellText(cells[column]!).length));
    return `<col min="${column + 1}" max="${column + 1}" width="${Math.min(longest, 50) + 3}" customWidth="1"/>`;
  });
  const data = rows.map((cells, index) => {
    const textStyle = index === 0 ? STYLES.heading : STYLES.text;
    const xml = cells.map((cell, column) =>
      cellXml(cell, `${String.fromCharCode(65 + column)}${index + 1}`, textStyle),
    );
    return `<row r="${index + 1}">${xml.join('')}</row>`;
  });
  const sheet = `<worksheet ${MAIN}><cols>${widths.join('')}</cols><sheetData>${data.join('')}</sheetData></worksheet>`;
  const parts = Object.entries({ ...FIXED_PARTS, 'xl/worksheets/sheet1.xml': sheet });
  const files = Object.fromEntries(parts.map(([path, xml]) => [path, strToU8(XML_DECLARATION + xml)]));
  return zipSync(files, { level: 1, mtime: '2000-01-01T12:00' }) as Uint8Array<ArrayBuffer>;
}
