import compress from '@fastify/compress';
import Fastify, {
  LogController,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { ApiError } from '../core/sync/protocol';
import { ATTEMPT_WINDOW_MS } from './accounts/attempts';
import { authenticate } from './accounts/sessions';
import { signInRoutes } from './accounts/sign-in-routes';
import { userRoutes } from './accounts/user-routes';
import { openDatabase } from './db/open';
import { finishWiping } from './db/wipe';
import { healthRoute } from './health';
import { holidayRoutes } from './holidays/routes';
import { limitJsonBodies } from './json-limits';
import { projectRoutes } from './projects/routes';
import type { Settings } from './settings';
import { serveWebApp } from './web/routes';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that need a session. */
    userId: string;
  }
}

/** For every route but the push, which has a limit of its own. */
const SMALL_BODY_BYTES = 16 * 1024;

function asApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) {
    return new ApiError(
      status,
      'tooLarge',
      `The body is too large: the limit is ${request.routeOptions.bodyLimit} bytes.`,
    );
  }
  if (status < 500) return new ApiError(status, 'badRequest', error.message);
  // A database error's other fields may quote a row.
  request.log.error({ code: error.code, stack: error.stack }, 'request failed');
  return new ApiError(503, 'unavailable', 'The server could not carry out the request. Try again.');
}

function sendError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message } = asApiError(error, request);
  // Closing the connection under a caller that is still sending would give it a broken pipe in place of the reply.
  if (status === 413) reply.header('connection', 'keep-alive');
  if (status === 429) reply.header('retry-after', ATTEMPT_WINDOW_MS / 1000);
  return reply.status(status).send({ error: code, message });
}

/** One line a request. The query is left out, since a provider's redirect has its code there. */
async function logRequest({ log, method, url, ip, userId }: FastifyRequest, { statusCode, elapsedTime }: FastifyReply) {
  const entry = { method, path: url.split('?')[0], status: statusCode, ms: Math.round(elapsedTime), ip, userId };
  // Every open device reads every few seconds.
  log[method === 'GET' && statusCode < 400 ? 'debug' : 'info'](entry, 'request');
}

/** The API and the web app, ready to listen. Closing it finishes the requests under way, then closes the database. */
export async function createServer(settings: Settings): Promise<FastifyInstance> {
  const db = await openDatabase(settings);
  const app = Fastify({
    logger: { level: settings.logLevel },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy,
    bodyLimit: SMALL_BODY_BYTES,
    requestTimeout: 300_000,
    frameworkErrors: sendError,
  });
  // It needs free space, and is tried again at the next start.
  await finishWiping(db).catch(({ code }) => app.log.warn({ code }, 'could not rewrite the database file'));
  app.decorateRequest('userId', '');
  limitJsonBodies(app);
  app.setErrorHandler(sendError);
  app.addHook('onResponse', logRequest);
  app.addHook('onClose', () => db.destroy());
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  });
  await app.register(compress, { encodings: ['gzip'], threshold: 8192, globalDecompression: false });

  healthRoute(app, db);
  signInRoutes(app, db, settings);
  await app.register(async (signedIn) => {
    // Before the body is read, so that a stranger cannot make the server parse a large one.
    signedIn.addHook('onRequest', async (request) => {
      request.userId = await authenticate(db, request.headers.authorization);
    });
    userRoutes(signedIn, db);
    projectRoutes(signedIn, db);
    holidayRoutes(signedIn);
  });
  await serveWebApp(app, settings.webDir);
  return app;
}
