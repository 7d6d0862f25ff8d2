import { expect, test } from '../support';

test.use({ timezoneId: 'America/Los_Angeles' });

test('four working hours from Friday 15:00 end on Monday 11:00 @both', async ({ page, gantry }) => {
  await gantry.open([]);
  await gantry.tap('Add task');
  await gantry.field('Name').fill('Review');
  await gantry.pickDate('Start', /Friday,? 5 March/);
  await gantry.field('Start time').fill('15:00');
  await gantry.field('Duration').fill('4');
  await gantry.tap('Unit: Days');
  await gantry.tap('Hours', 'menuitemradio');
  await expect(gantry.button('End: Mon 8 Mar')).toBeVisible();
  await expect(gantry.field('End time')).toHaveValue('11:00');
  await gantry.save();

  await page.reload();
  await expect(page.getByTestId('task-list')).toContainText('5 Mar, 15:00 – 8 Mar, 11:00');
  await expect(page.getByText('Times in Europe/Berlin')).toBeVisible();
});
