// The app's modules are loaded once per test file, so their stores would carry state from one launch to the next.
const stores = [];
let isLoading = true;

/** Zustand's exports, noting each store that is made while the app's modules load. */
export function withResettableStores(zustand) {
  function createStore(initialise) {
    if (!initialise) return createStore;
    const store = zustand.createStore(initialise);
    if (isLoading) stores.push(store);
    return store;
  }
  return { ...zustand, createStore };
}

export function resetStores() {
  isLoading = false;
  for (const store of stores) store.setState(store.getInitialState(), true);
}
