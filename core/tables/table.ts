import { foldText } from '../queries/search';
import { writtenDate, type DateSurroundings } from './dates';
import { headingRowOf, headingScore, readHeading, TITLE_ROWS } from './headings';
import { readLength } from './lengths';
import { isBlank, type Row } from './rows';

/** Rows, parted into the headings, the tasks, and what stands around them. */
export interface Table {
  all: readonly Row[];
  /** Empty if there are none. */
  headings: string[];
  rows: Row[];
  width: number;
  /** A title above the tasks, and a total or another table below them. */
  around: Row[];
}

const hasDigit = ({ cells }: Row) => cells.some((cell) => /\d/.test(cell));
const filledIn = ({ cells }: Row) => cells.filter((cell) => !isBlank(cell));

/** Headings in words that we do not know still stand above dates or durations, and hold no number themselves. */
function leadsWithUnknownHeadings([first, ...others]: readonly Row[], surroundings: DateSurroundings): boolean {
  if (!first || others.length === 0 || hasDigit(first)) return false;
  const isValue = (heading: string, cell = '') =>
    readLength(cell) ?? writtenDate(cell, surroundings)?.unmistakable ?? (readHeading(heading) && /^\d/.test(cell));
  const below = others.slice(0, TITLE_ROWS);
  return first.cells.some(
    (heading, column) => !isBlank(heading) && below.every(({ cells }) => isValue(heading, cells[column])),
  );
}

/** The position of the row that holds the headings, or −1. */
export function findHeadings(rows: readonly Row[], surroundings: DateSurroundings): number {
  const known = headingRowOf(rows.slice(0, TITLE_ROWS).map(({ cells }) => cells));
  return known?.index ?? (leadsWithUnknownHeadings(rows, surroundings) ? 0 : -1);
}

const followsEmptyRow = (rows: readonly Row[], index: number) =>
  index > 0 && rows[index]!.number > rows[index - 1]!.number + 1;

/** Without headings, a title shows by having one cell, and a leading "#" or an empty row below it. */
function titleLength(rows: readonly Row[]): number {
  const firstWide = rows.findIndex((row) => filledIn(row).length > 1);
  const isComment = firstWide > 0 && rows.slice(0, firstWide).every(({ cells }) => cells[0]!.startsWith('# '));
  return isComment || followsEmptyRow(rows, firstWide) ? firstWide : 0;
}

const TOTAL = /^((GRAND |SUB)?TOTAL(S|ES)?|SUM|SUMME|GESAMT(SUMME)?|SOMME|SUMA):?$/;

/** How many rows are tasks. GanttProject writes its resources below them, and spreadsheets a sum. */
function taskCount(rows: readonly Row[]): number {
  const nextTable = rows.findIndex(
    (row, index) => followsEmptyRow(rows, index) && !hasDigit(row) && headingScore(row.cells) > 1,
  );
  if (nextTable >= 0) return nextTable;
  const [label = ''] = rows.length > 1 ? filledIn(rows.at(-1)!) : [];
  return rows.length - Number(TOTAL.test(foldText(label)));
}

export function tableOf(all: readonly Row[], headingsAt: number): Table {
  const headings = all[headingsAt]?.cells.map((cell) => cell.trim()) ?? [];
  const above = headingsAt < 0 ? titleLength(all) : headingsAt;
  const isRepeat = ({ cells }: Row) => headings.length > 1 && headings.every((text, at) => text === cells[at]?.trim());
  const body = all.slice(headingsAt < 0 ? above : above + 1).filter((row) => !isRepeat(row));
  const rows = body.slice(0, taskCount(body));
  return {
    all,
    headings,
    rows,
    width: rows.reduce((widest, { cells }) => Math.max(widest, cells.length), headings.length),
    around: [...all.slice(0, above), ...body.slice(rows.length)],
  };
}

/** The cells of a column that hold something. */
export const cellsIn = ({ rows }: Table, column: number): string[] =>
  rows.flatMap(({ cells }) => cells[column]?.trim() || []);
