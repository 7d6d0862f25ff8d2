import { checkLimit } from '../files/causes';

/** A row that holds something, with the number that a spreadsheet shows beside it. */
export interface Row {
  number: number;
  cells: string[];
}

/** Room for a title, and for the headings of an outline. */
const ROWS_PER_TASK = 2;
/** Excel's limit, and far more than any field holds. */
const LONGEST_CELL = 32_767;

export const isBlank = (cell: string | undefined): boolean => !cell || !/\S/.test(cell);

/** Adds a row without its empty last cells, unless it has no others. */
export function addRow(rows: Row[], number: number, cells: readonly string[]): void {
  let width = cells.length;
  while (width > 0 && isBlank(cells[width - 1])) width--;
  if (width === 0) return;
  checkLimit('columns', width);
  rows.push({ number, cells: Array.from(cells.slice(0, width), (cell = '') => cell.slice(0, LONGEST_CELL)) });
  checkLimit('tasks', rows.length / ROWS_PER_TASK);
}
