import { ApiError, SYNC_LIMITS } from '../../core/sync/protocol';
import type { Database } from '../db/schema';

/** Counts the new project's row too. The refusal is no 409 or 422, on which a device would drop its changes. */
export async function refuseIfOverLimit(db: Database, ownerId: string): Promise<void> {
  const most = SYNC_LIMITS.projectsPerAccount;
  const oneTooMany = db.selectFrom('projects').select('id').where('owner_id', '=', ownerId).limit(1).offset(most);
  if (await oneTooMany.executeTakeFirst()) {
    throw new ApiError(403, 'tooManyProjects', `An account holds at most ${most} projects, deleted ones included.`);
  }
}
