import { NO_LAG, type Amount, type PercentLag } from '../importing/source';
import { LINK_KINDS, type LinkKind } from '../model/records';
import { foldText } from '../queries/search';
import type { DurationUnit } from '../time/duration';
import { HOUR } from '../time/wall';
import { unitNamed } from '../typed/units';
import { readNumber } from '../typed/values';

/** Numbers, durations and links as cells hold them, and as Gantry writes them. */

const LONGEST = 40;

/** "1,000" is a thousand in one country and one in the next. */
const TWO_READINGS = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*(?:[.,]\d+)?$/;

/** NaN for anything that is not one certain number. */
export function readCellNumber(cell: string): number {
  const text = cell.normalize('NFKC').trim();
  if (text.length > LONGEST || TWO_READINGS.test(text)) return NaN;
  if (/^\d([.,]\d+)?E[+-]\d\d?$/i.test(text)) return Number(text.replace(',', '.'));
  const [, mark] = GROUPED.exec(text) ?? [];
  return readNumber(mark ? text.split(mark).join('') : text);
}

export function numberText(value: number): string {
  const text = String(Number(value.toFixed(9)));
  return TWO_READINGS.test(text) ? `${text}0` : text;
}

/** What one of a unit is. */
export type Unit = Amount;

/** The short forms that only a table may use, since in a typed line they could be anything. */
const SHORT_UNITS: [RegExp, DurationUnit | 'month'][] = [
  [/^(M|MN)$/, 'min'],
  [/^H$/, 'hour'],
  [/^(D|DYS?|J|JRS?|T|TG|AT|TAGEN)$/, 'day'],
  [/^(W|KW|S|SM|SEMS)$/, 'week'],
  [/^(MOS?|MONS?|MONTHS?|MOIS|MS|MONATE?N?|MESE?S?)$/, 'month'],
];
const WORKING = /^(WORKING|WORK|BUSINESS|ARBEITS|WERK)|(OUVRES?|OUVRABLES?|LABORABLES?|HABILES)$/;
/** MS Project marks elapsed time with a letter: "edays", "fTage", "joursé", "díast". */
const ELAPSED = [
  /^(ELAPSED|CALENDAR|KALENDER|K(?=T$)|E|F)/,
  /(ECOULEE?S?|CALENDAIRES?|NATURALES|TRANSCURRID[OA]S?|E|T)$/,
];
/** MS Project's defaults. */
const DAYS_IN_MONTH = { working: 20, elapsed: 30 };

/** The unit that a word names, which is folded and has letters only. */
export function readUnit(word: string): Unit | undefined {
  const forms = [word, word.replace(WORKING, ''), ...ELAPSED.map((mark) => word.replace(mark, ''))];
  for (const [index, form] of forms.entries()) {
    const unit = unitNamed(form) ?? SHORT_UNITS.find(([pattern]) => pattern.test(form))?.[1];
    const mode = index < 2 ? 'working' : 'elapsed';
    if (unit) return unit === 'month' ? { value: DAYS_IN_MONTH[mode], unit: 'day', mode } : { value: 1, unit, mode };
  }
  return undefined;
}

const DAYS: Unit = { value: 1, unit: 'day', mode: 'working' };

/** "1:30", "1:30:00", "1h30" or "1h 30m". */
const HOURS_AND_MINUTES = /^(\d+)(?::([0-5]\d)(?::00)?| ?H ?([0-5]?\d) ?(?:M|MIN)?)$/;

/** "5 days?", "1,5 Std.", "7 edays", or a bare number where its unit is given. */
export function readLength(cell: string, bare?: Unit): Amount | undefined {
  if (cell.length > LONGEST) return undefined;
  const text = foldText(cell);
  const [, hours, afterColon, minutes = afterColon] = HOURS_AND_MINUTES.exec(text) ?? [];
  // Only in a column of durations, since elsewhere it is a time of day.
  if (hours && bare) return { value: Number(hours) * HOUR + Number(minutes), unit: 'min', mode: 'working' };
  const [, number = '', rest = ''] = /^([\d.,' ]*\d(?:E[+-]\d+)?)(\D*)$/.exec(text) ?? [];
  const word = rest.replace(/\(\w+\)|[ .?-]/g, '');
  const unit = word ? readUnit(word) : bare;
  const value = readCellNumber(number);
  return unit && value >= 0 ? { ...unit, value: value * unit.value } : undefined;
}

export const readDays = (cell: string, bare: Unit = DAYS): Amount | undefined => readLength(cell, bare);

const LETTERS: Record<DurationUnit, string> = { min: 'min', hour: 'h', day: 'd', week: 'w' };

export const lengthText = ({ value, unit, mode }: Amount): string =>
  `${numberText(value)}${mode === 'elapsed' ? 'e' : ''}${LETTERS[unit]}`;

/** As MS Project writes them in English, German, French and Spanish. */
const KINDS: Record<LinkKind, string[]> = {
  FS: ['FS', 'EA', 'FD', 'FC'],
  SS: ['SS', 'AA', 'DD', 'CC'],
  FF: ['FF', 'EE'],
  SF: ['SF', 'AE', 'DF', 'CF'],
};
const LINK = new RegExp(`^([A-Z]{0,4}-?\\d[\\d.]*) ?-?(${Object.values(KINDS).flat().join('|')})? ?(?:([+-]) ?(.+))?$`);

export interface WrittenLink {
  /** The predecessor's number. */
  reference: string;
  kind: LinkKind;
  lag: Amount | PercentLag;
}

/** The links of a cell, one by one. A comma parts them, unless it stands in a lag such as "+1,5d". */
export const splitLinks = (cell: string): string[] =>
  cell
    .replace(/([+-] ?\d+),(\d+ ?(?![fsead][fsadec]\b)[a-z%])/gi, '$1.$2')
    .split(/[;,\n]/)
    .map((text) => text.trim())
    .filter(Boolean);

/** "3", "3FS+2d", "3SS-50%", or GanttProject's "3-FS=P2D". */
export function readLink(text: string): WrittenLink | undefined {
  if (text.length > LONGEST) return undefined;
  // "1-3" may be a range.
  if (/^\d+ ?[-–] ?\d+$/.test(text)) return undefined;
  const plain = foldText(text)
    .replace(/[−–]/, '-')
    .replace(/[=>]P(-?)(?=\d)/, (_whole, minus: string) => minus || '+');
  const [, reference, code = 'FS', sign, amount] = LINK.exec(plain) ?? [];
  if (reference === undefined) return undefined;
  const kind = LINK_KINDS.find((known) => KINDS[known].includes(code))!;
  if (amount === undefined) return { reference, kind, lag: NO_LAG };
  const direction = sign === '-' ? -1 : 1;
  const percent = amount.endsWith('%') ? readCellNumber(amount.slice(0, -1)) : NaN;
  if (percent >= 0) return { reference, kind, lag: { percent: direction * percent } };
  const length = readDays(amount);
  return length && { reference, kind, lag: { ...length, value: direction * length.value || 0 } };
}

export function linkText(reference: number, kind: LinkKind, lag: Amount): string {
  if (lag.value === 0) return `${reference}${kind === 'FS' ? '' : kind}`;
  return `${reference}${kind}${lag.value > 0 ? '+' : ''}${lengthText(lag)}`;
}
