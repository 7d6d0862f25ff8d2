import { clockText, DAY, HOUR, MS_PER_MINUTE, type Day, type Wall } from './wall';
import type { Instant, Zone } from './zone';

const ISO = /^(\d{4})-(\d\d)-(\d\d)(?:[T ](\d\d?):(\d\d)(?::[0-5]\d(?:[.,]\d+)?)? ?(Z|[+-][01]\d(?::?[0-5]\d)?)?)?$/i;

export interface IsoReading {
  /** The date and time as written. Seconds are dropped. */
  wall: Wall;
  hasTime: boolean;
  /** Minutes ahead of UTC, where the text gives them. */
  offset: number | null;
}

function readOffset(text: string): number {
  const digits = text.replace(/\D/g, '');
  return (text.startsWith('-') ? -1 : 1) * (Number(digits.slice(0, 2)) * HOUR + Number(digits.slice(2)));
}

/** Reads an ISO date, with or without time and offset. Null for anything else, 30 February included. */
export function readIso(text: string): IsoReading | null {
  const match = ISO.exec(text.trim());
  if (!match) return null;
  const [, year, month, day, hour, minute, offset] = match;
  const date = new Date(0);
  date.setUTCFullYear(Number(year), Number(month) - 1, Number(day));
  const time = Number(hour ?? 0) * HOUR + Number(minute ?? 0);
  if (date.getUTCMonth() !== Number(month) - 1 || Number(minute) >= HOUR || time > DAY) return null;
  return {
    wall: date.getTime() / MS_PER_MINUTE + time,
    hasTime: hour !== undefined,
    offset: offset ? readOffset(offset) : null,
  };
}

/** A reading on the project's wall clock. One without an offset is project time already. */
export const projectWall = (zone: Zone, { wall, offset }: IsoReading): Wall =>
  offset === null ? wall : zone.toWall(wall - offset);

/** "2027-03-29T09:00" */
export const wallIso = (wall: Wall): string => new Date(wall * MS_PER_MINUTE).toISOString().slice(0, 16);

/** "2027-03-29" */
export const dayIso = (day: Day): string => wallIso(day * DAY).slice(0, 10);

/** "2027-03-29T09:00:00+02:00" */
export function instantIso(zone: Zone, instant: Instant): string {
  const offset = zone.offsetAt(instant);
  return `${wallIso(instant + offset)}:00${offset < 0 ? '-' : '+'}${clockText(Math.abs(offset))}`;
}
