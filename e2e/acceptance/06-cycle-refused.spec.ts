import { days, expect, test } from '../support';
import { chartOn } from '../support/gantt';

const CYCLE = 'A task cannot be its own ancestor';

test('a child cannot be made the parent of its parent @both', async ({ page, gantry, touch }) => {
  await gantry.open(
    [
      { name: 'A', duration: days(2) },
      { name: 'B', start: '2027-03-03 09:00', duration: days(2), parentId: 'A' },
    ],
    { view: 'gantt' },
  );
  const chart = chartOn(page);
  await touch.down(chart.bar('B'));
  await chart.lifted();
  await expect(chart.name('A')).toHaveCSS('opacity', '0.35');
  await touch.move(chart.bar('A'));
  await expect(chart.caption).toHaveText(CYCLE);
  await touch.up();
  await expect(gantry.toast()).toHaveText(CYCLE);
  await chart.expectParent('A', null);
  await chart.expectParent('B', 'A');
  await expect(gantry.button('Undo')).toBeDisabled();

  // The same without dragging.
  await touch.hold(chart.name('B'), chart.lifted);
  await expect(gantry.toast()).toBeHidden();
  await chart.name('A').tap();
  await expect(gantry.toast()).toHaveText(CYCLE);
  await chart.expectParent('A', null);
});
