import { refuse, type Refusal } from '../model/problems';
import { lineage } from '../plan/family';
import { findTask, type Plan } from '../plan/plan';
import { Draft, type Outcome } from './draft';

/** Clears the link that is being ignored in this task's chain, which would revive once the cycle is opened. */
export function clearIgnoredLink(plan: Plan, draft: Draft, id: string): void {
  const { ignoredLinks } = plan.outline;
  const root = ignoredLinks.size ? lineage(plan, id).pop()! : id;
  if (ignoredLinks.has(root) && !draft.touches('tasks', root)) draft.update('tasks', root, { parentId: null });
}

/** Call before any other write to the task. Linking moves nothing. */
export function writeLink(plan: Plan, draft: Draft, childId: string, parentId: string | null): Refusal | undefined {
  if (parentId !== null) {
    if (!findTask(plan, parentId)) return refuse('parentId', 'taskGone');
    if (lineage(plan, parentId).includes(childId)) return refuse('parentId', 'cycle');
    clearIgnoredLink(plan, draft, parentId);
  }
  clearIgnoredLink(plan, draft, childId);
  draft.update('tasks', childId, { parentId });
  return undefined;
}

/** Gives the tasks one parent in place of any they had or, with null, frees them. */
export function linkTasks(plan: Plan, parentId: string | null, childIds: readonly string[]): Outcome {
  const draft = new Draft(plan.facts);
  for (const childId of childIds) {
    const refusal = findTask(plan, childId)
      ? writeLink(plan, draft, childId, parentId)
      : refuse('parentId', 'taskGone');
    if (refusal) return refusal;
  }
  return draft.done();
}
