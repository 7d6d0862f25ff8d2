import { readItemLines } from './task-lines';

const TICK_BOX = /^\s*(?:[-*+•]\s+)?\[([ xX]?)\]\s+(?=\S)/;

/** An item for each line of typed or pasted text. One that starts with "[x]" is done. */
export function readChecklist(text: string): { text: string; done: boolean }[] {
  const written = text.split(/[\n\r\u2028\u2029]/).filter((line) => line.trim());
  return readItemLines(text).map((line, index) => ({
    text: line.replace(TICK_BOX, ''),
    done: Boolean(TICK_BOX.exec(written[index]!)?.[1]?.trim()),
  }));
}
