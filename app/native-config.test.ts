import { execSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { dependencies } from '../package.json';

test('the generated phone projects can launch, reach a local server and hold large plans', () => {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { ios, android } = JSON.parse(execSync('npx expo config --type introspect --json', { env }))._internal
    .modResults;
  // Built with the iOS 27 SDK, an app without a scene manifest dies at launch.
  expect(Object.keys(ios.infoPlist)).toEqual(
    expect.arrayContaining(['UIApplicationSceneManifest', 'NSLocalNetworkUsageDescription']),
  );
  expect(android.gradleProperties).toContainEqual(expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB' }));
});

// Expo's own choice for SDK 57 is 4.5.1, which erases settled values after two seconds.
test('Reanimated is 4.5.3 or later', () => {
  expect(
    dependencies['react-native-reanimated'].localeCompare('4.5.3', 'en', { numeric: true }),
  ).toBeGreaterThanOrEqual(0);
});
