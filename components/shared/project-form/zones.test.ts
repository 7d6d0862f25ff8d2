import { expect, test, vi } from 'vitest';
import { isZoneName } from '@/core/time/zone';
import { searchZones } from './zones';

vi.mock('@/platform/region', () => ({}));

test('every zone on offer can be saved, and is found by its cities', () => {
  expect(searchZones('', []).filter(({ id }) => !isZoneName(id))).toEqual([]);
  expect(searchZones('hamburg', []).map(({ id }) => id)).toEqual(['Europe/Berlin']);
});

test.each([
  ['Germany', 'Europe/Berlin'],
  ['deutschland', 'Europe/Berlin'],
  ['Wien', 'Europe/Vienna'],
  ['Eastern', 'America/New_York'],
  ['Pacific Time', 'America/Los_Angeles'],
  ['Londres', 'Europe/London'],
  ['Japón', 'Asia/Tokyo'],
  ['Kalkutta', 'Asia/Kolkata'],
])('“%s” finds %s first', (text, zone) => expect(searchZones(text, [])[0].id).toBe(zone));
