/** A key-value store in memory. `failWhen(operation, key)` makes calls reject; `writes` lists the keys set. */
export function memoryStorage(values = new Map()) {
  const storage = {
    values,
    writes: [],
    failWhen: () => false,
    async get(key) {
      check('get', key);
      return values.get(key) ?? null;
    },
    async set(key, value) {
      check('set', key);
      storage.writes.push(key);
      // A native store keeps UTF-8, which has no half surrogate pairs.
      values.set(key, Buffer.from(value).toString());
    },
    async remove(keys) {
      for (const key of keys) {
        check('remove', key);
        values.delete(key);
      }
    },
    async keys(prefix) {
      check('keys', prefix);
      return [...values.keys()].filter((key) => key.startsWith(prefix));
    },
  };
  function check(operation, key) {
    if (storage.failWhen(operation, key)) throw new Error(`${operation} of ${key} failed`);
  }
  return storage;
}

let ids = 0;

/** A device with a clock that the test moves. Workspaces made on one device hear each other, as tabs do. */
export function testDevice(storage = memoryStorage()) {
  const listeners = new Set();
  const device = {
    storage,
    logged: [],
    logError: (error) => void device.logged.push(error),
    time: Date.UTC(2027, 2, 1),
    now: () => device.time,
    newId: () => `id-${String(++ids).padStart(6, '0')}`,
    openTabChannel(_accountId, listener) {
      listeners.add(listener);
      return {
        announce: (projectId) => listeners.forEach((other) => other !== listener && other(projectId)),
        close: () => listeners.delete(listener),
      };
    },
  };
  return device;
}
