import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { dependencies, engines } from '../package.json';

const ROOT = path.join(import.meta.dirname, '..');

test('the gantry command loads only packages that are installed with it', () => {
  const sources = ['server', 'core']
    .flatMap((folder) =>
      readdirSync(path.join(ROOT, folder), { recursive: true }).map((file) => path.join(ROOT, folder, file)),
    )
    .filter((file) => /\.[jt]s$/.test(file) && !/\.test\.ts$|[\\/]testing[\\/]/.test(path.relative(ROOT, file)));
  const loaded = sources.flatMap((file) =>
    [...readFileSync(file, 'utf8').matchAll(/(?: from |require\()'(?!\.|node:)(@[^/']+\/[^/']*|[^/']+)/g)].map(
      (match) => match[1],
    ),
  );
  expect(loaded).toContain('fastify');
  expect(loaded.filter((name) => !(name in dependencies))).toEqual([]);
});

test('engines allows the versions of Node that Metro does', () => {
  const metro = JSON.parse(readFileSync(path.join(ROOT, 'node_modules/metro/package.json'), 'utf8'));
  expect(engines).toEqual(metro.engines);
});
