import type { FastifyInstance } from 'fastify';
import { ApiError } from '../core/sync/protocol';
import type { Database } from './db/schema';

/** Both databases' codes for a disk that is full, broken or read-only. */
const STORAGE_FAULT = /^(SQLITE_(FULL|IOERR|READONLY|CORRUPT)|53100$|58030$|25006$)/;
/** Longer than a device waits between tries, so the check stays red for as long as their pushes fail. */
const REMEMBER_MS = 10_000;

/** `GET /health` writes a row. A nearly full disk may take that one, so a real write that has just failed counts too. */
export function healthRoute(app: FastifyInstance, db: Database): void {
  let failingUntil = 0;
  app.addHook('onError', async (_request, _reply, error) => {
    if (STORAGE_FAULT.test(error.code)) failingUntil = Date.now() + REMEMBER_MS;
  });

  // Checks that arrive together share a write, or they would all hold connections while they wait for the one row.
  let writing: Promise<unknown> | undefined;
  function write() {
    const row = { id: 1, checked_at: Date.now() };
    const upsert = db.insertInto('health').values(row);
    return upsert.onConflict((conflict) => conflict.column('id').doUpdateSet(row)).execute();
  }

  app.get('/health', async () => {
    if (Date.now() < failingUntil) throw new ApiError(503, 'unavailable', 'The database has just refused a write.');
    await (writing ??= write().finally(() => (writing = undefined)));
    return { status: 'ok' };
  });
}
