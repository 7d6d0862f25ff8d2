import { sql, type Expression } from 'kysely';
import type { Stored } from '../../core/model/records';
import { headOf } from '../../core/sync/exchange';
import { START, type Cursor, type Listing } from '../../core/sync/protocol';
import type { Database } from '../db/schema';
import { newMark } from './mark';

/** An owner's projects, or those among `ids`, each with its own record. */
export async function readHeads(db: Database, ownerId: string, ids?: readonly string[] | Expression<unknown>) {
  const rows = await db
    .selectFrom('projects')
    .innerJoin('records', (join) =>
      join
        .onRef('records.project_id', '=', 'projects.id')
        .on('kind', '=', 'project')
        .onRef('records.id', '=', 'projects.id'),
    )
    .select(['projects.version', 'mark', 'body'])
    .where('owner_id', '=', ownerId)
    .$if(ids !== undefined, (query) => query.where('projects.id', 'in', ids as readonly string[]))
    .execute();
  return rows.map(({ version, mark, body }) => ({ version, mark, project: JSON.parse(body) as Stored<'project'> }));
}

const writesOf = (db: Database, ownerId: string) => db.selectFrom('account_writes').where('owner_id', '=', ownerId);

async function lastWrite(db: Database, ownerId: string): Promise<Cursor> {
  const last = writesOf(db, ownerId).select(['version', 'mark']).orderBy('version', 'desc').limit(1);
  return (await last.executeTakeFirst()) ?? START;
}

/** Call it last in a transaction: it holds the account's lock until the commit, so that the numbers rise in that order. */
export async function logAccountWrite(trx: Database, ownerId: string, projectId: string): Promise<void> {
  await trx
    .updateTable('users')
    .set({ display_name: sql.ref('display_name') })
    .where('id', '=', ownerId)
    .execute();
  const version = (await lastWrite(trx, ownerId)).version + 1;
  await trx
    .insertInto('account_writes')
    .values({ owner_id: ownerId, version, mark: newMark(), project_id: projectId })
    .execute();
}

/** Costs one look-up while nothing changes. A head may be newer than the cursor, and then comes again next time. */
export async function listSince(db: Database, ownerId: string, since: Cursor): Promise<Omit<Listing, 'serverTime'>> {
  const cursor = await lastWrite(db, ownerId);
  if (cursor.mark === since.mark) return { ...cursor, heads: [], rewound: false };
  const write = await writesOf(db, ownerId).select('mark').where('version', '=', since.version).executeTakeFirst();
  const known = write?.mark === since.mark;
  const written = writesOf(db, ownerId).select('project_id').where('version', '>', since.version);
  const rows = await readHeads(db, ownerId, known ? written : undefined);
  const heads = rows.map(({ project, ...its }) => headOf(project, its));
  return { ...cursor, heads, rewound: !known && since.version > 0 };
}
