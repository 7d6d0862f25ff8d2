// Runs before the presets. Expo replaces fetch with its own, whose native half is missing here.
globalThis.nodeFetch = globalThis.fetch;

// React reports each commit to its developer tools, which is how renders are counted.
globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  renderers: new Map(),
  inject: () => 1,
  on() {},
  off() {},
};
