import { shortened } from '../importing/shortened';
import { LIMITS } from '../model/limits';

/** File systems allow 255 bytes, and a character takes up to four. */
const LONGEST = 50;

/** What a file system or a file URL forbids, control characters, and the marks that reverse how a name reads. */
const UNSAFE = /[\\/:*?"<>|%#[\]{}^`\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069]+/g;

/** A name without its extension that every system takes: "a/b: c" gives "a-b- c". */
export function fileStem(projectName: string, suffix = ''): string {
  const safe = [...projectName.replace(UNSAFE, '-')].slice(0, LONGEST).join('');
  const stem = safe.replace(/^[\s.]+|[\s.]+$/g, '').replace(/^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i, '$1-');
  return [stem || 'Gantry', suffix.replace(UNSAFE, '-')].filter(Boolean).join(' - ');
}

/** The name for a project whose file states none. */
export const nameOfFile = (fileName: string): string =>
  shortened(fileName.replace(/(\S)\.\w+$/, '$1').trim(), LIMITS.projectName) || 'Gantry';

/** A name that no other project has: "Kitchen (imported)", then "Kitchen (imported 2)". */
export function freeName(name: string, taken: readonly string[], word: string): string {
  let free = name;
  for (let count = 1; taken.includes(free); count++) {
    const mark = ` (${word}${count > 1 ? ` ${count}` : ''})`;
    free = shortened(name, LIMITS.projectName - mark.length) + mark;
  }
  return free;
}
