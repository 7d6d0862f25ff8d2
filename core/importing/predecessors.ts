import type { LinkKind } from '../model/records';
import { gapOf, waitsOf } from '../plan/dependencies';
import type { Plan, Task } from '../plan/plan';
import type { Amount } from './source';

export interface Predecessor {
  id: string;
  kind: LinkKind;
  lag: Amount;
}

/** A task's links as other tools know them. The parent comes first, so that an import takes it for the parent again. */
export function predecessorsOf(plan: Plan, task: Task): Predecessor[] {
  const gap = gapOf(plan, task);
  const waits = waitsOf(plan, task.id).map(({ link }) => ({
    id: link.fromId,
    kind: link.kind,
    lag: { value: link.lagValue, unit: link.lagUnit, mode: link.lagMode },
  }));
  if (!gap) return waits;
  const { follows, ...lag } = gap;
  return [{ id: task.parentId!, kind: follows === 'end' ? 'FS' : 'SS', lag }, ...waits];
}
