import type * as Native from './clear-cache';

// A download belongs to the user, and is out of the page's reach.
export const clearCachedFiles: typeof Native.clearCachedFiles = async () => {};
