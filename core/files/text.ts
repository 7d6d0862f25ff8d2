import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';

/** For the encodings that Excel saves. Expo's own decoder knows only UTF-8. */
export const decoderFor = (bytes: Uint8Array) =>
  new TextDecoder(getBOMEncoding(bytes) ?? (isUtf8(bytes) ? 'utf-8' : 'windows-1252'));

export const decodeText = (bytes: Uint8Array): string => decoderFor(bytes).decode(bytes);
