// For the tests' phone bundles. Metro compiles each file once for iOS and once for Android, although the result
// differs only where the source asks for its platform. This worker compiles the other files once.
const { unstable_transformerPath: expoWorker } = require('expo/metro-config');

const expo = require(expoWorker);
const ASKS_FOR_PLATFORM = /Platform|EXPO_OS/;
const results = new Map();

async function transform(config, root, file, source, options) {
  const compile = () => expo.transform(config, root, file, source, options);
  if (options.type !== 'module' || ASKS_FOR_PLATFORM.test(source)) return compile();
  if (!results.has(file)) results.set(file, compile().then(JSON.stringify));
  return JSON.parse(await results.get(file));
}

module.exports = { ...expo, transform };
