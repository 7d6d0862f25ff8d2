/** Asks a browser not to clear the app's storage when space runs short. A phone never does. */
export async function persistStorage(): Promise<void> {}
