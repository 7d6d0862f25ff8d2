/** Has a browser keep the app's own files, so that it opens offline. A phone has them installed. */
export function keepAppOffline(): void {}
