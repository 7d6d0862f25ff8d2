// The native halves of Expo's modules, with the answers and error codes of their Swift and Kotlin source. Their
// JavaScript halves are the real ones, and expo-file-system brings a disk in memory of its own.
import { File, Paths } from 'expo-file-system';
import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

const modules = {
  ExpoDocumentPicker: { getDocumentAsync: jest.fn() },
  ExpoHaptics: { impactAsync: jest.fn(), notificationAsync: jest.fn() },
  ExpoMailComposer: { isAvailableAsync: jest.fn(), composeAsync: jest.fn() },
  ExpoPrint: { print: jest.fn(), printToFileAsync: jest.fn() },
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: jest.fn(),
    setValueWithKeyAsync: jest.fn(),
    deleteValueWithKeyAsync: jest.fn(),
  },
  ExpoSharing: { shareAsync: jest.fn() },
};
Object.assign(globalThis.expo.modules, modules);

/** Each native function is a `jest.fn`: read its calls, or give it another answer. */
export const native = {
  clipboard: { setStringAsync: jest.fn() },
  haptics: modules.ExpoHaptics,
  picker: modules.ExpoDocumentPicker,
  localization: { getLocales: jest.fn(), getCalendars: jest.fn() },
  mail: modules.ExpoMailComposer,
  print: modules.ExpoPrint,
  keychain: modules.ExpoSecureStore,
  sharing: modules.ExpoSharing,
};

/** What the keychain holds, by key. */
export const keychainItems = new Map();

/** As Expo rejects: PrintIncompleteException has the code ERR_PRINT_INCOMPLETE. */
export const nativeError = (code) => Object.assign(new Error(code), { code });

export function cacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.create();
  file.write(content);
  return file;
}

export const readFile = (uri) => new File(uri).textSync();

/** Has the user choose this file when the document picker opens next. */
export function willPick(name, content) {
  native.picker.getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory }) => {
    const { uri: readable, size } = cacheFile(randomUUID(), content);
    // As in Expo Go, where the picker's copy is out of the app's reach.
    const uri = Platform.OS === 'android' && copyToCacheDirectory ? 'file:///host/cache/DocumentPicker/copy' : readable;
    return { canceled: false, assets: [{ uri, name, size, mimeType: 'application/octet-stream' }] };
  });
}

/** A phone in British English and Berlin, with a mail account and a printer. Its user cancels the picker. */
export function resetNativeModules() {
  const { clipboard, picker, localization, mail, print, keychain, sharing } = native;
  for (const call of Object.values(native).flatMap(Object.values)) call.mockReset?.();
  keychainItems.clear();
  clipboard.setStringAsync.mockResolvedValue(true);
  picker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  localization.getLocales.mockReturnValue([{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }]);
  localization.getCalendars.mockReturnValue([{ timeZone: 'Europe/Berlin', uses24hourClock: true, firstWeekday: 2 }]);
  mail.isAvailableAsync.mockResolvedValue(true);
  // Android says "sent" whatever the user does.
  mail.composeAsync.mockResolvedValue({ status: Platform.OS === 'android' ? 'sent' : 'cancelled' });
  print.print.mockResolvedValue(undefined);
  // The "PDF" holds the HTML that it was made of.
  // Its file is out of the app's reach, as in Expo Go on Android.
  print.printToFileAsync.mockImplementation(async ({ html, base64 }) => ({
    uri: `file:///host/cache/Print/${randomUUID()}.pdf`,
    numberOfPages: 1,
    base64: base64 ? Buffer.from(html).toString('base64') : undefined,
  }));
  keychain.getValueWithKeyAsync.mockImplementation(async (key) => keychainItems.get(key) ?? null);
  keychain.setValueWithKeyAsync.mockImplementation(async (value, key) => void keychainItems.set(key, value));
  keychain.deleteValueWithKeyAsync.mockImplementation(async (key) => void keychainItems.delete(key));
  sharing.shareAsync.mockResolvedValue(undefined);
}

// The app reads the keychain as it is loaded.
resetNativeModules();
