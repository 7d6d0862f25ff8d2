import { expect, hours, test } from '../support';

test('switched to elapsed, the same task ends on Friday 19:00 @both', async ({ gantry }) => {
  await gantry.open([{ name: 'Review', start: '2027-03-05 15:00', duration: hours(4) }]);
  await gantry.edit('Review');
  await gantry.tap('Elapsed', 'radio');
  await expect(gantry.button('End: Fri 5 Mar')).toBeVisible();
  await expect(gantry.field('End time')).toHaveValue('19:00');
  await gantry.save();
  await expect(gantry.row('Review')).toContainText('5 Mar, 15:00 – 19:00');
});
