import { TextDecoder } from 'expo/src/winter/TextDecoder';

/** Import this first for a run on the older Hermes. The app has Expo's decoder, and the engine's own encoder. */
globalThis.TextDecoder = TextDecoder;
globalThis.TextEncoder = class {
  encode(text) {
    return Uint8Array.from(unescape(encodeURIComponent(text)), (character) => character.charCodeAt(0));
  }
};
