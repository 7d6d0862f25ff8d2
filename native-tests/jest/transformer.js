const { createTransformer } = require('babel-jest');
const { glyphModule } = require('../../scripts/glyph-module.js');

/** Compiles as Metro does: with Expo's preset, and an icon file to its path data. */
exports.createTransformer = (options) => {
  const babel = createTransformer({ ...options, presets: ['babel-preset-expo'] });
  const code = (source, file) => (file.endsWith('.svg') ? glyphModule(source) : source);
  return {
    getCacheKey: babel.getCacheKey,
    process: (source, file, settings) => babel.process(code(source, file), file, settings),
  };
};
