// Makes assets/icons.ttf of the Material Symbols that the app uses.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import svg2ttf from 'svg2ttf';
import svgpath from 'svgpath';
import { CHARACTERS, SYMBOLS } from '../ui/Icon/symbols.ts';
import { ROOT } from './run.mjs';

export const FONT_FILE = path.join(ROOT, 'assets/icons.ttf');
/** The side of a symbol's square, which stands on the baseline. */
const EM = 960;

function glyph([name, symbol]) {
  const file = createRequire(import.meta.url).resolve(`@material-symbols/svg-300/rounded/${symbol}.svg`);
  const [, outline] = / d="([^"]+)"/.exec(readFileSync(file, 'utf8'));
  // A font's y axis points up.
  return `<glyph glyph-name="${name}" unicode="${CHARACTERS[name]}" d="${svgpath(outline).scale(1, -1)}"/>`;
}

export function iconFont() {
  const face = `<font-face font-family="GantryIcons" units-per-em="${EM}" ascent="${EM}" descent="0"/>`;
  const glyphs = Object.entries(SYMBOLS).map(glyph).join('');
  const font = `<svg><font id="GantryIcons" horiz-adv-x="${EM}">${face}${glyphs}</font></svg>`;
  return Buffer.from(svg2ttf(font, { ts: 0, copyright: 'Material Symbols by Google, Apache License 2.0' }).buffer);
}

if (process.argv[1] === import.meta.filename) writeFileSync(FONT_FILE, iconFont());
