import { writeMsProject } from '../ms-project/write';
import type { Plan } from '../plan/plan';
import { tableCells, tableText, type TableTexts } from '../tables/write-table';
import { writeXlsx } from '../tables/xlsx-write';
import { exportFile } from './export';

export type ExportFormat = 'pj2' | 'csv' | 'xlsx' | 'xml';

export interface ExportTexts extends TableTexts {
  /** Where the comma marks decimals, Excel expects a semicolon. */
  separator: ',' | ';';
}

/** Without it, Excel takes UTF-8 for the system's own encoding. */
const BYTE_ORDER_MARK = '\ufeff';

export function exportAs(format: ExportFormat, plan: Plan, texts: ExportTexts): Uint8Array<ArrayBuffer> {
  if (format === 'pj2') return exportFile(plan);
  if (format === 'xml') return new TextEncoder().encode(writeMsProject(plan));
  const cells = tableCells(plan, plan.tasks, texts);
  if (format === 'xlsx') return writeXlsx(cells);
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${tableText(cells, texts.separator)}\r\n`);
}
