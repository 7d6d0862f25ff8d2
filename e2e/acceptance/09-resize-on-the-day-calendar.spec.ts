import { expect, hours, test } from '../support';
import { block, dragPoints, HOUR } from '../support/calendar';

async function lengthens({ page, gantry, touch, account }, day, offset) {
  const id = await gantry.open([{ name: 'Review', start: `${day} 10:00`, duration: hours(2) }], {
    view: 'gantt',
  });
  const barWidth = async () => (await page.getByTestId('gantt-bar-Review').boundingBox()).width;
  const widthBefore = await barWidth();
  await page.goto(`/p/${id}/calendar?day=${day}`);
  const review = block(page, 'Review');
  await expect(review).toContainText('10:00 – 12:00');
  const before = await review.boundingBox();
  expect(before.height).toBe(2 * HOUR);

  await touch.drag(...(await dragPoints(review, 'edge', 0.5)));
  await expect(review).toContainText('10:00 – 12:30');
  expect(await review.boundingBox()).toEqual({ ...before, height: 2.5 * HOUR });
  await expect
    .poll(async () => (await account.call('GET', `/projects/${id}`)).body.tasks[0])
    .toMatchObject({ start: `${day}T10:00:00${offset}`, end: `${day}T12:30:00${offset}`, durationValue: 2.5 });
  await gantry.goTo('Gantt');
  await expect.poll(barWidth).toBeGreaterThan(widthBefore);
}

test('dragging a block’s bottom edge down 30 minutes lengthens the task and its Gantt bar @both', ({
  page,
  gantry,
  touch,
  account,
}) => lengthens({ page, gantry, touch, account }, '2027-03-03', '+01:00'));

test.describe('with the device in another zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles', today: '2027-03-28T20:00:00Z' });

  test('the drag does the same on the day after a clock change @both', ({ page, gantry, touch, account }) =>
    lengthens({ page, gantry, touch, account }, '2027-03-29', '+02:00'));
});
