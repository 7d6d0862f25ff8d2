import type * as Native from './offline-shell';

export const keepAppOffline: typeof Native.keepAppOffline = () => {
  // Browsers offer service workers over HTTPS and on localhost only. Without one, the app needs the server to start.
  if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
};
