import { buildWeb } from './build-web.mjs';
import { installChromium } from './chromium.mjs';
import { installPackages, run } from './run.mjs';

installPackages();
installChromium();
run('npx eslint --max-warnings 0 .');
run('npx tsc --noEmit');
run('npx vitest run');
run('npx jest');
// The phone bundles catch imports that only a browser accepts.
run('npx expo export --platform ios --platform android --no-bytecode --no-minify --output-dir .expo/phone-bundles');
buildWeb();
run('npx playwright test');
