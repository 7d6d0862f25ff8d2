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

test('the + carries a pasted row into the editor, dates included', async ({ page, gantry }) => {
  await gantry.open([{ name: 'Roof' }]);
  await gantry.field('Quick add').fill('Walls\t2027-03-08\t2027-03-10\tIn brick');
  await gantry.tap('Add task');
  await gantry.save();
  await expect(page.getByRole('button', { name: /^Walls/ })).toContainText(/8 Mar – 10 Mar.*In brick/);
  await expect(gantry.field('Quick add')).toBeEmpty();
});

test('closing the editor asks about cleared notes, but not about what it opened with', async ({ page, gantry }) => {
  await gantry.open([{ name: 'Roof', notes: 'In slate' }]);
  await gantry.field('Quick add').fill('Walls');
  await gantry.tap('Add task');
  await gantry.tap('Close');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(gantry.field('Quick add')).toHaveValue('Walls');

  await gantry.edit('Roof');
  await gantry.field('Notes').clear();
  await gantry.tap('Close');
  await expect(gantry.button('Keep editing')).toBeVisible();
});
