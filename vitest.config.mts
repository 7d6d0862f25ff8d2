import { defineConfig } from 'vitest/config';

const CORE = ['core/**/*.test.ts'];
/** The folders at the root of reading and computing times. The others build on them. */
const TIME = ['core/{time,calendar,gantt,typed,formats,files}/**/*.test.ts'];

// core/ holds no state, so its test files can share their modules.
const core = (TZ, include) => ({
  extends: true,
  test: { name: `core in ${TZ}`, include, env: { TZ }, isolate: false },
});

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    setupFiles: ['core/testing/setup.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      // No result may depend on the device's zone.
      core('America/Los_Angeles', CORE),
      ...['UTC', 'Asia/Tokyo'].map((zone) => core(zone, process.env.WIDE_TESTS ? CORE : TIME)),
      // These too keep their state in objects that each test makes.
      { extends: true, test: { name: 'server and store', include: ['{server,store}/**/*.test.ts'], isolate: false } },
      { extends: true, test: { name: 'rest', include: ['{app,components,i18n,platform,ui}/**/*.test.ts'] } },
    ],
  },
});
