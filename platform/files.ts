import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { cacheFile } from './cache-file';

export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

/** Undefined if the user cancels. Any file may be picked: a filter for JSON would grey out `.pj2`. */
export async function pickFile(): Promise<PickedFile | undefined> {
  // In Expo Go on Android the picker's copy lies outside the app's own cache, where it cannot be read. The original can.
  const copyToCacheDirectory = Platform.OS !== 'android';
  const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory })).assets?.[0];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  return { name: asset.name, size: asset.size ?? file.size, read: () => file.bytes() };
}

let tookLaunchFile = false;

/** Calls back with each file that another app, such as Mail, opens in this one. Gives the way to stop. */
export function watchOpenedFiles(listener: (file: PickedFile) => void): () => void {
  function take(url: string | null) {
    if (!url || !/^(file|content):/.test(url)) return;
    const file = new File(url);
    listener({
      name: file.name,
      // The system may have withdrawn the right to read it, which the import then reports.
      get size() {
        return file.size;
      },
      read: () => file.bytes(),
    });
  }
  if (!tookLaunchFile) void Linking.getInitialURL().then(take);
  tookLaunchFile = true;
  const subscription = Linking.addEventListener('url', ({ url }) => take(url));
  return () => subscription.remove();
}

/** Other apps know these by their types. Under a JSON type, they would rename a `.pj2`. */
const TYPES: Record<string, { mimeType: string; UTI: string } | undefined> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  xml: { mimeType: 'text/xml', UTI: 'public.xml' },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
};
const ANY_DATA = { mimeType: 'application/octet-stream', UTI: 'public.data' };

/** Opens the share sheet on a phone, and downloads in a browser. */
export async function shareFile(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const file = cacheFile(name);
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { ...(TYPES[name.split('.').pop()!] ?? ANY_DATA), dialogTitle: name });
}
