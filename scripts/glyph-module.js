/** A Material Symbols file as a module that exports its path data. */
exports.glyphModule = (svg) => `export default ${JSON.stringify(/ d="([^"]+)"/.exec(svg)[1])};`;
