import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyCalendar, anyWall } from '../testing/arbitraries';
import { at, datesOf, days, edited, hours, planWith, show, task } from '../testing/plans';
import { cases, scheduleCase } from '../testing/worked-cases';
import { createCalendar, isWorkDay, workCount } from './calendar';
import { instantIso, readIso } from './iso';
import { instantsOf, spanOf } from './schedule';
import { dayOf, lastDayOf, minuteOfDay } from './wall';
import { isZoneName, zoneNamed } from './zone';

const one = (values, settings) => planWith([{ name: 'A', ...values }], settings);
const dates = (values, settings) => datesOf(one(values, settings), 'A');
const duration = (plan) => [task(plan, 'A').durationValue, task(plan, 'A').durationUnit];

test('the 300 worked cases', () => {
  expect(cases).toHaveLength(300);
  for (const worked of cases) expect(scheduleCase(worked), JSON.stringify(worked)).toEqual(worked.expected);
});

describe('working time', () => {
  test.each([
    ['2027-03-05 15:00', hours(4), '2027-03-05 15:00', '2027-03-08 11:00'],
    ['2027-03-05 09:00', days(1), '2027-03-05 09:00', '2027-03-05 17:00'],
    ['2027-03-05 17:00', days(1), '2027-03-08 09:00', '2027-03-08 17:00'],
    ['2027-03-06 12:00', { value: 1, unit: 'week' }, '2027-03-08 09:00', '2027-03-12 17:00'],
    ['2027-03-01 09:00', days(0.333), '2027-03-01 09:00', '2027-03-01 11:40'],
    ['1900-01-01 09:00', days(6), '1900-01-01 09:00', '1900-01-08 17:00'],
  ])('from %s for %o', (start, length, ...expected) => {
    expect(dates({ start, duration: length })).toEqual(expected);
  });

  test('a milestone may stand at the close, but not on a Sunday', () => {
    expect(dates({ start: '2027-03-05 17:00', milestone: true })).toEqual(['2027-03-05 17:00', '2027-03-05 17:00']);
    expect(dates({ start: '2027-03-07 17:00', milestone: true })[0]).toBe('2027-03-08 09:00');
  });

  test('a day that closes at 24:00 does not occupy the next', () => {
    const shown = task(one({ start: '2027-03-05 09:00' }, { workEnd: '24:00' }), 'A');
    expect(show(shown.end)).toBe('2027-03-06 00:00');
    expect(lastDayOf(shown)).toBe(dayOf(at('2027-03-05')));
  });

  test('agrees with a minute-by-minute walk', () => {
    fc.assert(
      fc.property(
        anyCalendar,
        anyWall,
        fc.nat(14),
        fc.integer({ min: 1, max: 1500 }),
        (settings, from, odd, minutes) => {
          const calendar = createCalendar({ ...settings, timeZone: 'UTC' });
          const works = (wall) =>
            isWorkDay(calendar, dayOf(wall)) &&
            minuteOfDay(wall) >= calendar.opens &&
            minuteOfDay(wall) < calendar.closes;
          let start = from + odd;
          while (!works(start)) start++;
          let end = start;
          for (let left = minutes; left > 0; end++) if (works(end)) left--;
          const timing = { start: from + odd, durationValue: minutes, durationUnit: 'min', durationMode: 'working' };
          expect(spanOf(calendar, timing)).toEqual({ start, end, minutes });
          expect(workCount(calendar, end) - workCount(calendar, from + odd)).toBe(minutes);
        },
      ),
    );
  });
});

describe('elapsed time over a clock change', () => {
  const elapsed = (start, length) => one({ start, duration: length, durationMode: 'elapsed' });

  test('hours are real time and days keep the wall clock', () => {
    expect(datesOf(elapsed('2027-03-27 12:00', hours(24)), 'A')[1]).toBe('2027-03-28 13:00');
    expect(datesOf(elapsed('2027-03-27 12:00', days(1)), 'A')[1]).toBe('2027-03-28 12:00');
  });

  test('a skipped time moves forward by the gap, and a repeated one means the first', () => {
    expect(datesOf(elapsed('2027-03-28 02:30', hours(1)), 'A')).toEqual(['2027-03-28 03:30', '2027-03-28 04:30']);
    const plan = elapsed('2027-10-31 02:30', hours(1));
    const { start, end } = instantsOf(plan.calendar, task(plan, 'A'));
    expect(instantIso(plan.calendar.zone, start)).toBe('2027-10-31T02:30:00+02:00');
    expect(instantIso(plan.calendar.zone, end)).toBe('2027-10-31T02:30:00+01:00');
  });
});

describe('start, end and duration', () => {
  const plan = one({ start: '2027-03-01 09:00', duration: days(2) });

  test.each([
    [{ start: at('2027-03-03 09:00') }, '2027-03-03 09:00', '2027-03-04 17:00', [2, 'day']],
    [{ end: at('2027-03-03 13:00') }, '2027-03-01 09:00', '2027-03-03 13:00', [2.5, 'day']],
    [{ end: at('2027-03-01 10:00') }, '2027-03-01 09:00', '2027-03-01 10:00', [1, 'hour']],
    [{ end: at('2027-03-01 09:10') }, '2027-03-01 09:00', '2027-03-01 09:10', [10, 'min']],
    [{ end: at('2027-03-07 12:00') }, '2027-03-01 09:00', '2027-03-05 17:00', [5, 'day']],
    [{ duration: hours(3) }, '2027-03-01 09:00', '2027-03-01 12:00', [3, 'hour']],
    [
      { start: at('2027-03-02 09:00'), end: at('2027-03-04 17:00') },
      '2027-03-02 09:00',
      '2027-03-04 17:00',
      [3, 'day'],
    ],
    [{ end: at('2027-03-08 17:00'), duration: days(2) }, '2027-03-05 09:00', '2027-03-08 17:00', [2, 'day']],
    [{ durationMode: 'elapsed' }, '2027-03-01 09:00', '2027-03-03 09:00', [2, 'day']],
    [{ milestone: true }, '2027-03-01 09:00', '2027-03-01 09:00', [0, 'day']],
  ])('%o', (patch, start, end, length) => {
    const changed = edited(plan, 'A', patch);
    expect([...datesOf(changed, 'A'), duration(changed)]).toEqual([start, end, length]);
  });

  test('a start that was snapped does not resurface when the mode changes', () => {
    const snapped = one({ start: '2027-03-06 12:00' });
    expect(datesOf(edited(snapped, 'A', { durationMode: 'elapsed' }), 'A')[0]).toBe('2027-03-08 09:00');
  });
});

describe('zones', () => {
  test('offsets agree with Intl', () => {
    const zone = fc.constantFrom('Europe/Berlin', 'Africa/Casablanca', 'Pacific/Apia', 'Asia/Kathmandu', 'Asia/Gaza');
    fc.assert(
      fc.property(zone, fc.integer({ min: at('1980-01-01'), max: at('2060-01-01') }), (timeZone, instant) => {
        const local = new Date(instant * 60_000).toLocaleString('sv-SE', { timeZone });
        expect(show(zoneNamed(timeZone).toWall(instant))).toBe(local.slice(0, 16));
      }),
    );
  });

  test('only IANA names count', () => {
    expect(['Europe/Kyiv', 'UTC', 'Etc/GMT+3'].every(isZoneName)).toBe(true);
    expect(['', '+01:00', 'Mars/Olympus'].some(isZoneName)).toBe(false);
  });

  test('ISO text that names no real date is not read', () => {
    for (const text of [
      '2027-02-30',
      '2027-13-01',
      '2027-03-01T25:00',
      '2027-03-01T09:00+99',
      '2027-03-01T09:00+01:75',
      '03/04/2020',
    ])
      expect(readIso(text)).toBeNull();
    expect(readIso('2027-03-01 9:05:59.5-0330')).toEqual({ wall: at('2027-03-01 09:05'), hasTime: true, offset: -210 });
  });
});
