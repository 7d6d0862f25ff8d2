import { applyChanges } from '../merge/facts';
import { stampChanges } from '../merge/stamps';
import type { Change } from '../model/changes';
import { NO_FACTS, type Facts } from '../model/records';
import { derivePlan } from '../plan/derive';
import type { Plan } from '../plan/plan';

export const factsAfter = (facts: Facts, changes: readonly Change[]): Facts =>
  applyChanges(facts, stampChanges(facts, changes, 'preview', 0));

/** The plan as it would be after the changes. Without a plan, they must create the project. */
export const planAfter = (plan: Plan | undefined, changes: readonly Change[]): Plan =>
  derivePlan(factsAfter(plan?.facts ?? NO_FACTS, changes), plan);
