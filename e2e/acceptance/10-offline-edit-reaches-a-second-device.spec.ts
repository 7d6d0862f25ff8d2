import { expect, test } from '../support';

test('an edit in airplane mode clears its badge on reconnecting, and shows on an idle second device @both', async ({
  page,
  gantry,
  otherDevice,
}) => {
  const id = await gantry.open([{ name: 'Roof' }]);
  await otherDevice.gantry.start(`/p/${id}/tasks`);
  await expect(otherDevice.gantry.row('Roof')).toContainText('Roof');

  await page.context().setOffline(true);
  await gantry.edit('Roof');
  await gantry.field('Name').fill('Slate roof');
  await gantry.save();
  const badge = page.getByRole('status').getByText('Offline – changes saved');
  await expect(badge).toBeVisible();
  await expect(gantry.row('Roof')).toContainText('Slate roof');
  await expect(otherDevice.gantry.row('Roof')).not.toContainText('Slate');

  await page.context().setOffline(false);
  await expect(otherDevice.gantry.row('Roof')).toContainText('Slate roof');
  await expect(page.getByText('Offline')).toHaveCount(0);
});
