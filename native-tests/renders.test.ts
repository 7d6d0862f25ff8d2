// Counts stand in for a phone's speed, which no test here can time.
import { countRenders, countViews, openPlan, press, row, rowIds, scrollList, type } from './support';
import { frame, ROW_HEIGHT } from './support/layout';

const TASKS = Array.from({ length: 300 }, (_, n) => ({ name: `T${n}`, notes: n % 3 ? '' : 'Call first' }));

const scrollToRow = (index) => scrollList('task-list', index * ROW_HEIGHT, TASKS.length * ROW_HEIGHT);

/** Limits an action's renders, and the native views that the app has afterwards. Each leaves about a fifth to spare. */
async function expectAtMost({ renders, views }, action) {
  const counts = await countRenders(action);
  expect(counts.total).toBeLessThanOrEqual(renders);
  expect(countViews()).toBeLessThanOrEqual(views);
  return counts;
}

test('in a long plan, each main action renders and mounts only what it needs', async () => {
  await openPlan(TASKS);
  expect(await expectAtMost({ renders: 75, views: 520 }, () => press('Flag T1'))).toMatchObject({ TaskRow: 1 });
  await expectAtMost({ renders: 135, views: 530 }, () => press('Undo'));

  await expectAtMost({ renders: 660, views: 770 }, () => press(row('T1')));
  await expectAtMost({ renders: 165, views: 770 }, () => type('Name', 'Roof'));
  expect(await expectAtMost({ renders: 210, views: 530 }, () => press('Save'))).toMatchObject({ TaskRow: 1 });

  await expectAtMost({ renders: 420, views: 600 }, () => press('Select'));
  await expectAtMost({ renders: 350, views: 600 }, () => press('All'));
  await expectAtMost({ renders: 670, views: 840 }, () => press('Edit'));
  const typing = await expectAtMost({ renders: 220, views: 840 }, () => type('% complete', '50'));
  expect(Object.keys(typing).join()).not.toMatch(/TimingRows|AssignmentRows/);
  const applying = await expectAtMost({ renders: 745, views: 550 }, () => press('Apply'));
  expect(Object.keys(applying).join()).not.toMatch(/TabStrip|SettingsButton|Flag/);

  // By then the list has a spare row of each kind, so that a new one mounts nothing.
  for (let top = 1; top <= 12; top++) await scrollToRow(top);
  const views = countViews();
  for (const top of [13, 14, 15]) {
    expect(await expectAtMost({ renders: 60, views }, () => scrollToRow(top))).toMatchObject({ TaskRow: 1 });
  }
  // A slow scroll renders the list in steps of several rows, and once more as it rests.
  const creeping = Array.from({ length: 36 }, (_, n) => (15 + (n + 1) / 4) * ROW_HEIGHT);
  const crept = await countRenders(() => scrollList('task-list', creeping, TASKS.length * ROW_HEIGHT));
  expect(crept.TaskRow).toBeGreaterThanOrEqual(9);
  expect(crept.FlashList).toBeLessThan(crept.TaskRow);

  await expectAtMost({ renders: 760, views: 550 }, () => type('Search', 'T2'));
  await expectAtMost({ renders: 1000, views: 490 }, () => press('Gantt'));
  await expectAtMost({ renders: 880, views: 440 }, () => press('Calendar'));
  await expectAtMost({ renders: 270, views: 215 }, () => press('To Do'));
  await expectAtMost({ renders: 505, views: 315 }, () => press('Dashboard'));
  await expectAtMost({ renders: 1370, views: 540 }, () => press('Tasks'));
});

test('a slow scroll, down and back, finds a row drawn beyond each that comes into sight', async () => {
  await openPlan(TASKS.slice(0, 60));
  const down = Array.from({ length: 30 }, (_, n) => 500 + 22 * n);
  for (const [offsets, ahead] of [
    [down, frame().height + ROW_HEIGHT],
    [[...down].reverse(), -ROW_HEIGHT],
  ]) {
    for (const offset of offsets) {
      await scrollList('task-list', offset, 60 * ROW_HEIGHT, 40);
      expect(rowIds()).toContain(`T${Math.floor((offset + ahead) / ROW_HEIGHT)}`);
    }
  }
});
