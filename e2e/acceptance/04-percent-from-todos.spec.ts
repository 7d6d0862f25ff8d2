import { expect, test } from '../support';

const TASK = { name: 'Tiling', todos: ['Measure', 'Cut', 'Lay', 'Grout'] };

test('in the editor, three of four ticks give 75% and the fourth completes the task @both', async ({ gantry }) => {
  await gantry.open([TASK]);
  await gantry.edit('Tiling');
  for (const item of ['Measure', 'Cut', 'Lay']) await gantry.tap(item, 'checkbox');
  await expect(gantry.field('% complete')).toHaveValue('75');
  await expect(gantry.field('% complete')).not.toBeEditable();
  await gantry.save();
  await expect(gantry.button('Update Tiling: In progress, 75%')).toBeVisible();

  await gantry.edit('Tiling');
  await gantry.tap('Grout', 'checkbox');
  await gantry.save();
  await expect(gantry.button('Update Tiling: Complete, 100%')).toBeVisible();
});

test('in the To Do view, ticks set the percent and the status at once @both', async ({ page, gantry }) => {
  await gantry.open([TASK], { view: 'todo' });
  const task = page.getByTestId('todo-task-Tiling');
  for (const item of ['Measure', 'Cut', 'Lay']) await gantry.tap(item, 'checkbox');
  await expect(task).toContainText('3/4 · 75% · In progress');
  await gantry.tap('Grout', 'checkbox');
  await expect(task).toContainText('4/4 · 100% · Complete');
  await gantry.tap('Cut', 'checkbox');
  await gantry.goTo('Tasks');
  await expect(gantry.button('Update Tiling: In progress, 75%')).toBeVisible();
});
