import { expect } from '@playwright/test';

/** The height of an hour on the day's grid. */
export const HOUR = 48;

export const block = (page, id) => page.getByTestId(`calendar-block-${id}`);

/** The ids of the tasks that have a block or a pill, in the order of the alphabet. */
export const shownIds = (page) =>
  page
    .getByTestId(/^calendar-(block|pill)-/)
    .evaluateAll((all) => [...new Set(all.map((one) => one.dataset.testid.replace(/^\w+-\w+-/, '')))].sort());

/** The points of a drag down by some hours, of a block's body or of its bottom `edge`. */
export async function dragPoints(target, grip, hours) {
  await expect(target).toBeVisible();
  const { x, y, width, height } = await target.boundingBox();
  const from = { x: x + width / 2, y: grip === 'edge' ? y + height - 2 : y + height / 2 };
  return [from, { x: from.x, y: from.y + hours * HOUR }];
}

/** Swipes across the middle of the screen: 1 leads to the next page, -1 to the one before. */
export function swipe(page, touch, step) {
  const { width, height } = page.viewportSize();
  const at = (side) => ({ x: width * 0.6 + side * 90, y: height * 0.55 });
  return touch.drag(at(step), at(-step), 5);
}

export const pageTitle = (page) => page.getByRole('main').getByRole('heading', { level: 2 }).first();

/** Waits until the app takes a second tap on the same spot as a tap of its own. */
export const shieldGone = (page) => page.waitForFunction(() => !document.querySelector('[data-testid="tap-shield"]'));
