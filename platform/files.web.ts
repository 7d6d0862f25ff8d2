import { getDocumentAsync } from 'expo-document-picker';
import type * as Native from './files';

/** Long enough for a browser that first asks where to save. */
const DOWNLOAD_MS = 60_000;

export const pickFile: typeof Native.pickFile = async () => {
  const { file, uri } = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0] ?? {};
  if (!file || !uri) return undefined;
  URL.revokeObjectURL(uri);
  return { name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) };
};

export const watchOpenedFiles: typeof Native.watchOpenedFiles = () => () => {};

export const shareFile: typeof Native.shareFile = async (name, bytes) => {
  const href = URL.createObjectURL(new Blob([bytes], { type: 'application/octet-stream' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
};
