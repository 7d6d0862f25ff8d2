// Stand-ins for the libraries' native halves. Nothing of Gantry's own is replaced.

jest.mock('react-native-worklets', () =>
  require('../support/ui-thread').withUiThread(jest.requireActual('react-native-worklets')),
);
jest.mock('react-native-reanimated', () =>
  require('../support/ui-thread').withUiThread(jest.requireActual('react-native-reanimated')),
);
jest.mock('zustand/vanilla', () =>
  require('../support/stores').withResettableStores(jest.requireActual('zustand/vanilla')),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
// Under Jest there is no manifest to read the app's scheme from.
jest.mock('expo-linking', () => ({ createURL: (path) => `${require('@/app.json').expo.scheme}://${path}` }));
// These three bring stand-ins of their own, which give nothing useful.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
  getRandomValues: require('node:crypto').randomFillSync,
  digestStringAsync: async (_algorithm, text) => require('node:crypto').hash('sha256', text, 'base64'),
}));
jest.mock('expo-clipboard', () => require('../support/native-modules').native.clipboard);
jest.mock('expo-localization', () => {
  const { getLocales, getCalendars } = require('../support/native-modules').native.localization;
  return { getLocales, getCalendars, useLocales: getLocales, useCalendars: getCalendars };
});

// Where it finds Node's Buffer, this library takes Expo's TextDecoder for a complete one. Phones have no Buffer.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = Buffer;
  return library;
});

// FlashList's own jestSetup.js names an export that 2.0.2 does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const { frame, ROW_HEIGHT } = require('../support/layout');
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: frame,
    measureFirstChildLayout: () => ({ ...frame(), height: 0 }),
    measureItemLayout: () => ({ ...frame(), height: ROW_HEIGHT }),
  };
});

// Views copy these methods when their module is loaded, so this comes first.
const frameInWindow = () => require('../support/layout').frameInWindow();
Object.assign(require('@react-native/jest-preset/jest/MockNativeMethods').default, {
  getBoundingClientRect: frameInWindow,
  measureInWindow: (tell) => tell(...Object.values(frameInWindow())),
});

// These must be in place before the app's modules load.
require('../support/console');
require('../support/native-modules');
require('../support/system');
require('react-native-reanimated').setUpTests();
