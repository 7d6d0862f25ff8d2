import { getCalendars, getLocales, useLocales } from 'expo-localization';
import { useMemo } from 'react';

/** The user's languages as tags such as "de-AT", the preferred one first. Android changes them under a running app. */
export function useDeviceLanguageTags(): string[] {
  const locales = useLocales();
  return useMemo(() => locales.map((locale) => locale.languageTag), [locales]);
}

export const deviceTimeZone = (): string => getCalendars()[0].timeZone ?? 'UTC';

/** A country code such as "US". */
export const deviceRegion = (): string | null => getLocales()[0].regionCode;
