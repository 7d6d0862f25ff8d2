import type { Plan } from '../plan/plan';
import { storableStart } from '../time/schedule';
import { FIRST_WALL, LAST_WALL } from '../time/wall';
import { Draft, type EditContext, type Outcome } from './draft';

/** Two devices may each have agreed a plan, and the older one must not show once the newer is gone. */
function clearAllBut(draft: Draft, keptId?: string): void {
  for (const id of draft.facts.agreedPlans.live.keys()) {
    if (id !== keptId) draft.update('agreedPlans', id, { deleted: true });
  }
}

/** Keeps today's dates of all tasks, in place of any that were agreed before. A project reuses its one record. */
export function agreePlan({ facts, agreedPlan, tasks }: Plan, context: EditContext): Outcome {
  const draft = new Draft(facts);
  const dates = {
    agreedAt: new Date(context.now()).toISOString(),
    taskIds: tasks.map(({ id }) => id),
    starts: tasks.map(({ start }) => storableStart(start)),
    ends: tasks.map(({ end }) => Math.min(Math.max(end, FIRST_WALL), LAST_WALL)),
  };
  const id = (agreedPlan ?? facts.agreedPlans.tombstones()[0])?.id;
  if (id === undefined) draft.create('agreedPlans', context.newId(), dates);
  else draft.update('agreedPlans', id, { ...dates, deleted: false });
  clearAllBut(draft, id);
  return draft.done();
}

export function clearAgreedPlan({ facts }: Plan): Outcome {
  const draft = new Draft(facts);
  clearAllBut(draft);
  return draft.done();
}
