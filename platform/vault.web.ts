import type * as Native from './vault';

const KEY = 'gantry.session';

// A browser has no keychain.
export const vault: typeof Native.vault = {
  read: async () => localStorage.getItem(KEY),
  write: async (text) => localStorage.setItem(KEY, text),
  watch: (listener) => addEventListener('storage', ({ key }) => (key === KEY || key === null) && listener()),
};
