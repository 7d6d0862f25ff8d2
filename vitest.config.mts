import { defineConfig } from 'vitest/config';

const DEVICE_ZONES = ['UTC', 'America/Los_Angeles', 'Asia/Tokyo'];

const project = (name, include, env = {}) => ({ extends: true, test: { name, include, env } });

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    setupFiles: ['core/testing/setup.ts'],
    globalSetup: ['server/testing/announce-skips.ts'],
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      // No result may depend on the device's zone.
      ...DEVICE_ZONES.map((TZ) => project(`core in ${TZ}`, ['core/**/*.test.ts'], { TZ })),
      project('rest', ['{app,components,i18n,platform,server,store,ui}/**/*.test.ts']),
    ],
  },
});
