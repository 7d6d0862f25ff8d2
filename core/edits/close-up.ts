import { TASK_DEFAULTS } from '../model/defaults';
import { LIMITS } from '../model/limits';
import { refuse, type Refusal } from '../model/problems';
import type { LinkFields } from '../model/records';
import { ownStart, parentPosition, startAfterWaits } from '../plan/dependencies';
import { measureGap, placementAt, placementOf } from '../plan/gap';
import type { Link, Plan, Task } from '../plan/plan';
import { isFixed, type Placement } from '../plan/position';
import { minutesBetween } from '../time/duration';
import { shiftedStart } from '../time/schedule';
import type { Wall } from '../time/wall';
import type { EditContext } from './draft';
import type { PlanEdit } from './plan-edit';

type Source = Pick<LinkFields, 'fromId' | 'kind' | 'lagValue' | 'lagUnit' | 'lagMode'>;

/** The link from a task's parent, as a wait. */
function parentAsSource({ parentId, record }: Task): Source[] {
  if (parentId === null) return [];
  const kind = record.follows === 'end' ? 'FS' : 'SS';
  return [{ fromId: parentId, kind, lagValue: record.gapValue ?? 0, lagUnit: record.gapUnit, lagMode: record.gapMode }];
}

/**
 * Where a child stands once it hangs from the place of `head`, the first of the deleted tasks above it. Of those that
 * follow the end, the earliest takes that place, unless it lies later, and the others keep their distance from it.
 * The rest stay.
 */
function closedUp(plan: Plan, child: Task, head: Task, firstStart: number): Placement {
  const { calendar } = plan;
  const own = ownStart(plan, child);
  const distance = minutesBetween(calendar, firstStart, own, child.durationMode);
  const fromHead = { ...child, start: ownStart(plan, head) };
  const takesPlace = child.record.follows === 'end' && fromHead.start <= firstStart;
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

/** What a deleted task leaves to those that followed it. */
interface Vacancy {
  /** The first of the deleted tasks that it hangs from, or itself. */
  head: Task;
  /** What it waited for, directly or through other deleted tasks. */
  waits: Source[];
}

const keyOf = ({ fromId, kind }: Source) => `${kind} ${fromId}`;
const distinct = (sources: readonly Source[]) => [...new Map(sources.map((one) => [keyOf(one), one])).values()];

/** Closing up only brings tasks forward, so a task is not handed a wait that would push it. */
function wouldPush(plan: Plan, task: Task, source: Source): boolean {
  const wait = { source: plan.outline.indexOf.get(source.fromId)!, link: source as Link };
  return startAfterWaits(plan, task, [wait]) > task.start;
}

/** A deleted task without a parent has no link to hand on, so what waited for it comes forward to its start at most. */
function stopAtVacancies(edit: PlanEdit, task: Task, awaited: readonly Vacancy[]): void {
  const plan = edit.plan!;
  const places = awaited.flatMap(({ head }) => (head.parentId === null ? ownStart(plan, head) : []));
  const start = Math.min(task.start, Math.max(...places));
  if (!isFixed(task.record, task.status) && start > ownStart(plan, task)) edit.wish(task.id, { start, held: true });
}

/** By deleted task: the earliest start of the kept children that follow its end. */
function firstStartsAfter(plan: Plan, deleted: ReadonlySet<string>): Map<string, Wall> {
  const starts = new Map<string, Wall>();
  for (const task of plan.tasks) {
    const { id, parentId, record } = task;
    if (deleted.has(id) || parentId === null || !deleted.has(parentId) || record.follows !== 'end') continue;
    starts.set(parentId, Math.min(starts.get(parentId) ?? Infinity, ownStart(plan, task)));
  }
  return starts;
}

/** Hands the links into deleted tasks on to what followed them. A link that another device makes meanwhile wins. */
export function writeCloseUp(edit: PlanEdit, deleted: ReadonlySet<string>, context: EditContext): Refusal | undefined {
  const plan = edit.plan!;
  const firstStarts = firstStartsAfter(plan, deleted);
  const vacancies = new Map<string | null, Vacancy>();
  for (const index of plan.outline.linkOrder) {
    const task = plan.tasks[index]!;
    const waits = plan.outline.waits[index]!.map(({ link }) => link);
    const kept = waits.filter(({ fromId }) => !deleted.has(fromId));
    const above = vacancies.get(task.parentId);
    const awaited = waits.flatMap(({ fromId }) => vacancies.get(fromId) ?? []);
    const inherited = distinct([
      ...(above?.waits ?? []),
      ...awaited.flatMap((vacancy) => [...parentAsSource(vacancy.head), ...vacancy.waits]),
    ]);
    if (deleted.has(task.id)) {
      vacancies.set(task.id, { head: above?.head ?? task, waits: distinct([...inherited, ...kept]) });
      continue;
    }
    if (!above && awaited.length === 0) continue;

    if (!above) stopAtVacancies(edit, task, awaited);
    else edit.update('tasks', task.id, closedUp(plan, task, above.head, firstStarts.get(task.parentId!) ?? 0), true);
    const linked = new Set([(above?.head ?? task).parentId, ...kept.map(({ fromId }) => fromId)]);
    const added = inherited.filter((source) => !linked.has(source.fromId) && !wouldPush(plan, task, source));
    if (kept.length + added.length > Math.max(LIMITS.waitsPerTask, waits.length)) {
      return refuse('waits', 'tooManyWaits', LIMITS.waitsPerTask);
    }
    for (const { fromId, kind, lagValue, lagUnit, lagMode } of added) {
      edit.create('links', context.newId(), { fromId, toId: task.id, kind, lagValue, lagUnit, lagMode });
    }
  }
  return undefined;
}
