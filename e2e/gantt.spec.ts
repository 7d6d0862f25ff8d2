import AxeBuilder from '@axe-core/playwright';
import { days, expect, hours, pointOf, test } from './support';
import { chartOn, staircase } from './support/gantt';

const view = 'gantt';
const elapsed = { durationMode: 'elapsed' };
const SCALES = ['Day', 'Week', 'Month', 'Quarter'];
const scale = (page, name) => page.getByRole('radio', { name, exact: true });

test.describe('with the device in another zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles', today: '2027-03-26T11:00:00Z' });

  test('bars and the today line stand under their dates across clock changes @both', async ({ page, gantry }) => {
    await gantry.open(
      [
        { name: 'Spring', start: '2027-03-27 00:00', duration: days(2), ...elapsed },
        { name: 'Autumn', start: '2027-10-30 12:00', duration: days(2), ...elapsed },
        { name: 'Noon', start: '2027-11-08 12:00', milestone: true },
      ],
      { view },
    );
    const chart = chartOn(page);
    await gantry.tap('Day', 'radio');
    await gantry.tap('Today');
    await chart.settled();
    const xOf = async (date, part = 0) => (await chart.date(date).boundingBox()).x + 34 * part;
    expect((await pointOf(page.getByTestId('gantt-today'))).x).toBeCloseTo(await xOf('2027-03-26', 0.5), 0);
    expect((await chart.box('Spring')).x).toBeCloseTo(await xOf('2027-03-27'), 0);
    expect((await chart.box('Spring')).width).toBeCloseTo(68, 0);
    await expect(chart.date('2027-03-28')).toHaveText('S 28');

    await chart.name('Autumn').tap();
    await chart.expectInView('Autumn');
    expect((await chart.box('Autumn')).x).toBeCloseTo(await xOf('2027-10-30', 0.5), 0);
    expect((await chart.box('Autumn')).width).toBeCloseTo(68, 0);
    await chart.name('Noon').tap();
    await chart.expectInView('Noon');
    expect((await pointOf(chart.bar('Noon'))).x).toBeCloseTo(await xOf('2027-11-08', 0.5), 0);
  });
});

test('progress, diamonds, links and days off are painted where they belong @both', async ({ page, gantry }) => {
  await gantry.open(
    [
      { name: 'Walls', start: '2027-03-05 00:00', duration: days(2), percent: 50, colour: '#ff0000', ...elapsed },
      { name: 'Keys', start: '2027-03-08 12:00', milestone: true, parentId: 'Walls', colour: '#0000ff' },
    ],
    { view },
  );
  const chart = chartOn(page);
  const [walls, keys] = [await chart.box('Walls'), await chart.box('Keys')];
  const done = chart.bar('Walls').locator('div').first();
  await expect(done).toHaveCSS('background-color', 'rgb(255, 0, 0)');
  const filled = await done.boundingBox();
  expect(filled.x + filled.width).toBeCloseTo(walls.x + walls.width / 2, 0);
  expect((await chart.bar('Keys').locator('div').first().boundingBox()).width).toBeCloseTo(21, 0);
  const isOnLine = (x, y) =>
    page
      .getByTestId('gantt')
      .evaluate(
        (root, point) =>
          [...root.querySelectorAll('path')].some((path) =>
            path.isPointInStroke(new DOMPoint(...point).matrixTransform(path.getScreenCTM().inverse())),
          ),
        [x, y],
      );
  // It leaves the end that the milestone follows.
  expect(await isOnLine(walls.x + walls.width + 4.5, walls.y + 30)).toBe(true);
  expect(await isOnLine(keys.x - 20, keys.y + 10.5)).toBe(true);
  const shades = await Promise.all(
    (await page.getByTestId('gantt-days-off').all()).map((shade) => shade.boundingBox()),
  );
  expect(shades.map(({ x, width }) => [Math.round(x - walls.x), Math.round(width)])).toContainEqual([34, 68]);
});

test('a phone on its side keeps its tabs, and shows four whole rows', async ({ page, gantry }) => {
  await page.setViewportSize({ width: 800, height: 360 });
  await gantry.open(staircase(20), { view });
  await expect(chartOn(page).name('Task3')).toBeInViewport({ ratio: 1 });
  await gantry.goTo('Reports');
  await expect(page).toHaveURL(/\/reports$/);
});

test('scales, Fit, Today, labels, sorting and the editor @both', async ({ page, gantry, touch }) => {
  await gantry.open(
    [
      { name: 'Walls', duration: days(3), percent: 40, resourceIds: ['Ana'] },
      { name: 'Call', start: '2027-03-02 10:00', duration: hours(0.25) },
      { name: 'Roof', start: '2029-09-03 09:00', duration: days(20) },
    ],
    { view, resources: ['Ana'] },
  );
  const chart = chartOn(page);
  const widths = [];
  for (const name of SCALES) {
    await scale(page, name).tap();
    await expect(scale(page, name)).toBeChecked();
    await chart.expectInView('Walls');
    widths.push((await chart.box('Roof')).width);
  }
  expect(widths).toEqual([...new Set(widths)].sort((a, b) => b - a));
  await expect(chart.date('2027-01-01')).toHaveText('Q1');

  // A quarter of an hour can be seen at this scale, and tapped from half a thumb away.
  const call = await chart.box('Call');
  expect(call.width).toBeGreaterThanOrEqual(6);
  await touch.down({ x: call.x - 15, y: call.y - 8 });
  await touch.up();
  await expect(gantry.field('Name')).toHaveValue('Call');
  await gantry.field('Name').fill('Phone');
  await gantry.save();
  await expect(chart.bar('Call')).toHaveText('Phone');

  await gantry.tap('Fit');
  for (const id of ['Roof', 'Walls']) await chart.expectInView(id);
  await scale(page, 'Day').tap();
  await chart.name('Roof').tap();
  await expect(page.getByTestId('gantt-today')).toBeHidden();
  await gantry.tap('Today');
  await expect(page.getByTestId('gantt-today')).toBeInViewport();

  for (const label of ['% complete', 'Resource', 'Dates']) await gantry.display(label);
  await expect(chart.bar('Walls')).toHaveText('Walls · 40% · Ana · 1–3 Mar');
  await gantry.tap('Display');
  await gantry.tap('Name', 'menuitemradio');
  await expect.poll(chart.ids).toEqual(['Call', 'Roof', 'Walls']);
  await scale(page, 'Week').tap();
  await expect(scale(page, 'Week')).toBeChecked();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await page.reload();
  await expect(scale(page, 'Week')).toBeChecked();
});

test('pan and pinch keep names, dates and bars together, and draw only the view @both', async ({
  page,
  gantry,
  touch,
}) => {
  await gantry.open(staircase(300), { view });
  const chart = chartOn(page);
  await scale(page, 'Day').tap();
  await chart.settled();
  const box = await chart.view();
  await page.evaluate(() => {
    const find = (id) => document.querySelector(`[data-testid^="${id}"]`);
    globalThis.slips = [];
    (function watch() {
      // Names and bars are drawn ahead by different amounts.
      const isInView = (part) => Math.abs(part.getBoundingClientRect().y - 400) < 100;
      const bar = [...document.querySelectorAll('[data-testid^="gantt-bar-"]')].find(isInView);
      const day = new Date(Date.UTC(2027, 2, 1 + Number(bar.dataset.testid.split('Task')[1]))).toISOString();
      const parts = [bar, find(bar.dataset.testid.replace('bar', 'name')), find(`gantt-date-${day.slice(0, 10)}`)];
      const [drawn, name, date] = parts.map((part) => part?.getBoundingClientRect());
      globalThis.slips.push(Math.abs(drawn.y + drawn.height / 2 - name.y - name.height / 2));
      if (date) globalThis.slips.push(Math.abs(drawn.x - date.x));
      requestAnimationFrame(watch);
    })();
  });

  // The bar under the fingers stays there, while the scale changes round it.
  const centre = await pointOf(chart.bar('Task2'));
  const fingers = (spread) => [-spread, spread].map((offset) => ({ x: centre.x + offset, y: centre.y }));
  await touch.down(...fingers(80));
  await touch.move(fingers(30), 20);
  await touch.up();
  await expect(scale(page, 'Week')).toBeChecked();
  expect((await chart.box('Task2')).width).toBeCloseTo((3 * 34 * 30) / 80, 0);
  expect(Math.abs((await pointOf(chart.bar('Task2'))).x - centre.x)).toBeLessThan(2);

  // A swipe from a bar follows the finger, and does nothing else.
  const start = await touch.down(chart.bar('Task8'));
  await touch.move({ x: start.x - 60, y: start.y - 150 });
  const moved = await pointOf(chart.bar('Task8'));
  expect([moved.x - start.x, moved.y - start.y].map(Math.round)).toEqual([-60, -150]);
  await touch.up();
  await chart.settled();
  await expect(page.getByRole('dialog').or(chart.caption).or(chart.linkBar)).toHaveCount(0);

  const firstRow = async () => Number((await chart.ids())[0].split('Task')[1]);
  const before = await firstRow();
  await touch.flick({ x: box.x + 100, y: box.y + 400 }, { x: box.x + 100, y: box.y + 100 });
  await chart.settled();
  expect(await firstRow()).toBeGreaterThan(before + 300 / 44 + 3);

  expect(Math.max(...(await page.evaluate(() => globalThis.slips)))).toBeLessThan(1.5);
  expect((await chart.ids()).length).toBeLessThan(box.height / 44 + 12);
  const { width, height } = page.viewportSize();
  for (const svg of await page.getByTestId('gantt').locator('svg').all()) {
    const size = await svg.boundingBox();
    expect([size.width <= width, size.height <= height]).toEqual([true, true]);
  }
});

test('the scroll thumb reaches the last row, and the range grows with an edit @both', async ({
  page,
  gantry,
  touch,
}) => {
  await gantry.open(staircase(200), { view });
  const chart = chartOn(page);
  await gantry.tap('Week', 'radio');
  const box = await chart.view();
  const x = box.x + box.width - 6;
  await touch.drag({ x, y: box.y + 20 }, { x, y: box.y + box.height });
  await chart.name('Task199').tap();
  await gantry.tap('Edit task');
  await gantry.field('Duration').fill('900');
  await gantry.save();
  await page.mouse.move(box.x + 50, box.y + 50);
  await page.mouse.wheel(100_000, 0);
  await expect.poll(() => chart.ends('Task199')).toEqual([false, true]);
  expect((await chart.box('Task199')).width).toBeCloseTo(900 * 15, 0);

  // It is found as it was left.
  await gantry.goTo('Tasks');
  await gantry.goTo('Gantt');
  await expect.poll(() => chart.ends('Task199')).toEqual([false, true]);
});

test.describe('with a mouse', () => {
  test.use({ hasTouch: false, isMobile: false });

  test('the wheel scrolls and zooms, a drag pans, a hold links and keys scroll @tablet', async ({ page, gantry }) => {
    await gantry.open(staircase(100), { view });
    const chart = chartOn(page);
    const { mouse, keyboard } = page;
    const start = await pointOf(chart.bar('Task8'));
    const offset = async () => {
      const { x, y } = await pointOf(chart.bar('Task8'));
      return [x - start.x, y - start.y].map((value) => Math.round(value) + 0);
    };
    await mouse.move(start.x, start.y);
    await mouse.wheel(40, 72);
    await expect.poll(offset).toEqual([-40, -72]);
    await mouse.down();
    await mouse.move(start.x + 40, start.y + 72, { steps: 4 });
    await expect.poll(offset).toEqual([0, 0]);
    // A drag that has come to rest has no momentum.
    for (let wait = 0; wait < 2; wait++) await chart.settled();
    await mouse.up();
    await chart.settled();
    expect(await offset()).toEqual([0, 0]);

    const centre = await pointOf(chart.bar('Task8'));
    await mouse.move(centre.x, centre.y);
    await keyboard.down('Control');
    for (let notch = 0; notch < 3; notch++) await mouse.wheel(0, 100);
    await keyboard.up('Control');
    await expect(scale(page, 'Week')).toBeChecked();
    await chart.settled();
    expect(Math.abs((await pointOf(chart.bar('Task8'))).x - centre.x)).toBeLessThan(2);

    await mouse.down();
    await chart.lifted();
    await chart.name('Task10').hover({ force: true });
    await mouse.up();
    await chart.expectParent('Task10', 'Task8');

    await keyboard.press('End');
    await chart.name('Task99').click();
    await chart.expectInView('Task99');
    await chart.bar('Task99').click();
    await expect(gantry.field('Name')).toHaveValue('Task99');
  });
});
