// Runs in the browser, and keeps one build of the web app so that it opens offline. It never touches API calls.
const { name, files } = self.build;
const PAGE = '/index.html';
/** On a connection that hangs, the kept page is shown after this long. */
const PATIENCE_MS = 2000;

async function keepBuild() {
  const cache = await self.caches.open(name);
  await cache.addAll(files);
  await self.skipWaiting();
}

async function dropOtherBuilds() {
  const others = (await self.caches.keys()).filter((other) => other !== name);
  await Promise.all(others.map((other) => self.caches.delete(other)));
  await self.clients.claim();
}

const kept = (path) => self.caches.match(path, { cacheName: name, ignoreVary: true });

/** The server's page comes first, so that a new release shows at once. */
async function page(request) {
  const fresh = fetch(request);
  const slow = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const response = await Promise.race([fresh, slow]).catch(() => undefined);
  return response && response.status < 500 ? response : ((await kept(PAGE)) ?? fresh);
}

self.addEventListener('install', (event) => event.waitUntil(keepBuild()));
self.addEventListener('activate', (event) => event.waitUntil(dropOtherBuilds()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin || pathname.startsWith('/auth/')) return;
  if (request.mode === 'navigate') event.respondWith(page(request));
  else if (files.includes(pathname)) event.respondWith(kept(pathname).then((file) => file ?? fetch(request)));
});
