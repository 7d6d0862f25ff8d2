import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { publicProject } from '../../core/formats/public-records';
import { timestamp } from '../../core/formats/values';
import { isRecordId } from '../../core/model/rules';
import { SCHEMA } from '../../core/model/schema';
import { answerPull, answerPush } from '../../core/sync/exchange';
import { noSuchProject, requireSameSchema, SYNC_LIMITS, type Cursor } from '../../core/sync/protocol';
import { receive } from '../../core/sync/wire';
import type { Database } from '../db/schema';
import { readInput } from '../input';
import { ProjectRows } from './project-rows';
import { listSince, readHeads } from './listing';
import { publicPull, publicPush, publicUnchanged } from './public-form';

const digits = v.pipe(v.string(), v.regex(/^\d{1,9}$/), v.transform(Number));
const querySchema = v.object({
  form: v.optional(v.picklist(['public', 'stored']), 'public'),
  since: v.optional(digits, '0'),
  mark: v.optional(v.string(), ''),
});
const count = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(999_999_999));
const changes = v.array(v.unknown());
const publicBody = v.object({ changes });
const storedBody = v.object({ changes, since: count, mark: v.string() });
/** Read before all else, which another schema may write differently. Version 0.1 of the app gives no number. */
const schemaInQuery = v.object({ form: v.optional(v.unknown()), schema: v.optional(digits, '1') });
const schemaInBody = v.object({ since: v.optional(v.unknown()), schema: v.optional(count) });

function readQuery(query: unknown) {
  const asked = readInput(schemaInQuery, query);
  if (asked.form === 'stored') requireSameSchema(asked.schema, SCHEMA);
  const { form, since: version, mark } = readInput(querySchema, query);
  return { form, since: { version, mark } };
}

/** A push with `since` or `schema` is of the stored form. */
function readPush(body: unknown): { changes: unknown[]; since?: Cursor } {
  const { since, schema } = readInput(schemaInBody, body);
  if (since === undefined && schema === undefined) return readInput(publicBody, body);
  requireSameSchema(schema ?? 1, SCHEMA);
  const push = readInput(storedBody, body);
  return { changes: push.changes, since: { version: push.since, mark: push.mark } };
}

function readProjectId(params: unknown): string {
  const { id } = params as { id: string };
  // An address cannot hold an id of dots alone.
  if (!isRecordId(id) || /^\.+$/.test(id)) throw noSuchProject();
  return id;
}

const timed = (reply: object) => ({ ...reply, serverTime: timestamp(Date.now()) });
const inStoredForm = (reply: object) => timed({ schema: SCHEMA, ...reply });

export function projectRoutes(app: FastifyInstance, db: Database): void {
  app.get('/projects', async ({ userId, query }) => {
    const { form, since } = readQuery(query);
    if (form === 'stored') return inStoredForm(await listSince(db, userId, since));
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
    const { form, since } = readQuery(request.query);
    if (form === 'stored')
      return inStoredForm(await ProjectRows.read(db, userId, id, (rows) => answerPull(rows, since)));
    const [head] = await readHeads(db, userId, [id]);
    if (!head || head.project.deleted) throw noSuchProject();
    const reply =
      head.version === since.version
        ? publicUnchanged(head.project, userId, head.version)
        : await ProjectRows.read(db, userId, id, (rows) => publicPull(rows, since.version));
    return timed({ ...reply, version: reply.project.version });
  });

  app.put('/projects/:id/changes', { bodyLimit: SYNC_LIMITS.bodyBytes }, async (request) => {
    const id = readProjectId(request.params);
    const { changes, since } = readPush(request.body);
    const write = (job: (rows: ProjectRows) => Promise<object>) => ProjectRows.write(db, request.userId, id, job);
    if (since) return inStoredForm(await write((rows) => answerPush(rows, since, changes, Date.now())));
    const items = changes.map((item) => receive(id, item));
    return timed(await write((rows) => publicPush(rows, items)));
  });
}
