import { expect, test } from './support';

for (const reducedMotion of ['reduce', 'no-preference']) {
  test.describe(`motion: ${reducedMotion}`, () => {
    test.use({ reducedMotion });

    const tag = reducedMotion === 'reduce' ? '@wide' : [];
    test('a toast goes by a swipe, when a sheet opens, or by itself', { tag }, async ({ page, gantry, touch }) => {
      await gantry.open([{ name: 'Walls' }]);
      const opacity = () => gantry.toast().evaluate((card) => Number(getComputedStyle(card.parentElement).opacity));
      const rename = async (name) => {
        await gantry.field('Name').fill(name);
        await gantry.save();
        await expect.poll(opacity).toBeGreaterThan(0.99);
      };
      await gantry.edit('Walls');
      await rename('Roof');
      await gantry.edit('Walls');
      await expect(gantry.toast()).toHaveCount(0);

      await rename('Floor');
      // The swipe starts on the toast's button, and must not press it.
      const from = await touch.down(gantry.toast().getByRole('button'));
      await touch.move({ ...from, x: from.x - 120 });
      await touch.drop();
      await expect(gantry.toast()).toHaveCount(0, { timeout: 3000 });
      await expect(gantry.row('Walls')).toContainText('Floor');

      await page.clock.install();
      await gantry.tap('Undo');
      await expect(gantry.toast()).toContainText('Redo');
      // It waits for a finger that rests on it.
      await touch.down(gantry.toast().getByText(/^Undone/));
      await page.clock.fastForward(8000);
      await expect(gantry.toast()).toBeVisible();
      await touch.up();
      await page.clock.runFor(100);
      await page.clock.fastForward(8000);
      await expect(gantry.toast()).toHaveCount(0, { timeout: 3000 });
    });
  });
}

test('a toast waits for the mouse, whose swipe does not press its button', async ({ page, gantry }) => {
  await gantry.open([{ name: 'Walls' }]);
  await gantry.edit('Walls');
  await gantry.field('Name').fill('Roof');
  await gantry.save();
  await page.clock.install();
  const undo = gantry.toast().getByRole('button');
  await undo.hover();
  await page.clock.fastForward(8000);
  const { x, y } = await undo.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x - 10, y + 20, { steps: 5 });
  await page.mouse.up();
  await page.mouse.move(0, 0);
  await page.clock.fastForward(8000);
  await expect(gantry.toast()).toHaveCount(0, { timeout: 3000 });
  await expect(gantry.row('Walls')).toContainText('Roof');
});
