import { act } from '@testing-library/react-native';
import { isAndroid, native, nativeError, openPlan, press, readFile, screen, textOf, toast, wait } from './support';

const TASKS = [{ name: 'Roof', todos: [{ text: 'Beams', done: true }, 'Tiles'] }];
const PDF = /\/a-b - To Do List\.pdf$/;

const previews = () => screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && props.source?.html);
const previewed = () => previews().map(({ props }) => props.source.html);

async function preview(template = 'To Do List') {
  await openPlan(TASKS, { name: 'a/b', view: 'reports' });
  await press(template);
  await press('Preview');
}

test('E-mail attaches the PDF under the report’s name, each time, and does not claim that it was sent', async () => {
  await preview();
  await press('E-mail');
  await press('E-mail');
  expect(native.mail.composeAsync).toHaveBeenCalledTimes(2);
  const [{ subject, attachments }] = native.mail.composeAsync.mock.lastCall;
  expect(subject).toBe('a/b – To Do List');
  expect(attachments.map(decodeURI)).toEqual([expect.stringMatching(PDF)]);
  expect(readFile(attachments[0])).toMatch(/Roof.*Beams.*Tiles/s);
  expect(native.print.printToFileAsync.mock.lastCall[0]).toMatchObject({
    width: 595,
    height: 842,
    margins: { left: 34 },
  });
  expect(native.sharing.shareAsync).not.toHaveBeenCalled();
  expect(toast()).toBeUndefined();
});

test('without a mail account, or if the phone cannot tell, the share sheet gets the PDF', async () => {
  await preview();
  native.mail.isAvailableAsync.mockResolvedValueOnce(false).mockRejectedValueOnce(nativeError('ERR_RESOLVE_ACTIVITY'));
  await press('E-mail');
  await press('E-mail');
  expect(native.sharing.shareAsync).toHaveBeenCalledTimes(2);
  const [uri, options] = native.sharing.shareAsync.mock.lastCall;
  expect(decodeURI(uri)).toMatch(PDF);
  expect(options).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  expect(native.mail.composeAsync).not.toHaveBeenCalled();
});

test('Print hands over the PDF, is silent on a cancel, and blames the printer only when the job fails', async () => {
  await preview('Gantt');
  await press('Print');
  const [{ uri, orientation }] = native.print.print.mock.lastCall;
  expect([readFile(uri), orientation]).toEqual([expect.stringContaining('Roof'), 'landscape']);
  expect(textOf()).not.toContain('No printer');

  native.print.print.mockRejectedValueOnce(nativeError(isAndroid ? 'ERR_UNEXPECTED_PRINT' : 'ERR_PRINTING_JOB_FAILED'));
  await press('Print');
  expect(textOf()).toContain('No printer available');

  // Only iOS rejects when the user cancels.
  if (!isAndroid) native.print.print.mockRejectedValueOnce(nativeError('ERR_PRINT_INCOMPLETE'));
  await press('Print');
  expect(textOf()).not.toContain('No printer');

  native.print.printToFileAsync.mockRejectedValueOnce(
    nativeError(isAndroid ? 'ERR_PDF_WRITE' : 'ERR_PDF_NOT_RENDERED'),
  );
  await press('Print');
  expect(textOf()).toContain('The PDF could not be made');
  expect(textOf()).not.toContain('No printer');
});

test('each template keeps its own choices', async () => {
  await openPlan(TASKS, { view: 'reports' });
  for (const name of ['To-dos', 'To-dos', 'Notes', 'To Do List', 'Preview']) await press(name);
  expect(previewed()).toEqual([expect.stringContaining('Beams')]);
  await press('Close');
  const notesTicked = () => screen.getByRole('checkbox', { name: 'Notes' }).props.accessibilityState.checked;
  expect(notesTicked()).toBe(false);
  await press(screen.getByRole('radio', { name: 'Gantt' }));
  expect(notesTicked()).toBe(true);
});

test('a long report shows its opening first, and one past the limit is refused', async () => {
  const notes = 'Line\n'.repeat(1000);
  await openPlan(
    Array.from({ length: 30 }, (_, n) => ({ id: `t${n}`, name: `Job ${n}`, notes, percent: n < 27 ? 100 : 0 })),
    { view: 'reports' },
  );
  await press('Tasks & Notes');
  await press('Preview');
  expect(textOf()).toContain('It would have about 602 pages, and the limit is 500');
  expect(previewed()).toEqual([]);

  for (const name of ['Close', 'Completed tasks', 'Preview']) await press(name);
  const jobs = () => previewed().map((html) => html.match(/Job \d+/g).length);
  async function load() {
    act(() => previews()[0].props.onLoadEnd());
    await wait();
  }
  expect(jobs()).toEqual([1]);
  await load();
  expect(jobs()).toEqual([3, 1]);
  await load();
  expect(jobs()).toEqual([3]);
  await press('E-mail');
  expect(readFile(native.mail.composeAsync.mock.lastCall[0].attachments[0])).toContain('Job 29');
});
