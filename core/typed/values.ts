import { dayIso, readIso } from '../time/iso';
import { DAY, dayOf, HOUR, type Day } from '../time/wall';

/** A number as typed, with `,` or `.` before its decimals. NaN for anything else. */
export function readNumber(text: string): number {
  const plain = text.normalize('NFKC').trim().replace(',', '.').replace(/^[−–]/, '-');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

/** A percent as typed, with or without its sign. */
export const readPercent = (text: string): number => readNumber(text.replace(/%\s*$/, ''));

const CLOCK = /^(\d\d?)(?:[:.,h ]?(\d\d))? ?(?:h|uhr|([ap])\.? ?m?\.?)?$/i;

/** Minutes after midnight for "9:00", "09:00", "9", "930", "9.30", "9h30" or "2:30 pm", up to 24:00. Else NaN. */
export function readClock(text: string): number {
  const [, hours, minutes = '0', half] = CLOCK.exec(text.normalize('NFKC').trim()) ?? [];
  let hour = Number(hours);
  if (half) hour = hour >= 1 && hour <= 12 ? (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : NaN;
  const time = hour * HOUR + Number(minutes);
  return Number(minutes) < HOUR && time <= DAY ? time : NaN;
}

/** Enough to reach a 29 February. */
const NEARBY_YEARS = [0, 1, -1, 2, -2, 3, -3, 4, -4];

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

/** A date as typed: ISO, or in the order that the user's region writes. Without a year it is the one closest to `near`. Else NaN. */
export function readDate(text: string, order: DateOrder, near: Day): Day {
  const parts = /^(\d{1,4})\D{1,2}(\d\d?)(?:\D{1,2}(\d{1,4}))?\.?$/.exec(text.normalize('NFKC').trim());
  if (!parts) return NaN;
  const [, first = '', second = '', third] = parts;
  const yearFirst = third !== undefined && (first.length === 4 || order === 'ymd');
  const [month = '', day = ''] = yearFirst ? [second, third] : order === 'dmy' ? [second, first] : [first, second];
  const inYear = (year: string | number) => {
    const reading = readIso(`${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`);
    return reading ? dayOf(reading.wall) : NaN;
  };
  const year = yearFirst ? first : third;
  if (year !== undefined) return inYear(year.length === 2 ? `20${year}` : year);
  const nearYear = Number(dayIso(near).slice(0, 4));
  const days = NEARBY_YEARS.map((distance) => inYear(nearYear + distance)).filter((one) => !Number.isNaN(one));
  return days.sort((a, b) => Math.abs(a - near) - Math.abs(b - near))[0] ?? NaN;
}
