import AxeBuilder from '@axe-core/playwright';
import { buildingTasks } from '../core/testing/building-plan';
import { days, expect, pointOf, test } from './support';
import { pdfPages, preview, printed } from './support/documents';

const squeezed = (text) => text.replace(/\s/g, '');

async function previewWithNotes(page, template) {
  await page.getByRole('radio', { name: template, exact: true }).tap();
  const notes = page.getByRole('checkbox', { name: 'Notes' });
  if (!(await notes.isChecked())) await notes.tap();
  return preview(page, template);
}

test('each template’s PDF holds all of 150 tasks, each whole on one page, under a repeated head @tablet', async ({
  page,
  gantry,
  browser,
}) => {
  const tasks = buildingTasks(150).map((task, n) => ({ ...task, notes: `${task.notes}\nEnd of ${n}.` }));
  await gantry.open(tasks, { view: 'reports' });
  for (const [template, size, head] of [
    ['Gantt', [842, 595], 'Feb 2027'],
    ['Tasks & Notes', [595, 842], 'Duration'],
    ['To Do List', [595, 842], 'Start – End'],
  ]) {
    await previewWithNotes(page, template);
    const pages = await pdfPages(browser, (await printed(page, 'Print')).html);
    expect(pages.length).toBeGreaterThan(3);
    for (const one of pages) expect(one).toEqual({ size, text: expect.stringContaining(head) });
    const pagesWith = (text) => pages.flatMap((one, n) => (squeezed(one.text).includes(squeezed(text)) ? [n] : []));
    for (const [n, { name }] of tasks.entries()) {
      expect(pagesWith(name), name).toHaveLength(1);
      expect(pagesWith(`End of ${n}.`), name).toEqual(pagesWith(name));
    }
    await gantry.tap('Close');
  }
});

test('the Gantt fills its pages after long notes, and the pages that it deals out for WebKit fit @wide', async ({
  page,
  gantry,
  browser,
}) => {
  const notes = 'The drawings were revised after the last site meeting. '.repeat(180);
  const tasks = Array.from({ length: 150 }, (_, n) => ({ name: `Job${n}`, notes: n < 2 ? notes : '' }));
  await gantry.open(tasks, { view: 'reports' });
  await previewWithNotes(page, 'Gantt');
  const html = await page.getByTitle('Preview').getAttribute('srcdoc');
  const jobsIn = (text) => text.match(/Job\d+/g)?.length ?? 0;
  const afterNotes = async (document) =>
    (await pdfPages(browser, document)).flatMap(({ text }) => (text.includes('drawings') ? [] : jobsIn(text)));
  expect(new Set((await afterNotes(html)).slice(0, -1))).toEqual(new Set([33]));

  const dealt = html.split('<table').filter((table) => table.includes('Job') && !table.includes('drawings'));
  const unjoined = await afterNotes(html.replace('@media print', '@media not all'));
  expect(unjoined.slice(-dealt.length)).toEqual(dealt.map(jobsIn));
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('names appear as typed, and notes longer than a Letter page lose no line @wide', async ({
    page,
    gantry,
    browser,
  }) => {
    const names = ['安装橱柜', 'تركيب الحوض', 'Tür <b> & Öl', 'W'.repeat(200)];
    const lines = Array.from({ length: 150 }, (_, n) => `Line ${n}.`);
    await gantry.open([...names.map((name, n) => ({ id: `t${n}`, name })), { name: 'Long', notes: lines.join('\n') }], {
      view: 'reports',
    });
    for (const template of ['Gantt', 'Tasks & Notes', 'To Do List']) {
      const frame = await previewWithNotes(page, template);
      await expect(frame.locator('.entry .name')).toHaveText([...names, 'Long']);
      expect(await frame.locator('html').evaluate((root) => root.scrollWidth - root.clientWidth)).toBe(0);
      const pages = await pdfPages(browser, await page.getByTitle('Preview').getAttribute('srcdoc'));
      expect(pages[0].text, 'long notes start on the page that has room').toContain('Line 0.');
      expect(pages[0].size.sort()).toEqual([612, 792]);
      expect(pages.flatMap(({ text }) => text.match(/Line \d+\./g) ?? [])).toEqual(lines);
      await gantry.tap('Close');
    }
  });
});

test('the choices narrow a report down to nothing, and outlast a reload', async ({ page, gantry }) => {
  const tasks = [
    { name: 'Dig', start: '2027-03-01 09:00', percent: 100 },
    { name: 'Pour', start: '2027-03-03 09:00' },
    { name: 'Build', start: '2027-03-04 09:00' },
  ];
  await gantry.open(tasks, { view: 'reports' });
  await gantry.tap('Date range', 'checkbox');
  await gantry.pickDate('To', 'Wednesday, 3 March 2027');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);
  await expect((await preview(page, 'Tasks & Notes')).locator('.entry .name')).toHaveText(['Dig', 'Pour']);

  await page.reload();
  await gantry.tap('Completed tasks', 'checkbox');
  await expect(page.getByText('1 task', { exact: true })).toBeVisible();
  await gantry.pickDate('To', 'Tuesday, 2 March 2027');
  await gantry.tap('Preview');
  await expect(page.getByRole('heading', { name: 'Nothing to report' })).toBeVisible();
  await expect(gantry.button('Print')).toHaveCount(0);
});

test('one trade is sent its dates in six taps, and a finger scrolls the preview both ways', async ({
  page,
  gantry,
  touch,
}) => {
  const tasks = [
    { name: 'Dig', percent: 100, duration: days(60), resourceIds: ['Diggers'] },
    ...Array.from({ length: 60 }, (_, n) => ({ name: `Tile${n}`, phaseId: 'Shell', resourceIds: ['Roofers'] })),
  ];
  await gantry.open(tasks, { phases: ['Shell'], resources: ['Diggers', 'Roofers'] });
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('touchstart', () => window.taps++, true);
  });
  await gantry.goTo('Reports');
  await gantry.tap('Current filter', 'checkbox');
  await page.getByRole('dialog').getByText('Roofers').tap();
  await gantry.tap('Show 60 tasks');
  await gantry.tap('Preview');
  const heading = page.getByTitle('Preview').contentFrame().getByRole('heading');
  await expect(heading).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const { html } = await printed(page, 'Save as PDF');
  expect(await page.evaluate(() => window.taps)).toBe(6);
  expect(html).toMatch(/Project 50% complete.*Filter: Roofers.*Tile.*Shell · Roofers/s);
  expect(html).not.toContain('Dig');

  await gantry.tap('Actual size');
  const before = await heading.boundingBox();
  const from = await pointOf(page.getByRole('dialog'));
  await touch.drag(from, { ...from, x: from.x - 150 });
  await expect.poll(async () => (await heading.boundingBox()).x).toBeLessThan(before.x - 100);
  await touch.drag(from, { ...from, y: from.y - 150 });
  await expect.poll(async () => (await heading.boundingBox()).y).toBeLessThan(before.y - 100);
});
