// Writes the names by which the time zone picker finds a zone, in the app's four languages, from Unicode's CLDR.
// Phones cannot supply them: Hermes has no Intl.DisplayNames, and no engine names a zone's city.
//   npm install --no-save cldr-dates-full && node scripts/zone-names.mjs
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const LOCALES = ['en', 'fr', 'de', 'es'];
const zoneList = require('timezones-list');
const { metazoneInfo, metazones } = require('cldr-core/supplemental/metaZones.json').supplemental.metaZones;
const texts = LOCALES.map(
  (locale) => require(`cldr-dates-full/main/${locale}/timeZoneNames.json`).main[locale].dates.timeZoneNames,
);

const at = (tree, zone) => zone.split('/').reduce((branch, part) => branch?.[part], tree);

const countryOf = new Map();
for (const code of Object.keys(require('cldr-core/supplemental/territoryInfo.json').supplemental.territoryInfo)) {
  const region = new Intl.Locale(`und-${code}`);
  for (const zone of region.getTimeZones?.() ?? region.timeZones ?? []) countryOf.set(zone, code);
}

/** The name that CLDR has a zone under, which may be an older one. */
function cldrName(timeZone) {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return timeZone;
  }
}

const zonesByNames = {};
const typical = [];
for (const { tzCode } of zoneList.default ?? zoneList) {
  const zone = cldrName(tzCode);
  const country = countryOf.get(zone);
  const metazone = at(metazoneInfo.timezone, zone)?.at(-1).usesMetazone._mzone;
  const city = tzCode.split('/').at(-1).replaceAll('_', ' ');
  for (const names of [
    country ? LOCALES.map((locale) => new Intl.DisplayNames(locale, { type: 'region' }).of(country)) : [],
    texts.map(({ metazone: all }) => all[metazone]?.long?.generic ?? all[metazone]?.long?.standard),
    texts.map(({ zone: all }) => at(all, zone)?.exemplarCity).filter((name) => name !== city),
  ]) {
    const key = [...new Set(names.filter(Boolean))].join('|');
    if (key) (zonesByNames[key] ??= []).push(tzCode);
  }
  if (metazones.some(({ mapZone }) => mapZone._territory === '001' && mapZone._type === zone)) typical.push(tzCode);
}

const source = `Unicode CLDR ${require('cldr-core/package.json').version}, under the Unicode License v3. Written by scripts/zone-names.mjs.`;
writeFileSync(
  'components/shared/project-form/zone-names.json',
  `${JSON.stringify({ source, typical, zonesByNames })}\n`,
);
