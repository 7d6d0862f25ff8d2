import { days, expect, test } from './support';

test('settings refuse a bad calendar, recalculate tasks, and manage phases and resources @both', async ({
  page,
  gantry,
  touch,
}) => {
  await gantry.open([{ name: 'Walls', duration: days(2), phaseId: 'Plan' }], {
    phases: ['Plan', 'Build'],
    workDays: [1],
  });
  await gantry.tap('Project settings');
  await gantry.tap('Monday', 'checkbox');
  await gantry.field('Workday end').fill('8');
  await gantry.tap('Save');
  await expect(page.getByRole('alert').getByText('Choose at least one working day')).toBeVisible();
  await expect(page.getByText('The workday must end after it starts')).toBeVisible();

  await gantry.tap('Tuesday', 'checkbox');
  await gantry.tap('Thursday', 'checkbox');
  await gantry.field('Workday end').fill('13');
  await expect(page.getByText('Changes the dates of 1 task')).toBeVisible();
  await gantry.tap('Time zone: Europe/Berlin');
  await gantry.field('Search').fill('tokyo');
  await page.keyboard.press('Enter');
  await gantry.field('Phase name').first().fill('Design');
  await gantry.field('Add resource').fill('Ana');
  await gantry.button('Move Build').scrollIntoViewIfNeeded();
  const build = await touch.down(gantry.button('Move Build'));
  await touch.move({ x: build.x, y: build.y - 60 });
  await touch.drop();
  await expect(gantry.field('Phase name').first()).toHaveValue('Build');

  await gantry.tap('Close');
  await gantry.tap('Keep editing');
  await gantry.tap('Save');
  await expect(gantry.row('Walls')).toContainText(/2–4 Mar.*2 days/);
  await expect(page.getByText('Times in Asia/Tokyo')).toBeVisible();
  await gantry.tap('Filter');
  await expect(page.getByRole('group', { name: 'Phase' }).getByRole('checkbox')).toHaveText([
    'Build',
    'Design',
    'No phase',
  ]);
  await expect(page.getByRole('checkbox', { name: 'Ana' })).toBeVisible();
});

test('the dashboard sums up the plan, a count opens its tasks, and Back returns', async ({ page, gantry }) => {
  await gantry.open(
    [
      { name: 'Done', start: '2027-02-22 09:00', duration: days(3), status: 'complete' },
      { name: 'Late' },
      { name: 'Handover', start: '2027-03-10 09:00', milestone: true },
    ],
    { view: '' },
  );
  await expect(page.getByTestId('overall-percent')).toHaveText('75%');
  await expect(gantry.button('Next milestone: Handover')).toContainText('in 9 days');
  await expect(page.getByText('17 days', { exact: true })).toBeVisible();
  await gantry.tap('Overdue: 1');
  await expect.poll(gantry.rowIds).toEqual(['Late']);
  await expect(page.locator('#announcements')).toHaveText('1 of 3 tasks');
  await expect(gantry.row('Late')).toContainText('Overdue');
  await page.goBack();
  await expect(gantry.button('Complete: 1')).toBeVisible();
});

test('a full store is reported, loses nothing, and recovers', async ({ page, gantry }) => {
  await gantry.open([{ name: 'Saved' }]);
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    globalThis.freeSpace = () => void (IDBObjectStore.prototype.put = put);
  });
  await gantry.tap('Update Saved: Not started, 0%');
  await gantry.tap('50%', 'radio');
  await expect(page.getByRole('alert')).toContainText('Not saved');
  await expect(gantry.toast()).toHaveCount(0);
  await page.evaluate(() => globalThis.freeSpace());
  await gantry.tap('Try again');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.reload();
  await expect(gantry.row('Saved')).toContainText('50%');
});
