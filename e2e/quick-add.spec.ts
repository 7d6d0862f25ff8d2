import { expect, test } from './support';

test('an addition that the search hides says so', async ({ page, gantry }) => {
  await gantry.open([{ name: 'Roof' }]);
  await gantry.field('Search').fill('roof');
  await gantry.field('Quick add').tap();
  await page.keyboard.type('Roof tiles\n');
  await expect(page.locator('#announcements')).toHaveText('Added “Roof tiles”');
  await page.keyboard.type('Walls\n');
  await expect(gantry.toast()).toContainText('The search or filter hides it.');
});
