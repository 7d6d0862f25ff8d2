import { readdirSync } from 'node:fs';
import path from 'node:path';
import { changedAt, installPackages, ROOT, run } from './run.mjs';

const FOLDERS = ['app', 'assets', 'components', 'core', 'i18n', 'platform', 'public', 'store', 'ui'];
const FILES = ['app.json', 'app.config.js', 'index.ts', 'metro.config.js', 'package-lock.json'];

/** Builds the web app into dist/, unless that is newer than all its sources. */
export function buildWeb() {
  const inFolders = FOLDERS.flatMap((folder) =>
    ['.', ...readdirSync(path.join(ROOT, folder), { recursive: true })].map((file) => path.join(folder, file)),
  );
  const builtAt = changedAt('dist/index.html');
  if ([...FILES, ...inFolders].some((file) => changedAt(file) > builtAt)) run('npx expo export --platform web');
}

if (process.argv[1] === import.meta.filename) {
  installPackages();
  buildWeb();
}
