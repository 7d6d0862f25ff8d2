import { expect, test } from './support';

test('an addition that the search hides says so', async ({ page, gantry }) => {
  await gantry.open([{ name: 'Roof' }]);
  await gantry.field('Search').fill('roof');
  await gantry.field('Quick add').tap();
  await page.keyboard.type('Roof tiles\n');
  await expect(page.locator('#announcements')).toHaveText('Added “Roof tiles”. Finish 1 → 2 Mar');
  await page.keyboard.type('Walls\n');
  await expect(gantry.toast()).toContainText('The search or filter hides it.');
});

test('a pasted row is previewed, and a double tap adds it once', async ({ page, gantry }) => {
  await gantry.open([{ name: 'Roof' }]);
  await gantry.field('Quick add').fill('Walls\t2027-03-08\t2027-03-10\tIn brick');
  await gantry.field('Quick add').press('Enter');
  await page.getByRole('dialog').getByRole('button', { name: 'Add 1 task' }).dblclick();
  await expect(page.getByRole('button', { name: /^Walls/ })).toContainText(/8.*10 Mar/);
  await expect(gantry.field('Quick add')).toBeEmpty();
});

test('the Enter that confirms Japanese input adds nothing, in Safari’s order of events too', async ({ gantry }) => {
  await gantry.open([]);
  await gantry.field('Quick add').fill('屋根');
  await gantry.field('Quick add').dispatchEvent('keydown', { key: 'Enter', keyCode: 229, isComposing: false });
  await expect(gantry.field('Quick add')).toHaveValue('屋根');
  await gantry.field('Quick add').press('Enter');
  await expect.poll(gantry.rowIds).toHaveLength(1);
});
