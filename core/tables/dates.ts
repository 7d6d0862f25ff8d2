import type { Moment } from '../importing/source';
import { foldText } from '../queries/search';
import { dayIso, projectWall, readIso } from '../time/iso';
import { DAY, dayOf, minuteOfDay, weekdayOf, type Day } from '../time/wall';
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

/** A date cell, taken apart once so that it can be tried in each order. */
export interface WrittenDate {
  /** Numbers only. If a year of four digits leads, their order is certain. */
  numbers: string;
  time?: number;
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

/** "5 APR 27", "APRIL 5, 2027", "5 DE ABRIL DE 2027" or "2027-APR-05", as year-month-day. */
function withMonthName(text: string, today: Day): string | undefined {
  const words = (text.match(/[A-Z]+/g) ?? []).filter((word) => !/^(DEL?|OF|ST|ND|RD|TH|ER)$/.test(word));
  const numbers = text.match(/\d+/g) ?? [];
  const month = words.length === 1 && numbers.length <= 2 && monthNamed(words[0]!);
  const [day, year = dayIso(today).slice(0, 4)] = numbers[0]?.length === 4 ? [numbers[1], numbers[0]] : numbers;
  return month && day ? `${year.length === 2 ? '20' : ''}${year}-${month}-${day}` : undefined;
}

export function writtenDate(cell: string, { zone, today }: DateSurroundings): WrittenDate | undefined {
  if (cell.length > LONGEST) return undefined;
  const iso = readIso(cell);
  if (iso && iso.offset !== null) {
    const wall = projectWall(zone, iso);
    return { numbers: dayIso(dayOf(wall)), time: minuteOfDay(wall), unmistakable: true };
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
  const text = folded.slice(0, clock?.index);

  // "MAR" is March in "MAR 5, 2027", and Tuesday in "MAR 06/04/27".
  const [lead = '', word = ''] = /^([A-Z]{2,})[., ]+(?:DEN |LE )?/.exec(text) ?? [];
  const named = word ? WEEKDAYS.findIndex((name) => name.startsWith(word)) : -1;
  const leadsWithDay = named >= 0 && !withMonthName(text, today);
  const date = leadsWithDay ? text.slice(lead.length) : text;
  const numbers = /[A-Z]/.test(date) ? withMonthName(date, today) : date;
  if (!numbers || !/^\d+[-./ ]+\d+([-./ ]+\d+)?\.?$/.test(numbers)) return undefined;
  const lacksYear = date.match(/\d+/g)!.length < (numbers === date ? 3 : 2);
  const unmistakable = /^\d+\D+\d+\D+\d\d/.test(numbers) || /^\d{4}\D/.test(numbers);
  return { numbers, time, weekday: leadsWithDay ? named % 7 : undefined, lacksYear, unmistakable };
}

export function momentOf({ numbers, time }: WrittenDate, order: DateOrder, today: Day): Moment | undefined {
  const day = readDate(numbers, order, today);
  return Number.isNaN(day) ? undefined : { day, time };
}

export const dependsOnOrder = ({ numbers }: WrittenDate): boolean => !/^\d{4}/.test(numbers);

/** Of the given orders, those under which the most cells are real dates, and fall on the weekday that they name. */
export function fittingOrders(dates: readonly WrittenDate[], orders: readonly DateOrder[], today: Day): DateOrder[] {
  const open = dates.filter(dependsOnOrder);
  const scores = orders.map((order) =>
    open.reduce((score, { numbers, weekday }) => {
      const day = readDate(numbers, order, today);
      return Number.isNaN(day) ? score : score + 2 + Number(weekday === weekdayOf(day));
    }, 0),
  );
  return orders.filter((_order, index) => scores[index] === Math.max(...scores));
}
