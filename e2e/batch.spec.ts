import { expect, test } from './support';

const PLAN = [
  { name: 'Walls', start: '2027-03-01 09:00' },
  { name: 'Roof', start: '2027-03-03 09:00', parentId: 'Walls', todos: ['Tiles'] },
  { name: 'Gutters', start: '2027-03-10 09:00', parentId: 'Roof' },
  { name: 'Survey', start: '2027-03-02 09:00', status: 'complete' },
  { name: 'Garden', start: '2027-03-15 09:00', resourceIds: ['Ana'] },
];

const bar = (page) => page.getByTestId('selection-bar');
const preview = (page) => page.getByTestId('batch-preview');
const selectedIds = (page) =>
  page
    .locator('[data-testid^="task-row-"]:has(> [aria-pressed="true"])')
    .evaluateAll((rows) => rows.map((row) => row.dataset.testid.slice('task-row-'.length)).sort());

async function select(gantry, ...ids) {
  await gantry.tap('Select');
  for (const id of ids) await gantry.row(id).tap();
}
async function selectMore(gantry, how) {
  await gantry.tap('Select more');
  await gantry.tap(how, 'menuitem');
}

test('a parent and its child shift once each, the rest follow, and one Undo takes it back @both', async ({
  page,
  gantry,
}) => {
  await gantry.open(PLAN, { resources: ['Ana'] });
  await select(gantry, 'Roof', 'Walls');
  await gantry.tap('Edit');
  await gantry.tap('Later');
  await gantry.tap('Later');
  await expect(preview(page)).toHaveText('2 tasks change · 1 task follows');
  await expect(page.getByRole('group', { name: 'Start', exact: true })).toContainText('not with a shift');
  await gantry.tap('Apply');
  await expect(bar(page)).toHaveCount(0);
  for (const [id, date] of Object.entries({ Walls: '3 Mar', Roof: '5 Mar', Gutters: '12 Mar', Garden: '15 Mar' })) {
    await expect(gantry.row(id)).toContainText(new RegExp(`\\D${date}`));
  }
  await gantry.toast().getByRole('button', { name: 'Undo' }).tap();
  for (const [id, date] of Object.entries({ Walls: '1 Mar', Roof: '3 Mar', Gutters: '10 Mar' })) {
    await expect(gantry.row(id)).toContainText(new RegExp(`\\D${date}`));
  }
});

test('tasks that would end before they start are skipped, named and left selected @both', async ({ page, gantry }) => {
  await gantry.open(PLAN, { resources: ['Ana'] });
  await select(gantry);
  await selectMore(gantry, 'Select all shown');
  await gantry.tap('Edit');
  await expect(page.getByRole('group', { name: 'Status' })).toContainText('mixed');
  await expect(page.getByRole('group', { name: 'Duration' })).toContainText('now 1 day');
  await gantry.tap('50%', 'radio');
  await gantry.pickDate('End', /Friday,? 5 March/);
  await expect(preview(page)).toHaveText('3 tasks change · 2 skipped · A field left out on 1 task');
  await expect(gantry.button(/^End: Fri/)).toBeInViewport({ ratio: 1 });
  await gantry.tap('Apply');

  await expect(page.getByRole('alert')).toContainText('2 tasks not changed');
  expect(await selectedIds(page)).toEqual(['Garden', 'Gutters']);
  await expect(gantry.row('Walls')).toContainText(/5 days.*50%/);
  await expect(gantry.row('Garden')).toContainText(/1 day( · )?0%/);
  await gantry.tap('Details');
  await expect(page.getByRole('dialog')).toContainText(/GuttersIt would end before its start.*RoofPercent left out/);
  await gantry.tap('Close');
  await bar(page).getByRole('button', { name: 'Undo' }).tap();
  await expect(gantry.row('Walls')).toContainText('1 day');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('hidden rows stay selected and are edited, and the whole plan slips past completed tasks', async ({
  page,
  gantry,
}) => {
  await gantry.open(PLAN, { resources: ['Ana'] });
  await select(gantry, 'Walls');
  await selectMore(gantry, 'Add their descendants');
  await selectMore(gantry, 'Complete (1)');
  await gantry.display('Name');
  await gantry.field('Search').fill('garden');
  await gantry.row('Garden').tap();
  await expect(bar(page)).toContainText('5 selected4 hidden');
  await expect(page.locator('#announcements')).toHaveText('5 selected, 4 hidden');

  await gantry.tap('Edit');
  await gantry.field('Shift by').fill('1');
  await page.getByRole('group', { name: 'Shift by' }).getByRole('button', { name: 'Unit: Days' }).tap();
  await gantry.tap('Weeks', 'menuitemradio');
  await gantry.tap('Leave completed tasks', 'switch');
  await gantry.tap('Remove resource: Unchanged');
  await gantry.tap('Ana', 'checkbox');
  await gantry.tap('Done');
  await gantry.tap('Apply');
  await expect(page.locator('#announcements')).toContainText('Changed 4 tasks');
  await gantry.tap('Clear search');
  await expect(gantry.row('Walls')).toContainText('8 Mar');
  await expect(gantry.row('Survey')).toContainText('2 Mar');
  await expect(gantry.row('Garden')).not.toContainText('Ana');
});

test('rows that grow by a batch never overlap', async ({ page, gantry }) => {
  await gantry.open(PLAN, { resources: ['Ana'] });
  await gantry.display('Expanded');
  await select(gantry, 'Walls');
  await gantry.tap('Edit');
  await gantry.tap('On hold', 'radio');
  const [upper, lower] = await Promise.all(['Walls', 'Roof'].map((id) => gantry.row(id).elementHandle()));
  await page.evaluate(
    (rows) => {
      globalThis.overlaps = [];
      (function watch() {
        globalThis.overlaps.push(rows[0].getBoundingClientRect().bottom - rows[1].getBoundingClientRect().top);
        requestAnimationFrame(watch);
      })();
    },
    [upper, lower],
  );
  await gantry.tap('Apply');
  await expect(gantry.toast()).toBeVisible();
  await expect(gantry.row('Walls')).toContainText('On hold');
  expect(await page.evaluate(() => Math.max(...globalThis.overlaps))).toBeLessThan(1);
});

test('on a phone on its side, the keyboard leaves the field in view', async ({ page, gantry }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await gantry.open(PLAN, { resources: ['Ana'] });
  await select(gantry, 'Walls');
  await gantry.tap('Edit');
  await gantry.field('Duration').fill('3');
  await page.setViewportSize({ width: 844, height: 180 });
  await expect(gantry.field('Duration')).toBeInViewport({ ratio: 1 });
  await expect(gantry.field('Duration')).toBeFocused();

  // A window that is merely low keeps its buttons.
  await gantry.field('Duration').blur();
  await page.setViewportSize({ width: 844, height: 230 });
  await expect(gantry.button('Apply')).toBeVisible();
});

test('bad input stays at its field, applies nothing and keeps the selection', async ({ page, gantry }) => {
  await gantry.open(PLAN, { resources: ['Ana'] });
  await select(gantry, 'Walls', 'Garden');
  await gantry.tap('Edit');
  await expect(gantry.button('Apply')).toBeDisabled();
  for (const [field, text, message] of [
    ['% complete', '101', 'Enter a whole number from 0 to 100'],
    ['Duration', '-2', 'A duration cannot be negative'],
    ['Shift by', '99999', 'Dates must stay between 1900 and 2200'],
  ]) {
    await gantry.field(field).fill(text);
    await gantry.tap('Apply');
    await expect(page.getByRole('group', { name: field }).getByRole('alert')).toHaveText(message);
    await expect(gantry.field(field)).toHaveValue(text);
    await gantry.tap(`Leave ${field} unchanged`);
  }

  // An on-screen keyboard takes the lower half of the window.
  await gantry.field('Duration').focus();
  await page.setViewportSize({ width: 360, height: 400 });
  await expect(gantry.field('Duration')).toBeInViewport({ ratio: 1 });
  await expect(gantry.button('Apply')).toBeInViewport({ ratio: 1 });
  await page.keyboard.press('Escape');
  await expect(bar(page)).toContainText('2 selected');
  await gantry.tap('Cancel');
  await expect(gantry.button('Undo')).toBeDisabled();
});

test('ranges, groups and the keyboard select, and a batch deletes @tablet', async ({ page, gantry, touch }) => {
  await gantry.open(PLAN, { resources: ['Ana'] });
  await gantry.row('Roof').click({ modifiers: ['Control'] });
  await gantry.row('Survey').click({ modifiers: ['Shift'] });
  expect(await selectedIds(page)).toEqual(['Gutters', 'Roof', 'Survey']);
  await page.keyboard.press('Control+a');
  await expect(bar(page)).toContainText('5 selected');
  await page.keyboard.press('Escape');
  await expect(bar(page)).toHaveCount(0);

  await select(gantry, 'Garden');
  await touch.hold(gantry.row('Gutters'), () => expect(bar(page)).toContainText('3 selected'));
  await gantry.display('Group by status');
  await gantry.tap('Select all: Complete', 'checkbox');
  expect(await selectedIds(page)).toEqual(['Garden', 'Gutters']);

  await gantry.tap('Edit');
  await gantry.tap('Delete 2 tasks');
  await expect.poll(gantry.rowIds).toEqual(['Walls', 'Roof', 'Survey']);
  await page.keyboard.press('Control+z');
  await expect.poll(gantry.rowIds).toHaveLength(5);
});
