// Counts stand in for a phone's speed, which no test here can time.
import { countRenders, countViews, openPlan, press, row, scrollList, type } from './support';
import { ROW_HEIGHT } from './support/layout';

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
  expect(await expectAtMost({ renders: 95, views: 660 }, () => press('Flag T1'))).toMatchObject({ TaskRow: 1 });
  await expectAtMost({ renders: 155, views: 670 }, () => press('Undo'));

  await expectAtMost({ renders: 800, views: 970 }, () => press(row('T1')));
  await expectAtMost({ renders: 360, views: 970 }, () => type('Name', 'Roof'));
  expect(await expectAtMost({ renders: 220, views: 670 }, () => press('Save'))).toMatchObject({ TaskRow: 1 });

  await expectAtMost({ renders: 560, views: 790 }, () => press('Select'));
  await expectAtMost({ renders: 440, views: 790 }, () => press('All'));
  await expectAtMost({ renders: 760, views: 1070 }, () => press('Edit'));
  const typing = await expectAtMost({ renders: 345, views: 1070 }, () => type('% complete', '50'));
  expect(Object.keys(typing).join()).not.toMatch(/TimingRows|AssignmentRows/);
  const applying = await expectAtMost({ renders: 770, views: 690 }, () => press('Apply'));
  expect(Object.keys(applying).join()).not.toMatch(/TabStrip|SettingsButton|Flag/);

  // By then the list has a spare row of each kind, so that a new one mounts nothing.
  for (let top = 1; top <= 12; top++) await scrollToRow(top);
  const views = countViews();
  for (const top of [13, 14, 15]) {
    expect(await expectAtMost({ renders: 60, views }, () => scrollToRow(top))).toMatchObject({ TaskRow: 1 });
  }

  await expectAtMost({ renders: 770, views: 700 }, () => type('Search', 'T2'));
  await expectAtMost({ renders: 1200, views: 560 }, () => press('Gantt'));
  await expectAtMost({ renders: 1070, views: 510 }, () => press('Calendar'));
  await expectAtMost({ renders: 430, views: 280 }, () => press('To Do'));
  await expectAtMost({ renders: 720, views: 400 }, () => press('Dashboard'));
  await expectAtMost({ renders: 1780, views: 700 }, () => press('Tasks'));
});
