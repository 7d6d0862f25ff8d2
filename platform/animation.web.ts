import type * as Native from './animation';

export const NATIVE_DRIVER: typeof Native.NATIVE_DRIVER = false;
