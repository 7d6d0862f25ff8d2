import { availableParallelism } from 'node:os';
import { installHeadlessChromium } from './chromium.mjs';
import { installPackages } from './run.mjs';
import { printResults, runStep, runSteps } from './steps.mjs';

const cores = availableParallelism();
// Every worker loads and warms up its tools anew, so few cores are best spent on several steps with one worker each.
const workers = Math.max(1, Math.floor(cores / 3));
const env = process.argv.includes('--wide') ? { WIDE_TESTS: '1' } : {};

const PHONES = '--platform ios --platform android --no-bytecode --no-minify --output-dir .expo/phone-bundles';
const WEB_BUILD = {
  name: 'Web build',
  command: `node scripts/build-web.mjs --max-workers ${workers}`,
  env: env.WIDE_TESTS ? {} : { QUICK_MINIFY: '1' },
};

/** The longest come first, so that the cores finish together. */
const STEPS = [
  {
    name: 'Native tests',
    command: `npx jest --maxWorkers ${workers}`,
    env: { ...env, ALL_FILES_AS_ONE: '1' },
    summary: /(?<=^Tests:).*/m,
  },
  { name: 'Unit tests', command: `npx vitest run --maxWorkers ${workers}`, env, summary: /(?<=^ +Tests ).*/m },
  // These catch imports that only a browser accepts.
  { name: 'Phone bundles', command: `npx expo export ${PHONES} --max-workers 1`, env: { SHARE_TRANSFORMS: '1' } },
  WEB_BUILD,
  { name: 'Lint', command: 'npx eslint --max-warnings 0 .' },
  { name: 'Types', command: 'npx tsc --noEmit' },
];
const BROWSER = {
  name: 'Browser tests',
  command: 'npx playwright test',
  env,
  summary: /^ +\d+ (passed|failed|flaky|skipped|did not run)/gm,
};

installPackages();
installHeadlessChromium();
const setUp = { name: 'Set-up', passed: true, seconds: Math.round(process.uptime()), counts: '' };
const results = [setUp, ...(await runSteps(STEPS, cores))];
// Touches are timed, so these have the machine to themselves.
if (results[1 + STEPS.indexOf(WEB_BUILD)].passed) results.push(await runStep(BROWSER));

printResults(results);
if (!process.env.TEST_DATABASE_URL)
  console.log('Skipped the tests on PostgreSQL. To run them: server/testing/with-postgres.sh npm test');
const failed = results.filter(({ passed }) => !passed).map(({ name }) => name);
console.log(
  `${failed.length ? `Failed: ${failed.join(', ')}` : 'Everything passed'}, in ${Math.round(process.uptime())} s.`,
);
process.exitCode = failed.length ? 1 : 0;
