import { readFileSync } from 'node:fs';
import { File } from 'expo-file-system';
import { act } from 'react';
import { Linking } from 'react-native';
import {
  cacheFile,
  field,
  longPress,
  row,
  type,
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
  expect(toast()).toContain('Imported “a/b (imported)”');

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
  expect(textOf(/^project-row-/)).toContain('7 Mar – 4 Apr 2020 · 3 tasks');
  willPick('KITCHEN.TXT', `\ufeff${KITCHEN.replace('"parentId":null', '"parentId":"gone"')}`);
  await press('Import file');
  expect(textOf()).toMatch(/Imported “Kitchen refit”.*Removed 1 reference/);
});

test('pasted rows are previewed, corrected, added and undone', async () => {
  const { onServer: synced } = await openPlan([{ name: 'First' }], { view: 'tasks' });
  await type('Quick add', 'Spring\nTask\tStart\tCrew\tPredecessors\nDig\t4/5/2027\tAna\t\nPour\tsoon\tBen\t1');
  expect(textOf()).toContain('Table, 2 rows');
  await press('Add task');
  expect(textOf()).toMatch(
    /follow your region.*Row 4, Start: “soon” is not a date.*Row 1: Spring.*Dig.*4 May.*Notes: Crew: Ana.*Into the notes: Crew.*Finish/s,
  );
  await pressBack();
  expect((await synced()).tasks).toHaveLength(1);

  await press('Add task');
  await press('Month first');
  await press('Crew: Notes');
  await press('Resources');
  await press('Add 2 tasks');
  expect(toast()).toMatch(/2 tasks.*Finish/s);
  expect(field('Quick add').props.value).toBe('');
  const { task, resources } = await synced();
  expect(task('Dig')).toMatchObject({ start: '2027-04-05T09:00:00+02:00', notes: '' });
  expect(task('Pour')).toMatchObject({ parentId: task('Dig').id, notes: 'Start: soon' });
  expect(resources.map(({ name }) => name)).toEqual(['Ana', 'Ben']);

  await press('Undo');
  expect(await synced()).toMatchObject({ tasks: [{ name: 'First' }], resources: [] });
});

test('selected rows are copied as a table', async () => {
  await openPlan([{ name: 'Walls' }, { name: 'Roof' }], { view: 'tasks' });
  await longPress(row('Roof'));
  await press('Select more');
  await press('Copy as a table');
  expect(native.clipboard.setStringAsync.mock.lastCall[0]).toMatch(/^ID\tName\tStart.*\r\n1\tRoof\t[^\n]*$/);
  expect(toast()).toContain('Copied 1 task');
});

test.each([
  ['Save for Excel', 'xlsx', 'Import 2 tasks'],
  ['Save as CSV', 'csv', 'Import 2 tasks'],
  ['Save for MS Project', 'xml', undefined],
])('“%s” gives a file that imports again', async (item, extension, confirm) => {
  const { id, account } = await openPlan(
    [
      { id: 'door', name: 'Tür' },
      { name: 'Roof', parentId: 'door' },
    ],
    { name: 'Shed' },
  );
  await press('Menu');
  await press('Projects');
  await press('Actions for Shed');
  await press(item);
  willPick(`Shed.${extension}`, new File(native.sharing.shareAsync.mock.lastCall[0]).bytesSync());
  await press('Import file');
  if (confirm) await press(confirm);
  expect(toast()).toContain('Imported “Shed (imported)”');

  await onServer(account, id);
  const copyId = (await account.get('/projects')).body.projects.find((project) => project.id !== id).id;
  const { task } = await onServer(account, copyId);
  expect(task('Roof').parentId).toBe(task('Tür').id);
});

test('a file that another app opens is imported once the user agrees', async () => {
  const listen = jest.spyOn(Linking, 'addEventListener');
  await newAccount();
  await launch();
  const url = cacheFile('kitchen.pj2', KITCHEN).uri;
  await act(async () => listen.mock.calls.forEach(([, listener]) => listener({ url })));
  expect(textOf()).toContain('Import this file as a new project?');
  await press('Import');
  expect(toast()).toContain('Imported “Kitchen refit”');
});
