import { RefusedFile, type Place } from '../files/causes';
import { childOf, type XmlElement } from '../files/xml';
import type { LinkKind } from '../model/records';
import type { DurationUnit } from '../time/duration';
import { readIso } from '../time/iso';
import { FIRST_WALL, HOUR, LAST_WALL, type Wall } from '../time/wall';

/** How MS Project's XML spells its values. */

/** By `Type`. */
export const LINK_TYPES: readonly LinkKind[] = ['FF', 'FS', 'SF', 'SS'];

/** `DurationFormat` and `LagFormat` in working time. One more is elapsed time, and 32 more an estimate. */
export const FORMATS: Record<DurationUnit | 'percent', number> = { min: 3, hour: 5, day: 7, week: 9, percent: 19 };
export const ESTIMATED = 32;

/** `ConstraintType`. The two below `firstDated` are "as soon" and "as late as possible". */
export const CONSTRAINTS = { firstDated: 2, startNoEarlierThan: 4 };

/** A `LinkLag` counts tenths of a minute. */
export const LAG_PER_MINUTE = 10;

export const textIn = (element: XmlElement | undefined, name: string): string =>
  childOf(element, name)?.text.trim() ?? '';

export const isSet = (element: XmlElement | undefined, name: string): boolean =>
  /^(1|true)$/.test(textIn(element, name));

export function numberIn(element: XmlElement | undefined, name: string): number | undefined {
  const text = textIn(element, name);
  return text && Number.isFinite(Number(text)) ? Number(text) : undefined;
}

/** Refuses the file over a date that is none. Some tools add an offset, which MS Project ignores. */
export function wallIn(element: XmlElement | undefined, field: string, place: Place): Wall | undefined {
  const value = textIn(element, field);
  if (!value || value === 'NA') return undefined;
  const wall = readIso(value)?.wall;
  if (wall !== undefined && wall >= FIRST_WALL && wall <= LAST_WALL) return wall;
  const problem = wall === undefined ? 'notADate' : ({ field, code: 'outsideYears' } as const);
  throw new RefusedFile({ kind: 'value', place: { ...place, field }, value, problem });
}

/** "PT16H0M0S" in minutes. */
export function minutesIn(element: XmlElement | undefined, name: string): number | undefined {
  const match = /^PT(?:([\d.]+)H)?(?:([\d.]+)M)?(?:([\d.]+)S)?$/.exec(textIn(element, name));
  const [, hours = 0, minutes = 0, seconds = 0] = match ?? [];
  const total = Number(hours) * HOUR + Number(minutes) + Number(seconds) / 60;
  return match && total <= LAST_WALL - FIRST_WALL ? Math.round(total) : undefined;
}

export const minutesText = (minutes: number): string => `PT${Math.floor(minutes / HOUR)}H${minutes % HOUR}M0S`;
