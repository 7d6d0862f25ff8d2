import * as SecureStore from 'expo-secure-store';

/** One short secret text. */
export interface SecureStorage {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
  /** Hears of another browser tab's writes. */
  watch(listener: () => void): void;
}

const KEY = 'gantry.session';
// Readable when the system starts the app on a locked phone, and left out of backups that go to another one.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (text) => SecureStore.setItemAsync(KEY, text, OPTIONS),
  watch() {},
};
