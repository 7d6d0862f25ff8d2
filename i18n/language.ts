import { LOCALES, type Locale } from '@/core/model/records';

export interface Language {
  locale: Locale;
  /** The tag for dates and numbers: the language in the device's region, as in "en-GB". */
  tag: string;
  /** Sunday or Monday. */
  firstWeekday: 0 | 1;
  /** The device shows 2:00 PM rather than 14:00. */
  twelveHours?: boolean;
}

export const LANGUAGE_NAMES: Record<Locale, string> = { en: 'English', fr: 'Français', de: 'Deutsch', es: 'Español' };

const localeOf = (tag: string) => LOCALES.find((locale) => locale === tag.slice(0, 2).toLowerCase());
const regionOf = (tag: string) => /^[a-z]+(?:-[A-Z][a-z]{3})?-([A-Z]{2})\b/.exec(tag)?.[1];

/** Regions whose week starts on Sunday. */
const SUNDAY_FIRST = /^en$|-(US|CA|MX|GT|HN|NI|SV|PA|DO|PR|CO|VE|PE|PY|JM|TT|BZ|IN|PH|SG|HK|ZA|KE|IL|JP|KR|TW|BR)$/;

/** The chosen language or, until there is one, the first of the device's that the app speaks. */
export function resolveLanguage(chosen: Locale | null, deviceTags: readonly string[]): Language {
  const locale = chosen ?? deviceTags.map(localeOf).find(Boolean) ?? 'en';
  const own = deviceTags.filter((tag) => localeOf(tag) === locale);
  // Only language and region: an extension could ask for another calendar or other digits.
  const region = [...own, ...deviceTags].map(regionOf).find(Boolean);
  const tag = region ? `${locale}-${region}` : locale;
  return { locale, tag, firstWeekday: SUNDAY_FIRST.test(tag) ? 0 : 1 };
}
