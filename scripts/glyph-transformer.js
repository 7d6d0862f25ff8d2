// Turns an imported Material Symbols file into its path data, so that the app ships only the icons that it uses.
const { getDefaultConfig } = require('expo/metro-config');

const expo = require(getDefaultConfig(process.cwd()).transformer.babelTransformerPath);

function transform(file) {
  if (!file.filename.endsWith('.svg')) return expo.transform(file);
  const [, path] = / d="([^"]+)"/.exec(file.src);
  return expo.transform({ ...file, src: `export default ${JSON.stringify(path)};` });
}

module.exports = { ...expo, transform };
