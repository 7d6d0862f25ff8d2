/** Whether React Native's Animated can run off the JavaScript thread. */
export const NATIVE_DRIVER: boolean = true;
