import { DAY } from '../core/time/wall';
import { days, expect, pointOf, test } from './support';
import { chartOn, staircase } from './support/gantt';

const view = 'gantt';
const PLAN = [
  { name: 'Near', start: '2027-03-02 09:00', duration: days(2) },
  { name: 'Far', start: '2034-06-05 09:00', duration: days(2), parentId: 'Near' },
  { name: 'Launch', start: '2019-01-07 09:00', milestone: true, parentId: 'Far' },
  { name: 'Long', start: '2029-01-08 09:00', duration: days(900) },
];

test('a tap on a name shows its bar at every scale, and changes nothing else @both', async ({ page, gantry }) => {
  await gantry.open(PLAN, { view });
  const chart = chartOn(page);
  const near = await chart.box('Near');
  await expect(chart.arrow('Far')).toHaveText('›');
  await expect(chart.arrow('Launch')).toHaveText('‹');
  await expect(chart.arrow('Near')).toBeHidden();
  await chart.name('Near').tap();
  await expect(chart.bar('Near')).toHaveCSS('outline-style', 'solid');
  await chart.settled();
  expect(await chart.box('Near')).toEqual(near);

  await chart.arrow('Far').tap({ force: true });
  await chart.expectInView('Far');
  for (const id of ['Near', 'Far', 'Launch']) await expect(chart.bar(id)).toHaveCSS('outline-style', 'solid');
  await expect(chart.bar('Long')).toHaveCSS('outline-style', 'none');

  const box = await chart.view();
  for (const scale of ['Day', 'Week', 'Month', 'Quarter']) {
    await gantry.tap(scale, 'radio');
    await expect(page.getByRole('radio', { name: scale })).toBeChecked();
    for (const id of ['Launch', 'Far']) {
      const before = await chart.box(id);
      await chart.name(id).tap();
      await chart.expectInView(id);
      const after = await chart.box(id);
      expect(after.y).toBe(before.y);
      expect(after.width).toBeCloseTo(before.width, 0);
      const labelEnd = await chart.bar(id).evaluate((bar) => {
        const range = document.createRange();
        range.selectNodeContents(bar.firstChild);
        return range.getBoundingClientRect().right;
      });
      expect(labelEnd).toBeLessThan(box.x + box.width);
    }
    for (const ends of [
      [true, false],
      [false, true],
      [true, false],
    ]) {
      await chart.name('Long').tap();
      await expect.poll(() => chart.ends('Long')).toEqual(ends);
    }
  }
});

test('with reduced motion the bar jumps, a long one is labelled at its start, and Esc drops the highlight @both', async ({
  page,
  gantry,
}) => {
  await gantry.open(PLAN, { view });
  const chart = chartOn(page);
  await chart.bar('Long').evaluate((bar) => {
    globalThis.places = new Set();
    (function watch() {
      globalThis.places.add(Math.round(bar.getBoundingClientRect().x));
      requestAnimationFrame(watch);
    })();
  });
  await chart.name('Long').tap();
  await expect.poll(() => chart.ends('Long')).toEqual([true, false]);
  await chart.settled();
  expect(await page.evaluate(() => globalThis.places.size)).toBe(2);
  await expect(chart.bar('Long').getByText('Long').first()).toBeInViewport({ ratio: 1 });

  // Esc closes what lies on top first.
  await gantry.tap('Display');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('menu')).toBeHidden();
  await expect(chart.bar('Long')).toHaveCSS('outline-style', 'solid');
  await page.keyboard.press('Escape');
  await expect(chart.bar('Long')).toHaveCSS('outline-style', 'none');
});

test.describe('with motion', () => {
  test.use({ reducedMotion: 'no-preference' });

  test('the bar glides, a touch stops it, and a tap works during momentum @both', async ({ page, gantry, touch }) => {
    await gantry.open([...PLAN, ...staircase(200)], { view });
    const chart = chartOn(page);
    const box = await chart.view();
    const ground = { x: box.x + box.width / 2, y: box.y + 300 };
    const [far, near] = [await pointOf(chart.name('Far')), await pointOf(chart.name('Near'))];
    // Frames are let through one by one, so that the touch comes in mid-glide on a machine of any speed.
    await page.clock.install();
    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
    await touch.down(far);
    await touch.up();
    await expect.poll(() => page.clock.runFor(16).then(() => chart.arrow('Near').count())).toBe(1);
    await touch.down(ground);
    await touch.up();
    await page.clock.resume();
    await chart.settled();
    await expect(chart.arrow('Near')).toHaveText('‹');
    await expect(chart.arrow('Far')).toHaveText('›');
    await expect(page.getByRole('dialog')).toHaveCount(0);

    await chart.name('Far').tap();
    await chart.expectInView('Far');
    await chart.settled();
    await touch.flick({ ...ground, x: box.x + 20 }, { ...ground, x: box.x + 200 });
    await touch.down(near);
    await touch.up();
    await chart.expectInView('Near');
    await chart.settled();
    await chart.expectInView('Near');
  });

  test('a tap on a name stops the rows, and shows the bar of the one under the finger @both', async ({
    page,
    gantry,
    touch,
  }) => {
    const later = staircase(200).map((task) => ({ ...task, start: task.start + 400 * DAY }));
    await gantry.open([PLAN[0], ...later], { view });
    const chart = chartOn(page);
    const box = await chart.view();
    const finger = { x: box.x - 50, y: box.y + 200 };
    await touch.flick({ x: box.x + 100, y: box.y + 400 }, { x: box.x + 100, y: box.y + 100 });
    await touch.down(finger);
    await touch.up();
    await expect(gantry.button('Edit task')).toBeVisible();
    await chart.settled();
    const name = await page.evaluate(({ x, y }) => document.elementFromPoint(x, y).textContent, finger);
    await expect(chart.bar(name)).toHaveCSS('outline-style', 'solid');
    await chart.expectInView(name);
  });
});

test('the keyboard shows, links, unlinks, moves a date and reaches rows out of view', async ({
  page,
  gantry,
}) => {
  await gantry.open([...PLAN, ...staircase(30)], { view });
  const chart = chartOn(page);
  await expect(chart.name('Far')).toHaveAccessibleName('Far, 5–6 Jun 2034, Not started, 0%, child of Near');
  await chart.name('Far').press('Enter');
  await chart.expectInView('Far');
  await gantry.button('Unlink from parent').press('Enter');
  await chart.expectParent('Far', null);
  await gantry.button('Link children').press('Enter');
  // A screen reader clicks without a pointer.
  await chart.name('Long').evaluate((name) => name.click());
  await chart.expectParent('Long', 'Far');
  await gantry.button('Done').press('Enter');

  await chart.name('Long').focus();
  for (let row = 0; row <= 20; row++) {
    await expect(chart.name(`Task${row}`)).toBeAttached();
    await page.keyboard.press('ArrowDown');
  }
  await expect(chart.name('Task20')).toBeFocused();
  await expect(chart.name('Task20')).toBeInViewport({ ratio: 1 });

  // The names are one stop, and the task's grips the next.
  await page.keyboard.press('Enter');
  await expect(chart.grip('start')).toBeAttached();
  await page.keyboard.press('Tab');
  await page.keyboard.press('ArrowLeft');
  await expect(chart.name('Task20')).toHaveAccessibleName(/^Task20, 20–23 Mar/);
  await expect(chart.grip('start')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(chart.name('Task20')).toBeFocused();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -2000);
  await expect(page.getByTestId('gantt')).toBeFocused();
});
