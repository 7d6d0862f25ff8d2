const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro would use only one of two cores.
config.maxWorkers = Math.max(config.maxWorkers, 2);
config.transformer.babelTransformerPath = require.resolve('./scripts/glyph-transformer.js');
if (process.env.SHARE_TRANSFORMS) config.transformerPath = require.resolve('./scripts/shared-transform-worker.js');
config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== 'svg');
config.resolver.sourceExts.push('svg');

module.exports = config;
