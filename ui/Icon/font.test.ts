import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { FONT_FILE, iconFont } from '../../scripts/icon-font.mjs';

test('the font holds the listed icons; if not, `npm run icons` makes it anew', () => {
  expect(readFileSync(FONT_FILE).equals(iconFont())).toBe(true);
});
