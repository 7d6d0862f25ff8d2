import { days, expect, pressBack, test } from './support';

const FAMILY = [
  { name: 'Walls', start: '2027-03-01 09:00', duration: days(2) },
  { name: 'Roof', parentId: 'Walls' },
  { name: 'Gutters', parentId: 'Roof' },
  { name: 'Garden' },
];

test('pickers link, and create phases and resources @both', async ({ page, gantry }) => {
  await gantry.open(FAMILY);
  await gantry.edit('Roof');
  await gantry.tap('Parent task: Walls');
  await expect(page.getByRole('radio')).toHaveText([/No parent/, /Walls/, /Garden/]);
  await gantry.field('Search').fill('gard');
  await page.keyboard.press('Enter');
  await gantry.tap('Phase: No phase');
  await gantry.field('Search').fill('Shell');
  await gantry.tap('Create “Shell”');
  await gantry.tap('Resources: No resource');
  await gantry.field('Search').tap();
  await page.keyboard.type('Anabel\nAna\nana\nBen');
  await gantry.tap('Done');
  await gantry.field('Add to-do').fill('Typed, not added');
  await gantry.save();
  await expect(gantry.row('Roof')).toContainText(/Shell.*AnabelAnaBen.*0\/1.*Garden/);
});

test('children may follow a parent’s end; a parent is duplicated, or deleted with or without them', async ({
  page,
  gantry,
}) => {
  await gantry.open(FAMILY);
  await gantry.edit('Walls');
  await gantry.field('Duration').fill('3');
  await gantry.tap('Move 2 children with the end', 'switch');
  await gantry.save();
  await expect(gantry.row('Gutters')).toContainText('5 Mar');

  await gantry.edit('Walls');
  await gantry.tap('Delete');
  await gantry.tap('Delete all 3 tasks');
  await expect.poll(gantry.rowIds).toEqual(['Garden']);
  await gantry.toast().getByRole('button', { name: 'Undo' }).tap();
  await gantry.edit('Walls');
  await gantry.tap('Delete');
  await gantry.tap('Unlink and keep the children');
  await expect.poll(gantry.rowIds).toEqual(['Roof', 'Gutters', 'Garden']);

  await gantry.edit('Roof');
  await gantry.tap('Duplicate');
  await expect(page.getByRole('button', { name: /^Update Roof/ })).toHaveCount(2);
});

test('the 101st to-do is refused, and the field stays in sight when a keyboard takes half the window', async ({
  page,
  gantry,
}) => {
  await gantry.open([{ name: 'Full', todos: Array.from({ length: 100 }, (_, n) => `Item ${n}`) }]);
  await gantry.edit('Full');
  await gantry.field('Add to-do').fill('One more');
  await page.keyboard.press('Enter');
  await expect(page.getByText('A task holds up to 100 to-dos')).toBeVisible();
  await expect(gantry.field('Add to-do')).toHaveValue('One more');
  await page.setViewportSize({ width: 360, height: 400 });
  await expect(gantry.field('Add to-do')).toBeInViewport({ ratio: 1 });
  await expect(gantry.button('Save')).toBeInViewport({ ratio: 1 });
});

test('Back, a swipe down and a reload each ask before unsaved input goes', async ({ page, gantry, touch }) => {
  await gantry.open(FAMILY, { view: '' });
  await gantry.goTo('Tasks');
  await gantry.edit('Garden');
  await gantry.field('Duration').fill('4');
  await pressBack(page);
  await gantry.tap('Keep editing');
  await expect(page).toHaveURL(/tasks$/);

  const title = await touch.down(gantry.field('Name'));
  await touch.move({ x: title.x, y: title.y + 120 });
  await touch.drop();
  await gantry.tap('Keep editing');
  const holdsPage = () => !dispatchEvent(new Event('beforeunload', { cancelable: true }));
  expect(await page.evaluate(holdsPage)).toBe(true);
  await gantry.save();
  expect(await page.evaluate(holdsPage)).toBe(false);
});
