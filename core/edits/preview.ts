import { applyChanges } from '../merge/facts';
import { stampChanges } from '../merge/stamps';
import type { Change } from '../model/changes';
import { NO_FACTS } from '../model/records';
import { derivePlan } from '../plan/derive';
import type { Plan } from '../plan/plan';

/** The plan as it would be after the changes. Without a plan, they must create the project. */
export function planAfter(plan: Plan | undefined, changes: readonly Change[]): Plan {
  const facts = plan?.facts ?? NO_FACTS;
  return derivePlan(applyChanges(facts, stampChanges(facts, changes, 'preview', 0)), plan);
}
