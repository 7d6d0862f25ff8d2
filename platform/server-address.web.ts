import type * as Native from './server-address';

export const CAN_CHOOSE_SERVER: typeof Native.CAN_CHOOSE_SERVER = false;

export const defaultServerAddress: typeof Native.defaultServerAddress = () => location.origin;

export const allowsHttp: typeof Native.allowsHttp = () => true;
