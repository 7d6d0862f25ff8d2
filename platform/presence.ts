import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Hints that now is a good time to try the server. They never keep the app from trying. */
export interface Presence {
  isVisible(): boolean;
  /** Hears when the network comes or goes, and when the app comes to the front or leaves it. */
  watch(listener: () => void): void;
}

export const presence: Presence = {
  isVisible: () => AppState.currentState !== 'background',
  watch(listener) {
    addNetworkStateListener(listener);
    AppState.addEventListener('change', listener);
  },
};
