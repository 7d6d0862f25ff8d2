import path from 'node:path';
import serveFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../../core/sync/protocol';
import { serviceWorkerFor } from './offline';

const API_PATH = /^\/(auth|projects|me|holidays|health)(\/|\?|$)/;
/** The addresses of a project's screens, which are the app's whatever the caller says that it accepts. */
const PROJECT_PAGE = /^\/p\//;
/** The bundler puts a hash of the content into these files' names. */
const HASHED_FILE = /[.-][\da-f]{32}[.@]/;

export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(serveFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
  });
  app.addHook('onSend', async ({ url }, reply) => {
    if (API_PATH.test(url) || reply.statusCode >= 400) return;
    reply.header('cache-control', HASHED_FILE.test(path.basename(url)) ? 'max-age=31536000, immutable' : 'no-cache');
    // The library picks a compressed twin by this header, and does not tell caches.
    reply.header('vary', 'accept-encoding');
    reply.header('content-security-policy', "frame-ancestors 'self'");
  });

  app.get('/service-worker.js', async (_request, reply) =>
    reply.type('text/javascript').send(await serviceWorkerFor(root)),
  );

  app.setNotFoundHandler(({ method, url, headers }, reply) => {
    const wantsPage = PROJECT_PAGE.test(url) || (headers.accept?.includes('text/html') && !API_PATH.test(url));
    if (method === 'GET' && wantsPage) return reply.sendFile('index.html');
    throw new ApiError(404, 'notFound', `There is no ${method} ${url.split('?')[0]}.`);
  });
}
