import type * as Native from './secure-storage';

const KEY = 'gantry.session';

// A browser has no keychain.
export const secureStorage: typeof Native.secureStorage = {
  read: async () => localStorage.getItem(KEY),
  write: async (text) => localStorage.setItem(KEY, text),
  watch: (listener) => addEventListener('storage', ({ key }) => (key === KEY || key === null) && listener()),
};
