import { expect, test } from '../support';

test('a flag and 50% set on three of five tasks change only those three @both', async ({ page, gantry, touch }) => {
  await gantry.open([...'ABCDE'].map((name) => ({ name })));
  await touch.hold(gantry.row('A'), () => expect(page.getByTestId('selection-bar')).toContainText('1 selected'));
  await gantry.row('C').tap();
  await gantry.row('E').tap();
  await gantry.tap('Edit');
  await gantry.tap('Flagged', 'radio');
  await gantry.field('% complete').fill('50');
  await expect(page.getByTestId('batch-preview')).toHaveText('3 tasks change');
  await gantry.tap('Apply');
  await expect(gantry.toast()).toContainText('Changed 3 tasks');

  await page.reload();
  for (const name of 'ABCDE') {
    const chosen = 'ACE'.includes(name);
    await expect(gantry.button(`Update ${name}: ${chosen ? 'In progress, 50%' : 'Not started, 0%'}`)).toBeVisible();
    await expect(page.getByRole('checkbox', { name: `Flag ${name}` })).toBeChecked({ checked: chosen });
  }
});
