import { expect, pointOf, pressBack, test } from './support';
import { chartOn, staircase } from './support/gantt';

const view = 'gantt';

test('a drag links, replaces a parent, cancels, unlinks and moves no date @both', async ({ page, gantry, touch }) => {
  await gantry.open(staircase(4), { view });
  const chart = chartOn(page);
  const boxes = () => Promise.all([0, 1, 2, 3].map((n) => chart.box(`Task${n}`)));
  const before = await boxes();
  const box = await chart.view();
  const lift = async (target) => {
    await touch.down(target);
    await chart.lifted();
  };

  // The target's row takes the drop, also where it has no bar.
  await lift(chart.bar('Task0'));
  await expect(chart.caption).toHaveText('Drag to a child of “Task0”');
  const beside = { x: box.x + 45, y: (await pointOf(chart.name('Task3'))).y };
  await touch.move(beside);
  await expect(chart.caption).toHaveText('“Task0” becomes the parent of “Task3”');
  const line = await page.getByTestId('gantt-link-line').boundingBox();
  expect(Math.abs(line.y + line.height - beside.y)).toBeLessThan(3);
  await touch.up();
  await expect(gantry.toast()).toContainText('“Task0” is now the parent of “Task3”');
  await chart.expectParent('Task3', 'Task0');

  await lift(chart.name('Task1'));
  await touch.move(chart.name('Task3'));
  await expect(chart.caption).toHaveText('“Task3” follows “Task1”, in place of “Task0” or as well');
  await touch.up();
  await gantry.tap('Replace “Task0”');
  await expect(gantry.toast()).toContainText('In place of “Task0”');
  await chart.expectParent('Task3', 'Task1');
  await gantry.toast().getByRole('button', { name: 'Undo' }).tap();
  await chart.expectParent('Task3', 'Task0');

  await lift(chart.bar('Task1'));
  await touch.move({ x: box.x + 100, y: box.y + 260 });
  await touch.up();
  await expect(chart.caption.or(chart.linkBar)).toHaveCount(0);
  await lift(chart.bar('Task1'));
  await touch.move(chart.name('Task2'));
  await page.keyboard.press('Escape');
  await expect(chart.caption).toBeHidden();
  await touch.up();
  await chart.expectParent('Task2', null);

  await chart.name('Task3').tap();
  await gantry.tap('Unlink from parent');
  await expect(gantry.toast()).toContainText('Unlinked “Task3” from “Task0”');
  await chart.expectParent('Task3', null);
  await gantry.toast().getByRole('button', { name: 'Undo' }).tap();
  await chart.expectParent('Task3', 'Task0');
  const after = await boxes();
  const shapes = (all) => all.map(({ x, width }) => [Math.round(x - all[0].x), width]);
  expect(shapes(after)).toEqual(shapes(before));
});

test('a chain is linked row by row, with no toast in the way @both', async ({ page, gantry, touch }) => {
  await gantry.open(staircase(20), { view });
  const chart = chartOn(page);
  const { y } = await chart.view();
  for (const row of [7, 8, 9]) {
    await touch.down(chart.name(`Task${row}`));
    await chart.lifted();
    await touch.move(chart.name(`Task${row + 1}`));
    await touch.up();
    await expect(gantry.toast()).toContainText(`parent of “Task${row + 1}”`);
    const toast = await gantry.toast().boundingBox();
    expect(toast.y + toast.height).toBeLessThanOrEqual(y + 1);
    await page.getByRole('tab', { name: 'Tasks' }).tap({ trial: true, timeout: 3000 });
  }
  await chart.name('Task10').tap();
  await expect(gantry.toast()).toHaveCount(0, { timeout: 3000 });
});

test('a drag scrolls at the edge to a row hundreds away @both', async ({ page, gantry, touch }) => {
  await gantry.open(staircase(300), { view });
  const chart = chartOn(page);
  const box = await chart.view();
  await touch.down(chart.bar('Task0'));
  await chart.lifted();
  await touch.move({ x: box.x + 100, y: box.y + box.height + 20 }, 40);
  await expect(chart.name('Task299')).toBeAttached();
  await chart.settled();
  await touch.move(chart.name('Task297'));
  await expect(chart.caption).toHaveText('“Task0” becomes the parent of “Task297”');
  await touch.up();
  await chart.expectParent('Task297', 'Task0');
});

test('after a hold, children are tapped, also after a scroll or a search @both', async ({ page, gantry, touch }) => {
  await gantry.open(staircase(60), { view });
  const chart = chartOn(page);
  await touch.hold(chart.bar('Task0'), chart.lifted);
  await expect(chart.linkBar).toContainText('Tap the children of “Task0”');
  await chart.bar('Task1').tap();
  await chart.name('Task2').tap();
  await expect(chart.name('Task1')).toBeChecked();
  await chart.expectParent('Task2', 'Task0');
  await chart.name('Task2').tap();
  await chart.expectParent('Task2', null);

  await touch.drag(chart.name('Task5'), chart.name('Task1'));
  await chart.settled();
  await gantry.field('Search').fill('Task57');
  await chart.expectInView('Task57');
  await chart.name('Task57').tap();
  await chart.expectParent('Task57', 'Task0');
  await gantry.tap('Done');
  await expect(chart.linkBar).toBeHidden();
  await gantry.tap('Clear search');
  await chart.expectParent('Task1', 'Task0');
  await chart.expectParent('Task5', null);

  await touch.hold(chart.name('Task3'), chart.lifted);
  await expect(chart.linkBar).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(chart.linkBar).toBeHidden();
});

test('a slow pinch never links @both', async ({ page, gantry, touch }) => {
  await gantry.open(staircase(5), { view });
  const chart = chartOn(page);
  const [first, second] = [await pointOf(chart.bar('Task0')), await pointOf(chart.bar('Task2'))];
  const apart = [first, { x: second.x + 30, y: second.y + 44 }];

  // Both fingers rest for far longer than a hold.
  await touch.down(first, second);
  await touch.move(apart, 50);
  await expect(chart.caption).toBeHidden();
  await touch.up();
  const zoomed = (await chart.box('Task0')).width;
  expect(zoomed).toBeGreaterThan(3 * 34);

  // The second finger comes so late that the first has lifted its bar.
  const held = await touch.down(chart.bar('Task0'));
  await chart.lifted();
  await touch.down(held, second);
  await expect(chart.caption).toBeHidden();
  await touch.move([held, apart[1]]);
  await touch.up();
  await expect.poll(async () => (await chart.box('Task0')).width).toBeGreaterThan(zoomed);
  await expect(chart.linkBar).toBeHidden();
  await expect(gantry.button('Undo')).toBeDisabled();
});

test.describe('with motion', () => {
  test.use({ reducedMotion: 'no-preference' });

  test('while children are tapped, a slow tap is a tap, the bar has Undo, and Back ends it @both', async ({
    page,
    gantry,
    touch,
  }) => {
    await gantry.open(staircase(11), { view: '' });
    await gantry.goTo('Gantt');
    const chart = chartOn(page);
    await touch.hold(chart.name('Task0'), chart.lifted);
    await chart.name('Task8').tap();
    await expect(chart.linkBar).toContainText('“Task0” is now the parent of “Task8”');
    await touch.hold(chart.name('Task2'), chart.lifted);
    await chart.expectParent('Task2', 'Task0');
    await chart.linkBar.getByRole('button', { name: 'Undo' }).tap();
    await chart.expectParent('Task2', null);
    await expect(chart.linkBar).toContainText('Tap the children of “Task0”');
    await expect(gantry.toast()).toHaveCount(0);
    await pressBack(page);
    await expect(chart.linkBar).toBeHidden();
    await chart.expectParent('Task8', 'Task0');
  });
});

test('the caption follows rows that change under the finger @both', async ({ page, gantry, touch }) => {
  await gantry.open(staircase(6), { view });
  const chart = chartOn(page);
  await chart.name('Task2').tap();
  await gantry.tap('Edit task');
  await gantry.tap('Delete');
  await gantry.toast().getByRole('button', { name: 'Undo' }).tap();
  await expect(chart.name('Task2')).toBeVisible();
  await touch.down(chart.name('Task0'));
  await chart.lifted();
  await touch.move(chart.name('Task3'));
  await page.keyboard.press('Control+y');
  await expect(chart.caption).toHaveText('“Task0” becomes the parent of “Task4”');
  await touch.up();
  await chart.expectParent('Task4', 'Task0');
});

test('clearing a search keeps the task that was found in view @both', async ({ page, gantry }) => {
  await gantry.open(staircase(400), { view });
  const chart = chartOn(page);
  await gantry.field('Search').fill('Task300');
  await chart.name('Task300').tap();
  await gantry.tap('Clear search');
  await expect(chart.name('Task299')).toBeInViewport();
  await chart.expectInView('Task300');
});
