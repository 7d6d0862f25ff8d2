import type { TaskPatch } from '../edits/save-task';
import type { Locale } from '../model/records';
import { foldText } from '../queries/search';
import type { Duration, DurationUnit } from '../time/duration';
import { readTags, type Tag, type Taggable } from './tags';
import { unitNamed } from './units';
import { readNumber } from './values';

/** Single letters count in lower case only, and "m" not at all: "60 W" and "30m" are as likely watts and metres. */
const UNIT_LETTERS: Record<string, DurationUnit | undefined> = { h: 'hour', d: 'day', w: 'week' };
const OWN_DAY_LETTER: Partial<Record<Locale, string>> = { de: 't', fr: 'j' };

const TRAILING_DURATION = /(?:,\s+|;\s*|(?<=\D),)(\d{1,9}(?:[.,]\d{1,6}){0,3}\s?[^\s\d,;]{1,9})$/;

const IN_THOUSANDS = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?!\2)([.,]\d+)?$/;

/** Three digits after the language's thousands mark are thousands, and so is "000" after either mark. */
function readAmount(text: string, locale: Locale): number {
  const [, whole = '', mark, decimals = ''] = IN_THOUSANDS.exec(text) ?? [];
  const isGrouped = mark === (locale === 'en' ? ',' : '.') || whole.endsWith('000') || decimals !== '';
  return readNumber(isGrouped ? whole.replace(/\D/g, '') + decimals : text);
}

function readDuration(text: string, locale: Locale): Duration | undefined {
  const [, number = '', gap, word = ''] = /^([\d.,]+)(\s?)([^\d\s.?]+)[.?]?$/.exec(text) ?? [];
  const value = readAmount(number, locale);
  const ownLetter = word === OWN_DAY_LETTER[locale] && !gap ? 'day' : undefined;
  const unit = word.length === 1 ? (UNIT_LETTERS[word] ?? ownLetter) : unitNamed(foldText(word));
  return unit && value >= 0 ? { value, unit } : undefined;
}

function readNameAndLength(text: string, locale: Locale): TaskPatch {
  const trailing = TRAILING_DURATION.exec(text);
  const duration = trailing?.index ? readDuration(trailing[1]!, locale) : undefined;
  if (!duration) return { name: text };
  const name = text.slice(0, trailing!.index).trim();
  return duration.value === 0 ? { name, milestone: true } : { name, duration };
}

export interface TaskLine extends TaskPatch {
  tags?: readonly Tag[];
}

/**
 * One typed line. "Paint walls, 3d" sets a duration, and a duration of 0 makes a milestone. "@Ana" names a resource and
 * "#Finishes" a phase, anywhere in the line.
 */
export function readTaskLine(line: string, locale: Locale, known: Taggable): TaskLine {
  const { text, tags } = readTags(line, known);
  return { ...readNameAndLength(text, locale), ...(tags.length > 0 && { tags }) };
}
