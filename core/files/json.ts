import type { Values } from '../model/groups';
import { checkLimit, checkSize, RefusedFile } from './causes';

const [QUOTE, BACKSLASH, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = [...'"\\[]{}'].map((c) => c.charCodeAt(0));

/** The position of the quote that closes a string, or the text's length. */
function stringEnd(text: string, opening: number): number {
  for (let quote = text.indexOf('"', opening + 1); quote >= 0; quote = text.indexOf('"', quote + 1)) {
    let slashes = 0;
    while (text.charCodeAt(quote - slashes - 1) === BACKSLASH) slashes++;
    if (slashes % 2 === 0) return quote;
  }
  return text.length;
}

/** Refuses what would exhaust the parser's stack or memory, and gives the number of brackets that are left open. */
function measure(text: string): number {
  let depth = 0;
  let opened = 0;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (code === QUOTE) at = stringEnd(text, at);
    else if (code === CLOSE_LIST || code === CLOSE_OBJECT) depth--;
    else if (code === OPEN_LIST || code === OPEN_OBJECT) {
      checkLimit('depth', ++depth);
      // A record may hold a list.
      checkLimit('records', ++opened / 2);
    }
  }
  return depth;
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new RefusedFile({ kind: 'notText' });
  }
}

/** The object or list that a file holds. */
export function parseFile(bytes: Uint8Array): object {
  checkSize(bytes.length);
  const text = decode(bytes).trim();
  if (text === '') throw new RefusedFile({ kind: 'empty' });
  if (!/^[[{]/.test(text)) throw new RefusedFile({ kind: 'foreign' });
  const open = measure(text);
  try {
    return JSON.parse(text) as object;
  } catch {
    throw new RefusedFile({ kind: open > 0 ? 'truncated' : 'notJson' });
  }
}

/** Makes a function that takes the named keys of an object, in any letter case. A null counts as absent. */
export function keyPicker(names: readonly string[]): (record: Values) => Record<string, unknown> {
  const byLowerCase = new Map(names.map((name) => [name.toLowerCase(), name]));
  return (record) => {
    const picked: Record<string, unknown> = {};
    for (const key in record) {
      const name = byLowerCase.get(key.toLowerCase());
      if (name && record[key] !== null && (key === name || !(name in picked))) picked[name] = record[key];
    }
    return picked;
  };
}
