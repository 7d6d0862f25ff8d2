import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blocksOver, contains, rangeToDraw, roundOutward } from './range';

const viewAt = (from) => [from, from + 100];

test('what is drawn holds the view and its spare, and never more than the lead besides', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -150, max: 150 })), fc.nat(30), (moves, spare) => {
      let before = { view: viewAt(0), drawn: rangeToDraw(viewAt(0), spare, 40) };
      for (const move of moves) {
        const view = viewAt(before.view[0] + move);
        const drawn = rangeToDraw(view, spare, 40, before);
        expect(contains(drawn, view, spare)).toBe(true);
        expect(drawn[1] - drawn[0]).toBeLessThanOrEqual(100 + 2 * spare + 40);
        before = { view, drawn };
      }
    }),
  );
});

test('a scroll draws ahead, a jump only its view, and a view that stands nothing new', () => {
  const before = { view: viewAt(0), drawn: [0, 140] };
  expect(rangeToDraw(viewAt(50), 0, 40, before)).toEqual([50, 190]);
  expect(rangeToDraw(viewAt(-5), 0, 40, before)).toEqual([-45, 95]);
  expect(rangeToDraw(viewAt(500), 0, 40, before)).toEqual([500, 600]);
  expect(rangeToDraw(viewAt(0), 0, 40, before)).toBe(before.drawn);
});

test('a range is rounded outward to whole blocks, which are the blocks that it touched', () => {
  expect(roundOutward([-1, 200], 100)).toEqual([-100, 299]);
  expect([blocksOver([-1, 200], 100), blocksOver([-100, 299], 100)]).toEqual([
    [-1, 2],
    [-1, 2],
  ]);
});
