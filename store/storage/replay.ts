import { applyChanges } from '@/core/merge/facts';
import type { Facts } from '@/core/model/records';
import type { Action } from './actions';

/** The facts with queued actions on top. */
export const withActions = (facts: Facts, actions: readonly Action[]): Facts =>
  applyChanges(
    facts,
    actions.flatMap((action) => action.changes),
  );
