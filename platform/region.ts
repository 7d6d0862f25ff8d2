import { getCalendars, getLocales, useCalendars, useLocales } from 'expo-localization';
import { useMemo } from 'react';

/** The user's languages as tags such as "de-AT", the preferred one first. Android changes them under a running app. */
export function useDeviceLanguageTags(): string[] {
  const locales = useLocales();
  return useMemo(() => locales.map((locale) => locale.languageTag), [locales]);
}

/** A browser does not tell the device's setting, so there the custom of its language decides. */
export function useTwelveHourClock(): boolean {
  const [{ uses24hourClock }] = useCalendars();
  if (uses24hourClock !== null) return !uses24hourClock;
  return new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12 === true;
}

export const deviceTimeZone = (): string => getCalendars()[0].timeZone ?? 'UTC';

/** A country code such as "US". */
export const deviceRegion = (): string | null => getLocales()[0].regionCode;
