import { DAY, MS_PER_MINUTE, type Wall } from './wall';

/** Real time: minutes since 1970-01-01 00:00 UTC. */
export type Instant = number;

export interface Zone {
  readonly name: string;
  /** Minutes ahead of UTC. */
  offsetAt(instant: Instant): number;
  toWall(instant: Instant): Wall;
  /** A skipped wall time moves forward by the gap; a repeated one means the first. */
  toInstant(wall: Wall): Instant;
  /** Whether the clock is sure not to change near this time, which is far quicker to tell than either of the above. */
  isSteadyAt(wall: Wall): boolean;
}

/** Every engine knows a renamed zone's former name, while an older phone may not know its new one. */
const FORMER_NAMES = new Map([
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
]);

/** No zone changes its clock twice within this time, so equal offsets at both edges mean no change between. */
const WINDOW = 4 * DAY;

interface OffsetWindow {
  before: number;
  after: number;
  changesAt: Instant;
}

/** dayjs's timezone plugin fails on Hermes and depends on the device's zone, so offsets come from Intl. */
function offsetReader(name: string): (instant: Instant) => number {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone: FORMER_NAMES.get(name) ?? name,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  return (instant) => {
    const numbers = format.format(instant * MS_PER_MINUTE).match(/\d+/g) ?? [];
    const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = numbers.map(Number);
    return Date.UTC(year, month - 1, day, hour % 24, minute) / MS_PER_MINUTE - instant;
  };
}

function createZone(name: string): Zone {
  const readOffset = offsetReader(name);
  const windows = new Map<number, OffsetWindow>();

  function readWindow(index: number): OffsetWindow {
    let low = index * WINDOW;
    let high = low + WINDOW;
    const before = windows.get(index - 1)?.after ?? readOffset(low);
    const after = windows.get(index + 1)?.before ?? readOffset(high);
    while (before !== after && high - low > 1) {
      const middle = Math.floor((low + high) / 2);
      if (readOffset(middle) === before) low = middle;
      else high = middle;
    }
    const read = { before, after, changesAt: high };
    windows.set(index, read);
    return read;
  }

  function offsetAt(instant: Instant): number {
    const index = Math.floor(instant / WINDOW);
    const known = windows.get(index) ?? readWindow(index);
    return instant < known.changesAt ? known.before : known.after;
  }

  function toInstant(wall: Wall): Instant {
    const before = offsetAt(wall - DAY);
    const after = offsetAt(wall + DAY);
    const onlyAfter = before !== after && offsetAt(wall - before) !== before && offsetAt(wall - after) === after;
    return wall - (onlyAfter ? after : before);
  }

  const steadyWindows = new Map<number, boolean>();
  function isSteadyAt(wall: Wall): boolean {
    const index = Math.floor(wall / WINDOW);
    const known = steadyWindows.get(index);
    if (known !== undefined) return known;
    const from = index * WINDOW;
    const steady = [from - DAY, from + WINDOW, from + WINDOW + DAY].every((at) => offsetAt(at) === offsetAt(from));
    steadyWindows.set(index, steady);
    return steady;
  }

  return { name, offsetAt, toInstant, isSteadyAt, toWall: (instant) => instant + offsetAt(instant) };
}

const zones = new Map<string, Zone>();

/** Throws a RangeError for an unknown name. */
export function zoneNamed(name: string): Zone {
  const key = name.toLowerCase();
  let zone = zones.get(key);
  if (!zone) zones.set(key, (zone = createZone(name)));
  return zone;
}

export function isZoneName(name: string): boolean {
  // Newer engines also take bare offsets, which phones do not.
  if (!/^[A-Za-z][\w/+-]{1,63}$/.test(name)) return false;
  try {
    zoneNamed(name);
    return true;
  } catch {
    return false;
  }
}

/** A zone's name as it is shown. */
export const zoneLabel = (name: string): string => name.replace(/_/g, ' ');

/** The zone's wall clock at a time given in milliseconds since 1970. */
export const wallAt = (zone: Zone, epochMs: number): Wall => zone.toWall(Math.floor(epochMs / MS_PER_MINUTE));

/** The given reading, or the one that replaces it where the clock skips it. */
export const existingWall = (zone: Zone, wall: Wall): Wall =>
  zone.isSteadyAt(wall) ? wall : zone.toWall(zone.toInstant(wall));
