import type { TaskPatch } from '../edits/save-task';
import type { Locale } from '../model/records';
import { foldText } from '../queries/search';
import { closeOf, openingOf, type Calendar } from '../time/calendar';
import { readDuration, readTaskLine } from './task-line';
import { readDate, readNumber, type DateOrder } from './values';

/** The language, date order and calendar by which typed text is read. */
export interface TypingConventions {
  locale: Locale;
  dateOrder: DateOrder;
  calendar: Calendar;
}

const NAME_HEADING = /^((TASK )?NAME|TASK|TITLE|ACTIVITY|NOM|TACHE|AUFGABE|VORGANG(SNAME)?|NOMBRE|TAREA)$/;
const DAYS_HEADING = /^(DURATION|DUREE|DAUER|DURACION|DAYS|JOURS|TAGE|DIAS)( \((DAYS|JOURS|TAGE|DIAS|[DJT])\))?$/;
const LIST_MARKER = /^(?:[-*+•◦▪–—]\s+(?:\[[ xX]?\]\s+)?|\[[ xX]?\]\s+|\d{1,4}[.)]\s+)/;
/** A cell that only numbers or marks its row: "•", "7", "1.2" or "A-10". */
const ROW_MARK = /^(?:[-*+•◦▪–—]|[A-Z]{0,4}-?\d+(?:[.-]\d+)*[.)]?)$/;
const OUTLINE_NUMBER = /^\d{1,3}(?:\.\d{1,3})*$/;
/** Only a date with its year counts, since "1.5" is a number. */
const FULL_DATE = /^\d+\D\d+\D\d\d+$/;
/** Spreadsheets put a cell in quotes if it holds a line break. */
const QUOTED_CELL = /(^|\t)"((?:[^"\t]|"")*)"(?=\t|\r?$)/gm;
const BREAK_IN_CELL = '\v';

/** The cells of each line that holds text. */
const cellsOf = (text: string): string[][] =>
  text
    .split(/[\n\r\u2028\u2029]/)
    .filter((line) => line.trim())
    .map((line) => line.split('\t').map((cell) => cell.trim()));

/** What the rows of a paste tell about their columns. One that no heading names is −1. */
interface Columns {
  name: number;
  days: number;
  /** Those that hold outline numbers, where "1.2.10" is no date. */
  numbered: ReadonlySet<number>;
}

function columnsOf(headings: readonly string[], rows: readonly string[][]): Columns {
  const name = headings.findIndex((heading) => NAME_HEADING.test(heading));
  const numbers = (cell: string, column: number) => (OUTLINE_NUMBER.test(cell) && !FULL_DATE.test(cell) ? column : []);
  return {
    name,
    days: name < 0 ? -1 : headings.findIndex((heading) => DAYS_HEADING.test(heading)),
    numbered: new Set(rows.flatMap((cells) => cells.flatMap(numbers))),
  };
}

function readRow(
  cells: readonly string[],
  columns: Columns,
  inList: boolean,
  conventions: TypingConventions,
): TaskPatch {
  const { locale, dateOrder, calendar } = conventions;
  const dates = cells.map((cell, column) => {
    const isNumber = columns.numbered.has(column) && OUTLINE_NUMBER.test(cell);
    return FULL_DATE.test(cell) && !isNumber ? readDate(cell, dateOrder, 0) : NaN;
  });
  const isText = (cell: string, column: number) =>
    cell !== '' && !ROW_MARK.test(cell) && !readDuration(cell, locale) && Number.isNaN(dates[column]);
  const nameColumn = cells[columns.name] ? columns.name : cells.findIndex(isText);
  const named = nameColumn < 0 ? cells.findIndex(Boolean) : nameColumn;
  const text = cells[named]!.replace(/\v/g, ' ').replace(inList ? LIST_MARKER : '', '');
  const typed = readTaskLine(text, locale);

  let duration = typed.milestone ? { value: 0, unit: 'day' as const } : typed.duration;
  const days: number[] = [];
  const notes: string[] = [];
  cells.forEach((cell, column) => {
    const day = days.length < 2 ? dates[column]! : NaN;
    const length = duration
      ? undefined
      : readDuration(column === columns.days && readNumber(cell) >= 0 ? `${cell}d` : cell, locale);
    if (column === named || cell === '') return;
    if (length) duration = length;
    else if (!Number.isNaN(day)) days.push(day);
    else if (column > named || !ROW_MARK.test(cell)) notes.push(cell.replace(/\v/g, '\n'));
  });

  const [first, last] = days;
  return {
    ...typed,
    ...(first !== undefined && { start: openingOf(calendar, first) }),
    ...(last !== undefined && !duration && { end: closeOf(calendar, last) }),
    ...(duration && (duration.value === 0 ? { milestone: true } : { duration })),
    ...(notes.length > 0 && { notes: notes.join('\n') }),
  };
}

/**
 * A task for each line of typed or pasted text. "Paint walls, 3d" sets a duration, and a duration of 0 makes a
 * milestone. A pasted list loses its bullets and numbers, and spreadsheet rows their heading and numbering. Their
 * other cells give the duration, the start and the end, and what is left of them becomes notes.
 */
export function readTaskLines(text: string, conventions: TypingConventions): TaskPatch[] {
  const joinCell = (whole: string, before: string, cell: string) =>
    cell.includes('\n') ? before + cell.replace(/""/g, '"').replace(/\r?\n/g, BREAK_IN_CELL) : whole;
  const rows = cellsOf(text.includes('\t') ? text.replace(QUOTED_CELL, joinCell) : text);
  const headings = rows.length > 1 && rows[0]!.length > 1 ? rows[0]!.map(foldText) : [];
  const columns = columnsOf(headings, rows);
  return rows.slice(columns.name < 0 ? 0 : 1).map((cells) => readRow(cells, columns, rows.length > 1, conventions));
}

/** An item of a short list for each line of typed or pasted text. A pasted list loses its bullets and numbers. */
export function readItemLines(text: string): string[] {
  return cellsOf(text).map((cells, _index, rows) => {
    const [first = '', ...rest] = cells.filter(Boolean);
    const line = (rest.length > 0 && ROW_MARK.test(first) ? rest : [first, ...rest]).join(' ');
    return rows.length > 1 ? line.replace(LIST_MARKER, '') : line;
  });
}
