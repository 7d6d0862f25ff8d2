import type { Field } from '../model/schema';
import { closeOf, openingOf, type Calendar } from '../time/calendar';
import { dayIso, instantIso, projectWall, readIso, wallIso } from '../time/iso';
import { dayOf, MS_PER_MINUTE, type Wall } from '../time/wall';
import type { Zone } from '../time/zone';

/** The forms that times take over HTTP and in files. A field names its own in `core/model/schema.ts`. */

type Form = NonNullable<Field['form']>;

/** Ms since 1970, as ISO text in UTC. */
export const timestamp = (ms: number): string => new Date(ms).toISOString();

/** Ms since 1970 from a number or from ISO text, which is UTC unless it says otherwise. */
export function readTimestamp(value: unknown): number | undefined {
  const reading = typeof value === 'string' ? readIso(value) : null;
  const seconds = reading && /[T ]\d\d?:\d\d:(\d\d(?:[.,]\d+)?)/i.exec(value as string)?.[1];
  const ms = reading
    ? (reading.wall - (reading.offset ?? 0)) * MS_PER_MINUTE +
      Math.round(Number((seconds ?? '0').replace(',', '.')) * 1000)
    : value;
  return typeof ms === 'number' && ms >= 0 && ms < Date.UTC(9000, 0) ? Math.floor(ms) : undefined;
}

/** A date without a time means the day's opening for a start, and its close for an end. */
export function readWall(calendar: Calendar, value: unknown, edge: 'start' | 'end'): Wall | undefined {
  const reading = typeof value === 'string' ? readIso(value) : null;
  if (!reading) return undefined;
  if (reading.hasTime) return projectWall(calendar.zone, reading);
  return (edge === 'start' ? openingOf : closeOf)(calendar, dayOf(reading.wall));
}

function readOne(form: Form, value: unknown, calendar: Calendar | undefined): unknown {
  if (form === 'start' || form === 'end') return readWall(calendar!, value, form);
  if (form === 'date') {
    const reading = typeof value === 'string' ? readIso(value) : null;
    return reading ? dayOf(reading.wall) : undefined;
  }
  const ms = readTimestamp(value);
  return ms === undefined ? undefined : timestamp(ms);
}

/** The stored value; undefined if it cannot be read. Null, and the items of a list, are left for the field's rule. */
export function readValue({ form, member }: Field, value: unknown, calendar: Calendar | undefined): unknown {
  if (value === null) return value;
  if (member) return Array.isArray(value) ? [...new Set(value)] : value;
  if (!form) return value;
  return Array.isArray(value) ? value.map((item) => readOne(form, item, calendar)) : readOne(form, value, calendar);
}

/** With a zone, times get their UTC offset. Without one they stay on the wall clock, should the zone change meanwhile. */
export function writeValue(field: Field | undefined, value: unknown, zone?: Zone): unknown {
  const form = field?.form;
  if (!form || form === 'timestamp' || value === null) return value;
  if (Array.isArray(value)) return value.map((item) => writeValue(field, item, zone));
  if (form === 'date') return dayIso(value as number);
  return zone ? instantIso(zone, zone.toInstant(value as Wall)) : wallIso(value as Wall);
}
