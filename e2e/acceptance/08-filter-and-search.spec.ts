import { expect, test } from '../support';
import { chartOn } from '../support/gantt';
import { shownIds } from '../support/calendar';

/** Leaves the Task List filtered by the phase Plan and searched for "design". */
async function filterAndSearch({ page, gantry }) {
  await gantry.open(
    [
      { id: 'Kitchen', name: 'Design kitchen', phaseId: 'Plan' },
      { name: 'Permit', phaseId: 'Plan', notes: 'Attach the DESIGN' },
      { name: 'Budget', phaseId: 'Plan' },
      { id: 'Tiles', name: 'Design tiles', phaseId: 'Build' },
      { name: 'Walls', phaseId: 'Build' },
    ],
    { phases: ['Plan', 'Build'] },
  );
  await gantry.tap('Filter');
  await gantry.tap('Plan', 'checkbox');
  await gantry.tap('Show 3 tasks');
  await gantry.field('Search').fill('design');
  await expect(page.getByText('2 of 5 tasks · Plan')).toBeVisible();
}

test('the Task List shows only the matches in the filtered phase @both', async ({ page, gantry }) => {
  await filterAndSearch({ page, gantry });
  await expect.poll(gantry.rowIds).toEqual(['Kitchen', 'Permit']);
  await gantry.tap('Clear');
  await expect.poll(gantry.rowIds).toEqual(['Kitchen', 'Permit', 'Tiles']);
});

test('the Gantt chart shows only the matches in the filtered phase @both', async ({ page, gantry }) => {
  await filterAndSearch({ page, gantry });
  await gantry.goTo('Gantt');
  const chart = chartOn(page);
  await expect.poll(chart.ids).toEqual(['Kitchen', 'Permit']);
  await expect(page.getByTestId(/^gantt-bar-/)).toHaveCount(2);
  await gantry.field('Search').fill('nothing like it');
  await gantry.tap('Show all tasks');
  await expect.poll(chart.ids).toEqual(['Kitchen', 'Permit', 'Budget', 'Tiles', 'Walls']);
});

test('the Calendar honours the filter, and not the keywords @both', async ({ page, gantry }) => {
  await filterAndSearch({ page, gantry });
  await gantry.goTo('Calendar');
  await expect.poll(() => shownIds(page)).toEqual(['Budget', 'Kitchen', 'Permit']);
  await page.getByRole('button', { name: /\b4 March 2027/ }).tap();
  await expect(page.getByText('No tasks on this day')).toBeVisible();
  await gantry.tap('Clear');
  await expect.poll(() => shownIds(page)).toEqual(['Tiles']);
});
