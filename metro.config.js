const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro would use only one of two cores.
config.maxWorkers = Math.max(config.maxWorkers, 2);
// For the tests' web build. Terser's rewriting takes a quarter of its time, and saves 2% of the download.
if (process.env.QUICK_MINIFY) config.transformer.minifierConfig.compress = false;
if (process.env.SHARE_TRANSFORMS) config.transformerPath = require.resolve('./scripts/shared-transform-worker.js');

module.exports = config;
