import { expect, pointOf, standsStill, test } from './support';
import { pageTitle, swipe } from './support/calendar';

const section = (page, id) => page.getByTestId(`todo-task-${id}`);
const heading = (page, id) => section(page, id).getByRole('button').first();
const sections = (page) => page.getByTestId(/^todo-task-/);
const texts = (page) =>
  page.getByRole('textbox', { name: 'To-do', exact: true }).evaluateAll((all) => all.map((one) => one.value));

test.describe('with motion', () => {
  test.use({ reducedMotion: 'no-preference' });

  test('modes and headings fold the lists, and swipes step through the phases', async ({ page, gantry, touch }) => {
    await gantry.open(
      [
        { name: 'Sketch', phaseId: 'Design', todos: ['Measure', 'Draw'] },
        { name: 'Frame', phaseId: 'Build', todos: ['Saw'] },
        { name: 'Party', phaseId: null },
      ],
      { view: 'todo', phases: ['Design', 'Build'] },
    );
    const items = page.getByRole('checkbox');
    const top = async (id) => (await section(page, id).boundingBox()).y;
    await expect(items).toHaveText(['Measure', 'Draw', 'Saw']);
    await expect(sections(page)).toHaveCount(2);
    const open = await top('Frame');
    await heading(page, 'Sketch').tap();
    await expect(items).toHaveText(['Saw']);
    await expect.poll(() => top('Frame')).toBeCloseTo(open - 2 * 44, -1);
    await heading(page, 'Sketch').tap();
    await expect.poll(() => top('Frame')).toBeCloseTo(open, -1);

    await gantry.tap('All collapsed', 'radio');
    await expect(sections(page)).toHaveCount(3);
    await expect(items).toHaveCount(0);
    await heading(page, 'Frame').tap();
    await expect(items).toHaveText(['Saw']);
    await gantry.tap('All tasks', 'radio');
    await expect(items).toHaveCount(3);

    await swipe(page, touch, 1);
    await expect(pageTitle(page)).toHaveText('Design');
    await expect(items).toHaveText(['Measure', 'Draw']);
    await gantry.tap('Next phase');
    await swipe(page, touch, 1);
    await expect(pageTitle(page)).toHaveText('No phase');
    await expect(sections(page)).toHaveText([/Party/]);
    await expect(gantry.button('Next phase')).toBeDisabled();
    await swipe(page, touch, -1);
    await expect(items).toHaveText(['Saw']);
  });
});

test('edit mode adds, renames, moves and deletes, each as one step @both', async ({ page, gantry, touch }) => {
  await gantry.open([{ name: 'Pack', todos: ['Tent', 'Stove'] }], { view: 'todo' });
  const fields = gantry.field('To-do');
  const undo = () => gantry.button('Undo').first().tap();
  await gantry.tap('Edit');
  await gantry.field('Add to-do').tap();
  await page.keyboard.type('Map\n');
  await expect.poll(() => texts(page)).toEqual(['Tent', 'Stove', 'Map']);
  await expect(gantry.field('Add to-do')).toBeFocused();

  await fields.first().tap();
  await page.keyboard.press('End');
  await page.keyboard.type(' pegs\n');
  await expect(page.getByRole('checkbox', { name: 'Tent pegs' })).toBeVisible();
  await undo();
  await expect.poll(() => texts(page)).toEqual(['Tent', 'Stove', 'Map']);

  const first = await pointOf(gantry.button('Move Tent'));
  await touch.down(gantry.button('Move Map'));
  await touch.move({ x: first.x, y: first.y - 15 });
  await touch.drop();
  await expect.poll(() => texts(page)).toEqual(['Map', 'Tent', 'Stove']);
  for (const text of ['Map', 'Tent', 'Stove']) await gantry.tap(`Delete ${text}`);
  await expect(gantry.toast()).toContainText('Deleted to-do “Stove”');
  await undo();

  // Text that is still in its field is saved by Done, and by leaving the view.
  await gantry.field('Add to-do').fill('Rope');
  await gantry.tap('Done');
  await expect(page.getByRole('checkbox')).toHaveText(['Stove', 'Rope']);
  await gantry.tap('Edit');
  await gantry.field('Add to-do').fill('Lamp');
  await gantry.goTo('Tasks');
  await gantry.edit('Pack');
  expect(await texts(page)).toEqual(['Stove', 'Rope', 'Lamp']);
});

test('at 200% text size, the title is whole and a long word stays on screen', async ({ page, gantry, cdp }) => {
  await cdp.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  const word = 'Bewehrungsabnahmeprotokoll';
  await gantry.open([{ name: 'Pack', todos: [word] }], { view: 'todo', phases: ['Design'] });
  await expect(page.getByText(word)).toBeInViewport({ ratio: 1 });
  expect((await pageTitle(page).boundingBox()).width).toBeGreaterThan(300);
});

const manyTasks = Array.from({ length: 60 }, (_, n) => ({
  id: `t${n}`,
  name: `Task ${n}`,
  todos: n ? [...'abc'].slice(n % 3) : [...'abcdef'],
}));
const scrollTop = (page) => page.getByTestId('todo-list').evaluate((list) => list.scrollTop);

test('an item held at the edge scrolls to the end of its own list, and lands there', async ({
  page,
  gantry,
  touch,
}) => {
  const steps = Array.from({ length: 22 }, (_, n) => `Step ${n + 1}`);
  await gantry.open([{ name: 'Pack', todos: steps }, ...manyTasks], { view: 'todo' });
  await gantry.tap('Edit');
  await expect(gantry.button('Move Step 22')).toBeAttached();
  const { x } = await touch.down(gantry.button('Move Step 1'));
  await touch.move({ x, y: 735 });
  await expect(gantry.button('Move Step 22')).toBeInViewport();
  await standsStill(page, '[data-testid="todo-task-Pack"]');
  await touch.up();
  await expect(section(page, 'Pack').getByRole('checkbox').last()).toHaveAccessibleName('Step 1');
  await expect(gantry.button('Move Step 1')).toBeInViewport();
});

test('the list follows the field that adds items, but scrolls away from it freely', async ({ page, gantry }) => {
  await gantry.open(manyTasks, { view: 'todo' });
  await gantry.tap('Edit');
  await section(page, 't0').getByRole('textbox').first().tap();
  await page.mouse.move(200, 500);
  for (let top = 60; top <= 720; top += 60) {
    await page.mouse.wheel(0, 60);
    await expect.poll(() => scrollTop(page)).toBe(top);
  }

  await page.mouse.wheel(0, -720);
  const adder = section(page, 't0').getByRole('textbox', { name: 'Add to-do' });
  await adder.tap();
  await page.keyboard.insertText('Item\n'.repeat(10));
  await page.keyboard.press('Enter');
  await expect(section(page, 't0').getByRole('checkbox')).toHaveCount(16);
  await expect(adder).toBeInViewport({ ratio: 1 });
});

test('an empty, over-long or 101st item is refused at its field, and its text is kept', async ({ page, gantry }) => {
  const full = Array.from({ length: 100 }, (_, n) => `Step ${n + 1}`);
  await gantry.open([{ name: 'Full', todos: full }], { view: 'todo' });
  await expect(page.getByRole('checkbox', { name: 'Step 12' })).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(50);
  await gantry.tap('Edit');
  const fields = gantry.field('To-do');
  await fields.nth(0).fill(' ');
  await fields.nth(1).fill('x'.repeat(201));
  await fields.nth(2).fill('Renamed');
  await gantry.field('Add to-do').fill('One more');
  await page.keyboard.press('Enter');
  const refusals = ['This cannot be empty', 'Use at most 200 characters', 'A task holds up to 100 to-dos'];
  await expect(section(page, 'Full').getByRole('alert')).toHaveText(refusals);

  await gantry.goTo('Dashboard');
  await gantry.goTo('To Do');
  await expect(gantry.field('Add to-do')).toHaveValue('One more');
  expect((await texts(page)).slice(0, 3)).toEqual([' ', 'x'.repeat(201), 'Renamed']);
  await gantry.tap('Done');
  await gantry.tap('Discard');
  await expect(section(page, 'Full').getByRole('checkbox')).toHaveText(full.with(2, 'Renamed').slice(0, 8));
  await expect(async () => {
    await page.getByTestId('todo-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByRole('checkbox', { name: 'Step 100' })).toBeInViewport({ timeout: 500 });
  }).toPass();
  await gantry.tap('Step 100', 'checkbox');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText('Step 100');
});

test('Edit and Done keep the place, a double tap deletes one item, neighbours swap, and quick ticks all count', async ({
  page,
  gantry,
  touch,
}) => {
  const items = Array.from({ length: 12 }, (_, n) => `Item ${n}`);
  await gantry.open(
    Array.from({ length: 30 }, (_, n) => ({ id: `t${n + 1}`, name: `Task ${n + 1}`, todos: items })),
    { view: 'todo' },
  );
  const list = page.getByTestId('todo-list');
  const task = section(page, 't16');
  await expect(async () => {
    if ((await task.count()) === 0) await list.evaluate((view) => view.scrollBy(0, 500));
    expect(await task.count()).toBe(1);
  }).toPass({ intervals: [20] });
  await task.evaluate((view) => view.scrollIntoView());
  const belowTop = async () => Math.abs((await task.boundingBox()).y - (await list.boundingBox()).y);
  await expect.poll(belowTop).toBeLessThan(2);
  await gantry.tap('Edit');
  const fields = () =>
    task.getByRole('textbox', { name: 'To-do', exact: true }).evaluateAll((all) => all.map((one) => one.value));
  await expect.poll(fields).toEqual(items);
  await expect.poll(belowTop).toBeLessThan(2);

  const button = (name) => task.getByRole('button', { name, exact: true });
  await touch.drag(button('Move Item 0'), button('Move Item 1'), 4);
  await expect.poll(fields).toEqual(['Item 1', 'Item 0', ...items.slice(2)]);
  const cross = await pointOf(button('Delete Item 8'));
  await touch.tapQuickly([cross, cross]);
  await expect(gantry.toast()).toContainText('Deleted to-do “Item 8”');
  expect(await fields()).toHaveLength(11);
  const toast = await gantry.toast().boundingBox();
  expect(toast.y + toast.height).toBeLessThan(cross.y - 22);

  await gantry.tap('Done');
  await expect(task.getByRole('checkbox').first()).toHaveText('Item 1');
  await expect.poll(belowTop).toBeLessThan(2);

  // A thumb that runs down the list lands low on one item and high on the next.
  const { x, y } = await pointOf(task.getByRole('checkbox').first());
  await touch.tapQuickly([12, 44 - 8, 88 + 15, 132].map((down) => ({ x, y: y + down })));
  await expect(task.getByRole('checkbox', { checked: true })).toHaveCount(4);
});
