import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { checkLimit, checkSize, orRefuse, RefusedFile } from './causes';
import type { Steps } from './steps';

/** Deflate swells at most a thousandfold, so a step gives at most 8 MB. */
const CHUNK = 2 ** 13;

/** The size that the zip's directory states for each wanted entry. */
function statedSizes(bytes: Uint8Array, wanted: RegExp): Map<string, number> {
  const sizes = new Map<string, number>();
  let [entries, total] = [0, 0];
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      checkLimit('values', ++entries);
      if (!wanted.test(name)) return false;
      sizes.set(name, originalSize);
      checkSize((total += originalSize), 'otherMegabytes');
      return false;
    },
  });
  return sizes;
}

/** The entries whose names match. It stops at the first that swells past its stated size. */
export function* unzip(bytes: Uint8Array, wanted: RegExp): Steps<Map<string, Uint8Array>> {
  const sizes = orRefuse('damaged', () => statedSizes(bytes, wanted));
  const entries = new Map<string, Uint8Array>();
  const stream = new Unzip((entry) => {
    const size = sizes.get(entry.name);
    if (size === undefined) return;
    sizes.delete(entry.name);
    const content = new Uint8Array(size);
    let filled = 0;
    entry.ondata = (error, chunk) => {
      if (error || filled + chunk.length > size) throw new RefusedFile({ kind: 'damaged' });
      content.set(chunk, filled);
      filled += chunk.length;
      if (filled === size) entries.set(entry.name, content);
    };
    entry.start();
  });
  stream.register(UnzipInflate);
  const expected = sizes.size;
  for (let at = 0; at < bytes.length && entries.size < expected; at += CHUNK) {
    yield at / bytes.length;
    orRefuse('damaged', () => stream.push(bytes.subarray(at, at + CHUNK), at + CHUNK >= bytes.length));
  }
  if (entries.size < expected) throw new RefusedFile({ kind: 'damaged' });
  return entries;
}
