import type * as Native from './persist-storage';

// On plain HTTP away from localhost there is no `navigator.storage`.
export const persistStorage: typeof Native.persistStorage = async () => void (await navigator.storage?.persist());
