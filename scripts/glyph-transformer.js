// Turns an imported Material Symbols file into its path data, so that the app ships only the icons that it uses.
const { getDefaultConfig } = require('expo/metro-config');
const { glyphModule } = require('./glyph-module.js');

const expo = require(getDefaultConfig(process.cwd()).transformer.babelTransformerPath);

const transform = (file) =>
  expo.transform(file.filename.endsWith('.svg') ? { ...file, src: glyphModule(file.src) } : file);

module.exports = { ...expo, transform };
