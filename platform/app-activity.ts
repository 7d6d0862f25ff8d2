import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Hints that now is a good time to try the server. They never keep the app from trying. */
export interface AppActivity {
  isVisible(): boolean;
  /** Calls the listener when the network comes or goes, and when the app enters or leaves the foreground. */
  watch(listener: () => void): void;
}

export const appActivity: AppActivity = {
  isVisible: () => AppState.currentState !== 'background',
  watch(listener) {
    addNetworkStateListener(listener);
    AppState.addEventListener('change', listener);
  },
};
