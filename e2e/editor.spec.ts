import { days, expect, pressBack, test } from './support';

const FAMILY = [
  { name: 'Walls', start: '2027-03-01 09:00', duration: days(2) },
  { name: 'Roof', parentId: 'Walls' },
  { name: 'Gutters', parentId: 'Roof' },
  { name: 'Garden' },
];

test('a longer task moves all that depends on it round a weekend and a holiday, and the toast gives the finish', async ({
  page,
  gantry,
}) => {
  const after = (parentId) => ({ parentId, follows: 'end', gap: days(0) });
  await gantry.open(
    [
      { name: 'Walls', start: '2027-04-12 09:00', duration: days(5) },
      { name: 'Roof', ...after('Walls'), duration: days(3) },
      { name: 'Garden', start: '2027-04-12 09:00' },
      { name: 'Handover', ...after('Garden'), waits: ['Roof'] },
    ],
    { specialDays: [{ name: 'Town fair', from: '2027-04-26' }] },
  );
  await gantry.edit('Walls');
  await expect(page.getByRole('group', { name: 'Slack' })).toContainText('Critical');
  await gantry.pickDate('End', /Wednesday,? 21 April/);
  await expect(page.getByText('2 tasks follow · Finish 22 → 28 Apr')).toBeVisible();
  await gantry.save();
  await expect(gantry.toast()).toContainText('Finish 22 → 28 Apr');
  await expect(gantry.row('Roof')).toContainText('22–27 Apr');
  await expect(gantry.row('Garden')).toContainText('12 Apr');

  await gantry.edit('Handover');
  await gantry.tap(/^Right after Roof ends/);
  await gantry.field('Lag').fill('1,5');
  await expect(page.getByText(/Starts Thu,? 29 Apr, 13:00 · Finish 28 → 30 Apr/)).toBeVisible();
  await gantry.tap('Done');
  await gantry.tap('Start: Thu 29 Apr');
  await expect(gantry.button(/26 April 2027, Town fair/)).toBeVisible();
});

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
  await gantry.edit('Roof');
  for (const name of ['Parent task: Garden', 'Phase: Shell', 'Resources: Ana, Anabel, Ben']) {
    await expect(gantry.button(name)).toBeVisible();
  }
  await expect(gantry.field('To-do')).toHaveValue('Typed, not added');
});

test('a parent is duplicated, or deleted with or without them', async ({ page, gantry }) => {
  await gantry.open(FAMILY);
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
