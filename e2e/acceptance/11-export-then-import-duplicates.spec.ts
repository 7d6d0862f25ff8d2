import { days, expect, test } from '../support';
import { importFile } from '../support/documents';

/** A project as the server gives it, with each id replaced by its record's name. */
function byNames({ project, ...lists }) {
  const records = [project, ...lists.phases, ...lists.resources, ...lists.tasks, ...lists.todos];
  project.name = project.name.replace(' (imported)', '');
  const names = new Map(records.map(({ id, name, text }) => [id, name ?? text]));
  const plain = (key, value) => (key === 'updatedAt' || key === 'version' ? undefined : (names.get(value) ?? value));
  return { ids: [...names.keys()], records: JSON.parse(JSON.stringify(records, plain)) };
}

test('exporting and importing gives a duplicate with new ids and identical tasks and links @both', async ({
  page,
  gantry,
  account,
}) => {
  const tasks = [
    { name: 'Walls', duration: days(3), percent: 40, phaseId: 'Shell', resourceIds: ['Ana'], notes: 'Brick\nby brick' },
    {
      name: 'Roof',
      parentId: 'Walls',
      flagged: true,
      colour: '#e54666',
      todos: [{ text: 'Beams', done: true }, 'Tiles'],
    },
    { id: 'units', name: '安装橱柜', parentId: 'Roof', milestone: true },
  ];
  const id = await gantry.open(tasks, { name: 'a/b: c', phases: ['Shell'], resources: ['Ana'], workEnd: '16:30' });
  await page.goto('/');
  await gantry.tap('Actions for a/b: c');
  const downloading = page.waitForEvent('download');
  await gantry.tap('Export', 'menuitem');
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('a-b- c.pj2');

  await importFile(page, await download.path());
  await expect(gantry.toast()).toContainText('Imported “a/b: c (imported)”');
  await expect(page.getByTestId(/^project-row-/)).toHaveCount(2);
  await gantry.tap('Open');
  await expect(page).toHaveURL(/\/p\//);
  const copyId = /\/p\/([^/]+)/.exec(page.url())[1];

  await expect.poll(async () => (await account.get(`/projects/${copyId}`)).status).toBe(200);
  const original = byNames((await account.get(`/projects/${id}`)).body);
  const copy = byNames((await account.get(`/projects/${copyId}`)).body);
  expect(copy.records).toEqual(original.records);
  expect(copy.records).toContainEqual(expect.objectContaining({ name: 'Roof', parentId: 'Walls', percent: 50 }));
  expect(copy.ids.filter((one) => original.ids.includes(one))).toEqual([]);
});
