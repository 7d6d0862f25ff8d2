import { expect, test } from 'vitest';
import { createFormats } from './formats';
import { resolveLanguage } from './language';

test.each([
  [null, ['en-GB'], 'en-GB', 1, 'dmy'],
  [null, ['en-US', 'de-DE'], 'en-US', 0, 'mdy'],
  ['de', ['en-US', 'de-AT'], 'de-AT', 1, 'dmy'],
  ['en', ['de-DE', 'de'], 'en-DE', 1, 'dmy'],
  [null, ['nl-NL', 'en'], 'en-NL', 1, 'dmy'],
  [null, ['fr-FR-u-ca-buddhist'], 'fr-FR', 1, 'dmy'],
  [null, ['zh-Hant-TW'], 'en-TW', 0, 'mdy'],
  [null, [], 'en', 0, 'mdy'],
])('the choice %s on a device with %j writes dates as %s', (chosen, deviceTags, tag, firstWeekday, order) => {
  const language = resolveLanguage(chosen, deviceTags);
  expect(language).toEqual({ locale: tag.slice(0, 2), tag, firstWeekday });
  expect(createFormats(language, 2027).dateOrder()).toBe(order);
});
