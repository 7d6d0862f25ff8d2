import type { TaskPatch } from '../edits/save-task';
import type { Locale } from '../model/records';
import { foldText } from '../queries/search';
import { closeOf, openingOf, type Calendar } from '../time/calendar';
import { DURATION_UNITS, type Duration, type DurationUnit } from '../time/duration';
import { readDate, readNumber, type DateOrder } from './values';

/** How the user writes. */
export interface Habits {
  locale: Locale;
  dateOrder: DateOrder;
  calendar: Calendar;
}

/** In the app's four languages. */
const UNIT_WORDS: Record<DurationUnit, RegExp> = {
  min: /^MIN(S|UTES?|UTEN|UTOS?)?$/,
  hour: /^(HRS?|HOURS?|HEURES?|STD|STUNDEN?|HORAS?)$/,
  day: /^(DAYS?|JOURS?|TAGE?|DIAS?)$/,
  week: /^(WKS?|WEEKS?|SEM|SEMAINES?|WO|WOCHEN?|SEMANAS?)$/,
};

/** Single letters count in lower case only, and "m" not at all: "60 W" and "30m" are as likely watts and metres. */
const UNIT_LETTERS: Record<string, DurationUnit | undefined> = { h: 'hour', d: 'day', w: 'week' };
const OWN_DAY_LETTER: Partial<Record<Locale, string>> = { de: 't', fr: 'j' };

const NAME_HEADING = /^((TASK )?NAME|TASK|TITLE|ACTIVITY|NOM|TACHE|AUFGABE|VORGANG(SNAME)?|NOMBRE|TAREA)$/;
const DAYS_HEADING = /^(DURATION|DUREE|DAUER|DURACION|DAYS|JOURS|TAGE|DIAS)( \((DAYS|JOURS|TAGE|DIAS|[DJT])\))?$/;
const LIST_MARKER = /^(?:[-*+•◦▪–—]\s+(?:\[[ xX]?\]\s+)?|\[[ xX]?\]\s+|\d{1,4}[.)]\s+)/;
/** A cell that only numbers or marks its row: "•", "7", "1.2" or "A-10". */
const ROW_MARK = /^(?:[-*+•◦▪–—]|[A-Z]{0,4}-?\d+(?:[.-]\d+)*[.)]?)$/;
const TRAILING_DURATION = /(?:,\s+|;\s*|(?<=\D),)(\d{1,9}(?:[.,]\d{1,6})?\s?[^\s\d,;]{1,9})$/;
/** Spreadsheets put a cell in quotes if it holds a line break. */
const QUOTED_CELL = /(^|\t)"((?:[^"\t]|"")*)"(?=\t|\r?$)/gm;
const BREAK_IN_CELL = '\v';

function readDuration(text: string, locale: Locale): Duration | undefined {
  const [, number = '', gap, word = ''] = /^([\d.,]+)(\s?)([^\d\s.?]+)[.?]?$/.exec(text) ?? [];
  const value = readNumber(number);
  const ownLetter = word === OWN_DAY_LETTER[locale] && !gap ? 'day' : undefined;
  const unit =
    word.length === 1
      ? (UNIT_LETTERS[word] ?? ownLetter)
      : DURATION_UNITS.find((known) => UNIT_WORDS[known].test(foldText(word)));
  return unit && value >= 0 ? { value, unit } : undefined;
}

/** The cells of each line that holds text. */
const cellsOf = (text: string): string[][] =>
  text
    .split(/[\n\r\u2028\u2029]/)
    .filter((line) => line.trim())
    .map((line) => line.split('\t').map((cell) => cell.trim()));

/** Only a date with its year, since "1.5" is a number. */
const readDateCell = (cell: string, order: DateOrder) =>
  /^\d+\D\d+\D\d\d+$/.test(cell) ? readDate(cell, order, 0) : NaN;

function readRow(cells: readonly string[], daysColumn: number, inList: boolean, habits: Habits): TaskPatch {
  const { locale, dateOrder, calendar } = habits;
  const nameColumn = cells.findIndex((cell) => cell !== '' && !ROW_MARK.test(cell) && !readDuration(cell, locale));
  const named = nameColumn < 0 ? cells.findIndex(Boolean) : nameColumn;
  const text = cells[named]!.replace(/\v/g, ' ').replace(inList ? LIST_MARKER : '', '');
  const trailing = TRAILING_DURATION.exec(text);
  const inline = trailing?.index ? readDuration(trailing[1]!, locale) : undefined;

  let duration = inline;
  const days: number[] = [];
  const notes: string[] = [];
  cells.forEach((cell, column) => {
    const day = days.length < 2 ? readDateCell(cell, dateOrder) : NaN;
    const length = duration
      ? undefined
      : readDuration(column === daysColumn && readNumber(cell) >= 0 ? `${cell}d` : cell, locale);
    if (column === named || cell === '') return;
    if (length) duration = length;
    else if (!Number.isNaN(day)) days.push(day);
    else if (column > named) notes.push(cell.replace(/\v/g, '\n'));
  });

  const [first, last] = days;
  return {
    name: inline ? text.slice(0, trailing!.index).trim() : text,
    ...(first !== undefined && { start: openingOf(calendar, first) }),
    ...(last !== undefined && !duration && { end: closeOf(calendar, last) }),
    ...(duration && (duration.value === 0 ? { milestone: true } : { duration })),
    ...(notes.length > 0 && { notes: notes.join('\n') }),
  };
}

/**
 * A task for each line of typed or pasted text. "Paint walls, 3d" sets a duration, and a duration of 0 makes a
 * milestone. A pasted list loses its bullets and numbers, and spreadsheet rows their heading and numbering. Their
 * further cells give the duration, the start and the end, and what is left of them becomes notes.
 */
export function readTaskLines(text: string, habits: Habits): TaskPatch[] {
  const joinCell = (whole: string, before: string, cell: string) =>
    cell.includes('\n') ? before + cell.replace(/""/g, '"').replace(/\r?\n/g, BREAK_IN_CELL) : whole;
  const rows = cellsOf(text.includes('\t') ? text.replace(QUOTED_CELL, joinCell) : text);
  const headings = rows.length > 1 && rows[0]!.length > 1 ? rows[0]!.map(foldText) : [];
  const hasHeading = headings.some((heading) => NAME_HEADING.test(heading));
  const daysColumn = hasHeading ? headings.findIndex((heading) => DAYS_HEADING.test(heading)) : -1;
  return rows.slice(Number(hasHeading)).map((cells) => readRow(cells, daysColumn, rows.length > 1, habits));
}

/** An item of a short list for each line of typed or pasted text. A pasted list loses its bullets and numbers. */
export function readItemLines(text: string): string[] {
  return cellsOf(text).map((cells, _index, rows) => {
    const [first = '', ...rest] = cells.filter(Boolean);
    const line = (rest.length > 0 && ROW_MARK.test(first) ? rest : [first, ...rest]).join(' ');
    return rows.length > 1 ? line.replace(LIST_MARKER, '') : line;
  });
}
