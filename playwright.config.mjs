import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/chromium.mjs';

const touch = { hasTouch: true, isMobile: true };
/** The acceptance checks and, in the wide run, every test with @both in its title. */
const AT_BOTH_SIZES = process.env.WIDE_TESTS ? /@both/ : /acceptance.\d/;
const LEFT_OUT = process.env.WIDE_TESTS ? [] : [/@wide/];

export default defineConfig({
  testDir: 'e2e',
  // Node loads these itself, as the modules that they are.
  build: { external: ['**/*.mjs'] },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test spends part of its time waiting, for a hold or an animation.
  workers: availableParallelism() + 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    launchOptions: launchOptions({ preferHeadlessShell: true }),
    // A tab that has compiled the app once starts it in half the time. Its storage is cleared between tests.
    reuseContext: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
    // Keeping the app's files for offline use takes time, which only the tests of that spend.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  // A test runs on the phone or, with @tablet in its title, on the tablet.
  projects: [
    { name: 'phone', grepInvert: [/@tablet/, ...LEFT_OUT], use: { ...touch, viewport: { width: 360, height: 740 } } },
    {
      name: 'tablet',
      grep: [/@tablet/, AT_BOTH_SIZES],
      grepInvert: LEFT_OUT,
      use: { ...touch, viewport: { width: 1180, height: 820 } },
    },
  ],
});
