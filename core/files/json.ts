import type { Values } from '../model/groups';
import { checkLimit, checkSize, orRefuse, RefusedFile } from './causes';

const [QUOTE, BACKSLASH, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = [...'"\\[]{}'].map((c) => c.charCodeAt(0));

/** The file's object holds lists, and those hold the records. */
const RECORD_DEPTH = 3;

/** The position of the quote that closes a string, or the file's length. */
function stringEnd(bytes: Uint8Array, opening: number): number {
  for (let quote = bytes.indexOf(QUOTE!, opening + 1); quote >= 0; quote = bytes.indexOf(QUOTE!, quote + 1)) {
    let slashes = 0;
    while (bytes[quote - slashes - 1] === BACKSLASH) slashes++;
    if (slashes % 2 === 0) return quote;
  }
  return bytes.length;
}

/** Where each record starts and ends. Refuses what would exhaust the parser's stack or memory. */
function findRecords(bytes: Uint8Array): { starts: number[]; ends: number[]; isCutOff: boolean } {
  const starts: number[] = [];
  const ends: number[] = [];
  let depth = 0;
  let opened = 0;
  for (let at = 0; at < bytes.length; at++) {
    const code = bytes[at];
    if (code === QUOTE) at = stringEnd(bytes, at);
    else if (code === CLOSE_LIST || code === CLOSE_OBJECT) {
      if (depth-- === RECORD_DEPTH) ends.push(at + 1);
    } else if (code === OPEN_LIST || code === OPEN_OBJECT) {
      checkLimit('depth', ++depth);
      // A record may hold a list.
      checkLimit('records', ++opened / 2);
      if (depth === RECORD_DEPTH) starts.push(at);
    }
  }
  return { starts, ends, isCutOff: depth > 0 };
}

/**
 * The object or list that a file holds. Records are parsed one by one, since Hermes needs several times a text's size
 * to parse it. In the frame around them, a list with its number stands for each.
 */
export function parseFile(bytes: Uint8Array): object {
  checkSize(bytes.length);
  const { starts, ends, isCutOff } = findRecords(bytes);
  if (isCutOff) throw new RefusedFile({ kind: 'truncated' });
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const textAt = (from?: number, to?: number) => orRefuse('notText', () => decoder.decode(bytes.subarray(from, to)));
  const parse = (text: string): Values => orRefuse('notJson', () => JSON.parse(text));

  const marked = starts.map((start, index) => `${textAt(ends[index - 1], start)}[${index}]`);
  const frame = (marked.join('') + textAt(ends.at(-1))).trim();
  if (frame === '') throw new RefusedFile({ kind: 'empty' });
  if (!/^[[{]/.test(frame)) throw new RefusedFile({ kind: 'foreign' });
  const file = parse(frame);
  for (const member of Object.values(file)) {
    if (typeof member !== 'object') continue;
    const list = member as Record<string, unknown>;
    for (const key in list) {
      const mark = list[key];
      if (Array.isArray(mark)) list[key] = parse(textAt(starts[mark[0]], ends[mark[0]]));
    }
  }
  return file;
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
