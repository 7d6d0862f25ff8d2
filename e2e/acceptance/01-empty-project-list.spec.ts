import { expect, test } from '../support';

test('a new account opens on an empty Project List with a create prompt @both', async ({ page, gantry }) => {
  await gantry.start();
  await expect(page.getByText('No projects yet — create one')).toBeVisible();
  await expect(page.locator('[data-testid^="project-row-"]')).toHaveCount(0);

  await gantry.tap('New project');
  await gantry.tap('Create');
  await expect(page.getByText('This cannot be empty')).toBeVisible();
  await gantry.field('Name').fill('Kitchen');
  await gantry.tap('Create');
  await expect(page).toHaveURL(/\/p\/[\w-]+\/tasks$/);

  await page.goto('/');
  await expect(page.locator('[data-testid^="project-row-"]')).toContainText('Kitchen');
});
