import type { KeyValueStore } from '@/platform/storage.types';

/** The version of everything that the app keeps on a device. It rises with the schema too. */
export const STORAGE_FORMAT = 2;

/** Android cannot read back a value over 2 MB, and a character takes up to three bytes. */
const LONGEST_VALUE = 600_000;
const SHARD_LENGTH = 160_000;
const SHARD_MARK = '#';

interface Head<Body> {
  format: number;
  body?: Body;
  shards?: number;
}

export class NewerFormatError extends Error {}

const shardKey = (key: string, index: number) => `${key}${SHARD_MARK}${index}`;

/** The key of the document that a stored key belongs to. */
export const documentKey = (storedKey: string): string => storedKey.split(SHARD_MARK)[0]!;

/**
 * Writes a value of any size so that it lands whole or not at all: a long one goes into shards, and only the head,
 * written last, makes them a document. A key that may need shards must be written only once.
 */
export async function writeDocument(storage: KeyValueStore, key: string, body: unknown): Promise<void> {
  const text = JSON.stringify({ format: STORAGE_FORMAT, body });
  if (text.length <= LONGEST_VALUE) return storage.set(key, text);
  const written: string[] = [];
  try {
    for (let start = 0; start < text.length;) {
      // Half a surrogate pair would not survive a native store's UTF-8.
      const splitsPair = (text.codePointAt(start + SHARD_LENGTH - 1) ?? 0) > 0xffff;
      const end = start + SHARD_LENGTH - Number(splitsPair);
      written.push(shardKey(key, written.length));
      await storage.set(written[written.length - 1]!, text.slice(start, end));
      start = end;
    }
    await storage.set(key, JSON.stringify({ format: STORAGE_FORMAT, shards: written.length }));
  } catch (error) {
    // The store may be full, and these would keep it so. Whatever stays behind is swept at a later launch.
    await storage.remove([key, ...written]).catch(() => {});
    throw error;
  }
}

/** Undefined if the document, or a part of it, is not there. */
export async function readDocument<Body>(storage: KeyValueStore, key: string): Promise<Body | undefined> {
  const text = await storage.get(key);
  if (text === null) return undefined;
  const head = JSON.parse(text) as Head<Body>;
  if (head.format > STORAGE_FORMAT) throw new NewerFormatError(`${key} was written by a newer version of the app.`);
  if (head.shards === undefined) return head.body;
  const shards = await Promise.all(
    Array.from({ length: head.shards }, (_, index) => storage.get(shardKey(key, index))),
  );
  return shards.includes(null) ? undefined : (JSON.parse(shards.join('')) as Head<Body>).body;
}

/** Heads go first, so that a crash leaves only shards that no reader looks for. All keys start with `prefix`. */
export async function removeDocuments(storage: KeyValueStore, prefix: string, keys: readonly string[]): Promise<void> {
  if (keys.length === 0) return;
  await storage.remove(keys);
  const gone = new Set(keys);
  const shards = (await storage.keys(prefix)).filter((key) => gone.has(documentKey(key)));
  if (shards.length) await storage.remove(shards);
}
