import { ROW_MARK } from '../typed/task-lines';
import { readClipboard } from './csv';
import type { DateSurroundings } from './dates';
import { headingScore } from './headings';
import { meaningsOf } from './meanings';
import { isBlank, type Row } from './rows';
import { findHeadings, tableOf, type Table } from './table';

/** A typed line's resource, phase or decimal comma. */
const TYPED_MARKS = /[@#]|\d,\d/;

/** An item of a list may be indented by tabs, and a word processor puts one after its bullet. */
function isListItem({ cells }: Row): boolean {
  const filled = cells.filter((cell) => !isBlank(cell));
  return filled.length === 1 || (filled.length === 2 && ROW_MARK.test(filled[0]!.trim()));
}

/** The table that pasted text holds. Undefined for a plain list, whose names may well have commas in them. */
export function pastedTable(text: string, surroundings: DateSurroundings): Table | undefined {
  const { rows, separator } = readClipboard(text);
  if (rows.length === 0) return undefined;
  const headingsAt = rows.length > 1 || headingScore(rows[0]!.cells) > 1 ? findHeadings(rows, surroundings) : -1;
  const table = tableOf(rows, headingsAt);
  if (headingsAt >= 0 || rows.some(({ cells }) => cells.some((cell) => cell.includes('\n')))) return table;
  if (table.width === 1) return undefined;

  const meanings = meaningsOf(table, surroundings);
  if (meanings.includes('start')) return table;
  if (separator === '\t') return rows.every(isListItem) && !meanings.includes('duration') ? undefined : table;
  // "Dig, 2d" is a typed line, and in "Buy sand, gravel" the comma is part of the name.
  const isTyped = table.width === 2 && meanings[1] === 'duration';
  const hasValues =
    meanings.includes('percent') || (meanings.slice(0, -1).includes('duration') && !TYPED_MARKS.test(text));
  const isProse = separator === ',' && text.includes(', ') && !hasValues;
  return rows.length > 1 && !isTyped && !isProse && rows.every(({ cells }) => cells.length > 1) ? table : undefined;
}
