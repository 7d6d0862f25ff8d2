import { expect, test } from 'vitest';
import { at, days } from '../testing/plans';
import { dayIso } from '../time/iso';
import { dayOf } from '../time/wall';
import { readItemLines, readTaskLines } from './task-lines';
import { readClock, readDate, readNumber, readPercent } from './values';

test('numbers take a comma or a point', () => {
  expect(['1,5', ' 1.5 ', '.5', '-2', '−2', '３'].map(readNumber)).toEqual([1.5, 1.5, 0.5, -2, -2, 3]);
  expect(['', 'x', '1e3', '1,000.5', '0x10'].map(readNumber)).toEqual(Array(5).fill(NaN));
  expect(readPercent('50 %')).toBe(50);
});

test('times are read as people type them', () => {
  const typed = ['9:00', '09:00', '9', '930', '9.30', '9h30', '2:30 pm', '12 AM', '24:00', '17 Uhr'];
  expect(typed.map(readClock)).toEqual([540, 540, 540, 570, 570, 570, 870, 0, 1440, 1020]);
  expect(['', '25:00', '9:60', '13 pm', 'noon'].map(readClock)).toEqual(Array(5).fill(NaN));
});

test.each([
  ['Paint walls, 3d', [{ name: 'Paint walls', duration: { value: 3, unit: 'day' } }]],
  ['Streichen, 1,5 Tage', [{ name: 'Streichen', duration: { value: 1.5, unit: 'day' } }]],
  ['Handover, 0d', [{ name: 'Handover', milestone: true }]],
  ['Render in 3d', [{ name: 'Render in 3d' }]],
  ['Order cable, 30m', [{ name: 'Order cable, 30m' }]],
  ['Fit lamps, 60 W', [{ name: 'Fit lamps, 60 W' }]],
  ['Order steel, 3 t', [{ name: 'Order steel, 3 t' }]],
  ['Peindre, 3j', [{ name: 'Peindre, 3j' }]],
  ['Streichen,3t', [{ name: 'Streichen', duration: days(3) }]],
  ['2027', [{ name: '2027' }]],
  ['1. floor', [{ name: '1. floor' }]],
  ['- One\r\n\r\n2) Two\n- [x] Three\n•\tFour\n', ['One', 'Two', 'Three', 'Four'].map((name) => ({ name }))],
])('lines: %j', (text, expected) => {
  expect(readTaskLines(text, 'de', { phases: [], resources: [] })).toEqual(expected);
});

test.each([
  ['27/3', '2026-12-22', '2027-03-27'],
  ['27/12', '2027-01-06', '2026-12-27'],
  ['27/3', '2027-06-01', '2027-03-27'],
  ['29/2', '2027-01-06', '2028-02-29'],
])('%s, typed near %s, is %s', (text, near, date) => {
  expect(dayIso(readDate(text, 'dmy', dayOf(at(near))))).toBe(date);
});

test('dates are read in the region’s order, or as ISO', () => {
  const near = dayOf(at('2027-06-01'));
  const read = (text, order) => dayIso(readDate(text, order, near));
  expect(['5.3.2027', '05/03/27', '5.3.', '2027-03-05'].map((text) => read(text, 'dmy'))).toEqual(
    Array(4).fill('2027-03-05'),
  );
  expect(['3/5/2027', '3/5', '2027-3-5'].map((text) => read(text, 'mdy'))).toEqual(Array(3).fill('2027-03-05'));
  expect(['30.2.2027', '13/13', '5.3.202', 'soon'].map((text) => readDate(text, 'dmy', near))).toEqual(
    Array(4).fill(NaN),
  );
});

test.each([
  [' 1. Etage ', ['1. Etage']],
  ['- [ ] Tent\r\n\r\n2) Stove, 3d\n•\tMap\n', ['Tent', 'Stove, 3d', 'Map']],
  ['Ana\tSilva\nBen\t\t', ['Ana Silva', 'Ben']],
  [' \n', []],
])('%j gives a list its items', (text, items) => expect(readItemLines(text)).toEqual(items));
