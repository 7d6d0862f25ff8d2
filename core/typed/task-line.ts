import type { TaskPatch } from '../edits/save-task';
import type { Locale } from '../model/records';
import { foldText } from '../queries/search';
import type { Duration, DurationUnit } from '../time/duration';
import { unitNamed } from './units';
import { readNumber } from './values';

/** Single letters count in lower case only, and "m" not at all: "60 W" and "30m" are as likely watts and metres. */
const UNIT_LETTERS: Record<string, DurationUnit | undefined> = { h: 'hour', d: 'day', w: 'week' };
const OWN_DAY_LETTER: Partial<Record<Locale, string>> = { de: 't', fr: 'j' };

const TRAILING_DURATION = /(?:,\s+|;\s*|(?<=\D),)(\d{1,9}(?:[.,]\d{1,6})?\s?[^\s\d,;]{1,9})$/;

function readDuration(text: string, locale: Locale): Duration | undefined {
  const [, number = '', gap, word = ''] = /^([\d.,]+)(\s?)([^\d\s.?]+)[.?]?$/.exec(text) ?? [];
  const value = readNumber(number);
  const ownLetter = word === OWN_DAY_LETTER[locale] && !gap ? 'day' : undefined;
  const unit = word.length === 1 ? (UNIT_LETTERS[word] ?? ownLetter) : unitNamed(foldText(word));
  return unit && value >= 0 ? { value, unit } : undefined;
}

/** One typed line. "Paint walls, 3d" sets a duration, and a duration of 0 makes a milestone. */
export function readTaskLine(text: string, locale: Locale): TaskPatch {
  const trailing = TRAILING_DURATION.exec(text);
  const duration = trailing?.index ? readDuration(trailing[1]!, locale) : undefined;
  if (!duration) return { name: text };
  const name = text.slice(0, trailing!.index).trim();
  return duration.value === 0 ? { name, milestone: true } : { name, duration };
}
