import { expect, pointOf, test } from './support';

const numbered = (count) => Array.from({ length: count }, (_, n) => ({ name: `T${n + 1}` }));
const names = (page) =>
  page
    .getByRole('button', { name: /^Move / })
    .evaluateAll((handles) => handles.map((handle) => handle.ariaLabel.slice(5)));

test('quick add takes typed names and a pasted list, and everything survives a reload', async ({ page, gantry }) => {
  await gantry.open([{ name: 'Survey', phaseId: 'Plan' }], { phases: ['Plan'] });
  await gantry.field('Quick add').tap();
  await page.keyboard.type('Walls, 4d\nRoof\n');
  await page.keyboard.insertText('- Doors\n- Windows, 2h\n');
  await expect(page.getByText('2 tasks', { exact: true })).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(gantry.toast()).toContainText('Added 2 tasks');

  await page.keyboard.insertText(`Fine\n${'x'.repeat(201)}`);
  await page.keyboard.press('Enter');
  await expect(page.getByText('Line 2: Use at most 200 characters')).toBeVisible();
  await expect(gantry.field('Quick add')).toHaveValue(/^Fine\nx+$/);

  await page.reload();
  await expect.poll(() => names(page)).toEqual(['Survey', 'Walls', 'Roof', 'Doors', 'Windows']);
  await expect(page.getByRole('button', { name: /^Walls/ })).toContainText('2–5 Mar · 4 days');
  await gantry.display('Expanded');
  await expect(page.getByRole('button', { name: /^Roof/ })).toContainText(/8 Mar · 1 day.*Plan/);
});

test('a row changes status, percent and flag, and the top bar undoes and redoes each', async ({ page, gantry }) => {
  await gantry.open(numbered(2));
  await gantry.tap('Update T1: Not started, 0%');
  await gantry.tap('50%', 'radio');
  await gantry.tap('Update T2: Not started, 0%');
  await gantry.tap('Complete', 'menuitemradio');
  await gantry.tap('Flag T1', 'checkbox');
  await expect(page.getByRole('checkbox', { name: 'Flag T1' })).toBeChecked();
  await expect(gantry.button('Update T2: Complete, 100%')).toBeVisible();

  await gantry.button('Undo').first().tap();
  await page.keyboard.press('Control+z');
  await expect(page.getByRole('checkbox', { name: 'Flag T1' })).not.toBeChecked();
  await expect(gantry.button('Update T2: Not started, 0%')).toBeVisible();
  await expect(gantry.button('Update T1: In progress, 50%')).toBeVisible();
  await gantry.button('Redo').first().tap();
  await expect(gantry.button('Update T2: Complete, 100%')).toBeVisible();
});

test('a phone shows nine rows of the example by default, opened at its current work', async ({ page, gantry }) => {
  // Less the status bar and the home bar, which a browser's window lacks.
  await page.setViewportSize({ width: 390, height: 844 - 47 - 34 });
  await gantry.start();
  await gantry.tap('Open an example project');
  await gantry.goTo('Tasks');
  const list = await page.getByTestId('task-list').boundingBox();
  const namesInView = () =>
    page
      .locator('[data-testid^="task-row-"]')
      .evaluateAll(
        (rows, { y, height }) =>
          rows
            .filter(
              (row) => row.getBoundingClientRect().top > y - 2 && row.getBoundingClientRect().bottom < y + height + 2,
            )
            .map((row) => row.innerText.split('\n')[0]),
        list,
      );
  await expect.poll(namesInView).not.toContain('Sign the lease');
  expect((await namesInView()).length).toBeGreaterThanOrEqual(9);
});

test('a new filter starts at the top, and clearing it draws every row', async ({ page, gantry }) => {
  await gantry.open(
    numbered(120).map((task, n) => ({ ...task, flagged: n % 25 === 20, ...(n < 115 && { percent: 100 }) })),
  );
  await expect(gantry.row('T116')).toBeInViewport({ ratio: 1 });
  await page.getByTestId('task-list').evaluate((list) => (list.scrollTop = 600));
  await expect(gantry.row('T15')).toBeInViewport();
  await gantry.goTo('Dashboard');
  await gantry.tap('Flagged: 4');
  await expect(gantry.row('T21')).toBeInViewport({ ratio: 1 });
  await gantry.tap('Clear');
  for (const id of ['T1', 'T4', 'T7']) await expect(gantry.row(id)).toBeInViewport({ ratio: 1 });
});

test('in 2,000 rows: few are mounted, a drag scrolls at the edge, and edits keep the place @both', async ({
  page,
  gantry,
  touch,
}) => {
  await gantry.open(numbered(2000));
  await expect(gantry.row('T1')).toBeVisible();
  expect((await gantry.rowIds()).length).toBeLessThan(40);

  const handle = await touch.down(gantry.button('Move T2'));
  const list = await page.getByTestId('task-list').boundingBox();
  await touch.move({ x: handle.x, y: list.y + list.height - 4 });
  await expect.poll(async () => Number((await gantry.rowIds()).at(-1).slice(1))).toBeGreaterThan(60);
  await touch.move({ x: handle.x, y: list.y + list.height / 2 });
  await touch.drop();
  await expect(gantry.toast()).toContainText('Moved “T2”');
  await expect(gantry.row('T2')).toBeInViewport();
  const ids = await gantry.rowIds();
  expect(ids.length).toBeLessThan(40);
  expect(Number(ids[ids.indexOf('T2') - 1].slice(1))).toBeGreaterThan(30);

  const place = await pointOf(gantry.row('T2'));
  await gantry.tap('Flag T2', 'checkbox');
  await gantry.edit('T2');
  await gantry.field('% complete').fill('30');
  await gantry.save();
  expect(await pointOf(gantry.row('T2'))).toEqual(place);
  await gantry.tap('Project settings');
  await gantry.tap('Close');
  await expect(gantry.row('T2')).toBeInViewport();
  expect((await gantry.rowIds()).length).toBeLessThan(40);
  await gantry.field('Quick add').fill('One too many');
  await gantry.goTo('Dashboard');
  await gantry.goTo('Tasks');
  await expect(gantry.row('T2')).toBeInViewport();

  await gantry.field('Search').fill('T1');
  await expect(gantry.row('T1')).toBeInViewport();
  await gantry.tap('Add');
  await expect(page.getByText('A project holds up to 2,000 tasks')).toBeVisible();
  await expect(gantry.field('Quick add')).toHaveValue('One too many');
});

test('a swipe on a row scrolls, and a tap on its handle offers the moves', async ({ gantry, touch }) => {
  await gantry.open(numbered(40));
  await gantry.tap('Move T3');
  await gantry.tap('Move to top', 'menuitem');
  await expect.poll(async () => (await gantry.rowIds()).slice(0, 3)).toEqual(['T3', 'T1', 'T2']);
  await touch.drag(gantry.row('T6'), gantry.row('T3'));
  await expect(gantry.row('T3')).not.toBeInViewport();
});
