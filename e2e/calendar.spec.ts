import { days, expect, hours, pointOf, test } from './support';
import { block, dragPoints, HOUR, pageTitle, shieldGone, shownIds, swipe } from './support/calendar';

const DAY = 'calendar?day=2027-03-03';
const at = (time, length, more) => ({ start: `2027-03-03 ${time}`, duration: hours(length), ...more });
const scrollTop = (page) => page.getByTestId('calendar-day').evaluate((grid) => grid.scrollTop);

async function dragByMouse(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 4 });
  await page.mouse.up();
}

test('months and days are paged by swipe, wheel and buttons, and survive reload and Back', async ({
  page,
  gantry,
  touch,
}) => {
  await gantry.open([{ name: 'Launch', start: '2027-04-07 14:00', duration: hours(1) }], { view: 'calendar?day=soon' });
  const title = pageTitle(page);
  await expect(title).toHaveText('March 2027');
  await expect(page.getByRole('button', { name: /2027/ }).first()).toHaveAccessibleName(/^Monday,? 1 March/);
  await gantry.tap('Go to 7 Apr');
  await expect(page.getByTestId('calendar-pill-Launch')).toHaveText(/14:00\s*Launch/);
  await swipe(page, touch, 1);
  await expect(title).toHaveText('May 2027');
  await touch.drag({ x: 180, y: 350 }, { x: 180, y: 520 }, 5);
  await expect(title).toHaveText('April 2027');
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 100);
  await expect(title).toHaveText('May 2027');
  await gantry.tap('Previous month');

  await page.getByRole('button', { name: /7 April 2027, 1 task/ }).tap();
  await expect(block(page, 'Launch')).toBeInViewport();
  await swipe(page, touch, 1);
  await expect(page).toHaveURL(/calendar\?day=2027-04-08$/);
  await page.goBack();
  await expect(title).toHaveText('April 2027');
  await page.goForward();
  await page.reload();
  await expect(title).toHaveText(/Thu,? 8 Apr/);
  await gantry.tap('Today');
  await expect(title).toHaveText(/Mon,? 1 Mar/);
  await gantry.tap('Month');
  await expect(title).toHaveText('March 2027');
});

test('blocks move and resize by touch and mouse, children follow, and the grid still scrolls', async ({
  page,
  gantry,
  touch,
}) => {
  await gantry.open(
    [
      { name: 'Parent', ...at('10:00', 1) },
      { name: 'Child', ...at('13:00', 1), parentId: 'Parent' },
    ],
    {
      view: DAY,
    },
  );
  const [parent, child] = [block(page, 'Parent'), block(page, 'Child')];
  await expect(parent).toBeVisible();
  const top = await scrollTop(page);

  const [from, to] = await dragPoints(parent, 'body', 0.8);
  await touch.down(from);
  await touch.move(to);
  await expect(page.getByTestId('calendar-drag')).toHaveText('10:45 – 11:45');
  await touch.up();
  await expect(child).toContainText('13:45 – 14:45');
  await expect(gantry.toast()).toContainText('1 task followed');
  await gantry.toast().getByRole('button', { name: 'Undo' }).tap();
  await expect(child).toContainText('13:00 – 14:00');

  // One step is less than a tap may wander, and must not open the editor as well.
  await touch.drag(...(await dragPoints(parent, 'edge', 0.25)));
  await expect(child).toContainText('13:15 – 14:15');

  await dragByMouse(page, ...(await dragPoints(parent, 'edge', -2)));
  await expect(parent).toHaveAccessibleName(/10:00 – 10:15/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await scrollTop(page)).toBe(top);

  await parent.tap();
  await expect(page.getByRole('dialog', { name: 'Edit task' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await touch.drag({ x: 200, y: 520 }, { x: 200, y: 400 });
  await expect.poll(() => scrollTop(page)).toBeGreaterThan(top + HOUR);
});

test('a long task shows its part of each day, and scrolls unless it is held first', async ({ page, gantry, touch }) => {
  await gantry.open([{ name: 'Long', start: '2027-03-02 11:00', duration: days(2) }], { view: DAY });
  const long = block(page, 'Long');
  const handle = page.getByTestId('calendar-handle-Long');
  const [from, to] = await dragPoints(long, 'body', 1);
  expect((await long.boundingBox()).height).toBe(8 * HOUR);
  await expect(handle).toHaveCount(0);
  await expect(page.getByTestId('calendar-time-off')).toHaveCount(2);

  await touch.down(from);
  await expect(page.getByTestId('calendar-drag')).toBeVisible();
  await touch.move(to);
  await touch.up();
  await expect(long).toHaveAccessibleName(/2 Mar, 12:00 – 4 Mar, 12:00/);

  await gantry.tap('Next day');
  await expect(handle).toBeVisible();
  const [edge, lower] = await dragPoints(long, 'edge', 0.5);
  await touch.down(edge);
  // Longer than a hold, which must not take the touch from the edge.
  await touch.rest(600);
  await touch.move(lower);
  await touch.up();
  await expect(long).toHaveAccessibleName(/2 Mar, 12:00 – 4 Mar, 12:30/);

  await touch.drag(...(await dragPoints(long, 'edge', 5)));
  await expect(gantry.toast()).toContainText('2 Mar, 12:00 – 5 Mar, 09:30');

  await expect(handle).toHaveCount(0);
  await dragByMouse(page, from, to);
  await expect(long).toHaveAccessibleName(/2 Mar, 13:00 – 5 Mar, 10:30/);
  const top = await scrollTop(page);
  await touch.drag(from, { x: from.x, y: from.y - 150 }, 3);
  await expect.poll(() => scrollTop(page)).toBeGreaterThan(top + HOUR);
  await expect(long).toHaveAccessibleName(/2 Mar, 13:00 – 5 Mar, 10:30/);
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('a right-to-left name sets the direction of its block and its pill, also after “AM” @both @wide', async ({
    page,
    gantry,
  }) => {
    await gantry.open([{ id: 'Paint', name: 'לצבוע את הקיר (PVC) מחר!', ...at('10:00', 2) }], { view: DAY });
    const expectRightToLeft = (part) => expect(part.getByText('PVC')).toHaveCSS('direction', 'rtl');
    await expectRightToLeft(block(page, 'Paint'));
    await gantry.tap('Month');
    await expectRightToLeft(page.getByTestId('calendar-pill-Paint'));
  });

  test('the week starts on Sunday, and the display options apply to both forms @tablet', async ({ page, gantry }) => {
    await gantry.open(
      [
        { name: 'Brief', ...at('10:00', 2), notes: 'Bring the samples' },
        { name: 'Closed', ...at('11:00', 2), status: 'complete' },
        { name: 'Fit', start: '2027-03-09 09:00', duration: days(3) },
      ],
      { view: DAY },
    );
    const brief = block(page, 'Brief');
    await expect(brief).toContainText('Bring the samples');
    const [left, right] = [await brief.boundingBox(), await block(page, 'Closed').boundingBox()];
    expect(right).toEqual({ ...left, x: left.x + left.width, y: left.y + HOUR });

    await gantry.display('Show notes');
    await expect(brief).not.toContainText('Bring the samples');
    await gantry.display('Show completed tasks');
    expect(await shownIds(page)).toEqual(['Brief']);
    await gantry.display('Gantt layout');
    await expect.poll(async () => (await brief.boundingBox())?.height).toBe(10);

    await gantry.tap('Month');
    await expect(page.getByRole('button', { name: /2027/ }).first()).toHaveAccessibleName(/^Sunday, February 28/);
    const fit = page.getByTestId('calendar-pill-Fit');
    await expect(fit).toHaveCount(1);
    await gantry.display('Time layout');
    await expect(fit).toHaveText([/^9:00\sAM Fit$/, 'Fit', 'Fit']);
    await fit.first().tap();
    await expect(page.getByRole('dialog', { name: 'Edit task' })).toBeVisible();
  });
});

test('six weeks fit and turn by a vertical swipe, and a thumb reaches a full day’s short blocks @tablet', async ({
  page,
  gantry,
  touch,
}) => {
  await gantry.open(
    [
      { name: 'Call', ...at('10:00', 0.5) },
      { name: 'Notes', ...at('10:30', 0.5) },
      { name: 'Sign', start: '2027-03-03 13:00', milestone: true },
      { name: 'Lunch', ...at('15:00', 1) },
      { name: 'Tour', ...at('16:00', 1) },
    ],
    { view: 'calendar?month=2027-05' },
  );
  await expect(page.getByRole('button', { name: / 6 June 2027/ })).toBeInViewport({ ratio: 0.98 });
  await touch.drag({ x: 700, y: 550 }, { x: 700, y: 350 }, 4);
  await expect(pageTitle(page)).toHaveText('June 2027');
  await gantry.tap('Today');

  const tapBelowTop = async (target, depth) => {
    const { x, y, width } = await target.boundingBox();
    await page.touchscreen.tap(x + width / 2, y + depth);
  };
  const day = page.getByRole('button', { name: / 3 March 2027, 5 tasks/ });
  await expect(day).toContainText('+2');
  const [cell, pill] = [await day.boundingBox(), await page.getByTestId('calendar-pill-Call').boundingBox()];
  expect(pill.y - cell.y).toBeGreaterThanOrEqual(44);
  await tapBelowTop(day, 22);

  for (const [target, depth, opens] of [
    ['Notes', 42, 'Notes'],
    ['Sign', 42, 'Sign'],
    ['Call', 36, 'Notes'],
  ]) {
    await tapBelowTop(block(page, target), depth);
    await expect(gantry.field('Name')).toHaveValue(opens);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  const { x, y } = await block(page, 'Sign').boundingBox();
  await touch.drag({ x: x + 50, y: y + 40 }, { x: x + 50, y: y + 40 + HOUR });
  await expect(block(page, 'Sign')).toContainText('14:00');
});

test('clumsy touches only look, and a drag shows where it lands', async ({ page, gantry, touch }) => {
  const tasks = [{ name: 'Walls', start: '2027-03-08 09:00', duration: hours(8) }];
  await gantry.open(tasks, { view: 'calendar' });
  const walls = block(page, 'Walls');
  const date = await pointOf(page.getByRole('button', { name: / 8 March 2027/ }));
  await touch.tapQuickly([date, { ...date, x: date.x + 15 }]);
  await shieldGone(page);
  await expect(walls).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  for (const slip of [5, 7]) {
    await touch.tapQuickly([walls], { x: 0, y: slip });
    await expect(gantry.field('Name')).toHaveValue('Walls');
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await shieldGone(page);
  }
  await touch.drag({ x: 300, y: 400 }, { x: 100, y: 490 });
  await expect(pageTitle(page)).toHaveText(/9 Mar/);
  await touch.drag({ x: 100, y: 400 }, { x: 300, y: 400 }, 4);
  await expect(walls).toHaveAccessibleName(/^Walls, 8 Mar, Not started/);

  const { x, y } = await walls.boundingBox();
  await touch.down({ x: x + 50, y: y + 10 });
  await touch.move({ x: x + 50, y: y + 10 - HOUR });
  const label = page.getByTestId('calendar-drag');
  await expect(label).toHaveText(/^Fri,? 5 Mar, 16:00 – Mon,? 8 Mar, 16:00$/);
  await expect(label).toBeInViewport({ ratio: 1 });
  expect(await page.getByTestId('calendar-outline').boundingBox()).toMatchObject({ y, height: 7 * HOUR });
  await touch.up();

  await expect(gantry.toast()).toContainText('5 Mar, 16:00');
  const toast = await gantry.toast().boundingBox();
  expect(toast.y + toast.height).toBeLessThan(y);
  await touch.drag(...(await dragPoints(walls, 'edge', 1)));
  await expect(walls).toHaveAccessibleName(/5 Mar, 16:00 – 8 Mar, 17:00/);
});
