import { readDocument, writeDocument } from '../storage/documents';
import type { Device } from '../workspace';

/** The secret by which a server knows this device again. Each server gets its own, and signing out keeps it. */
export async function deviceKeyFor({ storage, newId }: Device, server: string): Promise<string> {
  const key = `device/keys/${server}`;
  const stored = await readDocument<string>(storage, key);
  if (stored) return stored;
  const made = newId();
  await writeDocument(storage, key, made);
  return made;
}
