// Compiles as Metro does, with Expo's preset. Jest would compile every file once per platform, and again whenever its
// configuration changes, so the results are kept here, by their source.
const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const CACHE = path.join(tmpdir(), 'gantry-jest');
const COMPILER = [
  readFileSync(__filename, 'utf8'),
  ...['babel-preset-expo', 'react-native-worklets'].map((name) => require(`${name}/package.json`).version),
].join();
/** Outside production builds, this is all that the preset compiles differently for each platform. */
const PLATFORM_CONSTANT = 'EXPO_OS';

exports.createTransformer = (options) => {
  let babel;

  function getCacheKey(source, file, { config }) {
    const platform = source.includes(PLATFORM_CONSTANT) && options.caller.platform;
    const parts = [COMPILER, platform, path.relative(config.rootDir, file), source];
    return createHash('sha1').update(parts.join('\0')).digest('hex');
  }

  function compile(source, file, settings) {
    const kept = path.join(CACHE, getCacheKey(source, file, settings));
    if (existsSync(kept)) return JSON.parse(readFileSync(kept, 'utf8'));
    babel ??= require('babel-jest').createTransformer({ ...options, presets: ['babel-preset-expo'] });
    const result = babel.process(source, file, settings);
    // Another worker must never read half a file.
    const draft = `${kept}.${process.pid}`;
    mkdirSync(CACHE, { recursive: true });
    writeFileSync(draft, JSON.stringify(result));
    renameSync(draft, kept);
    return result;
  }

  return { getCacheKey, process: compile };
};
