import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Stroke } from './stroke';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test.each([
  ['a slip of 7 is a tap', 'tap', 80, [0, 7]],
  ['one step of the calendar is a drag', 'drag', 80, [0, 12]],
  ['a drag that comes back stays one', 'drag', 400, [0, 40], [0, 0]],
  ['a thumb may drift', 'drag', 400, [2, 20], [60, 50]],
  ['a shaky start may become a drag', 'drag', 400, [9, 9], [9, 40]],
  ['30° off is a swipe', 'swipe', 400, [8, 14], [50, 87]],
  ['so is one that curves away', 'swipe', 400, [0, 15], [-200, 90]],
  ['and a flick', 'swipe', 100, [0, 20], [0, 200]],
])('%s', (_name, kind, ms, ...path) => {
  const stroke = new Stroke({ x: 100, y: 100 });
  for (const [x, y] of path) stroke.moveTo({ x: 100 + x, y: 100 + y });
  vi.advanceTimersByTime(ms);
  stroke.end();
  expect(stroke.kind).toBe(kind);
});
