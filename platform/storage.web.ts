import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';
import type { KeyValueStore } from './storage.types';

// In a browser AsyncStorage is localStorage, which one large project would fill.
const store = createStore('gantry', 'values');

export const deviceStorage: KeyValueStore = {
  get: async (key) => (await get<string>(key, store)) ?? null,
  set: (key, value) => set(key, value, store),
  remove: (keys) => delMany([...keys], store),
  keys: (prefix) =>
    store('readonly', (values) =>
      promisifyRequest(values.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`))),
    ).then((keys) => keys as string[]),
};
