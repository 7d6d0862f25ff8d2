import type { Task } from '../plan/plan';

/** Accents in Latin, Greek and Cyrillic, and the optional vowel points of Hebrew and Arabic. */
const DIACRITICS = /[\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]/g;

/** Letters that Unicode does not take apart, and the apostrophe that phone keyboards type. */
const ASCII_FORMS: Record<string, string> = { Ø: 'O', Ł: 'L', Đ: 'D', Ħ: 'H', Œ: 'OE', Æ: 'AE', ẞ: 'SS', '’': "'" };
const HAS_ASCII_FORM = new RegExp(`[${Object.keys(ASCII_FORMS).join('')}]`, 'g');

/** Upper case is the fold that also joins ß with ss and the two Greek sigmas. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(DIACRITICS, '')
    .toUpperCase()
    .replace(HAS_ASCII_FORM, (letter) => ASCII_FORMS[letter]!)
    .replace(/\s\s+|[^\S ]/g, ' ')
    .trim();

/** The items whose name holds the text. */
export function matchingNames<Item extends { name: string }>(items: readonly Item[], text: string): Item[] {
  const needle = foldText(text);
  return items.filter((item) => foldText(item.name).includes(needle));
}

const folded = new WeakMap<Task['record'], string>();

/** Tests a task's name and notes for a needle that is folded already. */
export function mentions({ record }: Task, needle: string): boolean {
  let text = folded.get(record);
  if (text === undefined) folded.set(record, (text = `${foldText(record.name)}\n${foldText(record.notes)}`));
  return text.includes(needle);
}
