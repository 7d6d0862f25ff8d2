import type { FastifyInstance } from 'fastify';
import { ApiError, SYNC_LIMITS } from '../core/sync/protocol';

/** For any body. What the parser spends depends on these far more than on the number of bytes. */
export const JSON_LIMITS = {
  depth: 32,
  listItems: SYNC_LIMITS.changesPerPush,
  objectFields: 1000,
  /** A full push of whole tasks has about 700,000. */
  values: 1_000_000,
} as const;

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = [...'"\\,[]{}'].map((character) =>
  character.charCodeAt(0),
);

/** Where the string that opens at `start` closes. */
function endOfString(text: string, start: number): number {
  let at = text.indexOf('"', start + 1);
  if (at < 0) return text.length;
  if (text.charCodeAt(at - 1) !== BACKSLASH) return at;
  for (at = start + 1; at < text.length && text.charCodeAt(at) !== QUOTE; at++) {
    if (text.charCodeAt(at) === BACKSLASH) at++;
  }
  return at;
}

/** The limit that a JSON text passes, if any. It builds no value, and leaves the syntax to the parser. */
export function limitPassedBy(text: string): string | undefined {
  const { depth, listItems, objectFields, values } = JSON_LIMITS;
  /** For each list or object around the current one, how many more members it may have. */
  const outerRoom: number[] = [];
  let room = Infinity;
  let count = 0;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (code === QUOTE) at = endOfString(text, at);
    else if (code === CLOSE_LIST || code === CLOSE_OBJECT) room = outerRoom.pop() ?? Infinity;
    else if (code === COMMA || code === OPEN_LIST || code === OPEN_OBJECT) {
      if (code !== COMMA) {
        if (outerRoom.push(room) > depth) return `A body is nested at most ${depth} deep.`;
        room = code === OPEN_LIST ? listItems : objectFields;
      }
      if (--room < 0) return `A list holds at most ${listItems} items, and an object ${objectFields} fields.`;
      if (++count > values) return `A body holds at most ${values} values.`;
    }
  }
  return undefined;
}

/** Checks the limits before a body is parsed, which would hold up every other request. */
export function limitJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    const passed = limitPassedBy(text);
    if (passed) done(new ApiError(413, 'tooLarge', passed));
    else void parse(request, text, done);
  });
}
