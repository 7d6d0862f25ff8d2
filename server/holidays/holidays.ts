import { setImmediate as yieldToOthers } from 'node:timers/promises';
import type { HolidaysTypes } from 'date-holidays';
import type { Locale } from '../../core/model/records';
import type { Country, Holiday, Region } from '../../core/sync/holidays';
import { ApiError } from '../../core/sync/protocol';

const DAY_MS = 86_400_000;

/** Loaded on first use, since it is large. Its CommonJS build throws for countries with the Chinese calendar. */
const loadLibrary = async () => (await import('date-holidays')).default;

/** The library gives undefined where a place has no parts. */
const partsOf = (names: Record<string, string> | undefined) => Object.entries(names ?? {});

export async function listCountries(locale: Locale): Promise<Country[]> {
  const library = new (await loadLibrary())();
  const countryNames = new Intl.DisplayNames(locale, { type: 'region' });
  const { compare } = new Intl.Collator(locale);
  const byName = (one: Region, other: Region) => compare(one.name, other.name);
  const regionsOf = (country: string): Region[] =>
    partsOf(library.getStates(country, locale)).flatMap(([state, name]) => [
      { id: `${country}.${state}`, name },
      ...partsOf(library.getRegions(country, state, locale)).map(([part, partName]) => ({
        id: `${country}.${state}.${part}`,
        name: `${name}: ${partName}`,
      })),
    ]);
  return Object.keys(library.getCountries())
    .map((id) => ({ id, name: countryNames.of(id)!, regions: regionsOf(id).sort(byName) }))
    .sort(byName);
}

/** Whole days only. A holiday that starts at noon leaves a working morning; one that starts on its eve has its own date. */
function asRange({ name, date, start, end }: HolidaysTypes.Holiday): Holiday[] {
  const [from, time] = date.split(' ') as [string, string];
  const days = Math.round((end.getTime() - start.getTime()) / DAY_MS);
  if (time !== '00:00:00' || days === 0) return [];
  return [{ name, from, to: new Date(Date.parse(from) + (days - 1) * DAY_MS).toISOString().slice(0, 10) }];
}

export async function listHolidays(region: string, firstYear: number, lastYear: number, locale: Locale) {
  const Library = await loadLibrary();
  const [country, state, part] = region.split('.') as [string, string?, string?];
  const index = new Library();
  // For a part that it does not know, the library would silently give the country's.
  const siblings = part ? index.getRegions(country, state!) : state ? index.getStates(country) : index.getCountries();
  if (!Object.hasOwn(siblings ?? {}, part ?? state ?? country)) {
    throw new ApiError(404, 'notFound', 'There is no such country or region.');
  }
  const library = new Library({ country, state, region: part }, { types: ['public'], languages: [locale, 'en'] });
  const holidays: Holiday[] = [];
  for (let year = firstYear; year <= lastYear; year++) {
    holidays.push(...library.getHolidays(year).flatMap(asRange));
    // A year of the Chinese calendar takes a twentieth of a second.
    await yieldToOthers();
  }
  return holidays;
}
