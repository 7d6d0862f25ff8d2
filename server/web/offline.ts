import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { digest } from '../digest';

/** The script that keeps the web app for offline use, preceded by the list of the build's files. */
export async function serviceWorkerFor(root: string): Promise<string> {
  const entries = await readdir(root, { recursive: true, withFileTypes: true });
  const files = entries
    .filter((entry) => entry.isFile() && !/^\.|\.(map|gz)$/.test(entry.name))
    .map((entry) => encodeURI(`/${path.relative(root, path.join(entry.parentPath, entry.name)).replaceAll('\\', '/')}`))
    .sort();
  // Bundles and fonts have a hash in their names, so any new build makes this a new script, which browsers install.
  const name = `gantry-${digest(files.join() + (await readFile(path.join(root, 'index.html'), 'utf8')))}`;
  const script = await readFile(path.join(__dirname, 'service-worker.js'), 'utf8');
  return `self.build = ${JSON.stringify({ name, files })};\n${script}`;
}
