import type { Locale } from '../model/records';
import type { Taggable } from './tags';
import { readTaskLine, type TaskLine } from './task-line';

export const LIST_MARKER = /^(?:[-*+•◦▪–—]\s+(?:\[[ xX]?\]\s+)?|\[[ xX]?\]\s+|\d{1,4}[.)]\s+)/;
/** A cell that only numbers or marks its row: "•", "7", "1.2" or "A-10". */
export const ROW_MARK = /^(?:[-*+•◦▪–—]|[A-Z]{0,4}-?\d+(?:[.-]\d+)*[.)]?)$/;

/** The lines that are not blank, each with its cells joined, less one that only marks the row. */
export function filledLines(text: string): string[] {
  const lines = text.split(/[\n\r\u2028\u2029]/).filter((line) => line.trim());
  return lines.map((line) => {
    const [first = '', ...rest] = line.split('\t').flatMap((cell) => cell.trim() || []);
    return (rest.length > 0 && ROW_MARK.test(first) ? rest : [first, ...rest]).join(' ');
  });
}

/** An item of a short list for each line of typed or pasted text. A pasted list loses its bullets and numbers. */
export function readItemLines(text: string): string[] {
  const lines = filledLines(text);
  return lines.length > 1 ? lines.map((line) => line.replace(LIST_MARKER, '')) : lines;
}

/** A task for each line of a plain list. Tables have their own reader, in `core/tables`. */
export const readTaskLines = (text: string, locale: Locale, known: Taggable): TaskLine[] =>
  readItemLines(text).map((line) => readTaskLine(line, locale, known));
