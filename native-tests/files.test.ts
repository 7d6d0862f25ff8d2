import { readFileSync } from 'node:fs';
import {
  isAndroid,
  launch,
  native,
  nativeError,
  newAccount,
  onServer,
  openPlan,
  press,
  pressBack,
  readFile,
  textOf,
  toast,
  willPick,
} from './support';

const KITCHEN = readFileSync('examples/kitchen.pj2', 'utf8');
const UNREADABLE = "This file can't be read";

test('an export reaches the share sheet, and the picker imports it as a copy', async () => {
  const { id, account } = await openPlan([{ name: 'Walls' }, { name: 'Roof', parentId: 'Walls' }], { name: 'a/b' });
  await press('Menu');
  await press('Projects');
  const exportProject = async () => {
    await press('Actions for a/b');
    await press('Export');
  };
  native.sharing.shareAsync.mockRejectedValueOnce(
    nativeError(isAndroid ? 'ERR_SHARING_FAILED' : 'ERR_FILE_PERMISSION'),
  );
  await exportProject();
  expect(textOf()).toContain('The project could not be exported');
  await press('Close');

  await exportProject();
  const [uri, { mimeType }] = native.sharing.shareAsync.mock.lastCall;
  expect([uri, mimeType]).toEqual([expect.stringMatching(/\/a-b\.pj2$/), 'application/octet-stream']);
  willPick('a-b.pj2', readFile(uri));
  await press('Import file');
  expect(native.picker.getDocumentAsync.mock.lastCall[0].type).toEqual(['*/*']);
  expect(toast()).toContain('Imported “a/b”');

  await onServer(account, id);
  const copyId = (await account.get('/projects')).body.projects.find((project) => project.id !== id).id;
  const { task } = await onServer(account, copyId);
  expect(task('Walls').id).not.toBe('Walls');
  expect(task('Roof').parentId).toBe(task('Walls').id);
});

test('a cancelled picker is silent, and a file that cannot be read says why and creates nothing', async () => {
  await newAccount();
  await launch();
  await press('Import file');
  expect(textOf()).not.toContain(UNREADABLE);

  for (const [content, cause] of [
    [KITCHEN.slice(0, 900), 'It ends too early'],
    ['', 'It is empty'],
    ['{"formatVersion": 99}', 'newer version of Gantry'],
    ['[{"name": "A", "start": "03/04/2020"}]', 'Task 1, start: "03/04/2020"'],
  ]) {
    willPick('plan.pj2', content);
    await press('Import file');
    expect(textOf()).toContain(UNREADABLE);
    expect(textOf()).toContain(cause);
    await pressBack();
  }

  native.picker.getDocumentAsync.mockRejectedValueOnce(
    nativeError(isAndroid ? 'ERR_FAILED_TO_READ_DOCUMENT' : 'ERR_INVALID_FILE'),
  );
  await press('Import file');
  expect(textOf()).toContain(UNREADABLE);
  await press('Close');
  expect(textOf()).toContain('No projects yet');
});

test('a legacy file imports, and a repaired one says what was mended', async () => {
  await newAccount();
  await launch();
  willPick('garden.json', readFileSync('examples/garden-legacy.json', 'utf8'));
  await press('Import file');
  expect(textOf(/^project-row-/)).toContain('7 Mar 2020 – 4 Apr 2020 · 3 tasks');
  willPick('KITCHEN.TXT', `\ufeff${KITCHEN.replace('"parentId":null', '"parentId":"gone"')}`);
  await press('Import file');
  expect(textOf()).toMatch(/Imported “Kitchen refit”.*Removed 1 reference/);
});
