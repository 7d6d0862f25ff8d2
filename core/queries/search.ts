import type { Task } from '../plan/plan';

/** Accents in Latin, Greek and Cyrillic, and the optional vowel points of Hebrew and Arabic. */
const DIACRITICS = /[\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]/g;

/** Letters that Unicode does not take apart. */
const ASCII_FORMS: Record<string, string> = { Ø: 'O', Ł: 'L', Đ: 'D', Ħ: 'H', Œ: 'OE', Æ: 'AE', ẞ: 'SS' };
const HAS_ASCII_FORM = new RegExp(`[${Object.keys(ASCII_FORMS).join('')}]`, 'g');
/** Keyboards differ in the apostrophes and quotation marks that they type. */
const QUOTES = /["`‘’‚‛“”„‟‹›«»ʼ「」『』׳״]/g;

/** Upper case is the fold that also joins ß with ss and the two Greek sigmas. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(DIACRITICS, '')
    .toUpperCase()
    .replace(HAS_ASCII_FORM, (letter) => ASCII_FORMS[letter]!)
    .replace(QUOTES, "'")
    .replace(/\s\s+|[^\S ]/g, ' ')
    .trim();

/** The words of a search, folded. */
export const searchWords = (text: string): string[] => foldText(text).split(' ').filter(Boolean);

const holdsAll = (text: string, words: readonly string[]) => words.every((word) => text.includes(word));

/** The items whose name holds every word of the text. */
export function matchingNames<Item extends { name: string }>(items: readonly Item[], text: string): Item[] {
  const words = searchWords(text);
  return items.filter((item) => holdsAll(foldText(item.name), words));
}

const folded = new WeakMap<Task['record'], string>();

/** Whether a task's name and notes hold all of the `searchWords`, in any order. */
export function mentions({ record }: Task, words: readonly string[]): boolean {
  let text = folded.get(record);
  if (text === undefined) folded.set(record, (text = `${foldText(record.name)}\n${foldText(record.notes)}`));
  return holdsAll(text, words);
}
