import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { clientFor } from '../testing/client.mjs';
import { serverForSuite } from '../testing/servers';

const BUNDLE = `/index-${'a'.repeat(32)}.js`;
const WEB_DIR = mkdtempSync(path.join(tmpdir(), 'gantry-web-'));
const write = (name, content) => writeFileSync(path.join(WEB_DIR, name), content);
write('index.html', 'the page');
write(BUNDLE, 'the bundle');
write(`${BUNDLE}.gz`, gzipSync('the compressed bundle'));
afterAll(() => rmSync(WEB_DIR, { recursive: true }));

const server = serverForSuite('SQLite', () => ({ WEB_DIR }));
const get = (url, accept = '*/*') => clientFor(server.address).call('GET', url, undefined, { accept });

test.each([
  ['/', '*/*', 'the page', 'no-cache'],
  ['/p/house/calendar?day=2027-03-29', '*/*', 'the page', 'no-cache'],
  ['/signed-in?code=1', 'text/html', 'the page', 'no-cache'],
  [BUNDLE, '*/*', 'the compressed bundle', 'max-age=31536000, immutable'],
  ['/health', '*/*', { status: 'ok' }, 'no-store'],
])('%s is served', async (url, accept, body, caching) => {
  const reply = await get(url, accept);
  expect([reply.status, reply.body, reply.headers.get('cache-control')]).toEqual([200, body, caching]);
});

test.each(['gzip', 'identity'])('caches are told that a file depends on the encoding: %s', async (encoding) => {
  const { headers } = await clientFor(server.address).call('GET', BUNDLE, undefined, { 'accept-encoding': encoding });
  expect([headers.get('content-encoding') ?? 'identity', headers.get('vary')]).toEqual([encoding, 'accept-encoding']);
});

test('a missing file or API path is never answered with the page', async () => {
  const replies = await Promise.all([get('/index-old.js'), get('/auth/nothing', 'text/html')]);
  expect(replies.map(({ status }) => status)).toEqual([404, 404]);
});

test('the service worker lists the build’s files, and changes with the build', async () => {
  const { body } = await get('/service-worker.js');
  expect(body).toContain(JSON.stringify([BUNDLE, '/index.html']));
  write('index.html', 'the next page');
  expect((await get('/service-worker.js')).body).not.toBe(body);
});
