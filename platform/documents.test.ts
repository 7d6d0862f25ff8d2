import { getDocumentAsync } from 'expo-document-picker';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { beforeEach, expect, test, vi } from 'vitest';
import { pickFile, shareFile } from './files';
import { mail, print } from './print';

// The phones' side of printing, mailing and sharing, against stand-ins for the native modules.

const disk = vi.hoisted(() => new Map());

vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }));
vi.mock('expo-mail-composer', () => ({ composeAsync: vi.fn(), isAvailableAsync: vi.fn() }));
vi.mock('expo-print', () => ({ printAsync: vi.fn(), printToFileAsync: vi.fn() }));
vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }));
vi.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    get exists() {
      return disk.has(this.uri);
    }
    get size() {
      return disk.get(this.uri).length;
    }
    create() {
      if (this.exists) throw new Error('The file already exists');
      disk.set(this.uri, '');
    }
    async move(target) {
      target.create();
      target.write(disk.get(this.uri));
      this.delete();
    }
    write = (content) => void disk.set(this.uri, content);
    bytes = async () => disk.get(this.uri);
    delete = () => void disk.delete(this.uri);
  },
}));

const REPORT = {
  title: 'a/b – To Do List',
  fileStem: 'a-b - To Do List',
  html: '<p>Roof</p>',
  page: { width: 842, height: 595, margin: 34 },
};
const PDF = 'file:///cache/a-b - To Do List.pdf';
const failure = (code) => Object.assign(new Error(code), { code });

beforeEach(() => {
  vi.resetAllMocks();
  disk.clear();
  printToFileAsync.mockImplementation(async ({ html }) => {
    disk.set('file:///cache/Print/3F2A.pdf', `PDF of ${html}`);
    return { uri: 'file:///cache/Print/3F2A.pdf' };
  });
});

test('E-mail attaches the PDF under the report’s name, in the place of an earlier one', async () => {
  disk.set(PDF, 'Last week’s');
  isAvailableAsync.mockResolvedValue(true);
  await mail(REPORT);
  expect(printToFileAsync.mock.calls[0][0]).toMatchObject({ width: 842, height: 595, margins: { left: 34 } });
  expect(composeAsync).toHaveBeenCalledExactlyOnceWith({ subject: REPORT.title, attachments: [PDF] });
  expect([...disk]).toEqual([[PDF, 'PDF of <p>Roof</p>']]);
  expect(shareAsync).not.toHaveBeenCalled();
});

test('without a mail account, the share sheet gets the PDF', async () => {
  isAvailableAsync.mockResolvedValue(false);
  await mail(REPORT);
  expect(shareAsync).toHaveBeenCalledExactlyOnceWith(PDF, expect.objectContaining({ mimeType: 'application/pdf' }));
  expect(composeAsync).not.toHaveBeenCalled();
});

test.each([
  [undefined, 'closed'],
  ['ERR_PRINT_INCOMPLETE', 'closed'],
  ['ERR_PRINTING_JOB_FAILED', 'noPrinter'],
  ['ERR_UNEXPECTED_PRINT', 'noPrinter'],
])('a print dialog that ends with %s gives %s', async (code, result) => {
  if (code) printAsync.mockRejectedValue(failure(code));
  expect(await print(REPORT)).toBe(result);
  expect(printAsync).toHaveBeenCalledExactlyOnceWith({ uri: PDF, orientation: 'landscape' });
});

test('a PDF that cannot be made is not blamed on the printer', async () => {
  printToFileAsync.mockRejectedValue(failure('ERR_PDF_NOT_RENDERED'));
  await expect(print(REPORT)).rejects.toThrow('ERR_PDF_NOT_RENDERED');
});

test('an export reaches the share sheet, and can be picked again', async () => {
  const uri = 'file:///cache/House.pj2';
  await shareFile('House.pj2', Uint8Array.of(1));
  await shareFile('House.pj2', Uint8Array.of(2, 3));
  expect(shareAsync).toHaveBeenLastCalledWith(uri, expect.anything());

  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'House.pj2' }] });
  const { name, size, read } = await pickFile();
  expect([name, size, await read()]).toEqual(['House.pj2', 2, Uint8Array.of(2, 3)]);
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*' });

  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeUndefined();
});
