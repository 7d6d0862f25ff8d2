import * as v from 'valibot';
import { DAY, FIRST_WALL, LAST_WALL } from '../time/wall';
import { isZoneName } from '../time/zone';
import type { ProblemCode } from './problems';

/** The kinds of value that fields hold. A rule's message is the code of its problem; the library's own mean "invalid". */

export const RULE_CODES = [
  'required',
  'tooLong',
  'tooMany',
  'notATime',
  'unknownZone',
  'noWorkDay',
  'negativeDuration',
  'outsideYears',
  'percentRange',
] as const satisfies readonly ProblemCode[];
const code = (name: (typeof RULE_CODES)[number]) => name;

const integerIn = (min: number, max: number, problem?: string) =>
  v.pipe(v.number(), v.integer(problem), v.minValue(min, problem), v.maxValue(max, problem));

/** The length is checked first, so that a huge list is refused without a look at its items. */
export const listOf = <Item>(item: v.GenericSchema<Item>, limit: number): v.GenericSchema<readonly Item[]> =>
  v.pipe(v.custom<Item[]>(Array.isArray), v.maxLength(limit, code('tooMany')), v.array(item));

export const text = (limit: number) => v.pipe(v.string(), v.maxLength(limit, code('tooLong')));
export const name = (limit: number) => v.pipe(text(limit), v.regex(/\S/, code('required')));
export const id = v.pipe(v.string(), v.regex(/^[\w.:-]{1,100}$/));
export const colour = v.pipe(v.string(), v.regex(/^#(?:[\da-f]{3}|[\da-f]{6})$/i));
export const order = v.pipe(v.number(), v.safeInteger());
export const percent = integerIn(0, 100, code('percentRange'));
/** ISO text in UTC. */
export const timestamp = v.pipe(v.string(), v.isoTimestamp());
export const zone = v.pipe(v.string(), v.check(isZoneName, code('unknownZone')));
export const clock = v.pipe(v.string(), v.regex(/^(?:(?:[01]\d|2[0-3]):[0-5]\d|24:00)$/, code('notATime')));
export const weekdays = v.pipe(
  listOf(integerIn(0, 6), 7),
  v.check((days) => days.length > 0, code('noWorkDay')),
);

export const start = integerIn(FIRST_WALL, LAST_WALL - 1, code('outsideYears'));
export const end = integerIn(FIRST_WALL, LAST_WALL, code('outsideYears'));
export const day = integerIn(FIRST_WALL / DAY, LAST_WALL / DAY - 1, code('outsideYears'));

const LONGEST = LAST_WALL - FIRST_WALL;
const atMostAllYears = v.maxValue<number, number, 'outsideYears'>(LONGEST, 'outsideYears');
/** A number of some unit of time. */
export const length = v.pipe(v.number(), v.minValue(0, code('negativeDuration')), atMostAllYears);
/** The same, forward or back. */
export const distance = v.pipe(v.number(), v.minValue(-LONGEST, code('outsideYears')), atMostAllYears);
