import { days, expect, test } from './support';

const TRADES = ['Mason', 'Joiner', 'Roofer', 'Plumber', 'Electrician', 'Plasterer', 'Tiler', 'Painter'];
const PHASES = ['Groundwork', 'Shell', 'Services', 'Finishes'];
const numbers = Array.from({ length: 25 }, (_, n) => n);
const chain = numbers.map((n) => ({
  name: `T${n + 1}`,
  resourceIds: [TRADES[n % 8]],
  ...(n > 0 && { parentId: `T${n}`, follows: 'end', gap: days(0) }),
}));

/** How often a finger comes down during a job. */
async function tapsOf(page, job) {
  await page.evaluate(() => {
    if (globalThis.taps === undefined) addEventListener('touchstart', () => globalThis.taps++, { capture: true });
    globalThis.taps = 0;
  });
  await job();
  return page.evaluate(() => globalThis.taps);
}

test('building a plan: trades and phases take no taps, a chain four, an insert two, a new start five, a copy four', async ({
  page,
  gantry,
  account,
}) => {
  const id = await gantry.open([]);
  const stored = async (projectId = id) => (await account.get(`/projects/${projectId}`)).body;

  const typing = await tapsOf(page, async () => {
    await expect(gantry.field('Quick add')).toBeFocused();
    for (const n of numbers) {
      await page.keyboard.insertText(`T${n + 1} @${TRADES[n % 8]} #${PHASES[Math.floor(n / 7)]}`);
      await page.keyboard.press('Enter');
    }
  });
  expect(typing).toBe(0);

  const chaining = await tapsOf(page, async () => {
    for (const name of ['Select', 'All', 'Link in order']) await gantry.tap(name);
    await expect(page.getByTestId('batch-preview')).toHaveText('24 new links');
    await gantry.tap('Link');
    await expect(gantry.toast()).toContainText('Linked 25 tasks in order');
  });
  expect(chaining).toBe(4);

  const inserting = await tapsOf(page, async () => {
    await gantry.tap('Update T20: Not started, 0%');
    await gantry.tap('Add after', 'menuitem');
    await expect(gantry.field('After “T20”')).toBeFocused();
    await page.keyboard.type('Inspection, 2d\n');
    await expect(gantry.toast()).toContainText('5 tasks followed · Finish 2 → 6 Apr');
  });
  expect(inserting).toBe(2);

  const moving = await tapsOf(page, async () => {
    for (const name of ['Select', 'All', 'Start on…', /Monday,? 15 March/]) await gantry.tap(name);
    await expect(page.getByTestId('batch-preview')).toHaveText('26 tasks change · Finish 6 → 20 Apr');
    await expect(gantry.button(/first starts on: Mon/)).toBeInViewport({ ratio: 1 });
    await gantry.tap('Apply');
  });
  expect(moving).toBe(5);
  await expect.poll(async () => (await stored()).tasks[0]?.start).toBe('2027-03-15T09:00:00+01:00');
  const { tasks, phases, resources } = await stored();
  expect([phases.map(({ name }) => name), resources.length]).toEqual([PHASES, 8]);
  expect(tasks.slice(1).map(({ parentId }) => parentId)).toEqual(tasks.slice(0, -1).map((task) => task.id));
  expect(tasks[24]).toMatchObject({ name: 'T24', phaseId: phases[3].id });

  await page.goto('/');
  const copying = await tapsOf(page, async () => {
    await gantry.tap('Actions for Test');
    await gantry.tap('Duplicate', 'menuitem');
    await gantry.tap(/Monday,? 29 March/);
    await expect(page.getByRole('dialog')).toContainText('29 Mar – 4 May · 26 tasks');
    await gantry.tap('Duplicate');
    await expect(page.getByRole('heading', { name: 'Test (copy)', level: 1 })).toBeVisible();
  });
  expect(copying).toBe(4);
  await expect(page.getByRole('button', { name: /^T1\D/ }).first()).toContainText('29 Mar');
});

test('in the meeting: what slipped takes one tap, and the next two weeks two', async ({ page, gantry }) => {
  await gantry.open(chain, { view: '', resources: TRADES });
  await gantry.tap('Agree this plan');
  await gantry.tap(/^T2\b/);
  await gantry.field('Duration').fill('7');
  await gantry.save();
  await expect(page.getByTestId('agreed-finish')).toHaveText('Finish 12 AprAgreed 2 Apr, 6 working days late');

  const slipped = await tapsOf(page, async () => {
    await gantry.tap('24 tasks slipped since 1 Mar');
    await expect(gantry.row('T2')).toContainText('+6d');
    await expect(gantry.row('T1')).toHaveCount(0);
  });
  expect(slipped).toBe(1);

  const ahead = await tapsOf(page, async () => {
    await gantry.goTo('Dashboard');
    await gantry.tap('Next two weeks: 4');
    await expect.poll(gantry.rowIds).toEqual(['T1', 'T2', 'T3', 'T4']);
  });
  expect(ahead).toBe(2);
});
