import { expect, test } from '../support';
import { pdfPages, preview, printed } from '../support/documents';

// A browser cannot attach files. That a phone's E-mail attaches this PDF is tested in native-tests/reports.test.ts.
test('the To Do List’s preview and PDF list the tasks with their items @both', async ({ page, gantry, browser }) => {
  const tasks = [
    { name: 'Roof', todos: [{ text: 'Beams', done: true }, 'Tiles'] },
    { id: 'door', name: 'Tür <b> & Öl', todos: ['Hinges'] },
  ];
  await gantry.open(tasks, { name: 'House' });
  await gantry.goTo('Reports');
  const frame = await preview(page, 'To Do List');
  const inOrder = /House.*Roof.*Beams.*Tiles.*Tür <b> & Öl.*Hinges/s;
  await expect(frame.locator('body')).toContainText(inOrder);
  await expect(frame.locator('.item:has(.ticked)')).toHaveText(['Beams']);
  await expect(page.getByText('A browser cannot attach files to e-mail')).toBeVisible();

  const { title, html } = await printed(page, 'Save as PDF');
  expect(title).toBe('House - To Do List');
  expect(html).toBe(await page.getByTitle('Preview').getAttribute('srcdoc'));
  const pages = await pdfPages(browser, html);
  expect(pages.map(({ size }) => size)).toEqual([[595, 842]]);
  expect(pages[0].text).toContain('1 Mar 2027');
  expect(pages[0].text).toContain('Europe/Berlin');
  for (const text of ['House', 'Roof', 'Beams', 'Tiles', 'Tür <b> & Öl', 'Hinges'])
    expect(pages[0].text).toContain(text);
});
