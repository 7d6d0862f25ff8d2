import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Whether the user may name another server. A web app always talks to the one that served it. */
export const CAN_CHOOSE_SERVER: boolean = true;

/** The address that the app was built with or, under Expo's dev server, that machine's. Empty if there is neither. */
export function defaultServerAddress(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (typeof extra?.serverUrl === 'string') return extra.serverUrl;
  return hostUri ? `http://${hostUri.replace(/:\d+$/, '')}:${extra?.serverPort}` : '';
}

/** A release build for Android sends no plain HTTP at all, and one for iOS only within the local network. */
export const allowsHttp = (isLocal: boolean): boolean => __DEV__ || (Platform.OS === 'ios' && isLocal);
