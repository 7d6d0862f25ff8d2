import { Directory, Paths } from 'expo-file-system';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { cacheFile } from './cache-file';

export interface Printable {
  title: string;
  /** The PDF's name, without its extension. */
  fileStem: string;
  html: string;
  /** In points. */
  page: { width: number; height: number; margin: number };
}

/** The library gives its files random names, and takes US Letter and Android's text size unless told otherwise. */
async function makePdf({ fileStem, html, page: { width, height, margin } }: Printable): Promise<string> {
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  // In Expo Go on Android its file lies outside the app's own cache, where it cannot be moved, mailed or shared.
  const { base64 } = await printToFileAsync({ html, width, height, margins, textZoom: 100, base64: true });
  const named = cacheFile(`${fileStem}.pdf`);
  named.create();
  named.write(base64!, { encoding: 'base64' });
  const originals = new Directory(Paths.cache, 'Print');
  if (originals.exists) originals.delete();
  return named.uri;
}

/** Opens the system's print dialog. Rejects if the PDF cannot be made. */
export async function print(printable: Printable): Promise<'closed' | 'noPrinter'> {
  const uri = await makePdf(printable);
  const { width, height } = printable.page;
  try {
    await printAsync({ uri, orientation: width > height ? 'landscape' : 'portrait' });
    return 'closed';
  } catch (error) {
    // iOS also rejects when the user cancels.
    return (error as { code?: string }).code === 'ERR_PRINT_INCOMPLETE' ? 'closed' : 'noPrinter';
  }
}

/**
 * Attaches the PDF to a new e-mail or, without a mail account, offers it in the share sheet. It does not tell whether
 * anything was sent, since Android always says so. Undefined in a browser, which cannot attach files.
 */
export const mail: ((printable: Printable) => Promise<void>) | undefined = async (printable) => {
  const uri = await makePdf(printable);
  const { title } = printable;
  if (await isAvailableAsync().catch(() => false)) await composeAsync({ subject: title, attachments: [uri] });
  else await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
};
