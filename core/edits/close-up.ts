import { TASK_DEFAULTS } from '../model/defaults';
import type { LinkFields } from '../model/records';
import { ownStart, parentPosition } from '../plan/dependencies';
import { measureGap, placementAt } from '../plan/gap';
import type { Plan, Task } from '../plan/plan';
import type { Placement } from '../plan/position';
import { minutesBetween } from '../time/duration';
import { shiftedStart } from '../time/schedule';
import type { EditContext } from './draft';
import type { PlanEdit } from './plan-edit';

type Source = Pick<LinkFields, 'fromId' | 'kind' | 'lagValue' | 'lagUnit' | 'lagMode'>;

const placementOf = ({ start, parentId, follows, gapValue, gapUnit, gapMode, atClose }: Placement): Placement => ({
  start,
  parentId,
  follows,
  gapValue,
  gapUnit,
  gapMode,
  atClose,
});

/** The link from a task's parent, as a wait. */
function parentAsSource({ parentId, record }: Task): Source[] {
  if (parentId === null) return [];
  const kind = record.follows === 'end' ? 'FS' : 'SS';
  return [{ fromId: parentId, kind, lagValue: record.gapValue ?? 0, lagUnit: record.gapUnit, lagMode: record.gapMode }];
}

/**
 * Where a child stands once it hangs from the place of `head`, the first of the deleted tasks above it. Of those that
 * follow the end, the earliest takes that place and the others keep their distance from it. The rest stay.
 */
function closedUp(plan: Plan, child: Task, head: Task, firstStart: number): Placement {
  const { calendar } = plan;
  const own = ownStart(plan, child);
  const distance = minutesBetween(calendar, firstStart, own, child.durationMode);
  const takesPlace = child.record.follows === 'end';
  const fromHead = { ...child, start: ownStart(plan, head) };
  const start = takesPlace ? shiftedStart(calendar, fromHead, distance, child.durationMode) : own;
  if (head.parentId === null) return placementAt(start);
  if (takesPlace && distance === 0) {
    return { ...placementOf(head.record), atClose: child.milestone && head.record.follows === 'end' };
  }
  const linked = {
    ...child.record,
    parentId: head.parentId,
    follows: head.record.follows,
    gapUnit: TASK_DEFAULTS.gapUnit,
  };
  return measureGap(calendar, linked, parentPosition(plan, plan.outline.indexOf.get(head.id)!)!, start);
}

/** Hands the links into deleted tasks on to what followed them. A link that another device makes meanwhile wins. */
export function writeCloseUp(edit: PlanEdit, deleted: ReadonlySet<string>, context: EditContext): void {
  const plan = edit.plan!;
  const { tasks, outline } = plan;
  const isDeleted = (index: number) => index >= 0 && deleted.has(tasks[index]!.id);
  /** By deleted task: the first of the deleted tasks that it hangs from, and the waits that it passes on. */
  const heads = new Map<number, Task>();
  const passedOn = new Map<number, Source[]>();
  const firstStarts = new Map<number, number>();
  tasks.forEach((task, index) => {
    const parent = outline.parents[index]!;
    if (isDeleted(index) || !isDeleted(parent) || task.record.follows !== 'end') return;
    firstStarts.set(parent, Math.min(firstStarts.get(parent) ?? Infinity, ownStart(plan, task)));
  });

  for (const index of outline.linkOrder) {
    const task = tasks[index]!;
    const parent = outline.parents[index]!;
    const waits = outline.waits[index]!;
    const inherited = [
      ...(passedOn.get(parent) ?? []),
      ...waits.flatMap(({ source }) =>
        isDeleted(source) ? [...parentAsSource(heads.get(source)!), ...passedOn.get(source)!] : [],
      ),
    ];
    const kept = waits.filter(({ source }) => !isDeleted(source)).map(({ link }) => link);
    const bySource = (sources: readonly Source[]) => [...new Map(sources.map((one) => [one.fromId, one])).values()];
    if (isDeleted(index)) {
      heads.set(index, heads.get(parent) ?? task);
      passedOn.set(index, bySource([...inherited, ...kept]));
      continue;
    }
    const head = heads.get(parent);
    if (head) edit.update('tasks', task.id, closedUp(plan, task, head, firstStarts.get(parent) ?? 0), true);
    for (const { fromId, kind, lagValue, lagUnit, lagMode } of bySource(inherited)) {
      if (fromId === (head ?? task).parentId || kept.some((link) => link.fromId === fromId)) continue;
      edit.create('links', context.newId(), { fromId, toId: task.id, kind, lagValue, lagUnit, lagMode });
    }
  }
}
