import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

const BINARIES = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'darwin-arm64': 'osx-bin/hermes',
};
const binary = BINARIES[`${process.platform}-${process.arch}`];

/** The Hermes package has no build for other machines. */
export const hasHermes = binary !== undefined;

const QUARTER_HOUR = 900_000;
const DAY = 86_400_000;

/** A zone's offsets from 2020 to 2035, as `[from, offset]` in milliseconds. */
function offsetsOf(timeZone) {
  const format = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const offsetAt = (time) => Date.parse(`${format.format(time)}Z`) - time;
  const changes = [[Number.MIN_SAFE_INTEGER, offsetAt(Date.UTC(2020, 0))]];
  for (let day = Date.UTC(2020, 0); day < Date.UTC(2035, 0); day += DAY) {
    const offset = offsetAt(day + DAY);
    if (offset === changes.at(-1)[1]) continue;
    let time = day;
    while (offsetAt(time) !== offset) time += QUARTER_HOUR;
    changes.push([time, offset]);
  }
  return changes;
}

/** This Hermes is older than the one in React Native, and is built without Intl. It gets what it lacks of that one. */
const standIns = (zones) => `
  Array.prototype.at = function (index) { return this[index < 0 ? this.length + index : index]; };
  var OFFSETS = ${JSON.stringify(Object.fromEntries(zones.map((zone) => [zone, offsetsOf(zone)])))};
  var Intl = { DateTimeFormat: function (_locale, options) {
    this.format = function (time) {
      var offset = OFFSETS[options.timeZone].filter(function (change) { return change[0] <= time; }).pop()[1];
      var wall = new Date(time + offset);
      return [wall.getUTCMonth() + 1, wall.getUTCDate(), wall.getUTCFullYear()].join('/') +
        ', ' + (wall.getUTCHours() || 24) + ':' + wall.getUTCMinutes();
    };
  } };`;

/** Runs a module, whose imports start from `folder`, on Hermes. It gives its result by `print(JSON.stringify(…))`. */
export function runOnHermes(source, folder, zones) {
  const [bundle] = buildSync({
    stdin: { contents: source, resolveDir: folder },
    bundle: true,
    // Metro takes the builds for React Native, which a browser's would replace.
    platform: 'neutral',
    mainFields: ['react-native', 'browser', 'module', 'main'],
    format: 'iife',
    write: false,
    target: 'es2016',
    // Left as literals, the libraries' unused patterns are dropped rather than built at start-up.
    // Hermes spreads objects itself, several times as fast as esbuild's stand-in.
    supported: { 'regexp-unicode-property-escapes': true, 'object-rest-spread': true },
  }).outputFiles;
  const plugins = ['@babel/plugin-transform-classes', '@babel/plugin-transform-block-scoping'];
  const { code } = transformSync(bundle.text, { plugins, configFile: false, compact: true });
  const scratch = mkdtempSync(path.join(tmpdir(), 'gantry-hermes-'));
  try {
    writeFileSync(path.join(scratch, 'main.js'), standIns(zones) + code);
    const hermes = createRequire(import.meta.url).resolve(`hermes-engine-cli/${binary}`);
    return JSON.parse(execFileSync(hermes, ['-O', '-w', path.join(scratch, 'main.js')], { encoding: 'utf8' }));
  } finally {
    rmSync(scratch, { recursive: true });
  }
}
