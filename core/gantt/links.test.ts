import fc from 'fast-check';
import { expect, test } from 'vitest';
import { RIGHT_AFTER } from '../edits/links';
import { days, planWith } from '../testing/plans';
import { highlightOf, linkTones } from './highlight';
import { BAR_HEIGHT, barOf, layOut, rowsByPhase } from './layout';
import { LinkTiles } from './link-tiles';
import { LABEL_GAP, linksThrough, routeOf } from './routes';
import { Slots } from './slots';

const ROW = 44;
const anyBar = fc
  .tuple(fc.integer({ min: -60, max: 60 }), fc.integer({ min: 6, max: 80 }))
  .map(([left, width]) => ({ left, right: left + width }));
const anyEdge = fc.constantFrom('start', 'end');

test('a line leaves the edge that is followed, ends at its target, and crosses neither label', () =>
  fc.assert(
    fc.property(
      anyBar,
      anyBar,
      anyEdge,
      anyEdge,
      fc.constantFrom(0, 4, 6, 9),
      (source, target, fromEdge, toEdge, to) => {
        const route = routeOf({ from: 5, to, fromEdge, toEdge }, source, target, ROW).map(({ x, y }) => [x, y]);
        expect(route[0]).toEqual([fromEdge === 'end' ? source.right : source.left, 5.5 * ROW]);
        const [x, y] = route.at(-1);
        expect(Math.abs(y - (to + 0.5) * ROW)).toBeLessThanOrEqual(BAR_HEIGHT / 2 + 1);
        expect(x).toBeGreaterThanOrEqual(target.left - 1);
        expect(x).toBeLessThan(Math.min(target.right + 2, toEdge === 'start' ? target.left + BAR_HEIGHT : Infinity));
        route.slice(1).forEach(([toX, toY], at) => {
          const [fromX, fromY] = route[at];
          expect(fromX === toX || fromY === toY).toBe(true);
          for (const [bar, row] of [
            [source, 5],
            [target, to],
          ]) {
            const middle = (row + 0.5) * ROW;
            const isLevel = Math.min(fromY, toY) < middle + 9 && Math.max(fromY, toY) > middle - 9;
            if (isLevel) expect(Math.max(fromX, toX)).toBeLessThanOrEqual(bar.right + LABEL_GAP);
          }
        });
      },
    ),
    { numRuns: 2000 },
  ));

const plan = planWith(
  [
    { name: 'Dig', duration: days(2), phaseId: 'Ground' },
    { name: 'Order', start: '2027-03-01 09:00', duration: days(6), phaseId: null },
    { name: 'Pour', parentId: 'Dig', ...RIGHT_AFTER, waits: ['Order'] },
    ...Array.from({ length: 30 }, (_, n) => ({ name: `Other${n}`, start: '2027-03-01 09:00' })),
    { name: 'Build', parentId: 'Pour', ...RIGHT_AFTER },
  ],
  { phases: ['Ground'] },
);
const layout = layOut(plan, plan.tasks);
const sourceOf = (rows, toneOf = () => 'plain') => ({
  layout: rows,
  zoom: 34,
  rowHeight: ROW,
  tileWidth: 300,
  tileRows: 5,
  toneOf,
});
const column = Math.floor(barOf(plan.tasks[2], 34).right / 300);
const pathsIn = (rows, band) =>
  new LinkTiles().show(sourceOf(rows), [column - 1, column + 1], [band, band]).flatMap((picture) => picture.paths);

test('a wait is dashed, and a long line shows its direction where neither end is', () => {
  expect(pathsIn(layout, 0).map(({ dashed }) => dashed)).toContain(true);
  expect(pathsIn(layout, 3)).toEqual([{ d: expect.stringContaining('l3 -3'), tone: 'plain', dashed: false }]);
  expect(pathsIn(layOut(plan, [...plan.tasks].reverse()), 3)[0].d).toContain('l-3 3');
});

test('a picture covers only its lines', () => {
  const [{ crop }] = new LinkTiles().show(sourceOf(layout), [column - 1, column + 1], [3, 3]);
  expect(crop).toMatchObject({ width: 13, height: 5 * ROW });
});

test('a task that is filtered or folded away has no line', () => {
  const linksOf = (rows) => linksThrough(layOut(plan, rows), 0, 50).length;
  expect([plan.tasks, plan.tasks.slice(2), rowsByPhase(plan, plan.tasks, ['phase Ground'])].map(linksOf)).toEqual([
    3, 1, 2,
  ]);
});

test('a highlight takes in the chain that drives the task, and so does the critical path', () => {
  const highlight = highlightOf(plan, 'Build');
  expect([...highlight.related].sort()).toEqual(['Build', 'Order', 'Pour']);
  const tones = (...choice) => linksThrough(layout, 0, 50).map(linkTones(layout, ...choice));
  expect(tones(highlight, false)).toEqual(['plain', 'highlighted', 'highlighted']);
  expect(tones(undefined, true)).toEqual(['plain', 'critical', 'critical']);
});

test('each thing keeps its slot, and there are no more slots than were ever needed at once', () =>
  fc.assert(
    fc.property(fc.array(fc.uniqueArray(fc.nat(12))), (rounds) => {
      const slots = new Slots();
      let [before, most] = [[], 0];
      for (const ids of rounds) {
        const held = slots.fill(ids).map((index) => ids[index]);
        most = Math.max(most, ids.length);
        expect([held.length, held.filter((id) => id !== undefined).sort()]).toEqual([most, [...ids].sort()]);
        before.forEach((id, slot) => ids.includes(id) && expect(held[slot]).toBe(id));
        before = held;
      }
    }),
  ));
