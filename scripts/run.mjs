import { spawnSync } from 'node:child_process';
import { existsSync, statSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '..');

export const shellOptions = (env = {}) => ({
  cwd: ROOT,
  shell: true,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...env },
});

/** Runs a shell command in the project's root, and ends this process if it fails. */
export function run(command, env) {
  const { status } = spawnSync(command, { ...shellOptions(env), stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

/** When a file was last changed; 0 if it does not exist. */
export const changedAt = (file) => statSync(path.resolve(ROOT, file), { throwIfNoEntry: false })?.mtimeMs ?? 0;

/** Installs a folder's packages, unless they are newer than its lock file. */
export function installPackages(folder = '.') {
  const installed = path.join(folder, 'node_modules', '.package-lock.json');
  if (changedAt(installed) >= changedAt(path.join(folder, 'package-lock.json'))) return;
  run(`npm ${existsSync(path.resolve(ROOT, installed)) ? 'install' : 'ci'} --include=dev --prefix ${folder}`);
}
