import { getCalendars, getLocales } from 'expo-localization';

/** The user's languages as tags such as "de-AT", the preferred one first. */
export const deviceLanguageTags = (): string[] => getLocales().map((locale) => locale.languageTag);

export const deviceTimeZone = (): string => getCalendars()[0].timeZone ?? 'UTC';

/** A country code such as "US". */
export const deviceRegion = (): string | null => getLocales()[0].regionCode;
