import fc from 'fast-check';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { SYNC_LIMITS } from '@/core/sync/protocol';
import { JSON_LIMITS, limitPassedBy } from './json-limits';
import { change, newProject, newTask, signUp } from './testing/client.mjs';
import { onEachDatabase, serverForSuite, withDatabase } from './testing/servers';

const nested = (depth, inner = '0') => '['.repeat(depth) + inner + ']'.repeat(depth);
const list = (length, item = 0) => Array(length).fill(item);
const object = (size) => Object.fromEntries(list(size).map((_, n) => [`k${n}`, n]));

test.each([
  ['depth', (size) => nested(size)],
  ['listItems', (size) => JSON.stringify({ before: [1, 2], list: list(size, [1]) })],
  ['objectFields', (size) => JSON.stringify([object(size), object(size)])],
  ['values', (size) => JSON.stringify([...list(999, list(999)), list(size - 999_001)])],
])('%s may be reached, but not passed', (limit, body) => {
  expect(limitPassedBy(body(JSON_LIMITS[limit]))).toBeUndefined();
  expect(limitPassedBy(body(JSON_LIMITS[limit] + 1))).toContain(String(JSON_LIMITS[limit]));
});

test('what a text holds neither counts nor hides what follows it', () => {
  const text = fc.string({ unit: fc.constantFrom(...'"\\[]{},a') }).map((part) => JSON.stringify(part));
  fc.assert(
    fc.property(text, (quoted) => {
      expect(limitPassedBy(nested(JSON_LIMITS.depth, quoted))).toBeUndefined();
      expect(limitPassedBy(`[${quoted},${nested(JSON_LIMITS.depth)}]`)).toBeDefined();
    }),
  );
});

onEachDatabase((kind) => {
  const server = serverForSuite(kind);
  let api;
  beforeAll(async () => void (api = await signUp(server.address)));

  test.each([
    ['16 MB of brackets', () => `{"changes":${nested(8_000_000)}}`, /32 deep/],
    ['a million resources', () => ({ changes: [newTask('a', { resourceIds: list(1e6, 'r') })] }), /25000 items/],
    ['many lists, each within its limit', () => ({ changes: list(100, list(20_000)) }), /1000000 values/],
  ])('a push of %s is refused, and stores nothing', async (_name, body, message) => {
    await api.push('house', newProject({ updatedAt: '2026-01-01T00:00:00Z' }));
    const before = (await api.get('/projects/house')).body.version;
    const reply = await api.call('PUT', '/projects/house/changes', body());
    expect([reply.status, reply.body]).toEqual([413, { error: 'tooLarge', message: expect.stringMatching(message) }]);
    expect((await api.get('/projects/house')).body.version).toBe(before);
  });

  test('a full account takes no new project, and its projects still take edits', async () => {
    const owner = await signUp(server.address);
    await owner.push('first', newProject());
    await withDatabase(server.env, (db) =>
      sql`with recursive numbers (n) as (select 3 union all select n + 1 from numbers where n < ${SYNC_LIMITS.projectsPerAccount})
        insert into projects (id, owner_id, version, mark, record_count)
        select 'filler-' || n, ${owner.user.id}, 1, '', 0 from numbers`.execute(db),
    );
    expect((await owner.push('last', newProject())).status).toBe(200);
    expect(await owner.push('one-more', newProject())).toMatchObject({
      status: 403,
      body: { error: 'tooManyProjects' },
    });
    expect((await owner.push('first', change('project', { name: 'Barn' }))).body.results[0].status).toBe(200);
    expect((await api.push('one-more', newProject())).status).toBe(200);
  });
});
