import { expect } from '@playwright/test';
import { getDocumentProxy } from 'unpdf';

/** Picks a file for "Import file": a path, or a name and what the file holds. */
export async function importFile(page, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import file' }).first().tap();
  const text = typeof content === 'object' ? JSON.stringify(content) : content;
  await (await chooser).setFiles(text === undefined ? name : { name, mimeType: '', buffer: Buffer.from(text) });
}

/** Opens a template's preview, and gives its frame. */
export async function preview(page, template) {
  await page.getByRole('radio', { name: template, exact: true }).tap();
  await page.getByRole('button', { name: 'Preview' }).tap();
  const frame = page.getByTitle('Preview').contentFrame();
  await expect(frame.getByRole('heading')).toBeVisible();
  return frame;
}

/** Taps a button that opens the print dialog, and gives the title and the HTML that the dialog is handed. */
export async function printed(page, button) {
  await page.evaluate(() => {
    window.printJob = new Promise((resolve) => {
      const catchPrint = ({ target }) => {
        target.contentWindow.print = () => resolve({ title: document.title, html: target.srcdoc });
      };
      document.addEventListener('load', catchPrint, { capture: true, once: true });
    });
  });
  await page.getByRole('button', { name: button, exact: true }).tap();
  return page.evaluate(() => window.printJob);
}

/** Has Chromium make a PDF, and gives each page's size in points and its text, in the order it is drawn. */
export async function pdfPages(browser, html) {
  const page = await browser.newPage({ isMobile: false });
  await page.setContent(html);
  const pdf = await getDocumentProxy(new Uint8Array(await page.pdf({ preferCSSPageSize: true })), { verbosity: 0 });
  await page.close();
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const sheet = await pdf.getPage(number);
    const { items } = await sheet.getTextContent();
    const text = items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join('');
    // Ligatures come back as one character.
    pages.push({ size: sheet.view.slice(2).map(Math.round), text: text.normalize('NFKC').replace(/\s+/g, ' ') });
  }
  return pages;
}
