import type { TaskPatch } from '../edits/save-task';
import { foldText } from '../queries/search';
import { DURATION_UNITS, type Duration, type DurationUnit } from '../time/duration';
import { readNumber } from './values';

/** In the app's four languages. A bare "m" is missing on purpose: it is as likely to mean metres. */
const UNIT_WORDS: Record<DurationUnit, RegExp> = {
  min: /^MIN(S|UTES?|UTEN|UTOS?)?$/,
  hour: /^(H|HRS?|HOURS?|HEURES?|STD|STUNDEN?|HORAS?)$/,
  day: /^(D|DAYS?|J|JOURS?|T|TAGE?|DIAS?)$/,
  week: /^(W|WKS?|WEEKS?|SEM|SEMAINES?|WO|WOCHEN?|SEMANAS?)$/,
};

const LIST_MARKER = /^(?:[-*+•◦▪–—]\s+(?:\[[ xX]?\]\s+)?|\[[ xX]?\]\s+|\d{1,4}[.)]\s+)/;
const TRAILING_DURATION = /^(.*\S)\s*(?:,\s+|;\s*)(\d+(?:[.,]\d+)?\s*[^\s\d,;]+)$/;

function readDuration(text: string): Duration | undefined {
  const [, number = '', word = ''] = /^([\d.,]+) ?(\D+?)\.?$/.exec(foldText(text)) ?? [];
  const value = readNumber(number);
  const unit = DURATION_UNITS.find((known) => UNIT_WORDS[known].test(word));
  return unit && value >= 0 ? { value, unit } : undefined;
}

/** The lines that hold text, less a spreadsheet's column of bullets or numbers. */
const linesOf = (text: string): string[] =>
  text
    .split(/[\n\r\u2028\u2029]/)
    .filter((line) => line.trim())
    .map((line) => line.trim().replace(/^([-*+•◦▪–—]|\d{1,4}[.)]?)\t/, ''));

function readLine(line: string, inList: boolean): TaskPatch {
  const [first = '', ...cells] = line
    .split('\t')
    .map((cell) => cell.trim())
    .filter(Boolean);
  const text = inList ? first.replace(LIST_MARKER, '') : first;
  const [, before = '', tail = ''] = (text.length <= 1000 && TRAILING_DURATION.exec(text)) || [];
  const inline = readDuration(tail);
  const durationCell = inline ? -1 : cells.findIndex(readDuration);
  const duration = inline ?? readDuration(cells[durationCell] ?? '');
  const notes = cells.filter((_, index) => index !== durationCell).join('\n');
  return {
    name: inline ? before : text,
    ...(duration && (duration.value === 0 ? { milestone: true } : { duration })),
    ...(notes && { notes }),
  };
}

/**
 * A task for each line of typed or pasted text. "Paint walls, 3d" sets a duration, and a duration of 0 makes a
 * milestone. A pasted list loses its bullets and numbers. Of a spreadsheet's further cells, one may hold the
 * duration, and the rest become notes.
 */
export function readTaskLines(text: string): TaskPatch[] {
  return linesOf(text).map((line, _index, lines) => readLine(line, lines.length > 1));
}

/** An item of a short list for each line of typed or pasted text. A pasted list loses its bullets and numbers. */
export function readItemLines(text: string): string[] {
  return linesOf(text).map((line, _index, lines) =>
    (lines.length > 1 ? line.replace(LIST_MARKER, '') : line).replace(/\t+/g, ' ').trim(),
  );
}
