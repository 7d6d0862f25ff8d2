import { randomUUID } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { planWith } from '../../core/testing/plans';
import { signUp } from '../../server/testing/client.mjs';
import { newDatabase, spawnServer } from '../../server/testing/processes.mjs';
import { signIn, upload } from './seed';
import { touchFor } from './touch';

export { expect };
export { days, hours } from '../../core/testing/plans';
export { pointOf, pressBack, standsStill } from './touch';

/** Every test starts on Monday 1 March 2027, at 08:00 in Berlin. The clock runs on from there. */
const TODAY = '2027-03-01T07:00:00Z';

function shiftClock(offset) {
  const Real = Date;
  globalThis.Date = class extends Real {
    constructor(...values) {
      super(...(values.length ? values : [Real.now() + offset]));
    }
    static now = () => Real.now() + offset;
  };
}

/** Any error in the page fails the test, as does a request to any other host. */
async function watch(page, today, faults) {
  page.on('pageerror', (error) => faults.push(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
      faults.push(message.text());
  });
  page.on('request', (request) => {
    if (/^https?:/.test(request.url()) && !request.url().startsWith('http://127.0.0.1:')) faults.push(request.url());
  });
  await page.context().addInitScript(shiftClock, Date.parse(today) - Date.now());
}

/** Tests share a tab. This is what Playwright itself leaves behind in it. */
async function forgetLastTest(page) {
  await page.context().setOffline(false);
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('Page.resetNavigationHistory');
  await cdp.send('Page.setFontSizes', { fontSizes: { standard: 16 } });
  await cdp.detach();
}

function gantryFor(page, account) {
  const gantry = {
    /** Opens the app, signed in to the test's account, on its Project List or at another address. */
    async start(path = '/') {
      await signIn(page, account);
      await page.goto(path);
    },
    /**
     * Opens a new project at a view, and gives its id. The tasks and the settings are those of `planWith`, where a
     * task's id is its name.
     */
    async open(tasks, { view = 'tasks', ...settings } = {}) {
      const plan = planWith(tasks, { id: randomUUID(), ...settings });
      await upload(account, plan);
      await gantry.start(`/p/${plan.project.id}/${view}`);
      await expect(
        page.getByRole('heading', { level: 1, name: plan.project.name }).or(page.getByRole('textbox')).first(),
      ).toBeVisible();
      return plan.project.id;
    },
    button: (name) => page.getByRole('button', { name, exact: true }),
    field: (name) => page.getByRole('textbox', { name, exact: true }),
    tap: (name, role = 'button') => page.getByRole(role, { name, exact: true }).tap(),
    goTo: (view) => gantry.tap(view, 'tab'),
    row: (id) => page.getByTestId(`task-row-${id}`),
    toast: () => page.getByTestId('toast').last(),
    /** The ids of the Task List's mounted rows, from the top. Recycled rows stand in any order in the page. */
    rowIds: () =>
      page.locator('[data-testid^="task-row-"]').evaluateAll((rows) =>
        rows
          .map((row) => [row.getBoundingClientRect().top, row.dataset.testid.slice('task-row-'.length)])
          .sort((a, b) => a[0] - b[0])
          .map(([, id]) => id),
      ),
    async edit(id) {
      await gantry.row(id).tap();
      await expect(page.getByRole('dialog', { name: 'Edit task' })).toBeVisible();
    },
    /** Saves a form, and waits until the edit is stored. */
    async save() {
      await gantry.tap('Save');
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await expect(gantry.toast()).toBeVisible();
    },
    /** Picks "Friday, 5 March 2027" for "Start" or "End", in the month that the picker opens at. */
    async pickDate(field, date) {
      await page.getByRole('button', { name: new RegExp(`^${field}: `) }).tap();
      await gantry.tap(date);
    },
    /** Chooses from a view's Display menu. */
    async display(name) {
      await gantry.tap('Display');
      const item = page.getByRole('menu').getByText(name, { exact: true });
      const staysOpen = await page.getByRole('menuitemcheckbox', { name, exact: true }).count();
      await item.tap();
      if (staysOpen) await page.keyboard.press('Escape');
    },
  };
  return gantry;
}

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const database = await newDatabase('SQLite');
      const server = await spawnServer({ ...database.env });
      await provide(server);
      await server.stop();
      await database.drop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.address),
  today: [TODAY, { option: true }],

  /** A new account for each test, with a client for the API. */
  account: async ({ server }, provide) => provide({ ...(await signUp(server.address)), address: server.address }),

  /** The test's line to Chromium's own protocol. What is set through it ends with the test. */
  cdp: async ({ page }, provide) => {
    const cdp = await page.context().newCDPSession(page);
    await provide(cdp);
    await cdp.detach();
  },
  page: async ({ page, today }, provide) => {
    const faults = [];
    await forgetLastTest(page);
    await watch(page, today, faults);
    await provide(page);
    expect([...new Set(faults)]).toEqual([]);
  },
  gantry: ({ page, account }, provide) => provide(gantryFor(page, account)),
  /** A second browser with storage of its own, as `{page, gantry}` for the same account. */
  otherDevice: async ({ browser, today, account }, provide) => {
    const faults = [];
    const page = await browser.newPage();
    await watch(page, today, faults);
    await provide({ page, gantry: gantryFor(page, account) });
    await page.close();
    expect(faults).toEqual([]);
  },
  touch: async ({ page, cdp }, provide) => provide(await touchFor(page, cdp)),
});
