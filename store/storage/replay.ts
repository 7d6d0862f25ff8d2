import { applyChanges } from '@/core/merge/facts';
import { applyOldChanges } from '@/core/migrations/old-changes';
import type { Facts } from '@/core/model/records';
import { inSendingOrder, isOld, type Action } from './actions';

/** The facts with queued actions on top, as the server will apply them: each run of old actions as one. */
export function withActions(facts: Facts, actions: readonly Action[]): Facts {
  const runs: Action[][] = [];
  for (const action of inSendingOrder(actions)) {
    const run = runs.at(-1);
    if (run && isOld(run[0]!) === isOld(action)) run.push(action);
    else runs.push([action]);
  }
  return runs.reduce((before, run) => {
    const changes = run.flatMap((action) => action.changes);
    return (isOld(run[0]!) ? applyOldChanges : applyChanges)(before, changes);
  }, facts);
}
