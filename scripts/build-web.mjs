import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { changedAt, installPackages, ROOT, run } from './run.mjs';

const FOLDERS = ['app', 'assets', 'components', 'core', 'i18n', 'platform', 'public', 'store', 'ui'];
const FILES = ['app.json', 'app.config.js', 'index.ts', 'metro.config.js', 'package-lock.json'];

/** The server sends these copies, which spares each first visit the wait for compression. */
function compress(folder) {
  for (const name of readdirSync(folder, { recursive: true }).filter((file) => /\.(js|ttf)$/.test(file))) {
    const file = path.join(folder, name);
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
}

/** Builds the web app into dist/, unless that is newer than all its sources. */
export function buildWeb(exportOptions = '') {
  const inFolders = FOLDERS.flatMap((folder) =>
    ['.', ...readdirSync(path.join(ROOT, folder), { recursive: true })].map((file) => path.join(folder, file)),
  );
  const builtAt = changedAt('dist/index.html');
  if ([...FILES, ...inFolders].every((file) => changedAt(file) <= builtAt)) return;
  run(`npx expo export --platform web ${exportOptions}`);
  compress(path.join(ROOT, 'dist'));
}

if (process.argv[1] === import.meta.filename) {
  installPackages();
  buildWeb(process.argv.slice(2).join(' '));
}
