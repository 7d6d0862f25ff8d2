import * as v from 'valibot';
import { create } from 'zustand';
import { LOCALES } from '@/core/model/records';
import { thisDevice } from './device';
import { readDocument, writeDocument } from './storage/documents';

/** These apply before anyone signs in, so they belong to no account. */
const KEY = 'device/preferences';

const schema = v.object({
  /** Picked on the sign-in screen, and dropped when a session ends. Null follows the device. */
  locale: v.fallback(v.nullable(v.picklist(LOCALES)), null),
  appearance: v.fallback(v.nullable(v.picklist(['light', 'dark'])), null),
});

export type Preferences = v.InferOutput<typeof schema>;

export const usePreferences = create<Preferences>(() => v.parse(schema, {}));

export async function loadPreferences(): Promise<void> {
  // The app must open in some language even to say that its storage fails.
  const stored = await readDocument<object>(thisDevice.storage, KEY).catch(() => undefined);
  usePreferences.setState(v.parse(schema, stored ?? {}));
}

/** Applies at once, and rejects if it could not be stored. */
export function setPreferences(patch: Partial<Preferences>): Promise<void> {
  usePreferences.setState(patch);
  return writeDocument(thisDevice.storage, KEY, usePreferences.getState());
}
