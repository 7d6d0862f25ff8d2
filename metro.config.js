const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro would use only one of two cores.
config.maxWorkers = Math.max(config.maxWorkers, 2);
if (process.env.SHARE_TRANSFORMS) config.transformerPath = require.resolve('./scripts/shared-transform-worker.js');

module.exports = config;
