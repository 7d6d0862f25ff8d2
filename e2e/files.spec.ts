import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { expect, test } from './support';
import { importFile } from './support/documents';

const KITCHEN = readFileSync('examples/kitchen.pj2', 'utf8');

test('a file that cannot be read says why, and creates nothing', async ({ page, gantry }, testInfo) => {
  const huge = testInfo.outputPath('huge.pj2');
  writeFileSync(huge, '');
  truncateSync(huge, 301 * 2 ** 20);
  await gantry.start();
  for (const [name, content, cause] of [
    ['cut.pj2', KITCHEN.slice(0, 900), 'It ends too early'],
    [huge, undefined, 'up to 300 MB'],
  ]) {
    await importFile(page, name, content);
    const dialog = page.getByRole('alertdialog', { name: "This file can't be read" });
    await expect(dialog).toContainText(cause);
    await gantry.tap('Close');
    await expect(dialog).toHaveCount(0);
  }
  await page.reload();
  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('a plan past the app’s limits shows its progress, and syncs whole', async ({ page, gantry, account }) => {
  const tasks = Array.from({ length: 2100 }, (_, id) => ({
    id,
    name: `t${id}`,
    start: '2027-03-01',
    parentId: id + 1,
  }));
  const todos = Array.from({ length: 150 }, (_, n) => ({ taskId: 0, text: `Item ${n}` }));
  tasks.at(-1).parentId = null;
  await gantry.start();
  // The file is held back until the progress has been seen.
  await page.evaluate(() => {
    const read = Blob.prototype.arrayBuffer;
    Blob.prototype.arrayBuffer = function () {
      return new Promise((resolve) => (window.release = () => resolve(read.call(this))));
    };
  });
  await importFile(page, 'big.pj2', { formatVersion: 1, project: { name: 'Big', timeZone: 'UTC' }, tasks, todos });
  await expect(page.getByRole('progressbar', { name: 'Importing' })).toBeVisible();
  await page.evaluate(() => window.release());
  await expect(page.getByTestId(/^project-row-/)).toContainText(/2,100 tasks.*Synced/);
  await expect(page.getByRole('progressbar', { name: 'Importing' })).toHaveCount(0);

  const [{ id }] = (await account.get('/projects')).body.projects;
  const { body } = await account.get(`/projects/${id}`);
  expect(body.tasks.map(({ name }) => name)).toEqual(tasks.map(({ name }) => name));
  expect(body.tasks.map(({ parentId }) => parentId)).toEqual([...body.tasks.slice(1).map((task) => task.id), null]);
  expect(body.todos.map(({ text }) => text)).toEqual(todos.map(({ text }) => text));
});
