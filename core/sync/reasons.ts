import type { Problem, ProblemCode } from '../model/problems';
import { FIRST_YEAR, LAST_YEAR } from '../time/wall';

const PHRASES: Partial<Record<ProblemCode, string>> = {
  required: 'is required',
  notATime: 'must be a time as HH:mm',
  unknownZone: 'must be an IANA time zone',
  noWorkDay: 'must hold at least one day',
  workEndNotAfterStart: 'must be after workStart',
  endBeforeStart: 'must not be before start',
  negativeDuration: 'must not be negative',
  outsideYears: `must stay within the years ${FIRST_YEAR} to ${LAST_YEAR}`,
  percentRange: 'must be a whole number from 0 to 100',
};

/** A problem in words, for the programmer who calls the API. The app shows its own text, in the user's language. */
export function reasonFor({ field, code, limit }: Problem): string {
  const most = `must have at most ${limit} ${code === 'tooLong' ? 'characters' : 'items'}`;
  const phrase = field === 'to' && code === 'endBeforeStart' ? 'must not be before from' : limit ? most : PHRASES[code];
  return `${field} ${phrase ?? 'has the wrong type or form'}.`;
}
