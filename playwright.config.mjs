import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/chromium.mjs';

const touch = { hasTouch: true, isMobile: true };

export default defineConfig({
  testDir: 'e2e',
  // Node loads these itself, as the modules that they are.
  build: { external: ['**/*.mjs'] },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: availableParallelism(),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    launchOptions: launchOptions(),
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
    // Keeping the app's files for offline use takes time, which only the tests of that spend.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  // A test runs on the phone, unless its title has @tablet, or @both for the two of them.
  projects: [
    { name: 'phone', grepInvert: /@tablet/, use: { ...touch, viewport: { width: 360, height: 740 } } },
    { name: 'tablet', grep: /@tablet|@both/, use: { ...touch, viewport: { width: 1180, height: 820 } } },
  ],
});
