import { filledLines, readItemLines } from './task-lines';

const TICK_BOX = /^(?:[-*+•◦▪–—]\s+|\d{1,4}[.)]\s+)?\[([ xX]?)\]\s+(.+)/;

/** An item for each line of typed or pasted text. One that starts with "[x]", after any bullet or number, is done. */
export function readChecklist(text: string): { text: string; done: boolean }[] {
  const items = readItemLines(text);
  return filledLines(text).map((line, index) => {
    const [, tick = '', item = items[index]!] = TICK_BOX.exec(line) ?? [];
    return { text: item, done: tick.trim() !== '' };
  });
}
