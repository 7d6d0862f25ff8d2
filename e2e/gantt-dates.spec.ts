import AxeBuilder from '@axe-core/playwright';
import { RIGHT_AFTER } from '../core/edits/links';
import { days, expect, pointOf, test } from './support';
import { chartOn, staircase } from './support/gantt';

const view = 'gantt';
const HEBREW = 'לצבוע את הקיר (PVC) מחר!';
const PLAN = [
  { name: 'Walls', start: '2027-03-02 09:00', duration: days(2), phaseId: 'Shell' },
  { name: 'Roof', parentId: 'Walls', ...RIGHT_AFTER },
  { id: 'Paint', name: HEBREW, start: '2027-03-01 09:00', phaseId: null },
  ...staircase(20),
];

for (const device of ['a phone', 'a tablet @tablet @wide']) {
  test(`dates are dragged, a chain is walked and a phase folds, on ${device}`, async ({ page, gantry, touch }) => {
    await gantry.open(PLAN, { view, phases: ['Shell'] });
    const chart = chartOn(page);
    await gantry.tap('Day', 'radio');
    await chart.name('Walls').tap();
    for (const [grip, distance, caption, roof] of [
      ['start', -34, '1–3 Mar · 3 days', '4 Mar'],
      ['move', 34, '2–4 Mar · 3 days1 task follows', '5 Mar'],
      ['end', -68, '2 Mar · 1 day1 task follows', '3 Mar'],
    ]) {
      const { width, height } = await chart.grip(grip).boundingBox();
      expect([width, height]).toEqual([44, 44]);
      const from = await touch.down(chart.grip(grip));
      await touch.move({ x: from.x + distance, y: from.y + 5 });
      await expect(chart.caption).toContainText(caption);
      await expect(chart.ghost('Walls')).toBeVisible();
      await touch.up();
      await expect(chart.name('Roof')).toHaveAccessibleName(new RegExp(`^Roof, ${roof},`));
    }

    await gantry.tap('Followed by Roof');
    await expect(chart.card).toContainText('Right after Walls ends');
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    const start = await pointOf(chart.grip('move'));
    await touch.drag(start, { x: start.x - 8, y: start.y - 20 });
    await chart.settled();
    await expect(chart.name('Roof')).toHaveAccessibleName(/^Roof, 3 Mar,/);
    await gantry.tap('Close');

    await gantry.display('Group by phase');
    await page.getByTestId('gantt-phase-Shell').tap();
    await expect(chart.name('Walls')).toHaveCount(0);
    for (const part of [chart.name('Paint'), chart.bar('Paint')]) {
      await expect(part.getByText('PVC')).toHaveCSS('direction', 'rtl');
    }
  });
}

test.describe('in German', () => {
  test.use({ locale: 'de-DE', viewport: { width: 320, height: 640 } });

  test('the scales and the card fit a narrow phone, and a low window keeps its camera @wide', async ({
    page,
    gantry,
    touch,
  }) => {
    await gantry.open(PLAN, { view, phases: ['Shell'] });
    const chart = chartOn(page);
    // A row that the card would cover moves above it.
    await chart.name('Task3').tap();
    await chart.settled();
    const [row, card] = [await chart.name('Task3').boundingBox(), await chart.card.boundingBox()];
    expect(row.y + row.height).toBeLessThanOrEqual(card.y + 1);
    const words = page.getByRole('radio').or(chart.card.getByRole('button')).locator('div[dir]');
    const isCut = (word) => word.scrollWidth > word.clientWidth || word.clientHeight > 30;
    for (const word of await words.all()) expect(await word.evaluate(isCut), await word.textContent()).toBe(false);

    await page.keyboard.press('Escape');
    await page.setViewportSize({ width: 844, height: 204 });
    await expect.poll(async () => (await chart.view()).height).toBeLessThanOrEqual(48);
    const box = await chart.view();
    const thumb = await touch.down({ x: box.x + box.width - 6, y: box.y + 20 });
    await touch.move({ ...thumb, y: thumb.y + 12 }, 2);
    await touch.move({ x: thumb.x - 60, y: thumb.y + 12 }, 2);
    await touch.up();
    await expect(page.getByTestId(/^gantt-name-/).first()).toBeAttached();
  });
});
