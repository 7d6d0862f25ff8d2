import AxeBuilder from '@axe-core/playwright';
import { accountMessages } from '../i18n/messages/account';
import { batchMessages } from '../i18n/messages/batch';
import { dashboardMessages } from '../i18n/messages/dashboard';
import { exampleMessages } from '../i18n/messages/example';
import { fieldMessages } from '../i18n/messages/fields';
import { projectMessages } from '../i18n/messages/projects';
import { shellMessages } from '../i18n/messages/shell';
import { viewMessages } from '../i18n/messages/views';
import { expect, test } from './support';

/** Goes through every screen and the main sheets of the example project, and calls `look` at each. */
async function tour({ page, gantry }, locale, look) {
  const [shell, views, batch] = [shellMessages[locale], viewMessages[locale], batchMessages[locale]];
  const dialog = page.getByRole('dialog');
  const atSheet = async (name) => {
    await expect(dialog.last()).toBeInViewport({ ratio: 1 });
    await look(name);
    await page.keyboard.press('Escape');
  };
  await page.goto('/');
  await expect(page.getByRole('textbox').first()).toBeVisible();
  await look('sign-in');
  await gantry.start();
  await expect(gantry.button(projectMessages[locale].example)).toBeVisible();
  await look('no projects');
  await gantry.tap(projectMessages[locale].example);
  await gantry.tap(dashboardMessages[locale].agree);
  for (const tab of ['dashboard', 'gantt', 'calendar', 'todo', 'reports', 'tasks']) {
    await gantry.goTo(shell.tabs[tab]);
    await expect(page.getByRole('tab', { name: shell.tabs[tab], selected: true })).toBeVisible();
    await look(tab);
  }
  const row = page.locator('[data-testid^="task-row-"]').first();
  await row.tap();
  await look('editor');
  await page.getByRole('button', { name: new RegExp(`^${fieldMessages[locale].start}: `) }).tap();
  await atSheet('date picker');
  await page.keyboard.press('Escape');
  await page.locator('[data-testid^="task-row-"]').nth(3).getByRole('button').last().tap();
  await atSheet('progress');
  await gantry.tap(views.display);
  await gantry.tap(views.groupByPhase, 'menuitemcheckbox');
  await page.keyboard.press('Escape');
  await gantry.tap(views.filter);
  await atSheet('filter');
  await gantry.tap(batch.select);
  await row.tap();
  await look('selection');
  await gantry.tap(batch.edit);
  await atSheet('batch');
  await gantry.tap(batch.allShort);
  await gantry.tap(batch.linkInOrder);
  await atSheet('link in order');
  await page.keyboard.press('Escape');
  await gantry.tap(shell.settings);
  await expect(page.getByRole('heading', { level: 1, name: shell.settings })).toBeVisible();
  await look('settings');
  await page.goto('/');
  await expect(page.locator('[data-testid^="project-row-"]')).toBeVisible();
  await look('projects');
  const account = accountMessages[locale];
  if (await gantry.button(shell.menu).isVisible()) await gantry.tap(shell.menu);
  await gantry.tap(account.account);
  await gantry.tap(`${account.password}: ${account.change}`);
  await atSheet('password');
  await expect(dialog).toHaveAccessibleName(account.account);
  await atSheet('account');
}

async function seriousFindings(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

/** The app's own words that are cut off, broken inside a word, or outside the window. The user's may be shortened. */
function clippedTexts(userWords) {
  const clipped = [];
  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const [text, element] = [node.data.trim(), node.parentElement];
    if (
      !text ||
      element.closest('[aria-hidden="true"], svg, textarea, [data-testid^="gantt"]') ||
      userWords.some((words) => text.includes(words))
    )
      continue;
    const { left, right } = element.getBoundingClientRect();
    const cut = element.scrollWidth > element.clientWidth + 1 && element.clientWidth > 0;
    const outside = (left < -1 && right > 0) || (right > innerWidth + 1 && left < innerWidth);
    const broken = [...node.data.matchAll(/\p{L}+/gu)].some(({ index, 0: word }) => {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return range.getClientRects().length > 1;
    });
    if (cut || outside || broken) clipped.push(text);
  }
  return clipped;
}

function clipped(page, language) {
  const { name, tasks, notes, resources } = exampleMessages[language];
  return page.evaluate(clippedTexts, ['@example.com', name, ...[tasks, notes, resources].flatMap(Object.values)]);
}

for (const [title, checks, { locale = 'en-US', colorScheme = 'light', textSize = 100 }] of [
  ['has a serious axe-core finding or clipped text', [seriousFindings, clipped], {}],
  ['has a serious axe-core finding in the dark @tablet @wide', [seriousFindings], { colorScheme: 'dark' }],
  ['clips text at 200% text size', [clipped], { textSize: 200 }],
  ['clips text at 200% text size @tablet @wide', [clipped], { textSize: 200 }],
  // German has the longest words.
  ['clips text in de-DE', [clipped], { locale: 'de-DE' }],
  ...['fr-FR', 'es-ES'].map((locale) => [`clips text in ${locale} @wide`, [clipped], { locale }]),
]) {
  test.describe(() => {
    test.use({ locale, colorScheme });
    test(`no screen ${title}`, async ({ page, gantry, cdp }) => {
      test.slow();
      await cdp.send('Page.setFontSizes', { fontSizes: { standard: (16 * textSize) / 100 } });
      const language = locale.slice(0, 2);
      const faults = [];
      await tour({ page, gantry }, language, async (screen) => {
        for (const check of checks) faults.push(...(await check(page, language)).map((fault) => `${screen}: ${fault}`));
      });
      expect(faults).toEqual([]);
    });
  });
}

test.describe(() => {
  test.use({ locale: 'es-ES' });
  test('at 200% text size, a wide action breaks no word of the top bar’s title @wide', async ({
    page,
    gantry,
    cdp,
  }) => {
    await cdp.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await gantry.start();
    await expect(gantry.button(projectMessages.es.new)).toBeVisible();
    expect(await clipped(page, 'es')).toEqual([]);
  });
});

test('a task is added, edited and flagged by keyboard alone @tablet', async ({ page, gantry }) => {
  await gantry.open([{ name: 'Walls' }]);
  const tabTo = async (target) => {
    for (
      let stops = 0;
      stops < 60 && !(await target.evaluate((element) => element === document.activeElement));
      stops++
    ) {
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
  };
  await page.keyboard.press('n');
  await page.keyboard.type('Roof\n');
  const roof = page.getByRole('button', { name: /^Roof/ });
  await tabTo(roof);
  await page.keyboard.press('Enter');
  await tabTo(gantry.field('Duration'));
  await page.keyboard.type('3');
  await tabTo(page.getByRole('radio', { name: 'On hold' }));
  await page.keyboard.press('Space');
  await page.keyboard.press('Control+Enter');
  await expect(roof).toContainText('3 days');
  await expect(gantry.button('Update Roof: On hold, 0%')).toBeVisible();
  await expect(roof).toBeFocused();
  const flag = page.getByRole('checkbox', { name: 'Flag Roof' });
  await tabTo(flag);
  await page.keyboard.press('Space');
  await expect(flag).toBeChecked();
  await page.keyboard.press('Enter');
  await expect(flag).not.toBeChecked();
});
