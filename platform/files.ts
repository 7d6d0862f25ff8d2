import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { cacheFile } from './cache-file';

export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

/** Undefined if the user cancels. Any file may be picked: a filter for JSON would grey out `.pj2`. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, read: () => file.bytes() };
}

/** Opens the share sheet on a phone, and downloads in a browser. Under a JSON type, other apps would rename the file. */
export async function shareFile(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const file = cacheFile(name);
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: 'application/octet-stream', UTI: 'public.data', dialogTitle: name });
}
