import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { publicProject, timestamp } from '../../core/formats/public-records';
import { isRecordId } from '../../core/model/rules';
import { answerPull, answerPush } from '../../core/sync/exchange';
import { noSuchProject, SYNC_LIMITS } from '../../core/sync/protocol';
import { receive } from '../../core/sync/wire';
import type { Database } from '../db/schema';
import { readInput } from '../input';
import { Ledger, readHeads } from './ledger';
import { publicPull, publicPush, publicUnchanged } from './public-form';

const querySchema = v.object({
  form: v.optional(v.picklist(['public', 'stored']), 'public'),
  since: v.pipe(v.optional(v.string(), '0'), v.regex(/^\d{1,9}$/), v.transform(Number)),
  mark: v.optional(v.string(), ''),
});
const versionSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(999_999_999));
const pushBody = v.object({
  changes: v.array(v.unknown()),
  /** Asks for the stored form. */
  since: v.optional(v.object({ version: versionSchema, mark: v.string() })),
});

function readProjectId(params: unknown): string {
  const { id } = params as { id: string };
  // An address cannot hold an id of dots alone.
  if (!isRecordId(id) || /^\.+$/.test(id)) throw noSuchProject();
  return id;
}

const timed = (reply: object) => ({ ...reply, serverTime: timestamp(Date.now()) });

export function projectRoutes(app: FastifyInstance, db: Database): void {
  app.get('/projects', async ({ userId }) => {
    const heads = await readHeads(db, userId);
    const live = heads.filter(({ project }) => !project.deleted);
    const deleted = heads.filter(({ project }) => project.deleted);
    return timed({
      projects: live.map(({ project, version, mark }) => ({
        ...publicProject(project, { ownerId: userId, version }),
        mark,
      })),
      deleted: deleted.map(({ project, version, mark }) => ({ id: project.id, version, mark })),
    });
  });

  app.get('/projects/:id', async (request) => {
    const { userId } = request;
    const id = readProjectId(request.params);
    const { form, since: version, mark } = readInput(querySchema, request.query);
    const since = { version, mark };
    if (form === 'stored') return timed(await Ledger.read(db, userId, id, (ledger) => answerPull(ledger, since)));
    const [head] = await readHeads(db, userId, id);
    if (!head || head.project.deleted) throw noSuchProject();
    const reply =
      head.version === since.version
        ? publicUnchanged(head.project, userId, head.version)
        : await Ledger.read(db, userId, id, (ledger) => publicPull(ledger, since.version));
    return timed({ ...reply, version: reply.project.version });
  });

  app.put('/projects/:id/changes', { bodyLimit: SYNC_LIMITS.bodyBytes }, async (request) => {
    const id = readProjectId(request.params);
    const { changes, since } = readInput(pushBody, request.body);
    const items = changes.map((item) => receive(id, item));
    const push = (ledger: Ledger): Promise<object> =>
      since ? answerPush(ledger, since, items) : publicPush(ledger, items);
    return timed(await Ledger.write(db, request.userId, id, push));
  });
}
