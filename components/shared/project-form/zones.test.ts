import { expect, test, vi } from 'vitest';
import { isZoneName } from '@/core/time/zone';
import { searchZones } from './zones';

vi.mock('@/platform/region', () => ({}));

test('every zone on offer can be saved, and is found by its cities', () => {
  expect(searchZones('', []).filter(({ id }) => !isZoneName(id))).toEqual([]);
  expect(searchZones('hamburg', []).map(({ id }) => id)).toEqual(['Europe/Berlin']);
});
