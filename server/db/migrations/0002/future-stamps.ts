import type { Kysely } from 'kysely';
import type { Stamp } from '../../../../core/model/records';

type Tables = {
  projects: { id: string };
  records: { project_id: string; kind: string; id: string; body: string };
};

/** Version 0.1 took stamps from wrong clocks, which would beat every edit until their time came. They count as now. */
export async function clampFutureStamps(database: Kysely<unknown>): Promise<void> {
  const db = database as Kysely<Tables>;
  const now = Date.now();
  for (const project of await db.selectFrom('projects').select('id').execute()) {
    const rows = await db.selectFrom('records').selectAll().where('project_id', '=', project.id).execute();
    for (const { project_id, kind, id, body } of rows) {
      const record = JSON.parse(body) as { updatedAt: number; stamps: Record<string, Stamp> };
      if (record.updatedAt <= now) continue;
      const stamps = Object.entries(record.stamps).map(([group, [at, change]]) => [group, [Math.min(at, now), change]]);
      await db
        .updateTable('records')
        .set({ body: JSON.stringify({ ...record, updatedAt: now, stamps: Object.fromEntries(stamps) }) })
        .where((row) => row.and({ id, project_id, kind }))
        .execute();
    }
  }
}
