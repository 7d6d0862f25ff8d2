import { refuse, type Refusal } from '../model/problems';
import type { Edge, Facts } from '../model/records';
import { bearsOnSchedule, writesTiming } from '../plan/date-changes';
import { ownStart } from '../plan/dependencies';
import { derivePlan } from '../plan/derive';
import { atCloseAfter, placementAt, type Gap } from '../plan/gap';
import { findTask, type Plan, type Task } from '../plan/plan';
import { isFixed, sameSpan } from '../plan/position';
import { finishOf } from '../plan/slack';
import { isWithinYears, storableStart, type Span } from '../time/schedule';
import type { Wall } from '../time/wall';
import { Draft, type Outcome } from './draft';
import { asksForStart, TaskPlacer, type Placing, type Wish } from './place-tasks';
import { factsAfter } from './preview';

/** What an edit does to the schedule. */
export interface Effect extends Pick<Placing, 'completedBelow' | 'stayedBehind' | 'stoppedAt'> {
  /** Tasks that move only because something that they depend on does. */
  followers: number;
  /** The project's finish, where the edit moves it. */
  finish: FinishChange | undefined;
  /** Where a task stands after the edit. */
  spanOf(id: string): Span | undefined;
}

export interface FinishChange {
  readonly from: Wall;
  readonly to: Wall;
}

/** Undefined if the finish stays, or if either list is empty. */
export function finishChange(before: readonly Span[], after: readonly Span[]): FinishChange | undefined {
  const [from, to] = before === after ? [null, null] : [finishOf(before), finishOf(after)];
  return from === null || to === null || from === to ? undefined : { from, to };
}

export interface PlacingOptions {
  /** Completed tasks stay where they are when an ancestor is moved. */
  leaveCompleted?: boolean;
}

/**
 * A draft that keeps the schedule right. An edit writes its facts and says where tasks are to stand; `finish` then
 * works out the placements, and refuses a plan that has a cycle or leaves the supported years.
 */
export class PlanEdit extends Draft {
  private readonly wishes = new Map<string, Wish>();
  private hasClearedLinks = false;

  /** `facts` may be ahead of the plan, where changes have been merged already and only their effects are left to write. */
  constructor(
    readonly plan: Plan | undefined,
    facts: Facts = plan!.facts,
  ) {
    super(facts);
  }

  /** Adds to what is asked of a task. A start of the user's replaces a hold. */
  wish(id: string, wish: Wish): void {
    const known = this.wishes.get(id);
    this.wishes.set(id, known?.held && asksForStart(wish) ? { end: known.end, ...wish } : { ...known, ...wish });
  }

  /** Keeps a task where it stands, unless the edit also moves it or, with `goesAlong`, one of its ancestors. */
  hold({ id, start }: Task, { goesAlong = false } = {}): void {
    const known = this.wishes.get(id);
    if (asksForStart(known)) return;
    const isHeldFirmly = known?.held === true && !known.goesAlong;
    this.wish(id, { start, held: true, onlyIfParentChanges: false, goesAlong: goesAlong && !isHeldFirmly });
  }

  /** For a task that loses a wait, which would else come forward. */
  holdIfPushed(task: Task): void {
    if (!isFixed(task.record, task.status) && ownStart(this.plan!, task) !== task.start) this.hold(task);
  }

  /** Gives a task a parent, or none, and moves nothing. Without an edge, the link takes the one that fits. */
  link({ id, start }: Pick<Task, 'id' | 'start'>, parentId: string | null, follows: Edge | null = null): void {
    this.clearIgnoredLinks();
    this.update('tasks', id, placementAt(start, parentId, parentId === null ? null : follows));
  }

  /** Puts a task at a gap from a parent. `start` only stands in until the shown one is known. */
  setGap(task: Pick<Task, 'id' | 'start' | 'milestone'>, parentId: string, gap: Gap, atClose?: boolean): void {
    const { follows, value: gapValue, unit: gapUnit, mode: gapMode } = gap;
    const close = task.milestone && atCloseAfter(follows, gapValue, atClose);
    const placement = {
      start: storableStart(task.start),
      parentId,
      follows,
      gapValue,
      gapUnit,
      gapMode,
      atClose: close,
    };
    if (findTask(this.plan!, task.id)?.parentId !== parentId) this.clearIgnoredLinks();
    this.update('tasks', task.id, placement);
    if (this.touches('tasks', task.id, 'start')) this.wish(task.id, { byGap: true });
  }

  /** Stores where a task stands as it is completed, and keeps it there as it is reopened. */
  noteCompletion(task: Task, isComplete: boolean): void {
    if (isComplete === (task.status === 'complete')) return;
    this.update('tasks', task.id, { actualStart: isComplete ? storableStart(task.start) : null });
    if (!isComplete && task.record.actualStart !== null) this.hold(task, { goesAlong: true });
  }

  /** A link that is being ignored would revive once its cycle is opened, so every edit of links clears those first. */
  clearIgnoredLinks(): void {
    const { plan } = this;
    if (!plan || this.hasClearedLinks) return;
    this.hasClearedLinks = true;
    const { ignoredParents, ignoredWaits } = plan.outline;
    ignoredParents.forEach((id) => this.update('tasks', id, placementAt(plan.facts.tasks.get(id)!.start), true));
    ignoredWaits.forEach((id) => this.update('links', id, { deleted: true }, true));
  }

  /** Writes the placements, and refuses nothing. `edited` lacks the changes that do not bear on the schedule. */
  place({ leaveCompleted = false }: PlacingOptions = {}): Placing & { edited: Plan } {
    const changes = this.changes.filter((change) => bearsOnSchedule(this.facts, change));
    const edited = derivePlan(factsAfter(this.facts, changes), this.plan);
    return { edited, ...new TaskPlacer(this.plan, edited, this, this.wishes, leaveCompleted).run() };
  }

  /** The edit with its effect. A refusal names `field`, or `linkField` for a cycle. `editedId` is no follower. */
  finish(field: string, options?: PlacingOptions & { linkField?: string; editedId?: string }): Outcome<Effect> {
    const plan = this.plan!;
    if (this.wishes.size === 0 && !this.changes.some(writesTiming)) {
      const nothing = { followers: 0, completedBelow: 0, stayedBehind: 0, stoppedAt: [], finish: undefined };
      return this.doneWith({ ...nothing, spanOf: (id: string) => findTask(plan, id) });
    }
    for (const { start, held } of this.wishes.values()) {
      if (!held && start !== undefined && start !== storableStart(start)) return refuse(field, 'outsideYears');
    }
    const { edited, positions, endBeforeStart, ...counts } = this.place(options);
    if (this.hasClearedLinks && edited.outline.hasIgnoredLinks) return refuse(options?.linkField ?? field, 'cycle');
    if (endBeforeStart.length) return endsTooEarly(endBeforeStart);

    const moved = movedTasks(plan, edited, positions);
    // A task that a merge has taken outside the years may be moved towards them.
    if (moved.some(({ was, now }) => !isWithinYears(now) && (!was || isWithinYears(was)))) {
      return refuse(field, 'outsideYears');
    }
    const isAsked = (id: string) => id === options?.editedId || asksForStart(this.wishes.get(id));
    const followers = moved.filter(({ was, now }) => was && was.start !== now.start && !isAsked(was.id)).length;
    const spanOf = (id: string) => positions[edited.outline.indexOf.get(id) ?? -1];
    return this.doneWith({ ...counts, followers, finish: finishChange(plan.positions, positions), spanOf });
  }
}

/** The tasks that are new or have other dates. `positions` are by task of the edited plan. */
function movedTasks(plan: Plan, edited: Plan, positions: readonly Span[]): { was: Task | undefined; now: Span }[] {
  const moved = [];
  for (let index = 0; index < positions.length; index++) {
    const now = positions[index]!;
    const was = edited.outline === plan.outline ? plan.tasks[index] : findTask(plan, edited.tasks[index]!.id);
    if (!was || !sameSpan(was, now)) moved.push({ was, now });
  }
  return moved;
}

const endsTooEarly = (ids: readonly string[]): Refusal => ({
  ok: false,
  problems: ids.map((taskId) => ({ field: 'end', code: 'endBeforeStart', taskId })),
});
