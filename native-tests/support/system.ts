// What the operating system does to a running app.
import { act } from '@testing-library/react-native';
import { AppState, BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { nativeViews, setWindow } from './layout';
import { network } from './network';
import { wait } from './time';

export const isAndroid = Platform.OS === 'android';

const stateListeners = new Set();
AppState.addEventListener = (event, listener) => {
  if (event === 'change') stateListeners.add(listener);
  return { remove: () => stateListeners.delete(listener) };
};

async function enterState(state) {
  // iOS passes through "inactive" both ways.
  for (const next of isAndroid ? [state] : ['inactive', state]) {
    AppState.currentState = next;
    act(() => stateListeners.forEach((listener) => listener(next)));
  }
  await wait(0);
}

export const goToBackground = () => enterState('background');
export const comeToFront = () => enterState('active');

/** Airplane mode, on and off. */
export const goOffline = () => void (network.online = false);
export const goOnline = () => void (network.online = true);

/** Android's Back, or VoiceOver's escape gesture on iOS. Tells whether the app took it; if not, Android leaves the app. */
export async function pressBack() {
  let taken = true;
  if (isAndroid) {
    BackHandler.exitApp = () => void (taken = false);
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  } else {
    const view = nativeViews().findLast(({ props }) => props.onAccessibilityEscape);
    taken = view !== undefined;
    act(() => view?.props.onAccessibilityEscape());
  }
  await wait();
  return taken;
}

/** Takes `PHONE`, `TABLET` or `{width, height, fontScale}`. */
export async function resize(size) {
  setWindow(size);
  await wait();
}
