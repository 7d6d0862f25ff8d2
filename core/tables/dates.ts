import { foldText } from '../queries/search';
import { dayIso, projectWall, readIso } from '../time/iso';
import { DAY, dayOf, minuteOfDay, type Day } from '../time/wall';
import type { Zone } from '../time/zone';
import { readClock, readDate, readNumber, type DateOrder } from '../typed/values';

/** In the four languages. Any beginning of three letters or more stands for the whole. */
const MONTHS = [
  'JANUARY JANVIER JANUAR JANNER ENERO',
  'FEBRUARY FEVRIER FEBRERO',
  'MARCH MARS MARZO MRZ',
  'APRIL AVRIL ABRIL',
  'MAYO MAI',
  'JUNE JUIN JUNIO',
  'JULY JUILLET JULIO',
  'AUGUST AOUT AGOSTO',
  'SEPTEMBER SEPTEMBRE SEPTIEMBRE',
  'OCTOBER OCTOBRE OKTOBER OCTUBRE',
  'NOVEMBER NOVEMBRE NOVIEMBRE',
  'DECEMBER DECEMBRE DEZEMBER DICIEMBRE',
].map((names) => ` ${names}`);
/** From Sunday. German comes first, since its two letters also begin other languages' names. */
const WEEKDAYS = [
  'SONNTAG MONTAG DIENSTAG MITTWOCH DONNERSTAG FREITAG SAMSTAG',
  'SUNDAY MONDAY TUESDAY WEDNESDAY THURSDAY FRIDAY SATURDAY',
  'DIMANCHE LUNDI MARDI MERCREDI JEUDI VENDREDI SAMEDI',
  'DOMINGO LUNES MARTES MIERCOLES JUEVES VIERNES SABADO',
].flatMap((names) => names.split(' '));

function monthNamed(word: string): number {
  const matches = word.length < 3 ? [] : MONTHS.filter((names) => names.includes(` ${word}`));
  return matches.length === 1 ? MONTHS.indexOf(matches[0]!) + 1 : 0;
}

const TIME = /[ T,]+(?:AT |A |UM )?(\d\d?[:H]\d\d)(?::\d\d(?:[.,]\d+)?)?( ?[AP]\.? ?M\.?| UHR)?$/;
/** A spreadsheet's count of days, from 1954 to 2119. */
const SERIAL = /^[2-7]\d{4}([.,]\d+)?$/;
export const SERIAL_OF_1970 = 25_569;
const LONGEST = 60;

export const EDGES = ['start', 'end'] as const;

/** A date cell, taken apart once so that it can be tried in each order. */
export interface WrittenDate {
  /** Numbers only. If a year of four digits leads, their order is certain. */
  numbers: string;
  /** The order of a day and a named month, which have no year. */
  order?: DateOrder;
  time?: number;
  /** For a date written with midnight, the date alone. With an offset, it may be another day than `numbers`. */
  atMidnight?: string;
  weekday?: number;
  lacksYear?: boolean;
  /** It could hardly be anything but a date, whatever its column's heading. */
  unmistakable: boolean;
}

/** What a date may leave unsaid. */
export interface DateSurroundings {
  zone: Zone;
  today: Day;
}

/** How Excel shows a month of a year: "Apr-27". */
const MONTH_OF_YEAR = /^[A-Z]+\.?-\d\d$/;

/** "5 APR 27", "APRIL 5, 2027", "5 DE ABRIL DE 2027" or "2027-APR-05", as year-month-day. "5 APR" gives month-day. */
function withMonthName(text: string): string | undefined {
  const words = (text.match(/[A-Z]+/g) ?? []).filter((word) => !/^(DEL?|OF|ST|ND|RD|TH|ER)$/.test(word));
  const numbers = text.match(/\d+/g) ?? [];
  const month = words.length === 1 && numbers.length <= 2 && !MONTH_OF_YEAR.test(text) && monthNamed(words[0]!);
  const [day, year] = numbers[0]?.length === 4 ? [numbers[1], numbers[0]] : numbers;
  if (!month || !day) return undefined;
  return year ? `${year.length === 2 ? '20' : ''}${year}-${month}-${day}` : `${month}-${day}`;
}

/** Windows and Outlook put marks of writing direction between the numbers of a date. */
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e]/g;

export function writtenDate(text: string, { zone }: DateSurroundings): WrittenDate | undefined {
  if (text.length > LONGEST) return undefined;
  const cell = text.replace(DIRECTION_MARKS, '');
  const iso = readIso(cell);
  if (iso && iso.offset !== null) {
    const wall = projectWall(zone, iso);
    const atMidnight = minuteOfDay(iso.wall) === 0 ? dayIso(dayOf(iso.wall)) : undefined;
    return { numbers: dayIso(dayOf(wall)), time: minuteOfDay(wall), atMidnight, unmistakable: true };
  }
  const folded = iso ? cell.trim().toUpperCase() : foldText(cell);
  if (SERIAL.test(folded)) {
    const wall = Math.round((readNumber(folded) - SERIAL_OF_1970) * DAY);
    return { numbers: dayIso(dayOf(wall)), time: minuteOfDay(wall) || undefined, unmistakable: false };
  }
  if (/^(19|20|21)\d{6}$/.test(folded)) {
    return { numbers: folded.replace(/(....)(..)(..)/, '$1-$2-$3'), unmistakable: false };
  }
  const clock = TIME.exec(folded);
  const time = clock ? readClock(`${clock[1]}${clock[2] ?? ''}`) : undefined;
  if (Number.isNaN(time)) return undefined;
  const untimed = folded.slice(0, clock?.index);

  // "MAR" is March in "MAR 5, 2027", and Tuesday in "MAR 06/04/27".
  const [lead = '', word = ''] = /^([A-Z]{2,})[., ]+(?:DEN |LE )?/.exec(untimed) ?? [];
  const named = word ? WEEKDAYS.findIndex((name) => name.startsWith(word)) : -1;
  const leadsWithDay = named >= 0 && !withMonthName(untimed);
  const date = leadsWithDay ? untimed.slice(lead.length) : untimed;
  const namesMonth = /[A-Z]/.test(date);
  const numbers = namesMonth ? withMonthName(date) : date;
  if (!numbers || !/^(\d+[-./ ]+\d+[-./ ]+\d+|\d\d?[-./ ]+\d\d?)\.?$/.test(numbers)) return undefined;
  return {
    numbers,
    order: namesMonth ? 'mdy' : undefined,
    time,
    atMidnight: time === 0 ? numbers : undefined,
    weekday: leadsWithDay ? named % 7 : undefined,
    lacksYear: numbers.match(/\d+/g)!.length < 3,
    unmistakable: namesMonth || /^(\d+\D+\d+\D+\d\d|\d{4}\D)/.test(numbers),
  };
}

/** NaN if there is no such day. One without a year is the one nearest to `near`. */
export const dayIn = (date: WrittenDate | undefined, order: DateOrder, near: Day): Day =>
  date ? readDate(date.numbers, date.order ?? order, near) : NaN;

export const dependsOnOrder = ({ numbers, order }: WrittenDate): boolean => !order && !/^\d{4}/.test(numbers);
