import { childIds, withDescendants } from '../plan/family';
import { findTask, type Plan } from '../plan/plan';
import { Draft, type Outcome } from './draft';
import { clearIgnoredLink } from './links';

/** "delete" takes all descendants along; "unlink" frees the children where they stand. */
export function deleteTasks(
  plan: Plan,
  ids: Iterable<string>,
  children: 'delete' | 'unlink',
): Outcome<{ deleted: number }> {
  const chosen = [...ids].filter((id) => findTask(plan, id));
  const doomed = children === 'delete' ? withDescendants(plan, chosen) : new Set(chosen);
  const draft = new Draft(plan.facts);
  for (const id of chosen) clearIgnoredLink(plan, draft, id);
  for (const id of doomed) {
    draft.update('tasks', id, { deleted: true });
    for (const childId of childIds(plan, id)) {
      if (!doomed.has(childId)) draft.update('tasks', childId, { parentId: null });
    }
  }
  return draft.doneWith({ deleted: doomed.size });
}
