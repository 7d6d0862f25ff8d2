// Worklets' resolver picks its JavaScript build, and React Native's lets the preset reach the files that it mocks.
const reactNative = require('@react-native/jest-preset/jest/resolver.js');
const worklets = require('react-native-worklets/jest/resolver.js');

module.exports = (request, options) =>
  reactNative(request, {
    ...options,
    defaultResolver: (name, more) => worklets(name, { ...more, defaultResolver: options.defaultResolver }),
  });
