import { DURATION_UNITS, type DurationUnit } from '../time/duration';

/** In the app's four languages. */
const UNIT_WORDS: Record<DurationUnit, RegExp> = {
  min: /^MIN(S|UTES?|UTEN|UTOS?)?$/,
  hour: /^(HRS?|HOURS?|HEURES?|STD|STUNDEN?|HORAS?)$/,
  day: /^(DAYS?|JOURS?|TAGE?|DIAS?)$/,
  week: /^(WKS?|WEEKS?|SEM|SEMAINES?|WO|WOCHEN?|SEMANAS?)$/,
};

/** The unit that a word names, which is folded already. */
export const unitNamed = (word: string): DurationUnit | undefined =>
  DURATION_UNITS.find((unit) => UNIT_WORDS[unit].test(word));
