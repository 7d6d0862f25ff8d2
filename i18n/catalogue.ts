import type { Locale } from '@/core/model/records';
import { cachedFormat } from './cached-format';

/** A feature's texts in every language. English sets the shape, so a missing translation fails the type check. */
export type Catalogue<Messages> = Record<Locale, Messages>;

export const defineMessages = <Messages>(
  catalogue: { en: Messages } & Record<Exclude<Locale, 'en'>, NoInfer<Messages>>,
): Catalogue<Messages> => catalogue;

/** Hermes has no Intl.PluralRules, and these four languages need only one rule each. */
function counter(locale: Locale, isSingular: (count: number) => boolean) {
  const numberText = cachedFormat(() => new Intl.NumberFormat(locale, { maximumFractionDigits: 2 }));
  /** Chooses the form for a count, and puts the count in the place of `#`. */
  return (count: number, one: string, other = one): string =>
    (isSingular(Math.abs(count)) ? one : other).replace('#', numberText(count));
}

export const en = counter('en', (count) => count === 1);
export const fr = counter('fr', (count) => count < 2);
export const de = counter('de', (count) => count === 1);
export const es = counter('es', (count) => count === 1);
