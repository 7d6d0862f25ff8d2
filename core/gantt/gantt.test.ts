import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyCalendar } from '../testing/arbitraries';
import { at, days, planWith, show } from '../testing/plans';
import { createCalendar, isWorkDay } from '../time/calendar';
import { DAY, dayOf } from '../time/wall';
import { barOf, sideOf } from './layout';
import {
  cellAt,
  cellsBetween,
  daysOffBetween,
  MAX_ZOOM,
  scaleAt,
  specialDaysBetween,
  tiersAt,
  weekNumber,
  ZOOMS,
} from './scale';
import { edgeSpeed, fitted, openingAt, openingScale, revealAt } from './view';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const anyZoom = between(Math.log(0.001), Math.log(MAX_ZOOM)).map(Math.exp);
const anyDay = fc.integer({ min: dayOf(at('1900-01-01')), max: dayOf(at('2200-12-31')) });
const anyWidth = fc.integer({ min: 180, max: 2000 });

describe('the date header', () => {
  test('each scale is named by its own zoom', () => {
    for (const [scale, zoom] of Object.entries(ZOOMS)) expect(scaleAt(zoom)).toBe(scale);
  });

  test.each([
    ['week', 1, 1, '2027-03-29', '2027-04-05'],
    ['week', 1, 0, '2027-03-28', '2027-04-04'],
    ['month', 1, 1, '2027-03-01', '2027-04-01'],
    ['quarter', 1, 1, '2027-01-01', '2027-04-01'],
    ['year', 5, 1, '2025-01-01', '2030-01-01'],
  ])('31 March lies in its %s', (unit, count, firstWeekday, ...dates) => {
    const { first, next } = cellAt({ unit, count }, dayOf(at('2027-03-31')), firstWeekday);
    expect([first, next].map((day) => show(day * DAY).slice(0, 10))).toEqual(dates);
  });

  test.each([
    ['2026-12-28', 1, 53],
    ['2027-01-04', 1, 1],
    ['2024-12-30', 1, 1],
    ['2026-12-27', 0, 1],
    ['2027-01-03', 0, 2],
    ['2022-12-25', 0, 53],
  ])('the week from %s, where weeks start on day %i, is number %i', (first, firstWeekday, number) => {
    expect(weekNumber(dayOf(at(first)), firstWeekday)).toBe(number);
  });

  test('special days are found with their names, and are not shaded twice', () => {
    const { calendar } = planWith([], {
      specialDays: [
        { name: 'Easter', from: '2027-03-26', to: '2027-03-29' },
        { name: 'May', from: '2027-05-01' },
      ],
    });
    const first = dayOf(at('2027-03-26'));
    const found = specialDaysBetween(calendar, (first + 1) * 10, (first + 7) * 10, 10);
    expect(found).toMatchObject([{ first, next: first + 4, special: { name: 'Easter' } }]);
    expect(daysOffBetween(calendar, first * 10, (first + 7) * 10, 10)).toEqual([]);
  });

  test('cells cover a view without gaps, and have room for their text', () =>
    fc.assert(
      fc.property(anyZoom, anyDay, anyWidth, (zoom, day, width) => {
        const left = day * zoom;
        const cells = cellsBetween(tiersAt(zoom).lower, left, left + width, zoom, 1);
        expect(cells[0].first * zoom).toBeLessThanOrEqual(left);
        expect(cells.at(-1).next * zoom).toBeGreaterThanOrEqual(left + width);
        expect(cells.slice(1).map((cell) => cell.first)).toEqual(cells.slice(0, -1).map((cell) => cell.next));
        expect(Math.min(...cells.map(({ first, next }) => (next - first) * zoom))).toBeGreaterThanOrEqual(22);
      }),
    ));

  test('exactly the days off are shaded', () =>
    fc.assert(
      fc.property(anyCalendar, anyDay, (settings, day) => {
        const calendar = createCalendar({ timeZone: 'UTC', ...settings });
        const runs = daysOffBetween(calendar, day * 10, (day + 20) * 10, 10);
        for (let one = day; one < day + 20; one++) {
          expect(runs.some(({ first, next }) => first <= one && one < next)).toBe(!isWorkDay(calendar, one));
        }
      }),
    ));
});

describe('bars', () => {
  test('a bar starts at its time, can be seen, and grows with its task', () =>
    fc.assert(
      fc.property(anyZoom, anyDay, fc.nat(500_000), (zoom, day, minutes) => {
        const start = day * DAY;
        const [bar, longer] = [minutes, minutes + 30].map((length) => barOf({ start, end: start + length }, zoom));
        expect(bar.left).toBeCloseTo(day * zoom);
        expect(bar.right - bar.left).toBeGreaterThan(5.99);
        expect(longer.right).toBeGreaterThan(bar.right);
      }),
    ));

  test('the chart opens on a bar', () => {
    const { tasks } = planWith([
      { name: 'Years', duration: days(3000) },
      { name: 'Later', start: '2030-01-07 09:00' },
    ]);
    for (const now of ['2020-01-01', '2027-03-02', '2029-01-01', '2050-01-01']) {
      const left = openingAt(tasks, at(now), 34, 228);
      expect(sideOf(barOf(tasks[0], 34), { left, right: left + 228 })).toBe(0);
    }
  });

  test.each([
    [0, 'day'],
    [1, 'week'],
    [4, 'month'],
    [14, 'quarter'],
    [400, 'day'],
  ])('rows that are %i days apart open at the scale of a %s', (apart, scale) => {
    const now = at('2027-03-01 09:00');
    const rows = Array.from({ length: 12 }, (_, n) => ({
      start: now + n * apart * DAY,
      end: now + (n * apart + 1) * DAY,
    }));
    expect(openingScale(rows, now, 258)).toBe(scale);
  });
});

describe('bringing a bar into view', () => {
  const anyCase = fc.record({
    left: fc.oneof(fc.integer({ min: -300, max: 2300 }), fc.integer({ min: -1e6, max: 1e6 })),
    length: fc.integer({ min: 6, max: 3000 }),
    label: fc.nat(400),
    width: anyWidth,
  });
  const tap = ({ left, length, label, width }, from, again) =>
    revealAt({ left, right: left + length }, label, { left: from, right: from + width }, again);

  test('the first tap shows its start, and as much more as fits', () =>
    fc.assert(
      fc.property(anyCase, (bar) => {
        const { left, length, label, width } = bar;
        const view = tap(bar, 0, false);
        if (left >= 0 && left + length <= width) return view === 0;
        expect(left - view).toBeGreaterThanOrEqual(0);
        expect(left - view).toBeLessThanOrEqual(width / 4);
        if (length + label + 24 <= width) expect(left + length + label).toBeLessThanOrEqual(view + width);
        if (length + 12 <= width) expect(left + length).toBeLessThanOrEqual(view + width);
      }),
    ));

  test('the second tap shows its end, and moves nothing if that and the label show already', () =>
    fc.assert(
      fc.property(anyCase, (bar) => {
        const first = tap(bar, 0, false);
        const second = tap(bar, first, true);
        const end = bar.left + bar.length;
        expect(end).toBeGreaterThan(second);
        expect(end).toBeLessThanOrEqual(second + bar.width);
        if (end + bar.label <= first + bar.width) expect(second).toBe(first);
      }),
    ));

  test('Fit shows any plan whole', () =>
    fc.assert(
      fc.property(anyDay, anyDay, anyWidth, (one, other, width) => {
        const span = { start: Math.min(one, other) * DAY, end: Math.max(one, other) * DAY };
        const { zoom, left } = fitted(span, width);
        expect(barOf(span, zoom).left).toBeGreaterThan(left);
        expect(barOf(span, zoom).right).toBeLessThan(left + width);
      }),
    ));
});

test('a drag scrolls only after resting at an edge, and gathers pace', () => {
  expect([edgeSpeed(250, 500, 5), edgeSpeed(499, 500, 0.1)].map(Math.abs)).toEqual([0, 0]);
  expect(edgeSpeed(5, 500, 1)).toBeLessThan(0);
  expect(edgeSpeed(495, 500, 2)).toBeGreaterThan(edgeSpeed(495, 500, 1));
});
