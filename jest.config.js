const { availableParallelism } = require('node:os');

const here = (file) => `<rootDir>/native-tests/${file}`;

function project(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const { '\\.[jt]sx?$': script, ...assets } = preset.transform;
  return {
    ...preset,
    roots: [here('')],
    testMatch: [here(process.env.ALL_FILES_AS_ONE ? 'jest/all-files.js' : '**/*.test.ts')],
    cacheDirectory: '<rootDir>/.expo/jest',
    resolver: here('jest/resolver.js'),
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // The source, as Metro takes it: in the CommonJS build, worklets capture whole modules.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      ...preset.moduleNameMapper,
    },
    transform: { '\\.(m?js|jsx|tsx?)$': [here('jest/transformer.js'), script[1]], ...assets },
    // These packages ship TypeScript, Flow or ES modules.
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|sonner-native|@gorhom|@shopify|@marceloterreiro|@exodus))',
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [here('jest/globals.js'), ...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: [here('jest/libraries.js'), here('support/each-test.ts')],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: here('jest/start-server.mjs'),
  globalTeardown: here('jest/stop-server.mjs'),
  maxWorkers: availableParallelism(),
  testTimeout: 120_000,
  watchman: false,
};
